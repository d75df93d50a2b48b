/** The phone's real ledger in Node, on a network and a storage that a test can make fail. */
import { randomUUID } from 'node:crypto';
import axios, { AxiosError } from 'axios';
import { createApi } from '../../mobile/services/api.js';
import { openLedger } from '../../mobile/stores/ledger/index.js';
import { TIME_ZONE, TODAY } from '../server.js';

const http = axios.getAdapter('http');

/** The part of AsyncStorage that the ledger uses. Keys that match `full` cannot be written. */
function createStorage() {
  const items = new Map();
  const storage = {
    items,
    full: null,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    multiSet: (pairs) => Promise.all(pairs.map((pair) => storage.setItem(...pair))),
    async setItem(key, value) {
      if (storage.full?.test(key)) throw new Error('Storage is full');
      items.set(key, value);
    },
  };
  return storage;
}

/**
 * Set `network` to a function from a request to its fate: 'fine', 'request lost', 'reply lost', or
 * a response to give in the server's place. `photos` replaces the phone's store of queued photos.
 */
export async function createDevice(apiUrl, student, photos) {
  const api = createApi({ apiUrl, token: student.token });
  api.defaults.adapter = async (request) => {
    const fate = device.network(request);
    if (fate === 'fine') return http(request);
    if (fate.status === 200) return fate;
    if (fate === 'reply lost') await http(request).catch(() => {});
    throw new AxiosError(
      'Failed',
      undefined,
      request,
      null,
      fate.status && { headers: {}, ...fate },
    );
  };

  const device = {
    storage: createStorage(),
    network: () => 'fine',
    timeZone: TIME_ZONE,
    state: () => device.ledger.store.getState(),
    rows: () => device.state().book?.transactions ?? [],
    sync: () => device.ledger.sync(),
    stop: () => device.ledger.stop(),

    async buy(fields) {
      const entry = {
        id: randomUUID(),
        merchant: 'Chipotle',
        amount_cents: 12_00,
        date: TODAY,
        category: 'food',
        ...fields,
      };
      await device.ledger.create('transactions', entry);
      return entry.id;
    },

    /** Kills the app, wherever its sync has got to, and opens it again on the same storage. */
    async restart() {
      const interrupted = device.ledger?.sync();
      device.ledger?.stop();
      await interrupted;
      device.ledger = await openLedger({
        studentId: student.id,
        api,
        storage: device.storage,
        photos,
        timeZone: () => device.timeZone,
      });
    },
  };

  await device.restart();
  await device.sync();
  return device;
}
