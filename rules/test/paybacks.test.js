import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../days.js';
import { sumCents } from '../money.js';
import { suggestedPaybacks } from '../payback-suggestions.js';
import { owedToYou, spreadPayment } from '../paybacks.js';
import { dividePurchase } from '../splits.js';
import { weekFigures } from '../week.js';
import { aBook, aPayback, aRow, aSplit, TODAY } from './support/records.js';

const SEEDED = { seed: 2027 };

function divided(total, ...amounts) {
  const { ownCents, friendCents } = dividePurchase(
    total,
    amounts.map((amount_cents) => ({ amount_cents })),
  );
  return [ownCents, ...friendCents];
}

test('a purchase divides evenly, by amount, or both', () => {
  assert.deepEqual(divided(10_00, null, null), [3_34, 3_33, 3_33]);
  assert.deepEqual(divided(10_01, null, null), [3_34, 3_34, 3_33]);
  assert.deepEqual(divided(54_00, 20_00, 34_00), [0, 20_00, 34_00]);
  assert.deepEqual(divided(54_01, 20_00, null), [17_01, 20_00, 17_00]);
  assert.deepEqual(divided(10_00, 20_00, 40_00), [1, 3_33, 6_66]);
});

test('even shares add up to the purchase and differ by a cent at most', () => {
  const totals = fc.integer({ min: 1, max: 100_000_00 });
  fc.assert(
    fc.property(totals, fc.integer({ min: 1, max: 20 }), (total, friends) => {
      const parts = divided(total, ...Array(friends).fill(null));
      assert.equal(sumCents(parts), total);
      assert.ok(parts.every((part) => [0, 1].includes(parts[0] - part)));
    }),
    SEEDED,
  );
});

test('a write-off counts in the week of the purchase', () => {
  const lastWeek = addDays(TODAY, -7);
  const split = aSplit(aRow(54_00, { date: lastWeek }), { Maya: null, Sam: null });
  const book = aBook([split.purchase], {
    splits: [split],
    paybacks: [aPayback(split, 0, 10_00), aPayback(split, 0, 8_00, { kind: 'write_off' })],
  });
  assert.equal(weekFigures(book, lastWeek).spentCents, 26_00);
  assert.equal(weekFigures(book, TODAY).spentCents, 0);
  assert.deepEqual(
    owedToYou(book).friends.map((friend) => friend.name),
    ['Sam'],
  );
});

test('a payment goes to the debt of that amount, or else to the oldest first', () => {
  const splits = [
    aSplit(aRow(20_00), { Maya: 7_00 }),
    aSplit(aRow(40_00, { date: '2026-03-01' }), { 'maya ': 18_00 }),
  ];
  const [maya, ...others] = owedToYou(aBook([], { splits })).friends;
  const spread = (cents) =>
    spreadPayment(maya.debts, cents).map((part) => [part.split_id, part.amount_cents]);
  const [newer, older] = splits.map((split) => split.id);

  assert.deepEqual([maya.name, maya.owedCents, others], ['Maya', 25_00, []]);
  assert.deepEqual(spread(7_00), [[newer, 7_00]]);
  assert.deepEqual(spread(5_00), [[older, 5_00]]);
  assert.deepEqual(spread(30_00), [
    [older, 18_00],
    [newer, 7_00],
  ]);
});

const dinner = aSplit(aRow(90_00), { Maya: 18_00, 'Sam L.': 18_00, Roomie: 12_34 });

const suggestionsFor = (rows, records) =>
  suggestedPaybacks(aBook([dinner.purchase, ...rows], { splits: [dinner], ...records }));

for (const [merchant, cents, expected, fields] of [
  ['Zelle from Maya Chen', 18_00, ['Maya']],
  ['Zelle from Maya Chen', 5_00, ['Maya']],
  ['Venmo From Maya', 5_00, ['Maya']],
  ['venmo from 💜maya', 5_00, ['Maya']],
  ['Zelle from Maya Chen', 20_00, ['Maya']],
  ['Zelle from Maya Chen', 450_00, undefined],
  ['Zelle from Maya Chen', 18_00, undefined, { date: '2026-12-20' }],
  ['Zelle from Maya Chen', 18_00, undefined, { currency: 'EUR' }],
  ['Zelle to Maya Chen', -18_00, undefined],
  ['Cash App from Samuel Lee', 18_00, ['Sam L.']],
  ['Cash App from Sam Park', 18_00, undefined],
  ['Zelle from Ana Ruiz', 12_34, ['Roomie']],
  ['Venmo', 18_00, ['Maya', 'Sam L.']],
  ['Venmo', 13_00, ['Roomie']],
  ['Venmo', 5_00, undefined],
  ['Target', 18_00, undefined],
]) {
  test(`${merchant}, ${cents}¢ ${JSON.stringify(fields ?? {})} suggests ${expected ?? 'nobody'}`, () => {
    const [suggestion] = suggestionsFor([aRow(-cents, { merchant, ...fields })]);
    assert.deepEqual(
      suggestion?.payers.map((payer) => payer.name),
      expected,
    );
  });
}

test('a row that was accepted or declined is not suggested again, nor is its twin', () => {
  const bankRow = aRow(-18_00, { merchant: 'Venmo' });
  const entry = aRow(-18_00, { merchant: 'Venmo', duplicate_of: bankRow.id });
  const accepting = (row) => ({
    paybacks: [aPayback(dinner, 0, 18_00, { kind: 'transfer', transaction_id: row.id })],
  });

  assert.deepEqual(
    suggestionsFor([entry, bankRow]).map(({ row }) => row),
    [bankRow],
  );
  assert.deepEqual(suggestionsFor([entry, bankRow], accepting(bankRow)), []);
  assert.deepEqual(suggestionsFor([entry, bankRow], accepting(entry)), []);
  assert.deepEqual(
    suggestionsFor([bankRow], { splits: [{ ...dinner, declined_ids: [bankRow.id] }] }),
    [],
  );
});

test('a row that repeats a payment recorded by hand is offered as that payment', () => {
  const paybacks = [aPayback(dinner, 0, 18_00)];
  const row = aRow(-18_00, { merchant: 'Zelle from Maya Chen', date: addDays(TODAY, 2) });
  const [{ payers, recorded }] = suggestionsFor([row], { paybacks });
  assert.deepEqual([payers, recorded.paybacks], [[], paybacks]);
});
