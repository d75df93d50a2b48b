/** Not every price is what was paid: there are tips, shares, discounts and second thoughts. */
import { capitalize } from '@quarterjar/rules/text';
import { isDenied } from './corrections.js';
import { ROUGHLY } from './grammar.js';
import { anywhere, comesAfter, comesBefore, ending, find, has, starting } from './spans.js';

const CHARGE = '(?:tip|tax|shipping|delivery|fees?)';

/** The words before or after a price that tell its kind. The first kind that fits wins. */
const KINDS = {
  share: {
    before: ending`(?:my (?:share|half|part|portion)(?: (?:was|is|came to|of it))*
      |(?:but|so)(?: i)?(?: only)? paid|i only paid)${ROUGHLY}`,
    after: starting`(?:was|for) my (?:share|half|part)`,
  },
  each: {
    before: ending`each(?: one)? (?:was|cost)${ROUGHLY}|(?:^|got |bought )\d`,
    after: starting`(?:, )?(?:each(?! way)|apiece|for each|per \w+|a (?:piece|pop|gallon|pound|slice|page))`,
  },
  total: {
    before: ending`(?:total(?:ed|ing)?(?: (?:was|is|of))?|(?:came|comes)(?: out)? to|altogether
      |ended up (?:being|paying)|so(?: thats)?)${ROUGHLY}`,
    after: starting`(?:in )?total(?! (?:was|is|of|<price>))|altogether|all together|in all
      |(?:with|after|including)(?: the)? ${CHARGE}|for (?:both|everything)`,
  },
  charge: {
    before: ending`(?:tipped(?: \w+)?|(?:tip|tax)(?: was| of)?|${CHARGE} (?:was|of))${ROUGHLY}`,
    after: starting`(?:(?:for|in|on|as|of) )?(?:the |a )?${CHARGE}(?! (?:was|of))`,
  },
  unpaid: {
    before: ending`(?:saved|with|gave (?:them|him|her)|broke|usually|normally|originally
      |(?:owes?|paid|sent|gave|venmoed|zelled) (?:me|us)(?: back)?|change was|down from|coupon for)(?: an?| its)?${ROUGHLY}`,
    after: starting`off(?! <)|(?:in )?change|back(?! (?:to|from|home))|cash back|discount|coupon|left(?! an?)`,
  },
};

const INCLUDED = ending`(?:including|includes|included)(?: an?| the)?`;
const CORRECTION = anywhere`<correction>`;
const CHARGE_NAME = anywhere`(?<name>${CHARGE})(?:ped)?`;

const kindOf = (words, price) =>
  Object.keys(KINDS).find(
    (kind) =>
      comesAfter(words, price, KINDS[kind].before) || comesBefore(words, price, KINDS[kind].after),
  ) ?? 'plain';

const isReplaced = (words, price, next) =>
  next && has(words.slice(price.to, next.from), CORRECTION);

/** The prices that the speaker stands by, each with its `kind`. */
export const sortPrices = (words, prices) =>
  prices
    .filter((price) => !isDenied(words, price) && !comesAfter(words, price, INCLUDED))
    .filter((price, at, all) => !isReplaced(words, price, all[at + 1]))
    .map((price) => ({ ...price, kind: kindOf(words, price) }));

/** "Tip", "Tax", "Shipping": what a price of the kind "charge" was for. */
export function chargeName(words, price) {
  const distance = ({ from }) => Math.abs(from - price.to);
  return capitalize(find(words, CHARGE_NAME).sort((a, b) => distance(a) - distance(b))[0].name);
}
