/** Real server processes that are killed, cut off from the database, doubled and shut down. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import getPort from 'get-port';
import { connect } from '../../backend/app/core/database.js';
import { holdCalls, lunch } from '../../backend/test/support/banks.js';
import { connectedSocket } from '../socket.js';
import { waitUntil } from '../../backend/test/support/server.js';
import { createClient } from '../../dev/client.js';
import { createScratchDatabase } from '../../dev/database.js';
import { linkBank } from '../../dev/link-bank.js';
import { startStandIns } from '../../dev/server.js';
import { startServerProcess } from '../server-process.js';
import { dayInCalifornia, signUpAt } from '../server.js';
import { createDevice } from '../sync/device.js';

const database = await createScratchDatabase();
const db = connect(database.url, console);
const {
  standIns,
  environment,
  stop: stopStandIns,
} = await startStandIns({ DATABASE_URL: database.url });
after(() => Promise.all([stopStandIns(), db.destroy().then(database.drop)]));

async function startServer(t, port) {
  const PORT = port ?? (await getPort());
  const server = await startServerProcess({
    ...environment,
    PORT,
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
  });
  t.after(() => server.stop('SIGKILL'));
  return { ...server, port: PORT, standIns };
}

/** Stalls `work` in the middle of its write to the transactions, and meanwhile runs `fault`. */
async function strikeMidWrite(work, fault) {
  let ended;
  await db.transaction(async (trx) => {
    await trx.raw('lock table transactions in exclusive mode');
    ended = Promise.allSettled([work()]);
    await waitUntil(async () =>
      assert.ok(
        await trx('pg_locks')
          .where({ granted: false })
          .whereRaw("relation = 'transactions'::regclass")
          .first(),
      ),
    );
    await fault(trx);
  });
  await ended;
}

test('two processes that start together share live updates, jobs, nudges and limits', async (t) => {
  const [first, second] = await Promise.all([startServer(t), startServer(t)]);
  const student = await signUpAt(first.url);
  const clients = [student, createClient(second.url, student.token)];
  const onBoth = (count, call) =>
    Promise.all(Array.from({ length: count }, (_, n) => call(clients[n % 2])));

  const socket = await connectedSocket(second.url, student.token);
  await Promise.all([
    once(socket, 'changed'),
    student.post('/budgets', { category: 'food', weekly_cents: 20_00 }),
  ]);

  const meal = {
    merchant: 'Chipotle',
    amount_cents: 12_00,
    category: 'food',
    date: dayInCalifornia(new Date()),
  };
  await onBoth(6, (client) => client.addTransaction(meal));
  assert.deepEqual(
    (await student.list('/nudges')).map(({ category }) => category),
    ['food'],
  );

  const refreshes = await onBoth(8, (client) => client.send('POST', '/ai/recommendations'));
  assert.equal(refreshes.filter(({ status }) => status < 300).length, 3);

  const { login } = await linkBank(first, student, { rows: [] });
  const jobsDone = () =>
    waitUntil(async () =>
      assert.deepEqual(await db('graphile_worker.jobs').whereRaw('run_at <= now()'), []),
    );
  await jobsDone();
  const calls = [];
  login.intercept = (path) => void calls.push(path);
  await login.notify();
  await jobsDone();
  assert.equal(calls.filter((path) => path === '/transactions/sync').length, 1);

  await Promise.all([once(socket, 'disconnect'), student.post('/auth/logout')]);
});

test('a server killed in the middle of a bank sync or a replay loses and doubles nothing', async (t) => {
  let server = await startServer(t);
  const kill = () => server.stop('SIGKILL');
  const student = await signUpAt(server.url);
  const stored = (source) => student.list(`/transactions?source=${source}`);

  const { login, bank } = await linkBank(server, student, { rows: [lunch()] });
  for (let n = 1; n <= 20; n++) login.add(lunch({ amount: n }));
  await strikeMidWrite(() => student.post(`/banks/${bank.id}/sync`), kill);
  server = await startServer(t, server.port);
  assert.equal((await stored('bank')).length, 1);
  await student.post(`/banks/${bank.id}/sync`);
  assert.deepEqual(
    (await stored('bank')).map((row) => row.amount_cents).sort(),
    login
      .rows()
      .map((row) => row.amount * 100)
      .sort(),
  );

  const device = await createDevice(server.url, student);
  t.after(device.stop);
  device.network = () => 'request lost';
  const ids = [];
  for (let n = 0; n < 10; n++) ids.push(await device.buy());
  device.network = ({ data }) => (data?.includes(ids[4]) ? 'reply lost' : 'fine');
  await device.sync();
  device.network = () => 'fine';
  await strikeMidWrite(device.sync, kill);
  server = await startServer(t, server.port);
  assert.equal((await stored('manual')).length, 5);
  await device.sync();
  assert.deepEqual((await stored('manual')).map(({ id }) => id).sort(), ids.sort());
  assert.deepEqual(device.state().outbox, []);
});

test('when its database connections are cut, a server carries on, live updates and jobs included', async (t) => {
  const [server, other] = await Promise.all([startServer(t), startServer(t)]);
  const student = await signUpAt(server.url);
  const { login } = await linkBank(server, student, { rows: [] });
  const socket = await connectedSocket(other.url, student.token);
  const device = await createDevice(server.url, student);
  t.after(device.stop);

  const cutOthers =
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
  await strikeMidWrite(
    () => device.buy().then(device.sync),
    (trx) => trx.raw(cutOthers),
  );
  await waitUntil(async () => assert.equal((await student.list('/transactions')).length, 1));

  login.add(lunch({ amount: 30 }));
  await login.notify();
  await waitUntil(async () => assert.equal((await student.list('/transactions')).length, 2));

  let heard = false;
  socket.on('changed', () => (heard = true));
  await waitUntil(async () => {
    await student.patch('/profile', {});
    assert.ok(heard);
  });
  assert.deepEqual(await Promise.all([server.stop(), other.stop()]), [0, 0]);
});

test('on SIGTERM a server finishes the request in hand, closes its sockets and exits cleanly', async (t) => {
  const server = await startServer(t);
  const student = await signUpAt(server.url);
  const { login, bank } = await linkBank(server, student, { rows: [] });
  const socket = await connectedSocket(server.url, student.token);
  const held = holdCalls(login, '/transactions/sync');
  const answer = student.send('POST', `/banks/${bank.id}/sync`);
  await held.arrived;

  const exitCode = server.stop();
  await once(socket, 'disconnect');
  held.release();
  assert.deepEqual([(await answer).status, await exitCode], [200, 0]);
});

test('a server does not start without its settings, and names them', async () => {
  await assert.rejects(startServerProcess({}), /DATABASE_URL is missing[^]*TOKEN_KEY is missing/);
});
