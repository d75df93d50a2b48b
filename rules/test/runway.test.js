import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../days.js';
import { sumCents } from '../money.js';
import { linkedBalance } from '../term/cash.js';
import { termForm, toTermFields } from '../term/form.js';
import { limitFromRunway } from '../term/limit.js';
import { runwayFigures } from '../term/runway.js';
import { aBook, aPayback, aSplit } from './support/records.js';
import { aBill, AID, computeRunway, MONDAY, paid } from './support/term.js';

const SEEDED = { seed: 2027 };
const TRIP = {
  target_cents: 200_00,
  saved_cents: 0,
  saved_before_term_cents: 0,
  target_date: '2027-03-14',
};

test('$3,000 for ten weeks, less two rents and a goal, is $140 a week', () => {
  const bills = [aBill()];
  const figures = computeRunway({ bills, goals: [TRIP] });
  assert.equal(figures.weeklyCents, 140_00);
  assert.deepEqual(limitFromRunway(figures), { limitCents: 140_00, bills });
});

test('money that comes in week eight cannot be spent in week one', () => {
  const figures = computeRunway({ term: { on_hand_cents: 100_00, expected: [AID] } });
  assert.equal(figures.weeklyCents, 14_28);
  assert.equal(figures.tightUntil, '2027-02-21');
  assert.deepEqual([figures.status, figures.runsOutOn], ['runs_out', '2027-01-11']);
});

test('a term can be short, in its last days, or over', () => {
  const short = computeRunway({ term: { on_hand_cents: 1000_00 }, bills: [aBill()] });
  assert.deepEqual([short.status, short.shortCents, short.weeklyCents], ['short', 400_00, 0]);
  assert.equal(limitFromRunway(short), null);
  assert.equal(
    computeRunway({ term: { on_hand_cents: 90_00 }, today: '2027-03-13' }).weeklyCents,
    90_00,
  );
  assert.equal(computeRunway({ today: '2027-03-15' }).status, 'ended');
  assert.equal(runwayFigures(aBook([]), MONDAY), null);
});

test('money put toward a goal stays reserved, and a later goal takes its share', () => {
  const computeReservedCents = (goal) =>
    computeRunway({ goals: [{ ...TRIP, ...goal }] }).goalsCents;
  assert.equal(computeReservedCents({ saved_cents: 50_00 }), 200_00);
  assert.equal(computeReservedCents({ saved_cents: 230_00 }), 230_00);
  assert.equal(
    computeReservedCents({ saved_cents: 50_00, saved_before_term_cents: 50_00 }),
    150_00,
  );
  assert.equal(computeReservedCents({ saved_cents: 30_00, target_date: null }), 30_00);
  assert.equal(computeReservedCents({ target_date: addDays(MONDAY, 2 * 69) }), 100_00);
});

test('rent is counted once, however it is paid', () => {
  const zelle = { source: 'bank', transfer_kind: 'peer' };
  const bankRow = paid('Rent', 700_00, '2027-02-02', 'housing', { source: 'bank' });
  for (const rows of [
    [],
    [paid('Rent', 700_00, '2027-02-01', 'housing')],
    [paid('February rent', 700_00, '2027-01-15', 'housing')],
    [paid('Rent', 700_00, '2027-02-12', 'housing')],
    [paid('Zelle to Maya Chen', 700_00, '2027-01-30', 'transfer', zelle)],
    [paid('Zelle to Maya Chen', 700_00, '2027-01-22', 'transfer', zelle)],
    [
      paid('Zelle to Maya Chen', 500_00, '2027-01-31', 'transfer', zelle),
      paid('Zelle to Maya Chen', 200_00, '2027-02-01', 'transfer', zelle),
    ],
    [
      paid('Rent', 700_00, '2027-02-01', 'housing'),
      paid('Zelle to Maya Chen', 700_00, '2027-02-02', 'transfer', zelle),
    ],
    [
      paid('Rent', 350_00, '2027-02-01', 'housing'),
      paid('Rent', 350_00, '2027-02-05', 'housing', { source: 'bank' }),
    ],
    [paid('Tandem Properties', 700_00, '2027-02-03', 'housing', { pending: true })],
    [paid('Rent', 300_00, '2027-02-01', 'housing')],
    [paid('Rent', 300_00, '2027-02-01', 'housing'), paid('Rent', 400_00, '2027-02-05', 'housing')],
    [bankRow, paid('Rent', 700_00, '2027-02-01', 'housing', { duplicate_of: bankRow.id })],
  ]) {
    assert.equal(
      computeRunway({ rows, bills: [aBill()], today: '2027-02-14' }).freeCents,
      1600_00,
      JSON.stringify(rows),
    );
  }
});

