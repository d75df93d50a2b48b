/** After every write, pairs entries with bank rows afresh around the days that it touched. */
import { addDays } from '@quarterjar/rules/days';
import { isAnyOf } from '../core/database.js';
import { touchedIds } from '../core/write.js';
import { visibleRows } from '../transactions/queries.js';
import { DUPLICATE_DAYS, pairDuplicates, PRE_TIP_SOURCE } from './matching.js';

const COLUMNS = ['id', 'merchant', 'amount_cents', 'currency', 'date'];

/** Two entries compete for one bank row when they lie on either side of it. */
const COMPETING_ENTRY_DAYS = 2 * DUPLICATE_DAYS;

/**
 * The entries whose pairing this write can change, in date order: those near a touched row that
 * have a touched amount, are paired already, or can match a charge with a tip.
 */
function listAffectedEntries(scope) {
  const { trx, student } = scope;
  const touchedRows = trx('transactions')
    .whereIn('id', touchedIds(scope, 'transactions'))
    .select('date', 'amount_cents');

  return visibleRows(trx, student.id)
    .with('touched', touchedRows)
    .whereExists(trx('bank_items').where({ user_id: student.id }))
    .whereRaw(
      'date between (select min(date) from touched) - :days::int and (select max(date) from touched) + :days::int',
      { days: COMPETING_ENTRY_DAYS },
    )
    .whereNot({ source: 'bank' })
    .where({ kept_apart: false })
    .whereRaw(
      '(amount_cents in (select amount_cents from touched) or duplicate_of is not null or source = ?)',
      [PRE_TIP_SOURCE],
    )
    .orderBy('date')
    .select(...COLUMNS, 'source', 'category', 'duplicate_of')
    .options({ name: 'list_affected_entries' });
}

/** The bank rows that can match one of `entries`, which are in date order. */
function listCandidateBankRows({ trx, student }, entries) {
  const selectEntryId = (column) =>
    trx({ entry: 'transactions' }).where(column, trx.ref('transactions.id')).first('entry.id');
  const query = visibleRows(trx, student.id)
    .where({ source: 'bank' })
    .where('date', '>=', addDays(entries[0].date, -DUPLICATE_DAYS))
    .where('date', '<=', addDays(entries.at(-1).date, DUPLICATE_DAYS))
    .select(...COLUMNS, 'external_id', 'bank_category', {
      merged_from: selectEntryId('entry.merged_into'),
      paired_with: selectEntryId('entry.duplicate_of'),
    });
  if (entries.some((entry) => entry.source === PRE_TIP_SOURCE)) return query;

  const amounts = entries.map((entry) => entry.amount_cents);
  return query.where(isAnyOf('amount_cents', amounts));
}

export async function flagDuplicates(_context, scope) {
  const entries = await listAffectedEntries(scope);
  if (entries.length === 0) return;
  const bankRows = await listCandidateBankRows(scope, entries);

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
  await scope.trx.raw(
    `update transactions set duplicate_of = pair.twin
     from json_to_recordset(?) as pair (id uuid, twin uuid) where transactions.id = pair.id`,
    [JSON.stringify(changes)],
  );
}
