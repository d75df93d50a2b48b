/** What a student chose to keep out of the weekly limit: single purchases, and whole bills. */
import { rowIdsOf } from './attachments.js';
import { BIG_BILL_CATEGORIES, billDues } from './bills/payments.js';
import { weekOf } from './days.js';
import { groupBy } from './lists.js';
import { withoutRepeats } from './settling.js';

/** The kinds of record that `keptOutIds` reads. */
export const KEPT_OUT_KINDS = ['bills', 'exclusions'];

/** A Map from Monday to that week's rows. `weekOf` is slow, so it runs once for each day. */
function groupByWeek(rows) {
  const days = [...new Set(rows.map((row) => row.date))];
  const mondayByDay = new Map(days.map((day) => [day, weekOf(day).from]));
  return groupBy(rows, (row) => mondayByDay.get(row.date));
}

/** Each week is matched by itself, so a book that holds only that week gives the same answer. */
function keptOutPayments(bills, transactions) {
  if (!bills.some((bill) => bill.kept_out)) return [];
  return [...groupByWeek(transactions)].flatMap(([monday, rows]) => {
    const paid = billDues(bills, withoutRepeats(rows), weekOf(monday))
      .filter((due) => due.bill.kept_out)
      .flatMap((due) => due.rows.map((row) => row.id));
    return rows.filter((row) => paid.includes(row.id) || paid.includes(row.duplicate_of));
  });
}

/** A Set of the ids of the transactions that do not count against the weekly limit. */
export const keptOutIds = ({ transactions, bills = [], exclusions }) =>
  new Set([...rowIdsOf(exclusions), ...keptOutPayments(bills, transactions).map((row) => row.id)]);

/** Rent, tuition or a refund of them: one row that is larger than the whole weekly limit. */
export const breaksLimitAlone = ({ profile }, row) =>
  BIG_BILL_CATEGORIES.includes(row.category) &&
  Math.abs(row.spent_cents ?? row.amount_cents) >= (profile.weekly_limit_cents ?? Infinity);
