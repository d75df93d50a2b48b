/** Holds a draft to the editor's rules. A field that could not be saved becomes null. */
import {
  entryFields,
  futureDateProblem,
  lineItem,
  MAX_ITEMS,
} from '@quarterjar/rules/schemas/transactions';

// People often name what they bought without pricing each thing.
const draftItem = lineItem.extend({ price_cents: lineItem.shape.price_cents.nullable() });

const orNull = (schema, value) => schema.safeParse(value).data ?? null;

export const validFields = ({ merchant, amount_cents, date, items }, today) => ({
  merchant: orNull(entryFields.merchant, merchant),
  amount_cents: orNull(entryFields.amount_cents, amount_cents),
  date: futureDateProblem(date, today) ? null : orNull(entryFields.date, date),
  items: items.flatMap((item) => orNull(draftItem, item) ?? []).slice(0, MAX_ITEMS),
});
