/** The runway on the Budgets tab, or the offer to plan a term. */
import { formatDay } from '@quarterjar/rules/days';
import { useCalendar, useRunway } from '../../hooks/term';
import { openModal } from '../../stores/modals';
import { RunwayScreen } from './RunwayScreen';
import { RunwaySummary, SunCard } from './RunwaySummary';
import { TermSheet } from './TermSheet';
import { termName } from './wording';

const planTerm = () => openModal(TermSheet);

export function RunwayCard() {
  const runway = useRunway();
  const calendar = useCalendar();

  if (!runway) {
    return (
      <SunCard name="Term runway" headline="Make it last until finals" onPress={planTerm}>
        Say what you have and when the term ends, and see what you can spend each week.
      </SunCard>
    );
  }
  if (runway.status === 'ended') {
    return (
      <SunCard
        name={termName(runway.endsOn, calendar)}
        aside={`Ended ${formatDay(runway.endsOn)}`}
        headline="Plan your next term"
        onPress={planTerm}
      >
        Your bills and goals carry over. Add the new last day and what you have now.
      </SunCard>
    );
  }
  return <RunwaySummary runway={runway} onPress={() => openModal(RunwayScreen)} />;
}
