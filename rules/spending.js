/**
 * The one rule for what counts as spending. The ring, budgets, nudges, charts and advice all start
 * here, so they agree to the cent.
 *
 * A `book` is one student's records: `{profile, transactions, ...}`, an array for each kind.
 */
import { rowIdsOf } from './attachments.js';
import { isSpendingCategory } from './categories.js';
import { isWithin, weekOf } from './days.js';
import { KEPT_OUT_KINDS, keptOutIds } from './kept-out.js';
import { groupBy } from './lists.js';
import { sumCents } from './money.js';
import { ownShareIn } from './splits.js';

/** The kinds of record, besides transactions, that the rule reads from a book. */
export const SPENDING_KINDS = ['splits', 'paybacks', 'meal_plan_charges', ...KEPT_OUT_KINDS];

/** Purchases that drew on a meal plan, which was paid for long before. */
export const mealPlanRowIds = (book) => rowIdsOf(book.meal_plan_charges);

/** Incoming rows that repay a friend's share. They are neither income nor refunds. */
export const paybackRowIds = (book) => rowIdsOf(book.paybacks);

/** Posted and pending charges in a range, each with `spent_cents`, the part that is spending. */
function charges(book, range) {
  const leftOut = new Set([...mealPlanRowIds(book), ...paybackRowIds(book)]);
  const ownShareOf = ownShareIn(book);
  return book.transactions
    .filter((row) => !range || isWithin(row.date, range))
    .filter((row) => row.currency === 'USD' && isSpendingCategory(row.category))
    .filter((row) => !leftOut.has(row.id))
    .map((row) => ({ spent_cents: ownShareOf(row), ...row }));
}

/** The rows that make up spending in a range, or in the whole book. Refunds are negative. */
export const spendingRows = (book, range) => charges(book, range).filter((row) => !row.pending);

/** The ids kept out of the limit in the whole weeks that a range touches. */
export function keptOutAround(book, range) {
  const weeks = { from: weekOf(range.from).from, to: weekOf(range.to).to };
  const transactions = book.transactions.filter((row) => isWithin(row.date, weeks));
  return keptOutIds({ ...book, transactions });
}

/**
 * A range's charges as the weekly limit sees them: those `counted` against it, those still
 * `pending` that no logged entry already covers, and the spending that the student `keptOut` of it.
 */
export function limitRows(book, range) {
  const rows = charges(book, range);
  const keptOut = range ? keptOutAround(book, range) : keptOutIds(book);
  const limited = rows.filter((row) => !keptOut.has(row.id));
  const duplicates = book.transactions.filter((row) => row.duplicate_of);
  const covered = new Set(duplicates.map((row) => row.duplicate_of));
  return {
    counted: limited.filter((row) => !row.pending),
    pending: limited.filter((row) => row.pending && row.spent_cents > 0 && !covered.has(row.id)),
    keptOut: rows.filter((row) => !row.pending && keptOut.has(row.id)),
  };
}

export const totalSpent = (rows) => sumCents(rows, (row) => row.spent_cents);

/** A Map from each value of a field ("category", "date") to the cents spent under it. */
export const spentBy = (rows, field) =>
  new Map([...groupBy(rows, (row) => row[field])].map(([key, group]) => [key, totalSpent(group)]));
