/** Splits, paybacks and meal plans, as a phone that follows the changes feed sees them. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { mealPlanFigures } from '@quarterjar/rules/meal-plan';
import { suggestedPaybacks } from '@quarterjar/rules/payback-suggestions';
import { owedToYou } from '@quarterjar/rules/paybacks';
import { weekFigures } from '@quarterjar/rules/week';
import { linkBank } from '../../dev/link-bank.js';
import { payBack, splitWith } from '../../dev/split.js';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();

const DINNER = { merchant: 'Thai Canteen', amount_cents: 54_00, category: 'food' };
const CHARGE = { name: 'TST* THAI CANTEEN', amount: 54, code: 'FOOD_AND_DRINK_RESTAURANT' };
const ZELLE = {
  name: 'Zelle payment from Maya Chen 2093',
  amount: -18,
  code: 'TRANSFER_IN_TRANSFER_IN_FROM_APPS',
};
const PLAN = {
  unit: 'dollars',
  expires_on: '2026-12-11',
  balances: [{ date: TODAY, amount: 300_00 }],
};

/** A student whose `book()` is built only from what the feed has sent since the last call. */
async function studentWithPhone() {
  const student = await server.signUp();
  const held = { transactions: [] };
  let cursor = '';

  async function book() {
    const page = await student.get(`/changes?cursor=${cursor}`);
    cursor = page.next_cursor;
    for (const { kind, id, record } of page.data) {
      held[kind] = (held[kind] ?? []).filter((each) => each.id !== id).concat(record ?? []);
    }
    return page.has_more ? book() : { ...held, profile: page.profile };
  }

  async function sees(expected) {
    const now = await book();
    const figures = { spent: weekFigures(now, TODAY).spentCents, owed: owedToYou(now).owedCents };
    assert.deepEqual(figures, expected);
  }
  return { ...student, book, sees };
}

const cash = (amount_cents) => ({ kind: 'cash', amount_cents, date: TODAY });

const transfer = (row, amount_cents) => ({
  ...cash(amount_cents),
  kind: 'transfer',
  transaction_id: row.id,
});

test('a dinner is split, paid back in parts and partly written off', async () => {
  const student = await studentWithPhone();
  const split = await splitWith(student, await student.buy(DINNER), { Maya: null, Sam: null });
  await student.sees({ spent: 18_00, owed: 36_00 });

  const venmo = await student.buy({ merchant: 'Venmo', amount_cents: -18_00, category: 'food' });
  await payBack(student, split, 'Maya', transfer(venmo, 18_00));
  await payBack(student, split, 'Sam', cash(10_00));
  await student.sees({ spent: 18_00, owed: 8_00 });

  const writeOff = await payBack(student, split, 'Sam', { ...cash(8_00), kind: 'write_off' });
  await student.sees({ spent: 26_00, owed: 0 });
  await student.delete(`/paybacks/${writeOff.id}`);
  await student.sees({ spent: 18_00, owed: 8_00 });

  await student.delete(`/splits/${split.id}`);
  await student.sees({ spent: 36_00, owed: 0 });
});

test('nudges count only the student’s share, until a write-off', async () => {
  const student = await server.signUp();
  await student.post('/budgets', { category: 'food', weekly_cents: 20_00 });
  const dinner = await student.buy({ ...DINNER, more_to_come: true });
  const split = await splitWith(student, dinner, { Maya: 40_00 });
  assert.deepEqual(await student.list('/nudges'), []);

  await payBack(student, split, 'Maya', { ...cash(40_00), kind: 'write_off' });
  assert.deepEqual(
    (await student.list('/nudges')).map((nudge) => nudge.category),
    ['food'],
  );
});

test('a split or payback that doesn’t add up is refused, and changes nothing', async () => {
  const student = await studentWithPhone();
  const dinner = await student.buy(DINNER);
  const venmo = await student.buy({ amount_cents: -10_00, category: 'transfer' });
  const split = await splitWith(student, dinner, { Maya: 20_00, Sam: 20_00 });
  const paid = { ...transfer(venmo, 8_00), id: randomUUID() };
  await payBack(student, split, 'Maya', paid);
  await payBack(student, split, 'Maya', paid);

  for (const [attempt, message] of [
    [() => splitWith(student, dinner, { Ana: 54_01 }), /add up to \$54.01, more than the \$54.00/],
    [() => splitWith(student, dinner, { Ana: null, ' ana': null }), /same name/],
    [() => splitWith(student, dinner, {}), /at least one friend/],
    [() => splitWith(student, dinner, { Ana: null }), /Maya has settled some/],
    [() => splitWith(student, venmo, { Ana: null }), /Only money spent/],
    [() => student.patch(`/transactions/${dinner.id}`, { amount_cents: 39_99 }), /up to \$40.00/],
    [() => student.patch(`/transactions/${venmo.id}`, { amount_cents: -7_99 }), /\$8.00 of this/],
    [() => payBack(student, split, 'Maya', cash(12_01)), /Maya owes only \$12.00/],
    [() => payBack(student, split, 'Sam', transfer(venmo, 2_01)), /Only \$2.00 of that payment/],
    [() => payBack(student, split, 'Sam', transfer(dinner, 1_00)), /Only money received/],
    [() => payBack(student, split, 'Sam', { ...cash(1_00), kind: 'transfer' }), /names its/],
    [() => payBack(student, split, 'Sam', { ...cash(1_00), date: '2026-10-08' }), /future/],
  ]) {
    await assert.rejects(attempt, new RegExp(`answered 400: .*${message.source}`));
  }
  await student.sees({ spent: 14_00, owed: 32_00 });
});

