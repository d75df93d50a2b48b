/** The server records a nudge; a phone shows it and reports back. */
import { weekOf } from '@quarterjar/rules/days';
import { nudgesDue } from '@quarterjar/rules/nudges';
import { SPENDING_KINDS } from '@quarterjar/rules/spending';
import { notFound } from '../core/errors.js';
import { loadBook } from '../core/records.js';
import { write } from '../core/write.js';
import { nudgeMayBeDue, nudgesOf } from './queries.js';

/** Ends every write, so it makes no difference what caused the crossing. */
export async function recordNudges(context, scope) {
  const { trx, student } = scope;
  const range = weekOf(student.today);
  if (scope.moreToCome || !student.nudges_on || !(await nudgeMayBeDue(scope, range))) return;

  const book = await loadBook(context, scope, { range, kinds: ['budgets', ...SPENDING_KINDS] });
  const due = nudgesDue(book, student.today);
  if (due.length === 0) return;

  await trx('nudges')
    .insert(due.map((nudge) => ({ ...nudge, user_id: student.id, sent_at: context.clock.now() })))
    .onConflict()
    .ignore();
}

export const markNudge = (context, student, id, changes) =>
  write(context, student.id, async ({ trx }) => {
    const [nudge] = await nudgesOf(trx, student.id).where({ id }).update(changes, '*');
    if (!nudge) throw notFound('nudge');
    return nudge;
  });
