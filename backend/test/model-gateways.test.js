/** The language and speech clients, against stand-ins that speak the real protocol. */
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startLanguage } from '../../dev/stand-ins/language.js';
import { startSpeech } from '../../dev/stand-ins/speech.js';
import { createLanguage } from '../gateways/language.js';
import { createSpeech } from '../gateways/speech.js';

const model = await startLanguage();
const whisper = await startSpeech();
after(() => Promise.all([model.stop(), whisper.stop()]));
beforeEach(() => model.reset());

const settings = { ...model.settings, ...whisper.settings, SERVICE_TIMEOUT_MS: 30_000 };
const messages = [{ role: 'user', content: 'Am I on track?' }];
const ask = (overrides, options) =>
  createLanguage({ ...settings, ...overrides }).complete({ messages, ...options });

test('a question goes out with its model, key, limit and schema', async () => {
  const json = { name: 'answer', schema: { type: 'object' } };
  model.script(' {"fine":true}\n');

  assert.equal(await ask({ LLM_KEY: 'our-key' }, { json, maxTokens: 50 }), '{"fine":true}');
  const { headers, ...body } = model.requests[0];
  assert.equal(headers.authorization, 'Bearer our-key');
  assert.deepEqual(body, {
    model: 'stand-in',
    messages,
    max_tokens: 50,
    response_format: { type: 'json_schema', json_schema: json },
  });
});

test('no OPENAI_ variable reaches the server', async (t) => {
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID', 'CUSTOM_HEADERS']) {
    process.env[`OPENAI_${name}`] = 'x-other: secret';
    t.after(() => delete process.env[`OPENAI_${name}`]);
  }
  model.script('Yes.');
  await ask();

  assert.doesNotMatch(JSON.stringify(model.requests[0]), /secret|authorization/);
});

test('a refusal is tried once and keeps nothing of the request', async () => {
  model.script({ status: 503 });

  const error = await ask({ LLM_KEY: 'our-key' }).catch((thrown) => thrown);
  assert.deepEqual([error.name, error.status, error.timedOut], ['ServiceError', 503, false]);
  assert.doesNotMatch(JSON.stringify([error, error.cause, error.stack]), /our-key|on track/);
  assert.equal(model.requests.length, 1);
});

test('an answer in another protocol is a failure', async () => {
  for (const body of ['<html>Sign in to Wi-Fi</html>', '{"choices":[]}', 'null']) {
    model.script({ body });
    await assert.rejects(ask(), { name: 'ServiceError', timedOut: false });
  }
});

test('a server that stalls after its headers times out', async () => {
  model.script({ hang: true });
  await assert.rejects(ask({ SERVICE_TIMEOUT_MS: 200 }), { name: 'ServiceError', timedOut: true });
});

test('the caller can give up', async () => {
  const caller = new AbortController();
  model.script(() => {
    caller.abort();
    return { hang: true };
  });
  await assert.rejects(ask({}, { signal: caller.signal }), {
    name: 'ServiceError',
    timedOut: false,
  });
});

test('a recording goes out whole, named for its format', async () => {
  const recording = { bytes: Buffer.from('sound'), extension: 'm4a', type: 'audio/mp4' };
  const speech = createSpeech(settings);
  whisper.script(' Boba, six fifty.\n', { body: '{"error":"failed to read audio data"}' });

  assert.equal(await speech.transcribe(recording), 'Boba, six fifty.');
  const { file } = whisper.requests[0];
  assert.deepEqual(
    [file.name, file.type, await file.text()],
    ['purchase.m4a', 'audio/mp4', 'sound'],
  );
  await assert.rejects(speech.transcribe(recording), { name: 'ServiceError', code: 'no_text' });
});
