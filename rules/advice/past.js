/** How much of a student's past there is to judge by. */
import { addDays, daysBetween, daysEnding, weekOf } from '../days.js';
import { spendingRows } from '../spending.js';

export const ADVICE_DAYS = 90;
export const ENOUGH_PURCHASES = 8;
const ENOUGH_DAYS = 7;

/** The days of the purchases that advice looks at, oldest first. */
const purchaseDays = (book, today) =>
  spendingRows(book, daysEnding(today, ADVICE_DAYS))
    .filter((row) => row.spent_cents > 0)
    .map((row) => row.date)
    .sort();

export const isEnoughToJudge = (days, today) =>
  days.length >= ENOUGH_PURCHASES && daysBetween(days[0], today) + 1 >= ENOUGH_DAYS;

export const hasEnoughData = (book, today) => isEnoughToJudge(purchaseDays(book, today), today);

export const TOO_LITTLE_DATA = `There isn’t enough to go on yet. Advice about your habits starts after a week and ${ENOUGH_PURCHASES} purchases.`;

/**
 * The last `count` days, less any before the first purchase, which would water averages down.
 * Null when there is too little to judge by.
 */
export function knownDays(book, today, count) {
  const days = purchaseDays(book, today);
  if (!isEnoughToJudge(days, today)) return null;
  return daysEnding(today, Math.min(count, daysBetween(days[0], today) + 1));
}

/** Up to `count` finished weeks that are known from their Monday on, the latest first. */
export function finishedWeeks(book, today, count) {
  const known = knownDays(book, today, ADVICE_DAYS);
  return Array.from({ length: count }, (_, index) =>
    weekOf(addDays(today, -7 * (index + 1))),
  ).filter((week) => known && week.from >= known.from);
}

export const weeksIn = ({ from, to }) => (daysBetween(from, to) + 1) / 7;
