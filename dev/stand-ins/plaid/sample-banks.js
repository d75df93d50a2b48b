/** The made-up banks that the Link page offers, each with a few months of a student's life. */
import { addDays } from '@quarterjar/rules/days';

const HISTORY_DAYS = 100;

export const COFFEE = { name: 'SQ *CAMPUS CAFE', amount: 4.5, code: 'FOOD_AND_DRINK_COFFEE' };

const shop = (merchant_name, amount, code, more) => ({ merchant_name, amount, code, ...more });
const raw = (name, amount, code, more) => ({ name, amount, code, ...more });

// Each habit is [days since it last happened, days between repeats (0 for once), the row].
const BANKS = {
  'Redwood Credit Union': {
    accounts: [
      { name: 'Student Checking', mask: '4410', balance: 2184.37 },
      { name: 'Visa', mask: '0932', type: 'credit', subtype: 'credit card', balance: 96.2 },
    ],
    habits: [
      [0, 0, shop('Chipotle', 10.4, 'FOOD_AND_DRINK_FAST_FOOD', { pending: true })],
      [0, 4, COFFEE],
      [1, 7, raw("TRADER JOE'S #552 DAVIS CA", 31.4, 'FOOD_AND_DRINK_GROCERIES', { account: 1 })],
      [1, 5, shop('Yolobus', 2.25, 'TRANSPORTATION_PUBLIC_TRANSIT')],
      [2, 30, shop('Spotify', 5.99, 'ENTERTAINMENT_MUSIC_AND_AUDIO')],
      [2, 0, raw('Zelle payment to Maya Chen 2093', 18, 'TRANSFER_OUT_TRANSFER_OUT_FROM_APPS')],
      [1, 0, raw('Zelle payment from Sam Lee 8841', -18, 'TRANSFER_IN_TRANSFER_IN_FROM_APPS')],
      [5, 9, raw('TST* TAQUERIA DAVIS DAVIS CA', 13.85, 'FOOD_AND_DRINK_RESTAURANT')],
      [6, 14, raw('UC PAYROLL DES:DIRECT DEP ID:4471', -312.5, 'INCOME_SALARY')],
      [9, 0, shop('Target', -12.99, 'GENERAL_MERCHANDISE_SUPERSTORES', { account: 1 })],
      [12, 21, shop('Target', 27.63, 'GENERAL_MERCHANDISE_SUPERSTORES', { account: 1 })],
      [15, 30, raw('VISA AUTOPAY 0932', 150, 'LOAN_PAYMENTS_CREDIT_CARD_PAYMENT')],
      [15, 30, raw('PAYMENT THANK YOU', -150, 'LOAN_PAYMENTS_CREDIT_CARD_PAYMENT', { account: 1 })],
    ],
  },
  'Golden Poppy Bank': {
    accounts: [{ name: 'Savings', mask: '7781', subtype: 'savings', balance: 640 }],
    habits: [[3, 30, raw('INTEREST PAYMENT', -1.87, 'INCOME_INTEREST_EARNED')]],
  },
};

export const SAMPLE_BANKS = Object.keys(BANKS);

/** The options for `addLogin` that open an account at a sample bank. */
export function sampleBank(bank, today) {
  const { accounts, habits } = BANKS[bank];
  const rows = habits.flatMap(([last, every, row]) =>
    Array.from({ length: every ? Math.ceil((HISTORY_DAYS - last) / every) : 1 }, (_, repeat) => ({
      ...row,
      date: addDays(today, -last - repeat * every),
    })),
  );
  return { bank, accounts, rows };
}
