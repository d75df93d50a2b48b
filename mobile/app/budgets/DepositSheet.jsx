/** What tapping a goal opens: put money toward it or take some out, with a way on to editing it. */
import { goalNeeds } from '@quarterjar/rules/goals';
import { formatShortMoney, plainDollars } from '@quarterjar/rules/money';
import { useWatch } from 'react-hook-form';
import { TextButton } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { DollarsField } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDepositForm } from '../../hooks/goals';
import { useToday } from '../../hooks/today';
import { swapModal } from '../../stores/modals';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

const DIRECTIONS = [
  { value: 'in', title: 'Put in' },
  { value: 'out', title: 'Take out' },
];

/** Pairs of a title and its cents. */
function quickAmounts(goal, direction, today) {
  const { neededCents, weeksLeft, weeklyCents } = goalNeeds(goal, today);
  const amounts =
    direction === 'in'
      ? { 'One week': weeksLeft > 1 ? weeklyCents : 0, 'The rest': neededCents }
      : { 'All of it': goal.saved_cents };
  return Object.entries(amounts).filter(([, cents]) => cents > 0);
}

export function DepositSheet({ goal: opened, close }) {
  const today = useToday();
  const { form, goal } = useDepositForm(opened, close);
  const direction = useWatch({ control: form.control, name: 'direction' });

  return (
    <FormSheet title="Your goal" form={form}>
      <GoalCard goal={goal} />
      <Segmented
        label="Put in or take out"
        options={DIRECTIONS}
        value={direction}
        onChange={(chosen) => form.setValue('direction', chosen)}
      />
      <DollarsField
        big
        form={form}
        name="amount_cents"
        label="Amount"
        onSubmitEditing={form.submit}
      />
      <Chips>
        {quickAmounts(goal, direction, today).map(([title, cents]) => (
          <Chip
            key={title}
            title={title}
            amount={formatShortMoney(cents)}
            onPress={() => form.fill({ amount_cents: plainDollars(cents) })}
          />
        ))}
      </Chips>
      <Text size="caption" color="muted">
        This keeps count of what you set aside. It moves no money and isn’t spending.
      </Text>
      <TextButton title="Edit goal" onPress={() => swapModal(GoalSheet, { goal })} />
    </FormSheet>
  );
}
