/** A linked bank with a pending charge, a payment to ask about, and a receipt that it repeats. */
import { linkBank } from '../link-bank.js';
import { SAMPLE_BANKS, sampleBank } from '../stand-ins/plaid/sample-banks.js';

// The demo student logged these by hand until a few days ago.
const LOGGED_BY_HAND = /CAMPUS CAFE|TRADER JOE|Yolobus|Target/;

export async function addBank({ server, student, today }) {
  const sample = sampleBank(SAMPLE_BANKS[0], today);
  const groceries = sample.rows.find((row) => row.name?.startsWith('TRADER JOE'));
  const rows = sample.rows.filter((row) => !LOGGED_BY_HAND.test(row.merchant_name ?? row.name));
  await linkBank(server, student, { ...sample, rows: [...rows, { ...groceries, amount: 8.47 }] });

  await student.addTransaction({
    source: 'receipt',
    merchant: 'Trader Joes',
    amount_cents: 8_47,
    date: groceries.date,
    category: 'groceries',
    items: [
      { name: 'Orange chicken', price_cents: 4_99 },
      { name: 'Oat milk', price_cents: 3_48 },
    ],
  });
}
