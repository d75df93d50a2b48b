import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { payBack, splitWith } from '../../dev/split.js';
import { PAGE_SIZE } from '../app/export/queries.js';
import { coffee, lunch, studentWithBank } from './support/banks.js';
import { waitUntil, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();

const exported = async (student) =>
  parse(await student.get('/transactions.csv'), { bom: true, columns: true });

/** Stores rows of 1 cent, 2 cents and so on, `perDay` to a day, going back from today. */
const storeHistory = (student, { count, perDay, note = '' }) =>
  server.db.raw(
    `insert into transactions
       (user_id, source, merchant, merchant_key, amount_cents, date, category, note, created_at, updated_at)
     select :id, 'manual', 'Shop', 'shop', n, cast(:today as date) - n / :perDay, 'food', :note, :now, :now
     from generate_series(1, :count) n`,
    { id: student.id, today: TODAY, now: server.clock.now(), count, perDay, note },
  );

test('the export is a UTF-8 file with a heading row, even with no history', async () => {
  const { headers, body } = await (await server.signUp()).send('GET', '/transactions.csv');

  assert.equal(headers.get('Content-Type'), 'text/csv; charset=utf-8');
  assert.match(
    headers.get('Content-Disposition'),
    /^attachment; filename="?quarterjar-2026-10-07.csv/,
  );
  assert.match(String(body), /^\ufeffdate,merchant,amount,[a-z_,]+\r\n$/);
});

test('accents, commas, quotes and line breaks come back as they were saved', async () => {
  const student = await server.signUp();
  const pieces = fc.constantFrom(
    '"',
    ',',
    ';',
    '\n',
    '\r',
    '\r\n',
    '\t',
    '\\',
    ' ',
    'é',
    '茶',
    '🍕',
  );
  const mixes = fc.sample(fc.string({ unit: pieces }), { seed: 1, numRuns: 20 });
  const notes = ['12" pizza\nshared', ...mixes.map((mix) => `a${mix}z`)];
  for (const note of notes) await student.buy({ merchant: 'Phở, "the best"', note });

  const rows = await exported(student);

  assert.deepEqual(rows.map((row) => row.note).sort(), notes.sort());
  assert.equal(rows[0].merchant, 'Phở, "the best"');
});

test('text that starts like a formula stays text, and a negative amount stays a number', async () => {
  const student = await server.signUp();
  const formulas = ['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1'];
  for (const text of formulas) {
    const items = [{ name: text, price_cents: 1_00, qty: 1 }];
    await student.buy({ merchant: ` ${text}`, note: text, items, amount_cents: -1204_50 });
  }

  const rows = await exported(student);

  assert.deepEqual(
    rows.map(({ merchant, note, items, amount }) => [merchant, note, items, amount]).sort(),
    formulas.map((text) => [`'${text}`, `'${text}`, `'${text} $1.00`, '-1204.50']).sort(),
  );
});

test('each row says how it counts: pending, split, paid back, on a meal plan or kept out', async () => {
  const { student } = await studentWithBank(server, [lunch(), coffee({ pending: true })]);
  const buy = (merchant, amount_cents) => student.buy({ merchant, amount_cents, category: 'food' });
  const split = await splitWith(student, await buy('Thai Canteen', 54_00), {
    Maya: null,
    Sam: null,
  });
  const settled = { amount_cents: 18_00, date: TODAY };
  const transaction_id = (await buy('Venmo', -18_00)).id;
  await payBack(student, split, 'Maya', { ...settled, kind: 'transfer', transaction_id });
  await payBack(student, split, 'Sam', { ...settled, kind: 'write_off' });
  await student.post('/meal-plan-charges', {
    transaction_id: (await buy('Dining hall', 9_00)).id,
    unit: 'dollars',
  });
  await student.post('/exclusions', { transaction_id: (await buy('Party', 300_00)).id });

  const rows = await exported(student);

  const marks = ['amount', 'spending', 'status', 'split_with', 'payback', 'meal_plan', 'kept_out'];
  assert.deepEqual(rows.map((row) => marks.map((mark) => row[mark])).sort(), [
    ['-18.00', '0.00', 'posted', '', 'yes', '', ''],
    ['12.00', '12.00', 'posted', '', '', '', ''],
    ['300.00', '300.00', 'posted', '', '', '', 'yes'],
    ['4.50', '0.00', 'pending', '', '', '', ''],
    ['54.00', '36.00', 'posted', 'Maya $18.00; Sam $18.00', '', '', ''],
    ['9.00', '0.00', 'posted', '', '', 'yes', ''],
  ]);
  assert.match(rows.find((row) => row.source === 'bank').account, /Checking \d{4}$/);
});

test('a history of several pages has each row once, and one payment for a kept-out bill', async () => {
  const student = await server.signUp();
  const count = PAGE_SIZE * 2.5;
  await storeHistory(student, { count, perDay: PAGE_SIZE / 8 });
  // The first page would end between these two, in the week of 28 September.
  const rent = { merchant: 'Rent', amount_cents: 900_00, category: 'housing' };
  for (const date of ['2026-09-28', '2026-10-01']) await student.buy({ ...rent, date });
  await student.post('/bills', {
    ...rent,
    cadence: 'monthly',
    next_date: '2026-11-01',
    kept_out: true,
  });

  const rows = await exported(student);

  const dates = rows.map((row) => row.date);
  assert.deepEqual(dates, dates.toSorted().reverse());
  assert.equal(rows.length, count + 2);
  assert.equal(new Set(rows.map((row) => row.amount)).size, count + 1);
  assert.deepEqual(
    rows.filter((row) => row.kept_out).map((row) => row.date),
    ['2026-10-01'],
  );
});

test('a reader who stalls holds no connection, and the rest of the history is not read', async () => {
  const student = await server.signUp();
  const pages = 6;
  await storeHistory(student, { count: PAGE_SIZE * pages, perDay: 1e6, note: 'x'.repeat(2000) });
  let pagesRead = 0;
  server.db.on('query', ({ sql }) => (pagesRead += Number(sql.includes('order by date desc'))));
  const loggedBefore = server.logged.length;

  const headers = { Authorization: `Bearer ${student.token}` };
  const [response] = await once(get(`${server.url}/transactions.csv`, { headers }), 'response');
  // A second export, read to its end, gives the first all the time that it could use.
  await student.get('/transactions.csv');
  await waitUntil(() => assert.equal(server.db.client.pool.numUsed(), 0));
  response.destroy();
  await student.get('/profile');

  assert.ok(pagesRead > pages && pagesRead < 2 * pages, `${pagesRead} pages were read`);
  assert.doesNotMatch(server.logged.slice(loggedBefore).join(), /request failed/);
});
