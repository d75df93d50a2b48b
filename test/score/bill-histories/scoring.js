/** Holds what the finder found in generated histories against the bills that were put into them. */
import { findBills } from '@quarterjar/rules/bills/finder';

/** A bill can be missed once it has recurred: two charges for a yearly one, three for any other. */
const hasRecurred = ({ cadence, charges }) => charges.length >= (cadence === 'yearly' ? 2 : 3);

/** The right cadence, and the finding's latest charge is really that bill's. */
function isFinding(bill, { cadence, charges }) {
  const { date, amount_cents: cents } = charges.at(-1);
  return (
    cadence === bill.cadence &&
    bill.charges.some((charge) => charge.date === date && charge.amount_cents === cents)
  );
}

/** Each finding as "right" or "wrong", and each bill that was "missed". A second finding of a bill is wrong. */
export function judge({ today, rows, bills }) {
  const stored = rows.map((row) => ({ source: 'manual', currency: 'USD', ...row }));
  const unfound = new Set(bills);
  const findings = findBills(stored, today).map((found) => {
    const bill = [...unfound].find((each) => isFinding(each, found));
    return { ...found, verdict: unfound.delete(bill) ? 'right' : 'wrong' };
  });
  return [
    ...findings,
    ...[...unfound].filter(hasRecurred).map((bill) => ({ ...bill, verdict: 'missed' })),
  ];
}

export function score(judged) {
  const [right, wrong, missed] = ['right', 'wrong', 'missed'].map(
    (verdict) => judged.filter((each) => each.verdict === verdict).length,
  );
  return {
    right,
    wrong,
    missed,
    precision: right / (right + wrong),
    recall: right / (right + missed),
  };
}
