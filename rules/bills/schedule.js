/**
 * When a bill falls due. Every date is counted from `next_date`, so the 31st survives February.
 * The dates also run back from there, to recognise the payments made before the bill was added.
 */
import { addDays, addMonths, daysBetween } from '../days.js';

export const CADENCES = ['weekly', 'monthly', 'termly', 'yearly'];

const monthOf = (day) => Number(day.slice(5, 7));

/** How many months after a term's bill those of its year come. Summer has none. */
function termOffsets({ next_date: first, calendar }) {
  const month = monthOf(first);
  if (calendar === 'semester') return [0, month >= 7 && month <= 11 ? 5 : 7];
  const inSummer = (offset) => [6, 7, 8].includes((month + offset) % 12);
  return [0, ...[3, 6, 9].filter((offset) => !inSummer(offset))];
}

export const duesPerYear = (bill) =>
  ({ weekly: 52, monthly: 12, yearly: 1 })[bill.cadence] ?? termOffsets(bill).length;

function nthDueDate(bill, count) {
  if (bill.cadence === 'weekly') return addDays(bill.next_date, 7 * count);
  const perYear = duesPerYear(bill);
  const years = Math.floor(count / perYear);
  const rest = count - years * perYear;
  const months = bill.cadence === 'termly' ? termOffsets(bill)[rest] : rest;
  return addMonths(bill.next_date, 12 * years + months);
}

/** How many due dates lie between `next_date` and a day; negative for an earlier day. */
function duesBefore(bill, day) {
  const years = daysBetween(bill.next_date, day) / (bill.cadence === 'weekly' ? 364 : 365.25);
  let count = Math.floor(years * duesPerYear(bill)) - 1;
  while (nthDueDate(bill, count) < day) count += 1;
  return count;
}

export const dueDateAfter = (bill, day) => nthDueDate(bill, duesBefore(bill, addDays(day, 1)));

export function dueDates(bill, { from, to }) {
  const first = duesBefore(bill, from);
  const length = duesBefore(bill, addDays(to, 1)) - first;
  return Array.from({ length }, (_, index) => nthDueDate(bill, first + index));
}
