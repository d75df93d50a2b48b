/**
 * Detects a bill payment or an expected income that is recorded twice under different names, such
 * as a manual "Rent" and the bank's "Zelle to Maya Chen". Duplicate flagging needs similar names, so
 * it misses these.
 */
import { daysBetween } from '../days.js';

/** A check or an ACH payment can take this long to reach the bank. */
const MAX_CLEARING_DAYS = 5;

const isSamePayment = (entry, bankRow) =>
  entry.amount_cents === bankRow.amount_cents &&
  Math.abs(daysBetween(entry.date, bankRow.date)) <= MAX_CLEARING_DAYS;

/**
 * Returns `[entry id, bank row id]` for each pair in `rows` that settles the same due.
 * `matchDues(rows)` must return the same dues in the same order for any subset of `rows`.
 */
export function findDoubleEntries(rows, matchDues) {
  const bankRows = rows.filter((row) => row.source === 'bank');
  if (bankRows.length === 0) return [];
  const entryDues = matchDues(rows.filter((row) => row.source !== 'bank'));
  if (entryDues.every((due) => due.rows.length === 0)) return [];

  return matchDues(bankRows).flatMap((bankDue, dueIndex) => {
    const unpairedRows = new Set(bankDue.rows);
    return entryDues[dueIndex].rows.flatMap((entry) => {
      const bankRow = [...unpairedRows].find((row) => isSamePayment(entry, row));
      // Two equal parts, one in cash and one through the bank, are two payments.
      if (!bankRow || bankDue.leftCents > 0) return [];
      unpairedRows.delete(bankRow);
      return [[entry.id, bankRow.id]];
    });
  });
}
