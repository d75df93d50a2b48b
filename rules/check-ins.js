/** The daily check-in's streak and reminders. */
import { addDays, dayToDate, eachDay } from './days.js';

const REMINDED_DAYS = 30;

const completedDays = (checkIns) =>
  new Set(checkIns.filter(({ completed }) => completed).map(({ date }) => date));

/** Completed days in a row. Today can still be done, so only a whole missed day ends a streak. */
export function streakOf(checkIns, today) {
  const done = completedDays(checkIns);
  const latest = done.has(today) ? today : addDays(today, -1);
  let streak = 0;
  while (done.has(addDays(latest, -streak))) streak += 1;
  return streak;
}

/** One dated reminder for each day to come, since a repeating one could not skip a day. */
export function checkInReminders(checkIns, time, today) {
  const done = completedDays(checkIns);
  const [hours, minutes] = time.split(':').map(Number);
  return eachDay({ from: today, to: addDays(today, REMINDED_DAYS) })
    .filter((day) => !done.has(day))
    .map((day) => ({
      id: day,
      at: new Date(dayToDate(day).setHours(hours, minutes)),
      title: 'How did money feel today?',
      body: 'Your check-in takes one tap.',
      tab: 'Home',
    }));
}
