/**
 * A meal plan's balance and pace. Amounts are cents for dining dollars and a count for swipes.
 * A plan holds the `balances` that the student gave, one a day. Purchases draw on the last one.
 */
import { withPurchases } from './attachments.js';
import { addDays, daysBetween, weekdayOf } from './days.js';
import { formatShortMoney, sumCents } from './money.js';
import { countOf } from './text.js';

export const MEAL_PLAN_UNITS = ['dollars', 'swipes'];

export const MAX_BALANCES = 30;

/** Fewer days than this say little about a pace. */
const DAYS_FOR_PACE = 3;

/** "$180" or "12 swipes". */
export const formatPlanAmount = (unit, amount) =>
  unit === 'dollars' ? formatShortMoney(amount) : countOf(amount, 'swipe');

const chargesTo = (book, unit) =>
  withPurchases(
    book,
    book.meal_plan_charges?.filter((charge) => charge.unit === unit),
  );

const drawOf = ({ unit, purchase }) =>
  unit === 'dollars' ? purchase.amount_cents : Math.sign(purchase.amount_cents);

/** The part of a plan that a day falls in: the plan's own week, or the whole term. */
function stretchAround(plan, day) {
  const { balances, expires_on, weekly_allowance, reset_weekday } = plan;
  if (!weekly_allowance) return { balances, firstDay: balances[0].date, lastDay: expires_on };

  const firstDay = addDays(day, -((weekdayOf(day) - reset_weekday + 7) % 7));
  const refill = { date: addDays(firstDay, -1), amount: weekly_allowance };
  return {
    balances: [refill, ...balances.filter(({ date }) => date >= firstDay)],
    firstDay,
    lastDay: [addDays(firstDay, 6), expires_on].sort()[0],
  };
}

/** How much went in how many days. A top-up hides what was used since the balance before it. */
function paceOf(balances) {
  const falls = balances
    .slice(1)
    .map((next, index) => [balances[index], next])
    .filter(([from, to]) => to.amount <= from.amount);
  return {
    used: sumCents(falls, ([from, to]) => from.amount - to.amount),
    daysSeen: falls.reduce((days, [from, to]) => days + daysBetween(from.date, to.date), 0),
  };
}

/** Where the pace leads from the last of the balances. A near miss either way is on track. */
function outlook({ unit, weekly_allowance }, balances, lastDay) {
  const { date: knownOn, amount: left } = balances.at(-1);
  const { used, daysSeen } = paceOf(balances);
  if (left === 0) return { status: 'empty' };
  if (daysSeen < DAYS_FOR_PACE) return { status: 'too_soon' };

  const daysToGo = daysBetween(knownOn, lastDay);
  const daysItLasts = (left * daysSeen) / used;
  const slack = weekly_allowance ? 1 : 3;

  if (daysItLasts <= daysToGo - slack) {
    return { status: 'runs_out', runsOutOn: addDays(knownOn, Math.ceil(daysItLasts)) };
  }
  const step = unit === 'dollars' ? 1_00 : 1;
  const unused = Math.floor((left - (used * daysToGo) / daysSeen) / step) * step;
  return daysItLasts >= daysToGo + slack && unused > 0
    ? { status: 'unused', unused }
    : { status: 'on_track' };
}

function planFigures(book, plan, today) {
  const expired = today > plan.expires_on;
  const { balances, firstDay, lastDay } = stretchAround(plan, expired ? plan.expires_on : today);
  const given = balances.at(-1);
  const draws = chargesTo(book, plan.unit).filter(
    ({ id, purchase: { date } }) =>
      date >= given.date && date >= firstDay && !plan.covered_ids.includes(id),
  );
  const left = Math.max(0, given.amount - sumCents(draws, drawOf));
  const figures = { plan, unit: plan.unit, left, lastDay };
  if (expired) return { ...figures, daysLeft: 0, perDay: 0, status: 'expired' };

  const daysLeft = daysBetween(today, lastDay) + 1;
  const parts = plan.unit === 'dollars' ? 1 : 10;
  // A student who logs no purchases has told us nothing of the days since their last balance.
  const knownOn = draws.length > 0 ? today : given.date;
  return {
    ...figures,
    daysLeft,
    knownOn,
    perDay: Math.floor((left * parts) / daysLeft) / parts,
    ...outlook(plan, [...balances, { date: knownOn, amount: left }], lastDay),
  };
}

/**
 * The figures of each plan, dining dollars first: what is `left` until `lastDay`, what that is
 * `perDay`, and a `status`: too_soon, on_track, runs_out (with `runsOutOn`), unused (with the amount
 * `unused`), empty or expired.
 */
export const mealPlanFigures = (book, today) =>
  MEAL_PLAN_UNITS.flatMap((unit) => book.meal_plans?.find((plan) => plan.unit === unit) ?? []).map(
    (plan) => planFigures(book, plan, today),
  );

/**
 * The fields that change when the student says what the balance is now. It replaces one given
 * earlier today, so a typo leaves no mark, and it already covers the purchases logged so far.
 */
export const withBalance = (book, { unit, balances = [] }, amount, today) => ({
  balances: [...balances.filter(({ date }) => date < today), { date: today, amount }].slice(
    -MAX_BALANCES,
  ),
  covered_ids: chargesTo(book, unit)
    .filter(({ purchase }) => purchase.date >= today)
    .map(({ id }) => id),
});
