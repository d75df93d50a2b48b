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

/** The current week's unshown nudges whose threshold is still crossed, with recomputed amounts. */
export function listPendingNudges(book, today) {
  const weekStart = weekOf(today).from;
  const unshown = book.nudges.filter((nudge) => !nudge.shown && nudge.week_start === weekStart);
  if (!book.profile.nudges_on || unshown.length === 0) return [];

  return nudgesDue(book, today).flatMap((due) =>
    unshown.filter(({ category }) => category === due.category).map(({ id }) => ({ id, ...due })),
  );
}

export function describeNudge({ category, spent_cents: spentCents, limit_cents: limitCents }) {
  const spent = `You’ve spent ${formatShortMoney(spentCents)} of ${formatShortMoney(limitCents)}`;
  return {
    title: category ? `Over your ${capitalize(category)} budget` : 'Weekly limit reached',
    body: `${spent} this week. Monday is a fresh start.`,
  };
}
