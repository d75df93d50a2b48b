/**
 * Adds a receipt up from top to bottom, as its till did. Each line is one of:
 *
 * - added to the running sum;
 * - a statement of that sum which `agrees` with it, as a subtotal, total or payment should;
 * - a statement that `overrides` it, because something above was missed or misread;
 * - skipped.
 *
 * Each choice has a cost for each kind of line, and agreement pays back. The cheapest way through
 * is the one where the most figures bear each other out with the fewest excuses.
 */
import { groupBy } from '@quarterjar/rules/lists';
import { sumCents } from '@quarterjar/rules/money';
import editDistance from 'leven';

const NEVER = Infinity;

/** Where there are three costs, they apply among the items, after a subtotal, and after a total. */
// prettier-ignore
const COSTS = {
  item:     { add: [0, 1.5, 2.5],   skip: [3, 1, 0],     agree: [-0.5, -3, -2], override: [3, 3.5, NEVER] },
  fuel:     { add: [0, 2, 2],       skip: [2, 0, 0],     agree: -4,             override: NEVER },
  aside:    { add: [0.7, 2, 3],     skip: 0,             agree: [0.5, -2, 0],   override: NEVER },
  number:   { add: [0.7, 2, 3],     skip: 0,             agree: [0.5, -2, 0],   override: NEVER },
  discount: { add: [0, 0, 1],       skip: [0.3, 0.3, 0], agree: 0,              override: NEVER },
  fee:      { add: [0, 0, 0.5],     skip: [2, 1, 0],     agree: 0,              override: NEVER },
  tax:      { add: [0, 0, 0.5],     skip: [1, 1, 0],     agree: 0,              override: NEVER },
  tip:      { add: [0, 0, 0.2],     skip: [1, 1, 0],     agree: 0,              override: NEVER },
  cashBack: { add: 0.5,             skip: 0,             agree: NEVER,          override: NEVER },
  subtotal: { add: 4,               skip: [2.5, 2, 2],   agree: -5,             override: [0.5, 1.5, 2.5] },
  total:    { add: 3,               skip: [2, 3, 1],     agree: -6,             override: [0.5, 0.5, 2] },
  due:      { add: NEVER,           skip: [4, 4, 2],     agree: -6,             override: [0.5, 0.5, 1.5] },
  payment:  { add: [2, 4, 4],       skip: 0,             agree: -4,             override: [2, 2, 4] },
  cash:     { add: [2, 4, 4],       skip: 0,             agree: -3,             override: [3.5, 4.5, NEVER] },
};

const [ITEMS, SUBTOTALLED, TOTALLED] = [0, 1, 2];
const WITHOUT_TOTAL = 4;
const REPEATED_PRICE_PENALTIES = [2, 3, 2];
/** Above this `damage` an amount has no cents, and stray digits can match it by chance. */
const MAX_CONFIRMING_DAMAGE = 0.6;
const SHRINKING = 2;
const SMUDGED_TOTAL = 2.5;
/** A tally this far behind the cheapest is dropped, as are all but the best few at each stage. */
const HOPELESS = 8;
const KEPT_TALLIES = [40, 20, 10];

const costOf = (tally, line, choice) => {
  const cost = COSTS[line.kind][choice];
  return Array.isArray(cost) ? cost[tally.stage] : cost;
};

function stageAfter({ stage, open }, { kind }) {
  if (['total', 'due', 'payment', 'cash', 'fuel'].includes(kind)) return TOTALLED;
  if (kind === 'subtotal') return SUBTOTALLED;
  return open > 0 ? Math.min(stage + 1, TOTALLED) : stage;
}

/** The further a statement is from the running sum, the less likely; and totals seldom shrink. */
const surpriseOf = ({ sum, stated }, cents) =>
  1.5 * Math.min(Math.abs(sum - cents) / cents, 2) + (cents < stated ? SHRINKING : 0);

/** The tally after a line that states the sum. */
const restated = (tally, line, cents, cost, isBorneOut) => ({
  cost,
  sum: cents,
  stated: cents,
  open: 0,
  stage: stageAfter(tally, line),
  isBorneOut,
  charge: tally.charge,
});

