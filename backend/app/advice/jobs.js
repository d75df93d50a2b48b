/** The runs that nobody asks for: each student's Monday, and when they first have enough data. */
import {
  ADVICE_DAYS,
  ENOUGH_PURCHASES,
  hasEnoughData,
  isEnoughToJudge,
} from '@quarterjar/rules/advice/past';
import { SPENDING_CATEGORIES } from '@quarterjar/rules/categories';
import { daysEnding, weekOf } from '@quarterjar/rules/days';
import { addJob } from '../core/jobs.js';
import { findStudent, toStudent } from '../core/student.js';
import { visibleRows } from '../transactions/queries.js';
import { makeRecommendations } from './commands.js';
import { loadAdviceBook } from './queries.js';

/** Each write puts the first run off by this much, so that it sees the whole of an import. */
const SETTLE_MS = 3000;

/** A whole campus reaches Monday at once. Spaced out, its runs leave room for bank syncs and mail. */
const SPACING_MS = 250;

const dayIn = (tz, instant) => toStudent({ tz }, { now: () => instant }).today;

const queueRun = (db, studentId, time) =>
  addJob(db, 'adviseStudent', { studentId }, { runAt: new Date(time) });

const lastRunOf = (db, studentId) => db('advice_runs').where({ user_id: studentId });

/** Does nothing when no run is due, so it is safe to queue or repeat at any time. */
export async function adviseStudent(context, { studentId }) {
  const student = await findStudent(context, studentId);
  if (!student) return;
  const last = await lastRunOf(context.db, studentId).first();
  const book = await loadAdviceBook(context, student);

  const joinedOn = dayIn(student.tz, student.created_at);
  const isNewWeek = (last?.ran_on ?? joinedOn) < weekOf(student.today).from;
  const isFirst = !last?.had_enough_data && hasEnoughData(book, student.today);
  if (isNewWeek || isFirst) await makeRecommendations(context, student, book);
}

export async function queueWeeklyAdvice({ db, clock }) {
  for (const tz of await db('profiles').distinct().pluck('tz')) {
    const monday = weekOf(dayIn(tz, clock.now())).from;
    const waiting = await db('profiles')
      .where({ tz })
      .whereNotExists(lastRunOf(db, db.ref('profiles.id')).where('ran_on', '>=', monday))
      .select('id', 'created_at');
    const due = waiting.filter((student) => dayIn(tz, student.created_at) < monday);

    for (const [place, { id }] of due.entries()) {
      await queueRun(db, id, clock.now().getTime() + place * SPACING_MS);
    }
  }
}

/** Runs after every write, so it reads at most a few transactions, and none after the first run. */
export async function queueFirstAdvice({ clock }, { trx, student }) {
  const lastRun = await lastRunOf(trx, student.id).first('had_enough_data');
  if (lastRun?.had_enough_data) return;

  const days = await visibleRows(trx, student.id)
    .where('date', '>=', daysEnding(student.today, ADVICE_DAYS).from)
    .where('amount_cents', '>', 0)
    .whereIn('category', SPENDING_CATEGORIES)
    .orderBy('date')
    .limit(ENOUGH_PURCHASES)
    .pluck('date');
  if (!isEnoughToJudge(days, student.today)) return;

  await queueRun(trx, student.id, clock.now().getTime() + SETTLE_MS);
}
