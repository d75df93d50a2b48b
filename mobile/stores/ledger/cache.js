/**
 * The confirmed records, kept between launches. They are spread over 16 shelves by their id's
 * first digit, because Android reads at most 2 MB under one key and a save then rewrites little.
 * The head holds the cursor and is written last: a shelf ahead of it only gets its changes twice.
 */
import { dateToDay } from '@quarterjar/rules/days';
import { keptSince } from '@quarterjar/rules/history';

const FORMAT = 1;
const SHELVES = [...'0123456789abcdef'];

function shelfOf(records, shelf, since) {
  const belongs = (kind, record) =>
    record?.id[0] === shelf && (kind !== 'transactions' || record.date >= since);
  return Object.entries(records).map(([kind, byId]) => [
    kind,
    Object.values(byId).filter((record) => belongs(kind, record)),
  ]);
}

export function createCache(storage, studentId) {
  const keyOf = (name) => `cache:${studentId}:${name}`;
  const allKeys = ['head', ...SHELVES].map(keyOf);
  let stale = new Set(SHELVES);
  let erased = false;

  return {
    /** A cache that is missing or damaged loads as nothing, and the next sync fills it afresh. */
    async load() {
      try {
        const stored = Object.fromEntries(await storage.multiGet(allKeys));
        const [{ format, profile, cursor, sentZone }, ...shelves] = allKeys.map((key) =>
          JSON.parse(stored[key]),
        );
        if (format !== FORMAT || profile.id !== studentId) return {};

        const records = {};
        for (const [kind, list] of shelves.flat()) {
          records[kind] ??= {};
          for (const record of list) records[kind][record.id] = record;
        }
        stale.clear();
        return { profile, cursor, sentZone, records };
      } catch {
        return {};
      }
    },

    noteChanged(ids, { reset }) {
      stale = new Set(reset ? SHELVES : [...stale, ...ids.map((id) => id[0])]);
    },

    async save({ profile, cursor, sentZone, records }) {
      const since = keptSince(dateToDay(new Date()));
      const shelves = [...stale].map((shelf) => [
        keyOf(shelf),
        JSON.stringify(shelfOf(records, shelf, since)),
      ]);
      if (shelves.length > 0) await storage.multiSet(shelves);
      if (erased) return;
      await storage.setItem(
        keyOf('head'),
        JSON.stringify({ format: FORMAT, profile, cursor, sentZone }),
      );
      stale.clear();
    },

    erase() {
      erased = true;
      return storage.multiRemove(allKeys);
    },
  };
}
