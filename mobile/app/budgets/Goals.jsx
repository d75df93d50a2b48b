import { mostUrgentFirst } from '@quarterjar/rules/goals';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useRecords } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { DepositSheet } from './DepositSheet';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

const addGoal = () => openModal(GoalSheet);

export function Goals() {
  const goals = [...useRecords('goals')].sort(mostUrgentFirst);
  return (
    <Section title="Goals" action="Add" actionLabel="Add a goal" onAction={addGoal}>
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} onPress={() => openModal(DepositSheet, { goal })} />
      ))}
      {goals.length === 0 && (
        <ListRow
          icon="flag"
          title="Save up for something"
          detail="See what it takes each week."
          onPress={addGoal}
        />
      )}
    </Section>
  );
}
