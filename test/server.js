/** The real server on a throwaway database, with stand-ins and a clock that a test can set. */
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { createClient } from '../dev/client.js';
import { createScratchDatabase } from '../dev/database.js';
import { startDevServer } from '../dev/server.js';

/** Tests begin at noon in California on a Wednesday, in the week of Monday 5 October 2026. */
export const NOW = '2026-10-07T12:00:00-07:00';
export const TODAY = '2026-10-07';
export const TIME_ZONE = 'America/Los_Angeles';
export const PASSWORD = 'a long password';

export const dayInCalifornia = (time) => time.toLocaleDateString('en-CA', { timeZone: TIME_ZONE });

/** A running clock that starts from `NOW`, or from where it is `set`. */
function createClock() {
  let offset;
  const set = (time = NOW) => (offset = new Date(time) - Date.now());
  set();
  return { set, now: () => new Date(Date.now() + offset) };
}

/**
 * A client for a new student who has finished onboarding with a $100 limit. `buy(fields)` logs a
 * purchase, by default $4.50 of drink today.
 */
export async function signUpAt(url, profileChanges) {
  const email = `${randomUUID()}@example.edu`;
  const credentials = { email, password: PASSWORD, tz: TIME_ZONE };
  const { token } = await createClient(url).post('/auth/signup', credentials);
  const client = createClient(url, token);
  const { id } = await client.patch('/profile', {
    weekly_limit_cents: 100_00,
    onboarding_step: null,
    ...profileChanges,
  });
  const usual = { merchant: 'Campus Café', amount_cents: 4_50, date: TODAY, category: 'drink' };
  return { ...client, id, email, buy: (fields) => client.addTransaction({ ...usual, ...fields }) };
}

export async function startTestServer({ settings, ...options } = {}) {
  const database = await createScratchDatabase();
  const clock = createClock();
  const logged = [];
  const write = (line) => {
    logged.push(line);
    if (JSON.parse(line).level >= pino.levels.values.error && !line.includes('ServiceError'))
      console.error(line);
  };
  const server = await startDevServer({
    settings: { PORT: 0, DATABASE_URL: database.url, ...settings },
    log: pino({}, { write }),
    clock,
    today: () => dayInCalifornia(clock.now()),
    ...options,
  });

  return {
    ...server,
    clock,
    logged,
    db: server.context.db,
    visitor: createClient(server.url),
    signUp: (profileChanges) => signUpAt(server.url, profileChanges),
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
