/** Setting a term always counts the money on hand afresh. */
import { lastDayProblem } from '@quarterjar/rules/schemas/term';
import { futureDateProblem } from '@quarterjar/rules/schemas/transactions';
import {
  listPendingAmounts,
  listUncountedRowIds,
  moneyRows,
  sinceCount,
} from '@quarterjar/rules/term/cash';
import { expectedIncome } from '@quarterjar/rules/term/income';
import { refuseIf } from '../core/errors.js';
import { write } from '../core/write.js';
import { getTerm, loadRunwayBook } from './queries.js';

/** An entry that is sent again remembers how much of it has come, for the new count holds that. */
function withReceived(book, term, expected) {
  const dues = expectedIncome(book, term, sinceCount(book, term, moneyRows(book)));
  const earlier = term.expected.map((entry, index) => ({ ...entry, left: dues[index].leftCents }));

  return expected.map((entry) => {
    const index = earlier.findIndex((old) =>
      Object.keys(entry).every((key) => old[key] === entry[key]),
    );
    const received = index < 0 ? 0 : entry.amount_cents - earlier.splice(index, 1)[0].left;
    return received > 0 ? { ...entry, received_cents: received } : entry;
  });
}

export async function setTerm(context, student, body) {
  const { expected, counted_on = student.today, last_bank_row_at, ...plan } = body;
  refuseIf('counted_on', futureDateProblem(counted_on, student.today));
  refuseIf('ends_on', lastDayProblem(plan.ends_on, counted_on));

  await write(context, student.id, async (scope) => {
    const { trx } = scope;
    const book = await loadRunwayBook(context, scope);
    const running = book.terms.find((term) => term.ends_on >= counted_on);
    if (!running) {
      await trx('goals')
        .where({ user_id: student.id })
        .update({ saved_before_term_cents: trx.ref('saved_cents') });
    }

    const term = {
      ...plan,
      counted_on,
      counted_at: context.clock.now(),
      uncounted_row_ids: listUncountedRowIds(book, last_bank_row_at),
    };
    await trx('terms')
      .insert({
        ...term,
        user_id: student.id,
        expected: JSON.stringify(running ? withReceived(book, running, expected) : expected),
        counted_pending: JSON.stringify(listPendingAmounts(book, term)),
      })
      .onConflict('user_id')
      .merge();
  });
  return getTerm(context, student);
}

export const deleteTerm = (context, student) =>
  write(context, student.id, async ({ trx }) => {
    await trx('terms').where({ user_id: student.id }).delete();
  });
