/** Which rows paid which bills. Dates and amounts wobble, and a bank rarely calls the rent "Rent". */
import { addDays, isWithin } from '../days.js';
import { similarMerchants } from '../merchants.js';
import { gapFrom, recordedAfter, settle } from '../settling.js';
import { isRoundRise } from './prices.js';
import { dueDates } from './schedule.js';

/** How many days from its date a payment may be: when it is unmistakable, and otherwise. */
const REACH = {
  weekly: { far: 6, near: 3 },
  monthly: { far: 23, near: 7 },
  termly: { far: 60, near: 30 },
  yearly: { far: 90, near: 21 },
};

export const BIG_BILL_CATEGORIES = ['housing', 'education'];

/** Utilities swing with the season, and rent and tuition are often paid in parts. */
const isUneven = (category) => category === 'transfer' || BIG_BILL_CATEGORIES.includes(category);

/** Here an equal amount under another name is a coincidence. */
export const EVERYDAY_CATEGORIES = ['food', 'drink', 'groceries', 'shopping'];

/** Rent by Zelle or by check arrives in one of these. */
const UNFILED = ['transfer', 'other'];

const TELLING_CENTS = 50_00;

/** Whether a charge is near enough to a bill's price to be all of it. */
function isAboutPrice({ amount_cents: price, category }, cents) {
  if (!isUneven(category)) return gapFrom(price, cents) <= 0.35;
  const mayLack = Math.max(price / 10, Math.min(price * 0.6, 50_00));
  return cents >= price - mayLack && cents <= price * 2;
}

/** A student rate that ends can double the price. */
const paysInFull = (bill, cents) =>
  isAboutPrice(bill, cents) || isRoundRise([bill.amount_cents, cents]);

const isPart = (bill, cents) =>
  isUneven(bill.category) && cents < bill.amount_cents && cents * 10 >= bill.amount_cents;

const goesByAnotherName = (bill, row) =>
  row.amount_cents === bill.amount_cents &&
  !EVERYDAY_CATEGORIES.includes(row.category) &&
  (UNFILED.includes(row.category)
    ? bill.amount_cents >= TELLING_CENTS
    : row.category === bill.category);

/** Comparing names is the slow part, so each bill's record remembers its verdicts. */
const verdictsByBill = new WeakMap();

function bearsName(bill, { merchant }) {
  if (!verdictsByBill.has(bill)) verdictsByBill.set(bill, new Map());
  const verdicts = verdictsByBill.get(bill);
  if (!verdicts.has(merchant)) verdicts.set(merchant, similarMerchants(merchant, bill.merchant));
  return verdicts.get(merchant);
}

const couldPay = (bill, row) =>
  row.currency === 'USD' &&
  (paysInFull(bill, row.amount_cents) || isPart(bill, row.amount_cents)) &&
  (bearsName(bill, row) || goesByAnotherName(bill, row));

function around({ cadence }, { from, to }) {
  return { from: addDays(from, -REACH[cadence].far), to: addDays(to, REACH[cadence].far) };
}

/** The bill's own name and price, paid after the student said that it was still to come. */
const isUnmistakable = ({ bill, date }, row) =>
  row.amount_cents === bill.amount_cents &&
  date >= bill.next_date &&
  recordedAfter(row, bill.created_at);

/**
 * Each time that a bill falls due in or near a range, as `{bill, date, amount_cents, rows,
 * leftCents}`, where `rows` are those of the given ones that paid it.
 */
export function billDues(bills, rows, range) {
  const candidates = new Map(
    bills.map((bill) => [bill, rows.filter((row) => couldPay(bill, row))]),
  );
  const dues = bills.flatMap((bill) =>
    dueDates(bill, around(bill, range)).map((date) => ({
      bill,
      date,
      amount_cents: bill.amount_cents,
    })),
  );

  function rowsFor({ bill, date }) {
    const reach = around(bill, { from: date, to: date });
    return candidates.get(bill).filter((row) => isWithin(row.date, reach));
  }

  return settle(dues, rowsFor, ({ due, row, cents, days }) => {
    const { bill } = due;
    const named = bearsName(bill, row);
    const inTime = days <= REACH[bill.cadence].near || (named && isUnmistakable(due, row));
    return inTime && { named, whole: paysInFull(bill, cents) };
  });
}
