/** Learns from Plaid how a Link session ended. The phone's poll and the webhook both come here. */
import { ServiceError } from '../../lib/service-error.js';
import { write } from '../core/write.js';
import { addBank } from './add-bank.js';
import { syncBank } from './sync.js';

const wasExited = (session) => Boolean(session.exit ?? session.on_exit);

/** Runs `work` unless another request is on it. The claim lapses, in case that server has died. */
async function onlyOnce({ db, clock, settings }, link, work) {
  const now = clock.now();
  const unsettled = () => db('bank_links').where({ id: link.id, outcome: null });
  const claimed = await unsettled()
    .where((free) => free.whereNull('claimed_until').orWhere('claimed_until', '<', now))
    .update({ claimed_until: new Date(+now + 2 * settings.SERVICE_TIMEOUT_MS) });
  if (claimed) await work().finally(() => unsettled().update({ claimed_until: null }));
}

const markRepaired = (context, link) =>
  write(context, link.user_id, async ({ trx }) => {
    await trx('bank_items').where({ id: link.bank_item_id }).update({ login_ends_soon: false });
    await trx('bank_links').where({ id: link.id }).update({ outcome: 'repaired' });
  });

/** Stores the link's outcome if it has one. One link has a session for each time it was opened. */
async function settle(context, link) {
  const sessions = (await context.gateways.plaid.getLink(link.link_token)).link_sessions ?? [];
  const [added] = sessions.flatMap((session) => session.results?.item_add_results ?? []);

  if (link.bank_item_id) {
    const signedIn = sessions.some((session) => session.finished_at && !wasExited(session));
    if (signedIn) await markRepaired(context, link);
  } else if (added) {
    await onlyOnce(context, link, () => addBank(context, link, added));
  }
  return sessions.length > 0 && sessions.every(wasExited) ? 'exited' : 'open';
}

/**
 * Resolves to `{state, bankId}`, or to undefined for no such link. The state is "open", "exited",
 * "duplicate", or, after a sync, "linked" or "repaired".
 */
export async function finishLink(context, { studentId, linkId }) {
  const read = () => context.db('bank_links').where({ id: linkId, user_id: studentId }).first();
  const before = await read();
  const unfinished = before && !before.outcome && (await settle(context, before));

  const link = await read();
  if (!link) return undefined;
  if (!link.outcome) return { state: unfinished };

  const bankId = link.bank_item_id;
  if (link.outcome !== 'duplicate') {
    await syncBank(context, { studentId, bankId }).catch((error) => {
      // A new bank is linked whether or not its first sync works; a job carries on the import.
      if (!(error instanceof ServiceError && link.outcome === 'linked')) throw error;
    });
  }
  return { state: link.outcome, bankId };
}
