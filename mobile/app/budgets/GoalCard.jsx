import { formatDay } from '@quarterjar/rules/days';
import { goalNeeds } from '@quarterjar/rules/goals';
import { formatShortMoney as money } from '@quarterjar/rules/money';
import { useToday } from '../../hooks/today';
import { ProgressCard } from './ProgressCard';

function describeNeeds(goal, today) {
  const { status, neededCents, weeksLeft, weeklyCents } = goalNeeds(goal, today);
  const toGo = `${money(neededCents)} to go`;
  if (status === 'reached') return 'You made it. Nice work!';
  if (status === 'undated') return `${toGo}. Add a date for a weekly plan.`;

  const thisYear = goal.target_date.slice(0, 4) === today.slice(0, 4);
  const date = formatDay(goal.target_date, thisYear ? 'MMM d' : 'MMM d, yyyy');
  if (status === 'overdue') return `${toGo}. ${date} has passed, so pick a new date.`;
  return weeksLeft > 1
    ? `${money(weeklyCents)} a week gets you there by ${date}`
    : `${toGo} by ${date}`;
}

export function GoalCard({ goal, ...props }) {
  const today = useToday();
  const fraction = goal.saved_cents / goal.target_cents;
  return (
    <ProgressCard
      tint={{ pastel: 'mist', strong: 'indigo' }}
      icon={fraction < 1 ? 'flag' : 'checkmark-circle'}
      title={goal.name}
      figure={`${money(goal.saved_cents)} of ${money(goal.target_cents)}`}
      bar={{ fraction, color: 'indigo' }}
      caption={describeNeeds(goal, today)}
      {...props}
    />
  );
}
