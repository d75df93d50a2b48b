/** Runs Expo's command line, offline unless the environment sets `EXPO_OFFLINE=0`. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

const { resolve } = createRequire(import.meta.url);

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const runScript = (script, args, { cwd = import.meta.dirname, env, stdio = 'inherit' } = {}) =>
  spawn(process.execPath, [resolve(script), ...args], {
    cwd,
    stdio,
    env: { ...OFFLINE, ...process.env, ...env },
  });

export const runExpo = (args, options) => runScript('expo/bin/cli', args, options);

async function waitForExit(child) {
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${child.spawnargs.slice(1).join(' ')} failed.`);
}

/** Runs `expo export` with a worker on every core; by default Metro leaves one idle. */
export const exportBundles = (args, options) =>
  waitForExit(runExpo(['export', '--max-workers', availableParallelism(), ...args], options));

/** Copies the chart engine into `public/`, where a browser fetches it from. */
export const copyChartEngine = (cwd) =>
  waitForExit(
    runScript('@shopify/react-native-skia/scripts/setup-canvaskit.js', ['public'], {
      cwd,
      stdio: 'ignore',
    }),
  );
