/** Turns a transaction into the editor's fields and back. The amount is always typed positive. */
import * as z from 'zod';
import { isSpendingCategory } from './categories.js';
import { parseDollars, plainDollars, sumCents } from './money.js';
import { positiveCents, typedDollars } from './schemas/fields.js';
import { entryFields, futureDateProblem, lineItem, lineItems } from './schemas/transactions.js';

export const DIRECTIONS = ['spent', 'refund', 'received'];

const ITEMS_TOLERANCE_CENTS = 5;

const inflowOf = (category) => (isSpendingCategory(category) ? 'refund' : 'received');

const directionsOf = (category) =>
  category === 'income' ? ['received'] : ['spent', inflowOf(category)];

/** The fields after choosing a category: a direction that contradicts it gives way. */
export function withCategory({ direction }, category) {
  const possible = directionsOf(category);
  return { category, direction: possible.includes(direction) ? direction : possible[0] };
}

/** The fields after choosing a direction: a category that contradicts it gives way. */
export function withDirection({ category }, direction) {
  if (category && directionsOf(category).includes(direction)) return { direction };
  return { direction, category: direction === 'received' ? 'income' : null };
}

/** An item's price may be blank, or negative for a discount. */
function parsePrice(typed) {
  if (typed.trim() === '') return { cents: 0 };
  const unsigned = typed.replace(/^(\s*\$?)[-−]/, '$1');
  const read = parseDollars(unsigned);
  return read.cents && unsigned !== typed ? { cents: -read.cents } : read;
}

/** `entry` is a transaction, or any part of one. */
export const toFields = (entry, today) => ({
  amount_cents: entry.amount_cents ? plainDollars(Math.abs(entry.amount_cents)) : '',
  direction: entry.amount_cents < 0 ? inflowOf(entry.category) : 'spent',
  merchant: entry.merchant ?? '',
  category: entry.category ?? null,
  date: entry.date ?? today,
  note: entry.note ?? '',
  items: (entry.items ?? []).map(({ name, price_cents: cents, qty }) => ({
    name,
    price_cents: cents ? plainDollars(cents) : '',
    qty: qty ?? 1,
  })),
});

const chosenCategory = z.string('Choose a category.').pipe(entryFields.category);

export const bankRowForm = z.object({ category: chosenCategory, note: entryFields.note });

/** Reads the fields into what the API takes. `latestDay` is the last date that may be chosen. */
export const entryForm = (latestDay) =>
  bankRowForm
    .extend({
      amount_cents: typedDollars(positiveCents('Amount')),
      direction: z.enum(DIRECTIONS),
      merchant: entryFields.merchant,
      date: entryFields.date.superRefine((date, context) => {
        const problem = futureDateProblem(date, latestDay);
        if (problem) context.addIssue(problem);
      }),
      items: lineItems(
        lineItem.extend({ price_cents: typedDollars(lineItem.shape.price_cents, parsePrice) }),
      ),
    })
    .transform(({ direction, amount_cents: cents, ...entry }) => ({
      ...entry,
      amount_cents: direction === 'spent' ? cents : -cents,
    }));

/** `{totalCents, gapCents}` when priced items miss the amount by more than five cents, else null. */
export function itemsMismatch({ amount_cents: typedAmount, items }) {
  const amount = parseDollars(typedAmount).cents;
  const prices = items.map((item) => parsePrice(item.price_cents).cents ?? 0);
  if (!amount || !prices.some(Boolean)) return null;

  const totalCents = sumCents(prices);
  const gapCents = totalCents - amount;
  return Math.abs(gapCents) > ITEMS_TOLERANCE_CENTS ? { totalCents, gapCents } : null;
}
