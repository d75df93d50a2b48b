/**
 * A merged entry hides behind its bank row, which takes over all that the student put on it. If the
 * bank row goes, the entry takes it all back. Receipt images and splits follow `merged_into` by a
 * trigger, so it must be cleared before the bank row is deleted.
 */
import { isAnyOf } from '../core/database.js';

async function handOver(context, trx, from, to, note) {
  const update = ({ id }, fields) =>
    trx('transactions')
      .where({ id })
      .update({ ...fields, updated_at: context.clock.now() });
  const receiptMoves = from.receipt_image_path && !to.receipt_image_path;

  await trx('line_items').where({ transaction_id: from.id }).update({ transaction_id: to.id });
  await update(from, { note: '', ...(receiptMoves && { receipt_image_path: null }) });
  await update(to, {
    category: from.category,
    category_chosen: true,
    note,
    ...(receiptMoves && { receipt_image_path: from.receipt_image_path.replace(from.id, to.id) }),
  });
}

const readRow = (trx, id) => trx('transactions').where({ id }).first();

export async function merge(context, { trx }, entry, bankRowId) {
  const bankRow = await readRow(trx, bankRowId);
  const notes = new Set([entry.note, bankRow.note].filter(Boolean));
  await handOver(context, trx, entry, bankRow, [...notes].join('\n'));
  // The runway goes by when a purchase was first recorded.
  if (entry.created_at < bankRow.created_at) {
    await trx('transactions').where({ id: bankRowId }).update({ created_at: entry.created_at });
  }
  await trx('transactions')
    .where({ id: entry.id })
    .update({ merged_into: bankRowId, duplicate_of: null, awaits_posting_of: null });
}

/** Brings back the entries behind bank rows that are about to be withdrawn or deleted. */
export async function restoreEntries(context, { trx }, bankRowIds) {
  for (const entry of await trx('transactions').where(isAnyOf('merged_into', bankRowIds))) {
    const bankRow = await readRow(trx, entry.merged_into);
    await handOver(context, trx, bankRow, entry, bankRow.note);
    await trx('transactions')
      .where({ id: entry.id })
      .update({ merged_into: null, awaits_posting_of: bankRow.id });
  }
}

/** Withdrawn rows have posted after all, so the student's merges hold again. */
export async function remergeEntries(context, scope, bankRowIds) {
  const entries = await scope.trx('transactions').where(isAnyOf('awaits_posting_of', bankRowIds));
  for (const entry of entries) await merge(context, scope, entry, entry.awaits_posting_of);
}
