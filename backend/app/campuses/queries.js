import { daysEnding } from '@quarterjar/rules/days';
import { SPENDING_KINDS } from '@quarterjar/rules/spending';
import { rankTips, TIP_RANKING_DAYS } from '@quarterjar/rules/tips';
import { loadBook } from '../core/records.js';

export const activeCampuses = (db) => db('campuses').where({ active: true }).orderBy('name');

/** The tips of a student's campus, its own first. There are none while student mode is off. */
export const tipsFor = (db, student) =>
  db('tips')
    .where({ campus_id: student.student_mode ? student.campus_id : null })
    .orderBy('position');

export async function rankedTips(context, student) {
  const range = daysEnding(student.today, TIP_RANKING_DAYS);
  const book = await loadBook(context, { student }, { range, kinds: SPENDING_KINDS });
  return rankTips(await tipsFor(context.db, student), book, student.today);
}
