/** A student's meal plans, one for each unit, and the purchases paid with them. */
import { isPurchase } from '@quarterjar/rules/attachments';
import {
  expiryProblem,
  mealPlanChanges,
  mealPlanChargeChanges,
  newMealPlan,
  newMealPlanCharge,
} from '@quarterjar/rules/schemas/meal-plan';
import { futureDateProblem } from '@quarterjar/rules/schemas/transactions';
import { invalid, refuseIf } from '../core/errors.js';
import { resource } from '../core/resource.js';
import { attachment } from '../transactions/attachments.js';

const plans = resource({
  path: '/meal-plan',
  table: 'meal_plans',
  noun: 'meal plan',
  create: newMealPlan,
  update: mealPlanChanges,
  onePer: 'unit',
  check({ student: { today } }, { expires_on, balances }) {
    if (expires_on) refuseIf('expires_on', expiryProblem(expires_on, today));
    if (balances) refuseIf('balances', futureDateProblem(balances.at(-1).date, today));
  },
});

const charges = attachment({
  path: '/meal-plan-charges',
  table: 'meal_plan_charges',
  noun: 'meal plan charge',
  create: newMealPlanCharge,
  update: mealPlanChargeChanges,
  check(row) {
    if (isPurchase(row)) return;
    throw invalid('transaction_id', 'Only money spent in dollars can be paid with a meal plan.');
  },
});

export const mealPlan = {
  routes: [...plans.routes, ...charges.routes],
  records: { ...plans.records, ...charges.records },
};
