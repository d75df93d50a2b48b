/**
 * Finds the day of the purchase. OCR drops the space between a date and its time ("09/27/2410:18"),
 * which no date library expects, so the printed forms are matched here.
 */
import { groupBy } from '@quarterjar/rules/lists';
import { day as daySchema } from '@quarterjar/rules/schemas/fields';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = `(?<month>${MONTHS.join('|')})[a-z]{0,6}`;
const TIME = String.raw`(?:[01]?\d|2[0-3]):[0-5]\d`;
const ENDS = String.raw`(?=${TIME}|\d{3,4} ?[ap]m|(?![\d:]))`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)${ENDS}`;

/** Each printed form, with how surely it is a date. */
const FORMS = [
  // Up to 2012 this form is ambiguous: "2011/07/24" is usually "20" merged with "11/07/24".
  [3, String.raw`(?<!\d)(?!20(?:0\d|1[0-2])/)(?<year>20\d\d)([/.-])(?<month>\d\d?)\2(?<day>\d\d?)`],
  [3, String.raw`(?<month>1[0-2]|0\d|(?<!\d)\d\d?) ?/ ?(?<day>\d\d?) ?/ ?${YEAR}`],
  [3, String.raw`${MONTH_NAME}[ .]*(?!20[1-3]\d\b)(?<day>\d\d?)(?:st|nd|rd|th)?[ ,.'"/-]*${YEAR}`],
  [3, String.raw`(?<!\d:?)(?<day>\d\d?)[ /-]?${MONTH_NAME}[ ,.'/-]*${YEAR}`],
  [3, String.raw`${MONTH_NAME} ?(?<day>\d\d?) ?\d\d:\d\d:\d\d ?(?<year>20\d\d)`],
  [2, String.raw`(?<month>1[0-2]|0\d|(?<![\d-])\d\d?)([.-])(?<day>\d\d?)\2${YEAR}(?!-)`],
  // With a smudged time after it, or a slash read as a 7, a 1 or a space.
  [1, String.raw`(?<month>1[0-2]|0?\d)/(?<day>\d\d?)/(?<year>20[0-3]\d|\d\d)`],
  [
    1,
    String.raw`(?:(?<!\d)(?=\d*/)|(?<=date\W{0,2}))(?<month>\d\d?)[/71 ](?<day>\d\d)[/71]${YEAR}`,
  ],
].map(([weight, form]) => ({ weight, pattern: new RegExp(form, 'gi') }));

/** Deadlines for returns, surveys and coupons. */
const ANOTHER_DAY = /exp|valid|until|thru|through|return|\bby\b|before|\bends?\b|since/i;
/** A package count before a price, as in "SWABS 80CT 1.25", which would parse as October 1. */
const COUNT_AND_PRICE = /\d[0O]CT \d+[.-]\d\d/i;
const EARLIEST_DAY = '2000-01-01';
const realDay = daySchema();

function toDay({ year, month, day }) {
  const number = Number(month) || MONTHS.indexOf(month.toLowerCase()) + 1;
  const parts = number > 12 ? [day, number] : [number, day];
  return [year.padStart(4, '20'), ...parts.map((part) => String(part).padStart(2, '0'))].join('-');
}

const mendDigits = (text) =>
  text
    .replace(/(?<=[\d/])[Oo](?=[\d/])|\b[Oo](?=\d\/)/g, '0')
    .replace(/(?<=[\d/])[Il](?=[\d/])|(?:\b[Il]|!)(?=\d?\/\d)/g, '1')
    .replace(/(?<=[\d/])B(?=[\d/])/g, '8')
    .replace(/0(?=ct)|(?<=n)0(?=v)/gi, 'o')
    .replace(/(?<=fe)8/gi, 'b')
    .replace(/(?<=ju)[1I]/gi, 'l');

function sightingIn({ text }, today) {
  const isPossible = (day) => day >= EARLIEST_DAY && day <= today && realDay.safeParse(day).success;
  if (ANOTHER_DAY.test(text.replace(/express/i, ''))) return [];
  if (COUNT_AND_PRICE.test(text)) return [];
  for (const { weight, pattern } of FORMS) {
    const day = [...mendDigits(text).matchAll(pattern)]
      .map(({ groups }) => toDay(groups))
      .find(isPossible);
    if (day) return { day, weight: weight + Number(/date|\d:\d\d/i.test(text)) };
  }
  return [];
}

/** The day that is printed most often and most plainly, or null. Never later than `today`. */
export function findDate(rows, today) {
  const sightings = rows.flatMap((row) => sightingIn(row, today));
  const weightOf = (group) => group.reduce((sum, { weight }) => sum + weight, 0);
  const groups = [...groupBy(sightings, ({ day }) => day).values()];
  return groups.sort((a, b) => weightOf(b) - weightOf(a))[0]?.[0].day ?? null;
}
