/** When a week calls for a nudge, and what the nudge says. */
import { budgetStandings } from './budgets.js';
import { weekOf } from './days.js';
import { formatShortMoney } from './money.js';
import { capitalize } from './text.js';
import { weekFigures } from './week.js';

/** A budget must be exceeded, while the weekly limit, whose `category` is null, need only be met. */
export function nudgesDue(book, today) {
  const week = weekFigures(book, today);
  const nudge = (category, spentCents, limitCents) => ({
    category,
    week_start: week.range.from,
    spent_cents: spentCents,
    limit_cents: limitCents,
  });

  const due = budgetStandings(book.budgets, week)
    .filter(({ leftCents }) => leftCents < 0)
    .map((budget) => nudge(budget.category, budget.spentCents, budget.weekly_cents));
  const limitMet = week.limitCents !== null && week.level === 'over';
  return limitMet ? [...due, nudge(null, week.spentCents, week.limitCents)] : due;
}

/** The nudges that a phone has yet to show. One from a week that has ended is no longer news. */
export function waitingNudges({ nudges, profile }, today) {
  const weekStart = weekOf(today).from;
  return nudges.filter((each) => profile.nudges_on && !each.shown && each.week_start === weekStart);
}

export function describeNudge({ category, spent_cents: spentCents, limit_cents: limitCents }) {
  const spent = `Spending hit ${formatShortMoney(spentCents)} of ${formatShortMoney(limitCents)}`;
  return {
    title: category ? `Over your ${capitalize(category)} budget` : 'Weekly limit reached',
    body: `${spent} this week. Monday is a fresh start.`,
  };
}
