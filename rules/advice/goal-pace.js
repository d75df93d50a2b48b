/** Each goal beside an even pace from the day it was set, and what would close its gap. */
import { daysBetween, formatDay } from '../days.js';
import { goalNeeds } from '../goals.js';
import { habitFindings } from './habits.js';
import { figure, join, say } from './statements.js';

/** It rises only as each week ends, so a goal is never behind between weekly deposits. */
function evenPaceCents(goal, today) {
  // The day in UTC, which the phone and the server agree on whatever their zones.
  const setOn = goal.created_at.slice(0, 10);
  const daysGone = 7 * Math.floor(daysBetween(setOn, today) / 7);
  if (daysGone <= 0) return 0;
  return Math.floor((goal.target_cents * daysGone) / daysBetween(setOn, goal.target_date));
}

function underway(goal, { weeklyCents }, progress, book, today) {
  const { name, target_date: date } = goal;
  const by = formatDay(date, daysBetween(today, date) > 300 ? 'MMM d, yyyy' : 'MMM d');
  const weekly = figure(`${name}, needed each week`, weeklyCents);
  const plan = say`${weekly} a week gets you there by ${by}.`;
  const dueCents = evenPaceCents(goal, today);

  if (goal.saved_cents >= dueCents) {
    return {
      stakeCents: weeklyCents,
      title: dueCents ? say`${name} is on track for ${by}` : say`${name} needs ${weekly} a week`,
      body: say`${progress}. ${plan}`,
    };
  }
  const gap = figure(`${name}, behind an even pace`, dueCents - goal.saved_cents);
  const [habit] = habitFindings(book, today).sort((a, b) => b.stakeCents - a.stakeCents);
  return {
    stakeCents: Math.max(weeklyCents, dueCents - goal.saved_cents),
    title: say`${name} is ${gap} behind`,
    body: join([
      say`${progress}, ${gap} behind an even pace.`,
      plan,
      habit && say`${habit.title}.`,
    ]),
  };
}

function judge(goal, book, today) {
  const { name } = goal;
  const needs = goalNeeds(goal, today);
  const toGo = figure(`${name}, still to save`, needs.neededCents);
  const saved = figure(`${name}, saved`, goal.saved_cents);
  const progress = say`You’ve saved ${saved} of ${figure(`${name}, target`, goal.target_cents)} for ${name}`;

  if (needs.status === 'underway') return underway(goal, needs, progress, book, today);
  if (needs.status === 'reached') {
    return { title: say`${name} is fully saved`, body: say`${progress}. You did it!` };
  }
  const step =
    needs.status === 'overdue' ? 'Its date has passed, so pick a new one' : 'Give it a date';
  return {
    title: say`${name} has ${toGo} to go`,
    body: say`${progress}, with ${toGo} to go. ${step} to see what that takes each week.`,
  };
}

export const goalFindings = (book, today) =>
  (book.goals ?? []).map((goal) => ({
    subject: goal.id,
    kind: 'on_track',
    ...judge(goal, book, today),
  }));
