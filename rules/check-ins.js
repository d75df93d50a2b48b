/** The daily check-in's streak. */
import { addDays } from './days.js';

/** Completed days in a row. Today can still be done, so only a whole missed day ends a streak. */
export function streakOf(checkIns, today) {
  const done = new Set(checkIns.filter(({ completed }) => completed).map(({ date }) => date));
  const latest = done.has(today) ? today : addDays(today, -1);
  let streak = 0;
  while (done.has(addDays(latest, -streak))) streak += 1;
  return streak;
}
