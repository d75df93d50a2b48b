/** Models invent things. This keeps only what the text itself bears out. */
import { formatDay } from '@quarterjar/rules/days';
import { sumCents } from '@quarterjar/rules/money';
import { merchantKey } from '@quarterjar/rules/text';

/** Half of a name's three-letter runs will do, so a model may mend "TRADER J0E'S". */
function mentionsName(text, name) {
  const key = merchantKey(name);
  const runs = Array.from({ length: Math.max(1, key.length - 2) }, (_, at) =>
    key.slice(at, at + 3),
  );
  return runs.filter((run) => text.includes(run)).length * 2 >= runs.length;
}

function mentionsDay(transcript, day) {
  const month = `(0?${formatDay(day, 'M')}|${formatDay(day, 'MMM')}[a-z]*)`;
  const date = `0?${formatDay(day, 'd')}`;
  const eitherOrder = `${month}\\W{0,3}${date}|${date}\\W{0,3}${month}`;
  return new RegExp(`(?<!\\d)(${eitherOrder})(?!\\d)`, 'i').test(transcript);
}

const addsUp = (items, cents) => sumCents(items, (item) => item.price_cents ?? 0) === cents;

/** The fields of a model's answer that the reader doubted and the text supports. */
export function supportedFields(answer, reading) {
  const text = merchantKey(reading.transcript);
  const amounts = new Set(reading.amounts.map(Math.abs));

  const amount = amounts.has(answer.amount_cents) && answer.amount_cents;
  const total = (reading.doubts.includes('amount_cents') && amount) || reading.amount_cents;
  const items = answer.items
    .filter((item) => mentionsName(text, item.name))
    .map((item) =>
      amounts.has(Math.abs(item.price_cents)) ? item : { ...item, price_cents: null },
    );
  const itemsAreBetter = items.length > 0 && (reading.items.length === 0 || addsUp(items, total));

  const supported = {
    merchant: answer.merchant && mentionsName(text, answer.merchant) && answer.merchant,
    amount_cents: amount,
    date: answer.date && mentionsDay(reading.transcript, answer.date) && answer.date,
    items: itemsAreBetter && items,
  };
  return Object.fromEntries(
    reading.doubts.filter((field) => supported[field]).map((field) => [field, supported[field]]),
  );
}
