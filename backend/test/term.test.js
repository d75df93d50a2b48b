/** The term runway, bills, and what is kept out of the weekly limit. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkBank } from '../../dev/link-bank.js';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();

/** Ten weeks from today. */
const TERM = { ends_on: '2026-12-15', on_hand_cents: 3000_00, expected: [] };
const RENT = {
  merchant: 'Rent',
  amount_cents: 700_00,
  category: 'housing',
  cadence: 'monthly',
  next_date: '2026-11-01',
};

const weekly = async (student) => (await student.get('/term')).weekly_cents;

test('the runway sets aside bills and goals, and holds while they are paid', async () => {
  const student = await server.signUp();
  assertRefused(await student.send('GET', '/term'), 404);
  const saved = await student.put('/term', TERM);
  assert.deepEqual(saved, { ...saved, ...TERM, weekly_cents: 300_00 });

  await student.post('/bills', RENT);
  const goal = await student.post('/goals', {
    name: 'Trip',
    target_cents: 500_00,
    saved_cents: 300_00,
    target_date: TERM.ends_on,
  });
  assert.equal(await weekly(student), 140_00);

  await student.patch(`/goals/${goal.id}`, { saved_cents: 350_00 });
  assert.equal(await weekly(student), 140_00);
  assert.equal((await student.put('/term', TERM)).weekly_cents, 140_00);

  server.clock.set('2026-10-28T12:00:00-07:00');
  const before = await weekly(student);
  await student.buy({ ...RENT, date: '2026-10-28' });
  assert.equal(await weekly(student), before);
});

test('bank rows move it: aid and Zelle rent do, a card payment does not', async () => {
  const student = await server.signUp();
  const { login, sync } = await linkBank(server, student);
  await student.post('/bills', { ...RENT, next_date: TODAY });
  const expected = [{ name: 'Aid', amount_cents: 1000_00, date: '2026-10-09' }];
  await student.put('/term', { ...TERM, expected });

  login.add({
    name: 'Zelle payment to Maya Chen',
    amount: 700,
    code: 'TRANSFER_OUT_ACCOUNT_TRANSFER',
  });
  login.add({ name: 'UC REGENTS REFUND', amount: -1000, code: 'TRANSFER_IN_DEPOSIT' });
  login.add({ name: 'VISA AUTOPAY', amount: 150, code: 'LOAN_PAYMENTS_CREDIT_CARD_PAYMENT' });
  await sync();

  const term = await student.get('/term');
  assert.deepEqual(
    [term.balance_cents, term.income_cents, term.bills_cents, term.weekly_cents],
    [3300_00, 0, 1400_00, 190_00],
  );
  const correct = () => student.put('/term', { ...TERM, on_hand_cents: 3300_00, expected });
  assert.deepEqual(
    [(await correct()).weekly_cents, (await correct()).weekly_cents],
    [190_00, 190_00],
  );
});

test('a purchase logged before the count is not taken off when the bank repeats it', async () => {
  const student = await server.signUp();
  const { login, sync } = await linkBank(server, student);
  const entry = await student.buy({
    merchant: 'UC Davis',
    amount_cents: 900_00,
    category: 'education',
  });
  await student.post('/exclusions', { transaction_id: entry.id });
  await student.put('/term', TERM);

  login.add({ merchant_name: 'UC Davis', amount: 900, code: 'GENERAL_SERVICES_EDUCATION' });
  await sync();
  assert.equal(await weekly(student), 300_00);

  const merged = await student.post(`/transactions/${entry.id}/merge`);
  assert.equal(await weekly(student), 300_00);
  assert.equal((await student.list('/exclusions'))[0].transaction_id, merged.id);
});

async function startTermWithPendingCharge() {
  const student = await server.signUp();
  const charge = { id: 'pending', pending: true, name: 'DINER', amount: 20 };
  const bank = await linkBank(server, student, { rows: [charge] });
  await student.put('/term', TERM);
  return { student, ...bank };
}

test('a tip on a charge that was pending at the count lowers the balance', async () => {
  const { student, login, sync } = await startTermWithPendingCharge();
  login.post('pending', { amount: 24 });
  await sync();
  assert.equal((await student.get('/term')).balance_cents, 2996_00);
});

test('a hold that was pending at the count returns to the balance when released', async () => {
  const { student, login, sync } = await startTermWithPendingCharge();
  login.remove('pending');
  await sync();
  assert.equal((await student.get('/term')).balance_cents, 3020_00);
});

