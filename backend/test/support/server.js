/** One server for all the tests of a file, and the assertions that they share. */
import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { startTestServer } from '../../../test/server.js';

export { PASSWORD, TODAY } from '../../../test/server.js';

export async function serverForFile(options) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.set());
  after(() => server.stop());
  return server;
}

/** Checks an answer's status and, when given, that its error is about one field. */
export function assertRefused({ status, body }, expectedStatus, field) {
  assert.equal(status, expectedStatus, JSON.stringify(body));
  assert.match(body.error.message, /\w.*[.?]$/);
  if (field) assert.deepEqual(Object.keys(body.error.fields), [field]);
}

/** Repeats a check until it stops throwing, for what a background job brings about. */
export async function waitUntil(check, remainingAttempts = 400) {
  try {
    return await check();
  } catch (error) {
    if (remainingAttempts === 0) throw error;
    await setTimeout(50);
    return waitUntil(check, remainingAttempts - 1);
  }
}
