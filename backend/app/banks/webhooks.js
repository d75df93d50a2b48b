/** Plaid's webhooks. Each genuine one becomes a job, and is answered without waiting for it. */
import * as z from 'zod';
import { Refusal } from '../core/errors.js';
import { addJob } from '../core/jobs.js';
import { applyItemEvent, ITEM_EVENTS } from './item-errors.js';
import { storedBank } from './queries.js';

const CALLS_FOR_SYNC = ['SYNC_UPDATES_AVAILABLE', 'LOGIN_REPAIRED'];

const webhookSchema = z.object({
  webhook_code: z.string(),
  link_token: z.string().nullish(),
  item_id: z.string().nullish(),
  error: z.object({ error_code: z.string() }).nullish(),
});

function parseWebhook(rawBody) {
  try {
    return webhookSchema.parse(JSON.parse(rawBody));
  } catch {
    throw new Refusal(400, 'invalid', 'The webhook body must be JSON in Plaid’s webhook schema.');
  }
}

async function queueForLink(db, { link_token }) {
  const link = await db('bank_links').where({ link_token }).first();
  if (link) await addJob(db, 'finish_link', { studentId: link.user_id, linkId: link.id });
}

async function queueForItem(db, { item_id, webhook_code, error }) {
  const bank = await db('bank_items').where({ external_id: item_id }).first();
  if (!bank) return;

  const ids = { studentId: bank.user_id, bankId: bank.id };
  const code = webhook_code === 'ERROR' ? error?.error_code : webhook_code;
  if (CALLS_FOR_SYNC.includes(code)) await addJob(db, 'sync_bank', ids);
  if (ITEM_EVENTS.has(code)) await addJob(db, 'record_item_event', { ...ids, code });
}

export async function receiveWebhook({ db, gateways }, signature, rawBody = '') {
  if (!(await gateways.plaid.isGenuineWebhook(signature, rawBody))) {
    throw new Refusal(401, 'unverified', 'That webhook’s signature couldn’t be verified.');
  }
  const webhook = parseWebhook(rawBody);
  if (webhook.webhook_code === 'SESSION_FINISHED' && webhook.link_token) {
    await queueForLink(db, webhook);
  } else if (webhook.item_id) {
    await queueForItem(db, webhook);
  }
}

export async function recordItemEvent(context, { code, ...ids }) {
  const bank = await storedBank(context.db, ids).first();
  if (bank?.sealed_token) await applyItemEvent(context, bank, code);
}
