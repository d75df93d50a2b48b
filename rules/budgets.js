/** Category budgets: where each stands this week, and what a student usually spends. */
import { daysBetween, daysEnding } from './days.js';
import { compareText } from './lists.js';
import { limitRows, spentBy } from './spending.js';
import { levelOf } from './week.js';

const USUAL_DAYS = 8 * 7;

const shareUsed = ({ spentCents, weekly_cents: weeklyCents }) => spentCents / weeklyCents;

/** Each budget with its `spentCents`, `leftCents` and `level` in a `weekFigures`, fullest first. */
export const budgetStandings = (budgets, week) =>
  budgets
    .map((budget) => {
      const spentCents = week.byCategory.get(budget.category) ?? 0;
      return {
        ...budget,
        spentCents,
        leftCents: budget.weekly_cents - spentCents,
        level: levelOf(spentCents, budget.weekly_cents),
      };
    })
    .sort((a, b) => shareUsed(b) - shareUsed(a) || compareText(a.category, b.category));

/**
 * A Map from category to a suggested budget: the average week of the last eight, rounded up to a
 * dollar. A newer student is judged on the days they have, once those make a week.
 */
export function suggestedBudgets(book, today) {
  const range = daysEnding(today, USUAL_DAYS);
  const firstDay = book.transactions.reduce((day, { date }) => (date < day ? date : day), today);
  const days = Math.min(USUAL_DAYS, daysBetween(firstDay, today) + 1);
  if (days < 7) return new Map();

  return new Map(
    [...spentBy(limitRows(book, range).counted, 'category')]
      .filter(([, cents]) => cents > 0)
      .map(([category, cents]) => [category, Math.ceil((cents * 7) / (days * 100)) * 100]),
  );
}