/** A total that is one digit off a sum that the lines above it bear out, as under a pen's mark. */
const isSmudgedTotal = ({ isBorneOut, sum }, { kind, readings: [{ cents }] }) =>
  isBorneOut && ['total', 'due'].includes(kind) && editDistance(`${sum}`, `${cents}`) === 1;

/** A named line that only repeats the previous amount is more likely another item than a sum. */
const isRepeatedPrice = ({ stage, open }, { kind, isBare }) =>
  kind === 'item' && !isBare && (open === 0 || (stage === ITEMS && open === 1));

function choices(tally, line) {
  const next = [{ ...tally, cost: tally.cost + costOf(tally, line, 'skip') * (1 - line.damage) }];
  if (isSmudgedTotal(tally, line)) {
    next.push(restated(tally, line, tally.sum, tally.cost + SMUDGED_TOTAL, false));
  }

  for (const { cents, cost } of line.readings) {
    const costTo = (choice) => tally.cost + cost + line.damage + costOf(tally, line, choice);
    const charge = { line, cents, isExtra: tally.stage > ITEMS, previous: tally.charge };
    next.push({
      ...tally,
      cost: costTo('add'),
      sum: tally.sum + cents,
      open: tally.open + 1,
      charge,
    });

    if (cents === tally.sum && cents !== 0) {
      const isConfirmed = line.damage <= MAX_CONFIRMING_DAMAGE;
      const penalty = isRepeatedPrice(tally, line) ? REPEATED_PRICE_PENALTIES[tally.stage] : 0;
      next.push(restated(tally, line, cents, costTo('agree') + penalty, isConfirmed));
    } else if (cents > 0 && cost < 2) {
      next.push(restated(tally, line, cents, costTo('override') + surpriseOf(tally, cents), false));
    }
  }
  return next;
}

/** Each stage keeps its own best, since the payback for reaching one comes only on later lines. */
const cheapest = (tallies) =>
  [...groupBy(tallies, ({ stage }) => stage).values()].flatMap((rivals) => {
    const limit = rivals.reduce((least, { cost }) => Math.min(least, cost), NEVER) + HOPELESS;
    const kept = new Map();
    for (const tally of rivals.filter(({ cost }) => cost < limit).sort((a, b) => a.cost - b.cost)) {
      const key = `${tally.sum} ${Math.min(tally.open, 2)}`;
      if (!kept.has(key)) kept.set(key, tally);
      if (kept.size === KEPT_TALLIES[tally.stage]) break;
    }
    return [...kept.values()];
  });

const chargesUpTo = (charge) => (charge ? [...chargesUpTo(charge.previous), charge] : []);

/**
 * `{total, charges, isBorneOut, cost}`: the total in cents or null, the lines added up to it as
 * `{line, cents, isExtra}`, and whether another figure agrees with the total.
 */
export function tallyUp(lines) {
  let tallies = [{ cost: 0, sum: 0, open: 0, stage: ITEMS, isBorneOut: false }];
  for (const line of lines) {
    const next = tallies.flatMap((tally) => [...choices(tally, line)]);
    tallies = cheapest(next.filter(({ cost }) => cost < NEVER));
  }

  const [best] = tallies
    .map((tally) => {
      const isTotalled = tally.stage === TOTALLED && tally.open === 0;
      return isTotalled ? tally : { ...tally, cost: tally.cost + WITHOUT_TOTAL, isBorneOut: false };
    })
    .sort((a, b) => a.cost - b.cost);
  const charges = chargesUpTo(best.charge);
  const hasTotal = best.stage > ITEMS || charges.some(({ line }) => line.kind === 'fuel');
  const cashBack = sumCents(charges, ({ line, cents }) => (line.kind === 'cashBack' ? cents : 0));
  return {
    total: hasTotal ? best.sum - cashBack : null,
    charges: charges.filter(({ line }) => line.kind !== 'cashBack'),
    isBorneOut: best.isBorneOut,
    cost: best.cost,
  };
}
