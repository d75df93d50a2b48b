/** Which of the income that a student expects has arrived. */
import { isIncoming } from '../attachments.js';
import { daysBetween } from '../days.js';
import { similarMerchants } from '../merchants.js';
import { sumCents } from '../money.js';
import { gapFrom, settle } from '../settling.js';
import { paybackRowIds } from '../spending.js';

/** A bank may file aid as a transfer or a refund, so from this size such a row could be income. */
const SIZABLE_CENTS = 200_00;
const AID_CATEGORIES = ['transfer', 'education', 'other'];
const AID = /\b(?:aid|grant|loan|scholarship|fafsa|pell)\b/i;

/** How far from its date an expected payment can arrive with a different amount. */
const MAX_OFFSET_DAYS = 10;

/** A combined deposit can differ from the sum of its parts by this ratio, as by a loan's fee. */
const MAX_COMBINED_GAP = 0.05;

/** Wages arrive in one deposit, so a smaller paycheck leaves nothing more to come. */
const WAGES = /\b(?:pay|pay ?check|payroll|payday|wages?|salary|job|work)\b/i;

/** Pay varies with hours and tax, aid can come in parts, and either may be early or late. */
function fit({ due, row, cents, days, gap }) {
  const named = similarMerchants(row.merchant, due.name);
  const likeIncome =
    row.category === 'income' || (cents >= SIZABLE_CENTS && AID_CATEGORIES.includes(row.category));
  const whole = named ? gap <= 0.25 : gap <= 0.01 && likeIncome;
  if (whole || (gap === 0 && days <= MAX_OFFSET_DAYS)) return { named, whole: true };
  if (days > MAX_OFFSET_DAYS) return null;

  const isWages = WAGES.test(due.name) && (named || WAGES.test(row.merchant));
  if (named) return { named, whole: isWages || cents > due.amount_cents };
  if (!likeIncome || (AID.test(due.name) && WAGES.test(row.merchant))) return null;
  if (gap <= 0.25) return { named, whole: true };
  return gap <= 0.75 && days <= 5 && { named, whole: isWages };
}

/** The `dues` that `row` pays together, as a campus pays out a grant and a loan in one deposit. */
function findCombinedDues(row, dues) {
  const cents = -row.amount_cents;
  const parts = dues.filter(
    (due) =>
      due.amount_cents < cents &&
      !WAGES.test(due.name) &&
      Math.abs(daysBetween(due.date, row.date)) <= MAX_OFFSET_DAYS,
  );
  const gap = gapFrom(
    sumCents(parts, (due) => due.amount_cents),
    cents,
  );
  const isBestMatch = dues.every((due) => gap < gapFrom(due.amount_cents, cents));
  return gap <= MAX_COMBINED_GAP && isBestMatch ? parts : [];
}

/**
 * Each of a term's expected payments, in order, with the `leftCents` that is still to come.
 * `received_cents` is what had come before the last count, and `laterRows` are the rows since.
 */
export function expectedIncome(book, term, laterRows) {
  const paybacks = paybackRowIds(book);
  const incoming = laterRows.filter((row) => isIncoming(row) && !paybacks.has(row.id));
  const dues = term.expected.map(({ received_cents: received = 0, ...entry }) => ({
    ...entry,
    amount_cents: entry.amount_cents - received,
  }));

  const openDues = new Set(dues);
  const singleRows = [];
  for (const row of incoming) {
    const combinedDues = findCombinedDues(row, [...openDues]);
    combinedDues.forEach((due) => openDues.delete(due));
    if (combinedDues.length === 0) singleRows.push(row);
  }

  const remainingDues = dues.map((due) => (openDues.has(due) ? due : { ...due, amount_cents: 0 }));
  return settle(remainingDues, (due) => (due.leftCents > 0 ? singleRows : []), fit);
}
