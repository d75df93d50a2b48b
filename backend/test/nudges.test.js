import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { linkBank } from '../../dev/link-bank.js';
import { lunch } from './support/banks.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile();

/** A student with a $100 limit and a $20 food budget. */
async function budgeter(profileChanges) {
  const student = await server.signUp(profileChanges);
  const budget = await student.post('/budgets', { category: 'food', weekly_cents: 20_00 });
  return {
    ...student,
    budget,
    eat: (cents, fields) => student.buy({ category: 'food', amount_cents: cents, ...fields }),
    nudged: async () => (await student.list('/nudges')).map(({ category }) => category),
  };
}

test('a budget nudges when it is first exceeded, and not again that week', async () => {
  const student = await budgeter();
  await student.eat(20_00);
  assert.deepEqual(await student.nudged(), []);

  const last = await student.eat(1);
  await student.delete(`/transactions/${last.id}`);
  await student.eat(5_00);

  const [nudge, ...others] = await student.list('/nudges');
  assert.deepEqual(others, []);
  assert.deepEqual(
    [nudge.category, nudge.week_start, nudge.spent_cents, nudge.limit_cents, nudge.shown],
    ['food', '2026-10-05', 20_01, 20_00, false],
  );
  assert.equal((await student.patch(`/nudges/${nudge.id}`, { shown: true })).shown, true);
});

test('the weekly limit nudges at exactly 100%, once', async () => {
  const student = await budgeter();
  await student.buy({ amount_cents: 99_99 });
  assert.deepEqual(await student.nudged(), []);
  await student.buy({ amount_cents: 1 });
  assert.deepEqual(await student.nudged(), [null]);
  await student.eat(21_00);
  assert.deepEqual(await student.nudged(), ['food', null]);
});

test('an edit, a deleted refund and a lowered budget each nudge', async () => {
  for (const cross of [
    async (student) =>
      student.patch(`/transactions/${(await student.eat(1_00)).id}`, { amount_cents: 9_00 }),
    async (student) =>
      student.patch(`/transactions/${(await student.buy()).id}`, { category: 'food' }),
    async (student) => {
      const refund = await student.eat(-10_00);
      await student.eat(10_00);
      assert.deepEqual(await student.nudged(), []);
      await student.delete(`/transactions/${refund.id}`);
    },
    (student) => student.patch(`/budgets/${student.budget.id}`, { weekly_cents: 17_99 }),
  ]) {
    const student = await budgeter();
    await student.eat(18_00);
    await cross(student);
    assert.deepEqual(await student.nudged(), ['food']);
  }
});

test('a lowered weekly limit nudges', async () => {
  const student = await budgeter();
  await student.eat(18_00);
  await student.patch('/profile', { weekly_limit_cents: 18_00 });
  assert.deepEqual(await student.nudged(), [null]);
});

test('a bank sync nudges once the charge has posted', async () => {
  const student = await budgeter();
  const rows = [lunch({ id: 'p1', amount: 25, pending: true })];
  const { login, sync } = await linkBank(server, student, { rows });
  assert.deepEqual(await student.nudged(), []);

  login.post('p1');
  await Promise.all([sync(), sync()]);
  assert.deepEqual(await student.nudged(), ['food']);
});

test('a queue replayed twice, all at once, nudges once', async () => {
  const student = await budgeter();
  const ids = Array.from({ length: 8 }, () => randomUUID());
  await Promise.all([...ids, ...ids].map((id) => student.eat(15_00, { id })));
  assert.deepEqual((await student.nudged()).sort(), ['food', null]);
});

test('only the current week nudges, and it turns at midnight where the student lives', async () => {
  const student = await budgeter();
  await student.eat(150_00, { date: '2026-10-04' });
  assert.deepEqual(await student.nudged(), []);

  server.clock.set('2026-10-11T23:30:00-07:00');
  await student.eat(25_00, { date: '2026-10-11' });
  server.clock.set('2026-10-12T00:30:00-07:00');
  await student.eat(25_00, { date: '2026-10-12' });
  assert.deepEqual(
    (await student.list('/nudges')).map((nudge) => nudge.week_start),
    ['2026-10-12', '2026-10-05'],
  );
});

test('New Year does not split a week', async () => {
  server.clock.set('2026-12-31T12:00:00-08:00');
  const student = await budgeter();
  await student.eat(25_00, { date: '2026-12-31' });
  server.clock.set('2027-01-02T12:00:00-08:00');
  await student.eat(22_00, { date: '2027-01-02' });
  assert.deepEqual(await student.nudged(), ['food']);

  await student.patch('/profile', { weekly_limit_cents: 47_00 });
  const [overall] = await student.list('/nudges');
  assert.deepEqual([overall.week_start, overall.spent_cents], ['2026-12-28', 47_00]);
});

test('a net refund, income and transfers never nudge', async () => {
  const student = await budgeter();
  await student.eat(10_00);
  await student.eat(-45_00);
  await student.buy({ category: 'transfer', amount_cents: 500_00 });
  await student.buy({ category: 'income', amount_cents: -500_00 });
  assert.deepEqual(await student.nudged(), []);
});

test('nothing is recorded while nudges are off', async () => {
  const student = await budgeter({ nudges_on: false });
  await student.eat(150_00);
  assert.deepEqual(await student.nudged(), []);
});

test('a student with no limit yet is nudged only about budgets', async () => {
  const student = await budgeter({ weekly_limit_cents: undefined });
  await student.eat(150_00);
  assert.deepEqual(await student.nudged(), ['food']);
});
