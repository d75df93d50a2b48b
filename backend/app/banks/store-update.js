/** Writes what a sync fetched, in a few statements however many rows there are. */
import { merchantKey } from '@quarterjar/rules/text';
import { isAnyOf } from '../core/database.js';
import { touchedIds } from '../core/write.js';
import { remergeEntries, restoreEntries } from '../duplicates/merging.js';
import { refile } from '../merchant-rules/refile.js';
import { copyEditsToPostedRows } from './copy-edits.js';
import { identifyRows } from './identify-rows.js';

/** All that the bank decides about a row. The rest is the student's, and no sync writes it. */
const BANK_FIELDS = [
  'account_id',
  'external_id',
  'merchant',
  'merchant_key',
  'amount_cents',
  'currency',
  'date',
  'pending',
  'bank_category',
  'transfer_kind',
  'withdrawn_at',
];

const fieldsOf = (table) => BANK_FIELDS.map((field) => `${table}.${field}`).join(', ');

const UPSERT = `
  insert into transactions as t (id, user_id, source, category, created_at, updated_at, ${BANK_FIELDS})
  select coalesce(r.id, gen_random_uuid()), :studentId, 'bank', r.bank_category, :now, :now, ${fieldsOf('r')}
  from json_populate_recordset(null::transactions, :rows) r
  on conflict (id) do update set
    (${BANK_FIELDS}) = (${fieldsOf('excluded')}),
    category = case when t.category_chosen then t.category else excluded.category end,
    updated_at = excluded.updated_at
  where (${fieldsOf('t')}) is distinct from (${fieldsOf('excluded')})`;

export async function storeAccounts(trx, bankId, accounts) {
  if (accounts.length === 0) return;
  await trx('bank_accounts')
    .insert(accounts.map((account) => ({ ...account, bank_item_id: bankId })))
    .onConflict(['bank_item_id', 'external_id'])
    .merge();
}

/** A posted row is deleted. A pending one is only hidden, since it may yet post under a new id. */
async function removeRows(context, scope, ids) {
  if (ids.length === 0) return;
  await restoreEntries(context, scope, ids);
  const rows = () => scope.trx('transactions').where(isAnyOf('id', ids));
  await rows().where({ pending: false }).delete();
  await rows().update({ withdrawn_at: context.clock.now() });
}

/** Readies an account's rows to be recognised under the new ids that a new Item gives them. */
export async function detachRows(context, scope, accountId) {
  const rows = () => scope.trx('transactions').where({ account_id: accountId });
  await removeRows(context, scope, await rows().where({ pending: true }).pluck('id'));
  await rows().update({ external_id: null });
}

/** The stored rows that an update names, and those that are waiting to be recognised. */
async function rowsInQuestion({ trx, student }, { rows, removedIds }) {
  const named = rows.flatMap((row) => [row.external_id, row.pending_external_id ?? []]).flat();
  const bankRows = () =>
    trx('transactions')
      .where({ user_id: student.id, source: 'bank' })
      .select('id', 'category', ...BANK_FIELDS);
  const stored = await trx.union([
    bankRows().where(isAnyOf('external_id', [...named, ...removedIds])),
    bankRows().whereRaw('(withdrawn_at is not null or external_id is null)'),
  ]);

  const removed = new Set(removedIds);
  return stored.map((row) => ({
    ...row,
    gone: Boolean(row.withdrawn_at) || removed.has(row.external_id),
  }));
}

export async function storeUpdate(context, scope, bankId, update) {
  const { trx, student } = scope;
  await storeAccounts(trx, bankId, update.accounts);
  if (update.rows.length + update.removedIds.length === 0) return;

  const accounts = await trx('bank_accounts').where({ bank_item_id: bankId });
  const accountIds = new Map(accounts.map((account) => [account.external_id, account.id]));
  const incoming = update.rows.map((row) => ({
    account_id: accountIds.get(row.external_account_id),
    merchant_key: merchantKey(row.merchant),
    ...row,
  }));

  const stored = await rowsInQuestion(scope, update);
  const identities = identifyRows(incoming, stored);
  const living = new Set(identities.values());
  const idsOf = (wanted) => stored.filter(wanted).map((row) => row.id);

  await trx.raw(UPSERT, {
    studentId: student.id,
    now: context.clock.now(),
    rows: JSON.stringify(incoming.map((row) => ({ id: identities.get(row)?.id, ...row }))),
  });
  await refile(scope, (query) => query.whereIn('id', touchedIds(scope, 'transactions')));
  await remergeEntries(
    context,
    scope,
    idsOf((row) => row.withdrawn_at && living.has(row)),
  );
  const removedIds = idsOf((row) => row.gone && !row.withdrawn_at && !living.has(row));
  await removeRows(context, scope, removedIds);
  await copyEditsToPostedRows(context, scope, removedIds);
}
