/** Tells a purchase from a question, a plan or small talk that happens to name a shop or a number. */
import { isGoods } from './grammar.js';
import { NAMED, SHAPED } from './prices.js';
import { anywhere, has, starting } from './spans.js';

const QUESTION = starting`(?:(?:hey|hi|ok|okay|so|siri|,|<correction>) )*
  (?:what(?! a )|whats|when(?! i )|wheres?|why|hows?|who|is|are|does
  |do (?:i|you)|did (?:i|you)|should|can i|set (?:an?|my|the))`;
const NOT_BOUGHT = anywhere`
  remind me|(?:need|want|going|have|planning|about) to(?= (?:buy|get|go|pay|spend|save))|gonna|wanna
  |never ?mind|didnt (?:buy|spend|get|pay)(?: for)? anything
  |my (?:budget|balance|limit)|i(?: only| still)? have
  |(?:almost|nearly) (?:bought|got|ordered)|thinking (?:about|of) \w+ing|might (?:buy|get)`;
const INCOME_OR_DEBT = anywhere`
  got paid|(?:paid|venmoed|zelled) (?:me|us)|(?:sent|gave|lent) (?:me|us) <price>|owes?|refund(?:ed)?
  |reimbursed|i (?:just )?(?:sold|returned)|(?:made|earned|won|found|borrowed) <price>`;
const BUYING = anywhere`
  (?<!almost |nearly )(?:bought|ordered)|(?<!got )paid(?! (?:me|us)\b)
  |purchased|spent|grabbed|picked up|costs?|charged`;
const HAVING = anywhere`got|had|ate|went|took|stopped`;
const CHATTER = anywhere`
  is|are|am|im|its|was(?! (?:\w+ )?<price>)|has|loves?|hates?|meet|see|lets|will|ill|can
  |opens?|closes?|starts?|comes|leaves|testing`;

/**
 * Whether the first price was received or is owed, and so must not be saved as spending. Later
 * clauses are ignored, because "Pizza, twenty dollars, Sam owes me half" is a purchase.
 */
export function isIncomeOrDebt(words, [firstPrice]) {
  const firstClause = firstPrice ? words.slice(0, firstPrice.to + 1) : words;
  return has(firstClause, INCOME_OR_DEBT) && !has(words, BUYING);
}

export function isPurchase(words, { prices, merchant }) {
  const saysBought = has(words, BUYING);
  if (has(words, QUESTION) || (has(words, NOT_BOUGHT) && !saysBought)) return false;

  const sureness = Math.max(0, ...prices.map((price) => price.sureness));
  if (saysBought || sureness === NAMED) return true;

  const isAboutGoods = merchant?.known || words.some(isGoods);
  const isShaped = sureness === SHAPED || prices.some((price) => price.orCents);
  if (isShaped) return isAboutGoods || merchant?.sure || !has(words, CHATTER);
  if (sureness > 0) return isAboutGoods || Boolean(merchant?.sure);
  return has(words, HAVING)
    ? isAboutGoods || Boolean(merchant?.sure)
    : isAboutGoods && !has(words, CHATTER);
}
