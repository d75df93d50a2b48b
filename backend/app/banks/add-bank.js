/** Turns a finished Link session into a bank, unless its accounts are linked already. */
import { write } from '../core/write.js';
import { toAccount } from './plaid-rows.js';
import { repeatedAccounts } from './queries.js';
import { detachRows, storeAccounts } from './store-update.js';
import { scheduleImport } from './sync.js';
import { seal } from './tokens.js';
import { releaseItem } from './unlink.js';

/** Settles the link as a duplicate if it is one. */
async function refusedAsDuplicate(db, link, repeated) {
  const live = repeated.find((account) => account.status !== 'unlinked');
  if (live) await settleAs(db, link, 'duplicate', live.bank_item_id);
  return Boolean(live);
}

const settleAs = (db, link, outcome, bankId) =>
  db('bank_links').where({ id: link.id }).update({ outcome, bank_item_id: bankId });

/** A bank whose Item is gone takes the new one, so that its rows and their notes carry on. */
async function reconnect(context, scope, fields, repeated) {
  const { trx } = scope;
  const bankId = repeated[0].bank_item_id;
  await trx('bank_items').where({ id: bankId }).update(fields);
  for (const { id, twin } of repeated) {
    await trx('bank_accounts')
      .where({ id })
      .update({ bank_item_id: bankId, external_id: twin.external_id });
    await detachRows(context, scope, id);
  }
  return bankId;
}

async function insert({ clock }, { trx, student }, fields) {
  const row = { ...fields, user_id: student.id, created_at: clock.now() };
  return (await trx('bank_items').insert(row, 'id'))[0].id;
}

const readLinkMetadata = ({ institution, accounts }) => ({
  institutionId: institution?.institution_id ?? null,
  institutionName: institution?.name,
  accounts: (accounts ?? []).map((account) => toAccount({ ...account, account_id: account.id })),
});

/**
 * Every field of Link's metadata is optional. When `metadata` is insufficient for the duplicate
 * check, reads it from /accounts/get. A failure there is ignored so that the Item is still stored.
 */
async function completeMetadata(plaid, accessToken, metadata) {
  const { institutionId, institutionName, accounts } = metadata;
  const hasMasks = accounts.length > 0 && accounts.every((account) => account.mask);
  if (institutionId && institutionName && hasMasks) return metadata;

  const response = await plaid.getAccounts(accessToken).catch(() => null);
  return {
    institutionId: institutionId ?? response?.item?.institution_id ?? null,
    institutionName: institutionName ?? response?.item?.institution_name,
    accounts: response?.accounts.map(toAccount) ?? accounts,
  };
}

export async function addBank(context, link, addedItem) {
  const { db, gateways } = context;
  const findRepeatedAccounts = (connection, { institutionId, accounts }) =>
    repeatedAccounts(connection, link.user_id, institutionId, accounts);

  // Checked first, because Plaid bills for an Item from the moment that its token is exchanged.
  const linkMetadata = readLinkMetadata(addedItem);
  if (await refusedAsDuplicate(db, link, await findRepeatedAccounts(db, linkMetadata))) return;

  const { access_token, item_id } = await gateways.plaid.exchange(addedItem.public_token);
  const metadata = await completeMetadata(gateways.plaid, access_token, linkMetadata);
  const fields = {
    external_id: item_id,
    institution_id: metadata.institutionId,
    institution_name: metadata.institutionName ?? 'Your bank',
    sealed_token: await seal(context, access_token),
    sync_cursor: null,
    status: 'active',
    importing: true,
    login_ends_soon: false,
  };

  let stored = false;
  try {
    stored = await write(context, link.user_id, async (scope) => {
      const { trx } = scope;
      const repeated = await findRepeatedAccounts(trx, metadata);
      if (await refusedAsDuplicate(trx, link, repeated)) return false;

      const bankId = await (repeated.length > 0
        ? reconnect(context, scope, fields, repeated)
        : insert(context, scope, fields));
      await storeAccounts(
        trx,
        bankId,
        metadata.accounts.filter((account) => account.external_id),
      );
      await settleAs(trx, link, 'linked', bankId);
      await scheduleImport(trx, { studentId: link.user_id, bankId });
      return true;
    });
  } finally {
    // Another link brought the same accounts in the meantime, or the student's account is gone.
    if (!stored) await releaseItem(db, { id: link.id, sealed_token: fields.sealed_token });
  }
}
