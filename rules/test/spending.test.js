/** The one rule for spending, on generated books. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATEGORIES } from '../categories.js';
import { addDays, isWithin, weekOf } from '../days.js';
import { sumCents } from '../money.js';
import { friendsIn } from '../paybacks.js';
import { SPENDING_KINDS, spendingRows, totalSpent } from '../spending.js';
import { weekFigures } from '../week.js';
import { aBook, aPayback, aRow, aSplit, TODAY } from './support/records.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 });

const cents = fc.integer({ min: 1, max: 200_00 });
const date = fc.integer({ min: -17, max: 3 }).map((days) => addDays(TODAY, days));
const category = fc.constantFrom(...CATEGORIES);

/** A split dinner whose friends pay in every way, by any amount: too little, enough or too much. */
const dinner = fc.record({
  total: cents,
  date,
  shares: fc.array(fc.option(cents, { freq: 2 }), { minLength: 1, maxLength: 5 }),
  payments: fc.array(
    fc.record({
      who: fc.nat(),
      amount: fc.integer({ min: 1, max: 40_00 }),
      kind: fc.constantFrom('cash', 'transfer', 'write_off'),
      arrival: fc.record({ date, category }),
    }),
    { maxLength: 6 },
  ),
});

const splitBook = fc.array(dinner, { minLength: 1, maxLength: 6 }).map((dinners) => {
  const book = aBook([], { splits: [], paybacks: [] });
  for (const { total, date, shares, payments } of dinners) {
    const split = aSplit(aRow(total, { date }), { ...shares });
    book.transactions.push(split.purchase);
    book.splits.push(split);
    for (const { who, amount, kind, arrival } of payments) {
      const row = kind === 'transfer' ? aRow(-amount, arrival) : null;
      if (row) book.transactions.push(row);
      book.paybacks.push(
        aPayback(split, who % shares.length, amount, { kind, transaction_id: row?.id }),
      );
    }
  }
  return book;
});

test('with no splits, bills or meal plan, week spend is the plain sum of posted spending', () => {
  const row = fc
    .record({
      amount: cents,
      sign: fc.constantFrom(1, 1, -1),
      date,
      category,
      pending: fc.boolean(),
    })
    .map(({ amount, sign, ...fields }) => aRow(sign * amount, fields));
  const unused = Object.fromEntries(SPENDING_KINDS.map((kind) => [kind, []]));

  holds(fc.array(row, { maxLength: 40, size: 'max' }), (rows) => {
    let expected = 0;
    for (const { amount_cents, date, category, pending } of rows) {
      const thisWeek = date >= '2027-01-04' && date <= '2027-01-10';
      if (thisWeek && !pending && !['income', 'transfer'].includes(category))
        expected += amount_cents;
    }
    const { spentCents, leftCents, keptOutCents } = weekFigures(aBook(rows, unused), TODAY);
    assert.deepEqual([spentCents, leftCents, keptOutCents], [expected, 100_00 - expected, 0]);
  });
});

test('every cent of a split purchase is spent, paid back or still owed, once', () => {
  holds(splitBook, (book) => {
    const debts = friendsIn(book).flatMap((friend) => friend.debts);
    for (const { shareCents, paidCents, writtenOffCents, owedCents } of debts) {
      assert.ok(Math.min(paidCents, writtenOffCents, owedCents) >= 0);
      assert.equal(paidCents + writtenOffCents + owedCents, shareCents);
    }
    assert.ok(spendingRows(book).every((row) => row.spent_cents >= 0));
    assert.equal(
      totalSpent(spendingRows(book)) + sumCents(debts, (debt) => debt.paidCents + debt.owedCents),
      sumCents(book.splits, (split) => split.purchase.amount_cents),
    );
    assert.equal(
      sumCents(debts, (debt) => debt.paidCents + debt.extraCents),
      sumCents(book.paybacks, (each) => (each.kind === 'write_off' ? 0 : each.amount_cents)),
    );
  });
});

test('a book that holds only this week’s transactions gives the same week and debts', () => {
  holds(splitBook, (book) => {
    const transactions = book.transactions.filter((row) => isWithin(row.date, weekOf(TODAY)));
    assert.deepEqual(weekFigures({ ...book, transactions }, TODAY), weekFigures(book, TODAY));
    assert.deepEqual(friendsIn({ ...book, transactions }), friendsIn(book));
  });
});

test('what is kept out leaves the ring and the pending figure, and stays in spending', () => {
  const [rent, tuition, lunch] = [aRow(900_00), aRow(500_00, { pending: true }), aRow(12_00)];
  const book = aBook([rent, tuition, lunch], {
    exclusions: [{ transaction_id: rent.id }, { transaction_id: tuition.id }],
    splits: [aSplit(rent, { Maya: null })],
  });
  const { spentCents, pendingCents, keptOutCents } = weekFigures(book, TODAY);
  assert.deepEqual([spentCents, pendingCents, keptOutCents], [12_00, 0, 450_00]);
  assert.equal(totalSpent(spendingRows(book)), 462_00);
});
