/** Adding, editing and deleting a transaction. Each is safe to repeat, as phones replay them. */
import { isDeepStrictEqual } from 'node:util';
import { BANK_ROW_FIELDS, futureDateProblem } from '@quarterjar/rules/schemas/transactions';
import { merchantKey } from '@quarterjar/rules/text';
import { invalid, refuseIf } from '../core/errors.js';
import { wasEverStored, write } from '../core/write.js';
import { checkEditedAmount } from '../paybacks/checks.js';
import { findTransaction, getTransaction } from './queries.js';

const refuseFutureDate = (date, { today }) => refuseIf('date', futureDateProblem(date, today));

function refuseBankFields(row, changes) {
  const locked = Object.keys(changes).find(
    (field) => !BANK_ROW_FIELDS.includes(field) && !isDeepStrictEqual(changes[field], row[field]),
  );
  if (locked)
    throw invalid(locked, 'Only the category and note of a bank transaction can be edited.');
}

async function addItems(trx, transactionId, items) {
  if (items.length === 0) return;
  await trx('line_items').insert(
    items.map(({ name, price_cents, qty }, position) => ({
      transaction_id: transactionId,
      position,
      name,
      price_cents,
      qty,
    })),
  );
}

/** Read after the write, since its last steps may flag the row as a duplicate. */
const current = async ({ db }, student, id) =>
  (await findTransaction(db, student, id)) ?? { id, deleted: true };

export async function addTransaction(context, student, { items, more_to_come, ...entry }) {
  async function insert(scope) {
    if (await wasEverStored(scope, 'transactions', entry.id)) return;
    refuseFutureDate(entry.date, scope.student);

    const now = context.clock.now();
    await scope.trx('transactions').insert({
      ...entry,
      user_id: student.id,
      merchant_key: merchantKey(entry.merchant),
      created_at: now,
      updated_at: now,
    });
    await addItems(scope.trx, entry.id, items);
  }

  await write(context, student.id, insert, { moreToCome: more_to_come });
  return current(context, student, entry.id);
}

export async function editTransaction(context, student, id, { more_to_come, ...changes }) {
  async function update({ trx }) {
    const row = await getTransaction(trx, student, id);
    if (row.source === 'bank') refuseBankFields(row, changes);

    const { items, ...fields } = changes;
    if (fields.date && fields.date !== row.date) refuseFutureDate(fields.date, student);
    if (fields.amount_cents && !more_to_come) await checkEditedAmount(trx, { ...row, ...fields });
    if (fields.merchant) fields.merchant_key = merchantKey(fields.merchant);
    if (fields.category) fields.category_chosen = true;
    await trx('transactions')
      .where({ id })
      .update({ ...fields, updated_at: context.clock.now() });

    if (items) {
      await trx('line_items').where({ transaction_id: id }).delete();
      await addItems(trx, id, items);
    }
  }

  await write(context, student.id, update, { moreToCome: more_to_come });
  return current(context, student, id);
}

export const deleteTransaction = (context, student, id) =>
  write(context, student.id, async ({ trx }) => {
    const { source } = await getTransaction(trx, student, id);
    if (source === 'bank') {
      throw invalid(
        'id',
        'A bank transaction can’t be deleted. File it under Transfer to leave it out.',
      );
    }
    await trx('transactions').where({ id }).delete();
  });
