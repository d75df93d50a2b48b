import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatMoney,
  formatShortMoney,
  MAX_AMOUNT_CENTS,
  parseDollars,
  plainDollars,
  sumCents,
} from '../money.js';

test('amounts are read as people type them', () => {
  const typed = {
    '$1,200': 1200_00,
    '.5': 50,
    ' 19.99 ': 19_99,
    '4.': 4_00,
    '$ 4.50': 4_50,
    '＄４．５０': 4_50,
    '7$': 7_00,
    '007': 7_00,
  };
  for (const [text, cents] of Object.entries(typed))
    assert.deepEqual(parseDollars(text), { cents });
});

test('an unclear amount gets a message that names the cause', () => {
  const causes = {
    '1.204,50': /period/,
    '1.200,50': /period/,
    '1.200': /two digits/,
    4.505: /two digits/,
    '-4': /minus/,
    '': /Enter/,
    '.': /Enter/,
    '1e3': /Enter/,
    '4 50': /Enter/,
    '12,3456': /Enter/,
  };
  for (const [text, cause] of Object.entries(causes))
    assert.match(parseDollars(text).problem, cause);
  assert.match(parseDollars('9'.repeat(30)).problem, /too large/);
});

test('money is written with its sign, commas and currency', () => {
  assert.deepEqual(
    [1204_50, -4_50, 5].map((cents) => formatMoney(cents)),
    ['$1,204.50', '-$4.50', '$0.05'],
  );
  assert.deepEqual([25_00, 25_10].map(formatShortMoney), ['$25', '$25.10']);
  assert.equal(formatMoney(12_00, 'EUR'), '12.00 EUR');
});

test('a fraction of a cent throws', () => {
  assert.throws(() => formatMoney(19.99 * 100), RangeError);
  assert.throws(() => sumCents([1, 0.5]), RangeError);
});

test('every way of writing an amount reads back to the same cents', () => {
  const property = fc.property(fc.nat(MAX_AMOUNT_CENTS), (cents) => {
    for (const write of [plainDollars, formatMoney, formatShortMoney])
      assert.deepEqual(parseDollars(write(cents)), { cents });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a comma before one or two final digits is a decimal separator', () => {
  assert.deepEqual(['4,50', '4,5', ',99'].map(parseDollars), [
    { cents: 4_50 },
    { cents: 4_50 },
    { cents: 99 },
  ]);
});
