/** The changes to the weekly limit that are offered in one tap. */
import { isWithin, weekOf } from '../days.js';
import { breaksLimitAlone } from '../kept-out.js';
import { weeklyLimit } from '../schemas/accounts.js';
import { limitRows } from '../spending.js';

/**
 * What it takes for the runway's figure to be the limit: `limitCents`, in whole dollars, and the
 * `bills` to keep out of it, since the figure already allows for them. Null below $1 a week.
 */
export function limitFromRunway({ weeklyCents, coveredBills }) {
  const limitCents = Math.min(weeklyCents - (weeklyCents % 100), weeklyLimit.maxValue);
  if (limitCents < weeklyLimit.minValue) return null;
  return { limitCents, bills: coveredBills.filter((bill) => !bill.kept_out) };
}

/** A housing or education charge that counts this week and breaks the limit by itself, if any. */
export function limitBreaker(book, today) {
  const week = weekOf(today);
  const breaks = (row) => row.amount_cents > 0 && breaksLimitAlone(book, row);
  // Most weeks have none, and Home asks after every save.
  if (!book.transactions.some((row) => isWithin(row.date, week) && breaks(row))) return undefined;
  return limitRows(book, week).counted.find(breaks);
}
