/** What a savings goal still needs. */
import { daysBetween } from './days.js';
import { compareText } from './lists.js';

const isReached = (goal) => goal.saved_cents >= goal.target_cents;

function statusOf(goal, today) {
  if (isReached(goal)) return 'reached';
  if (!goal.target_date) return 'undated';
  return goal.target_date < today ? 'overdue' : 'underway';
}

/**
 * `status` is "reached", "undated", "overdue" or "underway". Only a goal that is underway has a
 * `weeklyCents` above zero: enough to get there in the whole weeks that are left.
 */
export function goalNeeds(goal, today) {
  const neededCents = Math.max(0, goal.target_cents - goal.saved_cents);
  const status = statusOf(goal, today);
  if (status !== 'underway') return { status, neededCents, weeksLeft: 0, weeklyCents: 0 };

  const weeksLeft = Math.max(1, Math.floor(daysBetween(today, goal.target_date) / 7));
  return { status, neededCents, weeksLeft, weeklyCents: Math.ceil(neededCents / weeksLeft) };
}

/** The order of the list: the nearest date first, then those with none, then those reached. */
export const mostUrgentFirst = (a, b) =>
  isReached(a) - isReached(b) ||
  !a.target_date - !b.target_date ||
  compareText(a.target_date, b.target_date) ||
  compareText(a.created_at, b.created_at);
