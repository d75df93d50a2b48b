/**
 * Removes a bank here and its Item at Plaid, which ends the billing. The sealed token waits in a
 * job until Plaid has confirmed, so an outage neither blocks the student nor strands an Item.
 */
import { loggable, notFound } from '../core/errors.js';
import { addJob, removeJobsOf } from '../core/jobs.js';
import { write } from '../core/write.js';
import { restoreEntries } from '../duplicates/merging.js';
import { storedBank } from './queries.js';
import { unseal } from './tokens.js';

export async function removeItem(context, { sealedToken }) {
  try {
    await context.gateways.plaid.removeItem(await unseal(context, sealedToken));
  } catch (error) {
    if (error.code !== 'ITEM_NOT_FOUND') throw error;
  }
}

/** The job names no student, so that it outlives a deleted account. */
export const releaseItem = (db, { id, sealed_token }, options) =>
  addJob(db, 'remove_item', { id, sealedToken: sealed_token }, options);

/** Queues the removals as a fallback, and returns a function that tries them after the commit. */
async function releaseAfterCommit(context, trx, banks) {
  const live = banks.filter((bank) => bank.sealed_token);
  const runAt = trx.raw("now() + interval '5 seconds'");
  for (const bank of live) await releaseItem(trx, bank, { runAt });

  async function tryNow(bank) {
    try {
      await removeItem(context, { sealedToken: bank.sealed_token });
      await removeJobsOf(context.db, bank.id);
    } catch (error) {
      context.log.warn(loggable(error), 'removing an Item failed and will be tried again');
    }
  }
  return () => Promise.all(live.map(tryNow));
}

export const releaseBanksOf = async (context, { trx, student }) =>
  releaseAfterCommit(context, trx, await trx('bank_items').where({ user_id: student.id }));

export async function unlinkBank(context, ids) {
  const release = await write(context, ids.studentId, async (scope) => {
    const { trx } = scope;
    const bank = await storedBank(trx, ids).first();
    if (!bank) throw notFound('bank');

    const accounts = trx('bank_accounts').where({ bank_item_id: bank.id }).select('id');
    const rowIds = await trx('transactions').whereIn('account_id', accounts).pluck('id');
    await restoreEntries(context, scope, rowIds);
    await storedBank(trx, ids).delete();
    return releaseAfterCommit(context, trx, [bank]);
  });
  await release();
}
