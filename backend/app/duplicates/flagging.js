/** After every write, pairs entries with bank rows afresh around the days that it touched. */
import { addDays } from '@quarterjar/rules/days';
import { touchedIds } from '../core/write.js';
import { visibleRows } from '../transactions/queries.js';
import { DUPLICATE_DAYS, pairDuplicates } from './matching.js';

const COLUMNS = ['id', 'merchant', 'amount_cents', 'currency', 'date'];

/** The first and last day of the rows that were written; nulls for a student with no bank. */
const touchedDays = (scope) =>
  scope
    .trx('transactions')
    .whereIn('id', touchedIds(scope, 'transactions'))
    .whereExists(scope.trx('bank_items').where({ user_id: scope.student.id }))
    .min('date as from')
    .max('date as to')
    .first();

export async function flagDuplicates(_context, scope) {
  const { trx, student } = scope;
  const { from, to } = await touchedDays(scope);
  if (!from) return;
  const within = (days) => (query) =>
    query.whereBetween('date', [addDays(from, -days), addDays(to, days)]);

  // Two entries compete for one bank row when they lie on either side of it.
  const entries = await visibleRows(trx, student.id)
    .where(within(2 * DUPLICATE_DAYS))
    .whereNot({ source: 'bank' })
    .where({ kept_apart: false })
    .select(...COLUMNS, 'source', 'category', 'duplicate_of');
  if (entries.length === 0) return;

  const entryOf = (column) =>
    trx({ entry: 'transactions' }).where(column, trx.ref('transactions.id')).first('entry.id');
  const bankRows = await visibleRows(trx, student.id)
    .where(within(3 * DUPLICATE_DAYS))
    .where({ source: 'bank' })
    .select(...COLUMNS, 'external_id', 'bank_category', {
      merged_from: entryOf('entry.merged_into'),
      paired_with: entryOf('entry.duplicate_of'),
    });

  const reconsidered = new Set(entries.map((entry) => entry.id));
  const pairs = pairDuplicates(
    entries,
    bankRows.filter(
      (row) => !row.merged_from && (!row.paired_with || reconsidered.has(row.paired_with)),
    ),
  );

  const changes = entries
    .filter((entry) => entry.duplicate_of !== (pairs.get(entry)?.id ?? null))
    .map((entry) => ({ id: entry.id, twin: pairs.get(entry)?.id }));
  if (changes.length === 0) return;
  await trx.raw(
    `update transactions set duplicate_of = pair.twin
     from json_to_recordset(?) as pair (id uuid, twin uuid) where transactions.id = pair.id`,
    [JSON.stringify(changes)],
  );
}
