import { randomUUID } from 'node:crypto';
import { linkBank, passLink } from '../../../dev/link-bank.js';

/** Each example has a bank and a shop of its own, since one student may run them all. */
function aLogin() {
  const name = randomUUID().replace(/[\d-]/g, (sign) => 'ghijklmnop'[sign] ?? '');
  return { bank: name, rows: [{ merchant_name: name, amount: 4.5 }] };
}

const aBank = async (student, server) => ({
  id: (await linkBank(server, student, aLogin())).bank.id,
});

async function aDuplicate(student, server) {
  const { bank } = await linkBank(server, student, aLogin());
  return student.buy({ merchant: bank.institution_name });
}

const aRule = async (student, server) => ({
  body: { transaction_id: (await aDuplicate(student, server)).duplicate_of, category: 'food' },
});

const aStoredRule = async (student, server) =>
  student.post('/merchant-rules', (await aRule(student, server)).body);

export const examples = {
  'POST /banks/link-token': async (student, server) => ({
    body: { bank_id: (await aBank(student, server)).id, browser_sheet: true },
  }),
  'POST /banks': async (student, server) => ({
    body: await passLink(server, student, server.standIns.plaid.addLogin(aLogin())),
  }),
  'GET /banks': aBank,
  'POST /banks/:id/sync': aBank,
  'DELETE /banks/:id': aBank,
  'POST /webhooks/plaid': () => ({ body: { webhook_code: 'SYNC_UPDATES_AVAILABLE' } }),
  'GET /link-done': () => ({}),
  'POST /transactions/:id/merge': aDuplicate,
  'POST /transactions/:id/keep': aDuplicate,
  'GET /merchant-rules': aStoredRule,
  'POST /merchant-rules': aRule,
  'DELETE /merchant-rules/:id': aStoredRule,
};
