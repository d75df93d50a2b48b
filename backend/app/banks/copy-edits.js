/**
 * A posted row with no pending_transaction_id is inserted as a new purchase if it arrives before
 * its pending row's removal. On that removal, the student's category and note are copied to it.
 */
import { isAnyOf } from '../core/database.js';
import { pairPostings } from '../duplicates/matching.js';

export async function copyEditsToPostedRows({ clock }, { trx, student }, withdrawnIds) {
  if (withdrawnIds.length === 0) return;
  const editedRows = await trx('transactions')
    .where(isAnyOf('id', withdrawnIds))
    .whereRaw("(category_chosen or note <> '')");

  for (const pendingRow of editedRows) {
    // Equal timestamps exclude rows that the student edited or that were once pending themselves.
    const candidates = await trx('transactions')
      .where({ user_id: student.id, account_id: pendingRow.account_id, pending: false })
      .where('created_at', '>', pendingRow.created_at)
      .whereColumn('updated_at', 'created_at');
    const postedRow = pairPostings([pendingRow], candidates).get(pendingRow);
    if (!postedRow) continue;

    const { note, category, category_chosen } = pendingRow;
    await trx('transactions')
      .where({ id: postedRow.id })
      .update({
        note,
        category_chosen,
        ...(category_chosen && { category }),
        updated_at: clock.now(),
      });
  }
}
