/** A `student` is a profile row with its `revision` and the student's own `today`. */
import { tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;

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

/**
 * SQL for the epoch, which identifies one unbroken sequence of a student's revisions. A restored
 * database reuses revision numbers, and has new table OIDs (from a dump) or a new start time.
 */
export const REVISION_EPOCH =
  "md5(concat(profiles.id, 'changes'::regclass::oid, pg_postmaster_start_time()))";

/** Every request calls this. It makes one time zone lookup, where a `TZDate` makes several. */
function getDayInZone(instant, timeZone) {
  const wallClock = new Date(instant.getTime() + tzOffset(timeZone, instant) * MINUTE_MS);
  return wallClock.toISOString().slice(0, 10);
}

export const toStudent = (row, clock) => ({ ...row, today: getDayInZone(clock.now(), row.tz) });

/** The student with an id, or undefined once the account is gone. */
export async function findStudent({ db, clock }, id) {
  const row = await db('profiles').where({ id }).first(STUDENT_COLUMNS);
  return row && toStudent(row, clock);
}
