/**
 * The one path from what a reader made of speech or a receipt to the draft that fills the editor.
 * It stores nothing.
 *
 * A reading has:
 * - `source` ("voice" or "receipt") and `transcript`;
 * - `merchant`, `amount_cents`, `date` and `items`, null or empty where the text is silent;
 * - `doubts`: the names of those four that a language model should look at;
 * - `amounts`: every sum, in cents, that the text can be taken to name.
 */
import { guessCategory } from './category.js';
import { validFields } from './fields.js';
import { maskAccountDigits } from './mask.js';
import { rememberedCategory } from './queries.js';
import { secondOpinion } from './second-opinion.js';

export async function draftFrom(context, student, reading) {
  const transcript = maskAccountDigits(reading.transcript);
  const opinion = await secondOpinion(context, student.today, { ...reading, transcript });
  const { merchant, amount_cents, date, items } = {
    ...validFields(reading, student.today),
    ...opinion,
  };

  const isPurchase = Boolean(merchant || amount_cents || items.length);
  const category = isPurchase
    ? ((merchant && (await rememberedCategory(context.db, student, merchant))) ??
      guessCategory({ merchant, items, transcript }) ??
      opinion.category)
    : null;

  return {
    merchant,
    amount: amount_cents && amount_cents / 100,
    date,
    category: category ?? null,
    items,
    transcript,
  };
}
