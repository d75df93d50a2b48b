/** Starts a Hosted Link session, for a new bank or to sign in to one again. */
import { APP_RETURN_URL, LINK_DONE_PATH } from '@quarterjar/rules/bank-link';
import { conflict, notFound } from '../core/errors.js';
import { defineLimit, HOUR } from '../core/limits.js';
import { recordItemError } from './item-errors.js';
import { storedBank } from './queries.js';
import { unseal } from './tokens.js';

const linkStarts = defineLimit({
  name: 'link',
  points: 60,
  seconds: HOUR,
  message: 'That’s a lot of tries at linking a bank. Please wait an hour.',
});

const disconnected = () =>
  conflict('bank_disconnected', 'That bank’s connection has ended. Link it again.');

/** Where Link returns to, and where Plaid sends its webhooks. */
function addresses({ PUBLIC_URL, PLAID_REDIRECT_URI }, opensInSheet) {
  const ours = (path) => PUBLIC_URL && PUBLIC_URL.replace(/\/$/, '') + path;
  // Plaid returns to an app only when a redirect address is registered with it.
  const inAuthSheet = opensInSheet && Boolean(PLAID_REDIRECT_URI);
  return {
    inAuthSheet,
    completionUrl: inAuthSheet ? APP_RETURN_URL : ours(LINK_DONE_PATH),
    webhookUrl: ours('/webhooks/plaid'),
  };
}

async function createRepairLink(context, ids, request) {
  const bank = await storedBank(context.db, ids).first();
  if (!bank) throw notFound('bank');
  if (!bank.sealed_token) throw disconnected();
  try {
    const accessToken = await unseal(context, bank.sealed_token);
    return await context.gateways.plaid.createLink({ ...request, accessToken });
  } catch (error) {
    throw (await recordItemError(context, bank, error)) === 'unlinked' ? disconnected() : error;
  }
}

export async function startLink(context, student, { bank_id: bankId, browser_sheet }) {
  const { db, gateways, settings, clock } = context;
  const request = { userId: student.id, ...addresses(settings, browser_sheet) };
  await linkStarts.take(context, student.id);
  const { link_token, hosted_link_url } = bankId
    ? await createRepairLink(context, { studentId: student.id, bankId }, request)
    : await gateways.plaid.createLink(request);

  const [{ id }] = await db('bank_links')
    .insert({ user_id: student.id, link_token, bank_item_id: bankId, created_at: clock.now() })
    .returning('id');
  return { id, url: hosted_link_url };
}
