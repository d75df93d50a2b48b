/** Students with a past, for the tests of advice and chat. */
import assert from 'node:assert/strict';
import { daysEnding, eachDay, weekdayOf } from '@quarterjar/rules/days';
import { merchantKey } from '@quarterjar/rules/text';
import { waitUntil, TODAY } from './server.js';

export const purchase = (date, merchant, category, amount_cents, more) => ({
  date,
  merchant,
  category,
  amount_cents,
  ...more,
});

/** The same purchase on some weekdays (1 is Monday) of each of the last `weeks`, up to today. */
export const weekly = (weeks, weekdays, ...fields) =>
  eachDay(daysEnding(TODAY, weeks * 7))
    .filter((day) => weekdays.includes(weekdayOf(day)))
    .map((day) => purchase(day, ...fields));

/** The rows go straight into the table, which is quick and sets off no job. */
export async function studentWith(server, purchases, profile) {
  const student = await server.signUp(profile);
  const now = server.clock.now();
  const shared = { user_id: student.id, source: 'manual', created_at: now, updated_at: now };
  await server.db.batchInsert(
    'transactions',
    purchases.map((row) => ({ ...shared, ...row, merchant_key: merchantKey(row.merchant) })),
  );
  return student;
}

export const adviceJobsDone = ({ db }) =>
  waitUntil(async () =>
    assert.deepEqual(await db('graphile_worker.jobs').whereILike('task_identifier', '%advi%'), []),
  );
