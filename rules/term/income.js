/** Which of the income that a student expects has arrived. */
import { isIncoming } from '../attachments.js';
import { similarMerchants } from '../merchants.js';
import { settle } from '../settling.js';
import { paybackRowIds } from '../spending.js';

/** A bank may file aid as a transfer or a refund, so from this size any row could be income. */
const SIZABLE_CENTS = 200_00;

/** Wages arrive in one deposit, so a smaller paycheck leaves nothing more to come. */
const WAGES = /\b(?:pay|pay ?check|payroll|payday|wages?|salary|job|work)\b/i;

/** Pay varies with hours and tax, aid can come in parts, and either may be early or late. */
function fit({ due, row, cents, days, gap }) {
  const named = similarMerchants(row.merchant, due.name);
  const likeIncome = row.category === 'income' || cents >= SIZABLE_CENTS;
  const whole = named ? gap <= 0.25 : gap <= 0.01 && likeIncome;
  if (whole || (gap === 0 && days <= 10)) return { named, whole: true };
  if (days > 10) return null;

  const isWages = WAGES.test(due.name) && (named || WAGES.test(row.merchant));
  if (named) return { named, whole: isWages || cents > due.amount_cents };
  if (!likeIncome) return null;
  if (gap <= 0.25) return { named, whole: true };
  return gap <= 0.75 && days <= 5 && { named, whole: isWages };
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
  return settle(dues, (due) => (due.leftCents > 0 ? incoming : []), fit);
}
