/** The stretch of time that a question names. */
import {
  addDays,
  addMonths,
  daysEnding,
  formatDay,
  isWithin,
  weekOf,
} from '@quarterjar/rules/days';

const UNIT_DAYS = { day: 1, week: 7, month: 30, year: 365 };
const LONGEST_DAYS = 3650;

const SINGLE_DAYS =
  /\b(?:today|tonight|yesterday|last night|this morning|(?:this|last) weekend|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/;

export const MONTH =
  /\b(?<name>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|(?<=(?:in|for|of|about|since|during|last) )may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b(?: (?<year>20\d\d)\b| (?<day>\d\d?)(?:st|nd|rd|th)?\b)?/;

export const filterByPeriod = (rows, period) => rows.filter((row) => isWithin(row.date, period));

export function monthOf(day) {
  const from = `${day.slice(0, 8)}01`;
  const name = formatDay(from, 'MMMM');
  return { name, when: `in ${name}`, from, to: addDays(addMonths(from, 1), -1) };
}

export function lastDays(today, count) {
  const name = `last ${count} days`;
  return { name, when: `in the ${name}`, ...daysEnding(today, count) };
}

const week = (name, day) => ({ name, when: name, ...weekOf(day) });

export const thisWeek = (today) => week('this week', today);

export const lastMonth = (today) => monthOf(addMonths(today, -1));

/** Stands for any period under a week, whose total could give one purchase away. */
const TOO_SHORT = { tooShort: true };

function namedMonth(words, today) {
  const { name, year, day } = MONTH.exec(words)?.groups ?? {};
  if (!name) return undefined;
  const latest = Array.from({ length: 12 }, (_, back) => monthOf(addMonths(today, -back))).find(
    (month) => month.name.toLowerCase().startsWith(name),
  );
  const month = year ? monthOf(year + latest.from.slice(4)) : latest;
  if (!words.includes(`since ${name}`)) return day ? TOO_SHORT : month;

  const from = addDays(month.from, (day ?? 1) - 1);
  const since = `since ${formatDay(from)}`;
  return from > addDays(today, -6) ? TOO_SHORT : { name: since, when: since, from, to: today };
}

/** `{name, when, from, to}`, `{tooShort}`, or undefined when the folded `words` name no period. */
export function parsePeriod(words, today) {
  const [, count = 1, unit] =
    /\b(?:the last|past|last(?= \d)) (?:(\d+) )?(day|week|month|year)s?\b/.exec(words) ?? [];
  if (unit) {
    const days = Math.min(count * UNIT_DAYS[unit], LONGEST_DAYS);
    return days < 7 ? TOO_SHORT : lastDays(today, days);
  }

  const [ago, back, step] = /\b(\d\d?) (week|month)s? ago\b/.exec(words) ?? [];
  if (step === 'week') return week(ago, addDays(today, -7 * back));
  if (step === 'month') return monthOf(addMonths(today, -back));

  if (/\bthis weeks?\b/.test(words)) return thisWeek(today);
  if (/\b(?:last|previous) weeks?\b/.test(words)) return week('last week', addDays(today, -7));
  if (/\bthis months?\b/.test(words)) return monthOf(today);
  if (/\b(?:last|previous) months?\b/.test(words)) return lastMonth(today);
  if (/\b(?:this|last) (?:year|term|quarter|semester)\b|\bever\b/.test(words)) {
    return lastDays(today, LONGEST_DAYS);
  }
  return SINGLE_DAYS.test(words) ? TOO_SHORT : namedMonth(words, today);
}
