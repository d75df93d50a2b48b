/** Whether two names, typed, spoken, scanned or sent by a bank, are likely one merchant. */
import editDistance from 'leven';
import { readableMerchant } from './descriptors.js';
import { merchantKey, splitWords } from './text.js';

const wordSet = (words) => new Set(words.trim().split(/\s+/));

const FILLERS = wordSet('the and n of at to from co company store shop online restaurant');

const SYNONYMS = new Map(
  Object.entries({
    coffee: 'cafe',
    caffe: 'cafe',
    oil: 'gas',
    fuel: 'gas',
    mkt: 'market',
    grocery: 'market',
    groceries: 'market',
    supermarket: 'market',
    pizzeria: 'pizza',
    eleven: '11',
  }),
);

const toSingular = (word) => word.replace(/(?<=\w{2}[^s])s$/, '');

/** Locations and business types. Many merchants share these words, so one alone is not a match. */
const GENERIC_WORDS = wordSet(`
  campus university college student city downtown village davis berkeley irvine merced riverside
  uc ucb ucd uci ucla ucm ucr ucsb ucsc ucsd
  cafe tea market gas pizza burger taco bar grill kitchen deli bakery food book barber pharmacy bike
  payment transfer fee
`);

// Names are compared after stemming, which also strips the final s of "campus" and "davis".
const GENERIC_STEMS = new Set([...GENERIC_WORDS].map(toSingular));

const wordsOf = (name) =>
  splitWords(name)
    .filter((word) => !FILLERS.has(word))
    .map((word) => SYNONYMS.get(word) ?? toSingular(word));

const consonants = (word) => word.replace(/(?!^)[aeiou]/g, '');

/** Equal but for a slip of the thumb, or for the vowels that a bank dropped. */
function spelledAlike(a, b) {
  const shorter = Math.min(a.length, b.length);
  if (editDistance(a, b) <= Number(shorter >= 6) + Number(shorter >= 8)) return true;
  return a.length !== b.length && consonants(a).length >= 5 && consonants(a) === consonants(b);
}

/** Banks cut a long name short, so the last of several words may be only a beginning. */
const isCutFrom = (words, word, whole) =>
  words.length > 1 &&
  word === words.at(-1) &&
  words.join('').length >= 12 &&
  whole.startsWith(word);

/** "Walmart" opens "Wal-Mart Supercenter", whatever the spaces. */
const opens = (part, whole) =>
  whole.some((_, index) => toSingular(whole.slice(0, index + 1).join('')) === part.join(''));

function isPartOf(part, whole) {
  if (part.length === 0) return false;
  if (part.length === 1 && GENERIC_STEMS.has(part[0]) && whole.length > 1) return false;
  const inWhole = (word) =>
    whole.some((other) => spelledAlike(word, other) || isCutFrom(part, word, other));
  return opens(part, whole) || part.every(inWhole);
}

const alike = (a, b) => isPartOf(a, b) || isPartOf(b, a);

export const similarMerchants = (a, b) =>
  merchantKey(a) === merchantKey(b) ||
  alike(wordsOf(readableMerchant(a)), wordsOf(readableMerchant(b)));
