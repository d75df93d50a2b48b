import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createClient } from '../../dev/client.js';
import { rowsMentioning } from './support/schema.js';
import { connectedSocket, openSocket } from '../../test/socket.js';
import { assertRefused, PASSWORD, serverForFile } from './support/server.js';

const server = await serverForFile();
const { visitor } = server;

const signIn = (email, password = PASSWORD) =>
  visitor.send('POST', '/auth/login', { email, password });
const anotherPhone = async ({ email }) =>
  createClient(server.url, (await signIn(email)).body.token);
const codeFor = (email) => server.standIns.mailbox.lastMailTo(email).code;
const reset = (email, code) =>
  visitor.send('POST', '/auth/reset', { email, code, password: 'brand new one' });
const wrong = (code) => (code === '000000' ? '000001' : '000000');

async function resetCode(email) {
  await visitor.post('/auth/reset-code', { email });
  return codeFor(email);
}

test('an e-mail address ignores case and stray spaces', async () => {
  const created = await visitor.send('POST', '/auth/signup', {
    email: ' Sam@UCLA.edu ',
    password: PASSWORD,
  });
  assert.equal(created.status, 201);
  assert.equal(created.body.profile.email, 'sam@ucla.edu');
  assert.deepEqual((await signIn('SAM@ucla.edu')).body.profile, created.body.profile);
  assertRefused(
    await visitor.send('POST', '/auth/signup', { email: 'sam@ucla.edu', password: PASSWORD }),
    409,
    'email',
  );
});

test('sign-up names the field that is wrong', async () => {
  const good = { email: 'new@ucla.edu', password: PASSWORD, tz: 'UTC' };
  for (const [field, value] of [
    ['email', 'sam@'],
    ['password', 'short'],
    ['tz', 'Mars/Base'],
  ]) {
    assertRefused(
      await visitor.send('POST', '/auth/signup', { ...good, [field]: value }),
      400,
      field,
    );
  }
});

test('a wrong password and an unknown address get the same 401', async () => {
  const refused = await signIn((await server.signUp()).email, 'not the password');
  assertRefused(refused, 401);
  assert.deepEqual((await signIn('nobody@ucla.edu')).body, refused.body);
});

test('the database holds neither a password nor a token', async () => {
  const { token } = await server.signUp();
  assert.deepEqual(await rowsMentioning(server.db, token), []);
  assert.deepEqual(await rowsMentioning(server.db, PASSWORD), []);
});

test('guessing locks one account, not its neighbours, and a reset unlocks it', async () => {
  const [target, neighbour] = await Promise.all([server.signUp(), server.signUp()]);
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () => signIn(target.email, 'guess')),
  );
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);

  const locked = await signIn(target.email);
  assertRefused(locked, 429);
  assert.ok(Number(locked.headers.get('Retry-After')) > 0);
  assert.equal((await signIn(neighbour.email)).status, 200);

  await reset(target.email, await resetCode(target.email));
  assert.equal((await signIn(target.email, 'brand new one')).status, 200);
});

test('a sign-in lasts while it is used, and ends after 90 idle days', async () => {
  const student = await server.signUp();
  for (const time of ['2026-12-20', '2027-03-01']) {
    server.clock.set(time);
    assert.equal((await student.send('GET', '/profile')).status, 200);
  }
  server.clock.set('2027-06-01');
  assertRefused(await student.send('GET', '/profile'), 401);
});

test('signing out ends that sign-in alone; signing out others ends the rest', async () => {
  const student = await server.signUp();
  const [second, third] = [await anotherPhone(student), await anotherPhone(student)];
  await second.post('/auth/logout');
  assertRefused(await second.send('GET', '/profile'), 401);
  await once(openSocket(server.url, second.token), 'connect_error');

  await third.post('/auth/logout-others');
  assertRefused(await student.send('GET', '/profile'), 401);
  assert.equal((await third.get('/profile')).id, student.id);
});

test('a password change needs the current one, and ends other sign-ins', async () => {
  const student = await server.signUp();
  const other = await anotherPhone(student);
  const closed = once(await connectedSocket(server.url, other.token), 'disconnect');
  const change = (current) =>
    student.send('POST', '/auth/password', { current, password: 'brand new one' });

  assertRefused(await change('not it'), 400, 'current');
  assert.equal((await change(PASSWORD)).status, 204);

  await closed;
  assertRefused(await other.send('GET', '/profile'), 401);
  assert.equal((await student.get('/profile')).id, student.id);
  assertRefused(await signIn(student.email), 401);
});

test('a reset code works once, as typed with spaces, and ends every sign-in', async () => {
  const student = await server.signUp();
  const code = await resetCode(student.email);
  assertRefused(await reset(student.email, wrong(code)), 400, 'code');
  assertRefused(await reset((await server.signUp()).email, code), 400, 'code');
  assert.equal((await reset(student.email, ` ${code.slice(0, 3)} ${code.slice(3)}`)).status, 204);
  assertRefused(await reset(student.email, code), 400, 'code');
  assertRefused(await student.send('GET', '/profile'), 401);
});

test('a reset code expires, and cannot be guessed at for long', async () => {
  const { email } = await server.signUp();
  const expired = await resetCode(email);
  server.clock.set('2026-10-07T12:20:00-07:00');
  assertRefused(await reset(email, expired), 400, 'code');

  const code = await resetCode(email);
  for (let guess = 0; guess < 5; guess++) await reset(email, wrong(code));
  assertRefused(await reset(email, code), 429);
});

test('asking for a code does not tell whether an address has an account', async () => {
  const answer = await visitor.send('POST', '/auth/reset-code', { email: 'nobody@ucla.edu' });
  assert.equal(answer.status, 204);
  assert.equal(server.standIns.mailbox.lastMailTo('nobody@ucla.edu'), undefined);
});

test('a new e-mail address takes over once its code is entered', async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  const ask = (email, password = PASSWORD) =>
    student.send('POST', '/auth/email-code', { email, password });
  const oldResetCode = await resetCode(student.email);
  assertRefused(await ask('moved@ucsd.edu', 'not it'), 400, 'password');
  assertRefused(await ask(other.email), 409, 'email');

  await ask(' Moved@UCSD.edu');
  assert.equal((await student.get('/profile')).email, student.email);
  await student.post('/auth/email', { code: codeFor('moved@ucsd.edu') });

  assert.equal((await signIn('moved@ucsd.edu')).body.profile.id, student.id);
  assertRefused(await signIn(student.email), 401);
  assertRefused(await reset('moved@ucsd.edu', oldResetCode), 400, 'code');
});
