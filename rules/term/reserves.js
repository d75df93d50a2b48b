/** What a term sets aside for a student's goals. */
import { daysBetween } from '../days.js';
import { goalNeeds } from '../goals.js';
import { sumCents } from '../money.js';

const savedThisTerm = (goal) =>
  Math.max(0, goal.saved_cents - (goal.saved_before_term_cents ?? goal.saved_cents));

/** Money put toward goals is still in hand, and no longer free to spend. */
export const putTowardGoals = ({ goals = [] }) => sumCents(goals, savedThisTerm);

/** A goal that reaches past the term takes the term's share of what it needs. */
function needWithin(goal, today, endsOn) {
  const { status, neededCents } = goalNeeds(goal, today);
  if (status !== 'underway') return [];
  if (goal.target_date <= endsOn) return { date: goal.target_date, leftCents: neededCents };
  const share = (neededCents * daysBetween(today, endsOn)) / daysBetween(today, goal.target_date);
  return { date: endsOn, leftCents: Math.ceil(share) };
}

/** Unfinished goals with no date ahead. The runway reserves only what was put toward them. */
export const listUnscheduledGoals = ({ goals = [] }, today) =>
  goals.filter((goal) => ['undated', 'overdue'].includes(goalNeeds(goal, today).status));

/** Each amount to set aside, with the `date` by which it must be there. */
export const goalReserves = (book, today, endsOn) => [
  { date: today, leftCents: putTowardGoals(book) },
  ...(book.goals ?? []).flatMap((goal) => needWithin(goal, today, endsOn)),
];
