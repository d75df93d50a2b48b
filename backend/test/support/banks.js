/** Rows for the Plaid stand-in, and what a student's phone would make of them. */
import { weekFigures } from '@quarterjar/rules/week';
import { linkBank } from '../../../dev/link-bank.js';
import { TODAY } from './server.js';

const rowOf = (usual) => (fields) => ({ ...usual, ...fields });

export const lunch = rowOf({
  merchant_name: 'Chipotle',
  amount: 12,
  code: 'FOOD_AND_DRINK_FAST_FOOD',
});
export const coffee = rowOf({
  name: 'SQ *CAMPUS CAFE',
  amount: 4.5,
  code: 'FOOD_AND_DRINK_COFFEE',
});

/** A new student with one linked bank. */
export async function studentWithBank(server, rows = [], options = {}) {
  const student = await server.signUp();
  const stored = () => student.list('/transactions?limit=500');
  const profile = { weekly_limit_cents: 100_00 };
  return {
    student,
    ...(await linkBank(server, student, { rows, ...options })),
    stored,
    shownBank: async () => (await student.list('/banks'))[0],
    week: async () => weekFigures({ profile, transactions: await stored() }, TODAY),
  };
}

/** Holds a login's calls to one endpoint. `arrived` resolves once `count` of them are waiting. */
export function holdCalls(login, endpoint, count = 1) {
  const waiting = [];
  const arrived = new Promise((allArrived) => {
    login.intercept = (path) =>
      path === endpoint &&
      new Promise((resume) => {
        if (waiting.push(resume) === count) allArrived();
      });
  }).then(() => (login.intercept = null));
  return { arrived, release: (errorCode) => waiting.forEach((resume) => resume(errorCode)) };
}
