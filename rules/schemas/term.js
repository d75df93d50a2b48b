/** What a term may hold, for its form and the server alike. */
import * as z from 'zod';
import { keptSince } from '../history.js';
import { cents, day, positiveCents, record, requiredText, timestamp } from './fields.js';
import { MAX_NAME_LENGTH } from './transactions.js';

const MAX_EXPECTED = 40;

export const expectedFields = {
  name: requiredText('Name', MAX_NAME_LENGTH),
  amount_cents: positiveCents('Amount'),
  date: day(),
};

export const expectedList = (entry) =>
  z
    .array(entry, 'Income to come must be a list.')
    .max(MAX_EXPECTED, `There can be at most ${MAX_EXPECTED} payments to come.`);

export const termFields = {
  ends_on: day('The last day'),
  // Below zero when card debt is more than cash and checking.
  on_hand_cents: cents('Money on hand'),
  expected: expectedList(record(expectedFields)).default([]),
  // From a phone that was offline on the day of the count.
  counted_on: day('The day of the count').optional(),
  last_bank_row_at: timestamp('The last bank row’s time').nullable().default(null),
};

export const termPlan = record(termFields);

/** A phone must still hold every row since the count on the last day. Returns a message, or null. */
export function lastDayProblem(endsOn, today) {
  if (endsOn < today) return 'The term’s last day can’t be in the past.';
  return keptSince(endsOn) > today ? 'The term’s last day must be within six months.' : null;
}
