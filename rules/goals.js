/** What a savings goal still needs. */
import { daysBetween } from './days.js';

function statusOf({ target_date: targetDate }, neededCents, today) {
  if (neededCents === 0) return 'reached';
  if (!targetDate) return 'undated';
  return targetDate < today ? 'overdue' : 'underway';
}

/**
 * `status` is "reached", "undated", "overdue" or "underway". Only a goal that is underway has a
 * `weeklyCents` above zero: enough to get there in the whole weeks that are left.
 */
export function goalNeeds(goal, today) {
  const neededCents = Math.max(0, goal.target_cents - goal.saved_cents);
  const status = statusOf(goal, neededCents, today);
  if (status !== 'underway') return { status, neededCents, weeksLeft: 0, weeklyCents: 0 };

  const weeksLeft = Math.max(1, Math.floor(daysBetween(today, goal.target_date) / 7));
  return { status, neededCents, weeksLeft, weeklyCents: Math.ceil(neededCents / weeksLeft) };
}
