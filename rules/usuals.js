/** What a student's own history suggests while they log a purchase. Lists are newest first. */
import { isSpendingCategory } from './categories.js';
import { addDays } from './days.js';
import { groupBy } from './lists.js';
import { merchantKey } from './text.js';

const USUAL_WITHIN_DAYS = 60;
const MAX_USUALS = 4;

/** The latest row of each group, biggest group first. */
const byFrequency = (groups) =>
  groups.sort((a, b) => b.length - a.length).map(([latest]) => latest);

/** Purchases that the student logs again and again at the same price, one for each merchant. */
export function usualPurchases({ transactions }, today) {
  const since = addDays(today, -USUAL_WITHIN_DAYS);
  const logged = transactions.filter(
    (row) =>
      row.date >= since &&
      row.source !== 'bank' &&
      row.amount_cents > 0 &&
      isSpendingCategory(row.category),
  );
  const groups = groupBy(logged, (row) => `${merchantKey(row.merchant)} ${row.amount_cents}`);
  const repeats = byFrequency([...groups.values()].filter((group) => group.length > 1));
  return [...groupBy(repeats, (row) => merchantKey(row.merchant)).values()]
    .map(([first]) => first)
    .slice(0, MAX_USUALS);
}

/** Each merchant as `{key, merchant, category}`, most visited first, with its latest category. */
export function knownMerchants({ transactions }) {
  const groups = groupBy(transactions, (row) => merchantKey(row.merchant));
  return byFrequency([...groups.values()]).map(({ merchant, category }) => ({
    key: merchantKey(merchant),
    merchant,
    category,
  }));
}
