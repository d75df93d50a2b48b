/**
 * Whether a series of charges is a bill, and not a habit or a coincidence. `others` are the same
 * merchant's other charges: the more there are, the easier a rhythm turns up by chance.
 */
import { median } from '../lists.js';
import { gapFrom } from '../settling.js';
import { EVERYDAY_CATEGORIES } from './payments.js';
import { isRoundRise } from './prices.js';
import { keepsTime, mean } from './rhythms.js';

/** Less than this is a routine, like the laundry; at a place to eat or drink, the usual order. */
const FLOOR_CENTS = { weekly: 5_00, monthly: 0, termly: 10_00, yearly: 5_00 };
const MEAL_FLOOR_CENTS = { weekly: 20_00, monthly: 0, termly: 45_00, yearly: 45_00 };

/** A rare charge of less than this that is never quite the same is an errand. */
const SIZABLE_CENTS = 50_00;

/** From this many charges on, a series speaks for itself. */
const LONG = 5;

const isEatery = ([{ category }]) => ['food', 'drink'].includes(category);

const pricesOf = (charges) => charges.map((charge) => charge.amount_cents);

/** Each price with the one before it. */
const priceSteps = (series) =>
  series.slice(1).map((earlier, index) => [earlier.amount_cents, series[index].amount_cents]);

const priceChanges = (series) => priceSteps(series).filter(([from, to]) => from !== to);

/** How often the price goes back to one it had before, as orders from a menu do. */
const priceReturns = (charges) =>
  priceChanges(charges).length + 1 - new Set(pricesOf(charges)).size;

function flipsPrice(series) {
  const recent = series.slice(0, 2 * LONG);
  return priceReturns(recent) * LONG >= recent.length;
}

/** Whether few of the others are `like` the series. What came long before it does not matter. */
function standsAlone(series, others, like) {
  const oldest = series.length > LONG ? series.at(-1).age : Infinity;
  const rivals = others.filter((charge) => charge.age <= oldest && like(charge.amount_cents));
  return rivals.length * LONG <= series.length;
}

const sizedLike = (series) => {
  const usual = median(pricesOf(series));
  return (cents) => gapFrom(usual, cents) <= 0.6;
};

/** One price again and again can be picked out even from among a shop's other charges. */
function hasSetPrice(series, others, cadence) {
  const changes = priceChanges(series);
  const repeats = series.length - 1 - changes.length;
  const fromMenu = priceReturns(others) > 1 && (isEatery(series) || cadence !== 'monthly');
  const isMembership = cadence === 'yearly' && [0, 95, 99].includes(series[0].amount_cents % 100);
  const needed = fromMenu ? 2 * LONG : 1 + Number(others.length > 0 && !isMembership);
  const amongPurchases =
    (cadence === 'monthly' && !isEatery(series)) || isMembership || repeats >= LONG;

  return (
    repeats >= Math.max(needed, changes.length * (cadence === 'weekly' ? LONG : 1)) &&
    changes.every(
      (step) => isRoundRise(step) || (others.length === 0 && repeats >= 3 * changes.length),
    ) &&
    standsAlone(
      series,
      others,
      amongPurchases ? (cents) => pricesOf(series).includes(cents) : sizedLike(series),
    )
  );
}

/** How much a price may differ from the last, on average. Groceries and fuel vary more. */
function leewayOf(series, cadence) {
  const [{ category, amount_cents: cents }] = series;
  if (cadence === 'weekly') return 0.05;
  if (cadence !== 'monthly' && cents < SIZABLE_CENTS) return 0.02;
  if (EVERYDAY_CATEGORIES.includes(category) || category === 'transportation') return 0.05;
  const swings = category === 'housing' || (category === 'education' && cents >= 2 * SIZABLE_CENTS);
  return swings ? 0.6 : Math.min(0.2, 0.05 * series.length);
}

/** Utilities vary a lot, and a phone bill a little. */
function hasMeteredPrice(series, others, cadence) {
  const steps = priceSteps(series);
  if (others.length === 0 && steps.length === 1 && isRoundRise(steps[0])) return true;

  const isLike = sizedLike(series);
  const isRival = (cents) =>
    isLike(cents) || (series.length < LONG && cents * 5 > series[0].amount_cents);
  return (
    mean(steps.map((step) => gapFrom(...step))) <= leewayOf(series, cadence) &&
    (cadence === 'monthly' || !flipsPrice(series)) &&
    (others.length === 0 || pricesOf(series.slice(0, LONG)).every(isLike)) &&
    standsAlone(series, others, isRival)
  );
}

/** Whether a charge is recent and large enough to be the latest of a bill with this rhythm. */
export const mayBeLatest = (charge, { cadence, gap, lapse }) =>
  charge.age <= gap[1] + lapse &&
  charge.amount_cents >= (isEatery([charge]) ? MEAL_FLOOR_CENTS : FLOOR_CENTS)[cadence];

export function isBill(series, charges, { cadence, fewest, gap }) {
  if (series.length < fewest) return false;

  const others = charges.filter((charge) => !series.includes(charge));
  const skipsOne = series.at(-1).age - series[0].age > gap[1] * (series.length - 1);
  const strictly = flipsPrice(series) || (series.length < LONG && (others.length > 0 || skipsOne));
  return (
    keepsTime(series, cadence, { strictly }) &&
    (hasSetPrice(series, others, cadence) || hasMeteredPrice(series, others, cadence))
  );
}
