/** Brings one bank up to date: fetch with no lock held, then commit the rows with their cursor. */
import { addJob } from '../core/jobs.js';
import { write } from '../core/write.js';
import { fetchUpdate } from './fetch-update.js';
import { recordItemError } from './item-errors.js';
import { storedBank } from './queries.js';
import { storeUpdate } from './store-update.js';
import { unseal } from './tokens.js';

const MIN_IMPORT_WAIT_SECONDS = 10;
const MAX_IMPORT_WAIT_SECONDS = 60 * 60;

/** Looks in on an import again, less often the longer it has taken. The queue has its own clock. */
export function scheduleImport(db, ids, secondsSoFar = 0) {
  const wait = Math.min(
    Math.max(secondsSoFar / 2, MIN_IMPORT_WAIT_SECONDS),
    MAX_IMPORT_WAIT_SECONDS,
  );
  const runAt = db.raw('now() + make_interval(secs => ?)', [wait]);
  return addJob(db, 'resume_import', ids, { runAt });
}

/** Resolves to false if another sync has committed since `bank` was read. */
const commit = (context, ids, bank, update) =>
  write(context, ids.studentId, async (scope) => {
    const now = context.clock.now();
    const unmoved = await storedBank(scope.trx, ids)
      .where({ sync_cursor: bank.sync_cursor, sealed_token: bank.sealed_token })
      .update({
        status: 'active',
        sync_cursor: update.cursor,
        importing: update.importing,
        last_synced_at: now,
        data_as_of: update.reachedAt ?? now,
      });
    if (!unmoved) return false;

    await storeUpdate(context, scope, bank.id, update);
    if (update.importing) await scheduleImport(scope.trx, ids, (now - bank.created_at) / 1000);
    return true;
  });

async function attempt(context, ids) {
  const bank = await storedBank(context.db, ids).first();
  if (!bank?.sealed_token) return true;

  const accessToken = await unseal(context, bank.sealed_token);
  try {
    const update = await fetchUpdate(context.gateways.plaid, accessToken, bank.sync_cursor);
    return await commit(context, ids, bank, update);
  } catch (error) {
    await recordItemError(context, bank, error);
    return true;
  }
}

/**
 * `ids` is `{studentId, bankId}`. A sync that was overtaken may have seen more than the one that
 * overtook it, so it tries again. Whichever overtakes the second try began after this call did,
 * and so has stored all that this call was asked for.
 */
export async function syncBank(context, ids) {
  if (!(await attempt(context, ids))) await attempt(context, ids);
}

export async function resumeImport(context, ids) {
  const bank = await storedBank(context.db, ids).first();
  if (bank?.importing) await syncBank(context, ids);
}
