import { keptSince } from '@quarterjar/rules/history';
import { RUNWAY_KINDS, runwayFigures } from '@quarterjar/rules/term/runway';
import { notFound } from '../core/errors.js';
import { loadBook } from '../core/records.js';

/** The same rows that a phone holds, so both come to the same runway. */
export const loadRunwayBook = (context, scope) =>
  loadBook(context, scope, {
    range: { from: keptSince(scope.student.today), to: 'infinity' },
    kinds: RUNWAY_KINDS,
  });

/** The term with its runway. Once the term has ended, the figures are null. */
export async function getTerm(context, student) {
  const book = await loadRunwayBook(context, { student });
  const runway = runwayFigures(book, student.today);
  if (!runway) throw notFound('term');

  return {
    ...book.terms[0],
    status: runway.status,
    weekly_cents: runway.weeklyCents ?? null,
    balance_cents: runway.balanceCents ?? null,
    income_cents: runway.incomeCents ?? null,
    bills_cents: runway.billsCents ?? null,
    goals_cents: runway.goalsCents ?? null,
    pace_cents: runway.pace?.cents ?? null,
    runs_out_on: runway.runsOutOn ?? null,
  };
}
