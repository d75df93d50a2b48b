/** The student's answer to "Possible duplicate". Each is safe to repeat, as phones replay them. */
import { conflict, invalid, notFound } from '../core/errors.js';
import { write } from '../core/write.js';
import { getTransaction } from '../transactions/queries.js';
import { merge } from './merging.js';

/** Runs `decide` on an entry, even a hidden one, and answers with the row whose id it returns. */
async function decideOn(context, student, id, decide) {
  const shownId = await write(context, student.id, async (scope) => {
    const entry = await scope.trx('transactions').where({ id, user_id: student.id }).first();
    if (!entry) throw notFound('transaction');
    if (entry.source === 'bank') throw invalid('id', 'Choose your own entry, not the bank’s.');
    return decide(scope, entry);
  });
  return getTransaction(context.db, student, shownId);
}

export const mergeEntry = (context, student, id) =>
  decideOn(context, student, id, async (scope, entry) => {
    if (entry.merged_into) return entry.merged_into;
    if (!entry.duplicate_of) {
      throw conflict('no_duplicate', 'That entry no longer matches a bank transaction.');
    }
    await merge(context, scope, entry, entry.duplicate_of);
    return entry.duplicate_of;
  });

export const keepEntry = (context, student, id) =>
  decideOn(context, student, id, async ({ trx }, entry) => {
    if (entry.merged_into) throw conflict('merged', 'That entry has already been merged.');
    await trx('transactions').where({ id }).update({ kept_apart: true, duplicate_of: null });
    return id;
  });
