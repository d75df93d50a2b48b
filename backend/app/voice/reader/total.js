/** Works out what was paid, and for which item, from all the prices in a phrase. */
import { sumCents } from '@quarterjar/rules/money';
import { chargeName, sortPrices } from './price-kinds.js';
import { anywhere, comesAfter, ending, find } from './spans.js';

const ADDING = ending`(?:plus|and|another)(?: an?)?`;
const PERCENT_TIP = anywhere`
  (?:(?:plus|and|left)(?: an?)?(?= \d+ percent (?:for )?tip)|tipped) (?<percent>\d\d?) percent`;

function computePercentTip(words, subtotalCents) {
  const [tip] = find(words, PERCENT_TIP);
  return tip ? Math.round((subtotalCents * tip.percent) / 100) : 0;
}

/** Prices either all follow their items ("a latte for five") or all lead them ("five for a latte"). */
function toLines(prices, items) {
  const pricesFollow = items[0]?.from < prices[0]?.from;
  return prices.map((price, at) => {
    const nearestFirst = pricesFollow
      ? items.filter(({ from }) => from < price.from && from >= (prices[at - 1]?.to ?? 0)).reverse()
      : items.filter(({ from }) => from > price.from && from < (prices[at + 1]?.from ?? Infinity));
    const counted = price.kind === 'each' && nearestFirst.find(({ qty }) => qty > 1);
    return counted
      ? { ...price, item: counted, cents: price.cents * counted.qty }
      : { ...price, item: nearestFirst[0] };
  });
}

/** Returns `{cents, sure, items}`, with `cents` null when no price was said. */
export function computeTotal(words, saidPrices, saidItems) {
  const prices = sortPrices(words, saidPrices);
  const ofKind = (...kinds) => prices.filter(({ kind }) => kinds.includes(kind));
  const [share, total, charges] = [
    ofKind('share').at(-1),
    ofKind('total').at(-1),
    ofKind('charge'),
  ];

  const allLines = toLines(ofKind('plain', 'each'), saidItems);
  const isList = allLines
    .slice(1)
    .every((line) => (line.item && allLines[0].item) || comesAfter(words, line, ADDING));
  // Prices that nothing ties together are rivals, and the clearest is taken.
  const lines = isList ? allLines : allLines.toSorted((a, b) => a.sureness - b.sureness).slice(-1);

  function priceOf(item) {
    const line = lines.find((priced) => priced.item === item);
    if (saidItems.length === 1) return (share ?? lines[0] ?? total)?.cents;
    // One price for several items is the price of them all.
    return lines.length > 1 || line?.kind === 'each' ? line?.cents : null;
  }
  const items = saidItems.map((item) => ({
    name: item.name,
    price_cents: priceOf(item) ?? null,
    qty: item.qty,
  }));
  const percentTipCents = computePercentTip(
    words,
    sumCents(lines, (line) => line.cents),
  );
  const namedCharges = [
    ...charges.map((charge) => ({ name: chargeName(words, charge), cents: charge.cents })),
    ...(percentTipCents > 0 ? [{ name: 'Tip', cents: percentTipCents }] : []),
  ];
  if (lines.length > 0 && items.length > 0 && items.every((item) => item.price_cents)) {
    items.push(...namedCharges.map(({ name, cents }) => ({ name, price_cents: cents, qty: 1 })));
  }

  const stated = share ?? total;
  const sum = sumCents([...lines, ...namedCharges], (line) => line.cents);
  return { cents: stated?.cents ?? (sum || null), sure: Boolean(stated || (sum && isList)), items };
}
