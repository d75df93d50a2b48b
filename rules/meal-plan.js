/**
 * A meal plan's balance and pace. Amounts are cents for dining dollars and a count for swipes.
 * A plan holds the last balance that the student gave; purchases logged since then draw on it.
 */
import { withPurchases } from './attachments.js';
import { addDays, daysBetween, weekdayOf } from './days.js';
import { formatShortMoney, sumCents } from './money.js';
import { countOf } from './text.js';

export const MEAL_PLAN_UNITS = ['dollars', 'swipes'];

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

/** The plan as it stands in the stretch that holds a day: its own week, or the whole term. */
function currentStretch(plan, day) {
  if (!plan.weekly_allowance) return { ...plan, lastDay: plan.expires_on };

  const firstDay = addDays(day, -((weekdayOf(day) - plan.reset_weekday + 7) % 7));
  const refill = { balance: plan.weekly_allowance, balance_on: firstDay, covered_ids: [] };
  return {
    ...plan,
    ...(plan.balance_on < firstDay && refill),
    opening_balance: plan.weekly_allowance,
    opened_on: addDays(firstDay, -1),
    lastDay: [addDays(firstDay, 6), plan.expires_on].sort()[0],
  };
}

/** Where the use up to `knownOn` leads, if it goes on. A near miss either way is on track. */
function outlook({ unit, opening_balance, opened_on, lastDay, weekly_allowance }, left, knownOn) {
  if (left === 0) return { status: 'empty' };
  const daysSeen = daysBetween(opened_on, knownOn);
  if (daysSeen < DAYS_FOR_PACE) return { status: 'too_soon' };

  const used = Math.max(0, opening_balance - left);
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
  const stretch = currentStretch(plan, expired ? plan.expires_on : today);
  const draws = chargesTo(book, plan.unit).filter(
    ({ id, purchase }) => purchase.date >= stretch.balance_on && !stretch.covered_ids.includes(id),
  );
  const left = Math.max(0, stretch.balance - sumCents(draws, drawOf));
  const figures = { plan, unit: plan.unit, left, lastDay: stretch.lastDay };
  if (expired) return { ...figures, daysLeft: 0, perDay: 0, status: 'expired' };

  const daysLeft = daysBetween(today, stretch.lastDay) + 1;
  const parts = plan.unit === 'dollars' ? 1 : 10;
  // A student who logs no purchases has told us nothing of the days since their last balance.
  const knownOn = draws.length > 0 ? today : stretch.balance_on;
  return {
    ...figures,
    daysLeft,
    knownOn,
    perDay: Math.floor((left * parts) / daysLeft) / parts,
    ...outlook(stretch, left, knownOn),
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

/** The fields that start a plan, and its pace, from the balance that it has now. */
export const openingReading = (book, unit, balance, today) => ({
  balance,
  balance_on: today,
  covered_ids: chargesTo(book, unit)
    .filter(({ purchase }) => purchase.date >= today)
    .map(({ id }) => id),
  opening_balance: balance,
  opened_on: today,
});

/**
 * The fields that change when the student gives a new balance. A rise is a top-up, which leaves
 * the pace as it was, unless it corrects a balance given the same day.
 */
export function balanceReading(book, plan, balance, today) {
  const reading = openingReading(book, plan.unit, balance, today);
  if (plan.opened_on >= today) return reading;

  const rise = Math.max(0, balance - planFigures(book, plan, today).left);
  const topUp = plan.balance_on === today ? 0 : rise;
  if (balance > plan.opening_balance + topUp) return reading;
  return { ...reading, opened_on: plan.opened_on, opening_balance: plan.opening_balance + topUp };
}