test('rent paid under another name with a card fee settles the bill', () => {
  const rows = [paid('Tandem Properties', 702_95, '2027-02-01', 'housing')];
  assert.equal(computeRunway({ rows, bills: [aBill()], today: '2027-02-01' }).billsCents, 700_00);
});

test('payments to different people that sum to the rent do not pay it', () => {
  const rows = [
    paid('Zelle to Maya Chen', 500_00, '2027-02-01', 'transfer'),
    paid('Zelle to Sam Lee', 200_00, '2027-02-01', 'transfer'),
  ];
  assert.equal(computeRunway({ rows, bills: [aBill()], today: '2027-02-01' }).billsCents, 1400_00);
});

test('another purchase of the same amount does not pay the rent', () => {
  const rows = [paid('Best Buy', 700_00, '2027-02-01', 'shopping')];
  assert.equal(computeRunway({ rows, bills: [aBill()], today: '2027-02-01' }).billsCents, 1400_00);
});

test('a small bill is settled by its exact price under the bank’s name and category', () => {
  for (const [bill, merchant, category] of [
    [{ merchant: 'Phone', amount_cents: 45_00, category: 'other' }, 'T-Mobile', 'housing'],
    [{ merchant: 'Gym', amount_cents: 24_99, category: 'entertainment' }, 'Crunch', 'health'],
  ]) {
    const rows = [paid(merchant, bill.amount_cents, '2027-02-01', category)];
    const { billsCents } = computeRunway({ rows, bills: [aBill(bill)], today: '2027-02-01' });
    assert.equal(billsCents, bill.amount_cents, merchant);
  }
});

test('spending within a limit that equals the weekly figure still lasts', () => {
  const rows = [paid('Safeway', 60_00, MONDAY, 'groceries')];
  for (const today of [MONDAY, '2027-01-06', '2027-01-10']) {
    const { status } = computeRunway({ rows, term: { on_hand_cents: 1000_00 }, today });
    assert.equal(status, 'lasts', today);
  }
});

test('the term form recounts only when the balance is changed', () => {
  const today = '2027-01-20';
  const figures = computeRunway({ today });
  const submitForm = (changes) =>
    termForm(today, figures).parse({ ...toTermFields(figures), ...changes });
  assert.equal(submitForm({ ends_on: '2027-03-19' }).counted_on, MONDAY);
  assert.equal(submitForm({ cash_cents: '2,500' }).counted_on, today);
});

test('only money that entered or left the student’s hands since the count moves the balance', () => {
  const day = '2027-01-05';
  const [swipe, dinner] = [
    paid('Segundo', 12_00, day, 'food'),
    paid('Thai Canteen', 54_00, day, 'food'),
  ];
  const split = aSplit(dinner, { Maya: null });
  const figures = computeRunway({
    today: day,
    rows: [
      swipe,
      dinner,
      paid('Visa autopay', 150_00, day, 'transfer', { source: 'bank', transfer_kind: 'own' }),
      paid('Transfer to savings', 80_00, day, 'transfer'),
      paid('Lunch', 9_00, '2027-01-03', 'food', { created_at: `${day}T09:00:00Z` }),
      paid('Breakfast', 6_00, MONDAY, 'food', { created_at: `${MONDAY}T09:00:00Z` }),
    ],
    meal_plan_charges: [{ transaction_id: swipe.id }],
    splits: [split],
    paybacks: [aPayback(split, 0, 27_00, { date: day, created_at: `${day}T21:00:00Z` })],
  });
  assert.equal(figures.balanceCents, 3000_00 - 27_00);
});

