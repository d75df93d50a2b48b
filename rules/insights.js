/** The figures of Insights: spending over the last days, and the summary of a finished week. */
import { addDays, daysEnding, eachDay, weekOf } from './days.js';
import { keptSince } from './history.js';
import { compareText } from './lists.js';
import { limitRows, spendingRows, spentBy, totalSpent } from './spending.js';

export const TREND_DAYS = [7, 30, 90];

/** `{category, cents}`, largest first. Where refunds outweigh purchases, the cents are negative. */
const byCategory = (rows) =>
  [...spentBy(rows, 'category')]
    .map(([category, cents]) => ({ category, cents }))
    .filter(({ cents }) => cents !== 0)
    .sort((a, b) => b.cents - a.cents || compareText(a.category, b.category));

/** Spending in the `dayCount` days that end today, or null when there was none. */
export function trendFigures(book, today, dayCount) {
  const range = daysEnding(today, dayCount);
  const rows = spendingRows(book, range);
  if (rows.length === 0) return null;

  const totalCents = totalSpent(rows);
  const byDay = spentBy(rows, 'date');
  return {
    totalCents,
    perDayCents: Math.round(totalCents / dayCount),
    days: eachDay(range).map((day) => ({ day, cents: byDay.get(day) ?? 0 })),
    categories: byCategory(rows),
  };
}

/** The week that lies `weeksAgo` before this one, beside the week before it. */
export function weekSummary(book, today, weeksAgo) {
  const range = weekOf(addDays(today, -7 * weeksAgo));
  const prior = weekOf(addDays(range.from, -7));
  const since = keptSince(today);
  const rows = spendingRows(book, range);
  const priorRows = spendingRows(book, prior);
  const totalCents = totalSpent(rows);

  return {
    range,
    totalCents,
    keptOutCents: totalSpent(limitRows(book, range).keptOut),
    /** Null when the week before has nothing to compare with. */
    changeCents: priorRows.length > 0 ? totalCents - totalSpent(priorRows) : null,
    top: byCategory(rows).find(({ cents }) => cents > 0) ?? null,
    /** The first week that a phone keeps has no week before it, so it gets no summary. */
    hasEarlier:
      prior.from > since && book.transactions.some(({ date }) => date >= since && date <= prior.to),
  };
}
