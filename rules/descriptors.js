/**
 * Makes a name out of a bank's descriptor. A descriptor runs: the bank's own wording, a card
 * processor's mark, the merchant, then references and a place. Only the third part is kept.
 */
import { capitalize } from './text.js';

const anyOf = (words) =>
  `(?:${words
    .trim()
    .split(/\s*,\s*/)
    .join('|')})`;

const BANK_WORDING = anyOf(`
  (?:recurring )?(?:purchase|payment|purchase return|money transfer) authorized on,
  (?:visa |checking )?(?:debit |check |chk )?card (?:purchase|transaction|adjustment)(?: with pin| at)?,
  (?:debit|check) card (?:payment|credit), bill pay, \\(credit\\),
  (?:visa )?(?:debit|check|chk) ?card, (?:visa )?dda (?:pur|purchase), dbt (?:crd|purchase),
  (?:pos|ach|ccd|ckcd|pin|mobile|recurring|preauthorized|electronic|external|visa) (?:debit|purchase|withdrawal),
  (?:pos|ach) (?:payment|deposit|credit|adjustment|hold), point of sale, (?:pin )?pos(?: pin)?, nnt, pending,
  business to business ach, purchase, withdrawal, debit, recurring, signature
`);
const NUMBER = String.raw`(?:[#*\dX]{4,}|XXX|[\dX]{2,4}(?:[/-][\dX]{2,})+)`;
const PREAMBLE = new RegExp(`^(?:(?:${BANK_WORDING}|${NUMBER})[\\s:,/-]+)+`, 'i');

const PROCESSOR =
  /^(?:(?:[a-z]{2,3}|paypal|google|clover|sumup) ?\* ?(?=\S*[a-z])(?!\d\S*\d{3})|paypal inst xfer |sp )/i;

/** Names that descriptors abbreviate, or that capitals alone would not restore. */
const BRANDS = [
  [/^(?:amzn|amazon) ?prime/i, 'Amazon Prime'],
  [/^(?:amzn|amazon(?:\.com| mk| mar))/i, 'Amazon'],
  [/^(?:apl ?\*|apple\.com|itunes)/i, 'Apple'],
  [/^at&?t\b/i, 'AT&T'],
  [/^cvs\b/i, 'CVS'],
  [/^(?:dd ?\*? ?)?doordash/i, 'DoorDash'],
  [/^paypal\b(?! ?\*| inst)/i, 'PayPal'],
  [/^mcdonald/i, "McDonald's"],
  [/^uber[ *]*eats/i, 'Uber Eats'],
  [/^ube?r[ *]+(?:trip|pending)/i, 'Uber'],
  [/^(?:wal-?mart|wm superc)/i, 'Walmart'],
  [/^wholefds/i, 'Whole Foods'],
];

/** Each of these marks where the name has ended. */
const TAILS = [
  /\s?[*;#%]| [/-] /,
  /\s(?:(?:ppd|web|ccd|co) id|des|id|indn|type|via|ref|conf|confirmation|seq|trn)\s?[:#]/i,
  /\s(?:ppd|ccd|dda|ach|pos|for a transaction)\b|\s?debit card purchase/i,
  // A word with a number in it, which some banks mask with Xs.
  /\s\S*(?:\d{3}|\d[/:-]\d|XX)|(?<=[^\s\dX])(?:\d{3}|X{4})/,
  /\s(?:https?|www\.|\S+\.(?:com?|net|org)\b)/i,
];

const STATE = anyOf(`
  AK,AL,AR,AZ,CA,CT,DC,DE,FL,GA,HI,IA,IL,KS,KY,MA,MD,MN,MO,MS,MT,NC,ND,NE,NH,NJ,NM,NV,NY,OH,OR,
  PA,RI,SC,SD,TN,TX,UT,VA,VT,WA,WI,WV,WY
`); // CO, ID, IN, LA, ME, MI and OK end too many names to be read as states.
const matchTitleOrUpperCase = (words) => anyOf(`${words},${words.toUpperCase()}`);
const CITY_PREFIX = matchTitleOrUpperCase('San,Santa,Los,Las,La,El,New,Isla,Palo,Long,West,Fort');
const BUSINESS_TYPE = matchTitleOrUpperCase(
  'Cafe,Coffee,Market,Store,Shop,Grill,Pizza,Deli,Barber',
);
const CITY = `(?:${CITY_PREFIX} )?(?!${BUSINESS_TYPE}\\b)\\S{3,}`;
// A city or state that follows "of" is part of the name, as in "CITY OF DAVIS CA".
const NOT_AFTER_OF = `(?<! (?:OF|[Oo]f)(?: ${CITY_PREFIX})?)`;
const PLACE = new RegExp(`${NOT_AFTER_OF}(?: ${CITY})?,? ${STATE}(?: ?USA?)?$`);

/** Words that only led up to the part that was cut off. */
const DANGLING =
  /(?: (?:on|of|from|for|for a|ending in|date|(?<!(?:credit|gift|apple) )card:?|store \d+))+$/i;

const ENDING = /(?:\.(?:com?|net|org)\b.*|,? (?:inc|llc|ltd|corp)\b\.?)?[\s.,:/&-]*$/i;

const INITIALS = /^(?:[^AEIOUY]+|AMC|ATM|IRS|UPS|USPS|USA?|AAA|REI|BART|(?:AS)?UC[A-Z]{0,2})$/;
const ABBREVIATION = /^(?:ST|DR|MRS?|MT|RD)$/;

/** "TRADER JOE'S" becomes "Trader Joe's". A name that has both cases keeps its own. */
export function nameCase(name) {
  if (/\p{Ll}/u.test(name) && /\p{Lu}/u.test(name)) return name;
  return name
    .toUpperCase()
    .replace(/[\p{L}\d'’]+/gu, (word) =>
      INITIALS.test(word) && !ABBREVIATION.test(word) ? word : capitalize(word.toLowerCase()),
    )
    .replace(/ (?:Of|And|The|To|For|From|On|At)(?= )/g, (word) => word.toLowerCase());
}

/** The text up to its first reference, number or address. */
export function withoutTail(text) {
  const ends = TAILS.map((tail) => text.search(tail)).filter((index) => index > 0);
  const head = ends.length > 0 ? text.slice(0, Math.min(...ends)).replace(DANGLING, '') : text;
  return head.trim().replace(PLACE, '').replace(ENDING, '');
}

const MAX_DESCRIPTOR_LENGTH = 300;

export const tidyDescriptor = (descriptor) =>
  descriptor
    .slice(0, MAX_DESCRIPTOR_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A state code, preposition or bank abbreviation that identifies nothing on its own. */
const FRAGMENT = new RegExp(`^(?:${STATE}|from|to|aut|wt)$`, 'i');

/** Removes every word of `text` that contains a digit or a masked number. */
const removeReferences = (text) =>
  text
    .split(' ')
    .filter((word) => !/\d|XX|#/.test(word))
    .join(' ');

/** "SQ *CAMPUS CAFE DAVIS CA" becomes "Campus Cafe". */
export function readableMerchant(descriptor) {
  const whole = tidyDescriptor(descriptor);
  const text = whole.replace(/^.*merchant name: /i, '').replace(PREAMBLE, '');
  const merchant = text.replace(PROCESSOR, '');
  const brand = BRANDS.find(([pattern]) => pattern.test(text) || pattern.test(merchant));
  if (brand) return brand[1];

  const name = withoutTail(merchant);
  return nameCase((FRAGMENT.test(name) ? removeReferences(whole) : name) || whole);
}
