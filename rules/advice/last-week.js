/** How the week just finished went against the limit and budgets. */
import { addDays } from '../days.js';
import { weekFigures } from '../week.js';
import { allowancesOn, explainFixedCosts } from './allowances.js';
import { finishedWeeks } from './past.js';
import { figure, say } from './statements.js';
import { isWant } from './subjects.js';

const LONGEST_STREAK = 12;
const LEAST_OVER_CENTS = 5_00;

function createOverspendFinding(allowance) {
  const { category, name, noun, gap, spent, allowed, allowedCents, leftCents, week } = allowance;
  const daily = figure(`${name}, ${noun} per day`, Math.floor(allowedCents / 7));
  const step = explainFixedCosts(allowance) ?? say`About ${daily} a day keeps a week inside it.`;
  return {
    subject: category ?? 'limit',
    kind: 'overspend',
    category,
    period: week.range,
    stakeCents: -leftCents,
    title: say`${name} ended last week ${gap} over`,
    body: say`${name} came to ${spent} last week, ${gap} over your ${allowed} ${noun}. ${step}`,
  };
}

/** A week with nothing logged is no win: the student may just have stopped logging. */
const isWin = ({ spentCents, leftCents }) => spentCents > 0 && leftCents > 0;

function under({ gap, spent, allowed, week }, book, today) {
  const weeks = finishedWeeks(book, today, LONGEST_STREAK);
  const miss = weeks.findIndex(({ from }) => !isWin(weekFigures(book, from)));
  const streak = miss < 0 ? weeks.length : miss;
  if (streak === 0) return [];

  return {
    subject: 'under the limit',
    kind: 'on_track',
    period: week.range,
    title: say`You finished last week ${gap} under your limit`,
    body: say`You spent ${spent} last week, ${gap} under your ${allowed} limit. ${
      streak > 1 ? `That makes ${streak} weeks in a row.` : 'Nicely done.'
    }`,
  };
}

export const lastWeekFindings = (book, today) =>
  allowancesOn(book, addDays(today, -7), 'last week').flatMap((allowance) => {
    if (allowance.category && !isWant(allowance)) return [];
    if (allowance.leftCents <= -LEAST_OVER_CENTS) return createOverspendFinding(allowance);
    return allowance.category ? [] : under(allowance, book, today);
  });
