/** Where a shop's name could start and end, with or without capitals and commas to go by. */
import { VENUES } from '../../capture/shops.js';
import { ARTICLE, isGoods, isNumber, isPlain, isPossessive } from './grammar.js';
import { comesAfter, ending, endOfRun, exactly } from './spans.js';

// Goods that shops name themselves after: "Woodstock's Pizza", "Temple Coffee".
const TRADE = exactly`
  pizza|coffee|tea|boba|sushi|ramen|poke|pho|thai|bbq|burgers?|tacos|donuts|bagels|cookies|chicken
  |yogurt|juice|noodles?|wings|teriyaki|gelato`;

const INTRODUCED = ending`(?:at|from|to)(?: ${ARTICLE})?`;
const AFTER_ARTICLE = ending`${ARTICLE}`;

const isVenue = (word) => isPlain(word) && VENUES.has(word.key);
const isTrade = (word) => isPlain(word) && TRADE.test(word.key);
const isCapitalized = (word) => /^\p{Lu}/u.test(word.text);

export const looksLikeName = (words) =>
  words.some(
    (word, at) =>
      isVenue(word) || isPossessive(word) || (word.proper && (at > 0 || !isGoods(word))),
  );

/** The "&" of "Bread & Butter", the "of" of "House of Pho". */
function linksName(words, at) {
  const [previous, { key, text }, next] = [words[at - 1], words[at], words[at + 1]];
  if (words[at].role || !isPlain(next)) return false;
  if (text === '&' || (key === 'of' && /^(house|taste|bank)$/.test(previous.key))) return true;
  return /^(and|of|the)$/.test(key) && isCapitalized(previous) && next.proper;
}

function endOfUnknown(words, from) {
  const end = endOfRun(words, from, (word, at) => isPlain(word) || linksName(words, at));
  const run = words.slice(from, end);
  const lengthOf = (start, belongs) => endOfRun(run, start, belongs);
  // A number before a noun counts it: "campus cafe one latte".
  const continues = (word, at) => !isNumber(word) || at === run.length - 1 || run[at + 1].proper;

  // "Cafe Milano" opens with its venue word, but "the cafe" ends with it.
  const isCommonNoun = comesAfter(words, { from }, AFTER_ARTICLE);
  const venue = run.findIndex((word, at) => isVenue(word) && (at > 0 || isCommonNoun));
  if (venue >= 0) return from + lengthOf(venue, (word) => isVenue(word) || word.proper);

  if (run[0].proper || (isCapitalized(run[0]) && run.slice(1).find(isPlain)?.proper)) {
    const inName = (word) => word.proper || isNumber(word) || !isPlain(word);
    return from + lengthOf(1, (word, at) => inName(word) && continues(word, at));
  }

  // Goods after the name are what was bought, unless that was said before it.
  const mayHoldItem = run.some(isGoods) && !words.slice(0, from).some(isGoods);
  const startsItem = (word, at) => mayHoldItem && (isGoods(word) || isPossessive(run[at - 1]));
  const length = lengthOf(1, (word, at) => !startsItem(word, at) && continues(word, at));
  return from + length + Number(isTrade(run[length]));
}

function endOfKnown(words, shop) {
  const introduced = comesAfter(words, shop, INTRODUCED);
  const inName = (word) => isTrade(word) || isVenue(word) || (introduced && !isGoods(word));
  return endOfRun(words, shop.to, (word) => isPlain(word) && word.proper && inName(word));
}

/** Every span that could be a name. One that starts with one of `shops` has it as `known`. */
export function namesIn(words, shops) {
  const names = [];
  for (let from = 0; from < words.length; from = Math.max(from + 1, names.at(-1)?.to ?? 0)) {
    const known = shops.find((shop) => shop.from === from);
    if (known) names.push({ from, to: endOfKnown(words, known), known });
    else if (isPlain(words[from])) names.push({ from, to: endOfUnknown(words, from) });
  }
  return names;
}
