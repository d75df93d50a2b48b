/** The receipt reader: from OCR's runs of text to a reading, as capture/draft.js describes it. */
import { sumCents } from '@quarterjar/rules/money';
import { findDate } from './date.js';
import { listItems } from './items.js';
import { findLines } from './lines.js';
import { findMerchant } from './merchant.js';
import { layoutsOf, textOf } from './rows.js';
import { tallyUp } from './tally.js';

const MISSING_TOTAL_COST = 2.5;

const NOTHING = {
  merchant: null,
  amount_cents: null,
  date: null,
  items: [],
  doubts: [],
  amounts: [],
};

/** The layout that adds up best, and leaves the fewest amounts without words beside them. */
function bestLayout(runs) {
  const layouts = layoutsOf(runs).map((rows, rank) => {
    const lines = findLines(rows);
    const tally = tallyUp(lines);
    const bare = lines.filter((line) => line.isBare && line.kind !== 'number');
    const missingTotalCost = tally.total === null ? MISSING_TOTAL_COST : 0;
    return { rows, lines, tally, cost: tally.cost + missingTotalCost + bare.length + rank / 5 };
  });
  return layouts.sort((a, b) => a.cost - b.cost)[0];
}

const isLegibleTotal = ({ kind, damage }) => kind === 'total' && damage < 0.5;

/** `usualMerchants` are names from the student's own history. */
export function readReceipt(runs, { today, usualMerchants = [] }) {
  const { rows, lines, tally } = bestLayout(runs);
  const text = { source: 'receipt', transcript: textOf(rows) };
  const firstPrice = lines.find((line) => line.damage === 0 || isLegibleTotal(line));
  if (!firstPrice && !tally.isBorneOut) return { ...text, ...NOTHING };

  const merchant = findMerchant(
    rows,
    (tally.charges[0]?.line ?? firstPrice ?? lines[0]).row,
    usualMerchants,
  );
  const date = findDate(rows, today);
  const items = listItems(tally, rows);
  const isSure = {
    merchant: merchant.isSure,
    amount_cents: tally.isBorneOut,
    date: date !== null,
    items: sumCents(items, (item) => item.price_cents) === tally.total,
  };
  return {
    ...text,
    merchant: merchant.name,
    amount_cents: tally.total,
    date,
    items,
    doubts: Object.keys(isSure).filter((field) => !isSure[field]),
    amounts: lines.filter((line) => line.kind !== 'number').map((line) => line.readings[0].cents),
  };
}
