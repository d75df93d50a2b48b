/** `GET /changes`: goes on from a phone's cursor, or starts a snapshot when it cannot. */
import { id } from '@quarterjar/rules/schemas/fields';
import * as z from 'zod';
import { decodeCursor, encodeCursor } from '../core/paging.js';
import { presentProfile } from '../profile/queries.js';
import { listPositionShape } from '../transactions/queries.js';
import { feedPage, positionAfter } from './feed.js';
import { snapshotPage } from './snapshot.js';

const cursorShape = z.object({
  epoch: z.string(),
  position: z.tuple([z.int(), z.string().regex(/^\w*$/), id()]),
  lastRow: listPositionShape.optional(),
});

/**
 * Names one unbroken history of a student's revisions. A restored database hands out old revision
 * numbers again, and gives itself away by new tables (from a dump) or a restart (from files).
 */
async function currentEpoch(db, student) {
  const sql = "md5(concat(?::text, 'changes'::regclass::oid, pg_postmaster_start_time())) as epoch";
  return (await db.first(db.raw(sql, [student.id]))).epoch;
}

function readPage(context, student, cursor) {
  if (!cursor) return snapshotPage(context, student, { position: positionAfter(student.revision) });
  return cursor.lastRow
    ? snapshotPage(context, student, cursor)
    : feedPage(context, student, cursor.position);
}

export async function readChanges(context, student, cursorText) {
  const epoch = await currentEpoch(context.db, student);
  const sent = decodeCursor(cursorText, cursorShape);
  const cursor = sent?.epoch === epoch && sent.position[0] <= student.revision + 1 ? sent : null;
  const { data, hasMore, next } = await readPage(context, student, cursor);

  return {
    reset: !cursor,
    profile: presentProfile(context, student),
    data,
    next_cursor: encodeCursor({ epoch, ...next }),
    has_more: hasMore,
  };
}
