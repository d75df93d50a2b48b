/** Which of the bills that were found the student has yet to confirm or dismiss. */
import { similarMerchants } from '../merchants.js';
import { billDues, isAboutPrice } from './payments.js';

/** "Rent", added by hand, is the bill that the bank calls "Zelle to Maya Chen". */
function paysKnownBill(bills, { merchant, category, charges }) {
  const row = { ...charges.at(-1), merchant, category, currency: 'USD' };
  const dues = billDues(bills, [row], { from: row.date, to: row.date });
  return dues.some((due) => due.leftCents === 0);
}

export function undecided({ bills = [], dismissed_bills: dismissed = [] }, found) {
  const isSame = (known, each) =>
    similarMerchants(known.merchant, each.merchant) && isAboutPrice(each, known.amount_cents);
  return found.filter(
    (each) =>
      ![...bills, ...dismissed].some((known) => isSame(known, each)) && !paysKnownBill(bills, each),
  );
}
