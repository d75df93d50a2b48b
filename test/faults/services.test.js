/** Plaid, the models and mail, all replaced by one listener that hangs or answers junk. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, afterEach, test } from 'node:test';
import { audioForm } from '../../backend/test/voice/recordings.js';
import { assertRefused, serverForFile } from '../../backend/test/support/server.js';

const answering = (body) => (socket) =>
  socket.end(
    `HTTP/1.1 200 OK\r\nContent-Type: application/json\r\nConnection: close\r\n\r\n${body}`,
  );

const FAULTS = [
  ['hang', () => {}, 504],
  ['answer what is not JSON', answering('<html>'), 502],
  ['answer JSON of the wrong shape', answering('{"choices": 7}'), 502],
  ['hang up', (socket) => socket.destroy(), 502],
];

let misbehave;
const sockets = [];
const broken = createServer((socket) => {
  sockets.push(socket);
  socket.on('error', () => {});
  misbehave(socket.resume());
}).listen(0, '127.0.0.1');
await once(broken, 'listening');
afterEach(() => sockets.forEach((socket) => socket.destroy()));
after(() => broken.close());

const address = `127.0.0.1:${broken.address().port}`;
const url = `http://${address}`;
const server = await serverForFile({
  settings: {
    SERVICE_TIMEOUT_MS: 1500,
    ...{ PLAID_URL: url, PLAID_CLIENT_ID: 'client', PLAID_SECRET: 'plaid-secret' },
    ...{
      LLM_URL: url,
      LLM_MODEL: 'model',
      LLM_KEY: 'model-secret',
      SPEECH_URL: url,
      SPEECH_MODEL: 'model',
    },
    ...{ SMTP_URL: `smtp://${address}`, MAIL_FROM: 'hello@quarterjar.test' },
  },
});

for (const [name, fault, status] of FAULTS) {
  test(`when outside services ${name}, each route says so and stores nothing`, async () => {
    misbehave = fault;
    const student = await server.signUp();
    await student.buy({ amount_cents: 120_00 });

    const [advice, ...answers] = await Promise.all([
      student.post('/ai/recommendations'),
      student.send('POST', '/banks/link-token', {}),
      student.send('POST', '/ai/chat', { text: 'Any ideas for the weekend?' }),
      student.send('POST', '/ai/parse-voice', audioForm()),
      student.send('POST', '/auth/reset-code', { email: student.email }),
    ]);

    for (const answer of answers) assertRefused(answer, status);
    assert.match(advice.data[0].text, /\$20\b/);
    assert.deepEqual(
      [await student.list('/banks'), await student.list('/chat-messages')],
      [[], []],
    );
    assert.doesNotMatch(server.logged.join(''), /-secret|@example\.edu|weekend/);
  });
}
