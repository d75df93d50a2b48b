import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@quarterjar/rules/days';
import { RECORD_KINDS } from '@quarterjar/rules/records';
import fc from 'fast-check';
import { recordQueries } from '../../backend/app/core/records.js';
import { waitUntil, serverForFile, TODAY } from '../../backend/test/support/server.js';
import { createDevice } from './device.js';

const server = await serverForFile();

async function newPhone(t) {
  const student = await server.signUp();
  const device = await createDevice(server.url, student);
  t.after(device.stop);
  return { student, device };
}

const amountsById = (rows) => new Map(rows.map((row) => [row.id, row.amount_cents]));
const forWrites =
  (fate) =>
  ({ method }) =>
    method === 'get' ? 'fine' : fate;

test('the phone knows every kind of record that the server feeds it', () => {
  assert.deepEqual(Object.keys(recordQueries(server.context)).sort(), [...RECORD_KINDS].sort());
});

test('after random changes, lost replies and restarts, the phone equals the server', async (t) => {
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'restart', 'sync', 'elsewhere'),
    cents: fc.integer({ min: 1, max: 99_99 }),
  });
  const fate = fc.constantFrom('fine', 'fine', 'fine', 'request lost', 'reply lost', {
    status: 503,
  });
  const scenario = [
    fc.array(step, { minLength: 15, maxLength: 30 }),
    fc.array(fate, { minLength: 7 }),
  ];

  const property = fc.asyncProperty(...scenario, async (steps, fates) => {
    const { student, device } = await newPhone(t);
    const expected = new Map();
    const own = [];
    let requests = 0;
    device.network = () => fates[requests++ % fates.length];

    for (const { action, cents } of steps) {
      const index = cents % own.length;
      if (action === 'restart' || action === 'sync') {
        await device[action]();
      } else if (action === 'elsewhere') {
        expected.set((await student.buy({ amount_cents: cents })).id, cents);
      } else if (action === 'add' || own.length === 0) {
        own.push(await device.buy({ amount_cents: cents, date: addDays(TODAY, -(cents % 5)) }));
        expected.set(own.at(-1), cents);
      } else if (action === 'edit') {
        await device.ledger.update('transactions', own[index], { amount_cents: cents });
        expected.set(own[index], cents);
      } else {
        await device.ledger.remove('transactions', own[index]);
        expected.delete(...own.splice(index, 1));
      }
      const shown = amountsById(device.rows());
      for (const id of own) assert.equal(shown.get(id), expected.get(id));
      for (const id of shown.keys()) assert.ok(expected.has(id), 'a deleted row is back');
    }

    device.network = () => 'fine';
    await device.sync();
    await device.restart();
    const stored = await student.list('/transactions');
    assert.deepEqual(amountsById(stored), expected);
    assert.deepEqual(device.rows(), stored);
    assert.deepEqual(device.state().outbox, []);
  });
  await fc.assert(property, { seed: 2027, numRuns: 15 });
});

test('a refusal holds back later changes to that row alone, until Retry', async (t) => {
  const { student, device } = await newPhone(t);
  const early = await device.buy({ date: addDays(TODAY, 1) });
  await device.ledger.update('transactions', early, { note: 'Lunch' });
  const other = await device.buy();
  await device.sync();
  await device.restart();
  assert.deepEqual(
    device.rows().map(({ id, upload }) => [id, upload]),
    [
      [early, 'failed'],
      [other, undefined],
    ],
  );

  server.clock.set('2026-10-08T12:00:00-07:00');
  await device.ledger.retry(device.state().outbox[0]);
  assert.equal((await student.get(`/transactions/${early}`)).note, 'Lunch');
});

test('a 401, a 429, a 5xx and a stranger’s 4xx are no verdict on an entry', async (t) => {
  const { student, device } = await newPhone(t);
  const refusal = (status) => ({ status, data: { error: { code: 'some', message: 'No.' } } });
  device.network = () => 'request lost';
  await device.buy();

  const slowDown = { ...refusal(429), headers: { 'retry-after': '1' } };
  for (const response of [refusal(401), refusal(500), { status: 403, data: '<html>' }, slowDown]) {
    device.network = forWrites(response);
    await device.sync();
    assert.equal(device.rows()[0].upload, 'pending');
  }
  assert.equal(device.state().trouble, 'busy');

  device.network = () => 'fine';
  await waitUntil(async () => assert.equal((await student.list('/transactions')).length, 1));
});

test('a Wi-Fi sign-in page that answers 200 to everything loses nothing', async (t) => {
  const { student, device } = await newPhone(t);
  device.network = () => ({
    status: 200,
    data: '<html>Accept the terms</html>',
    headers: { 'content-type': 'text/html' },
  });
  await device.buy();
  await device.sync();
  device.network = () => 'fine';
  await device.sync();
  assert.equal((await student.list('/transactions')).length, 1);
});

test('a delete that finds nothing is done, and an edit that finds nothing is refused', async (t) => {
  const { student, device } = await newPhone(t);
  const ids = [await device.buy(), await device.buy()];
  await device.sync();
  device.network = () => 'request lost';
  for (const id of ids) await student.delete(`/transactions/${id}`);
  await device.ledger.remove('transactions', ids[0]);
  await device.ledger.update('transactions', ids[1], { note: 'Too late' });

  device.network = () => 'fine';
  await device.sync();
  assert.deepEqual(
    device.state().outbox.map(({ id, refusal }) => [id, refusal]),
    [[ids[1], 'That transaction doesn’t exist.']],
  );
  assert.deepEqual(device.rows(), []);
});

test('a new time zone goes out before the entries dated in it, and only once', async (t) => {
  const { student, device } = await newPhone(t);
  device.timeZone = 'Asia/Tokyo';
  await device.buy({ date: addDays(TODAY, 1) });
  await device.sync();
  assert.deepEqual(device.state().outbox, []);

  await student.patch('/profile', { tz: 'America/Chicago' });
  await device.restart();
  await device.sync();
  assert.equal((await student.get('/profile')).tz, 'America/Chicago');
});

test('a damaged cache is fetched afresh, and the outbox is untouched', async (t) => {
  const { student, device } = await newPhone(t);
  await device.buy();
  for (const [name, damage] of [
    ['head', '{"form'],
    ['a', 'null'],
    ['b', '[[1,2]]'],
  ]) {
    await device.sync();
    device.network = () => 'request lost';
    await device.buy();
    device.storage.items.set(`cache:${student.id}:${name}`, damage);
    await device.restart();
    assert.equal(device.state().cursor, undefined);
    device.network = () => 'fine';
  }
  await device.sync();
  assert.equal(device.rows().length, 4);
  assert.deepEqual(device.rows(), await student.list('/transactions'));
});

test('with storage full a save says so, and what was queued waits until it is cached', async (t) => {
  const { student, device } = await newPhone(t);
  device.storage.full = /./;
  await assert.rejects(device.buy(), /storage is full/);

  device.storage.full = /^cache/;
  await device.buy();
  await device.sync();
  await device.restart();
  assert.deepEqual(
    device.rows().map(({ upload }) => upload),
    ['pending'],
  );

  device.storage.full = null;
  await device.sync();
  await device.restart();
  assert.equal(device.rows().length, 1);
  assert.deepEqual(device.rows(), await student.list('/transactions'));
});