test('the pace is everyday spending, without bills or tuition', () => {
  const rows = [
    ...Array.from({ length: 40 }, (_, ago) => paid('Lunch', 10_00, addDays(MONDAY, -ago), 'food')),
    paid('Zelle to Maya Chen', 700_00, '2027-01-01', 'transfer'),
    paid('Tuition', 4000_00, '2026-12-15', 'education'),
  ];
  const { pace } = computeRunway({ rows, bills: [aBill()] });
  assert.deepEqual([pace.cents, pace.basis], [70_00, 'history']);
});

test('linked balances are checking less card debt and pending charges, without savings', () => {
  const accounts = [
    { id: 'a', type: 'depository', subtype: 'checking', balance_cents: 900_00 },
    { id: 'b', type: 'depository', subtype: 'savings', balance_cents: 5000_00 },
    { id: 'c', type: 'credit', subtype: 'credit card', balance_cents: 100_00 },
  ];
  const rows = [paid('Chipotle', 10_00, MONDAY, 'food', { pending: true, account_id: 'c' })];
  assert.deepEqual(linkedBalance(aBook(rows, { bank_items: [{ accounts }] })), {
    onHandCents: 790_00,
    debtCents: 110_00,
  });
  assert.equal(linkedBalance(aBook([], { bank_items: [{ accounts: accounts.slice(1) }] })), null);
});

const cents = fc.integer({ min: 1, max: 3000_00 });
const dated = fc.array(fc.record({ cents, day: fc.nat(69) }), { maxLength: 5 });
const plans = fc.record({ onHand: cents, income: dated, bills: dated });

const toRecords = ({ onHand, income, bills }) => ({
  term: {
    on_hand_cents: onHand,
    expected: income.map((each) => ({
      name: 'Pay',
      amount_cents: each.cents,
      date: addDays(MONDAY, each.day),
    })),
  },
  bills: bills.map((each) =>
    aBill({ cadence: 'yearly', amount_cents: each.cents, next_date: addDays(MONDAY, each.day) }),
  ),
});

test('the weekly figure is the most that lets no day go below zero', () => {
  const property = fc.property(plans, (plan) => {
    const by = (day, list) => sumCents(list, (each) => (each.day <= day ? each.cents : 0));
    const holds = (weekly) =>
      [...Array(70).keys()].every(
        (day) =>
          7 * (plan.onHand + by(day, plan.income) - by(day, plan.bills)) >= weekly * (day + 1),
      );
    const { weeklyCents, status } = computeRunway(toRecords(plan));
    assert.equal(holds(weeklyCents), status !== 'short');
    assert.equal(holds(weeklyCents + 1), false);
  });
  fc.assert(property, SEEDED);
});

test('cents are conserved: paying bills and receiving income as planned frees nothing', () => {
  const property = fc.property(plans, fc.nat(69), fc.nat(3), (plan, daysGone, early) => {
    const { term, bills } = toRecords(plan);
    const today = addDays(MONDAY, daysGone);
    const on = (due) => [MONDAY, addDays(due, -early)].sort()[1];
    const rows = [
      ...term.expected.map((each) =>
        paid('UC Payroll', -each.amount_cents, on(each.date), 'income'),
      ),
      ...bills.map((bill) => paid('Rent', bill.amount_cents, on(bill.next_date), 'housing')),
    ].filter((row) => row.date <= today);
    assert.equal(
      computeRunway({ term, bills, rows, today }).freeCents,
      computeRunway({ term, bills }).freeCents,
    );
  });
  fc.assert(property, { ...SEEDED, numRuns: 300 });
});
