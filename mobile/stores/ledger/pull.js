/** Reads the server's `/changes` feed. */
import { groupBy } from '@quarterjar/rules/lists';

/** All pages after a cursor, gathered so that screens never show half of an import or a snapshot. */
export async function fetchChanges(api, cursor) {
  let gathered = { reset: false, changes: [], cursor };
  for (let hasMore = true; hasMore;) {
    const page = await api.get('/changes', { params: { cursor: gathered.cursor } });
    gathered = {
      reset: gathered.reset || page.reset,
      changes: [...(page.reset ? [] : gathered.changes), ...page.data],
      cursor: page.next_cursor,
      profile: page.profile,
    };
    hasMore = page.has_more;
  }
  return gathered;
}

export function applyChanges(records, { reset, changes }) {
  const next = reset ? {} : { ...records };
  for (const [kind, group] of groupBy(changes, (change) => change.kind)) {
    next[kind] = { ...next[kind] };
    for (const { id, record } of group) next[kind][id] = record;
  }
  return next;
}
