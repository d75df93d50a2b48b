/** Turns a meal plan into the fields of its forms, and back. */
import * as z from 'zod';
import { MEAL_PLAN_UNITS } from './meal-plan.js';
import { plainDollars } from './money.js';
import { typedDollars } from './schemas/fields.js';
import { expiryProblem, planAmount, weeklyAllowance } from './schemas/meal-plan.js';

const TYPED = {
  dollars: typedDollars(planAmount),
  swipes: z
    .string()
    .trim()
    .regex(/^\d{1,3}$/, 'Enter a whole number of swipes, like 14.')
    .transform(Number),
};

export const toTypedAmount = (unit, amount) =>
  unit === 'dollars' ? plainDollars(amount) : String(amount);

export const balanceForm = (unit) => z.object({ balance: TYPED[unit] });

/** The fields for a plan's figures. A new or expired one is offered the day that the term ends. */
export function toPlanFields({ unit, plan, left, status }, termEndsOn = null) {
  const current = plan && status !== 'expired';
  return {
    unit,
    period: plan?.weekly_allowance ? 'week' : 'term',
    weekly_allowance: plan?.weekly_allowance ? toTypedAmount(unit, plan.weekly_allowance) : '',
    reset_weekday: plan?.reset_weekday ?? 1,
    balance: current ? toTypedAmount(unit, left) : '',
    expires_on: current ? plan.expires_on : termEndsOn,
  };
}

export function planForm(today) {
  const expires_on = z
    .string('Choose the last day that you can use it.')
    .superRefine((day, context) => {
      const problem = expiryProblem(day, today);
      if (problem) context.addIssue(problem);
    });

  const inUnit = (unit) => {
    const fields = balanceForm(unit).extend({
      unit: z.literal(unit),
      reset_weekday: z.int(),
      expires_on,
    });
    return z.discriminatedUnion('period', [
      fields.extend({
        period: z.literal('term'),
        weekly_allowance: z.string().transform(() => null),
      }),
      fields.extend({
        period: z.literal('week'),
        weekly_allowance: TYPED[unit].pipe(weeklyAllowance),
      }),
    ]);
  };
  return z.discriminatedUnion('unit', MEAL_PLAN_UNITS.map(inUnit));
}
