/** Hides card and account digits in a text, and leaves its prices and dates readable. */

const NOT_A_PRICE = String.raw`(?!\d|[.,:/]\d)`;
const SPOKEN_DIGITS = String.raw`(?:(?:zero|oh|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|\w+ty)\b[ -]?){2,}\b`;
const LABEL = String.raw`\b(?:visa|master ?card|mc|amex|american express|discover|debit|credit|card|acct|account|routing|ebt)`;
const LAST_DIGITS = String.raw`\b(?:end(?:s|ing)(?: in| with)?|last (?:4|four)(?: digits)?|${LABEL} (?:number|no))(?: is| are)?`;

const SECRETS = [
  // A whole number, as one run or in groups.
  String.raw`(^|[^\d.,:/-])((?:\d[ -]?){11,}\d|\d{6,})${NOT_A_PRICE}`,
  // What a till leaves of one: "************1234", "XXXX-1234", "...1234".
  String.raw`([*x#•]{2}[ -]?|\.{3}|[*•]|\bx)(\d{3,5})${NOT_A_PRICE}`,
  String.raw`(${LABEL}[ :#.(-]{0,4})(\d{4,5}(?:[ -]\d{3,5})*)${NOT_A_PRICE}`,
  String.raw`(${LAST_DIGITS}[ :#.]{1,4})(\d(?:[ -]?\d){3,}${NOT_A_PRICE}|${SPOKEN_DIGITS})`,
].map((pattern) => new RegExp(pattern, 'gi'));

const hide = (_match, lead, digits) => lead + digits.replace(/[a-z]+|\d/gi, '*');

export const maskAccountDigits = (text) =>
  SECRETS.reduce((masked, secret) => masked.replace(secret, hide), text);
