/** Who was paid: the likeliest of the names in a phrase. */
import { capitalize } from '@quarterjar/rules/text';
import { categoryOfChain } from '../../capture/category.js';
import { isCorrection, isDenied } from './corrections.js';
import { ARTICLE, isGoods, isNumber, isPlain } from './grammar.js';
import { looksLikeName, namesIn } from './names.js';
import {
  anywhere,
  claim,
  comesAfter,
  comesBefore,
  ending,
  exactly,
  has,
  starting,
  textOf,
  wordsIn,
} from './spans.js';

const AT = ending`(?:at|called|named)(?: ${ARTICLE})?`;
const FROM = ending`from(?: ${ARTICLE})?`;
const VISITED = ending`(?:(?:went|go|ran|trip|walked)(?: out| over)? to|(?:stopped|swung|dropped) by|hit(?: up)?)(?: ${ARTICLE})?`;
const PAID = ending`(?:paid|venmoed|zelled|sent|gave|(?:<price>|rent|dues)(?: ,)? to|on|off|through|via)(?: ${ARTICLE})?`;
const SET_APART = ending`(?:^|,|<\w+>|so|okay|ok)(?: ?the)?`;
const OPENING = exactly`(?:(?:,|<time>|<price>|so|okay|ok|the)(?: |$))*`;
const PAID_WITH = ending`(?:with|using)(?: ${ARTICLE})?`;
const COUNT_OR_VERB = starting`\d+|\w+ed`;
const PRICE_THEN_ITEM = exactly`(?:, )?(?:<price> )+(?:, )?(?!,|and|plus|with)[^<]+`;
const JOURNEY = anywhere`ride|bus|train|flight|taxi|cab|shuttle|ferry|home`;
const NO_SHOP = exactly`place|home|work|school|class|campus|night|noon|midnight|lunch|dinner|breakfast|least|first
  |(?:granola|protein|candy|chocolate|energy) bar`;
const ONLY_A_CORRECTION = exactly`(?:(?:,|<correction>|it|was|the)(?: |$))+`;

const SURE = 4;

/** How strongly the words around a name say that it was the seller; 0 for not at all. */
function weigh(words, name, isJourney) {
  const said = wordsIn(words, name);
  const after = (cue) => comesAfter(words, name, cue);
  if (isDenied(words, name) || after(PAID_WITH) || has(said, NO_SHOP)) return 0;

  const named = looksLikeName(said);
  // "From" and "to" on a journey lead to places: "Uber from the airport".
  const cued = after(AT) || (!isJourney && (after(FROM) || after(VISITED)));
  // A chain before a noun may be only a brand: "Nike socks at the bookstore".
  const isBrand = !cued && !isJourney && isPlain(words[name.to]);
  if (name.known) return isBrand ? 6 : 8 + Number(cued);
  if (said.every(isNumber)) return 0;
  if (cued) return named ? 7 : 5;
  if (named && ((after(PAID) && !isJourney) || after(OPENING))) return SURE;
  if (named && after(SET_APART)) return 2;
  if (!after(OPENING) || has(said, COUNT_OR_VERB) || isPlain(words[name.to])) return 0;
  // Goods can be a name when the item comes later: "temple coffee four fifty a latte".
  const itemFollows =
    comesBefore(words, name, PRICE_THEN_ITEM) && words.slice(name.to).some(isGoods);
  return Number(!said.some(isGoods) || (said.length > 1 && itemFollows));
}

const titled = (text) =>
  text.replace(/(?<!\S)(?!(?:of|and|the|de) )\p{Ll}+(?!\S*\p{Lu})/gu, capitalize);

function spell(words, { from, to, known }) {
  if (known) return `${known.name} ${titled(textOf(words, { from: known.to, to }))}`.trim();
  // Signs say "Pho 88", but "Three Brothers".
  const last = words[to - 1];
  if (isNumber(last)) last.text = last.key;
  return titled(textOf(words, { from, to }));
}

/** Claims the merchant's words. Returns `{name, sure}`, or undefined when none was said. */
export function claimMerchant(words, shops) {
  const isJourney =
    has(words, JOURNEY) || shops.some(({ name }) => categoryOfChain(name) === 'transportation');
  const names = namesIn(words, shops).map((name) => ({
    ...name,
    weight: weigh(words, name, isJourney),
  }));

  let [best] = names.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  if (!best) return undefined;
  const sure = best.weight >= SURE;

  for (const name of names.filter((later) => later.from >= best.to && isCorrection(words, later))) {
    const rightAfter = has(words.slice(best.to, name.from), ONLY_A_CORRECTION);
    if (!rightAfter && name.weight < 2) continue;
    claim(words, best, 'aside');
    best = name;
  }

  // Any other chain is part of an item's name if a noun follows, as in "a Starbucks gift card".
  for (const shop of shops) {
    if (words[shop.from].role === 'shop' && isPlain(words[shop.to])) claim(words, shop, undefined);
  }
  claim(words, best, 'merchant');
  return { name: spell(words, best), sure, known: Boolean(best.known) };
}
