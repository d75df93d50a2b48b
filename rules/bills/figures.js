/** Where each of a student's bills stands: what is due next, what a year costs, what went up. */
import { addDays } from '../days.js';
import { keptSince } from '../history.js';
import { compareText, groupBy } from '../lists.js';
import { sumCents } from '../money.js';
import { moneyRows } from '../term/cash.js';
import { billDues } from './payments.js';
import { priceRiseIn } from './prices.js';
import { dueDateAfter, duesPerYear } from './schedule.js';

const OVERDUE_DAYS = 5;

/**
 * The dues that are still to pay. One with no payment in sight is taken as paid after a few days,
 * unless it fell due since the money on hand was counted: paid or not, that money is spoken for.
 */
export function unpaidDues(book, today, dues) {
  const [term] = book.terms ?? [];
  const lately = addDays(today, -OVERDUE_DAYS);
  const since = term?.ends_on >= today && term.counted_on < lately ? term.counted_on : lately;
  return dues.filter(
    (due) => due.leftCents > 0 && due.date >= since && due.date >= due.bill.next_date,
  );
}

export const yearlyCost = (bill) => bill.amount_cents * duesPerYear(bill);

function standingOf(bill, dues, unpaid, today) {
  const payments = dues.flatMap((due) =>
    due.leftCents === 0 && due.rows.length === 1 ? due.rows : [],
  );
  const lastKnown = dues.at(-1)?.date ?? today;
  const next = unpaid[0] ?? {
    date: lastKnown < bill.next_date ? bill.next_date : dueDateAfter(bill, lastKnown),
    leftCents: bill.amount_cents,
  };

  return {
    bill,
    dueOn: next.date,
    dueCents: next.leftCents,
    lastPaidOn: dues.flatMap((due) => due.rows).at(-1)?.date ?? null,
    yearlyCents: yearlyCost(bill),
    // With one payment to go by, the price before it is the bill's own.
    priceRise: priceRiseIn(payments.length === 1 ? [bill, ...payments] : payments),
  };
}

/** `{standings, yearlyCents}`, with the soonest bill first. A `dueOn` before today is overdue. */
export function billFigures(book, today) {
  const bills = book.bills ?? [];
  const rows = bills.length > 0 ? moneyRows(book) : [];
  const range = { from: keptSince(today), to: today };
  const duesByBill = groupBy(billDues(bills, rows, range), (due) => due.bill);
  const standings = bills
    .map((bill) => {
      const dues = duesByBill.get(bill) ?? [];
      return standingOf(bill, dues, unpaidDues(book, today, dues), today);
    })
    .sort((a, b) => compareText(a.dueOn, b.dueOn) || b.dueCents - a.dueCents);
  return { standings, yearlyCents: sumCents(standings, (each) => each.yearlyCents) };
}
