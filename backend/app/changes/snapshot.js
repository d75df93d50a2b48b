/** A page of all that a phone keeps: recent transactions, newest first, and every other record. */
import { addDays } from '@quarterjar/rules/days';
import { keptSince } from '@quarterjar/rules/history';
import { recordQueries } from '../core/records.js';
import { listPosition, listTransactions } from '../transactions/queries.js';
import { PAGE_SIZE } from './feed.js';

const asChanges = (kind, records) => records.map((record) => ({ kind, id: record.id, record }));

async function otherRecords(context, student) {
  const { transactions, ...queries } = recordQueries(context);
  const changes = [];
  for (const [kind, query] of Object.entries(queries)) {
    changes.push(...asChanges(kind, await query(context.db, student.id)));
  }
  return changes;
}

/** `position` is where the feed stood when the snapshot began; it takes over from there. */
export async function snapshotPage(context, student, { position, lastRow }) {
  const { data: rows, next_cursor: rowsLeft } = await listTransactions(context.db, student, {
    // From yesterday's window, in case the phone's day is behind the profile's.
    from: keptSince(addDays(student.today, -1)),
    cursor: lastRow,
    limit: PAGE_SIZE,
  });

  return {
    data: [
      ...(lastRow ? [] : await otherRecords(context, student)),
      ...asChanges('transactions', rows),
    ],
    hasMore: Boolean(rowsLeft) || student.revision >= position[0],
    next: { position, ...(rowsLeft && { lastRow: listPosition(rows.at(-1)) }) },
  };
}
