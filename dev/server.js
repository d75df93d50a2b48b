/** The real app with its real gateways, handed stand-ins for the services that are not set. */
import { pino } from 'pino';
import { startApp } from '../backend/app/index.js';
import { createGateways } from '../backend/gateways/index.js';
import { readSettings } from '../backend/settings.js';
import { OCR_MODELS } from './ocr-models.js';
import { startLanguage } from './stand-ins/language.js';
import { startMailbox } from './stand-ins/mailbox.js';
import { startPlaid } from './stand-ins/plaid/index.js';
import { startSpeech } from './stand-ins/speech.js';

const DEV_SETTINGS = { TOKEN_KEY: btoa('only for development and testing'), OCR_MODELS };

/** Each stand-in, with the setting that names the real service instead. */
const STAND_INS = {
  plaid: { unless: 'PLAID_URL', start: startPlaid },
  language: { unless: 'LLM_URL', start: startLanguage },
  speech: { unless: 'SPEECH_URL', start: startSpeech },
  mailbox: { unless: 'SMTP_URL', start: startMailbox },
};

/** Returns the stand-ins by name, and the `environment` that points a server at them. */
export async function startStandIns(given, options) {
  const standIns = {};
  const environment = { ...DEV_SETTINGS, ...given };
  for (const [name, { unless, start }] of Object.entries(STAND_INS)) {
    if (given[unless]) continue;
    standIns[name] = await start(options);
    Object.assign(environment, standIns[name].settings);
  }
  const stop = () => Promise.all(Object.values(standIns).map((standIn) => standIn.stop()));
  return { standIns, environment, stop };
}

/** `without` lists gateways to leave out, as on a server that lacks those services. */
export async function startDevServer({
  settings: given,
  without = [],
  clock,
  log = pino({ level: 'warn' }),
  ...options
}) {
  const { standIns, environment, stop: stopStandIns } = await startStandIns(given, options);
  const settings = readSettings(environment);
  const gateways = createGateways(settings);
  for (const name of without) gateways[name] = null;

  const app = await startApp({ settings, gateways, clock, log });
  settings.PUBLIC_URL ??= app.url;

  return {
    ...app,
    standIns,
    async stop() {
      await app.stop();
      await stopStandIns();
    },
  };
}
