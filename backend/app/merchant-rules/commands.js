/** "Always file this merchant here", and taking that back. */
import { canRememberMerchant } from '@quarterjar/rules/peer-payments';
import { invalid, notFound } from '../core/errors.js';
import { write } from '../core/write.js';
import { IS_DEPOSIT, refile } from './refile.js';

/** Files a bank row, and from then on every row like it that the student has not filed by hand. */
export const rememberMerchant = (context, student, { transaction_id, category }) =>
  write(context, student.id, async (scope) => {
    const { trx } = scope;
    const now = context.clock.now();
    const [row] = await trx('transactions')
      .where({ id: transaction_id, user_id: student.id })
      .update({ category, category_chosen: true, updated_at: now })
      .returning(['*', trx.raw(`${IS_DEPOSIT} as for_deposits`)]);
    if (!row) throw notFound('transaction');
    if (!canRememberMerchant(row)) {
      throw invalid('transaction_id', 'That needs a bank transaction that names who was paid.');
    }

    const { user_id, merchant, merchant_key, for_deposits } = row;
    const [rule] = await trx('merchant_rules')
      .insert({ user_id, merchant, merchant_key, for_deposits, category, created_at: now })
      .onConflict(['user_id', 'merchant_key', 'for_deposits'])
      .merge(['category'])
      .returning('*');
    await refile(scope, { merchant_key });
    return rule;
  });

export const forgetMerchant = (context, student, id) =>
  write(context, student.id, async (scope) => {
    const [rule] = await scope.trx('merchant_rules').where({ id, user_id: student.id }).delete('*');
    if (!rule) throw notFound('rule');
    await refile(scope, { merchant_key: rule.merchant_key });
  });
