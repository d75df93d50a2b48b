/** What a sync does to a student's rows and figures. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createPlaid } from '../gateways/plaid.js';
import { coffee, holdCalls, lunch, studentWithBank } from './support/banks.js';
import { assertRefused, waitUntil, serverForFile } from './support/server.js';

const server = await serverForFile();
const SHOPPING = { merchant_name: 'Target', code: 'GENERAL_MERCHANDISE_SUPERSTORES' };
const ZELLE = { name: 'Zelle payment to Maya Chen 2093', code: 'TRANSFER_OUT_ACCOUNT_TRANSFER' };

test('added, modified and removed rows arrive once, dated by the purchase', async () => {
  const rows = [lunch({ id: 'a', authorized_date: '2026-10-04' }), coffee({ id: 'b' })];
  const { login, sync, stored } = await studentWithBank(server, rows);
  const before = await stored();
  await sync();
  assert.deepEqual(await stored(), before);

  login.modify('a', { amount: 19.99 });
  login.remove('b');
  await sync();

  const shown = (await stored()).map((row) => [row.id, row.amount_cents, row.date]);
  assert.deepEqual(shown, [[before[1].id, 19_99, '2026-10-04']]);
});

test('syncs that wait on Plaid hold no connection, and together insert a row once', async () => {
  const { student, login, sync, stored } = await studentWithBank(server);
  const moreThanThePool = server.db.client.pool.max + 2;
  login.add(lunch());
  const held = holdCalls(login, '/transactions/sync', moreThanThePool);
  const syncs = Array.from({ length: moreThanThePool }, sync);
  await held.arrived;

  await student.buy();
  held.release();

  await Promise.all(syncs);
  assert.equal((await stored()).length, 2);
});

test('a slow refresh cannot move the cursor back after a webhook sync', async () => {
  const { bank, login, sync, stored } = await studentWithBank(server);
  const readCursor = () => server.db('bank_items').where({ id: bank.id }).pluck('sync_cursor');
  login.add(lunch());
  const heldCall = holdCalls(login, '/item/get');
  const slowRefresh = sync();
  await heldCall.arrived;
  login.add(coffee());
  await login.notify();
  await waitUntil(async () => assert.equal((await stored()).length, 2));
  const expectedCursor = await readCursor();

  heldCall.release();
  await slowRefresh;

  assert.deepEqual(await readCursor(), expectedCursor);
});

test('a call that Plaid never answers times out', async () => {
  const { login } = await studentWithBank(server);
  const plaid = createPlaid({ ...server.context.settings, SERVICE_TIMEOUT_MS: 20 });
  holdCalls(login, '/transactions/sync');
  const [{ accessToken }] = login.items;
  await assert.rejects(plaid.getTransactionsPage(accessToken), { timedOut: true });
});

test('a failure between pages stores nothing, and the run restarts from its first cursor', async () => {
  const { student, bank, login, sync, stored } = await studentWithBank(server);
  const cursors = [];
  const failSecondPage =
    (code) =>
    (path, { cursor }) =>
      path === '/transactions/sync' && cursors.push(cursor) === 2 && code;
  login.pageSize = 1;
  [lunch(), coffee()].forEach(login.add);

  login.intercept = failSecondPage('INSTITUTION_DOWN');
  assertRefused(await student.send('POST', `/banks/${bank.id}/sync`), 502);
  assert.deepEqual(await stored(), []);

  const [first, second] = cursors.splice(0);
  login.intercept = failSecondPage('TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION');
  await sync();
  assert.deepEqual(cursors, [first, second, first, second]);
  assert.equal((await stored()).length, 2);
});

test('only the category and note of a bank row can be edited', async () => {
  const { student, stored } = await studentWithBank(server, [lunch()]);
  const path = `/transactions/${(await stored())[0].id}`;
  const items = [{ name: 'Burrito', price_cents: 12_00 }];
  for (const change of [
    { amount_cents: 1 },
    { merchant: 'X' },
    { date: '2026-10-01' },
    { items },
  ]) {
    assertRefused(await student.send('PATCH', path, change), 400, Object.keys(change)[0]);
  }
  assertRefused(await student.send('DELETE', path), 400);
});

test('refunds lower spending, even below zero', async () => {
  const weekOf = async (...amounts) =>
    (
      await studentWithBank(
        server,
        amounts.map((amount) => ({ ...SHOPPING, amount })),
      )
    ).week();

  const partly = await weekOf(60, -25);
  assert.deepEqual([partly.spentCents, partly.byCategory.get('shopping')], [35_00, 35_00]);
  assert.equal((await weekOf(10, -45)).leftCents, 135_00);
});

test('card bills, aid, deposits and other currencies leave spending as it is', async () => {
  const bill = { name: 'CARD PAYMENT', code: 'LOAN_PAYMENTS_CREDIT_CARD_PAYMENT' };
  const rows = [
    { merchant_name: 'Safeway', amount: 80, code: 'FOOD_AND_DRINK_GROCERIES', account: 1 },
    { ...bill, amount: 80 },
    { ...bill, amount: -80, account: 1 },
    { name: 'UC DAVIS REFUND', amount: -2900, code: 'GENERAL_SERVICES_EDUCATION' },
    { name: 'MOBILE DEPOSIT', amount: -50 },
    lunch({ amount: 240, iso_currency_code: 'MXN' }),
  ];
  const accounts = [{}, { name: 'Visa', mask: '0932', type: 'credit' }];
  const { stored, week } = await studentWithBank(server, rows, { accounts });

  assert.equal((await week()).spentCents, 80_00);
  assert.equal((await stored()).filter((row) => row.transfer_kind === 'own').length, 2);
  assert.equal((await stored()).find((row) => row.currency === 'MXN').amount_cents, 240_00);
});

test('a friend’s repayment offsets dinner once it is filed under food', async () => {
  const rows = [lunch({ amount: 54 }), { name: 'VENMO CASHOUT', amount: -27 }];
  const { student, stored, week } = await studentWithBank(server, rows);
  assert.equal((await week()).spentCents, 54_00);
  const { id } = (await stored()).find((row) => row.transfer_kind === 'peer');
  await student.patch(`/transactions/${id}`, { category: 'food' });
  assert.equal((await week()).spentCents, 27_00);
});

test('a rule files a payee’s other rows and later ones, until it is removed', async () => {
  const rows = [10, 20, 30].map((amount) => ({ ...ZELLE, amount }));
  const { student, login, sync, stored } = await studentWithBank(server, rows);
  const byAmount = async () => (await stored()).sort((a, b) => a.amount_cents - b.amount_cents);
  const categories = async () => (await byAmount()).map((row) => row.category).join(' ');
  const [first, second] = await byAmount();
  await student.patch(`/transactions/${first.id}`, { category: 'food' });

  const body = { transaction_id: second.id, category: 'housing' };
  const rule = await student.post('/merchant-rules', body);
  login.add({ ...ZELLE, amount: 40 });
  login.add({ ...ZELLE, name: 'Zelle payment to Sam Lee 7710', amount: 50 });
  await sync();
  assert.equal(await categories(), 'food housing housing housing transfer');

  await student.delete(`/merchant-rules/${rule.id}`);
  assert.equal(await categories(), 'food housing transfer transfer transfer');
});

test('a rule for purchases takes refunds along, but no deposits', async () => {
  const { student, login, sync, stored, week } = await studentWithBank(server, [
    { ...SHOPPING, amount: 60 },
  ]);
  const [{ id }] = await stored();
  await student.post('/merchant-rules', { transaction_id: id, category: 'groceries' });
  login.add({ ...SHOPPING, amount: -25 });
  login.add({ ...SHOPPING, amount: -400, code: 'INCOME_SALARY' });
  await sync();
  assert.deepEqual([...(await week()).byCategory], [['groceries', 35_00]]);
});

test('a payment that names nobody makes no rule', async () => {
  const { student, stored } = await studentWithBank(server, [
    { name: 'VENMO PAYMENT 1029', amount: 9 },
  ]);
  const body = { transaction_id: (await stored())[0].id, category: 'housing' };
  assertRefused(await student.send('POST', '/merchant-rules', body), 400);
});

test('whatever the paging, failures and overlaps, the rows end equal to the bank’s', async () => {
  const FAILURES = ['INSTITUTION_DOWN', 'INTERNAL_SERVER_ERROR', 'TRANSACTIONS_SYNC_LIMIT'];
  const ACTS = {
    buy: (login, _row, amount) => login.add(lunch({ amount })),
    hold: (login, _row, amount) => login.add(lunch({ amount, pending: true })),
    post: (login, row, amount) => row?.pending && login.post(row.id, { amount }),
    postUnnamed: (login, row) => row?.pending && login.post(row.id, { pending_id: null }),
    modify: (login, row, amount) => row && login.modify(row.id, { amount }),
    remove: (login, row) => row && login.remove(row.id),
  };
  const step = fc.record({
    act: fc.constantFrom('hold', ...Object.keys(ACTS)),
    pick: fc.nat(),
    amount: fc.constantFrom(4.5, 5.25, 19.99, -8.2),
    pageSize: fc.integer({ min: 1, max: 4 }),
    syncs: fc.constantFrom(0, 0, 0, 1, 3),
    // The bank acts again once Plaid has been called, so syncs overlap its changes and each other.
    failures: fc.array(fc.option(fc.constantFrom(...FAILURES), { freq: 2 }), { maxLength: 2 }),
  });

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 30 }),
    async (steps) => {
      const { student, bank, login, sync, stored } = await studentWithBank(server);
      const running = [];
      for (const { act, pick, amount, pageSize, syncs, failures } of steps) {
        ACTS[act](login, login.rows()[pick % login.rows().length], amount);
        login.pageSize = pageSize;
        const toFail = [...failures];
        await new Promise((called) => {
          login.intercept = (path) => path === '/transactions/sync' && (called(), toFail.pop());
          const start = () => student.send('POST', `/banks/${bank.id}/sync`);
          if (syncs === 0) called();
          running.push(...Array.from({ length: syncs }, start));
        });
      }
      for (const { status } of await Promise.all(running)) assert.ok([200, 502].includes(status));
      login.intercept = null;
      await sync();

      const [item] = login.items;
      assert.deepEqual(
        (await stored())
          .map((row) => [row.external_id, row.amount_cents / 100, row.pending])
          .sort(),
        login
          .rows()
          .map((row) => [`${item.id}-${row.id}`, row.amount, row.pending])
          .sort(),
      );
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 8 });
});
