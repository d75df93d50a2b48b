import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../days.js';
import { mealPlanFigures, withBalance } from '../meal-plan.js';
import { weekFigures } from '../week.js';
import { aBook, aRow } from './support/records.js';

/** Day 0 is Monday 4 January. Unless a test says otherwise, a plan expires on day 60. */
const day = (number) => addDays('2027-01-04', number);

function startPlan(unit, balance, fields) {
  const book = aBook([], { meal_plan_charges: [] });
  const plan = {
    unit,
    expires_on: day(60),
    ...withBalance(book, { unit }, balance, day(0)),
    ...fields,
  };
  book.meal_plans = [plan];

  return {
    book,
    pay(on, cents) {
      const row = aRow(cents, { date: day(on) });
      book.transactions.push(row);
      book.meal_plan_charges.push({
        id: `charge ${row.id}`,
        transaction_id: row.id,
        unit,
        purchase: row,
      });
    },
    update: (on, to) => Object.assign(plan, withBalance(book, plan, to, day(on))),
    shows(on, expected) {
      const [figures] = mealPlanFigures(book, day(on));
      assert.deepEqual(figures, { ...figures, ...expected });
      return figures;
    },
  };
}

test('a new plan shows what a day allows, and no pace yet', () => {
  startPlan('dollars', 610_00).shows(0, { perDay: 10_00, daysLeft: 61, status: 'too_soon' });
  startPlan('swipes', 100).shows(0, { perDay: 1.6 });
});

for (const [balance, expected] of [
  [530_00, { status: 'unused', unused: 180_00 }],
  [600_00, { status: 'unused', unused: 600_00 }],
  [502_00, { status: 'on_track' }],
  [498_00, { status: 'on_track' }],
  [400_00, { status: 'runs_out', runsOutOn: day(30) }],
  [0, { status: 'empty', perDay: 0 }],
]) {
  test(`$600 for sixty days is ${expected.status} with ${balance}¢ left after ten`, () => {
    const plan = startPlan('dollars', 600_00);
    plan.update(10, balance);
    plan.shows(10, expected);
    plan.shows(20, { ...expected, knownOn: day(10) });
  });
}

test('a purchase draws on the plan and not on the ring, even once its row has left the book', () => {
  const plan = startPlan('dollars', 600_00);
  plan.pay(1, 12_50);
  plan.shows(1, { left: 587_50 });
  assert.equal(weekFigures(plan.book, day(1)).spentCents, 0);
  plan.book.transactions = [];
  plan.shows(1, { left: 587_50 });
});

test('a top-up keeps the pace, and a typo put right the same day leaves no mark', () => {
  const plan = startPlan('dollars', 6000_00);
  plan.update(0, 600_00);
  plan.update(10, 40_00);
  plan.update(10, 4000_00);
  plan.update(10, 400_00);
  plan.shows(10, { runsOutOn: day(30) });
  plan.update(20, 500_00);
  plan.shows(20, { left: 500_00, runsOutOn: day(45) });
});

test('a weekly plan refills on its own day, carries nothing over and ends at its expiry', () => {
  const plan = startPlan('swipes', 9, {
    weekly_allowance: 14,
    reset_weekday: 6,
    expires_on: day(14),
  });
  plan.pay(2, 11_00);
  plan.shows(2, { left: 8, lastDay: day(4), perDay: 2.6, status: 'unused', unused: 5 });
  plan.shows(5, { left: 14, lastDay: day(11), perDay: 2, status: 'too_soon' });
  plan.update(7, 5);
  plan.shows(7, { status: 'runs_out', runsOutOn: day(9) });
  plan.shows(12, { left: 14, lastDay: day(14), daysLeft: 3 });
  plan.shows(15, { status: 'expired', perDay: 0 });
});

test('the balance follows any run of purchases and updates, and a day never allows too much', () => {
  const steps = fc.array(
    fc.record({ wait: fc.nat(2), pays: fc.boolean(), cents: fc.integer({ min: 1, max: 700_00 }) }),
    { maxLength: 25, size: 'max' },
  );
  fc.assert(
    fc.property(steps, (run) => {
      const plan = startPlan('dollars', 600_00);
      let [today, left] = [0, 600_00];
      for (const { wait, pays, cents } of run) {
        today += wait;
        plan[pays ? 'pay' : 'update'](today, cents);
        left = pays ? Math.max(0, left - cents) : cents;
        const { perDay, daysLeft, unused = 0, runsOutOn = day(0) } = plan.shows(today, { left });
        assert.ok(perDay * daysLeft <= left && left < (perDay + 1) * daysLeft);
        assert.ok(unused <= left && runsOutOn < day(60));
      }
    }),
    { seed: 2027 },
  );
});
