/**
 * Connections to PostgreSQL, and migration.
 *
 * A query with `.options({ name })` is a prepared statement, which a connection parses once. Its SQL
 * text must be the same on every call.
 */
import path from 'node:path';
import knex from 'knex';
import pg from 'pg';
import { loggable } from './errors.js';

// Days stay strings, and sums and counts are numbers.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const CONNECT_TIMEOUT_MS = 10_000;

export const connect = (url, log) =>
  knex({
    client: 'pg',
    connection: { connectionString: url, options: '-c TimeZone=UTC -c jit=off' },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: CONNECT_TIMEOUT_MS,
    // Otherwise an error's message holds the query's values.
    compileSqlOnError: false,
    migrations: { directory: path.join(import.meta.dirname, '../../migrations') },
    log: { warn: (message) => log.warn(message), error: (message) => log.error(message) },
  });

/** A plain pool, for the libraries that hold a connection open to LISTEN on it. */
export function createPool({ settings, log }, max) {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    max,
  });
  const report = (error) => log.warn(loggable(error), 'database connection lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
}

/** Runs `work` in one server process at a time, for several may start at once. */
export const oneProcessAtATime = (db, work) =>
  db.transaction(async (trx) => {
    await trx.raw("select pg_advisory_xact_lock(hashtext('quarterjar start'))");
    return work(trx);
  });

export const migrate = (db) => oneProcessAtATime(db, () => db.migrate.latest());

/** For `where`: a column is one of many values, sent as a single parameter. */
export const isAnyOf = (column, values) => (query) =>
  query.whereRaw('?? = any(?)', [column, values]);
