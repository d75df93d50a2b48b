import { randomUUID } from 'node:crypto';
import { TODAY } from '../support/server.js';

const shares = () => [{ id: randomUUID(), friend: 'Maya', amount_cents: 18_00 }];

async function splitFields(student) {
  const dinner = await student.buy({ amount_cents: 54_00, category: 'food' });
  return { transaction_id: dinner.id, shares: shares() };
}

const aSplit = async (student) => student.post('/splits', await splitFields(student));

async function paybackFields(student) {
  const split = await aSplit(student);
  const payment = await student.buy({ merchant: 'Venmo', amount_cents: -18_00 });
  return {
    split_id: split.id,
    share_id: split.shares[0].id,
    kind: 'transfer',
    amount_cents: 18_00,
    date: TODAY,
    transaction_id: payment.id,
  };
}

const aPayback = async (student) => student.post('/paybacks', await paybackFields(student));

export const examples = {
  'GET /splits': aSplit,
  'POST /splits': async (student) => ({ body: await splitFields(student) }),
  'PATCH /splits/:id': async (student) => ({
    ...(await aSplit(student)),
    body: { shares: shares(), declined_ids: [randomUUID()] },
  }),
  'DELETE /splits/:id': aSplit,
  'GET /paybacks': aPayback,
  'POST /paybacks': async (student) => ({ body: await paybackFields(student) }),
  'DELETE /paybacks/:id': aPayback,
};
