import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATEGORIES } from '../categories.js';
import { addDays } from '../days.js';
import { keptSince } from '../history.js';
import { TREND_DAYS, trendFigures, weekSummary } from '../insights.js';
import { sumCents } from '../money.js';
import { weekFigures } from '../week.js';
import { aBook, aRow, aSplit, TODAY } from './support/records.js';

const daysAgo = (count, cents, fields) => aRow(cents, { date: addDays(TODAY, -count), ...fields });

const anyRows = fc.array(
  fc.record({
    age: fc.integer({ min: -2, max: 100 }),
    cents: fc.integer({ min: -200_00, max: 500_00 }),
    category: fc.constantFrom(...CATEGORIES),
    pending: fc.boolean(),
  }),
  { maxLength: 60, size: 'max' },
);

test('the total, the line and the legend each add up to the range’s posted spending', () => {
  const property = fc.property(anyRows, fc.constantFrom(...TREND_DAYS), (rows, dayCount) => {
    const book = aBook(rows.map(({ age, cents, ...fields }) => daysAgo(age, cents, fields)));
    const counted = rows.filter(
      ({ age, category, pending }) =>
        age >= 0 && age < dayCount && !pending && !['income', 'transfer'].includes(category),
    );
    const trend = trendFigures(book, TODAY, dayCount);
    if (counted.length === 0) return assert.equal(trend, null);

    for (const parts of [counted, trend.days, trend.categories]) {
      assert.equal(
        sumCents(parts, ({ cents }) => cents),
        trend.totalCents,
      );
    }
    assert.deepEqual([trend.days.length, trend.days.at(-1).day], [dayCount, TODAY]);
  });
  fc.assert(property, { seed: 1 });
});

test('last week runs from Monday to Sunday across New Year, and agrees with its ring', () => {
  const dinner = aRow(54_00, { date: '2026-12-28' });
  const rent = aRow(900_00, { date: '2027-01-03', category: 'housing' });
  const outside = [aRow(18_00, { date: '2026-12-27' }), aRow(7_00, { date: '2027-01-04' })];
  const book = aBook([dinner, rent, ...outside], {
    splits: [aSplit(dinner, { Maya: null })],
    exclusions: [{ transaction_id: rent.id }],
  });

  assert.deepEqual(weekSummary(book, TODAY, 1), {
    range: { from: '2026-12-28', to: '2027-01-03' },
    totalCents: 927_00,
    keptOutCents: 900_00,
    changeCents: 909_00,
    top: { category: 'housing', cents: 900_00 },
    hasEarlier: true,
  });
  assert.equal(weekFigures(book, '2027-01-03').spentCents, 27_00);
});

test('a week after an empty one has no change, and a net refund is no top category', () => {
  const week = weekSummary(aBook([daysAgo(7, 10_00), daysAgo(7, -45_00)]), TODAY, 1);
  const { totalCents, changeCents, top, hasEarlier } = week;
  assert.deepEqual([totalCents, changeCents, top, hasEarlier], [-35_00, null, null, false]);
});

test('summaries go back only as far as the phone holds the week before in full', () => {
  const book = aBook(Array.from({ length: 40 }, (_, week) => daysAgo(7 * week, 5_00)));
  let weeksAgo = 1;
  while (weekSummary(book, TODAY, weeksAgo).hasEarlier) weeksAgo += 1;
  assert.equal(weekSummary(book, TODAY, weeksAgo).range.from, addDays(keptSince(TODAY), 7));
});
