/** Names and counts the things that a receipt charged for. */
import { nameCase } from '@quarterjar/rules/descriptors';
import { sumCents } from '@quarterjar/rules/money';
import { isNameless } from './lines.js';
import { textOf } from './rows.js';
import { letterCount, mendLetters } from './spelling.js';

const UNIT_PRICE = String.raw`\$?\d*[.,]\d{2,3}`;
const SIZE = String.raw`(?:oz|pcs?|pk|pack|piece|ct|lbs?|in|inch|ft|ml|l|up|st|nd|rd|th)\b`;
const WEIGHT = new RegExp(String.raw`[\d.]+ ?(?:lbs?|kg|oz|gal) ?@.*`, 'i');
const LEADING_TAX_FLAG = /^[EF] ?(?=\d )/;
const COUNT_AT_PRICE = new RegExp(
  String.raw`\(?(?<![\d.])(\d{1,3}) ?(?:ea )?(?:@|x|at) ?(?:\d ?(?:/|for) ?)?${UNIT_PRICE}.*`,
  'i',
);

/** "3 @ 16.00", "Fries x2", "Qty 2", "2 Lunch". */
const COUNTS = [
  COUNT_AT_PRICE,
  /(?<=[\sA-Z)])x ?(\d{1,2})$/,
  /\bqty:? ?(\d{1,3})\b/i,
  new RegExp(
    String.raw`^\(?(\d{1,2})(?:\)|\.0{0,2}| ?x\b)? ?(?=[a-z$*+]|(?<= )[\d#])(?!${SIZE})`,
    'i',
  ),
];

/** Stock numbers with their flags, unit prices, tax flags, and marks at either end. */
const CLUTTER = [
  /^(?:[A-Z] )?\d{5,}|\d{6,}(?: ?[A-Z]{1,2}$)?/g,
  new RegExp(String.raw`\s@? ?${UNIT_PRICE}(?: ?(?:ea|each))?\s*$`, 'i'),
  /<[A-Z,]{1,3}>?$|\s[A-Z,]{1,3}>$|\s(?:[TFNX]|F[NT]|[NT]F)$/,
  /^[Iil|] (?=\S{2})|^[^\p{L}\d(#]+|[^\p{L}\d)%"]+$/gu,
];

const FUEL_GRADE = /\b(?:diesel|e-?85|unleaded|premium|supreme|regular|mid-?grade)\b/i;
const FUEL_PUMP = /\bpump|gallons|price ?\/ ?g/i;
const MAX_TAX_RATE = 0.13;

function tidyName(label) {
  const name = CLUTTER.reduce((text, clutter) => text.replace(clutter, ' ').trim(), label);
  return letterCount(name) > 0 ? nameCase(mendLetters(name).replace(/\s+/g, ' ')) : null;
}

function createFuelItem(cents, rows) {
  const grade = FUEL_GRADE.exec(textOf(rows))?.[0];
  return { name: grade ? `Fuel (${nameCase(grade)})` : 'Fuel', price_cents: cents, qty: 1 };
}

function toItem({ line, cents }, rows) {
  if (line.kind === 'fuel') return createFuelItem(cents, rows);
  const label = line.label.replace(WEIGHT, '').replace(LEADING_TAX_FLAG, '').trim();
  const fits = (match) => match && cents % Number(match[1]) === 0;
  const count = COUNTS.map((pattern) => pattern.exec(label)).find(fits);
  const below = rows[line.row + 1]?.text ?? '';
  const countBelow = [isNameless(below) && COUNT_AT_PRICE.exec(below)].find(fits);
  return {
    name: tidyName(label.replace(count?.[0] ?? '', '')) ?? (cents < 0 ? 'Discount' : 'Item'),
    price_cents: cents,
    qty: Number((count ?? countBelow)?.[1] ?? 1),
  };
}

/** A lone charge between subtotal and total, of a tax's size, is the tax however its label read. */
function withTaxNamed(charges, total) {
  const [extra, ...others] = charges.filter(({ isExtra, line }) => isExtra || line.kind === 'tax');
  const isUnnamed =
    others.length === 0 && ['item', 'aside', 'number', 'total'].includes(extra?.line.kind);
  const isTax = isUnnamed && extra.cents > 0 && extra.cents < total * MAX_TAX_RATE;
  return charges.map((charge) => ({
    ...charge,
    kind: isTax && charge === extra ? 'tax' : charge.line.kind,
  }));
}

/** The purchases in their printed order, then one line for all taxes and one for the tip. */
export function listItems({ charges, total }, rows) {
  const named = withTaxNamed(charges, total);
  const summed = (kind, name) => {
    const cents = sumCents(named, (charge) => (charge.kind === kind ? charge.cents : 0));
    return cents === 0 ? [] : [{ name, price_cents: cents, qty: 1 }];
  };
  const purchases = named.filter(
    ({ kind, cents }) => cents !== 0 && !['tax', 'tip'].includes(kind),
  );
  if (purchases.length === 0)
    return total && FUEL_PUMP.test(textOf(rows)) ? [createFuelItem(total, rows)] : [];

  const items = purchases.map((charge) => toItem(charge, rows));
  const pricesIncludeTax = sumCents(purchases, ({ cents }) => cents) === total;
  return pricesIncludeTax ? items : [...items, ...summed('tax', 'Tax'), ...summed('tip', 'Tip')];
}
