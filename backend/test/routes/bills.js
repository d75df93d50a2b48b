import { randomUUID } from 'node:crypto';
import { TODAY } from '../support/server.js';

const charge = { merchant: 'Spotify', amount_cents: 5_99 };
const bill = {
  ...charge,
  category: 'entertainment',
  cadence: 'monthly',
  next_date: TODAY,
  calendar: 'quarter',
  kept_out: true,
  remind_days: 1,
};

const purchaseOf = async (student) => ({ transaction_id: (await student.buy()).id });
const idOf = async (creating) => ({ id: (await creating).id });

const aBill = (student) => idOf(student.post('/bills', bill));
const aDismissal = (student) => idOf(student.post('/dismissed-bills', charge));
const anExclusion = async (student) => idOf(student.post('/exclusions', await purchaseOf(student)));

export const examples = {
  'GET /bills': aBill,
  'GET /bills/suggestions': aBill,
  'POST /bills': () => ({ body: { ...bill, id: randomUUID() } }),
  'PATCH /bills/:id': async (student) => ({
    ...(await aBill(student)),
    body: { ...bill, amount_cents: 6_99 },
  }),
  'DELETE /bills/:id': aBill,
  'GET /dismissed-bills': aDismissal,
  'POST /dismissed-bills': () => ({ body: { ...charge, id: randomUUID() } }),
  'DELETE /dismissed-bills/:id': aDismissal,
  'GET /exclusions': anExclusion,
  'POST /exclusions': async (student) => ({ body: await purchaseOf(student) }),
  'DELETE /exclusions/:id': anExclusion,
};
