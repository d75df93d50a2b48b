/** What a student's own entry may hold, for the editor and the server alike. */
import * as z from 'zod';
import { ENTRY_SOURCES } from '../categories.js';
import { category, cents, day, flag, id, oneOf, record, requiredText, text } from './fields.js';

export const MAX_ITEMS = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 120;

/** All that a student may change on a row that came from the bank. */
export const BANK_ROW_FIELDS = ['category', 'note'];

export const lineItem = record({
  name: requiredText('Item name', MAX_NAME_LENGTH),
  price_cents: cents('Item price'),
  qty: z.int('Quantity must be a whole number from 1 to 999.').min(1).max(999).default(1),
});

export const lineItems = (item = lineItem) =>
  z.array(item, 'Items must be a list.').max(MAX_ITEMS, `There can be at most ${MAX_ITEMS} items.`);

export const entryFields = {
  merchant: requiredText('Merchant', MAX_NAME_LENGTH),
  amount_cents: cents('Amount').refine((amount) => amount !== 0, 'Amount must be more than $0.'),
  date: day(),
  category: category(),
  note: text('Note', MAX_NOTE_LENGTH)
    .nullable()
    .transform((note) => note ?? ''),
  items: lineItems(),
};

/** Set when a split or the like follows at once, so that no nudge is sent for the whole amount. */
const more_to_come = flag('More to come').optional();

export const newEntry = record({
  ...entryFields,
  more_to_come,
  id: id(),
  source: oneOf('Source', ENTRY_SOURCES).default('manual'),
  note: entryFields.note.default(''),
  items: entryFields.items.default([]),
});

export const entryChanges = record({ ...entryFields, more_to_come }).partial();

/** The one rule that depends on the student's own calendar. Returns a message, or null. */
export const futureDateProblem = (date, today) =>
  date > today ? 'Date can’t be in the future.' : null;
