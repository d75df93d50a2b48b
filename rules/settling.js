/**
 * Matches what was due (a bill, or expected income) with the rows that settled it, so that neither
 * is counted twice. A row settles at most one due.
 */
import { daysBetween } from './days.js';
import { compareText } from './lists.js';

/** How far an amount is from the one expected, as a share of it. */
export const gapFrom = (expectedCents, cents) => Math.abs(cents - expectedCents) / expectedCents;

export const recordedAfter = (row, moment) => new Date(row.created_at) > new Date(moment);

/** The rows, less the entries that repeat a bank row among them. */
export function withoutRepeats(rows) {
  const ids = new Set(rows.map((row) => row.id));
  return rows.filter((row) => !ids.has(row.duplicate_of));
}

/** In days: a wrong amount weighs about as much as being three or four days off. */
const distance = ({ days, gap }) => days + (gap > 0 ? 3 + 10 * gap : 0);

const likeliestFirst = (a, b) =>
  b.whole - a.whole ||
  b.named - a.named ||
  distance(a) - distance(b) ||
  compareText(a.due.date, b.due.date) ||
  compareText(a.row.id, b.row.id);

/**
 * Returns each due with the `rows` that settled it and its `leftCents`. `fit({due, row, cents,
 * days, gap})` judges a pair: nothing, or whether the row is the `whole` of it and `named` like it.
 */
export function settle(dues, rowsFor, fit) {
  const settled = dues.map((due) => ({ ...due, rows: [], leftCents: due.amount_cents }));
  const pairs = settled.flatMap((due) =>
    rowsFor(due).flatMap((row) => {
      const cents = Math.abs(row.amount_cents);
      const days = Math.abs(daysBetween(due.date, row.date));
      const pair = { due, row, cents, days, gap: gapFrom(due.amount_cents, cents) };
      const verdict = fit(pair);
      return verdict ? [{ ...pair, ...verdict }] : [];
    }),
  );

  const taken = new Set();
  for (const { due, row, cents, whole } of pairs.sort(likeliestFirst)) {
    if (taken.has(row) || due.leftCents === 0) continue;
    taken.add(row);
    due.rows.push(row);
    due.leftCents = whole ? 0 : Math.max(0, due.leftCents - cents);
  }
  return settled;
}
