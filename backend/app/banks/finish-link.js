/** Reads a Link session's result from Plaid. Called by the phone's poll and by the webhook job. */
import { setTimeout } from 'node:timers/promises';
import { ServiceError } from '../../lib/service-error.js';
import { write } from '../core/write.js';
import { addBank } from './add-bank.js';
import { syncBank } from './sync.js';

const LEASE_POLL_INTERVAL_MS = 100;
const EXPIRED_TOKEN_CODES = ['INVALID_LINK_TOKEN', 'INVALID_PUBLIC_TOKEN'];

const listAddedItems = (session) => session.results?.item_add_results ?? [];
const isExited = (session) => Boolean(session.exit ?? session.on_exit);

// `finished_at` is optional in Plaid's schema, and update mode may report no added Item.
const isSuccessful = (session) =>
  listAddedItems(session).length > 0 || (Boolean(session.finished_at) && !isExited(session));

/**
 * Runs `work` under a lease on `link`, which expires in case its holder crashes. If another request
 * holds the lease, waits up to SERVICE_TIMEOUT_MS for its release instead.
 */
async function runWithLease({ db, clock, settings }, link, work) {
  const now = clock.now();
  const queryOpenLink = () => db('bank_links').where({ id: link.id, outcome: null });
  const acquired = await queryOpenLink()
    .where((query) => query.whereNull('claimed_until').orWhere('claimed_until', '<', now))
    .update({ claimed_until: new Date(+now + 3 * settings.SERVICE_TIMEOUT_MS) });
  if (acquired) return work().finally(() => queryOpenLink().update({ claimed_until: null }));

  const deadline = Date.now() + settings.SERVICE_TIMEOUT_MS;
  const isLeased = () => queryOpenLink().whereNotNull('claimed_until').first('id');
  while (Date.now() < deadline && (await isLeased())) await setTimeout(LEASE_POLL_INTERVAL_MS);
}

const markRepaired = (context, link) =>
  write(context, link.user_id, async ({ trx }) => {
    await trx('bank_items').where({ id: link.bank_item_id }).update({ login_ends_soon: false });
    await trx('bank_links').where({ id: link.id }).update({ outcome: 'repaired' });
  });

/** Stores the outcome of `link` if a session succeeded. Plaid lists one session per opening. */
async function storeOutcome(context, link) {
  const sessions = (await context.gateways.plaid.getLink(link.link_token)).link_sessions ?? [];
  const [addedItem] = sessions.flatMap(listAddedItems);

  if (link.bank_item_id) {
    if (sessions.some(isSuccessful)) await markRepaired(context, link);
  } else if (addedItem) {
    await runWithLease(context, link, () => addBank(context, link, addedItem));
  }
  return sessions.length > 0 && sessions.every(isExited) ? 'exited' : 'open';
}

function handleExpiredToken(error) {
  if (!EXPIRED_TOKEN_CODES.includes(error.code)) throw error;
  return 'expired';
}

/**
 * Resolves to `{state, bankId}`, or to undefined for an unknown `linkId`. The state is "open",
 * "exited", "expired", "duplicate", or, after a sync, "linked" or "repaired".
 */
export async function finishLink(context, { studentId, linkId }) {
  const readLink = () => context.db('bank_links').where({ id: linkId, user_id: studentId }).first();
  const before = await readLink();
  const sessionState =
    before && !before.outcome && (await storeOutcome(context, before).catch(handleExpiredToken));

  const link = await readLink();
  if (!link) return undefined;
  if (!link.outcome) return { state: sessionState };

  const bankId = link.bank_item_id;
  if (link.outcome !== 'duplicate') {
    await syncBank(context, { studentId, bankId }).catch((error) => {
      // A new bank is linked whether or not its first sync works; a job carries on the import.
      if (!(error instanceof ServiceError && link.outcome === 'linked')) throw error;
    });
  }
  return { state: link.outcome, bankId };
}
