/** Which rows paid which bills. Dates and amounts wobble, and a bank rarely calls the rent "Rent". */
import { addDays, daysBetween, isWithin } from '../days.js';
import { groupBy } from '../lists.js';
import { similarMerchants } from '../merchants.js';
import { sumCents } from '../money.js';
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

/** Students make few payments of this size, so the amount identifies the bill without its name. */
const LARGE_BILL_CENTS = 300_00;

/** The largest relative difference from a large bill's price, such as a portal's card fee. */
const MAX_FEE_RATIO = 0.05;

const isLargeBill = (bill) => bill.amount_cents >= LARGE_BILL_CENTS;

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

const hasCompatibleCategory = (bill, row) =>
  !EVERYDAY_CATEGORIES.includes(row.category) &&
  (UNFILED.includes(row.category)
    ? bill.amount_cents >= TELLING_CENTS
    : row.category === bill.category);

/** A bank files a phone or insurance bill under one of these, and a student may pick the other. */
const SERVICE_CATEGORIES = ['housing', 'other'];

/** A price such as $24.99 is rarely a coincidence, so the categories need not agree. */
const isDistinctiveCharge = (bill, row) =>
  row.amount_cents === bill.amount_cents &&
  ![...EVERYDAY_CATEGORIES, 'transportation'].includes(row.category) &&
  (bill.amount_cents % 25 !== 0 ||
    [bill, row].every(({ category }) => SERVICE_CATEGORIES.includes(category)));

const goesByAnotherName = (bill, row) =>
  isDistinctiveCharge(bill, row) ||
  (gapFrom(bill.amount_cents, row.amount_cents) <= (isLargeBill(bill) ? MAX_FEE_RATIO : 0) &&
    hasCompatibleCategory(bill, row));

/** Payments to one payee that sum to a large bill's price, as Zelle's daily limit can require. */
function findInstallments(bill, rows) {
  if (!isLargeBill(bill)) return [];
  const parts = rows.filter(
    (row) =>
      row.currency === 'USD' && isPart(bill, row.amount_cents) && hasCompatibleCategory(bill, row),
  );
  return [...groupBy(parts, (row) => row.merchant).values()].flatMap((payeeRows) =>
    payeeRows.filter(({ date }) => {
      const nearbyRows = payeeRows.filter(
        (row) => Math.abs(daysBetween(date, row.date)) <= REACH[bill.cadence].near,
      );
      return sumCents(nearbyRows, (row) => row.amount_cents) === bill.amount_cents;
    }),
  );
}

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

const findCandidates = (bill, rows) => [
  ...new Set([...rows.filter((row) => couldPay(bill, row)), ...findInstallments(bill, rows)]),
];

function around({ cadence }, { from, to }) {
  return { from: addDays(from, -REACH[cadence].far), to: addDays(to, REACH[cadence].far) };
}

/** The bill's exact price, recorded after the student said that it was still to come. */
const isUnmistakable = ({ bill, date }, row) =>
  row.amount_cents === bill.amount_cents &&
  date >= bill.next_date &&
  recordedAfter(row, bill.created_at);

/**
 * Each time that a bill falls due in or near a range, as `{bill, date, amount_cents, rows,
 * leftCents}`, where `rows` are those of the given ones that paid it.
 */
export function billDues(bills, rows, range) {
  const candidates = new Map(bills.map((bill) => [bill, findCandidates(bill, rows)]));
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
    const inTime =
      days <= REACH[bill.cadence].near ||
      ((named || isLargeBill(bill)) && isUnmistakable(due, row));
    return inTime && { named, whole: paysInFull(bill, cents) };
  });
}
