import { day, id, timestamp } from '@quarterjar/rules/schemas/fields';
import { merchantKey } from '@quarterjar/rules/text';
import * as z from 'zod';
import { notFound } from '../core/errors.js';
import { page } from '../core/paging.js';

const COLUMNS = [
  'id',
  'user_id',
  'account_id',
  'external_id',
  'source',
  'merchant',
  'amount_cents',
  'currency',
  'date',
  'category',
  'category_chosen',
  'pending',
  'transfer_kind',
  'note',
  'receipt_image_path',
  'duplicate_of',
  'created_at',
  'updated_at',
].map((column) => `transactions.${column}`);

const ITEMS = `(
  select coalesce(json_agg(
    json_build_object('id', i.id, 'name', i.name, 'price_cents', i.price_cents, 'qty', i.qty)
    order by i.position), '[]')
  from line_items i where i.transaction_id = transactions.id
) as items`;

/** Joined once, so that Knex does not quote each column again for every query. */
const SELECT_LIST = [...COLUMNS, ITEMS].join(', ');

/** A student's rows, less those merged into another or withdrawn by the bank. */
export const visibleRows = (db, studentId) =>
  db('transactions').where({
    'transactions.user_id': studentId,
    'transactions.merged_into': null,
    'transactions.withdrawn_at': null,
  });

/** The visible rows as the API shows them. */
export const transactionsOf = (db, studentId) =>
  visibleRows(db, studentId).select(db.raw(SELECT_LIST));

export const findTransaction = (db, student, id) =>
  transactionsOf(db, student.id).where({ id }).first().options({ name: 'find_transaction' });

export async function getTransaction(db, student, id) {
  const row = await findTransaction(db, student, id);
  if (!row) throw notFound('transaction');
  return row;
}

export const listPosition = (row) => [row.date, row.created_at, row.id];

export const listPositionShape = z.tuple([day(), timestamp(), id()]);

const containing = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

const TRIGRAM_LENGTH = 3;

/** A `key` shorter than a trigram avoids LIKE, which could scan the whole trigram index. */
const matchMerchantKey = (key) => (query) =>
  key.length < TRIGRAM_LENGTH
    ? query.whereRaw('strpos(merchant_key, ?) > 0', [key])
    : query.whereLike('merchant_key', containing(key));

export function listTransactions(db, student, { from, to, category, source, q, limit, cursor }) {
  const query = transactionsOf(db, student.id).orderByRaw('date desc, created_at desc, id desc');
  if (from) query.where('date', '>=', from);
  if (to) query.where('date', '<=', to);
  if (category) query.where({ category });
  if (source) query.where({ source });
  if (q) query.where(matchMerchantKey(merchantKey(q)));
  if (cursor) query.whereRaw('(date, created_at, id) < (?, ?, ?)', cursor);
  return page(query, limit, listPosition);
}
