/** What a meal plan may hold, for the form and the server alike. */
import * as z from 'zod';
import { addMonths } from '../days.js';
import { MAX_BALANCES, MEAL_PLAN_UNITS } from '../meal-plan.js';
import { cents, day, id, oneOf, record } from './fields.js';

const MAX_COVERED = 200;

const unit = oneOf('Unit', MEAL_PLAN_UNITS);

// Both are cents or swipes, by the plan's unit.
export const planAmount = cents('The balance').min(0, 'The balance can’t be below zero.');
export const weeklyAllowance = cents('The weekly amount').min(
  1,
  'The weekly amount can’t be zero.',
);

const balances = z
  .array(
    record({ date: day(), amount: planAmount }),
    `Balances must be a list of 1 to ${MAX_BALANCES}.`,
  )
  .min(1)
  .max(MAX_BALANCES)
  .refine(
    (list) => list.slice(1).every(({ date }, index) => date > list[index].date),
    'Balances must be in order, one a day.',
  );

const planFields = {
  expires_on: day('Expiry'),
  weekly_allowance: weeklyAllowance.nullable(),
  reset_weekday: z.int('The reset day must be from 1 (Monday) to 7 (Sunday).').min(1).max(7),
  balances,
  covered_ids: z
    .array(id(), 'Covered charges must be a list.')
    .max(MAX_COVERED, `A balance can cover at most ${MAX_COVERED} charges.`),
};

export const newMealPlan = record({
  ...planFields,
  unit,
  weekly_allowance: planFields.weekly_allowance.default(null),
  reset_weekday: planFields.reset_weekday.default(1),
  covered_ids: planFields.covered_ids.default([]),
});

export const mealPlanChanges = record(planFields).partial();

export const newMealPlanCharge = record({ transaction_id: id('The transaction'), unit });

export const mealPlanChargeChanges = record({ unit });

/** The rule that depends on the student's own calendar. Returns a message, or null. */
export function expiryProblem(expiresOn, today) {
  if (expiresOn < today) return 'The last day can’t be in the past.';
  return expiresOn > addMonths(today, 18) ? 'The last day must be within 18 months.' : null;
}
