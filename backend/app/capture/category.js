/** The likely category of a purchase from a merchant that is new to the student. */
import { groupBy } from '@quarterjar/rules/lists';
import { foldText, merchantKey } from '@quarterjar/rules/text';
import { GOODS } from './goods.js';
import { CHAINS, VENUES } from './shops.js';

const CHAIN_CATEGORIES = new Map(CHAINS.map(([name, category]) => [merchantKey(name), category]));

// Like those filed under shopping, these sell too many kinds of thing for the name to settle it.
const MIXED_SHOPS = /\b(?:bar|bookstore|cafe|costco|station)\b/;

const wordsOf = (text) => foldText(text).split(' ');

/** The last word decides: a "chicken sandwich" is food, and "milk tea" is a drink. */
const lastKnown = (vocabulary, text) =>
  vocabulary.get(wordsOf(text).findLast((word) => vocabulary.has(word)));

/** A ticket is whatever it is a ticket for. */
export const categoryOfItem = (name) =>
  lastKnown(GOODS, name.replace(/tickets?/i, '')) ?? lastKnown(GOODS, name);

/** A chain is known by how its name starts, as in "Trader Joe's #186". */
export const categoryOfChain = (merchant) =>
  wordsOf(merchant)
    .map((_, at, words) => CHAIN_CATEGORIES.get(words.slice(0, at + 1).join('')))
    .findLast(Boolean);

const categoryOfShop = (merchant) =>
  categoryOfChain(merchant) ??
  lastKnown(VENUES, merchant.replace(/\b(?:shop|store)\b/i, '')) ??
  categoryOfItem(merchant) ??
  lastKnown(VENUES, merchant);

function commonest(categories) {
  const votes = [...groupBy(categories.filter(Boolean), (category) => category).values()];
  return votes.sort((a, b) => b.length - a.length)[0]?.[0];
}

/** Undefined when nothing points to a category. */
export function guessCategory({ merchant, items, transcript }) {
  const byShop = merchant ? categoryOfShop(merchant) : undefined;
  if (byShop && byShop !== 'shopping' && !MIXED_SHOPS.test(foldText(merchant))) return byShop;
  return (
    commonest(items.map((item) => categoryOfItem(item.name))) ??
    commonest(wordsOf(transcript).map((word) => GOODS.get(word))) ??
    byShop
  );
}
