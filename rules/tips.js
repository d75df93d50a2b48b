/** The order of a student's campus tips. */
import { daysEnding } from './days.js';
import { spendingRows, spentBy } from './spending.js';

export const TIP_RANKING_DAYS = 30;

/** Tips for the biggest categories first, each with the `spent_cents` that put it there. */
export function rankTips(tips, book, today) {
  const spent = spentBy(spendingRows(book, daysEnding(today, TIP_RANKING_DAYS)), 'category');
  return tips
    .map((tip) => ({ ...tip, spent_cents: Math.max(0, spent.get(tip.category) ?? 0) }))
    .sort((a, b) => b.spent_cents - a.spent_cents || a.position - b.position);
}
