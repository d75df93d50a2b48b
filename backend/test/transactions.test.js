import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@quarterjar/rules/days';
import { newestFirst } from '@quarterjar/rules/lists';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();

const entry = (fields) => ({
  id: randomUUID(),
  merchant: 'Chipotle',
  amount_cents: 12_85,
  date: TODAY,
  category: 'food',
  ...fields,
});

test('a purchase is added, edited and deleted, with its items in order', async () => {
  const student = await server.signUp();
  const items = [
    { name: 'Latte', price_cents: 4_50 },
    { name: 'Bagel', price_cents: 5_00, qty: 2 },
  ];
  const { status, body: row } = await student.send(
    'POST',
    '/transactions',
    entry({ merchant: ' Café ', items }),
  );
  assert.deepEqual(
    [status, row.merchant, row.source, row.duplicate_of],
    [201, 'Café', 'manual', null],
  );
  assert.deepEqual(
    row.items.map(({ name, qty }) => [name, qty]),
    [
      ['Latte', 1],
      ['Bagel', 2],
    ],
  );

  const path = `/transactions/${row.id}`;
  const edited = await student.patch(path, { note: 'With Kai', amount_cents: -2_00 });
  assert.deepEqual(
    [edited.note, edited.amount_cents, edited.items],
    ['With Kai', -2_00, row.items],
  );
  const emptied = await student.patch(path, { items: [] });
  assert.deepEqual([emptied.note, emptied.items], ['With Kai', []]);

  assert.equal((await student.send('DELETE', path)).status, 204);
  assertRefused(await student.send('GET', path), 404);
});

test('the same id again changes nothing, even at once or after a delete', async () => {
  const student = await server.signUp();
  const first = entry();
  await Promise.all([1, 2, 3].map(() => student.post('/transactions', first)));
  await student.post('/transactions', { ...first, amount_cents: 1 });
  assert.deepEqual(
    (await student.list('/transactions')).map((row) => row.amount_cents),
    [12_85],
  );
  assertRefused(await (await server.signUp()).send('POST', '/transactions', first), 409);

  await student.delete(`/transactions/${first.id}`);
  await student.post('/transactions', first);
  assert.deepEqual(await student.list('/transactions'), []);
});

test('today is the student’s own day, not UTC’s', async () => {
  server.clock.set('2026-10-04T21:00:00-07:00');
  const student = await server.signUp();
  assert.equal((await student.buy({ date: '2026-10-04' })).date, '2026-10-04');
  assertRefused(
    await student.send('POST', '/transactions', entry({ date: '2026-10-05' })),
    400,
    'date',
  );

  await student.patch('/profile', { tz: 'Asia/Tokyo' });
  assert.equal((await student.buy({ date: '2026-10-05' })).date, '2026-10-05');
});

test('bad input names its field and changes nothing', async () => {
  const student = await server.signUp();
  const row = await student.buy();
  for (const [field, value] of [
    ['amount_cents', 0],
    ['amount_cents', 4.5],
    ['amount_cents', 100_000_01],
    ['amount_cents', '450'],
    ['date', '2026-02-30'],
    ['date', '2026-10-08'],
    ['merchant', 'a\0b'],
    ['merchant', '  '],
    ['merchant', 'half \ud83d'],
    ['category', 'snacks'],
    ['note', 'x'.repeat(2001)],
    ['items', 'latte'],
  ]) {
    assertRefused(
      await student.send('POST', '/transactions', entry({ [field]: value })),
      400,
      field,
    );
    assertRefused(
      await student.send('PATCH', `/transactions/${row.id}`, { [field]: value }),
      400,
      field,
    );
  }
  assertRefused(
    await student.send('POST', '/transactions', entry({ source: 'bank' })),
    400,
    'source',
  );
  assertRefused(await student.send('POST', '/transactions', entry({ id: '7' })), 400, 'id');
  assertRefused(await student.send('GET', '/transactions/seven'), 400, 'id');
  assertRefused(await student.send('GET', '/transactions/%E0'), 400);
  assertRefused(await student.send('GET', '/transactions?cursor=junk'), 400, 'cursor');
  assertRefused(await student.send('GET', '/transactions?limit=501'), 400, 'limit');
  assertRefused(
    await student.send('POST', '/transactions', entry({ note: 'x'.repeat(2 ** 21) })),
    413,
  );
  assert.deepEqual(await student.list('/transactions'), [row]);
});

test('search ignores case, accents and punctuation, and filters combine', async () => {
  const student = await server.signUp();
  await student.buy({ merchant: 'Campus Café', source: 'voice' });
  await student.buy({ merchant: 'Trader Joe’s', category: 'groceries', date: '2026-10-01' });
  await student.buy({ merchant: 'In-N-Out 🍔', category: 'food', date: '2026-09-30' });
  const found = async (query) =>
    (await student.list(`/transactions?${new URLSearchParams(query)}`)).map((row) => row.merchant);

  assert.deepEqual(await found({ q: ' CAFE' }), ['Campus Café']);
  assert.deepEqual(await found({ q: "joe's" }), ['Trader Joe’s']);
  assert.deepEqual(await found({ q: 'in n out' }), ['In-N-Out 🍔']);
  assert.deepEqual(await found({ q: '%' }), []);
  assert.deepEqual(await found({ from: '2026-10-01', to: '2026-10-01' }), ['Trader Joe’s']);
  assert.deepEqual(await found({ category: 'drink', source: 'voice' }), ['Campus Café']);
  assert.deepEqual(await found({ category: 'drink', source: 'manual' }), []);
});

test('search matches a query shorter than a trigram', async () => {
  const student = await server.signUp();
  const expected = await student.buy({ merchant: 'Trader Joe’s' });
  await student.buy({ merchant: 'Campus Café' });

  assert.deepEqual(await student.list('/transactions?q=jo'), [expected]);
});

test('pages run newest first through all history, unmoved by new rows', async () => {
  const student = await server.signUp();
  const rows = await Promise.all(
    Array.from({ length: 11 }, (_, n) => student.buy({ date: addDays(TODAY, -200 * (n % 3)) })),
  );
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await student.get(`/transactions?limit=3&cursor=${cursor}`);
    seen.push(...page.data);
    cursor = page.next_cursor;
    await student.buy();
  }
  assert.deepEqual(seen, rows.sort(newestFirst));
});
