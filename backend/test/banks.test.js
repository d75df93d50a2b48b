/** Linking, signing in again, webhooks and unlinking. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passLink } from '../../dev/link-bank.js';
import { catchUp } from '../app/banks/catch-up.js';
import { coffee, holdCalls, lunch, studentWithBank } from './support/banks.js';
import { everyRow } from './support/schema.js';
import { assertRefused, waitUntil, serverForFile } from './support/server.js';

const server = await serverForFile({
  settings: { PLAID_REDIRECT_URI: 'https://quarterjar.test/bank' },
});
const { plaid } = server.standIns;

const runWaitingJobs = () =>
  server.db.raw(
    `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now());
     select pg_notify('jobs:insert', '{"count":4}')`,
  );

test('Link is asked for two years of history, and is pending until the student is done', async () => {
  const student = await server.signUp();
  const { id, url } = await student.post('/banks/link-token');
  const link = plaid.linkAt(url);
  const poll = () => student.send('POST', '/banks', { link_id: id });
  assert.equal(link.request.transactions.days_requested, 730);
  assert.equal(link.request.user.client_user_id, student.id);
  assert.deepEqual(link.request.hosted_link, {
    completion_redirect_uri: `${server.url}/link-done`,
  });

  assert.equal((await poll()).status, 202);
  link.exit();
  assert.deepEqual((await poll()).body, { state: 'exited' });
  link.signIn(plaid.addLogin({ rows: [lunch()], accounts: [{ balance: 1204.5 }] }));

  const { status, body: bank } = await poll();
  const [row] = await student.list('/transactions');
  assert.equal(status, 201);
  assert.deepEqual([bank.institution_name, bank.status], ['Redwood Credit Union', 'active']);
  assert.deepEqual(bank.accounts, [
    {
      id: row.account_id,
      name: 'Checking',
      mask: '4410',
      type: 'depository',
      subtype: 'checking',
      balance_cents: 1204_50,
    },
  ]);
  assert.deepEqual([row.source, row.amount_cents, row.category], ['bank', 12_00, 'food']);
});

test('a link for the browser sheet returns to the app', async () => {
  const student = await server.signUp();
  const { url } = await student.post('/banks/link-token', { browser_sheet: true });
  const { hosted_link, redirect_uri } = plaid.linkAt(url).request;
  assert.deepEqual(hosted_link, {
    completion_redirect_uri: 'quarterjar://link-done',
    is_mobile_app: true,
  });
  assert.equal(redirect_uri, 'https://quarterjar.test/bank');
});

test('racing polls and a webhook exchange the token once; the webhook alone is enough', async () => {
  for (const polls of [4, 0]) {
    const student = await server.signUp();
    const login = plaid.addLogin({ rows: [lunch()] });
    const { id, url } = await student.post('/banks/link-token');
    plaid.linkAt(url).signIn(login);

    await Promise.all([
      plaid.linkAt(url).announce(),
      ...Array.from({ length: polls }, () => student.post('/banks', { link_id: id })),
    ]);

    await waitUntil(async () => assert.equal((await student.list('/transactions')).length, 1));
    assert.equal((await student.list('/banks')).length, 1);
    assert.equal(login.items.size, 1);
  }
});

test('linking the same accounts twice leaves one bank and one row', async () => {
  const { student, bank, login, stored } = await studentWithBank(server, [lunch()]);
  login.accounts[0].name = 'Renamed checking';

  const again = await student.send('POST', '/banks', await passLink(server, student, login));

  assertRefused(again, 409);
  assert.equal(again.body.error.fields.bank_id, bank.id);
  assert.equal((await stored()).length, 1);
  assert.equal(login.items.size, 1);

  const otherAccount = plaid.addLogin({ accounts: [{ mask: '9001' }] });
  await student.post('/banks', await passLink(server, student, otherAccount));
  assert.equal((await student.list('/banks')).length, 2);
});

test('two links to one login that finish together leave one Item', async () => {
  const student = await server.signUp();
  const login = plaid.addLogin({ rows: [lunch()] });
  const links = [await passLink(server, student, login), await passLink(server, student, login)];

  const answers = await Promise.all(links.map((link) => student.send('POST', '/banks', link)));

  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  await waitUntil(() => assert.equal(login.items.size, 1));
});

test('a bank is importing until its history is in, even when the first sync fails', async () => {
  for (const trouble of [{ error: 'INSTITUTION_DOWN' }, { updateStatus: 'NOT_READY' }]) {
    const student = await server.signUp();
    const login = Object.assign(plaid.addLogin({ rows: [lunch()] }), trouble);
    const bank = await student.post('/banks', await passLink(server, student, login));
    assert.deepEqual([bank.status, bank.importing], ['active', true]);

    Object.assign(login, { error: null, updateStatus: 'HISTORICAL_UPDATE_COMPLETE' });
    await runWaitingJobs();

    await waitUntil(async () => assert.equal((await student.list('/banks'))[0].importing, false));
    assert.equal((await student.list('/transactions')).length, 1);
  }
});

test('an expired login needs re-authentication until the next good sync; an outage does not', async () => {
  const { student, bank, login, sync, shownBank } = await studentWithBank(server, [lunch()]);

  login.error = 'INSTITUTION_DOWN';
  assertRefused(await student.send('POST', `/banks/${bank.id}/sync`), 502);
  assert.equal((await shownBank()).status, 'active');

  login.error = 'ITEM_LOGIN_REQUIRED';
  assert.equal((await sync()).status, 'needs_reauth');

  const link = await passLink(server, student, login, { bank_id: bank.id });
  const repaired = await student.post('/banks', link);
  assert.deepEqual([repaired.id, repaired.status, login.items.size], [bank.id, 'active', 1]);
});

test('a re-authentication link enables account selection', async () => {
  const { student, bank } = await studentWithBank(server);
  const { url } = await student.post('/banks/link-token', { bank_id: bank.id });
  assert.deepEqual(plaid.linkAt(url).request.update, { account_selection_enabled: true });
});

test('an account selected during re-authentication is added to the same bank', async () => {
  const { student, bank, login } = await studentWithBank(server, [lunch()]);
  login.accounts.push({ index: 1, name: 'Visa', mask: '0932', type: 'credit', balance: 4.5 });
  login.add(coffee({ account: 1 }));

  const link = await passLink(server, student, login, { bank_id: bank.id });
  const { accounts } = await student.post('/banks', link);

  assert.deepEqual(
    accounts.map(({ mask }) => mask),
    ['4410', '0932'],
  );
});

test('a slow failure cannot undo a later good sync', async () => {
  const { login, sync } = await studentWithBank(server);
  const held = holdCalls(login, '/transactions/sync');
  const slow = sync();
  await held.arrived;
  await sync();
  held.release('ITEM_LOGIN_REQUIRED');
  assert.equal((await slow).status, 'active');
});

test('webhooks bring new rows, and news of the login', async () => {
  const { student, bank, login, sync, stored, shownBank } = await studentWithBank(server);
  const becomes = (field, value) =>
    waitUntil(async () => assert.equal((await shownBank())[field], value));

  login.add(lunch());
  assert.deepEqual(await login.notify(), [200]);
  await waitUntil(async () => assert.equal((await stored()).length, 1));

  await login.expire();
  await becomes('status', 'needs_reauth');
  login.error = null;
  await login.notify('ITEM', 'LOGIN_REPAIRED');
  await becomes('status', 'active');

  await login.notify('ITEM', 'PENDING_DISCONNECT');
  await becomes('login_ends_soon', true);
  assert.equal((await sync()).login_ends_soon, true);
  await student.post('/banks', await passLink(server, student, login, { bank_id: bank.id }));
  await becomes('login_ends_soon', false);
});

test('a webhook is answered before its sync ends', async () => {
  const { login } = await studentWithBank(server);
  const held = holdCalls(login, '/transactions/sync');
  assert.deepEqual(await login.notify(), [200]);
  await held.arrived;
  held.release();
});

test('an unsigned, stale or altered webhook is refused', async () => {
  const body = JSON.stringify({ webhook_code: 'SYNC_UPDATES_AVAILABLE', item_id: 'unknown' });
  const deliver = async (signature) => {
    const headers = signature ? { 'plaid-verification': signature } : {};
    return (await fetch(`${server.url}/webhooks/plaid`, { method: 'POST', headers, body })).status;
  };
  const aged = (minutes) => ({ issuedAt: new Date(Date.now() - minutes * 60_000) });
  const [header, claims] = (await plaid.signWebhook(body)).split('.');
  const otherSignature = (await plaid.signWebhook('{}')).split('.')[2];

  assert.equal(await deliver(await plaid.signWebhook(body, aged(4))), 200);
  for (const signature of [
    undefined,
    await plaid.signWebhook(body, aged(5.1)),
    await plaid.signWebhook(`${body} `),
    await plaid.signWebhook(body, { kid: 'never-issued' }),
    `${header}.${claims}.${otherSignature}`,
    `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`,
  ]) {
    assert.equal(await deliver(signature), 401);
  }
});

test('a bank whose Item is gone keeps its rows and notes through a new link', async () => {
  const rows = [lunch(), coffee(), coffee(), lunch({ amount: 9, pending: true })];
  const { student, bank, login, sync, stored } = await studentWithBank(server, rows);
  for (const { id } of await stored()) await student.patch(`/transactions/${id}`, { note: id });
  login.items.clear();
  assert.equal((await sync()).status, 'unlinked');
  assertRefused(await student.send('POST', '/banks/link-token', { bank_id: bank.id }), 409);

  login.add(coffee());
  const relinked = await student.post('/banks', await passLink(server, student, login));

  assert.deepEqual([relinked.id, relinked.status], [bank.id, 'active']);
  assert.equal((await stored()).length, 5);
  assert.equal((await stored()).filter((row) => row.note === row.id).length, 4);
});

test('unlinking removes the rows and the Item, and a sync in flight brings none back', async () => {
  const { student, bank, login, stored } = await studentWithBank(server, [lunch()]);
  const own = await student.buy();
  login.add(lunch());
  const held = holdCalls(login, '/item/get');
  const inFlight = student.send('POST', `/banks/${bank.id}/sync`);
  await held.arrived;

  await student.delete(`/banks/${bank.id}`);
  held.release();

  assertRefused(await inFlight, 404);
  assert.deepEqual(await stored(), [own]);
  assert.equal(login.items.size, 0);
});

test('deleting the account removes its Items, whatever Plaid answers at that moment', async () => {
  const [working, gone, down] = await Promise.all([1, 2, 3].map(() => studentWithBank(server)));
  gone.login.items.clear();
  down.login.intercept = () => 'INTERNAL_SERVER_ERROR';

  for (const { student } of [working, gone, down]) await student.delete('/account');
  assert.deepEqual([working.login.items.size, down.login.items.size], [0, 1]);

  down.login.intercept = null;
  await runWaitingJobs();
  await waitUntil(() => assert.equal(down.login.items.size, 0));
});

test('no answer, log line or stored row holds an access token or the secret', async () => {
  const { student, bank, login } = await studentWithBank(server, [lunch()]);
  login.error = 'INTERNAL_SERVER_ERROR';
  const failure = await student.send('POST', `/banks/${bank.id}/sync`);
  const answers = [bank, failure, await student.get('/changes')];

  const everything = JSON.stringify([answers, server.logged, await everyRow(server.db)]);
  assert.match(everything, /INTERNAL_SERVER_ERROR/);
  assert.doesNotMatch(everything, new RegExp(`access-sandbox|${plaid.settings.PLAID_SECRET}`));
  assert.doesNotMatch(JSON.stringify(answers), /token/);
});

test('the periodic round makes up for a lost webhook, and drops old holds', async () => {
  const hold = lunch({ id: 'hold', pending: true });
  const { student, login, sync, shownBank } = await studentWithBank(server, [hold]);
  login.remove('hold');
  await sync();
  login.add(coffee());
  login.reachedAt = '2026-11-18T08:00:00.000Z';
  server.clock.set('2026-11-20T12:00:00Z');

  await catchUp(server.context);

  await waitUntil(async () => assert.equal((await shownBank()).data_as_of, login.reachedAt));
  const kept = await server.db('transactions').where({ user_id: student.id }).pluck('merchant');
  assert.deepEqual(kept, ['Campus Cafe']);
});
