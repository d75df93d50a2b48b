/** Answers "What's left?" and "Can I afford a $60 concert?". */
import { allowancesOn } from '@quarterjar/rules/advice/allowances';
import { findingsOn } from '@quarterjar/rules/advice/findings';
import { figure, join, say } from '@quarterjar/rules/advice/statements';

const NEEDS = ['housing', 'education', 'health', 'groceries'];

const NO_LIMIT = say`Set a weekly limit in Budgets, and I can tell you what’s left.`;

function limitAndBudget({ book, today }, { subject }) {
  const allowances = allowancesOn(book, today);
  return [null, subject?.category].map((wanted) =>
    allowances.find(({ category }) => category === wanted),
  );
}

function standing({ category, leftCents, gap, allowed, week }) {
  const whole = say`your ${allowed} ${category ? `${category} budget` : 'limit'} this week`;
  const pending =
    !category &&
    week.pendingCents > 0 &&
    say`, and ${figure('Still pending', week.pendingCents)} is still pending`;
  return leftCents < 0
    ? say`You’re ${gap} over ${whole}${pending}.`
    : say`You have ${gap} left of ${whole}${pending}.`;
}

export function answerLeft(summary, question) {
  const [limit, budget] = limitAndBudget(summary, question);
  if (!limit) return NO_LIMIT;
  const { safePerDayCents } = limit.week;
  return join([
    budget && standing(budget),
    standing(limit),
    safePerDayCents > 0 && say`${figure('Safe per day', safePerDayCents)} a day is safe.`,
  ]);
}

function effectOnBudget(budget, cents, nextWeek) {
  const overCents = cents - (nextWeek ? budget.allowedCents : budget.leftCents);
  const over = figure(`${budget.name}, over budget after that`, overCents);
  return overCents > 0 && say`It would take ${budget.category} ${over} over its budget, though.`;
}

export function answerAfford(summary, question) {
  const [limit, budget] = limitAndBudget(summary, question);
  const { price: { cents } = {}, nextWeek } = question;
  if (!limit || !cents) return answerLeft(summary, question);

  const price = figure('The price you asked about', cents);
  const after = (nextWeek ? limit.allowedCents : limit.leftCents - limit.week.pendingCents) - cents;
  const before = nextWeek ? say`Next week starts fresh, with ${limit.allowed}.` : standing(limit);
  if (after < 0) {
    const over = figure('Over the limit after that', -after);
    const effect = say`${before} Spending ${price} would put you ${over} over.`;
    return NEEDS.includes(question.subject?.category)
      ? say`A need comes before your weekly limit. ${effect}`
      : { ...say`Not within your limit. ${effect}`, verdict: 'no' };
  }

  // A weekly limit may be more than the student really has.
  const [runway] = findingsOn('runway', summary.book, summary.today);
  if (runway?.subject === 'short') {
    return { ...say`Not safely, though it fits your limit. ${runway.body}`, verdict: 'no' };
  }
  const answer = join([
    say`Yes. ${before} Spending ${price} would leave ${figure('Left after that', after)}.`,
    budget && effectOnBudget(budget, cents, nextWeek),
    runway?.kind === 'overspend' && runway.body,
  ]);
  return { ...answer, verdict: 'yes' };
}
