/** Finds the recurring charges in a student's history. */
import { isPurchase } from '../attachments.js';
import { daysBetween } from '../days.js';
import { readableMerchant } from '../descriptors.js';
import { groupBy } from '../lists.js';
import { similarMerchants } from '../merchants.js';
import { gapFrom } from '../settling.js';
import { isOwnMove } from '../term/cash.js';
import { merchantKey } from '../text.js';
import { isBill, mayBeLatest } from './evidence.js';
import { RHYTHMS, scheduleOf } from './rhythms.js';

/** Two yearly charges, and a month's grace. */
export const FINDER_MONTHS = 25;

/** Bounds the work for a merchant that is visited every day. */
const MAX_CHARGES = 300;

const CHARGES_PER_SKIP = 4;

/** Each merchant's charges, newest first. "Spotify" and "SPOTIFY USA 877-778" are one merchant. */
function byMerchant(charges) {
  const spellings = [...groupBy(charges, (charge) => charge.merchant)].map(([name, group]) => ({
    name,
    group,
    key: merchantKey(readableMerchant(name) || name),
  }));
  return [...groupBy(spellings, ({ key }) => key.slice(0, 3)).values()]
    .flatMap((alike) => {
      const heads = [];
      const headOf = (spelling) =>
        heads.find(
          (head) => head.key === spelling.key || similarMerchants(head.name, spelling.name),
        ) ?? heads[heads.push(spelling) - 1];
      return [...groupBy(alike, headOf).values()];
    })
    .map((family) =>
      family
        .flatMap(({ group }) => group)
        .sort((a, b) => a.age - b.age)
        .slice(0, MAX_CHARGES),
    );
}

/** Follows a rhythm back in time, by the likest price at each step. A few charges may be missing. */
function trace(newest, charges, { cadence, gap: [shortest, longest] }) {
  const series = [newest];
  function stepBack(skipped) {
    const { age, amount_cents: price } = series.at(-1);
    // A term's window can hold two terms, so there any fair price will do, and the nearer one wins.
    const unlikeness = (each) =>
      Math.max(cadence === 'termly' ? 0.35 : 0, gapFrom(price, each.amount_cents));
    let likest;
    for (const each of charges) {
      const days = each.age - age - skipped;
      if (days > longest) break;
      if (days >= shortest && (!likest || unlikeness(each) < unlikeness(likest))) likest = each;
    }
    return likest;
  }

  let skipFrom = cadence === 'weekly' || cadence === 'monthly' ? 0 : Infinity;
  for (;;) {
    const isSamePrice = (charge) => charge?.amount_cents === series.at(-1).amount_cents;
    const previous = stepBack(0);
    const beforeThat = series.length >= skipFrom ? stepBack((shortest + longest) / 2) : undefined;
    const skips = !previous || (isSamePrice(beforeThat) && !isSamePrice(previous));
    if (skips && !beforeThat) return series;
    series.push(skips ? beforeThat : previous);
    if (skips) skipFrom = series.length + CHARGES_PER_SKIP;
  }
}

/** The series back to where its price last repeated, since a trace runs on into other purchases. */
const whilePriceHeld = (series) =>
  series.slice(
    0,
    series.findLastIndex((each, index) => each.amount_cents === series[index - 1]?.amount_cents) +
      1,
  );

function billEndingWith(newest, charges, rhythm, today) {
  const traced = trace(newest, charges, rhythm);
  const series = [traced, whilePriceHeld(traced)].find((each) => isBill(each, charges, rhythm));
  if (!series) return undefined;

  const schedule = scheduleOf(series, rhythm.cadence);
  return { series, schedule, active: daysBetween(schedule.next_date, today) <= rhythm.lapse };
}

function billsAt(allCharges, today) {
  const found = [];
  let charges = allCharges;
  for (const rhythm of RHYTHMS) {
    for (const newest of allCharges.filter((charge) => mayBeLatest(charge, rhythm))) {
      const bill = charges.includes(newest) && billEndingWith(newest, charges, rhythm, today);
      if (!bill?.active) continue;
      found.push(bill);
      charges = charges.filter((charge) => !bill.series.includes(charge));
    }
  }
  return found;
}

/** The bills that are still running, each with a new bill's fields and what it was found from. */
export function findBills(rows, today) {
  const charges = rows
    .filter((row) => isPurchase(row) && row.category !== 'income' && !isOwnMove(row))
    .map((row) => ({ ...row, age: daysBetween(row.date, today) }));

  return byMerchant(charges)
    .flatMap((group) => billsAt(group, today))
    .map(({ series, schedule }) => ({
      merchant: series[0].merchant,
      amount_cents: series[0].amount_cents,
      category: series[0].category,
      ...schedule,
      charges: series.map(({ date, amount_cents }) => ({ date, amount_cents })).reverse(),
    }))
    .sort((a, b) => b.amount_cents - a.amount_cents);
}
