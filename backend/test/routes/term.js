import { TODAY } from '../support/server.js';

const body = {
  ends_on: '2026-12-11',
  on_hand_cents: 1200_00,
  expected: [{ name: 'Paycheck', amount_cents: 300_00, date: '2026-10-30' }],
  counted_on: TODAY,
};

async function aTerm(student) {
  await student.put('/term', body);
  return {};
}

export const examples = {
  'GET /term': aTerm,
  'PUT /term': async (student) => ({ ...(await aTerm(student)), body }),
  'DELETE /term': aTerm,
};
