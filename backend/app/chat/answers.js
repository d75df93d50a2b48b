/**
 * Computes the answer to a parsed question as a statement. An answer may also have a `verdict`,
 * `keyCents` or a `keyword`, which the model's rewording must preserve.
 */
import { findingsOn, mostAtStake } from '@quarterjar/rules/advice/findings';
import { hasEnoughData, TOO_LITTLE_DATA } from '@quarterjar/rules/advice/past';
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { isSubscription } from '@quarterjar/rules/advice/term-money';
import { billFigures } from '@quarterjar/rules/bills/figures';
import { sumCents } from '@quarterjar/rules/money';
import { answerAfford, answerStatus, ESSENTIAL_CATEGORIES } from './allowance.js';
import { answerComparison } from './comparisons.js';
import {
  answerTopCategories,
  answerTopMerchants,
  answerTopWeekdays,
  answerTopWeeks,
} from './rankings.js';
import { answerCount, answerShare, answerTotal } from './totals.js';

const MAX_STATEMENTS = 2;

const NO_SUCH_TOTAL = say`I only see totals for categories and the places you go often. Search Activity for anything else.`;

const joinStatements = (statements, fallback) =>
  join(statements.length > 0 ? statements.slice(0, MAX_STATEMENTS) : [fallback]);

const answerFromSection = (heading, fallback) => (summary) =>
  joinStatements(summary.sections[heading], fallback);

/** Wraps `answer` so that it computes only aggregates that the model may receive. */
const restrictToAggregates = (answer) => (summary, question) => {
  if (question.subject?.isUnknown) return NO_SUCH_TOTAL;
  // "Mondays last week" is a single day, so a day filter always spans the summary's whole range.
  const fullRange = { period: summary.range, secondPeriod: undefined };
  return answer(summary, question.subject?.hasDayFilter ? { ...question, ...fullRange } : question);
};

function answerCutBack({ book, today }, { subject }) {
  const isEssential = ESSENTIAL_CATEGORIES.includes(subject?.category);
  const category = isEssential ? undefined : subject?.category;
  const bodies = ['habit', 'fees', 'weekends']
    .flatMap((topic) => findingsOn(topic, book, today))
    .filter((finding) => !category || finding.category === category)
    .sort(mostAtStake)
    .map(({ body }) => body);
  const fallback = hasEnoughData(book, today)
    ? 'I don’t see a habit there worth changing.'
    : TOO_LITTLE_DATA;
  return isEssential
    ? join(['That’s a need, so I wouldn’t start there.', bodies[0]])
    : joinStatements(bodies, fallback);
}

function answerGoals({ book, today }, { goalId }) {
  const bodies = findingsOn('goal', book, today)
    .filter(({ subject }) => !goalId || subject === goalId)
    .map(({ body }) => body);
  return joinStatements(bodies, 'You have no goals yet. You can add one in Budgets.');
}

function answerSubscriptions({ book, today }) {
  const subscriptions = billFigures(book, today).standings.filter(isSubscription);
  if (subscriptions.length === 0) return say`I see no subscriptions among your bills in Budgets.`;

  const cents = sumCents(subscriptions, ({ yearlyCents }) => yearlyCents);
  const names = subscriptions.map(({ bill }) => bill.merchant).join(', ');
  const answer = say`Your subscriptions (${names}) come to ${figure('Subscriptions, per year', cents)} a year.`;
  return { ...answer, keyCents: cents };
}

const answerIncome = ({ sections }) =>
  join([
    'I see your spending, but not your pay or balances. Activity lists what came in.',
    ...sections['Term runway'],
  ]);

const answerSinglePurchase = (summary, question) =>
  say`I only see totals; Activity has each purchase. ${answerTopCategories(summary, question)}`;

const ANSWERS_BY_INTENT = {
  afford: answerAfford,
  status: answerStatus,
  total: restrictToAggregates(answerTotal),
  count: restrictToAggregates(answerCount),
  share: restrictToAggregates(answerShare),
  compare: restrictToAggregates(answerComparison),
  topCategories: answerTopCategories,
  topMerchants: answerTopMerchants,
  topWeekdays: answerTopWeekdays,
  topWeeks: answerTopWeeks,
  singlePurchase: answerSinglePurchase,
  income: answerIncome,
  cutBack: answerCutBack,
  goals: answerGoals,
  subscriptions: answerSubscriptions,
  runway: answerFromSection('Term runway', 'Set up your term in Budgets, and I can tell you.'),
  bills: answerFromSection('Bills', 'You have no bills listed yet. You can add them in Budgets.'),
  owed: answerFromSection('Paybacks', 'Nobody owes you anything right now.'),
  mealPlan: answerFromSection('Meal plan', 'Add your meal plan in Budgets, and I can tell you.'),
};

/** Returns undefined if `question` has no intent. */
export const computeAnswer = (summary, question) =>
  ANSWERS_BY_INTENT[question.intent]?.(summary, question);
