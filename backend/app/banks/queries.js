import { notFound } from '../core/errors.js';

const COLUMNS = [
  'id',
  'user_id',
  'institution_name',
  'status',
  'importing',
  'login_ends_soon',
  'last_synced_at',
  'data_as_of',
  'created_at',
];

const ACCOUNTS = `(
  select coalesce(json_agg(a order by a.type desc, a.name), '[]')
  from (
    select id, name, mask, type, subtype, balance_cents
    from bank_accounts where bank_item_id = bank_items.id
  ) a
) as accounts`;

/** A student's banks as the API shows them, which is without their tokens. */
export const banksOf = (db, studentId) =>
  db('bank_items')
    .where({ user_id: studentId })
    .select(...COLUMNS, db.raw(ACCOUNTS));

export async function getBank(db, { studentId, bankId }) {
  const bank = await banksOf(db, studentId).where({ id: bankId }).first();
  if (!bank) throw notFound('bank');
  return bank;
}

/** A query for one bank's whole row. */
export const storedBank = (db, { studentId, bankId }) =>
  db('bank_items').where({ id: bankId, user_id: studentId });

/**
 * The student's accounts that a new login would bring a second time, each with its `twin` among
 * `accounts`. Plaid gives a second login new ids, so they are known by institution, mask and name.
 */
export async function repeatedAccounts(db, studentId, institutionId, accounts) {
  const known = await db('bank_accounts')
    .join('bank_items', 'bank_items.id', 'bank_item_id')
    .where({ user_id: studentId, institution_id: institutionId })
    .select('bank_accounts.*', 'bank_items.status');

  // A student can rename an account, so a mask with the same subtype is enough.
  const isSame = (a, b) =>
    a.mask === b.mask && (a.name === b.name || (a.mask && a.subtype === b.subtype));
  return known
    .map((account) => ({ ...account, twin: accounts.find((other) => isSame(account, other)) }))
    .filter(({ twin }) => twin);
}
