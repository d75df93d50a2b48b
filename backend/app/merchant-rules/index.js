import { category, id, record } from '@quarterjar/rules/schemas/fields';
import { wholeList } from '../core/paging.js';
import { forgetMerchant, rememberMerchant } from './commands.js';

const rulesOf = (db, studentId) => db('merchant_rules').where({ user_id: studentId });

export const merchantRules = {
  records: { merchant_rules: rulesOf },
  routes: [
    {
      route: 'GET /merchant-rules',
      handle: async ({ db }, { student }) =>
        wholeList(await rulesOf(db, student.id).orderBy('merchant_key')),
    },
    {
      route: 'POST /merchant-rules',
      body: record({ transaction_id: id('The transaction’s id'), category: category() }),
      status: 201,
      handle: (context, { student, body }) => rememberMerchant(context, student, body),
    },
    {
      route: 'DELETE /merchant-rules/:id',
      handle: (context, { student, params }) => forgetMerchant(context, student, params.id),
    },
  ],
};
