/** A savings goal and the money put toward it, for their forms and the server alike. */
import {
  cents,
  day,
  id,
  oneOf,
  positiveCents,
  record,
  requiredText,
  typedDollars,
} from './fields.js';

const goalFields = {
  name: requiredText('Name', 60),
  target_cents: positiveCents('Target'),
  target_date: day('Target date').nullable(),
  saved_cents: cents('The amount saved').min(0, 'The amount saved can’t go below $0.'),
};

export const newGoal = record({
  ...goalFields,
  target_date: goalFields.target_date.default(null),
  saved_cents: goalFields.saved_cents.default(0),
});

export const goalChanges = record(goalFields).partial();

/** A negative amount takes money back out. */
export const deposit = record({
  id: id(),
  amount_cents: cents('Amount').refine((amount) => amount !== 0, 'Amount can’t be $0.'),
});

/** Why a goal cannot take a deposit, or undefined. */
export const depositProblem = (goal, amountCents) =>
  goalFields.saved_cents.safeParse(goal.saved_cents + amountCents).error?.issues[0].message;

/** Only the form refuses a past date: a goal made offline may reach the server after its day. */
export const goalForm = (earliestDay) =>
  record({
    name: goalFields.name,
    target_cents: typedDollars(goalFields.target_cents),
    target_date: goalFields.target_date.refine(
      (date) => !date || date >= earliestDay,
      'Target date can’t be in the past.',
    ),
  });

export const depositForm = (goal) =>
  record({
    direction: oneOf('Direction', ['in', 'out']),
    amount_cents: typedDollars(positiveCents('Amount')),
  }).transform(({ direction, amount_cents: size }, context) => {
    const amountCents = direction === 'in' ? size : -size;
    const message = depositProblem(goal, amountCents);
    if (message) context.addIssue({ code: 'custom', path: ['amount_cents'], message });
    return { amount_cents: amountCents };
  });
