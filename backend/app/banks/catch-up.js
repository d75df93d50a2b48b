/** The hourly round: syncs the banks whose webhooks may have been lost, and clears what has lapsed. */
import { addJob } from '../core/jobs.js';
import { write } from '../core/write.js';

const QUIET_HOURS = 6;
const LINK_HOURS = 24;
/** A withdrawn charge that has not posted by now was only a hold. */
const WITHDRAWN_HOURS = 30 * 24;

export async function catchUp(context) {
  const { db, clock, gateways } = context;
  if (!gateways.plaid) return;
  const hoursAgo = (hours) => new Date(clock.now() - hours * 3_600_000);

  const quiet = await db('bank_items')
    .whereNotNull('sealed_token')
    .whereRaw('coalesce(last_synced_at, created_at) < ?', [hoursAgo(QUIET_HOURS)])
    .select({ studentId: 'user_id', bankId: 'id' });
  for (const ids of quiet) await addJob(db, 'sync_bank', ids);

  await db('bank_links').where('created_at', '<', hoursAgo(LINK_HOURS)).delete();

  const lapsedHolds = (from) =>
    from('transactions')
      .where({ source: 'bank' })
      .where('withdrawn_at', '<', hoursAgo(WITHDRAWN_HOURS));
  for (const { user_id } of await lapsedHolds(db).distinct('user_id')) {
    await write(context, user_id, ({ trx }) => lapsedHolds(trx).where({ user_id }).delete());
  }
}
