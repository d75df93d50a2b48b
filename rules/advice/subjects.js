/** What advice may suggest spending less on, and which merchants it may name. */
import { isSpendingCategory } from '../categories.js';
import { weekdayOf } from '../days.js';
import { groupBy } from '../lists.js';
import { paymentAppIn } from '../peer-payments.js';
import { spendingRows, spentBy, totalSpent } from '../spending.js';
import { foldText, merchantKey } from '../text.js';

const REGULAR_VISITS = 4;

/** Every other category can hold a need: rent, tuition, medicine, groceries, the bus to class. */
export const WANTS = ['food', 'drink', 'entertainment', 'shopping'];

export const isWant = ({ category }) => WANTS.includes(category);

export const isPurchase = (row) => row.spent_cents > 0;

export const isWeekend = (day) => weekdayOf(day) >= 6;

const named = (pattern, categories) => (row) =>
  categories.includes(row.category) && pattern.test(foldText(row.merchant));

export const isDelivery = named(
  /\b(?:door ?dash|uber ?eats|grub ?hub|postmates|seamless|caviar|gopuff|fantuan|hungry ?panda|delivery)\b/,
  ['food', 'drink'],
);

export const isRide = named(/\b(?:uber(?! ?eats)|lyft|waymo|taxi|cab)\b/, ['transportation']);

export const isStreaming = named(
  /\b(?:netflix|spotify|hulu|disney|hbo|youtube|apple|prime|peacock|paramount|crunchyroll|patreon)\b/,
  ['entertainment', 'shopping'],
);

export const isBankFee = named(
  /\b(?:overdraft|nsf|insufficient funds|(?:atm|bank|account|maintenance|service|late|returned item|transaction|wire|interest|finance)(?: \w+)? (?:fees?|(?:sur)?charges?))\b/,
  ['other'],
);

/** A name under health, income or transfers, or a person's, says too much about a student. */
export const isPrivate = ({ merchant, category, transfer_kind }) =>
  category === 'health' ||
  !isSpendingCategory(category) ||
  Boolean(transfer_kind || paymentAppIn(merchant));

export const mainCategory = (rows) =>
  [...spentBy(rows, 'category')].sort(([, a], [, b]) => b - a)[0][0];

/** The merchants visited often in a range, as `{key, name, category, rows}`, the costliest first. */
export function regularMerchants(book, range) {
  const keyOf = (row) => merchantKey(row.merchant);
  const unnamed = new Set(book.transactions.filter(isPrivate).map(keyOf));
  return [...groupBy(spendingRows(book, range), keyOf)]
    .filter(([key, rows]) => !unnamed.has(key) && rows.filter(isPurchase).length >= REGULAR_VISITS)
    .map(([key, rows]) => ({
      key,
      name: rows.map((row) => row.merchant).sort()[0],
      category: mainCategory(rows),
      rows,
    }))
    .sort((a, b) => totalSpent(b.rows) - totalSpent(a.rows));
}
