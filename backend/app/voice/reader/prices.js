/**
 * Finds every sum of money in a phrase. A price is a span with:
 * - `cents`, and `orCents` when it could also be whole dollars ("twelve fifty", "1250");
 * - `sureness`: whether it was called money, was only shaped like a price, or was a bare number.
 */
import { MAX_AMOUNT_CENTS, parseDollars } from '@quarterjar/rules/money';
import { findBarePrices } from './bare-prices.js';
import { DOLLARS, UNMEASURED } from './grammar.js';
import { anywhere, claim, claimAll } from './spans.js';

const BARE = 1;
export const SHAPED = 2;
export const NAMED = 3;

const FIGURE = String.raw`\d+(?:\.\d+)?`;
const CENTS = String.raw`(?<cents>\d\d)${UNMEASURED}`;
const FRACTION = '(?<fraction>and a half|1/2|and a quarter)';
const FRACTION_CENTS = { 'and a half': 50, '1/2': 50, 'and a quarter': 25 };
// Where a number cannot be the end of a shop's name.
const OPENING = '(?<=^|[,>] |(?:for|was|spent|paid|to|about|cost|total) )';
// "...and nine cents", or two digits that don't start the next price.
const THEN_CENTS = String.raw`(?: ,(?= (?:and )?\d+ cents?))?(?: and)? (?<cents>\d\d|\d(?= cents?))
  (?: cents?|${UNMEASURED}(?! ${DOLLARS}| \d\d\b)(?!(?<=and \d\d) (?:for|on) ))`;

const OTHER_MONEY = anywhere`${FIGURE}(?: \d\d)? (?:euros?|pesos|yen|yuan|won|rupees|quid)`;

const centsOf = (figure) => parseDollars(/^a?$/.test(figure) ? '1' : figure).cents;

const exact = ({ dollars = '0', cents = 0, fraction }) => ({
  cents: centsOf(dollars) + Number(cents) + (FRACTION_CENTS[fraction] ?? 0),
});

const thousands = ({ dollars }) => ({ cents: centsOf(dollars) * 1000 });

const triple = ({ hundreds, tens, cents }) => exact({ dollars: hundreds + tens, cents });

const splitLate = ({ tens, rest }) => ({ cents: Number(tens + rest) });

const eitherWay = (digits) => ({ cents: Number(digits), orCents: centsOf(digits) });

const pair = ({ dollars, cents }) => eitherWay(dollars + cents);

/** Whisper writes "five fifty" as "550" and even "$550", but "1,150" and "500" are whole dollars. */
function runTogether({ to }, words) {
  const { text, key } = words[to - 1];
  return /^\d{3,5}(?<!00)$/.test(text) ? eitherWay(key) : { cents: centsOf(key) };
}

/** `[sureness, read, pattern]`, tried in order. */
const FORMS = [
  // "two grand"
  [NAMED, thousands, anywhere`(?:\$ )?(?<dollars>${FIGURE}|a) (?:grand|k)(?! slam| total)`],
  // "four fifty bucks"
  [NAMED, pair, anywhere`${OPENING}(?<dollars>\d\d?) ${CENTS} (?:dollars|bucks)`],
  // "eight and a half dollars", "a dollar and a half"
  [NAMED, exact, anywhere`(?:\$ )?(?<dollars>\d+) ${FRACTION} ${DOLLARS}`],
  [NAMED, exact, anywhere`(?<dollars>\d+|a) ${DOLLARS} ${FRACTION}`],
  // "twelve bucks", "a dollar fifty", "eighteen dollars and twenty cents"
  [NAMED, exact, anywhere`(?:\$ )?(?<dollars>${FIGURE}|a)(?: ish)? ${DOLLARS}(?:${THEN_CENTS})?`],
  [NAMED, exact, anywhere`(?<dollars>)(?:dollar|buck) ${CENTS}`],
  // "$18 and 20 cents", "$4.50"
  [NAMED, exact, anywhere`\$ (?<dollars>\d+)${THEN_CENTS}`],
  [NAMED, runTogether, anywhere`\$ ${FIGURE}`],
  // "four and fifty cents", "seventy five cents"
  [NAMED, exact, anywhere`${OPENING}(?<dollars>\d+)(?: and)? (?<cents>\d\d?) cents?`],
  [NAMED, exact, anywhere`(?<cents>\d+) cents?`],
  // "one twenty five fifty"
  [SHAPED, triple, anywhere`(?<hundreds>${OPENING}\d|[12]) (?<tens>\d\d)[ .]${CENTS}`],
  // The last two numbers of a run, which in "Pho 88 twelve fifty" leaves the shop its own.
  [SHAPED, pair, anywhere`(?<dollars>\d{1,4})[ :]${CENTS}(?! \d\d(?!\S)${UNMEASURED})`],
  [SHAPED, pair, anywhere`${OPENING}(?<dollars>\d\d?) , ${CENTS}(?= ,|$)`],
  // "20 108", which is how Whisper writes "twenty one oh eight"
  [SHAPED, splitLate, anywhere`(?<tens>[2-9])0 (?<rest>[1-9]\d\d)${UNMEASURED}`],
  // "4.50", "eight and a half"
  [SHAPED, exact, anywhere`(?<dollars>\d+\.\d\d?)${UNMEASURED}`],
  [SHAPED, exact, anywhere`(?<dollars>\d+) ${FRACTION}${UNMEASURED}`],
];

/** Claims each price, and returns them in the order they were said. */
export function claimPrices(words) {
  claimAll(words, OTHER_MONEY, 'aside');
  const clear = FORMS.flatMap(([sureness, read, pattern]) =>
    claimAll(words, pattern, 'price').map((span) => ({ ...span, ...read(span, words), sureness })),
  );
  const bare = findBarePrices(words)
    .map((span) => claim(words, span, 'price'))
    .map((span) => ({ ...span, ...runTogether(span, words), sureness: BARE }));
  return [...clear, ...bare]
    .filter(({ cents }) => cents > 0 && cents <= MAX_AMOUNT_CENTS)
    .sort((a, b) => a.from - b.from);
}
