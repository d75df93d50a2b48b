/** What a bill may hold, for its form and the server alike. */
import * as z from 'zod';
import { CADENCES } from '../bills/schedule.js';
import { SPENDING_CATEGORIES } from '../categories.js';
import { day, flag, oneOf, positiveCents, record, requiredText, typedDollars } from './fields.js';
import { MAX_NAME_LENGTH } from './transactions.js';

export const MAX_BILLS = 100;

const LIKELIEST = ['housing', 'entertainment', 'education', 'transportation', 'other'];

/** Rent that is sent to a person is a transfer, and still a bill. */
export const BILL_CATEGORIES = [...new Set([...LIKELIEST, ...SPENDING_CATEGORIES, 'transfer'])];

const billFields = {
  merchant: requiredText('Name', MAX_NAME_LENGTH),
  amount_cents: positiveCents('Amount'),
  category: oneOf('Category', BILL_CATEGORIES),
  cadence: oneOf('Cadence', CADENCES),
  next_date: day('Due date'),
  calendar: oneOf('Calendar', ['quarter', 'semester']).optional(),
  kept_out: flag('Kept out').optional(),
  remind_days: z.int('A reminder can come 0 to 14 days ahead.').min(0).max(14).nullish(),
};

export const newBill = record(billFields);

export const billChanges = newBill.partial();

export const dismissedBill = newBill.pick({ merchant: true, amount_cents: true });

export const billForm = newBill.extend({
  amount_cents: typedDollars(billFields.amount_cents),
  category: z.enum(BILL_CATEGORIES, 'Choose a category.'),
  next_date: z.string('Choose a day.').pipe(billFields.next_date),
});
