import { currentAdvice, withTips } from '@quarterjar/rules/advice/current';
import { hasEnoughData, TOO_LITTLE_DATA } from '@quarterjar/rules/advice/past';
import { keptSince } from '@quarterjar/rules/history';
import { RUNWAY_KINDS } from '@quarterjar/rules/term/runway';
import { tipsFor } from '../campuses/queries.js';
import { wholeList } from '../core/paging.js';
import { loadBook } from '../core/records.js';

const KINDS = [...new Set([...RUNWAY_KINDS, 'recommendations', 'budgets', 'meal_plans'])];

export const recommendationsOf = (db, studentId) =>
  db('recommendations').where({ user_id: studentId });

/** The same days that a phone keeps, so both reach the same figures, and the campus's `tips`. */
export async function loadAdviceBook(context, student) {
  const range = { from: keptSince(student.today), to: 'infinity' };
  const [book, tips] = await Promise.all([
    loadBook(context, { student }, { range, kinds: KINDS }),
    tipsFor(context.db, student),
  ]);
  return { ...book, tips };
}

export async function listRecommendations(context, student) {
  const book = await loadAdviceBook(context, student);
  return {
    ...wholeList(withTips(currentAdvice(book, student.today), book.tips)),
    notice: hasEnoughData(book, student.today) ? null : TOO_LITTLE_DATA,
  };
}
