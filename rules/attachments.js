/** Records that belong to one transaction: splits, paybacks and meal plan charges. */

/** The ids of the rows that some records belong to. */
export const rowIdsOf = (records = []) =>
  new Set(records.map((record) => record.transaction_id).filter(Boolean));

/**
 * Gives each record its `purchase`: the book's own row, which may hold an edit that the server has
 * not seen, or else the copy that the server sent with the record.
 */
export function withPurchases(book, records = []) {
  if (records.length === 0) return [];
  const ids = rowIdsOf(records);
  const rows = new Map(
    book.transactions.filter((row) => ids.has(row.id)).map((row) => [row.id, row]),
  );
  return records
    .map((record) => ({ ...record, purchase: rows.get(record.transaction_id) ?? record.purchase }))
    .filter((record) => record.purchase);
}

/** Only money spent in dollars can be split, or paid with a meal plan. */
export const isPurchase = (row) => row.amount_cents > 0 && row.currency === 'USD';

/** Only money received in dollars can be a payback. */
export const isIncoming = (row) => row.amount_cents < 0 && row.currency === 'USD';
