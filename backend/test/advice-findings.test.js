/** What different students are told, on a server with no language model. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { purchase, studentWith, weekly } from './support/histories.js';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile({ without: ['language'] });
const ROOMY = { weekly_limit_cents: 1000_00 };

const refresh = async (student) => (await student.post('/ai/recommendations')).data;
const adviceFor = async (purchases, profile) =>
  refresh(await studentWith(server, purchases, profile));
const titles = (advice, kind) =>
  advice.filter((each) => !kind || each.kind === kind).map(({ title }) => title);

test('a delivery habit gets a step, its saving and a campus tip', async () => {
  const [first, second] = await adviceFor(
    [
      ...weekly(6, [1, 3, 4, 5], 'DoorDash', 'food', 15_50),
      ...weekly(6, [1, 2, 4], 'Campus Café', 'drink', 4_50),
    ],
    { ...ROOMY, campus_id: 'davis' },
  );

  assert.equal(first.title, 'Two fewer deliveries saves $31 a week');
  assert.match(first.text, /^Since Sep 10, 16 deliveries came to \$248, most often with DoorDash/);
  assert.deepEqual(
    [first.kind, first.category, first.period, first.tip.title],
    ['cut_back', 'food', { from: '2026-09-10', to: TODAY }, 'Spend Aggie Cash first'],
  );
  assert.equal(second.title, 'One fewer drink out saves $4.50 a week');
});

test('a frugal student hears only of wins', async () => {
  const advice = await adviceFor([
    ...weekly(5, [1], 'Trader Joe’s', 'groceries', 30_00),
    ...weekly(5, [2, 4], 'Yolobus', 'transportation', 2_25),
  ]);

  assert.deepEqual(titles(advice), [
    'You finished last week $65.50 under your limit',
    'You’re on track, with $67.75 left this week',
  ]);
  assert.match(advice[0].text, /4 weeks in a row/);
});

test('a first week gets a notice and no padding, but hard facts still show', async () => {
  const student = await studentWith(server, [purchase(TODAY, 'Sharetea', 'drink', 19_50)]);
  const first = await student.post('/ai/recommendations');
  assert.deepEqual(first.data, []);
  assert.match(first.notice, /isn’t enough to go on/);

  await student.post('/budgets', { category: 'drink', weekly_cents: 15_00 });
  assert.deepEqual(titles(await refresh(student)), ['Drink is $4.50 over budget']);
});

test('refunds, income, transfers and pending charges lead to no advice', async () => {
  const advice = await adviceFor([
    ...weekly(6, [1, 3], 'Amazon', 'shopping', -45_00),
    ...weekly(6, [2], 'Payroll', 'income', -300_00),
    ...weekly(6, [2], 'Savings', 'transfer', 200_00),
    ...weekly(2, [1, 2, 3], 'DoorDash', 'food', 60_00, { pending: true }),
  ]);
  assert.deepEqual(advice, []);
});

test('a goal that is falling behind is told its gap and what closes it', async () => {
  server.clock.set('2026-09-09T12:00:00-07:00');
  const student = await studentWith(
    server,
    weekly(4, [1, 2, 4, 5], 'Grubhub', 'food', 20_00),
    ROOMY,
  );
  const goal = { target_cents: 400_00, target_date: '2026-11-18' };
  await student.post('/goals', { ...goal, name: 'Ski trip', saved_cents: 40_00 });
  await student.post('/goals', { ...goal, name: 'Laptop', saved_cents: 160_00 });
  server.clock.set();

  const advice = await refresh(student);
  assert.equal(
    advice[0].text,
    'You’ve saved $40 of $400 for Ski trip, $120 behind an even pace. $60 a week gets you there by Nov 18. Two fewer deliveries saves $40 a week.',
  );
  assert.ok(titles(advice, 'on_track').includes('Laptop is on track for Nov 18'));
});

test('rent, tuition, medicine and groceries are never what to cut', async () => {
  const student = await studentWith(
    server,
    [
      ...weekly(8, [1, 2, 6, 7], 'Safeway', 'groceries', 40_00),
      ...weekly(8, [2, 6], 'Rite Aid', 'health', 35_00),
      purchase('2026-10-05', 'Oak Apartments', 'housing', 700_00),
      purchase('2026-09-19', 'UC Davis', 'education', 4800_00),
    ],
    ROOMY,
  );
  await student.post('/budgets', { category: 'groceries', weekly_cents: 60_00 });

  const advice = await refresh(student);
  assert.deepEqual(titles(advice, 'cut_back'), []);
  assert.deepEqual(titles(advice, 'overspend'), ['Groceries are $20 over budget']);
  assert.match(advice[0].text, /the budget is the thing to change/);
});

test('bank fees are totalled less those refunded, and other fees are left alone', async () => {
  const advice = await adviceFor([
    purchase('2026-09-02', 'Overdraft Item Fee', 'other', 35_00),
    purchase('2026-09-03', 'Overdraft Item Fee', 'other', 35_00),
    purchase('2026-09-08', 'Overdraft Fee Refund', 'other', -35_00),
    purchase('2026-09-15', 'Monthly Service Fee', 'other', 12_00),
    purchase('2026-09-16', 'Non-Chase ATM Fee', 'other', 3_00),
    purchase('2026-09-16', 'Late Registration Fee', 'education', 50_00),
    purchase('2026-09-17', 'Bank Street Coffee', 'other', 5_00),
  ]);
  assert.deepEqual(titles(advice), ['Bank fees took $50']);
});

test('weekends that cost far more than weekdays are pointed out', async () => {
  const advice = await adviceFor(
    [
      ...weekly(5, [1, 2, 3, 4, 5], 'Vending', 'food', 2_00),
      ...weekly(5, [6, 7], 'The Graduate', 'entertainment', 40_00),
    ],
    ROOMY,
  );
  const weekends = advice.find(({ topic }) => topic === 'weekends');
  assert.equal(weekends.title, 'One quiet weekend day saves $38 a week');
  assert.match(weekends.text, /\$40 on a weekend day and \$2 on a weekday/);
});

test('one large weekend purchase is not a weekend pattern', async () => {
  const advice = await adviceFor(
    [
      ...weekly(5, [2, 6], 'Peet’s', 'drink', 4_00),
      purchase('2026-09-26', 'Coachella', 'entertainment', 600_00),
    ],
    ROOMY,
  );
  assert.deepEqual(titles(advice, 'cut_back'), []);
});

test('one large purchase does not inflate a habit’s saving', async () => {
  const advice = await adviceFor(
    [
      ...weekly(8, [2], 'Target', 'shopping', 15_00),
      purchase('2026-09-23', 'Best Buy', 'shopping', 900_00),
    ],
    ROOMY,
  );
  assert.deepEqual(titles(advice, 'cut_back'), [
    'One fewer shopping trip saves $15 every two weeks',
  ]);
});

test('a limit exceeded by rent gets advice to keep the rent out of it', async () => {
  const [advice] = await adviceFor([purchase(TODAY, 'Oak Apartments', 'housing', 900_00)]);
  assert.match(advice.text, /\$800 over your \$100 limit\..* keep it out of your limit\.$/);
});

test('a week well above the student’s own usual shows without any budget', async () => {
  const advice = await adviceFor(
    [...weekly(8, [4], 'Target', 'shopping', 20_00), purchase(TODAY, 'Zara', 'shopping', 140_00)],
    ROOMY,
  );
  assert.equal(advice[0].title, 'Shopping ran $120 above usual this week');
});

test('a fast start to the week is projected, but its grocery run is not', async () => {
  const [pace] = await adviceFor([
    purchase('2026-10-05', 'Safeway', 'groceries', 40_00),
    ...weekly(1, [1, 2, 3], 'Chipotle', 'food', 15_00),
  ]);
  assert.equal(
    pace.text,
    'Spending is at $85 this week, on pace to end $45 over your $100 limit. $3 a day keeps you inside it.',
  );
  assert.deepEqual(pace.period, { from: '2026-10-05', to: '2026-10-11' });
});

test('advice about this week follows the ring, and goes when it stops being true', async () => {
  const student = await server.signUp();
  const dinner = await student.buy({ category: 'food', amount_cents: 120_00 });
  const shown = async () => titles(await student.list('/recommendations'));
  assert.deepEqual(titles(await refresh(student)), ['Spending is $20 over your limit']);

  await student.buy();
  assert.deepEqual(await shown(), ['Spending is $24.50 over your limit']);

  server.clock.set('2026-10-12T00:30:00-07:00');
  assert.deepEqual(await shown(), []);

  server.clock.set();
  await student.patch(`/transactions/${dinner.id}`, { amount_cents: 12_00 });
  assert.deepEqual(await shown(), []);
});

test('a student who has set no limit yet gets an empty list', async () => {
  const student = await server.signUp({ weekly_limit_cents: undefined });
  await student.buy();
  assert.deepEqual(await refresh(student), []);
});

test('chat says that it isn’t set up', async () => {
  const student = await server.signUp();
  assertRefused(await student.send('POST', '/ai/chat', { id: randomUUID(), text: 'Hi' }), 503);
});
