/**
 * Whether a series of charges is a bill, and not a habit or a coincidence. `others` are the same
 * merchant's other charges: the more there are, the easier a rhythm turns up by chance.
 */
import { gapFrom } from '../settling.js';
import { BIG_BILL_CATEGORIES, EVERYDAY_CATEGORIES } from './payments.js';
import { keepsTime, median } from './rhythms.js';

/** A charge each week for less than this is a routine, like the laundry or a bus fare. */
const WEEKLY_FLOOR_CENTS = 5_00;

/** At a place to eat or drink, less than this is the usual order and not a meal kit or plan. */
const MEAL_FLOOR_CENTS = { weekly: 20_00, monthly: 0, termly: 45_00, yearly: 45_00 };

/** From this many charges on, a series speaks for itself. */
const LONG = 5;

const isEatery = ([{ category }]) => ['food', 'drink'].includes(category);

const isRoutine = (series, cadence) =>
  (isEatery(series) && series[0].amount_cents < MEAL_FLOOR_CENTS[cadence]) ||
  (cadence === 'weekly' && series[0].amount_cents < WEEKLY_FLOOR_CENTS);

const pricesOf = (charges) => charges.map((charge) => charge.amount_cents);

/** Each price with the one before it. */
const priceSteps = (series) =>
  series.slice(1).map((earlier, index) => [earlier.amount_cents, series[index].amount_cents]);

const priceChanges = (series) => priceSteps(series).filter(([from, to]) => from !== to);

/** Prices are raised by round amounts, and at most doubled, as when a student rate ends. */
const isRoundRise = ([from, to]) => to > from && (to - from) % 25 === 0 && to <= from * 2.1;

/** Whether few of the others are `like` the series. What came before a long one does not matter. */
function standsAlone(series, others, like) {
  const oldest = series.length >= LONG ? series.at(-1).age : Infinity;
  const rivals = others.filter((charge) => charge.age <= oldest && like(charge.amount_cents));
  return rivals.length * 4 <= series.length;
}

/** One price again and again can be picked out even from among a shop's other charges. */
function hasSetPrice(series, others, cadence) {
  const changes = priceChanges(series);
  const repeats = series.length - 1 - changes.length;
  const hasMenu = new Set(pricesOf(others)).size < others.length - 1;
  const chancy = hasMenu && (isEatery(series) || cadence !== 'monthly');
  const isMembership = cadence === 'yearly' && [0, 95, 99].includes(series[0].amount_cents % 100);
  const needed = chancy ? LONG : 1 + Number(others.length > 0 && !isMembership);

  return (
    repeats >= Math.max(needed, changes.length) &&
    changes.every((step) => isRoundRise(step) || (others.length === 0 && series.length >= LONG)) &&
    standsAlone(series, others, (cents) => pricesOf(series).includes(cents))
  );
}

/** How much a price may usually differ from the last. A grocery run varies too, and is no bill. */
function leewayOf(series, cadence) {
  const [{ category }] = series;
  if (EVERYDAY_CATEGORIES.includes(category) || cadence === 'weekly') return 0.06;
  return BIG_BILL_CATEGORIES.includes(category) ? 0.5 : Math.min(0.3, 0.05 * series.length);
}

/** Utilities vary a lot, and a phone bill a little. */
function hasMeteredPrice(series, others, cadence) {
  const steps = priceSteps(series);
  const usual = median(pricesOf(series));
  const isLike = (cents) => gapFrom(usual, cents) <= 0.6;
  if (others.length === 0 && steps.length === 1 && isRoundRise(steps[0])) return true;

  return (
    median(steps.map((step) => gapFrom(...step))) <= leewayOf(series, cadence) &&
    (others.length === 0 || pricesOf(series).every(isLike)) &&
    standsAlone(
      series,
      others,
      (cents) => isLike(cents) || (series.length < LONG && cents * 5 > usual),
    )
  );
}

export function isBill(series, charges, { cadence, fewest, gap }) {
  if (series.length < fewest || isRoutine(series, cadence)) return false;

  const others = charges.filter((charge) => !series.includes(charge));
  const skipsOne = series.at(-1).age - series[0].age > gap[1] * (series.length - 1);
  const prices = new Set(pricesOf(series)).size;
  const flipsPrice = prices <= 3 && priceChanges(series).length >= prices;
  const strictly = flipsPrice || (series.length < LONG && (others.length > 0 || skipsOne));
  return (
    keepsTime(series, cadence, { strictly }) &&
    (hasSetPrice(series, others, cadence) || hasMeteredPrice(series, others, cadence))
  );
}
