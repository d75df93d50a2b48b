import { randomUUID } from 'node:crypto';
import { TODAY } from '../support/server.js';

const fields = {
  merchant: 'Sharetea',
  amount_cents: 6_50,
  date: TODAY,
  category: 'drink',
  note: 'Study break',
  items: [{ name: 'Boba', price_cents: 6_50, qty: 1 }],
};

const aPurchase = async (student) => ({ id: (await student.buy(fields)).id });

export const examples = {
  'GET /changes': async (student) => ({ ...(await aPurchase(student)), query: { cursor: '' } }),
  'GET /transactions': async (student) => ({
    ...(await aPurchase(student)),
    query: {
      from: TODAY,
      to: TODAY,
      category: 'drink',
      source: 'manual',
      q: 'tea',
      limit: 5,
      cursor: '',
    },
  }),
  'POST /transactions': () => ({ body: { ...fields, id: randomUUID(), source: 'voice' } }),
  'GET /transactions/:id': aPurchase,
  'PATCH /transactions/:id': async (student) => ({
    ...(await aPurchase(student)),
    body: { ...fields, amount_cents: 7_00 },
  }),
  'DELETE /transactions/:id': aPurchase,
};
