import { randomUUID } from 'node:crypto';
import { TODAY } from '../support/server.js';

const budget = { category: 'food', weekly_cents: 20_00 };
const goal = { name: 'Bike', target_cents: 400_00, target_date: '2027-03-19', saved_cents: 50_00 };
const checkIn = { mood: 'good', note: 'Cooked at home', completed: true };

function resourceExamples(path, changes, fields = changes) {
  const aRecord = async (student) => ({ id: (await student.post(path, fields)).id });
  return {
    [`GET ${path}`]: aRecord,
    [`POST ${path}`]: () => ({ body: { ...fields, id: randomUUID() } }),
    [`PATCH ${path}/:id`]: async (student) => ({ ...(await aRecord(student)), body: changes }),
    [`DELETE ${path}/:id`]: aRecord,
  };
}

async function aNudge(student) {
  await student.buy({ amount_cents: 500_00 });
  return { id: (await student.list('/nudges'))[0].id };
}

export const examples = {
  ...resourceExamples('/budgets', budget),
  ...resourceExamples('/goals', goal),
  ...resourceExamples('/check-ins', checkIn, { ...checkIn, date: TODAY }),
  'POST /goals/:id/deposits': async (student) => ({
    id: (await student.post('/goals', goal)).id,
    body: { id: randomUUID(), amount_cents: 20_00 },
  }),
  'GET /nudges': aNudge,
  'PATCH /nudges/:id': async (student) => ({ ...(await aNudge(student)), body: { shown: true } }),
  'GET /tips': () => ({}),
};
