/** Turns rows into the lines that carry money: `{row, label, kind, readings}`. */
import { findAmounts } from './amounts.js';
import { kindOf, wordsOf } from './labels.js';
import { letterCount } from './spelling.js';

/** "2 @ 1.99", "1.32 lb @ 0.99/lb", "3 AT 1 FOR 0.50": a row that only works out a price. */
const RATE_WORDS = /\b(?:at|for|x|ea|each|lbs?|oz|kg|gal|wt|qty)\b/g;
const TIP_PERCENT = /(?<![\d.])(?:1[0-9]|2[0-5]|30)(?:\.0+)? ?%/;
const TIP_ADVICE = /suggest|guide|recommend|convenience(?! ?fee)/i;

/** In "Subtotal 21.98 Tax 1.70" the row's amount is the tax. */
const SUBTOTAL_BEFORE_TAX = /^sub.*\.\d\d (?=[ti]ax)/i;
const SEAT_HEADING = /^\W*(?:seat|guest) ?#?\d+\W*$/i;
const SUMMARY_KINDS = ['subtotal', 'tax', 'total'];

export const isNameless = (label) => letterCount(wordsOf(label).replace(RATE_WORDS, '')) < 2;

function signed({ readings, hasMinus }, kind) {
  const flipped = (extra) =>
    readings.map(({ cents, cost }) => ({ cents: -cents, cost: cost + extra }));
  const kept = (extra) => readings.map(({ cents, cost }) => ({ cents, cost: cost + extra }));
  if (['payment', 'cash', 'change'].includes(kind)) return readings;
  // A pen's tick looks like a minus, and a "promo" can be something bought.
  if (hasMinus) return [...flipped(0), ...kept(0.3)];
  if (kind === 'discount') return [...flipped(0), ...kept(1)];
  return kind === 'item' ? [...readings, flipped(3)[0]] : readings;
}

function toLine(rows, amounts, row) {
  const amount = amounts[row];
  const isUnderName = isNameless(amount.label) && row > 0 && !(amounts[row - 1]?.damage < 0.5);
  const label = isUnderName ? `${rows[row - 1].text} ${amount.label}` : amount.label;
  const kind = kindOf(label.replace(SUBTOTAL_BEFORE_TAX, ''));
  return {
    ...amount,
    row,
    label,
    kind,
    isBare: isNameless(amount.label),
    readings: signed(amount, kind),
  };
}

/** A figure that is probably no charge: a price in brackets, or one outside the column of prices. */
function isAside(line, index, lines, rows) {
  const others = [lines[index - 1], lines[index + 1]].filter(Boolean);
  const indent = Math.max(...others.map((other) => other.right)) - line.right;
  return (
    line.inBrackets ||
    line.isUnitPrice ||
    /@$/.test(line.label) ||
    indent > 3 * rows[line.row].height
  );
}

/** The kind of `lines[index]`, corrected by the adjacent lines. */
function resolveKind(index, lines, rows) {
  const line = lines[index];
  // A discount printed under a regular price is already included in the item's price.
  if (line.kind === 'discount' && /price/i.test(lines[index - 1]?.label)) return 'aside';
  // A service charge inside the subtotal is a taxable fee, not a tip.
  const isServiceCharge = line.kind === 'tip' && /charge|chr?g/i.test(line.label);
  if (isServiceCharge && lines[index + 1]?.kind === 'subtotal') return 'fee';
  if (line.kind !== 'item') return line.kind;
  if (line.damage > 0.5) return 'number';
  return isAside(line, index, lines, rows) ? 'aside' : 'item';
}

/** "18%: 4.40" under the total is advice. A lone percentage is a tip that was charged. */
function withoutSuggestedTips(lines, rows) {
  const firstTotal = lines.findIndex(({ kind }) => ['subtotal', 'total', 'due'].includes(kind));
  const offers = lines.filter(
    ({ row, kind }, index) =>
      firstTotal >= 0 &&
      index > firstTotal &&
      !['tax', 'discount'].includes(kind) &&
      TIP_PERCENT.test(rows[row].text),
  );
  const isAdvice = (offer) =>
    offers.some((other) => other !== offer && Math.abs(other.row - offer.row) <= 2) ||
    TIP_ADVICE.test(rows[offer.row].text);
  return lines.filter((line) => !(offers.includes(line) && isAdvice(line)));
}

/** A split check has a summary for each seat and then one for the table. Only the last is kept. */
function removeSeatSummaries(lines, rows) {
  const seatCount = rows.filter(({ text }) => SEAT_HEADING.test(text)).length;
  const subtotals = lines.filter(({ kind }) => kind === 'subtotal');
  if (seatCount < 2 || subtotals.length <= seatCount) return lines;
  return lines.filter(
    ({ row, kind }) => row >= subtotals.at(-1).row || !SUMMARY_KINDS.includes(kind),
  );
}

/** Cash handed over, less the change, is one more statement of the total. */
function settleChange(line, index, lines) {
  if (line.kind !== 'change') return line;
  const tendered = lines[index - 1];
  if (!['cash', 'payment'].includes(tendered?.kind)) return [];
  const cents = tendered.readings[0].cents - line.readings[0].cents;
  return { ...line, kind: 'payment', readings: [{ cents, cost: 0 }] };
}

export function findLines(rows) {
  const amounts = findAmounts(rows);
  const lines = amounts
    .flatMap((amount, row) => (amount ? toLine(rows, amounts, row) : []))
    .map((line, index, all) => ({ ...line, kind: resolveKind(index, all, rows) }))
    .flatMap(settleChange)
    .filter((line) => line.readings[0].cents !== 0);
  return withoutSuggestedTips(removeSeatSummaries(lines, rows), rows);
}
