/** Marks the reader's answer to a labelled phrase. The tests and the scoring command share it. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays } from '@quarterjar/rules/days';
import { merchantKey } from '@quarterjar/rules/text';
import { readSpokenPurchase } from '../../app/voice/reader/index.js';

/** A Thursday. Labels count `days_ago` from it. */
export const TODAY = '2027-01-07';

/** Each phrase is `{text, merchant, amount_cents, days_ago, items}`; null means "not said". */
export const loadPhrases = async (folder) =>
  JSON.parse(await readFile(join(folder, 'spoken-purchases.json'), 'utf8'));

const isNamed = (item, label) =>
  merchantKey(item.name).includes(merchantKey(label).replace(/(ie|e)?s$/, ''));

/** The reading, and whether each field is right. Items are right when none is missing or extra. */
export function mark(phrase) {
  const reading = readSpokenPurchase(phrase.text, { today: TODAY });
  const { merchant, amount_cents, date, items } = reading;
  return {
    reading,
    right: {
      amounts: amount_cents === phrase.amount_cents,
      merchants: merchantKey(merchant ?? '') === merchantKey(phrase.merchant ?? ''),
      dates: (date ?? TODAY) === addDays(TODAY, -phrase.days_ago),
      items:
        phrase.items.every((label) => items.some((item) => isNamed(item, label))) &&
        items.every((item) => phrase.items.some((label) => isNamed(item, label))),
    },
  };
}
