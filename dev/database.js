/** Creates the development database, and throwaway ones for tests, on the same PostgreSQL server. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const defaultUser = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${defaultUser}@localhost/quarterjar_dev`;

const NO_SUCH_DATABASE = '3D000';

const urlOf = (name) => Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;

async function run(url, sql) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

const createDatabase = (name) =>
  run(urlOf('postgres'), `create database ${pg.escapeIdentifier(name)}`);

export async function ensureDevDatabase() {
  try {
    await run(DEV_DATABASE_URL, 'select 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  }
}

export async function createScratchDatabase() {
  const name = `quarterjar_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: urlOf(name),
    drop: () => run(urlOf('postgres'), `drop database ${name} with (force)`),
  };
}
