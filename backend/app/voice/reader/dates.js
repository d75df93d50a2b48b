/**
 * When the purchase was made. The library works out the day. It is shown only the words that name
 * one, because in a whole phrase it takes prices for times and dates.
 */
import { addDays, addMonths, dateToDay, dayToDate, formatDay } from '@quarterjar/rules/days';
import { casual } from 'chrono-node/en';
import { isCorrection, isDenied } from './corrections.js';
import { DOLLARS } from './grammar.js';
import { anywhere, claimAll, comesAfter, ending, textOf } from './spans.js';

const PART_OF_DAY = '(?:morning|afternoon|evening|night)';
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
// A weekday after one of these words is part of a name: "Ruby Tuesday", "Black Friday".
const NAME_PREFIX = '(?:black|cyber|ruby|(?:^|, |for )taco)';
const MONTH = `(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?
  |sept(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
const ORDINAL = String.raw`(?:\d+(?:st|nd|rd|th)|(?:[23]0 )?(?:first|second|third
  |(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|\w+teen|twentie|thirtie)th))`;

const DAY = anywhere`
  (?<twoDaysAgo>(?:the )?(?:day before yesterday|night before last))
  |(?:(?:yesterday|today)(?: ${PART_OF_DAY})?|tonight|last night|this ${PART_OF_DAY})s?
  |(?:\d+|a) (?:day|night|week|month)s? (?:ago|back)
  |(?<weekday>(?:(?:last|this past|this) )?(?<!${NAME_PREFIX} )${WEEKDAY})(?: ${PART_OF_DAY})?(?: last week)?
  |last week
  |(?<calendar>${MONTH} (?:(?:the )?${ORDINAL}|\d\d?(?! ${DOLLARS}))(?: 20[2-9]\d)?
    |(?:the )?${ORDINAL} of ${MONTH}|(?<=on )\d+/\d+(?:/\d+)?)
  |(?<=on )the (?<dayOfMonth>${ORDINAL})(?! (?:floor|day|street))`;

const CLOCK = String.raw`(?:1[0-2]|[1-9])[ :.]?[0-5]\d`;

const OTHER_TIMES = anywhere`
  (?:at |around |at around )?(?:${CLOCK}|\d\d?) (?:am|pm|oclock|in the ${PART_OF_DAY})
  |(?:at|by|until)(?: around| about)? ${CLOCK}(?! (?:each|apiece|an? |per|${DOLLARS}))
  |tomorrow|the other (?:day|night)|a few days ago|next \w+|(?:this|last|the) (?:week|weekend|month)
  |(?:\d+|an?|a few) (?:minute|hour)s? ago|for ${MONTH}`;

function dayOf(words, span, today) {
  const read = (text) => {
    const date = casual.parseDate(text, dayToDate(today));
    return date && dateToDay(date);
  };
  const said = textOf(words, span);
  if (span.twoDaysAgo) return addDays(today, -2);
  if (span.dayOfMonth) {
    return [today, addMonths(today, -1)]
      .map((month) => read(`${said} of ${formatDay(month, 'MMMM yyyy')}`))
      .find((day) => day && day <= today);
  }

  // The library picks the nearest such day, but a purchase is in the past.
  const day = read(said.replace(/back$/i, 'ago').replace(/night(?=s? ago)/i, 'day'));
  if (!(day > today)) return day;
  return span.weekday ? addDays(day, -7) : addMonths(day, -12);
}

/** Claims the words about time, and returns the spans that name a day. */
export function claimDays(words) {
  claimAll(words, anywhere`next ${WEEKDAY}`, 'time');
  const days = claimAll(words, DAY, 'time');
  claimAll(words, OTHER_TIMES, 'time');
  return days;
}

// "Tickets for Friday" were not bought on Friday.
const PURPOSE = ending`for|until|due`;

/** The day of the purchase, or null when none was said. */
export function chooseDay(words, spans, today) {
  const meant = spans.filter((span) => !isDenied(words, span) && !comesAfter(words, span, PURPOSE));
  const span =
    meant.findLast((day) => isCorrection(words, day)) ??
    meant.find((day) => day.calendar) ??
    meant[0];
  return (span && dayOf(words, span, today)) ?? null;
}
