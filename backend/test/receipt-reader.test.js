/** The reader on text alone. Each case in receipts/ is a title, the right reading, and a receipt. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { plainDollars, sumCents } from '@quarterjar/rules/money';
import fc from 'fast-check';
import { readReceipt } from '../app/receipts/reader/index.js';
import { DINER, runsOf } from './support/receipts.js';

const today = '2026-10-07';
const read = (text, usualMerchants) => readReceipt(runsOf(text), { today, usualMerchants });

const summary = ({ merchant, date, amount_cents, items }) =>
  [
    merchant ?? '-',
    date ?? '-',
    amount_cents ? plainDollars(amount_cents) : '-',
    ...items.map(
      ({ qty, name, price_cents }) =>
        `${qty > 1 ? `${qty} x ` : ''}${name} ${plainDollars(price_cents)}`,
    ),
  ].join(' | ');

for (const file of ['restaurants.txt', 'stores.txt']) {
  const cases = await readFile(new URL(`receipts/${file}`, import.meta.url), 'utf8');
  for (const text of cases.split(/^=== /m).slice(1)) {
    const [title, expected, ...rows] = text.split('\n');
    test(title, () => assert.equal(`=> ${summary(read(rows.join('\n')))}`, expected));
  }
}

test('a receipt that adds up raises no doubt, and one that does not says where', () => {
  assert.deepEqual(read(DINER).doubts, []);
  assert.deepEqual(read(DINER.replace('5.25', '')).doubts, ['items']);
  assert.deepEqual(read('Total      12.00').doubts, ['merchant', 'amount_cents', 'date', 'items']);
});

test('arithmetic mends a digit only where the OCR was unsure of it', () => {
  const misread = (confidence) =>
    runsOf(DINER).map((run) => (run.text === '3.75' ? { ...run, text: '8.75', confidence } : run));
  assert.equal(readReceipt(misread(0.85), { today }).items[2].price_cents, 3_75);
  assert.equal(readReceipt(misread(1), { today }).items[2].price_cents, 8_75);
});

test('prices stay with their names when a fold lifts or drops their column', () => {
  for (const shift of [-20, 20]) {
    const runs = runsOf(DINER).map((run) =>
      /\.\d\d$/.test(run.text) ? { ...run, middles: run.middles.map((y) => y + shift) } : run,
    );
    assert.equal(summary(readReceipt(runs, { today })), summary(read(DINER)));
  }
});

test('a misread name takes the spelling that the student already uses', () => {
  const misread = DINER.replace('Blue Door Diner', 'BLUE DDOR DIMER');
  assert.equal(read(misread, ['Blue Bottle', 'Blue Door Diner']).merchant, 'Blue Door Diner');
});

test('a date in the future, or one that never was, is left out', () => {
  for (const date of ['10/08/2026', '02/30/2026']) {
    assert.equal(read(DINER.replace('10/06/2026', date)).date, null);
  }
});

for (const dateText of [
  'Date:24-Sep-26',
  '24-09-2026',
  'SEP 24 20:49:53 2026',
  'Lane 2009/24/26',
  'Date: 09 24/26',
  'Sep 24.261037 AM',
]) {
  test(`"${dateText}" parses as September 24`, () => {
    assert.equal(read(DINER.replace('10/06/2026', dateText)).date, '2026-09-24');
  });
}

test('a package count before a price is not a date', () => {
  assert.equal(read('SWABS 80CT     1.25\nTotal          1.25').date, null);
});

test('text that is no receipt gives an empty reading', () => {
  for (const text of ['', 'Lost cat\nSince 10/01/2026\nCall 530 555 0134\nReward $50']) {
    assert.equal(summary(read(text)), '- | - | -');
    assert.deepEqual(read(text).doubts, []);
  }
});

test('any well-printed bill comes back with its own prices and total', () => {
  const price = fc.oneof(fc.integer({ min: 1, max: 300_00 }), fc.constantFrom(2_00, 4_00, 6_00));
  const bills = [fc.array(price, { minLength: 1, maxLength: 25 }), fc.boolean()];
  const property = fc.property(...bills, (prices, hasSubtotal) => {
    const subtotal = sumCents(prices);
    const tax = Math.ceil(subtotal * 0.0825);
    const rows = [
      ...prices.map((cents) => ['Noodles', cents]),
      ...(hasSubtotal ? [['Subtotal', subtotal]] : []),
      ['Tax', tax],
      ['Total', subtotal + tax],
    ].map(([label, cents]) => label.padEnd(20) + plainDollars(cents).padStart(8));

    const { amount_cents, items } = read(rows.join('\n'));
    assert.equal(amount_cents, subtotal + tax);
    assert.deepEqual(
      items.map((item) => item.price_cents),
      [...prices, tax],
    );
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
});

test('any jumble of receipt words is read without failing, into whole cents', () => {
  const word = fc.constantFrom(
    ...DINER.split(/\s+/),
    ...'$ - ( ) @ % . x 0 1,204.50 S.OO 学'.split(' '),
    '  ',
    '\n',
    '\n',
  );
  const property = fc.property(fc.array(word, { maxLength: 80, size: 'max' }), (words) => {
    const { amount_cents, items } = read(words.join(' '));
    assert.ok(
      [amount_cents ?? 0, ...items.map((item) => item.price_cents)].every(Number.isInteger),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
