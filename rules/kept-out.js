/** What a student chose to keep out of the weekly limit: single purchases, and whole bills. */
import { billDues } from './bills/payments.js';
import { weekOf } from './days.js';
import { groupBy } from './lists.js';
import { withoutRepeats } from './settling.js';

/** The kinds of record that `keptOutIds` reads. */
export const KEPT_OUT_KINDS = ['bills', 'exclusions'];

/** Each week is matched by itself, so a book that holds only that week gives the same answer. */
function keptOutPayments(bills, transactions) {
  if (!bills.some((bill) => bill.kept_out)) return [];
  return [...groupBy(transactions, (row) => weekOf(row.date).from)].flatMap(([monday, rows]) => {
    const paid = billDues(bills, withoutRepeats(rows), weekOf(monday))
      .filter((due) => due.bill.kept_out)
      .flatMap((due) => due.rows.map((row) => row.id));
    return rows.filter((row) => paid.includes(row.id) || paid.includes(row.duplicate_of));
  });
}

/** A Set of the ids of the transactions that do not count against the weekly limit. */
export const keptOutIds = ({ transactions, bills = [], exclusions = [] }) =>
  new Set([
    ...exclusions.map((exclusion) => exclusion.transaction_id),
    ...keptOutPayments(bills, transactions).map((row) => row.id),
  ]);