test('a payback cannot name another student’s row', async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  const split = await splitWith(student, await student.buy(DINNER), { Maya: null });
  const theirs = await other.buy({ amount_cents: -18_00 });
  await assert.rejects(payBack(student, split, 'Maya', transfer(theirs, 18_00)), /answered 404/);
});

test('a debt older than the phone’s history is kept, and follows edits to its purchase', async () => {
  const student = await studentWithPhone();
  const dinner = await student.buy({ ...DINNER, date: '2025-11-01' });
  await splitWith(student, dinner, { Maya: null });
  assert.deepEqual((await student.book()).transactions, []);
  await student.sees({ spent: 0, owed: 27_00 });

  await student.patch(`/transactions/${dinner.id}`, { amount_cents: 30_00 });
  assert.equal((await student.book()).splits[0].purchase.amount_cents, 30_00);
  await student.sees({ spent: 0, owed: 15_00 });

  await student.delete(`/transactions/${dinner.id}`);
  await student.sees({ spent: 0, owed: 0 });
});

test('a split lasts while its charge is withdrawn and then posts with a tip', async () => {
  const student = await studentWithPhone();
  const rows = [{ ...CHARGE, id: 'p1', pending: true }];
  const { login, sync } = await linkBank(server, student, { rows });
  await splitWith(student, (await student.list('/transactions'))[0], { Maya: null, Sam: null });
  assert.equal(weekFigures(await student.book(), TODAY).pendingCents, 18_00);

  login.remove('p1');
  await sync();
  await student.sees({ spent: 0, owed: 0 });

  login.add({ ...CHARGE, amount: 63, pending_id: 'p1' });
  await sync();
  await student.sees({ spent: 21_00, owed: 42_00 });
});

for (const [ending, end] of Object.entries({
  'takes its row back': ({ login, sync }) => login.remove('t1') && sync(),
  'is unlinked': ({ bank }, student) => student.delete(`/banks/${bank.id}`),
})) {
  test(`a split and its payback last through a merge, and after the bank ${ending}`, async () => {
    const student = await studentWithPhone();
    const entry = await student.buy(DINNER);
    const split = await splitWith(student, entry, { Maya: null, Sam: null });
    const linked = await linkBank(server, student, { rows: [{ ...CHARGE, id: 't1' }, ZELLE] });
    await student.post(`/transactions/${entry.id}/merge`);
    await student.sees({ spent: 18_00, owed: 36_00 });

    const [{ row, payers }] = suggestedPaybacks(await student.book());
    await payBack(student, split, payers[0].name, transfer(row, 18_00));
    await student.patch(`/transactions/${row.id}`, { category: 'food' });
    await student.sees({ spent: 18_00, owed: 18_00 });

    await end(linked, student);
    await student.sees({ spent: 18_00, owed: 18_00 });
    assert.equal((await student.book()).splits[0].transaction_id, entry.id);
  });
}

test('when both rows of a merge were split, the debt is counted once', async () => {
  const student = await studentWithPhone();
  await linkBank(server, student, { rows: [CHARGE] });
  const entry = await student.buy(DINNER);
  await splitWith(student, entry, { Maya: null });
  await splitWith(student, { id: entry.duplicate_of }, { Maya: null });
  await student.sees({ spent: 54_00, owed: 54_00 });

  await student.post(`/transactions/${entry.id}/merge`);
  await student.sees({ spent: 27_00, owed: 27_00 });
});

test('a meal plan purchase draws on the plan, and stays off the ring once the plan is gone', async () => {
  const student = await studentWithPhone();
  const left = async () => mealPlanFigures(await student.book(), TODAY)[0].left;
  const plan = await student.post('/meal-plan', PLAN);
  const lunch = await student.buy({ amount_cents: 12_00 });
  await student.post('/meal-plan-charges', { transaction_id: lunch.id, unit: 'dollars' });
  assert.equal(await left(), 288_00);

  const past = { ...PLAN, expires_on: '2026-10-06' };
  assertRefused(await student.send('POST', '/meal-plan', past), 400, 'expires_on');
  await student.patch(`/transactions/${lunch.id}`, { amount_cents: 10_00 });
  assert.equal(await left(), 290_00);

  await student.delete(`/meal-plan/${plan.id}`);
  await student.sees({ spent: 0, owed: 0 });
});

test('the runway counts a whole dinner and each payback once, and no meal plan purchase', async () => {
  const student = await server.signUp();
  // With one week to go, the weekly figure is the money on hand.
  await student.put('/term', { ends_on: '2026-10-13', on_hand_cents: 200_00, expected: [] });
  const onHand = async () => (await student.get('/term')).weekly_cents;

  const lunch = await student.buy({ amount_cents: 12_00 });
  await student.post('/meal-plan-charges', { transaction_id: lunch.id, unit: 'swipes' });
  const split = await splitWith(student, await student.buy(DINNER), { Maya: null, Sam: null });
  assert.equal(await onHand(), 146_00);

  const venmo = await student.buy({ merchant: 'Venmo', amount_cents: -18_00, category: 'food' });
  await payBack(student, split, 'Maya', transfer(venmo, 18_00));
  await payBack(student, split, 'Sam', cash(10_00));
  await payBack(student, split, 'Sam', { ...cash(8_00), kind: 'write_off' });
  assert.equal(await onHand(), 174_00);
});
