/** Lays the outbox over the confirmed records. */
import { newestFirst } from '@quarterjar/rules/lists';
import { RECORD_KINDS } from '@quarterjar/rules/records';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * The records of one kind as they will be once `entries` have gone through. Each record that is
 * still on its way has `upload`: 'pending', or 'failed' when the server refused it.
 */
export function overlay(confirmed, entries) {
  const records = { ...confirmed };
  for (const { id, effect, fields, refusal, queuedAt } of entries) {
    const known = records[id];
    if (effect === 'remove' && !refusal) records[id] = null;
    else if (known || effect === 'put') {
      const upload = refusal || known?.upload === 'failed' ? 'failed' : 'pending';
      records[id] = { id, created_at: queuedAt, ...known, ...fields, upload };
    }
  }
  return Object.values(records).filter(Boolean);
}

/** Returns `makeBook(state)`. A list that has not changed stays the same array, so screens rest. */
export function createBookmaker() {
  const made = {};
  let book;

  function listOf(kind, source, confirmed, outbox) {
    const entries = outbox.filter((entry) => entry.kind === kind);
    const inputs = [source, ...entries];
    if (!shallow(made[kind]?.inputs, inputs)) {
      const list = overlay(confirmed, entries);
      made[kind] = { inputs, list: kind === 'transactions' ? list.sort(newestFirst) : list };
    }
    return made[kind].list;
  }

  return ({ profile, records, outbox }) => {
    if (!profile) return undefined;
    const next = { profile: listOf('profile', profile, { [profile.id]: profile }, outbox)[0] };
    for (const kind of RECORD_KINDS)
      next[kind] = listOf(kind, records[kind], records[kind], outbox);
    if (!shallow(book, next)) book = next;
    return book;
  };
}
