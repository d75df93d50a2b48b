/** Money that is the student's but not in their hands: a meal plan's balance, and friends' debts. */
import { formatDay } from '../days.js';
import { formatPlanAmount, mealPlanFigures } from '../meal-plan.js';
import { owedToYou } from '../paybacks.js';
import { countOf } from '../text.js';
import { figure, say } from './statements.js';

const PLAN_NAMES = { dollars: 'Dining dollars', swipes: 'Meal swipes' };

const amountOf = (unit, label, amount) =>
  unit === 'dollars' ? figure(`Dining dollars, ${label}`, amount) : formatPlanAmount(unit, amount);

const planStanding = ({ unit, left, lastDay, perDay }) =>
  say`Your meal plan has ${amountOf(unit, 'left', left)} left through ${formatDay(lastDay)}, which is ${amountOf(unit, 'per day', perDay)} a day.`;

const plansInUse = (book, today) =>
  mealPlanFigures(book, today).filter(({ status }) => status !== 'expired');

export const mealPlanStandings = (book, today) => plansInUse(book, today).map(planStanding);

function warningFor(plan) {
  const { unit, status } = plan;
  if (status === 'runs_out') {
    const day = formatDay(plan.runsOutOn);
    return {
      kind: 'overspend',
      title: say`${PLAN_NAMES[unit]} run out around ${day}`,
      body: say`${planStanding(plan)} At your pace it runs out around ${day}.`,
    };
  }
  if (status !== 'unused') return null;
  const unused = amountOf(unit, 'unused at this pace', plan.unused);
  return {
    kind: 'cut_back',
    stakeCents: unit === 'dollars' ? plan.unused : 0,
    title: say`${unused} of your meal plan may go unused`,
    body: say`${planStanding(plan)} At your pace ${unused} would go unused, so reach for it before your own card.`,
  };
}

export const mealPlanFindings = (book, today) =>
  plansInUse(book, today).flatMap((plan) => {
    const warning = warningFor(plan);
    const period = { from: today, to: plan.lastDay };
    return warning ? { subject: plan.unit, category: 'food', period, ...warning } : [];
  });

/** Friends are counted and never named, since these words go to the model. */
export function owedFindings(book) {
  const { friends, owedCents } = owedToYou(book);
  if (owedCents === 0) return [];
  const owed = figure('Owed to you', owedCents);
  return [
    {
      kind: 'on_track',
      stakeCents: owedCents,
      title: say`You’re owed ${owed}`,
      body: say`You’re owed ${owed} by ${countOf(friends.length, 'friend')} for things you split. A quick reminder usually does it.`,
    },
  ];
}
