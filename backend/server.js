/** The production entry: checks the settings, builds the real gateways and starts the app. */
import { pino } from 'pino';
import { startApp } from './app/index.js';
import { createGateways } from './gateways/index.js';
import { readSettings, SettingsError } from './settings.js';

try {
  const log = pino();
  const settings = readSettings(process.env);
  const app = await startApp({ settings, gateways: createGateways(settings), log });
  log.info({ url: app.url }, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, app.stop);
} catch (error) {
  const reason = error instanceof SettingsError ? error.message : error;
  console.error('Quarterjar could not start.');
  console.error(reason);
  process.exit(1);
}
