import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { schoolYearHistory } from '../../test/score/bill-histories/school-years.js';
import { judge, score } from '../../test/score/bill-histories/scoring.js';
import { billFigures } from '../bills/figures.js';
import { findBills } from '../bills/finder.js';
import { billReminders } from '../bills/reminders.js';
import { CADENCES, dueDateAfter, dueDates } from '../bills/schedule.js';
import { undecided } from '../bills/suggestions.js';
import { addDays, addMonths, isWithin, weekOf } from '../days.js';
import { keptOutIds } from '../kept-out.js';
import { spendingRows, totalSpent } from '../spending.js';
import { weekFigures } from '../week.js';
import { aBook } from './support/records.js';
import { aBill, MONDAY, paid } from './support/term.js';

const SEEDED = { seed: 2027 };
const SPOTIFY = { merchant: 'Spotify', amount_cents: 5_99, category: 'entertainment' };

/** A charge on the 2nd of each month up to January, with the given prices, oldest first. */
const monthly = (merchant, category, prices) =>
  prices.map((cents, index) =>
    paid(merchant, cents, addMonths('2027-01-02', index + 1 - prices.length), category),
  );

test('due dates keep the 31st through February, and terms skip the summer', () => {
  const dates = (fields, to) => dueDates(aBill(fields), { from: fields.next_date, to });
  assert.deepEqual(dates({ next_date: '2027-01-31' }, '2027-03-31'), [
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
  assert.deepEqual(
    dates({ cadence: 'termly', calendar: 'quarter', next_date: '2026-12-15' }, '2027-10-01'),
    ['2026-12-15', '2027-03-15', '2027-09-15'],
  );
  assert.deepEqual(
    dates({ cadence: 'termly', calendar: 'semester', next_date: '2027-01-15' }, '2028-02-01'),
    ['2027-01-15', '2027-08-15', '2028-01-15'],
  );
});

const days = (span) =>
  fc.integer({ min: -span, max: span }).map((offset) => addDays(MONDAY, offset));

test('a range holds the same due dates that stepping through them gives', () => {
  const property = fc.property(
    fc.constantFrom(...CADENCES),
    days(4000),
    days(400),
    (cadence, next_date, from) => {
      const bill = aBill({ cadence, next_date });
      const range = { from, to: addDays(from, 200) };
      const stepped = [dueDateAfter(bill, addDays(from, -800))];
      while (stepped.at(-1) <= range.to) stepped.push(dueDateAfter(bill, stepped.at(-1)));
      assert.deepEqual(
        dueDates(bill, range),
        stepped.filter((day) => isWithin(day, range)),
      );
      assert.deepEqual(dueDates(bill, { from: next_date, to: next_date }), [next_date]);
    },
  );
  fc.assert(property, SEEDED);
});

test('a payment moves a bill on to its next date, and cancels the reminder', () => {
  const book = (rows) => aBook(rows, { bills: [aBill()] });
  const dueOn = (today, ...rows) => billFigures(book(rows), today).standings[0].dueOn;
  const early = paid('Rent', 700_00, '2027-01-28', 'housing');
  assert.equal(dueOn(MONDAY), '2027-02-01');
  assert.equal(dueOn('2027-02-03'), '2027-02-01');
  assert.equal(dueOn('2027-02-20'), '2027-03-01');
  assert.equal(dueOn('2027-01-29', early), '2027-03-01');

  const [{ day, title, body }] = billReminders(book([]), '2027-01-29');
  assert.deepEqual(
    [day, title, body],
    ['2027-01-30', 'Rent is due in 2 days', '$700.00 on Mon, Feb 1.'],
  );
  assert.equal(billReminders(book([early]), '2027-01-29')[0].day, '2027-02-27');
});

test('a price rise is shown, and the swings of a utility are not', () => {
  const rows = [
    ...monthly('Spotify', 'entertainment', [5_99, 5_99, 6_99]),
    ...monthly('PG&E', 'housing', [44_10, 39_75, 52_30]),
  ];
  const bills = [aBill(SPOTIFY), aBill({ merchant: 'PG&E', amount_cents: 45_00 })];
  const { standings, yearlyCents } = billFigures(aBook(rows, { bills }), MONDAY);
  assert.deepEqual(
    standings.map((each) => each.priceRise),
    [null, { fromCents: 5_99, toCents: 6_99, date: '2027-01-02' }],
  );
  assert.equal(yearlyCents, 12 * (5_99 + 45_00));
});

test('a student rate that ends is still that bill, at twice the price', () => {
  const rows = monthly('Spotify', 'entertainment', [5_99, 5_99, 11_99]);
  const bills = [aBill({ ...SPOTIFY, next_date: '2027-01-02' })];
  const [{ dueOn, priceRise }] = billFigures(aBook(rows, { bills }), MONDAY).standings;
  assert.deepEqual([dueOn, priceRise.toCents], ['2027-02-02', 11_99]);
});

test('a kept-out bill takes its own payment out of the limit, and no other purchase there', () => {
  const bill = aBill({
    merchant: 'Amazon Prime',
    amount_cents: 7_49,
    category: 'shopping',
    next_date: '2027-02-05',
    kept_out: true,
  });
  const prime = paid('Amazon', 7_49, '2027-01-06', 'shopping');
  const rows = [
    paid('Amazon', 7_99, '2027-01-05', 'shopping'),
    prime,
    paid('Amazon', 42_00, '2027-01-05', 'shopping'),
  ];
  assert.deepEqual([...keptOutIds(aBook(rows, { bills: [bill] }))], [prime.id]);
});

test('what is kept out and what counts add up to the spending, in any book that holds the week', () => {
  const charge = fc.record({
    merchant: fc.constantFrom('Rent', 'Spotify', 'Target'),
    amount_cents: fc.constantFrom(700_00, 350_00, 5_99, 6_49, -5_99),
    category: fc.constantFrom('housing', 'entertainment', 'transfer'),
  });
  const row = fc
    .tuple(charge, days(20))
    .map(([each, date]) => paid(each.merchant, each.amount_cents, date, each.category));
  const bill = fc
    .tuple(charge, fc.constantFrom(...CADENCES), days(20), fc.boolean())
    .map(([each, cadence, next_date, kept_out]) =>
      aBill({ ...each, amount_cents: Math.abs(each.amount_cents), cadence, next_date, kept_out }),
    );

  const property = fc.property(
    fc.array(row, { minLength: 10, maxLength: 40 }),
    fc.array(bill, { maxLength: 4 }),
    (rows, bills) => {
      const records = { bills, exclusions: [{ transaction_id: rows[0].id }] };
      const week = weekFigures(aBook(rows, records), MONDAY);
      const inWeek = rows.filter(({ date }) => isWithin(date, weekOf(MONDAY)));
      const spending = totalSpent(spendingRows(aBook(inWeek)));
      assert.equal(week.spentCents + week.keptOutCents, spending);
      assert.deepEqual(weekFigures(aBook(inWeek, records), MONDAY), week);

      const counting = bills.map((each) => ({ ...each, kept_out: false }));
      assert.equal(weekFigures(aBook(rows, { bills: counting }), MONDAY).spentCents, spending);
    },
  );
  fc.assert(property, SEEDED);
});

test('the finder passes over a daily coffee, weekly groceries and a cancelled subscription', () => {
  const rows = [
    ...monthly('Spotify', 'entertainment', [5_99, 5_99, 5_99]),
    ...monthly('Hulu', 'entertainment', Array(8).fill(9_99)).slice(0, 5),
    ...Array.from({ length: 200 }, (_, ago) =>
      paid('Campus Café', 4_50, addDays(MONDAY, -ago), 'drink'),
    ),
    ...[31_40, 44_15, 27_80, 38_02, 52_10].map((cents, ago) =>
      paid('Safeway', cents, addDays(MONDAY, -7 * ago), 'groceries'),
    ),
  ];
  const found = findBills(rows, MONDAY).map(({ charges, ...bill }) => bill);
  assert.deepEqual(found, [{ ...SPOTIFY, cadence: 'monthly', next_date: '2027-02-02' }]);
});

test('a subscription whose introductory rate ended is found at its full price', () => {
  const [found] = findBills(monthly('Hulu', 'entertainment', [1_99, 1_99, 1_99, 9_99]), MONDAY);
  assert.deepEqual([found.amount_cents, found.next_date], [9_99, '2027-02-02']);
});

test('a monthly tank of gas is not a bill', () => {
  const rows = monthly('Shell', 'transportation', [40_00, 38_20, 41_70, 36_55]);
  assert.deepEqual(findBills(rows, MONDAY), []);
});

test('rent that was added by hand is not suggested again under the bank’s name for it', () => {
  const found = findBills(
    monthly('Zelle to Maya Chen', 'transfer', [700_00, 700_00, 700_00]),
    MONDAY,
  );
  assert.equal(undecided({}, found).length, 1);
  assert.deepEqual(undecided({ bills: [aBill()] }, found), []);
});

test('confirming one of a merchant’s two subscriptions leaves the other to decide', () => {
  const music = monthly('Apple', 'other', Array(4).fill(10_99));
  const storage = music.map((row) => ({
    ...row,
    amount_cents: 9_99,
    date: addDays(row.date, -12),
  }));
  const [first, second] = findBills([...music, ...storage], MONDAY);
  assert.deepEqual(undecided({ bills: [aBill(first)] }, [first, second]), [second]);
});

test('the finder has 95% precision and 90% recall on the held-out histories', () => {
  const { precision, recall } = score(
    [...Array(200).keys()].flatMap((seed) => judge(schoolYearHistory(seed))),
  );
  assert.ok(precision >= 0.95 && recall >= 0.9, `${precision}, ${recall}`);
});
