/** This week against the limit and budgets: over, on pace to be, or comfortably inside. */
import { weekdayOf, weekOf } from '../days.js';
import { limitRows, totalSpent } from '../spending.js';
import { allowancesOn, explainFixedCosts } from './allowances.js';
import { hasEnoughData } from './past.js';
import { figure, say } from './statements.js';
import { isPurchase, isWant } from './subjects.js';

const LEAST_DAYS_FOR_PACE = 2;
const PACE_MARGIN = 1.1;

function suggestNextStep(allowance) {
  if (!allowance.category) return 'Stick to what you need until it starts fresh on Monday.';
  return isWant(allowance)
    ? 'Going easy until Monday keeps that from growing.'
    : 'If that’s what you need in a week, the budget is the thing to change.';
}

const over = ({ nameIs, noun, gap, spent, allowed, ...allowance }) => ({
  kind: 'overspend',
  stakeCents: -allowance.leftCents,
  title: say`${nameIs} ${gap} over ${allowance.category ? 'budget' : 'your limit'}`,
  body: say`${nameIs} at ${spent} this week, ${gap} over your ${allowed} ${noun}. ${explainFixedCosts(allowance) ?? suggestNextStep(allowance)}`,
});

/** Only wants are carried forward: Monday's rent or grocery run won't come again on Tuesday. */
function centsBySunday({ category, spentCents }, rows, today) {
  const days = weekdayOf(today);
  const wants = rows.filter((row) => isWant(row) && (!category || row.category === category));
  const daysWithOne = new Set(wants.filter(isPurchase).map((row) => row.date));
  if (daysWithOne.size < LEAST_DAYS_FOR_PACE) return spentCents;
  return spentCents + Math.round((Math.max(0, totalSpent(wants)) * (7 - days)) / days);
}

function keepingInside({ category, gap, week, leftCents }) {
  if ((category ? leftCents : week.safePerDayCents) === 0) return 'It starts fresh on Monday.';
  return category
    ? say`There’s ${gap} left to last through Sunday.`
    : say`${figure('Safe per day', week.safePerDayCents)} a day keeps you inside it.`;
}

function onPaceToPass(allowance, projectedCents) {
  const { name, nameIs, noun, spent, allowed, allowedCents } = allowance;
  const excess = figure(`${name}, over by Sunday at this pace`, projectedCents - allowedCents);
  return {
    kind: 'overspend',
    stakeCents: projectedCents - allowedCents,
    title: say`${nameIs} on pace to go ${excess} over`,
    body: say`${nameIs} at ${spent} this week, on pace to end ${excess} over your ${allowed} ${noun}. ${keepingInside(allowance)}`,
  };
}

const insideLimit = (limit) => ({
  subject: 'inside the limit',
  kind: 'on_track',
  title: say`You’re on track, with ${limit.gap} left this week`,
  body: say`You have ${limit.gap} left of your ${limit.allowed} limit. ${keepingInside(limit)}`,
});

function judge(allowance, rows, book, today) {
  const { category, week, allowedCents, spentCents, leftCents } = allowance;
  if (leftCents < 0) return over(allowance);

  const projectedCents = centsBySunday(allowance, rows, today);
  if (projectedCents > allowedCents * PACE_MARGIN) return onPaceToPass(allowance, projectedCents);

  const keepsPace = (spentCents + week.pendingCents) * 7 <= allowedCents * weekdayOf(today);
  const isWin = !category && spentCents > 0 && keepsPace && week.level === 'ok';
  return isWin && hasEnoughData(book, today) ? insideLimit(allowance) : null;
}

export function thisWeekFindings(book, today) {
  const period = weekOf(today);
  const { counted } = limitRows(book, period);
  return allowancesOn(book, today).flatMap((allowance) => {
    const { category } = allowance;
    const finding = judge(allowance, counted, book, today);
    return finding ? { subject: category ?? 'limit', category, period, ...finding } : [];
  });
}
