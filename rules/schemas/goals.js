/** A savings goal and the money put toward it, for their forms and the server alike. */
import { cents, day, id, positiveCents, record, requiredText } from './fields.js';

export const goalFields = {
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
