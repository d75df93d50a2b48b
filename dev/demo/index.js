/** The demo student, made afresh through the API at every start so that the history ends today. */
import { dateToDay } from '@quarterjar/rules/days';
import { deleteAccount } from '../../backend/app/account/commands.js';
import { createClient } from '../client.js';
import { addAdvice } from './advice.js';
import { addBank } from './bank.js';
import { addBudgets } from './budgets.js';
import { addMealPlan } from './meal-plan.js';
import { addPaybacks } from './paybacks.js';
import { addSpending } from './spending.js';
import { addBills, addTerm } from './term.js';

export const DEMO_LOGIN = { email: 'demo@quarterjar.test', password: 'until-finals' };

const STEPS = [
  addSpending,
  addBank,
  addPaybacks,
  addMealPlan,
  addBills,
  addBudgets,
  addTerm,
  addAdvice,
];

export async function createDemoStudent(server) {
  const earlier = await server.context.db('profiles').where({ email: DEMO_LOGIN.email }).first();
  if (earlier) await deleteAccount(server.context, earlier);

  const tz = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { token } = await createClient(server.url).post('/auth/signup', { ...DEMO_LOGIN, tz });
  const student = createClient(server.url, token);
  await student.patch('/profile', {
    campus_id: 'davis',
    weekly_limit_cents: 150_00,
    onboarding_step: null,
  });

  const today = dateToDay(server.context.clock.now());
  for (const step of STEPS) await step({ server, student, today });
  return student;
}
