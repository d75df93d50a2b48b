/** The small words that hold a sentence together, and so end the name of a shop or an item. */
import { GOODS } from '../../capture/goods.js';
import { exactly } from './spans.js';

export const ARTICLE = '(?:an?|the|my|our|his|her|their|this|that|these|those|some|another)';

export const DOLLARS = '(?:dollars?|bucks?|usd)';

export const ROUGHLY =
  '(?: (?:about|around|roughly|maybe|almost|nearly|only|just|exactly|me|us|,))*';

const MEASURE = `(?:(?:pack|piece|count|ounce|oz|pound|lb|gallon|liter|gram|mile|page|sheet|way|star
  |minute|hour|day|night|week|month|year|time|point|unit)s?|inch(?:es)?|foot|feet|people|percent|of)`;

/** Follows a number that is no size, length of time or share. */
export const UNMEASURED = String.raw`(?! ${MEASURE}(?!\S))`;

const GLUE = exactly`
  ${ARTICLE}|${DOLLARS}|cents?|percent|,|\$
  |i|im|ive|id|ill|me|mine|myself|we|us|you|your|he|she|they|them|it|its|thats|there|here|which|who|what
  |and|or|but|so|then|also|too|plus|because|cause|since|while|when|where|if|as|than|though|not|no
  |at|from|to|for|on|in|into|of|off|with|without|by|via|through|over|near|after|before|during|until
  |between|up|out|back|down|about|around|including|instead|per|each|apiece|total|altogether|all|both
  |is|are|am|was|were|be|been|being|have|has|had|did|do|can|could|would|will|get|gets|got|getting
  |buy|bought|buying|purchased|spend|spent|spending|pay|paid|paying|costs?|charged|came|comes|ran
  |grab|grabbed|picked|ordered|went|go|going|stopped|took|dropped|blew|ended|ate|saw|gave|sent|put
  |split|using|tipped|left|made|hit|log|add|record|treated|venmoed|zelled|booked|forgot|met|owes?|remind
  |just|only|even|again|really|very|pretty|kinda|maybe|probably|almost|roughly|exactly|ish|earlier
  |okay|ok|hey|hi|yo|bro|dude|yeah|yes|oh|well|alright|anyway|please|thanks|ugh|honestly|basically|literally
  |finally|already|now|couple|few|bunch|worth|more|much|how|home|called|named|done|lets?|dont|didnt`;

/** A word that no pass has claimed, and that could be part of a name. */
export const isPlain = (word) =>
  word !== undefined && !word.role && (word.proper || word.gap === '-' || !GLUE.test(word.key));

export const isGoods = ({ key }) => GOODS.has(key);

export const isNumber = ({ key }) => /^\d+$/.test(key);

export const isPlural = ({ text }) => /[^su'’]s$/i.test(text) && !/^gas$/i.test(text);

export const isPossessive = ({ text }) => /['’]s$/i.test(text);
