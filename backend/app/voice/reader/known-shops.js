/**
 * Spots chains and the student's own merchants, however they were spelled: "seven eleven", "7-11"
 * and "711" are all 7-Eleven. This runs first, so that their digits are never taken for a price.
 */
import { CHAINS, VENUES } from '../../capture/shops.js';
import { DOLLARS, isGoods, isNumber, isPlain } from './grammar.js';
import {
  anywhere,
  claim,
  comesAfter,
  comesBefore,
  ending,
  has,
  starting,
  wordsIn,
} from './spans.js';
import { toWords } from './words.js';

const LONGEST_NAME = 6;

const AT = ending`(?:at|from|went to)(?: the)?`;
const AT_A_WORD = ending`(?:at|from)(?: the)? \w+`;
const ANY_AT = anywhere`at|from|<shop>`;
const MID_PRICE = ending`\d+|\$|and|${DOLLARS}|for|was`;
const LATER_PRICE = starting`(?!${DOLLARS}|cents|\d\d(?: ,|$))(?:\S+ )*\d\S*`;

/** "Trader Joe", "Chipotle's" and "In and Out" count too. */
const soundOf = (words) =>
  words
    .map(({ key }) => (key === 'and' ? 'n' : key))
    .join('')
    .replace(/(?<=\w{7})s$/, '');

const bySound = (names) => new Map(names.map(({ words, name }) => [soundOf(words), name]));

const withWords = (name) => ({ name, words: toWords(name) });

/** A merchant saved as "Coffee" or "The store" must not turn those words into a shop. */
const isDistinct = ({ words }) =>
  words.some((word) => isPlain(word) && !isNumber(word) && !isGoods(word) && !VENUES.has(word.key));

const CHAIN_NAMES = bySound(CHAINS.map(([name]) => withWords(name)));

/** "Seventy six" and "seven eleven" are prices too. */
const isUsedAsName = (words, span) =>
  comesAfter(words, span, AT) ||
  (!has(words, ANY_AT) &&
    !comesAfter(words, span, MID_PRICE) &&
    comesBefore(words, span, LATER_PRICE));

/** Claims each known name, and returns their spans with the proper `name`. */
export function claimShops(words, ownMerchants) {
  const ownNames = bySound(ownMerchants.map(withWords).filter(isDistinct).reverse());
  const shops = [];
  for (let from = 0; from < words.length; from += 1) {
    // "At Lazy Bird" is not the scooter company.
    if (words[from - 1]?.proper && comesAfter(words, { from }, AT_A_WORD)) continue;
    for (
      let to = Math.min(from + LONGEST_NAME, words.length);
      to > from && !words[from].role;
      to -= 1
    ) {
      const sound = soundOf(wordsIn(words, { from, to }));
      const name = ownNames.get(sound) ?? CHAIN_NAMES.get(sound);
      if (name && (/\D/.test(sound) || isUsedAsName(words, { from, to }))) {
        shops.push(claim(words, { from, to, name }, 'shop'));
      }
    }
  }
  return shops;
}
