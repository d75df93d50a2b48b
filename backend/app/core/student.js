/** A `student` is a profile row with its `revision` and the student's own `today`. */
import { TZDate } from '@date-fns/tz';
import { dateToDay } from '@quarterjar/rules/days';

export const STUDENT_COLUMNS = [
  'id',
  'email',
  'campus_id',
  'student_mode',
  'weekly_limit_cents',
  'checkin_time',
  'nudges_on',
  'tz',
  'onboarding_step',
  'created_at',
  'revision',
].map((column) => `profiles.${column}`);

export const toStudent = (row, clock) => ({
  ...row,
  today: dateToDay(new TZDate(clock.now(), row.tz)),
});

/** The student with an id, or undefined once the account is gone. */
export async function findStudent({ db, clock }, id) {
  const row = await db('profiles').where({ id }).first(STUDENT_COLUMNS);
  return row && toStudent(row, clock);
}
