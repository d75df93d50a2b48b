/** What Plaid's errors say about a bank. Any other, such as an outage, leaves it as it was. */
import { write } from '../core/write.js';

// Clears login_ends_soon too, since a login repaired outside the app never passes through Link.
const NEEDS_REAUTH = { status: 'needs_reauth', login_ends_soon: false };

/** Changes to a bank, by error code or webhook code. */
export const ITEM_EVENTS = new Map([
  ['ITEM_LOGIN_REQUIRED', NEEDS_REAUTH],
  ['ITEM_LOCKED', NEEDS_REAUTH],
  ['USER_SETUP_REQUIRED', NEEDS_REAUTH],
  ['ACCESS_NOT_GRANTED', NEEDS_REAUTH],
  ['USER_PERMISSION_REVOKED', NEEDS_REAUTH],
  ['PENDING_DISCONNECT', { login_ends_soon: true }],
  ['PENDING_EXPIRATION', { login_ends_soon: true }],
  ['ITEM_NOT_FOUND', { status: 'unlinked', sealed_token: null, importing: false }],
]);

/** Records an event, unless the bank has synced or lost its token since `bank` was read. */
export const applyItemEvent = (context, { id, user_id, last_synced_at, sealed_token }, code) =>
  write(context, user_id, ({ trx }) =>
    trx('bank_items').where({ id, last_synced_at, sealed_token }).update(ITEM_EVENTS.get(code)),
  );

/** Records what a failed call says about the bank, and returns its status. Others are rethrown. */
export async function recordItemError(context, bank, error) {
  if (!ITEM_EVENTS.has(error.code)) throw error;
  await applyItemEvent(context, bank, error.code);
  return ITEM_EVENTS.get(error.code).status;
}
