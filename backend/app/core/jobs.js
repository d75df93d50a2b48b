/**
 * Durable background work, queued in PostgreSQL and done once however many servers run.
 * A feature declares `jobs: {name: (context, payload) => ...}` and `schedule: {name: cronPattern}`.
 */
import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool, oneProcessAtATime } from './database.js';
import { loggable } from './errors.js';

const CONCURRENCY = 4;

/**
 * Queues a job; inside a transaction, it commits with it. The same job queued twice runs once.
 * A student's job carries their id in its payload, which is how `removeJobsOf` finds it.
 */
export const addJob = (db, name, payload, { runAt = null } = {}) =>
  db.raw('select graphile_worker.add_job(?, ?::json, run_at => ?, job_key => ?)', [
    name,
    JSON.stringify(payload),
    runAt,
    [name, ...Object.values(payload)].join(':'),
  ]);

export const removeJobsOf = (db, studentId) =>
  db.raw('select graphile_worker.remove_job(key) from graphile_worker.jobs where key like ?', [
    `%:${studentId}%`,
  ]);

export async function startJobs(context) {
  const { db, features, log } = context;
  const declared = (part) => features.flatMap((feature) => Object.entries(feature[part] ?? {}));

  const toTask = (name, job) => async (payload) => {
    try {
      await job(context, payload);
    } catch (error) {
      log.warn({ job: name, ...loggable(error) }, 'job failed and will be tried again');
      throw error;
    }
  };

  const pgPool = createPool(context, CONCURRENCY);
  const runner = await oneProcessAtATime(db, () =>
    run({
      pgPool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      // Its own log quotes errors whole; `toTask` logs what is safe of them.
      logger: new Logger(() => () => {}),
      taskList: Object.fromEntries(
        declared('jobs').map(([name, job]) => [name, toTask(name, job)]),
      ),
      parsedCronItems: parseCronItems(
        declared('schedule').map(([task, match]) => ({ task, match })),
      ),
    }),
  );

  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
