/** Rate limits. They are counted in PostgreSQL, so they hold across server processes. */
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './errors.js';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;

/** A limit of `points` uses in `seconds` for each subject. `keyOf` turns a subject into its key. */
export function defineLimit({ name, points, seconds, message, keyOf = String }) {
  const limiter = ({ db }) =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: seconds,
    });

  const giveBack = (context, subject) => limiter(context).reward(keyOf(subject));

  return {
    giveBack,

    /** Counts one use, or throws a 429. A refused use is not counted. */
    async take(context, subject) {
      try {
        await limiter(context).consume(keyOf(subject));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        await giveBack(context, subject);
        const retryAfterSeconds = Math.ceil(outcome.msBeforeNext / 1000);
        throw new Refusal(429, 'too_often', message, { retryAfterSeconds });
      }
    },

    left: async (context, subject) =>
      (await limiter(context).get(keyOf(subject)))?.remainingPoints ?? points,

    reset: (context, subject) => limiter(context).delete(keyOf(subject)),
  };
}

/** A limit whose subject is a student, and which starts afresh at their own midnight. */
export const defineDailyLimit = (limit) =>
  defineLimit({ ...limit, seconds: 25 * HOUR, keyOf: ({ id, today }) => `${id}:${today}` });

export const forgetLimits = (db, key) => db('rate_limits').whereLike('key', `%:${key}%`).delete();

export const forgetExpiredLimits = (db) =>
  db('rate_limits').where('expire', '<', Date.now()).delete();
