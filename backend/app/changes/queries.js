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

function readPage(context, student, cursor) {
  if (!cursor) return snapshotPage(context, student, { position: positionAfter(student.revision) });
  return cursor.lastRow
    ? snapshotPage(context, student, cursor)
    : feedPage(context, student, cursor.position);
}

export async function readChanges(context, { student, epoch }, cursorText) {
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
