import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AID, computeRunway, paid } from './support/term.js';

test('income is counted once, whether it comes early, smaller or in parts', () => {
  const computeFreeCents = (today, ...rows) =>
    computeRunway({ term: { on_hand_cents: 0, expected: [AID] }, today, rows }).freeCents;
  const createAidRow = (cents, date) => paid('UC Davis Refund', -cents, date, 'income');
  assert.equal(computeFreeCents('2027-02-01', createAidRow(2900_00, '2027-01-20')), 2900_00);
  assert.equal(computeFreeCents('2027-02-20', createAidRow(2650_00, '2027-02-19')), 2650_00);
  assert.equal(computeFreeCents('2027-02-20', createAidRow(1900_00, '2027-02-19')), 2900_00);
  assert.equal(
    computeFreeCents(
      '2027-02-20',
      createAidRow(1900_00, '2027-02-19'),
      createAidRow(1000_00, '2027-02-20'),
    ),
    2900_00,
  );
  assert.equal(
    computeFreeCents('2027-02-20', paid('Grandma', -50_00, '2027-02-20', 'income')),
    2950_00,
  );
});

test('aid logged by hand and reported by the bank under another name is counted once', () => {
  const rows = [
    paid('Financial aid', -2900_00, '2027-02-19', 'income'),
    paid('UC Regents', -2900_00, '2027-02-22', 'income', { source: 'bank' }),
  ];
  const term = { on_hand_cents: 0, expected: [AID] };
  assert.equal(computeRunway({ rows, term, today: '2027-02-22' }).balanceCents, 2900_00);
});

test('one deposit settles a grant and a loan that are paid out together', () => {
  const expected = [AID, { name: 'Loan', amount_cents: 1800_00, date: '2027-02-24' }];
  const rows = [paid('UC Regents', -4681_00, '2027-02-19', 'income')];
  assert.equal(computeRunway({ rows, term: { expected }, today: '2027-02-19' }).incomeCents, 0);
});

test('a shop’s refund is not an expected paycheck', () => {
  const expected = [{ name: 'Paycheck', amount_cents: 400_00, date: '2027-01-15' }];
  const rows = [paid('Best Buy', -349_00, '2027-01-08', 'shopping')];
  assert.equal(
    computeRunway({ rows, term: { expected }, today: '2027-01-08' }).incomeCents,
    400_00,
  );
});

test('a paycheck is not a part of expected aid', () => {
  const rows = [paid('Paycheck', -900_00, '2027-02-19', 'income')];
  const { incomeCents } = computeRunway({ rows, term: { expected: [AID] }, today: '2027-02-19' });
  assert.equal(incomeCents, 2900_00);
});

test('a smaller paycheck leaves no remainder to come', () => {
  const expected = [{ name: 'Paycheck', amount_cents: 400_00, date: '2027-01-15' }];
  const rows = [paid('ASUCLA Payroll', -290_00, '2027-01-14', 'income')];
  assert.equal(computeRunway({ rows, term: { expected }, today: '2027-01-14' }).incomeCents, 0);
});

test('income that is late is named, and not leaned on', () => {
  const figures = computeRunway({ term: { expected: [AID] }, today: '2027-02-23' });
  assert.deepEqual([figures.incomeCents, figures.lateIncome[0].name], [0, AID.name]);
});
