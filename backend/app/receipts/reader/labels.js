/** Tells from the words before an amount what kind of line it is on. */
import { foldText } from '@quarterjar/rules/text';
import editDistance from 'leven';
import { mendLetters } from './spelling.js';

const KEY_WORDS = [
  'subtotal',
  'total',
  'balance',
  'amount',
  'gratuity',
  'discount',
  'credit',
  'taxable',
];

const nearestKeyWord = (word) =>
  KEY_WORDS.find((key) => editDistance(word, key) <= (key.length >= 8 ? 2 : 1)) ?? word;

/** A label's words in lower case, without figures, and with near misses of key words put right. */
export const wordsOf = (label) =>
  (foldText(mendLetters(label)).match(/[a-z]+/g) ?? []).map(nearestKeyWord).join(' ');

/** The first match decides. */
const KINDS = Object.entries({
  change: /^(?:your |cash )?(?:change|chng|cg\b)|change ?due/,
  cashBack: /cash ?back/,
  aside:
    /^(?:food|beverages?|na ?bev|liquor|beer|wine|bar)(?: (?:sub ?)?total)?$|^(?:seat|guest|dept|department) (?:sub ?)?total$|\b(?:reg|regular|orig|original|list|retail|unit) ?price|^was\b|compare|points|(?:card|remaining|new|beg\w*|end\w*|prev\w*|avail\w*) ?bal/,
  subtotal:
    /sub ?(?:tot|tt|tl)|sbtl|^su?b$|^s total|^(?:net|items?|gross|merchandise) ?(?:total|sales?)|(?:before|pre) ?tax|taxable ?(?:total|amount)/,
  discount:
    /discount|\bdisc\b|coupon|\bcpn\b|promo|saving|saved|\bcomps?\b|\boff$|\boffer\b|markdown|\bvoid/,
  fuel: /fuel ?(?:sale|total|amount)|total ?fuel/,
  due: /(?:grand|final|order|check) ?total|(?:total|amount|amt|bal|balance) ?due|^due$|to ?pay|please ?pay|pay this|total (?:with|w|incl\w*|after) /,
  tax: /tax(?!abl|i \w)|\b(?:tx|txtl|hst|gst|pst|vat|stax)$|^[ti]a[xk]$|^(?:\w\w )?(?:state|county|city|local)$|^\w\w sales$/,
  tip: /gratuity|\bgrat\b|^(?:\w |add |added |auto |card |total )?tips?(?: amount| added)?$|(?:service|svc|srv|serv) ?(?:charge|chg|chrg)|^service$/,
  total:
    /total|^ttl?$|^tl$|\btot[l]?$|balance|^(?:sale |purchase )?(?:amount|amt)$|^(?:sale|purchase)$/,
  cash: /^cash|tender|cash ?(?:tend|paid)|received/,
  payment:
    /visa|master ?c|\bmc\b|amex|american ?ex|discover|(?:debit|credit)(?! ?(?:card )?(?:fee|sur))|payment|\bpaid|^(?:gift ?)?card$|^charge$|\btend$|\bebt\b/,
  fee: /fee\b|surcharge|charge\b|delivery|mandate|rounding|donation/,
});

export function kindOf(label) {
  const words = wordsOf(label);
  return KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'item';
}
