/** Tells a price rise from a bill that merely varies, as electricity does. */

/** A rise is news for this many payments. */
const NEWS_FOR = 3;

/**
 * `{fromCents, toCents, date}` when a price that had held went up lately and stayed up, else null.
 * The charges are oldest first.
 */
export function priceRiseIn(charges) {
  const toCents = charges.at(-1)?.amount_cents;
  const index = charges.findLastIndex((charge) => charge.amount_cents !== toCents);
  if (index < 0 || index < charges.length - 1 - NEWS_FOR) return null;

  const fromCents = charges[index].amount_cents;
  const hadHeld = index === 0 || charges[index - 1].amount_cents === fromCents;
  return hadHeld && toCents > fromCents
    ? { fromCents, toCents, date: charges[index + 1].date }
    : null;
}

/** An introductory rate of a few dollars can end in a full price of several times as much. */
const isEndOfPromotion = (from, to) =>
  from % 100 === 99 && from < 3_00 && to >= 5_00 && to <= 20_00;

/** Prices are raised by round amounts, and at most doubled, as when a student rate ends. */
export const isRoundRise = ([from, to]) =>
  to > from && (to - from) % 50 === 0 && (to <= from * 2.1 || isEndOfPromotion(from, to));
