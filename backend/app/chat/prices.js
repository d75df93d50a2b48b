/** The price that a question asks about. */
import { sumCents } from '@quarterjar/rules/money';
import { amountsIn } from '../advice/numbers.js';

/** "Spend 60 on", "afford a 60 concert" or "for 60?": a price without its sign. */
const UNSIGNED_PRICE =
  /(?<=\b(?:spend|afford an?|costs?|for|about|is(?= [\d,]+ too much)|afford(?= [\d,]+ (?:on|for)\b| [\d,]+\W*$)) )\d[\d,]*\b(?! (?:days?|nights?|weeks?|months?|people|friends)\b)/i;

const QUANTITY =
  /\b(?:afford|buy|get|order|for) (\d{1,2}|a couple(?: of)?) (?=\$|\d|.*\b(?:each|apiece)\b)/i;

/** `{cents}`; `{unclear}` when it holds several amounts that are no plain sum; or undefined. */
export function parsePrice(text) {
  const signed = amountsIn(text).length > 0 ? text : text.replace(UNSIGNED_PRICE, '$$$&');
  const amounts = amountsIn(signed);
  const [, quantityText = '1'] = QUANTITY.exec(text) ?? [];
  const quantity = /couple/i.test(quantityText) ? 2 : Number(quantityText);
  if (amounts.length === 0) return undefined;
  if (amounts.length === 1) return { cents: amounts[0] * quantity };

  const isSum = /\b(?:and|plus)\b/i.test(text) && !/\b(?:or|if|have|got|left|with)\b/i.test(text);
  return isSum && quantity === 1 ? { cents: sumCents(amounts) } : { unclear: true };
}
