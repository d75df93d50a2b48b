import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATEGORIES } from '../categories.js';
import { entryForm, itemsMismatch, toFields, withCategory, withDirection } from '../entry-form.js';
import { MAX_AMOUNT_CENTS } from '../money.js';
import { usualPurchases } from '../usuals.js';
import { aRow, TODAY } from './support/records.js';

test('a transaction goes through the editor’s fields unchanged', () => {
  const cents = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
  const property = fc.property(
    cents.filter(Boolean),
    cents,
    fc.constantFrom(...CATEGORIES),
    (amount, price, category) => {
      const items = [{ name: 'Latte', price_cents: price, qty: 2 }];
      const entry = {
        merchant: 'Café',
        amount_cents: amount,
        date: TODAY,
        category,
        note: '',
        items,
      };
      assert.deepEqual(entryForm(TODAY).parse(toFields(entry, TODAY)), entry);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('items warn from six cents off, and never when none has a price', () => {
  const mismatch = (...prices) =>
    itemsMismatch({ amount_cents: '10', items: prices.map((price_cents) => ({ price_cents })) });
  assert.equal(mismatch('9.95'), null);
  assert.equal(mismatch('12', '-$2'), null);
  assert.equal(mismatch('', ''), null);
  assert.deepEqual(mismatch('10.06'), { totalCents: 10_06, gapCents: 6 });
});

test('the direction and the category never contradict each other', () => {
  assert.equal(withCategory({ direction: 'spent' }, 'income').direction, 'received');
  assert.equal(withCategory({ direction: 'refund' }, 'food').direction, 'refund');
  assert.equal(withDirection({ category: 'food' }, 'received').category, 'income');
  assert.equal(withDirection({ category: 'income' }, 'spent').category, null);
  assert.deepEqual(withDirection({ category: 'transfer' }, 'received'), { direction: 'received' });
});

test('usuals are recent repeats that the student logged, one for each merchant', () => {
  const times = (count, cents, fields) => Array.from({ length: count }, () => aRow(cents, fields));
  const transactions = [
    ...times(2, 2_75, { merchant: 'Laundry' }),
    ...times(3, 4_50, { merchant: 'Café' }),
    ...times(2, 5_00, { merchant: 'cafe' }),
    ...times(1, 9_00, { merchant: 'Once' }),
    ...times(4, 5_99, { merchant: 'Spotify', source: 'bank' }),
    ...times(4, 3_00, { merchant: 'Last summer', date: '2026-08-01' }),
  ];
  const usuals = usualPurchases({ transactions }, TODAY);
  assert.deepEqual(
    usuals.map((row) => [row.merchant, row.amount_cents]),
    [
      ['Café', 4_50],
      ['Laundry', 2_75],
    ],
  );
});
