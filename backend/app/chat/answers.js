/**
 * Works out the answer to a question as a statement. Where only one answer is right, it also has
 * the `verdict` or the `keyCents` that any rewording must keep.
 */
import { findingsOn, mostAtStake } from '@quarterjar/rules/advice/findings';
import { hasEnoughData, TOO_LITTLE_DATA } from '@quarterjar/rules/advice/past';
import { join } from '@quarterjar/rules/advice/statements';
import { answerAfford, answerLeft } from './room.js';
import { answerBiggest, answerSpent } from './totals.js';

const firstTwo = (statements, otherwise) =>
  join(statements.length > 0 ? statements.slice(0, 2) : [otherwise]);

const fromSection = (heading, otherwise) => (summary) =>
  firstTwo(summary.sections[heading], otherwise);

function answerCutBack({ book, today }, { subject }) {
  const findings = ['habit', 'fees', 'weekends']
    .flatMap((topic) => findingsOn(topic, book, today))
    .filter(({ category }) => !subject?.category || category === subject.category)
    .sort(mostAtStake);
  return firstTwo(
    findings.map(({ body }) => body),
    hasEnoughData(book, today) ? 'I don’t see a habit there worth changing.' : TOO_LITTLE_DATA,
  );
}

const ANSWERS = {
  afford: answerAfford,
  spent: answerSpent,
  biggest: answerBiggest,
  onTrack: answerLeft,
  cutBack: answerCutBack,
  goals: fromSection('Goals', 'You have no goals yet. You can add one in Budgets.'),
  runway: fromSection('Term runway', 'Set up your term in Budgets, and I can tell you.'),
  bills: fromSection('Bills', 'You have no bills listed yet. You can add them in Budgets.'),
  owed: fromSection('Paybacks', 'Nobody owes you anything right now.'),
  mealPlan: fromSection('Meal plan', 'Add your meal plan in Budgets, and I can tell you.'),
};

/** Undefined for a question that is none of these. */
export const workOut = (summary, question) => ANSWERS[question.intent]?.(summary, question);
