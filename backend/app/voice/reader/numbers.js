/**
 * Turns each spoken number into one word whose key is its digits: "thirty one forty" becomes
 * "31 40". The library gives the values. Where one number ends is decided here, because the library
 * reads the price "four fifty" as 450.
 */
import nlp from 'compromise';
import { DOLLARS, isGoods, isPlain, isPlural } from './grammar.js';
import { anywhere, endOfRun, find, textOf } from './spans.js';

const ONES = '(?:one|two|three|four|five|six|seven|eight|nine)';
const TEENS = '(?:ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen)';
const TENS = '(?:twen|thir|for|fif|six|seven|eigh|nine)ty';
const SMALL = `(?:${TENS}(?: ${ONES})?|${TEENS}|${ONES})`;
const HUNDREDS = `(?:(?:a |${SMALL} )?hundred(?: (?:and )?${SMALL})?|${SMALL})`;

const CARDINAL = anywhere`(?<said>(?:a |${HUNDREDS} )?thousand(?: (?:and )?${HUNDREDS})?|${HUNDREDS})`;
const AFTER_FIFTY_CENTS = anywhere`(?<=(?:${SMALL}|dollars?|bucks?) fifty )(?<said>one|two|three|four)`;
// Said without a pause, "four fifty, one" comes back from Whisper as "451".
const FIFTY_AND_ONE = anywhere`(?<dollars>\d\d?)51`;
const GROUP_SIZES = { 'a couple': '2', 'half a dozen': '6', 'a dozen': '12' };
const GROUP = anywhere`(?<said>${Object.keys(GROUP_SIZES).join('|')})(?!(?: of)? (?:${DOLLARS}|hundred))(?: of)?`;
const LEADING_ZERO = anywhere`(?<=(?:\d|point) )(?:oh|o|zero) (?<digit>\d)`;
const DECIMAL = anywhere`(?<whole>\d+) point (?<fraction>\d \d|\d+)`;

const digitsOf = ({ said }) => String(nlp(said).numbers().get()[0]);

/** In "four fifty one latte" and "four fifty two tacos", the last number counts the goods. */
function countsGoods(words, { said = 'one', from, to }) {
  const goods = words.slice(to, endOfRun(words, to, isPlain)).findLast(isGoods);
  return goods && words[from].gap !== '-' && isPlural(goods) === (said !== 'one');
}

function join(words, spans, keyOf) {
  for (const span of spans.toReversed()) {
    const joined = { ...words[span.from], text: textOf(words, span), key: keyOf(span) };
    words.splice(span.from, span.to - span.from, joined);
  }
}

export function joinNumbers(words) {
  const counts = (pattern) => find(words, pattern).filter((span) => countsGoods(words, span));
  join(words, counts(FIFTY_AND_ONE), ({ dollars }) => `${dollars}50`);
  join(words, counts(AFTER_FIFTY_CENTS), digitsOf);
  join(words, find(words, GROUP), ({ said }) => GROUP_SIZES[said]);
  join(words, find(words, CARDINAL), digitsOf);
  join(words, find(words, LEADING_ZERO), ({ digit }) => `0${digit}`);
  join(
    words,
    find(words, DECIMAL),
    ({ whole, fraction }) => `${whole}.${fraction.replace(' ', '')}`,
  );
  return words;
}
