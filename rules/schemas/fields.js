/** The kinds of field that schemas are made of. Every message names its field and is fit to show. */
import * as z from 'zod';
import { CATEGORIES, SPENDING_CATEGORIES } from '../categories.js';
import { formatShortMoney, MAX_AMOUNT_CENTS, parseDollars } from '../money.js';
import { stripInvisibleCharacters } from '../text.js';

// PostgreSQL cannot store a NUL, and would mangle half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

export const id = (label = 'The id') => z.guid(`${label} must be a uuid.`).toLowerCase();

export const flag = (label) => z.boolean(`${label} must be true or false.`);

export const oneOf = (label, values) =>
  z.enum(values, `${label} must be one of: ${values.join(', ')}.`);

export const category = () => oneOf('Category', CATEGORIES);

export const spendingCategory = () => oneOf('Category', SPENDING_CATEGORIES);

/** Trimmed text that may be empty. */
export const text = (label, max) =>
  z
    .string(`${label} must be text.`)
    .trim()
    .max(max, { error: `${label} can have at most ${max} characters.`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), `${label} has a character that can’t be saved.`);

export const requiredText = (label, max) =>
  text(label, max).refine(
    (value) => stripInvisibleCharacters(value).trim() !== '',
    `${label} can’t be empty.`,
  );

export const day = (label = 'Date') =>
  z.iso
    .date({ error: `${label} must be a real day, written like 2027-01-31.`, abort: true })
    .refine((value) => value >= '1970' && value < '2100', `${label} must be from 1970 to 2099.`);

export const timestamp = (label = 'Time') =>
  z.iso
    .datetime({ error: `${label} must be an ISO 8601 time in UTC.`, abort: true })
    .refine((value) => value >= '1970', `${label} must be from 1970 on.`);

/** Whole cents of either sign. */
export function cents(label, max = MAX_AMOUNT_CENTS) {
  const tooLarge = `${label} can be at most ${formatShortMoney(max)}.`;
  return z.int(`${label} must be a whole number of cents.`).min(-max, tooLarge).max(max, tooLarge);
}

export const positiveCents = (label, max) =>
  cents(label, max).min(1, `${label} must be more than $0.`);

/** A form's text field of dollars, read into cents and then held to a cents schema. */
export const typedDollars = (centsSchema, parse = parseDollars) =>
  z
    .string()
    .transform((typed, context) => {
      const read = parse(typed);
      if (read.problem) context.addIssue(read.problem);
      return read.cents;
    })
    .pipe(centsSchema);

/** A JSON body. Unknown fields are dropped. */
export const record = (shape) => z.object(shape, 'Send the fields as a JSON object.');
