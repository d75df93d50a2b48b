/**
 * Parses the date ranges in a question. A period is `{name, phrase, from, to, unit?}`: `name` goes
 * in a figure's label ("September") and `phrase` in a sentence ("in September").
 */
import {
  addDays,
  addMonths,
  daysBetween,
  daysEnding,
  formatDay,
  isWithin,
  weekOf,
} from '@quarterjar/rules/days';

export const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };
const MAX_DAYS = 3650;

/** Replaces any range under 7 days, because its total could reveal a single purchase. */
const TOO_SHORT = { isTooShort: true };

const MONTH_NAME =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|(?<!\b(?:i|it|we) )may(?! i\b)|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?/
    .source;
const DAY_OF_MONTH = String.raw`(?:[12]\d|3[01]|0?[1-9])(?:st|nd|rd|th)?\b`;

export const MONTH = new RegExp(
  String.raw`\b(?<month>${MONTH_NAME})\b(?: (?<year>20\d\d)\b| (?<day>${DAY_OF_MONTH}))?`,
);
const DATE_RANGE = new RegExp(
  String.raw`\b(?<startMonth>${MONTH_NAME}) (?<startDay>${DAY_OF_MONTH}) (?:(?:and|to|through|until) )?(?:(?<endMonth>${MONTH_NAME}) )?(?<endDay>${DAY_OF_MONTH})`,
);
const DEADLINE_MONTH = new RegExp(String.raw`\b(?:in|by|this|next) (${MONTH_NAME})\b`);
const SHORT_PERIOD =
  /\b(?:today|tonight|yesterday|last night|this morning|(?:this|last|over the) weekend|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/;

export const filterByPeriod = (rows, period) => rows.filter((row) => isWithin(row.date, period));

export const countDays = ({ from, to }) => daysBetween(from, to) + 1;

export function getMonth(day) {
  const from = `${day.slice(0, 8)}01`;
  const name = formatDay(from, 'MMMM');
  return { name, phrase: `in ${name}`, from, to: addDays(addMonths(from, 1), -1), unit: 'month' };
}

export function getRecentDays(today, dayCount) {
  const name = `last ${dayCount} days`;
  return { name, phrase: `in the ${name}`, ...daysEnding(today, dayCount) };
}

export function getWeek(today, weeksAgo = 0) {
  const range = weekOf(addDays(today, -7 * weeksAgo));
  const relativeName = ['this week', 'last week'][weeksAgo];
  const name = relativeName ?? `week of ${formatDay(range.from)}`;
  return { name, phrase: relativeName ?? `in the ${name}`, ...range, unit: 'week' };
}

export function createPeriod({ from, to }) {
  const name = `${formatDay(from)} to ${formatDay(to)}`;
  return { name, phrase: `from ${name}`, from, to };
}

/** The calendar week, calendar month or equally long range that precedes `period`. */
export function getPreviousPeriod(period, today) {
  const to = addDays(period.from, -1);
  if (period.unit === 'month') return getMonth(to);
  if (period.unit === 'week') return getWeek(today, daysBetween(to, weekOf(today).to) / 7);
  return createPeriod(daysEnding(to, countDays(period)));
}

const findLatestMonth = (prefix, today) =>
  Array.from({ length: 12 }, (_, monthsAgo) => getMonth(addMonths(today, -monthsAgo))).find(
    ({ name }) => name.toLowerCase().startsWith(prefix),
  );

const getDayOfMonth = (month, ordinal) => addDays(month.from, Number.parseInt(ordinal, 10) - 1);

const requireFullWeek = (period) => (countDays(period) < 7 ? TOO_SHORT : period);

function parseDateRange(text, today) {
  const { startMonth, startDay, endMonth = startMonth, endDay } = DATE_RANGE.exec(text).groups;
  const from = getDayOfMonth(findLatestMonth(startMonth, today), startDay);
  const end = getDayOfMonth(findLatestMonth(endMonth, today), endDay);
  return requireFullWeek(createPeriod({ from, to: end < today ? end : today }));
}

function parseMonth(text, today) {
  const { month: prefix, year, day } = MONTH.exec(text)?.groups ?? {};
  if (!prefix) return undefined;
  const latest = findLatestMonth(prefix, today);
  const month = year ? getMonth(year + latest.from.slice(4)) : latest;
  if (!text.includes(`since ${prefix}`)) return day ? TOO_SHORT : month;

  const from = getDayOfMonth(month, day ?? '1');
  const name = `since ${formatDay(from)}`;
  return requireFullWeek({ name, phrase: name, from, to: today });
}

function parsePeriod(text, today) {
  const [, unitCount = 1, unit] =
    /\b(?:the last|past|last(?= \d)) (?:(\d+) )?(day|week|month|year)s?\b/.exec(text) ?? [];
  if (unit) {
    const dayCount = Math.min(unitCount * DAYS_PER_UNIT[unit], MAX_DAYS);
    return requireFullWeek(getRecentDays(today, dayCount));
  }

  const [, offset = 1, offsetUnit] = /\b(?:(\d\d?)|a) (week|month)s? ago\b/.exec(text) ?? [];
  if (offsetUnit === 'week') return getWeek(today, Number(offset));
  if (offsetUnit === 'month') return getMonth(addMonths(today, -offset));

  if (/\bweek before last\b/.test(text)) return getWeek(today, 2);
  if (/\bthis weeks?\b|\bsince monday\b/.test(text)) return getWeek(today);
  if (/\b(?:last|previous) weeks?\b/.test(text)) return getWeek(today, 1);
  if (/\bthis months?\b/.test(text)) return getMonth(today);
  if (/\b(?:last|previous) months?\b/.test(text)) return getMonth(addMonths(today, -1));
  if (/\b(?:this|last) (?:year|term|quarter|semester)\b|\bever\b|\ball time\b/.test(text)) {
    return getRecentDays(today, MAX_DAYS);
  }
  return SHORT_PERIOD.test(text) ? TOO_SHORT : parseMonth(text, today);
}

/** The periods in the folded `text`, in order. Each may be `{isTooShort}`. */
export function parsePeriods(text, today) {
  if (DATE_RANGE.test(text)) return [parseDateRange(text, today)];
  return text
    .split(/ (?:and|or|vs|versus|than|to|with|from) /)
    .flatMap((clause) => parsePeriod(clause, today) ?? []);
}

/** The first day of a future month in the folded `text`, or undefined if it names none. */
export function parseFutureMonth(text, today) {
  const currentStart = getMonth(today).from;
  if (/\bnext month\b/.test(text)) return addMonths(currentStart, 1);
  const [, prefix] = DEADLINE_MONTH.exec(text) ?? [];
  if (!prefix) return undefined;
  const latestStart = findLatestMonth(prefix, today).from;
  return latestStart === currentStart ? undefined : addMonths(latestStart, 12);
}
