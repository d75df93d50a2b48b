import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { DINER, drawReceipt, imageForm } from '../../backend/test/support/receipts.js';
import { createScratchDatabase } from '../../dev/database.js';
import { OCR_MODELS } from '../../dev/ocr-models.js';
import { startServerProcess } from '../server-process.js';
import { signUpAt } from '../server.js';

const SHIPPED = [
  '.npmrc',
  'package.json',
  'package-lock.json',
  'backend',
  'rules',
  'mobile/package.json',
];

test('with no dev/ and no dev dependencies, the server serves a student and reads a receipt', async (t) => {
  const root = mkdtempSync(path.join(tmpdir(), 'quarterjar-'));
  t.after(() => rmSync(root, { recursive: true }));
  for (const name of SHIPPED) cpSync(name, path.join(root, name), { recursive: true });
  execFileSync('npm', ['ci', '--omit=dev', '--workspace=backend', '--prefer-offline'], {
    cwd: root,
    stdio: 'pipe',
  });
  assert.equal(existsSync(path.join(root, 'node_modules/smtp-server')), false);

  const database = await createScratchDatabase();
  const TOKEN_KEY = randomBytes(32).toString('base64');
  const server = await startServerProcess(
    { DATABASE_URL: database.url, TOKEN_KEY, OCR_MODELS },
    { root },
  );
  t.after(() => server.stop().then(database.drop));

  const student = await signUpAt(server.url);
  const purchase = await student.buy();
  assert.deepEqual(await student.list('/transactions'), [purchase]);
  const draft = await student.post('/ai/parse-receipt', imageForm(await drawReceipt(DINER)));
  assert.deepEqual([draft.merchant, draft.amount], ['Blue Door Diner', 36.18]);
  assert.equal((await student.send('POST', '/banks/link-token', {})).status, 503);
});
