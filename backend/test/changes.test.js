import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { write } from '../app/core/write.js';
import { connectedSocket } from '../../test/socket.js';
import { serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();

async function pull(student, cursor = '') {
  const page = await student.get(`/changes?cursor=${cursor}`);
  const rows = page.data.filter(({ kind }) => kind === 'transactions');
  if (!page.has_more) return { ...page, rows, pages: 1 };
  const rest = await pull(student, page.next_cursor);
  return { ...rest, reset: page.reset, rows: [...rows, ...rest.rows], pages: rest.pages + 1 };
}

const importRows = (student, count) =>
  write(server.context, student.id, ({ trx }) =>
    trx.raw(
      `insert into transactions
         (user_id, source, merchant, merchant_key, amount_cents, date, category, created_at, updated_at)
       select ?, 'manual', 'Pay', 'pay', -n, ?, 'income', now(), now() from generate_series(1, ?) n`,
      [student.id, TODAY, count],
    ),
  );

test('a snapshot holds the last six months, and the feed what happened since', async () => {
  const student = await server.signUp();
  const [kept, removed, old] = [
    await student.buy(),
    await student.buy(),
    await student.buy({ date: '2025-01-01' }),
  ];
  const snapshot = await pull(student);
  assert.equal(snapshot.reset, true);
  assert.deepEqual(
    snapshot.rows.map(({ record }) => record),
    [removed, kept],
  );

  await student.delete(`/transactions/${removed.id}`);
  const edited = await student.patch(`/transactions/${old.id}`, { note: 'Found it' });
  await student.patch('/profile', { weekly_limit_cents: 80_00 });
  const feed = await pull(student, snapshot.next_cursor);
  assert.deepEqual([feed.reset, feed.profile.weekly_limit_cents], [false, 80_00]);
  assert.deepEqual(
    feed.rows.map(({ id, record }) => [id, record]),
    [
      [removed.id, null],
      [old.id, edited],
    ],
  );
  assert.deepEqual((await pull(student, feed.next_cursor)).rows, []);
});

test('an import that shares one revision is paged whole, in the feed and in a snapshot', async () => {
  const student = await server.signUp();
  const { next_cursor: cursor } = await pull(student);
  await importRows(student, 2100);
  for (const { rows, pages } of [await pull(student, cursor), await pull(student)]) {
    assert.deepEqual([rows.length, new Set(rows.map(({ id }) => id)).size, pages], [2100, 2100, 3]);
  }
});

test('a change made between the pages of a snapshot follows it', async () => {
  const student = await server.signUp();
  await importRows(student, 1001);
  const first = await student.get('/changes');
  const { id } = first.data.at(-1);
  await student.delete(`/transactions/${id}`);
  const { rows } = await pull(student, first.next_cursor);
  assert.deepEqual(rows.at(-1), { kind: 'transactions', id, record: null });
});

test('a cursor that is junk, another student’s or ahead of the database starts a snapshot', async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  await student.buy();
  const [own, others] = [await pull(student), await pull(other)];
  await server.db('profiles').where({ id: student.id }).decrement('revision');
  for (const cursor of ['junk', others.next_cursor, own.next_cursor]) {
    const { reset, rows } = await pull(student, cursor);
    assert.deepEqual([reset, rows.length], [true, 1]);
  }
});

test('a write is announced to that student’s phones alone', async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  const heard = [];
  for (const [name, each] of Object.entries({ student, other })) {
    each.socket = (await connectedSocket(server.url, each.token)).on('changed', () =>
      heard.push(name),
    );
  }
  for (const each of [student, other])
    await Promise.all([once(each.socket, 'changed'), each.buy()]);
  assert.deepEqual(heard, ['student', 'other']);
});
