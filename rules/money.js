/** Money is integer cents everywhere. This module reads it from text and writes it as text. */

export const MAX_AMOUNT_CENTS = 100_000_00;

const TYPED_AMOUNT = /^(?<dollars>\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(?<fraction>\d*))?$/;

// In regions that write "4,50", the iOS decimal keypad has a comma key and no period key.
const DECIMAL_COMMA = /^(\d*),(\d{1,2})$/;

function assertCents(cents) {
  if (!Number.isSafeInteger(cents)) throw new RangeError('Money must be whole cents.');
  return cents;
}

export const sumCents = (rows, centsOf = (cents) => cents) =>
  rows.reduce((total, row) => total + assertCents(centsOf(row)), 0);

/**
 * Reads dollars as people type them ("$1,200", ".5", "4.50 $") without passing through a float.
 * Returns `{cents}`, or `{problem}` with a sentence that names the cause.
 */
export function parseDollars(typed) {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/^\$\s*|\s*\$$/g, '')
    .replace(DECIMAL_COMMA, '$1.$2');
  if (/^[-−(]/.test(text)) return { problem: 'Enter the amount without a minus sign.' };
  if (/^[\d.]*,\d{1,2}$/.test(text)) return { problem: 'Use a period for cents, like 4.50.' };

  const { dollars, fraction = '' } = TYPED_AMOUNT.exec(text)?.groups ?? {};
  if (!dollars && !fraction) return { problem: 'Enter an amount, like 4.50.' };
  // "1.200" is twelve hundred in many locales, so trailing zeros are refused too.
  if (fraction.length > 2) return { problem: 'Use at most two digits for cents.' };

  const cents = Number(dollars.replaceAll(',', '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { cents } : { problem: 'That amount is too large.' };
}

/** "1204.50" or "-4.50": for a text field or a spreadsheet cell. */
export function plainDollars(cents) {
  const digits = String(Math.abs(assertCents(cents))).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "$1,204.50", "-$4.50", or "12.00 EUR" for another currency. */
export function formatMoney(cents, currency = 'USD') {
  const figure = plainDollars(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '-' : ''}${currency === 'USD' ? `$${figure}` : `${figure} ${currency}`}`;
}

/** Like `formatMoney`, but whole dollars drop their ".00". It never rounds. */
export const formatShortMoney = (cents) => formatMoney(cents).replace(/\.00$/, '');
