/** Budgets, goals and streaks. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { budgetStandings, suggestedBudgets } from '../budgets.js';
import { streakOf } from '../check-ins.js';
import { addDays } from '../days.js';
import { goalNeeds } from '../goals.js';
import { SPENDING_KINDS } from '../spending.js';
import { weekFigures } from '../week.js';

const TODAY = '2027-01-07';
const SEEDED = { seed: 2027 };

/** Each row is `[daysAgo, category, cents]`. */
const bookOf = (...rows) => ({
  ...Object.fromEntries(SPENDING_KINDS.map((kind) => [kind, []])),
  profile: { weekly_limit_cents: 100_00 },
  transactions: rows.map(([daysAgo, category, cents], id) => ({
    id,
    date: addDays(TODAY, -daysAgo),
    merchant: 'Shop',
    category,
    amount_cents: cents,
    currency: 'USD',
  })),
});

test('budgets stand fullest first, on this week’s spending alone', () => {
  const week = weekFigures(
    bookOf([0, 'drink', 19_50], [3, 'food', 16_00], [4, 'food', 90_00]),
    TODAY,
  );
  const budgets = [
    { category: 'health', weekly_cents: 5_00 },
    { category: 'food', weekly_cents: 20_00 },
    { category: 'drink', weekly_cents: 15_00 },
  ];
  assert.deepEqual(
    budgetStandings(budgets, week).map((each) => [each.category, each.leftCents, each.level]),
    [
      ['drink', -4_50, 'over'],
      ['food', 4_00, 'near'],
      ['health', 5_00, 'ok'],
    ],
  );
});

test('a suggested budget is the usual week of the history that there is', () => {
  const suggested = (...rows) => Object.fromEntries(suggestedBudgets(bookOf(...rows), TODAY));
  assert.deepEqual(suggested(), {});
  assert.deepEqual(suggested([5, 'food', 30_00]), {});
  assert.deepEqual(suggested([13, 'food', 30_00], [2, 'food', 10_50]), { food: 21_00 });
  assert.deepEqual(suggested([56, 'food', 900_00], [55, 'food', 160_00], [1, 'shopping', -9_00]), {
    food: 20_00,
  });
});

test('a goal says what it needs each week', () => {
  const needs = (changes) => {
    const goal = { target_cents: 400_00, saved_cents: 200_00, target_date: '2027-03-19' };
    const { status, neededCents, weeklyCents } = goalNeeds({ ...goal, ...changes }, TODAY);
    return [status, neededCents, weeklyCents];
  };
  assert.deepEqual(needs(), ['underway', 200_00, 20_00]);
  assert.deepEqual(needs({ target_date: TODAY }), ['underway', 200_00, 200_00]);
  assert.deepEqual(needs({ target_date: '2027-01-06' }), ['overdue', 200_00, 0]);
  assert.deepEqual(needs({ target_date: null }), ['undated', 200_00, 0]);
  assert.deepEqual(needs({ saved_cents: 450_00 }), ['reached', 0, 0]);
});

test('saving the weekly amount reaches any goal by its date', () => {
  const reaches = (targetCents, days) => {
    const goal = { target_cents: targetCents, saved_cents: 0, target_date: addDays(TODAY, days) };
    const { weeklyCents } = goalNeeds(goal, TODAY);
    let saved = 0;
    for (let day = 0; day <= days; day += 7) saved += weeklyCents;
    return Number.isInteger(weeklyCents) && weeklyCents <= targetCents && saved >= targetCents;
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 100_000_00 }), fc.nat(2000), reaches), SEEDED);
});

test('a streak lasts until a whole day is missed', () => {
  const holds = (offset, length) => {
    const last = addDays(TODAY, offset);
    const checkIns = Array.from({ length: length + 3 }, (_, back) => ({
      date: addDays(last, -back),
      completed: back !== length,
    }));
    const streaks = [0, 1, 2].map((later) => streakOf(checkIns, addDays(last, later)));
    assert.deepEqual(streaks, [length, length, 0]);
  };
  fc.assert(fc.property(fc.nat(800), fc.integer({ min: 1, max: 60 }), holds), SEEDED);
});
