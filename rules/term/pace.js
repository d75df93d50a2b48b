/** How fast a student's money really goes, bills and one-offs aside. */
import { rowIdsOf } from '../attachments.js';
import { daysBetween, daysEnding, isWithin } from '../days.js';
import { breaksLimitAlone } from '../kept-out.js';
import { sumCents } from '../money.js';
import { limitRows } from '../spending.js';

export const PACE_DAYS = 28;

/**
 * The weekly `cents` of the last four weeks' everyday spending and payments to other people.
 * Until there is a week to go by, it is at least the weekly limit, and its `basis` says so.
 */
export function weeklyPace(book, today, { rows, billPayments }) {
  const range = daysEnding(today, PACE_DAYS);
  const { counted, pending } = limitRows(book, range);
  const spent = new Map([...counted, ...pending].map((row) => [row.id, row.spent_cents]));
  const sent = (row) => (row.category === 'transfer' ? Math.max(0, row.amount_cents) : 0);

  const apart = new Set([...rowIdsOf(book.exclusions), ...billPayments.map((row) => row.id)]);
  const everyday = rows.filter((row) => !apart.has(row.id) && !breaksLimitAlone(book, row));
  const recent = everyday.filter((row) => isWithin(row.date, range));
  const total = sumCents(recent, (row) => spent.get(row.id) ?? sent(row));

  const firstDay = everyday.reduce(
    (first, row) => (row.amount_cents > 0 && row.date < first ? row.date : first),
    today,
  );
  const days = Math.min(PACE_DAYS, daysBetween(firstDay, today) + 1);
  const cents = Math.max(0, Math.round((total * 7) / Math.max(7, days)));
  const limit = book.profile.weekly_limit_cents;
  return days < 7 && cents < limit ? { cents: limit, basis: 'limit' } : { cents, basis: 'history' };
}
