import { TODAY } from '../support/server.js';

const planFields = {
  unit: 'swipes',
  expires_on: '2026-12-11',
  weekly_allowance: 14,
  reset_weekday: 1,
  balances: [{ date: TODAY, amount: 9 }],
  covered_ids: [],
};

const aPlan = (student) => student.post('/meal-plan', planFields);

const chargeFields = async (student) => ({
  transaction_id: (await student.buy()).id,
  unit: 'dollars',
});

const aCharge = async (student) => student.post('/meal-plan-charges', await chargeFields(student));

export const examples = {
  'GET /meal-plan': aPlan,
  'POST /meal-plan': () => ({ body: planFields }),
  'PATCH /meal-plan/:id': async (student) => {
    const { unit, ...changes } = planFields;
    return { ...(await aPlan(student)), body: { ...changes, weekly_allowance: 19 } };
  },
  'DELETE /meal-plan/:id': aPlan,
  'GET /meal-plan-charges': aCharge,
  'POST /meal-plan-charges': async (student) => ({ body: await chargeFields(student) }),
  'PATCH /meal-plan-charges/:id': async (student) => ({
    ...(await aCharge(student)),
    body: { unit: 'swipes' },
  }),
  'DELETE /meal-plan-charges/:id': aCharge,
};
