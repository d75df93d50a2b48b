/** How fast a student's money really goes, bills and one-offs aside. */
import { rowIdsOf } from '../attachments.js';
import { daysBetween, daysEnding, isWithin, weekOf } from '../days.js';
import { breaksLimitAlone } from '../kept-out.js';
import { sumCents } from '../money.js';
import { limitRows } from '../spending.js';

export const PACE_DAYS = 28;

/**
 * The part of the forecast that is already spent: today's share of `weeklyCents`, or the amount by
 * which this week is ahead of it. Spending above a whole week's pace is extra, not early.
 */
function computeSpentAhead(weeklyCents, today, sumSpending) {
  const week = weekOf(today);
  const dailyCents = weeklyCents / 7;
  return Math.max(
    Math.min(sumSpending({ from: today, to: today }), dailyCents),
    Math.min(sumSpending(week), weeklyCents) - dailyCents * daysBetween(week.from, today),
  );
}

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
  const sumSpending = (period) =>
    sumCents(recent, (row) => (isWithin(row.date, period) ? (spent.get(row.id) ?? sent(row)) : 0));

  const firstDay = everyday.reduce(
    (first, row) => (row.amount_cents > 0 && row.date < first ? row.date : first),
    today,
  );
  const days = Math.min(PACE_DAYS, daysBetween(firstDay, today) + 1);
  const historyCents = Math.max(0, Math.round((sumSpending(range) * 7) / Math.max(7, days)));
  const limit = book.profile.weekly_limit_cents;
  const basis = days < 7 && historyCents < limit ? 'limit' : 'history';
  const cents = basis === 'limit' ? limit : historyCents;
  return { cents, basis, aheadCents: Math.round(computeSpentAhead(cents, today, sumSpending)) };
}
