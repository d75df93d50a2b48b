/** What was bought: the nouns that are left once every other pass has claimed its words. */
import { capitalize } from '@quarterjar/rules/text';
import nlp from 'compromise';
import { isCorrection, isDenied } from './corrections.js';
import { ARTICLE, isGoods, isNumber } from './grammar.js';
import { nounPhrases } from './noun-phrases.js';
import {
  anywhere,
  comesAfter,
  comesBefore,
  ending,
  exactly,
  has,
  starting,
  textOf,
  wordsIn,
} from './spans.js';

// These say what kind of purchase it was, or how it was paid, and name no line of it.
const NO_ITEM = ending`
  breakfast|brunch|lunch|dinner|groceries|^food|^meal|takeout|delivery|rent|shopping|stuff|things?|something
  |ride|place|trip|run|order|purchase|expense|subscription|premium|^bill|^check|price|money|cash|^change
  |^card|credit card|debit card|debit|credit|venmo|tip|tax|shipping|^fees?|discount|coupon|sale|share|^half|part
  |station|store|shop|court|center|pharmacy|restaurant|app|website
  |^used|campus|downtown|online|class|school|work|way|time|day|night|week|month|^flat|^piece|^pop|people|ways
  |friends?|roommates?|mom|dad|sister|brother|girlfriend|boyfriend|everyone|everything
  |(?:minute|hour|day|night|week|month)s|^(?:pump|table|order number|room|aisle) \d+|(?:apple|google) pay`;

const ASIDE = ending`(?:at|from|to|in|into|with|by|near|after|before|during|between|via|using|used(?= my)|was|is|were)(?: ${ARTICLE})?`;
const PURPOSE = ending`(?:for|on)(?: ${ARTICLE})?`;
// "Starbucks on Telegraph", but "ten dollars at Target on Legos".
const BRANCH_LOCATION = ending`(?<!<price>.*)<merchant> on`;
const STREET = ending`street|st|avenue|ave|boulevard|blvd|road`;
const PRICED = ending`<price>(?: ,)? (?:for|on)(?: ${ARTICLE})?`;
const COUNTED = ending`an?|some|(?:got|bought|buy|grabbed|ordered|purchased|picked up|had|paid|worth of)(?: ${ARTICLE})?`;
// A word that we don't know is an item when it stands alone, and chatter when it is in a clause.
const LIST_START = ending`^|,|<\w+>|and|plus`;
const LIST_END = starting`$|,|<\w+>|and|plus|at|from|for|on|with|was|were|cost`;
const TREAT = ending`(?:was|myself to)(?: ${ARTICLE})?`;
const SIZE = starting`\d+ (?:pack|piece|count|ounce|oz|pound|lb|liter|inch|foot|day|month|hour)`;
// "Two twelve dollar tickets"
const COUNT_THEN_PRICE = ending`[2-9](?: <price>)+`;
const CAMEL_CASE = /^\p{Ll}\p{Lu}/u;
const HEADING = exactly`coffee|boba|drinks|snacks|dessert|clothes|(?:school )?supplies|toiletries`;

/** Out of context the library takes "paint" for a verb, so only what can't be a thing is ruled out. */
const mayBeThing = (text) =>
  nlp(text).has('#Noun .') || !nlp(text).has('(#Adjective|#Adverb|#PastTense|#Expression|one)$');

function isItem(words, span, earlier) {
  const said = wordsIn(words, span);
  const after = (cue) => comesAfter(words, span, cue);
  if (has(said, NO_ITEM) || said.every(({ key }) => /^\d/.test(key)) || isDenied(words, span))
    return false;
  const isStreetName = has(said, STREET) || (said[0].proper && !said.some(isGoods));
  if (after(BRANCH_LOCATION) && isStreetName) return false;
  if (after(ASIDE)) return said.some(isGoods) && after(TREAT);
  // "Snacks for the party", but "five dollars for a latte".
  if (after(PURPOSE) && earlier.length > 0) return after(PRICED) && said.some(isGoods);
  if (said.some(isGoods) || after(COUNTED) || after(PURPOSE)) return true;
  return after(LIST_START) && comesBefore(words, span, LIST_END) && mayBeThing(textOf(words, span));
}

function toItem(words, span) {
  const said = wordsIn(words, span);
  const counted = isNumber(said[0]) && said[0].key < 1000 && !has(said, SIZE);
  const name = textOf(words, { ...span, from: span.from + Number(counted) });
  const count = counted
    ? said[0]
    : comesAfter(words, span, COUNT_THEN_PRICE) &&
      words.slice(0, span.from).findLast(({ role }) => !role);
  return {
    ...span,
    name: CAMEL_CASE.test(name) ? name : capitalize(name),
    qty: count ? Number(count.key) : 1,
  };
}

/** In "Coffee at Campus Café, one latte", the coffee is the latte. */
const isHeading = (words, [first, second]) =>
  second &&
  has(wordsIn(words, first), HEADING) &&
  has(words.slice(first.to, second.from), anywhere`<merchant>`) &&
  !has(words.slice(first.to, second.from), anywhere`and|plus|also`);

/** Each item's span, with its `name` and `qty`. */
export function findItems(words) {
  const items = [];
  for (const span of nounPhrases(words)) {
    if (!isItem(words, span, items)) continue;
    if (isCorrection(words, span)) items.pop();
    items.push(toItem(words, span));
  }
  return isHeading(words, items) ? items.slice(1) : items;
}
