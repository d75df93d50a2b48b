/** A page of the records written or removed after a position in a student's changes. */
import { groupBy } from '@quarterjar/rules/lists';
import { isAnyOf } from '../core/database.js';
import { recordQueries } from '../core/records.js';

export const PAGE_SIZE = 1000;

/** The position just past every change up to a revision. One revision can hold a whole import. */
export const positionAfter = (revision) => [
  revision + 1,
  '',
  '00000000-0000-0000-0000-000000000000',
];

export async function feedPage(context, student, position) {
  const [firstRevision] = position;
  if (firstRevision > student.revision) return { data: [], hasMore: false, next: { position } };

  const { db } = context;
  const queries = recordQueries(context);
  const changes = await db('changes')
    .where({ user_id: student.id })
    .whereRaw('(revision, kind, record_id) > (?, ?, ?)', position)
    .orderBy(['revision', 'kind', 'record_id'])
    .limit(PAGE_SIZE)
    .select('revision', 'kind', 'record_id as id');

  const data = [];
  for (const [kind, group] of groupBy(changes, (change) => change.kind)) {
    const ids = group.map((change) => change.id);
    const records = await db.from(queries[kind](db, student.id).as('r')).where(isAnyOf('id', ids));
    const byId = new Map(records.map((record) => [record.id, record]));
    // A record that its query no longer returns was deleted or hidden: it gets a tombstone.
    data.push(...ids.map((id) => ({ kind, id, record: byId.get(id) ?? null })));
  }

  const last = changes.at(-1);
  if (changes.length === PAGE_SIZE) {
    return { data, hasMore: true, next: { position: [last.revision, last.kind, last.id] } };
  }
  // A write can commit between the read of `student.revision` and the read of `changes`.
  const latestRevision = Math.max(student.revision, last?.revision ?? 0);
  return { data, hasMore: false, next: { position: positionAfter(latestRevision) } };
}
