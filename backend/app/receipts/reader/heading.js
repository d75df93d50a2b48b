/** The names that a receipt offers for its merchant, scored by where and how they are printed. */
import { withoutTail } from '@quarterjar/rules/descriptors';
import { median } from '@quarterjar/rules/lists';
import { foldText, merchantKey } from '@quarterjar/rules/text';
import { VENUES } from '../../capture/shops.js';
import { listOf } from '../../capture/word-lists.js';
import { isAddress, PHONE, withoutTown } from './addresses.js';
import { letterCount, mendLetters } from './spelling.js';

const MAX_HEADING_ROWS = 16;

const anyWordOf = (list) => new RegExp(`\\b(?:${listOf(list).join('|')})(?![a-z])`, 'i');

/** Words of the till and of advertising. No shop is named with the first, and few with the second. */
const NEVER_IN_A_NAME = anyWordOf(`server, cashier, tbl, guests?, chk, ticket, receipt, invoice,
  customer, copy, reprint, duplicate, register, trans, transaction, terminal, manager, mgr, tel,
  phone, fax, dine ?in, ^take ?out, ^carry ?out, ^to ?go, for here, pick ?up, drive ?thru, delivery,
  qty, item, survey, feedback, chance, please, thanks?, welcome, hours, visit, code, member, rewards,
  approved, purchase, credit, debit, visa, sale, ^bill$, ^(?:store|table|order|check|date|time|pump)`);
const SELDOM_IN_A_NAME = anyWordOf(
  'table, check, order, time, total, win, your?, our, us, we, open, free, here',
);

const WEB = /www|\.(?:com|net|org)|@\w|http/i;
const GREETING =
  /(?:welc\w{3} ?to|thank.{0,12}(?:choosing|visiting|(?:shopping|dining|eating|stopping)(?: ?(?:at|with|by))?|coming ?to))\s*(.*)/i;

const namesVenue = (name) =>
  foldText(name)
    .split(' ')
    .some((word) => VENUES.has(word));

const GENERIC_WORDS =
  listOf(`and, american, asian, chinese, french, greek, indian, italian, japanese,
  korean, mediterranean, mexican, thai, vietnamese, seafood, sushi, steak, family, cuisine, food,
  grille, house, burgers, hamburgers, pizza, bbq, coffee`);
const GENERIC_NAME = new RegExp(`^(?:${[...VENUES.keys(), ...GENERIC_WORDS].join('|')})+$`);

/** Whether `name` is only a type of business, like "Mexican Restaurant". Spaces are ignored. */
const isGenericName = (name) => GENERIC_NAME.test(merchantKey(name));

/** A text as a name, without its store number or "LLC". Null when it cannot be one. */
function asName(text) {
  const head = withoutTail(mendLetters(text).replace(/^[^\p{L}\d]+/u, ''));
  const name = head
    .replace(/(?:LLC| check| receipt?|[^\p{L}\d.')])+$/iu, '')
    .replace(/ ?' ?(?=s\b)/i, "'");
  const isWordy = letterCount(name) >= Math.max(3, name.length / 2);
  return isWordy && !NEVER_IN_A_NAME.test(name) && !name.includes(':') ? name : null;
}

/** Handwriting and things behind the receipt read poorly, or lie askew or off to one side. */
function strayness({ confidence, slope, left, right }, page) {
  const offCentre = Math.max(0, left - page.centre, page.centre - right) / page.lineHeight;
  const askew = Math.max(0, Math.abs(slope) - 0.1);
  return 12 * Math.max(0, 0.95 - confidence) + 10 * askew + Math.min(offCentre, 1.5);
}

const scoreOfPrint = (row, page) =>
  2 * Math.min(row.height / page.lineHeight, 2) -
  Math.min(...row.runs.map((run) => strayness(run, page)));

const scoreOfWording = (name, row) =>
  (namesVenue(name) ? 1 : 0) -
  (isGenericName(name) ? 3 : 0) -
  (SELDOM_IN_A_NAME.test(name) ? 3 : 0) -
  (letterCount(name) < 5 ? 1 : 0) -
  (/\d[:/]\d\d|^\(/.test(row.text) ? 2 : 0);

/** A name comes first, and just above the address. */
function scoreOfPlace(index, contactRow, names) {
  const earlier = names.slice(0, index).filter(Boolean).length;
  // Some fuel pumps print the street first and the name under it.
  if (contactRow === 0 && index === 1) return 0;
  const rowsToContact = contactRow < 0 ? Infinity : contactRow - index;
  return (rowsToContact < 0 ? -2.5 : rowsToContact <= 3 ? 2 : 0.5) - 0.8 * Math.min(earlier, 3);
}

/** OCR often reads one word of a logo, above the full name in plain text. */
function isLogoFragment(name, namesBelow) {
  if (!name || name.includes(' ')) return false;
  const word = foldText(name);
  return namesBelow.some((other) => other && foldText(other).split(' ').slice(1).includes(word));
}

function headingNames(heading, page) {
  const contactRow = heading.findIndex(
    (row, index) => isAddress(row, index, heading) || PHONE.test(row.text),
  );
  const names = heading
    .map((row, index) =>
      isAddress(row, index, heading) || WEB.test(row.text) ? null : asName(row.text),
    )
    .map((name, index, all) =>
      isLogoFragment(name, all.slice(index + 1, Math.max(0, contactRow))) ? null : name,
    );

  return heading.flatMap((row, index) => {
    if (!names[index]) return [];
    const offer = (text, extra = 0) => {
      const name = withoutTown(text, heading);
      return {
        name,
        score:
          scoreOfPrint(row, page) +
          scoreOfWording(name, row) +
          scoreOfPlace(index, contactRow, names) +
          extra,
      };
    };
    const below = names[index + 1];
    if (!below) return offer(names[index]);

    // A name may take two rows, as "Luigi's" over "Restaurant" surely does.
    const both = `${mendLetters(row.text)} ${below}`;
    const runsOn = /^the$|(?:&|\band|\bof)$/i.test(row.text) || isGenericName(below);
    return runsOn ? offer(both) : [offer(names[index]), offer(both, -2.5)];
  });
}

const greetedNames = (rows) =>
  rows.flatMap(({ text }, index) => {
    const greeted = GREETING.exec(text)?.[1];
    if (greeted === undefined) return [];
    const isCutOff = !greeted && /(?:to|at|choosing)$/i.test(text);
    const [sentence] = (isCutOff ? (rows[index + 1]?.text ?? '') : greeted).split(/!|\.\s|^\./);
    const name = asName(sentence);
    return name && !/^(?:with|us\b|our\b|today|again|here)/i.test(name) ? { name, score: 5 } : [];
  });

/** `[{name, score}]`, from the rows above the first price and from greetings anywhere. */
export function offeredNames(rows, firstPricedRow) {
  const page = {
    lineHeight: median(rows.map((row) => row.height)),
    centre: median(rows.map(({ runs }) => (runs[0].left + runs.at(-1).right) / 2)),
  };
  const heading = rows.slice(0, Math.min(firstPricedRow, MAX_HEADING_ROWS));
  return [...headingNames(heading, page), ...greetedNames(rows)];
}
