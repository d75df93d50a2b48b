/** Cuts a phrase's unclaimed words into the spans that could each name one thing. */
import { GOODS } from '../../capture/goods.js';
import { isGoods, isNumber, isPlain, isPlural } from './grammar.js';
import { anywhere, endOfRun, exactly, has } from './spans.js';

const ONE_DISH = exactly`mac and cheese|fish and chips|half and half|butter and jelly|sweet and sour|ham and cheese|egg and cheese`;

// Goods that also describe the next word: "almond milk", "chicken sandwich", "bus ticket".
const DESCRIBING = exactly`
  almond|oat|peanut|orange|apple|banana|lemon|mango|peach|\w+berry|potato|tomato|tortilla|garlic|egg
  |onion|avocado|fruit|veggie|allergy|cough|flu`;
const SHELVED = new Set(['groceries', 'health']);

/** The "of" of "bag of chips", the "with" of "latte with oat milk". */
function joinsNoun(words, at) {
  if (words[at].role || !isPlain(words[at + 1])) return false;
  const following = words.slice(at + 1, endOfRun(words, at + 1, isPlain));
  if (words[at].key === 'with') return following.some(({ key }) => GOODS.has(key));
  return words[at].key === 'of' || has(words.slice(at - 1, at + 2), ONE_DISH);
}

/** A list with no commas: "eggs bread and bananas", "two tacos one horchata". */
function startsNextItem(words, at) {
  const [previous, word] = [words[at - 1], words[at]];
  if (!isGoods(previous) || !isPlain(word)) return false;
  if (isNumber(word)) return isPlain(words[at + 1]);
  if (has(words.slice(0, -1), anywhere`,`)) return false;
  const bothShelved = [previous, word].every(({ key }) => SHELVED.has(GOODS.get(key)));
  const endsInDish = GOODS.get(words[at + 1]?.key) === 'food';
  return isPlural(previous) || (bothShelved && !endsInDish && !DESCRIBING.test(previous.key));
}

export function nounPhrases(words) {
  const spans = [];
  for (let from = 0; from < words.length; from = Math.max(from + 1, spans.at(-1)?.to ?? 0)) {
    if (!isPlain(words[from])) continue;
    const continues = (word, at) =>
      (isPlain(word) || joinsNoun(words, at)) && !startsNextItem(words, at);
    spans.push({ from, to: endOfRun(words, from + 1, continues) });
  }
  return spans;
}
