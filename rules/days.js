/**
 * A day is a `YYYY-MM-DD` string, so days compare with `<` and have no time zone.
 * All calendar arithmetic goes through this module.
 */
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

/** Local noon of a day, which no daylight-saving change can push into another day. */
export const dayToDate = (day) =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);

/** The day that a Date falls on in the device's time zone. */
export const dateToDay = (date) => formatISO(date, { representation: 'date' });

export const addDays = (day, count) => dateToDay(addDaysToDate(dayToDate(day), count));

export const addMonths = (day, count) => dateToDay(addMonthsToDate(dayToDate(day), count));

/** Positive when `to` is later than `from`. */
export const daysBetween = (from, to) => differenceInCalendarDays(dayToDate(to), dayToDate(from));

/** 1 for Monday through 7 for Sunday. */
export const weekdayOf = (day) => getISODay(dayToDate(day));

/** The Monday-to-Sunday range that holds a day. Ranges include both ends. */
export function weekOf(day) {
  const from = addDays(day, 1 - weekdayOf(day));
  return { from, to: addDays(from, 6) };
}

export const daysEnding = (to, count) => ({ from: addDays(to, 1 - count), to });

export const isWithin = (day, { from, to }) => from <= day && day <= to;

export const eachDay = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Writes a day with a date-fns pattern; "Jan 5" by default. */
export const formatDay = (day, pattern = 'MMM d') => format(dayToDate(day), pattern);

/** "Today", "Yesterday", "Tomorrow" or "Tue, Jan 5", with the year when it is not this one. */
export function describeDay(day, today) {
  const nearby = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[daysBetween(today, day)];
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return nearby ?? formatDay(day, sameYear ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

/** "Jan 4 – 10" or "Dec 28 – Jan 3". */
export function describeRange({ from, to }) {
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDay(from)} – ${formatDay(to, sameMonth ? 'd' : 'MMM d')}`;
}
