/** Responses that Plaid's schema permits but that the stand-in does not send by default. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fetchUpdate } from '../app/banks/fetch-update.js';
import { holdCalls, lunch, studentWithBank } from './support/banks.js';
import { assertRefused, waitUntil, serverForFile } from './support/server.js';

const server = await serverForFile();
const { plaid } = server.standIns;

/** Completes Link for `login`, and applies `overrides` to the session's added-Item result. */
async function completeLink(student, login, overrides) {
  const { id, url } = await student.post('/banks/link-token');
  const link = plaid.linkAt(url);
  link.signIn(login);
  Object.assign(link.session.results.item_add_results[0], overrides);
  return { link, pollLink: () => student.send('POST', '/banks', { link_id: id }) };
}

for (const [missingField, overrides] of Object.entries({
  institution: { institution: null },
  accounts: { accounts: [] },
  masks: { accounts: [{ name: 'Official Checking Account', mask: null }] },
})) {
  test(`a second link is refused when Link's metadata has no ${missingField}`, async () => {
    const { student, login, stored } = await studentWithBank(server, [lunch()]);
    const { pollLink } = await completeLink(student, login, overrides);

    assertRefused(await pollLink(), 409);
    assert.equal((await stored()).length, 1);
    await waitUntil(() => assert.equal(login.items.size, 1));
  });
}

test('the institution name is read from the Item when Link omits it', async () => {
  const student = await server.signUp();
  const { pollLink } = await completeLink(student, plaid.addLogin(), { institution: null });
  assert.equal((await pollLink()).body.institution_name, 'Redwood Credit Union');
});

test('a poll returns the bank when the webhook job is already exchanging the token', async () => {
  const login = plaid.addLogin();
  const { link, pollLink } = await completeLink(await server.signUp(), login);
  const exchange = holdCalls(login, '/item/public_token/exchange');
  await link.announce();
  await exchange.arrived;

  const response = pollLink();
  await Promise.race([response, setTimeout(300)]);
  exchange.release();

  assert.equal((await response).status, 201);
});

test('an expired public token answers 409 link_expired', async () => {
  const student = await server.signUp();
  const { pollLink } = await completeLink(student, plaid.addLogin(), { public_token: 'expired' });
  const { status, body } = await pollLink();
  assert.deepEqual([status, body.error.code], [409, 'link_expired']);
});

test('re-authentication completes when its session has a result but no finished_at', async () => {
  const { student, bank, login, sync } = await studentWithBank(server);
  login.error = 'ITEM_LOGIN_REQUIRED';
  await sync();
  const { id, url } = await student.post('/banks/link-token', { bank_id: bank.id });
  login.error = null;
  plaid.linkAt(url).session.results = { item_add_results: [{ public_token: 'unused' }] };

  assert.equal((await student.post('/banks', { link_id: id })).status, 'active');
});

test('ITEM_LOCKED sets needs_reauth', async () => {
  const { login, sync } = await studentWithBank(server);
  login.error = 'ITEM_LOCKED';
  assert.equal((await sync()).status, 'needs_reauth');
});

test('login_ends_soon is cleared when the login expires and is repaired outside the app', async () => {
  const { login, sync, shownBank } = await studentWithBank(server);
  await login.notify('ITEM', 'PENDING_DISCONNECT');
  await waitUntil(async () => assert.equal((await shownBank()).login_ends_soon, true));
  login.error = 'ITEM_LOGIN_REQUIRED';
  await sync();

  login.error = null;

  assert.equal((await sync()).login_ends_soon, false);
});

test('an empty first cursor with an unknown update status counts as importing', async () => {
  const gateway = {
    getItem: async () => null,
    getAccounts: async () => ({ accounts: [] }),
    getTransactionsPage: async () => ({
      transactions_update_status: 'TRANSACTIONS_UPDATE_STATUS_UNKNOWN',
      added: [],
      modified: [],
      removed: [],
      next_cursor: '',
      has_more: false,
    }),
  };
  assert.equal((await fetchUpdate(gateway, 'access-token', null)).importing, true);
});

test('a signed webhook with a malformed body answers 400', async () => {
  for (const body of ['{', 'null', '{"webhook_code":"ERROR","item_id":{}}']) {
    const headers = { 'plaid-verification': await plaid.signWebhook(body) };
    const response = await fetch(`${server.url}/webhooks/plaid`, { method: 'POST', headers, body });
    assert.equal(response.status, 400, body);
  }
});
