/** Answers "What's left?" and "Can I afford a $60 concert?" from the weekly limit and budgets. */
import { allowancesOn } from '@quarterjar/rules/advice/allowances';
import { findingsOn } from '@quarterjar/rules/advice/findings';
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { formatDay } from '@quarterjar/rules/days';
import { goalNeeds } from '@quarterjar/rules/goals';

export const ESSENTIAL_CATEGORIES = ['housing', 'education', 'health', 'groceries'];

const UNITS_PER_YEAR = { week: 52, month: 12 };

const NO_LIMIT = say`Set a weekly limit in Budgets, and I can tell you what’s left.`;

const findLimit = (allowances) => allowances.find(({ category }) => category === null);

const findBudget = (allowances, subject) =>
  allowances.find(({ category }) => category && category === subject?.category);

function describeAllowance({ category, leftCents, gap, allowed, week }, weekName = 'this week') {
  const allowance = say`your ${allowed} ${category ? `${category} budget` : 'limit'} ${weekName}`;
  if (weekName !== 'this week') {
    return say`You ended ${gap} ${leftCents < 0 ? 'over' : 'under'} ${allowance}.`;
  }
  const pending =
    !category &&
    week.pendingCents > 0 &&
    say`, and ${figure('Still pending', week.pendingCents)} is still pending`;
  return leftCents < 0
    ? say`You’re ${gap} over ${allowance}${pending}.`
    : say`You have ${gap} left of ${allowance}${pending}.`;
}

/** The subject's budget and the limit. Without a subject, every exceeded budget is listed. */
export function answerStatus({ book, today, range }, { subject, period } = {}) {
  const isPastWeek = period?.unit === 'week' && period.to < today && period.from >= range.from;
  const [day, weekName] = isPastWeek ? [period.from, period.name] : [today, 'this week'];
  const allowances = allowancesOn(book, day, weekName);
  const limit = findLimit(allowances);
  if (!limit) return NO_LIMIT;

  const budget = findBudget(allowances, subject);
  const exceeded = allowances.filter(({ category, leftCents }) => category && leftCents < 0);
  const { safePerDayCents } = limit.week;
  return join([
    budget && describeAllowance(budget, weekName),
    describeAllowance(limit, weekName),
    !isPastWeek &&
      safePerDayCents > 0 &&
      say`${figure('Safe per day', safePerDayCents)} a day is safe.`,
    ...(budget ? [] : exceeded.map((each) => describeAllowance(each, weekName))),
  ]);
}

function describeBudgetOverrun(budget, cents, isNextWeek) {
  const overCents = cents - (isNextWeek ? budget.allowedCents : budget.leftCents);
  const overrun = figure(`${budget.name}, over budget after that`, overCents);
  return overCents > 0 && say`It would take ${budget.category} ${overrun} over its budget, though.`;
}

function describeYearlyCost(cents, rateUnit) {
  const yearlyCost = figure('That price, over a year', cents * UNITS_PER_YEAR[rateUnit]);
  return say`Paid every ${rateUnit}, it comes to ${yearlyCost} a year.`;
}

function describeSavingsPlan(price, cents, targetDate, today) {
  const goal = { target_cents: cents, saved_cents: 0, target_date: targetDate };
  const weekly = figure('To set aside each week', goalNeeds(goal, today).weeklyCents);
  return say`To have ${price} by ${formatDay(targetDate)}, set aside ${weekly} a week. Add it as a goal in Budgets to see how it fits.`;
}

export function answerAfford(summary, question) {
  const { book, today } = summary;
  const { price: { cents } = {}, subject, isNextWeek, futureMonthStart, rateUnit } = question;
  const allowances = allowancesOn(book, today);
  const limit = findLimit(allowances);
  if (!limit) return NO_LIMIT;
  if (rateUnit === 'day') return answerStatus(summary, { subject });
  if (!cents)
    return join([answerStatus(summary, { subject }), 'Give me one price for a yes or no.']);

  const price = figure('The price you asked about', cents);
  if (futureMonthStart && !rateUnit)
    return describeSavingsPlan(price, cents, futureMonthStart, today);

  const availableCents = isNextWeek
    ? limit.allowedCents
    : limit.leftCents - limit.week.pendingCents;
  const remainingCents = availableCents - cents;
  const status = isNextWeek
    ? say`Next week starts fresh, with ${limit.allowed}.`
    : describeAllowance(limit);
  // "Is $20 too much?" inverts yes and no, so the model must keep the `opening` verbatim.
  const prependVerdict = (verdict, opening, statement) => ({
    ...say`${opening}. ${statement}`,
    ...(question.asksIfOver ? { keyword: opening } : { verdict }),
  });

  const isEssential = ESSENTIAL_CATEGORIES.includes(subject?.category);
  if (remainingCents < 0) {
    const overrun = figure('Over the limit after that', -remainingCents);
    const effect = say`${status} Spending ${price} would put you ${overrun} over.`;
    return isEssential
      ? say`A need comes before your weekly limit. ${effect}`
      : prependVerdict('no', 'Not within your limit', effect);
  }

  // The weekly limit can exceed the student's actual funds.
  const [runway] = findingsOn('runway', book, today);
  if (runway?.subject === 'short' && !isEssential) {
    return prependVerdict('no', 'Not safely, though it fits your limit', runway.body);
  }
  const budget = findBudget(allowances, subject);
  const answer = join([
    say`${status} Spending ${price} would leave ${figure('Left after that', remainingCents)}.`,
    budget && describeBudgetOverrun(budget, cents, isNextWeek),
    rateUnit && describeYearlyCost(cents, rateUnit),
    runway?.kind === 'overspend' && runway.body,
  ]);
  return prependVerdict('yes', question.asksIfOver ? 'It fits' : 'Yes', answer);
}
