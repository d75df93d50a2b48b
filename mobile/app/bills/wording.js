import { daysBetween, describeDay, formatDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';

export const CADENCE_NAMES = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  termly: 'Per term',
  yearly: 'Yearly',
};

/** "due tomorrow", "due Sun, Nov 1" or "was due Oct 5". */
export function describeDue(dueOn, today) {
  if (dueOn < today) return `was due ${formatDay(dueOn)}`;
  const day = describeDay(dueOn, today);
  return `due ${daysBetween(today, dueOn) > 1 ? day : day.toLowerCase()}`;
}

export const describeRise = ({ fromCents, toCents, date }) =>
  `went up from ${formatMoney(fromCents)} to ${formatMoney(toCents)} on ${formatDay(date)}`;
