/**
 * Records that belong to one transaction, such as its split. Their table's migration calls
 * `follow_transactions`, so `transaction_id` names the row that the student sees.
 */
import { resource } from '../core/resource.js';
import { getTransaction, visibleRows } from './queries.js';

const PURCHASE = `json_build_object(
  'merchant', transactions.merchant,
  'amount_cents', transactions.amount_cents,
  'date', transactions.date
) as purchase`;

/**
 * A `resource` with one record for each transaction. `check(row, fields, scope, existing)` may
 * refuse a write. A record carries its `purchase`, since a book may not reach back to the row.
 */
export function attachment({ table, check, ...options }) {
  const { routes } = resource({
    ...options,
    table,
    onePer: 'transaction_id',
    async check(scope, fields, existing) {
      const rowId = existing?.transaction_id ?? fields.transaction_id;
      const row = await getTransaction(scope.trx, scope.student, rowId);
      await check?.(row, fields, scope, existing);
    },
  });

  const ofVisibleRows = (db, studentId) =>
    visibleRows(db, studentId)
      .join(table, `${table}.transaction_id`, 'transactions.id')
      .where(`${table}.user_id`, studentId)
      .select(`${table}.*`, db.raw(PURCHASE));

  return { routes, records: { [table]: ofVisibleRows } };
}
