/** A meal plan's figures in words. */
import { formatDay } from '@quarterjar/rules/days';
import { formatPlanAmount } from '@quarterjar/rules/meal-plan';

export const PLAN_NAMES = { dollars: 'Dining dollars', swipes: 'Swipes' };

export const unitOption = (value) => ({ value, title: PLAN_NAMES[value] });

export const describeLeft = ({ unit, left, plan }) =>
  `${formatPlanAmount(unit, left)} left${plan.weekly_allowance ? ' this week' : ''}`;

export const describePlanDay = (day, plan) =>
  formatDay(day, plan.weekly_allowance ? 'EEEE' : 'MMM d');

export function describeOutlook({ status, unit, plan, unused, runsOutOn }) {
  switch (status) {
    case 'runs_out':
      return `At this pace you’ll run out on ${describePlanDay(runsOutOn, plan)}.`;
    case 'unused':
      return `At this pace you’ll leave ${formatPlanAmount(unit, unused)} unused.`;
    case 'on_track':
      return 'You’re right on pace.';
    case 'empty':
      return plan.weekly_allowance ? 'All used for this week.' : 'All used.';
    default:
      return 'Your pace will show after a few days.';
  }
}
