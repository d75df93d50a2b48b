/** Recognises the street, town and phone number that a receipt prints under its merchant's name. */
import { merchantKey } from '@quarterjar/rules/text';

const STREET_FORMS = [
  /^\d.*(?:st|street|ave?|aue|avenue|boulevard|rd|road|dr|drive|hwy|way|lane|ln|pkwy|pike|plaza|place|pl|ct|sq|square|route|rt|center|circle|trail|real)\b/i,
  /^\d{3,6} ?[NSEW]\b|^\d{4,6} ?[a-z]{3}/i,
  /\b(?:suite|ste|blvd|p\.?o\.? box)\b|\s(?:street|ave|avenue|road|rd)\W*$/i,
];
const TOWN = /^([a-z .'-]{3,}?)(?:, ?[a-z]{2}\.?$|[,.] ?[a-z ]+[,. ]*\d{5}| (?:CA|NY|TX|FL|NJ)$)/i;
/** Without its comma a town looks like "CARL'S JR 11003", so it must come after a street. */
const BARE_TOWN = /^([a-z .'-]{3,}?) ?[a-z]{2}[,. ]*\d{5}(?:-\d{4})?$/i;

export const PHONE = /\d{3}\W{0,3}\d{3}\W{1,3}\d{4}/;

function townIn({ text }, index, rows) {
  const followsStreet = /^\d|suite/i.test(rows[index - 1]?.text);
  return (TOWN.exec(text) ?? (followsStreet ? BARE_TOWN.exec(text) : null))?.[1] ?? '';
}

export const isAddress = (row, index, rows) =>
  STREET_FORMS.some((form) => form.test(row.text)) || townIn(row, index, rows) !== '';

/** "Casa Luna Riverside" is Casa Luna, when its address is in Riverside. */
export function withoutTown(name, rows) {
  const towns = rows.map(townIn).map(merchantKey);
  const words = name.split(' ');
  const isTownFrom = (_, at) => at > 1 && towns.includes(merchantKey(words.slice(at).join('')));
  const cut = words.findIndex(isTownFrom);
  if (cut < 0) return name;
  return words
    .slice(0, cut)
    .join(' ')
    .replace(/(?: (?:of|at|in)|\W+)$/i, '');
}
