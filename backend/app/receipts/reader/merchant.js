/**
 * Chooses the merchant among the names that a receipt offers. A name gains from being echoed in a
 * web address or elsewhere on the paper, and from being a chain or one of the student's merchants.
 */
import { nameCase } from '@quarterjar/rules/descriptors';
import { foldText, merchantKey } from '@quarterjar/rules/text';
import editDistance from 'leven';
import { CHAINS } from '../../capture/shops.js';
import { offeredNames } from './heading.js';
import { textOf } from './rows.js';

const DOMAIN = /([a-z][a-z\d-]{2,}|\d+[a-z]{3,}) ?\.(?:co[mn]|net|org)\b/gi;
const SURVEY_WORDS =
  /^(?:www|tell|talkto|my)|(?:feedback|survey|listens|cares|experience|rewards)$/g;
const OTHERS_DOMAIN =
  /^(?:gmail|yahoo|hotmail|facebook|instagram|twitter|yelp|clover|toasttab|squareup|google|survey\w*)$/;

/** Fixed text that identifies chains whose name is only in a logo, which OCR often misreads. */
const SLOGANS = [
  [/howdoers|moresavingmoredoing/, 'Home Depot'],
  [/expectmorepayless/, 'Target'],
  [/whse\d+trm/, 'Costco'],
  [/savemoneylivebetter/, 'Walmart'],
];

const MIN_SCORE = 0.5;
const SURE_SCORE = 3.5;
const KNOWN_NAME_BONUS = 4.5;
/** A shorter known name, such as "Panda" or "Metro", also opens the names of other shops. */
const DISTINCT_LENGTH = 6;
/** A known name this long counts for a little wherever it is mentioned. */
const MENTION_LENGTH = 8;

const scored = (names, score) => names.map((name) => ({ name, score }));

const isSpelledLike = (key, known) =>
  Math.abs(key.length - known.length) <= Number(known.length >= 8) &&
  editDistance(key, known) <= Number(known.length >= 6) + Number(known.length >= 11);

/** The known name that a printed one is, or that it begins with: "Costco Wholesale" is Costco. */
function recognise(name, known) {
  const words = foldText(name).replace(/^the /, '').split(' ');
  const openings = words.map((_, dropped) => words.slice(0, words.length - dropped).join(''));
  const [whole] = openings;
  return (
    known.get(merchantKey(name)) ??
    known.get(whole) ??
    [...known].find(([key]) => isSpelledLike(whole, key))?.[1] ??
    known.get(openings.find((key) => key.length >= DISTINCT_LENGTH && known.has(key)))
  );
}

const domainsIn = (text) =>
  [...text.matchAll(DOMAIN)]
    .map(([, domain]) => merchantKey(domain).replace(SURVEY_WORDS, ''))
    .filter((domain) => domain.length >= 3 && !OTHERS_DOMAIN.test(domain));

/** `{name, isSure}`, with a null name where the receipt shows none. */
export function findMerchant(rows, firstPricedRow, usualMerchants) {
  const knownNames = [...CHAINS.map(([name]) => name), ...usualMerchants.toReversed()];
  const known = new Map(knownNames.map((name) => [merchantKey(name), name]));
  const rowKeys = rows.map(({ text }) => merchantKey(text));
  const wholeKey = rowKeys.join('');
  const domains = domainsIn(textOf(rows));

  const weigh = ({ name, score }) => {
    const knownName = recognise(name, known);
    const key = merchantKey(knownName ?? name);
    const isEchoed =
      key.length >= 4 &&
      (rowKeys.filter((row) => row.includes(key)).length > 1 ||
        (score > 1 && domains.some((domain) => domain.includes(key.slice(0, 6)))));
    return {
      name: knownName ?? nameCase(name),
      score: score + (knownName ? KNOWN_NAME_BONUS : 0) + (isEchoed ? 2 : 0),
    };
  };

  const [best] = [
    ...offeredNames(rows, firstPricedRow),
    ...scored(domains, 0.8),
    ...scored(
      SLOGANS.filter(([slogan]) => slogan.test(wholeKey)).map(([, name]) => name),
      5,
    ),
    ...scored(
      [...known]
        .filter(([key]) => key.length >= MENTION_LENGTH && wholeKey.includes(key))
        .map(([, name]) => name),
      1 - KNOWN_NAME_BONUS,
    ),
  ]
    .map(weigh)
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((a, b) => b.score - a.score);
  return { name: best?.name ?? null, isSure: best?.score >= SURE_SCORE };
}
