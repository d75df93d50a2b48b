import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { examples, sendExample } from './support/examples.js';
import { everyRow } from './support/schema.js';
import { connectedSocket } from '../../test/socket.js';
import { assertRefused, waitUntil, PASSWORD, serverForFile } from './support/server.js';

const server = await serverForFile();

test('deleting an account empties every table that holds a student’s rows', async () => {
  const isStudents = ({ text }) => !text.startsWith('(address:');
  const stored = async () => (await everyRow(server.db)).filter(isStudents);
  const atFirst = await stored();

  const student = await server.signUp();
  for (const [route, example] of Object.entries(examples)) {
    const request = await example(student, server);
    if (/^(POST|PUT) (?!\/auth)/.test(route)) await sendExample(student, route, request);
  }
  const filled = new Set((await stored()).map(({ table }) => table));
  const ownedTables = await server
    .db('information_schema.columns')
    .where({ table_schema: 'public', column_name: 'user_id' })
    .pluck('table_name');
  assert.deepEqual(
    ownedTables.filter((table) => !filled.has(table)),
    [],
    'no example fills these',
  );

  await student.delete('/account');

  // A job that was running at that moment leaves the queue when it ends.
  await waitUntil(async () => assert.deepEqual(await stored(), atFirst));
});

test('deleting an account ends its sign-ins and sockets, and frees its address', async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  const kept = await other.buy();
  const closed = once(await connectedSocket(server.url, student.token), 'disconnect');
  const login = { email: student.email, password: PASSWORD };

  assert.equal((await student.send('DELETE', '/account')).status, 204);

  await closed;
  assertRefused(await student.send('GET', '/profile'), 401);
  assertRefused(await server.visitor.send('POST', '/auth/login', login), 401);
  assert.equal((await server.visitor.send('POST', '/auth/signup', login)).status, 201);
  assert.deepEqual(await other.list('/transactions'), [kept]);
});
