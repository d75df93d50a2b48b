/** Which of the bills that were found the student has yet to confirm or dismiss. */
import { similarMerchants } from '../merchants.js';
import { gapFrom } from '../settling.js';
import { billDues } from './payments.js';

/** "Rent", added by hand, is the bill that the bank calls "Zelle to Maya Chen". */
function paysKnownBill(bills, { merchant, category, charges }) {
  const row = { ...charges.at(-1), merchant, category, currency: 'USD' };
  const dues = billDues(bills, [row], { from: row.date, to: row.date });
  return dues.some((due) => due.leftCents === 0);
}

export function undecided({ bills = [], dismissed_bills: dismissed = [] }, found) {
  // By price as well as name, since one merchant can hold two subscriptions.
  const isSame = (known, each) =>
    each.charges.some((charge) => gapFrom(charge.amount_cents, known.amount_cents) <= 0.05) &&
    similarMerchants(known.merchant, each.merchant);
  return found.filter(
    (each) =>
      ![...bills, ...dismissed].some((known) => isSame(known, each)) && !paysKnownBill(bills, each),
  );
}
