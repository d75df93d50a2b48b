/** Exports the production app for iOS, Android and the web, and looks at what is in it. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { DEMO_LOGIN } from '../../dev/demo/index.js';
import { exportBundles, runExpo } from '../../dev/expo.js';

const cwd = path.join(import.meta.dirname, '../../mobile');
const API_URL = 'https://api.quarterjar.example';
const SECRET = 'a-secret-in-the-build-environment';

test('the bundles hold no stand-in, demo login or secret', async () => {
  const env = {
    EXPO_PUBLIC_API_URL: API_URL,
    TOKEN_KEY: SECRET,
    PLAID_SECRET: SECRET,
    LLM_KEY: SECRET,
  };
  // Bytecode and minification would double the build time, and change no module list or string.
  await exportBundles(['--platform', 'all', '--source-maps', '--no-bytecode', '--no-minify'], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  for (const platform of ['ios', 'android', 'web']) {
    const folder = path.join(cwd, 'dist/_expo/static/js', platform);
    const read = (pattern) =>
      readdirSync(folder)
        .filter((name) => pattern.test(name))
        .map((name) => readFileSync(path.join(folder, name), 'latin1'));

    const sources = read(/\.map$/).flatMap((map) => JSON.parse(map).sources);
    assert.ok(
      sources.some((source) => source === '/mobile/app/home/HomeScreen.jsx'),
      platform,
    );
    assert.deepEqual(
      sources.filter(
        (source) =>
          !source.includes('node_modules') && /^\/(dev|test|backend|\w+\/test)\//.test(source),
      ),
      [],
    );

    const code = read(/\.js$/).join('');
    assert.ok(code.includes(API_URL), platform);
    assert.deepEqual(
      [...Object.values(DEMO_LOGIN), SECRET, 'TEST_API_URL'].filter((text) => code.includes(text)),
      [],
    );
  }
});

test('the app asks only for what it uses, each time with a sentence', async () => {
  const { stdout } = runExpo(['config', '--type', 'introspect', '--json'], { cwd, stdio: 'pipe' });
  const { ios, android } = (await json(stdout))._internal.modResults;

  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, reason] of reasons) assert.match(reason, /^Quarterjar .+\.$/);
  assert.deepEqual(ios.entitlements, {});

  const asked = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  assert.deepEqual(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort(), [
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});
