/**
 * The changes that the server has not confirmed, in order, each stored under a key of its own.
 *
 * An entry has the `request` to send, and its `effect` ('put', 'patch' or 'remove') with `fields` on
 * the record that `kind` and `id` name. `refusal` is the server's reason, once it has said no.
 * One with a `photo` (`{name, uri}`) sends that as its body, from a copy that `photos` keeps.
 */
import { PlainError } from '../../services/api.js';

const PHOTO_TIMEOUT_MS = 120_000;

export const sameRecord = (a, b) => a.kind === b.kind && a.id === b.id;

function readEntry([key, text]) {
  try {
    const entry = JSON.parse(text);
    return entry.request.url ? [{ ...entry, key }] : [];
  } catch {
    return [];
  }
}

export function createOutbox(storage, studentId, state, photos) {
  const prefix = `outbox:${studentId}:`;
  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  const entries = () => state.get().outbox;
  let lastNumber = 0;

  const store = (entry) => storage.setItem(entry.key, JSON.stringify(entry));

  async function storeNew(entry) {
    try {
      if (entry.photo) await photos.keep(entry.photo.name, entry.photo.uri);
      await store(entry);
    } catch {
      throw new PlainError('This device’s storage is full. Free some space, then try again.');
    }
  }

  async function replace(entry) {
    state.set({ outbox: entries().map((old) => (old.key === entry.key ? entry : old)) });
    // If this fails, the stored entry is sent again after a restart and gets its verdict then.
    await store(entry).catch(() => {});
  }

  const hide = (gone) =>
    state.set({ outbox: entries().filter(({ key }) => !gone.some((entry) => entry.key === key)) });

  async function unstore(gone) {
    if (gone.length > 0) await storage.multiRemove(gone.map(({ key }) => key));
    await Promise.allSettled(gone.map(({ photo }) => photo && photos.remove(photo.name)));
  }

  /** Without its create, the later changes to a record have nothing to change. */
  async function discard(entry) {
    const neverCreated = entry.effect === 'put' && !state.get().records[entry.kind]?.[entry.id];
    const gone = neverCreated ? entries().filter((other) => sameRecord(other, entry)) : [entry];
    await unstore(gone);
    hide(gone);
  }

  /** A new change to a refused record is the student's answer to the refusal. */
  async function answerRefusal(refused, { effect, fields, request }) {
    if (effect !== 'patch') return discard(refused);
    await replace({
      ...refused,
      refusal: undefined,
      fields: { ...refused.fields, ...fields },
      request: {
        ...refused.request,
        data: refused.request.data && { ...refused.request.data, ...request.data },
      },
    });
  }

  return {
    async load() {
      const keys = await storedKeys();
      if (keys.length === 0) return [];
      lastNumber = Number(keys.at(-1).slice(prefix.length));
      return (await storage.multiGet(keys)).flatMap(readEntry);
    },

    async add(change) {
      lastNumber = Math.max(lastNumber + 1, Date.now());
      const key = prefix + String(lastNumber).padStart(15, '0');
      const entry = { ...change, key, queuedAt: new Date().toISOString() };
      await storeNew(entry);

      const refused = entries().find((other) => other.refusal && sameRecord(other, entry));
      if (refused) await answerRefusal(refused, entry);
      state.set({ outbox: [...entries(), entry] });
    },

    /** Null when the entry's photo is no longer on the device. */
    async requestOf({ request, photo }) {
      if (!photo) return request;
      const data = await photos.formOf(photo.name);
      return data && { ...request, data, timeout: PHOTO_TIMEOUT_MS };
    },

    refuse: (entry, refusal) => replace({ ...entry, refusal }),
    clearRefusal: (entry) => replace({ ...entry, refusal: undefined }),
    discard,
    hide,
    unstore,
    erase: async () => unstore([...entries(), ...(await storedKeys()).map((key) => ({ key }))]),
  };
}
