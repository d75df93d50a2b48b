/**
 * One student's records on this phone: what the server has confirmed, the outbox of changes on
 * their way to it, and the `book` that screens show, which is the one laid over the other.
 *
 * This folder imports nothing of React Native, so tests run it in Node against the real server.
 */
import { createStore } from 'zustand/vanilla';
import { createBookmaker } from './book.js';
import { createCache } from './cache.js';
import { createOutbox } from './outbox.js';
import { createSync } from './sync.js';

const IRREGULAR_PATHS = { meal_plans: '/meal-plan' };

/** The REST path of a kind of record: `check_ins` is at `/check-ins`. */
const pathOf = (kind) => IRREGULAR_PATHS[kind] ?? `/${kind.replaceAll('_', '-')}`;

/** `profile` is given at sign-in; at a later launch it comes from the cache. */
export async function openLedger({ studentId, profile, api, storage, photos, timeZone }) {
  const store = createStore(() => ({
    profile,
    /** `{kind: {id: record}}`. A record removed since launch is null. */
    records: {},
    /** Undefined until a first snapshot is whole. */
    cursor: undefined,
    snapshots: 0,
    sentZone: undefined,
    outbox: [],
    /** Why the last sync stopped short: 'offline', 'busy', 'failing', or null. */
    trouble: null,
    book: undefined,
  }));

  const makeBook = createBookmaker();
  const state = {
    get: store.getState,
    set: (changes) =>
      store.setState((old) => ({ ...changes, book: makeBook({ ...old, ...changes }) })),
  };

  const cache = createCache(storage, studentId);
  const outbox = createOutbox(storage, studentId, state, photos);
  const { sync, stop } = createSync({ api, state, cache, outbox, timeZone });
  state.set({ ...(await cache.load()), outbox: await outbox.load() });

  /** Resolves once the change is safe on the phone. outbox.js describes an entry. */
  async function queue(entry) {
    await outbox.add(entry);
    sync();
  }

  const write = (kind, id, effect, [method, url], data, { label, shown } = {}) =>
    queue({
      kind,
      id,
      effect,
      label,
      fields: { ...data, ...shown },
      request: { method, url, data },
    });

  return {
    store,
    sync,
    queue,

    // Options: a `label` names the change if it is refused, and `shown` adds fields that the record
    // has on screen until the server's own arrive.
    create: (kind, record, options) =>
      write(kind, record.id, 'put', ['POST', pathOf(kind)], record, options),
    update: (kind, id, changes, options) =>
      write(kind, id, 'patch', ['PATCH', `${pathOf(kind)}/${id}`], changes, options),
    remove: (kind, id, options) =>
      write(kind, id, 'remove', ['DELETE', `${pathOf(kind)}/${id}`], undefined, options),
    updateProfile: (changes) =>
      write('profile', studentId, 'patch', ['PATCH', '/profile'], changes, {
        label: 'Your settings',
      }),

    retry: (entry) => outbox.clearRefusal(entry).then(sync),
    discard: (entry) => outbox.discard(entry).then(sync),

    stop,
    /** Stops syncing and erases the cache. The outbox stays only if the student may come back. */
    async erase({ keepOutbox }) {
      stop();
      await cache.erase();
      if (!keepOutbox) await outbox.erase();
    },
  };
}