test('a new term starts afresh with what the goals hold', async () => {
  const student = await server.signUp();
  await student.put('/term', { ...TERM, ends_on: TODAY });
  const goal = await student.post('/goals', { name: 'Laptop', target_cents: 900_00 });
  await student.patch(`/goals/${goal.id}`, { saved_cents: 100_00 });
  assert.equal((await student.get('/term')).goals_cents, 100_00);

  server.clock.set('2026-10-08T00:01:00-07:00');
  const ended = await student.get('/term');
  assert.deepEqual([ended.status, ended.weekly_cents], ['ended', null]);
  assert.equal((await student.put('/term', TERM)).goals_cents, 0);
});

test('bad input is refused by name and changes nothing', async () => {
  const student = await server.signUp();
  const before = await student.put('/term', TERM);
  for (const [changes, field] of [
    [{ ends_on: '2026-10-06' }, 'ends_on'],
    [{ ends_on: '2027-10-06' }, 'ends_on'],
    [{ on_hand_cents: 10.5 }, 'on_hand_cents'],
    [{ counted_on: '2026-10-08' }, 'counted_on'],
    [{ expected: [{ name: 'Pay', amount_cents: -1, date: TODAY }] }, 'expected.0.amount_cents'],
  ]) {
    assertRefused(await student.send('PUT', '/term', { ...TERM, ...changes }), 400, field);
  }
  assertRefused(
    await student.send('POST', '/bills', { ...RENT, cadence: 'daily' }),
    400,
    'cadence',
  );
  assertRefused(
    await student.send('POST', '/bills', { ...RENT, category: 'income' }),
    400,
    'category',
  );
  assert.deepEqual(await student.get('/term'), before);
});

test('a bill per term follows the campus’s calendar', async () => {
  const student = await server.signUp({ campus_id: 'berkeley' });
  await student.post('/bills', { ...RENT, cadence: 'termly', next_date: TODAY });
  assert.equal(
    (await student.put('/term', { ...TERM, ends_on: '2027-02-01' })).bills_cents,
    700_00,
  );
});

test('a bill counts against the limit until it is kept out', async () => {
  const nudgesAfterPaying = async (options) => {
    const student = await server.signUp();
    await student.post('/bills', { ...RENT, next_date: TODAY, ...options });
    await student.buy(RENT);
    return (await student.list('/nudges')).length;
  };
  assert.deepEqual(
    [await nudgesAfterPaying({}), await nudgesAfterPaying({ kept_out: true })],
    [1, 0],
  );
});

test('recurring charges are suggested until they are confirmed or dismissed', async () => {
  const student = await server.signUp();
  for (const date of ['2026-08-02', '2026-09-03', '2026-10-02']) {
    await student.buy({ merchant: 'Spotify', amount_cents: 5_99, category: 'entertainment', date });
  }
  for (const date of ['2025-03-10', '2026-03-11']) {
    await student.buy({ merchant: 'Namecheap', amount_cents: 14_98, category: 'other', date });
  }
  const [domain, spotify] = await student.list('/bills/suggestions');
  assert.deepEqual([domain.next_date, spotify.next_date], ['2027-03-11', '2026-11-02']);
  assert.equal((await student.put('/term', TERM)).bills_cents, 0);

  await student.post('/bills', spotify);
  const dismissal = await student.post('/dismissed-bills', domain);
  assert.deepEqual(await student.list('/bills/suggestions'), []);
  await student.delete(`/dismissed-bills/${dismissal.id}`);
  assert.deepEqual(await student.list('/bills/suggestions'), [domain]);
});

test('a count that uploads late deducts the bank rows that arrived after it', async () => {
  const student = await server.signUp();
  const { login, sync } = await linkBank(server, student, {
    rows: [{ name: 'Target', amount: 5 }],
  });
  const [knownRow] = await student.list('/transactions');
  login.add({ name: 'Safeway', amount: 40 });
  login.add({ name: 'Chipotle', amount: 10, pending: true });
  await sync();

  const term = await student.put('/term', { ...TERM, last_bank_row_at: knownRow.created_at });

  assert.equal(term.balance_cents, 2950_00);
});

test('an entry logged before the count is not deducted when it merges into a later bank row', async () => {
  const student = await server.signUp();
  const { login, sync } = await linkBank(server, student, {
    rows: [{ name: 'Target', amount: 5 }],
  });
  const [knownRow] = await student.list('/transactions');
  const entry = await student.buy({ merchant: 'Safeway', amount_cents: 40_00 });
  await student.put('/term', { ...TERM, last_bank_row_at: knownRow.created_at });

  login.add({ name: 'Safeway', amount: 40 });
  await sync();
  await student.post(`/transactions/${entry.id}/merge`);

  assert.equal((await student.get('/term')).balance_cents, 3000_00);
});
