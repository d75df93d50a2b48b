/** A lone number may be a price ("spent 20"), a count ("3 notebooks") or a label ("Chem 101"). */
import { isPlain, isPlural, ROUGHLY, UNMEASURED } from './grammar.js';
import {
  anywhere,
  comesAfter,
  comesBefore,
  ending,
  endOfRun,
  find,
  has,
  starting,
} from './spans.js';

const LONE_NUMBER = anywhere`\d{1,5}${UNMEASURED}`;
const CLEARER_PRICE = anywhere`<price>`;

const PAYING = ending`(?:spent|paid|was|costs?|came to|total|dropped|tipped)${ROUGHLY}`;
const SECOND_PRICE = ending`(?:<correction>|is|for|plus)${ROUGHLY}`;
const FOR_GOODS = starting`(?:for|on) (?:an?|the|tip)`;

const LABEL = ending`
  at|from|the|an?|this|that|got|bought|had|grabbed|ordered|(?:table|dinner|lunch) for
  |number|size|room|route|line|lot|gate|pump|aisle|chapter|page|week|iphone|highway
  |chem|math|bio|physics|econ|cs|psych|stats|english|history
  |(?:^|at |from )(?:cafe|bar|club|pier|studio|kitchen|bistro|grill|station)
  |(?:at|from) (?:pho|sushi|burger|pizza)`;
const COUNTING = starting`more|<shop>|(?:, )?(?:<correction> )+(?:, )?\d+ [a-z]+s`;

function isPrice(words, span) {
  if (comesAfter(words, span, PAYING)) return true;
  if (comesAfter(words, span, LABEL) || comesBefore(words, span, COUNTING)) return false;
  const isCued = comesAfter(words, span, SECOND_PRICE) || comesBefore(words, span, FOR_GOODS);
  if (has(words, CLEARER_PRICE) && !isCued) return false;

  const value = Number(words[span.from].key);
  const nouns = words.slice(span.to, endOfRun(words, span.to, isPlain));
  if (nouns.length === 0) return value > 1;
  // "starbucks 505 cold brew" and "arco forty gas" are prices; "100 index cards" is a count.
  if (value > 100 && value % 100 !== 0) return true;
  return value >= 10 && span.from > 0 && !nouns.some((word) => isPlural(word) || word.proper);
}

export const findBarePrices = (words) =>
  find(words, LONE_NUMBER).filter((span) => isPrice(words, span));
