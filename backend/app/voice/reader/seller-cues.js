/** How strongly the words around a name say that it was the seller. */
import { categoryOfChain } from '../../capture/category.js';
import { isDenied } from './corrections.js';
import { ARTICLE, isGoods, isNumber, isPlain } from './grammar.js';
import { looksLikeName } from './names.js';
import { anywhere, comesAfter, comesBefore, ending, exactly, has, starting } from './spans.js';

/** From no evidence to the best. */
export const WEIGHT = {
  none: 0,
  opening: 1, // "Yoloberry, five sixty"
  setApart: 2, // "Pad thai, Thai Spoon, twelve dollars"
  named: 3, // "Gypsy's, ten fifty", "paid Sam"
  cued: 4, // "at the airport"
  brand: 5, // "Nike socks"
  cuedName: 6, // "at the bookstore"
  chain: 7, // "Starbucks, five dollars"
  cuedChain: 8, // "at Starbucks"
};

const AT = ending`(?:at|called|named)(?: ${ARTICLE})?`;
const FROM = ending`(?:from|(?:went|go|ran|trip|walked)(?: out| over)? to
  |(?:stopped|swung|dropped) by|hit(?: up)?)(?: ${ARTICLE})?`;
const PAID = ending`(?:paid|venmoed|zelled|sent|gave|(?:<price>|rent|dues)(?: ,)? to
  |on|off|through|via)(?: ${ARTICLE})?`;
const PAID_WITH = ending`(?:with|using)(?: ${ARTICLE})?`;
const SET_APART = ending`(?:^|,|<\w+>|so|okay|ok)(?: ?the)?`;
const OPENING = exactly`(?:(?:,|<time>|<price>|so|okay|ok|the)(?: |$))*`;
const COUNT_OR_VERB = starting`\d+|\w+ed`;
const PRICE_THEN_ITEM = exactly`(?:, )?(?:<price> )+(?:, )?(?!,|and|plus|with)[^<]+`;
const JOURNEY = anywhere`
  (?:ride|bus|train|flight|taxi|cab|shuttle|ferry)(?! pass| ticket)|tickets? from [a-z ]+ to`;
const NO_SHOP = exactly`
  place|home|work|school|class|campus|night|noon|midnight|lunch|dinner|breakfast|least|first|testing
  |(?:granola|protein|candy|chocolate|energy) bar`;

/** On a journey, "from" and "to" lead to places: "Uber from the airport". */
export const isJourney = (words, shops) =>
  has(words, JOURNEY) || shops.some(({ name }) => categoryOfChain(name) === 'transportation');

/** Even goods can be a name when the item comes later: "temple coffee four fifty a latte". */
function mayOpenWithName(words, name, said) {
  if (has(said, COUNT_OR_VERB) || isPlain(words[name.to])) return false;
  const itemFollows =
    comesBefore(words, name, PRICE_THEN_ITEM) && words.slice(name.to).some(isGoods);
  return !said.some(isGoods) || isNumber(said.at(-1)) || (said.length > 1 && itemFollows);
}

export function weigh(words, name, onJourney) {
  const said = words.slice(name.from, name.to);
  const after = (cue) => comesAfter(words, name, cue);
  if (isDenied(words, name) || has(said, NO_SHOP)) return WEIGHT.none;
  if (after(PAID_WITH)) return name.known ? WEIGHT.setApart : WEIGHT.none;

  const cued = after(AT) || (!onJourney && after(FROM));
  if (name.known && cued) return WEIGHT.cuedChain;
  if (name.known) return isPlain(words[name.to]) ? WEIGHT.brand : WEIGHT.chain;
  if (said.every(isNumber)) return WEIGHT.none;

  const named = looksLikeName(said);
  if (cued) return named ? WEIGHT.cuedName : WEIGHT.cued;
  if (named && ((after(PAID) && !onJourney) || after(OPENING))) return WEIGHT.named;
  if (named && after(SET_APART)) return WEIGHT.setApart;
  return after(OPENING) && mayOpenWithName(words, name, said) ? WEIGHT.opening : WEIGHT.none;
}
