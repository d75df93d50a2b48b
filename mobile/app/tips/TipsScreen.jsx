/** The campus's tips by category, starting where the student spends most. */
import { groupBy } from '@quarterjar/rules/lists';
import { formatShortMoney } from '@quarterjar/rules/money';
import { capitalize } from '@quarterjar/rules/text';
import { TIP_RANKING_DAYS } from '@quarterjar/rules/tips';
import { Banner } from '../../components/Banner';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCampuses } from '../../hooks/campuses';
import { useProfile } from '../../hooks/data';
import { useTips } from '../../hooks/tips';
import { TipCard } from './TipCard';

const headingOf = ({ category }) => capitalize(category ?? 'other');

const TipList = ({ tips }) => (
  <>
    {[...groupBy(tips, headingOf)].map(([heading, group]) => (
      <Section key={heading} title={heading}>
        {group[0].spent_cents > 0 && (
          <Text size="caption" color="muted" style={{ marginTop: -8 }}>
            You spent {formatShortMoney(group[0].spent_cents)} in the last {TIP_RANKING_DAYS} days
          </Text>
        )}
        {group.map((tip) => (
          <TipCard key={tip.id} tip={tip} />
        ))}
      </Section>
    ))}
    <Banner
      tone="info"
      message="Programs change, so check with your campus before you count on one."
    />
  </>
);

export function TipsScreen() {
  const { campus_id: campusId } = useProfile();
  const campus = useCampuses().data?.find(({ id }) => id === campusId);
  const { tips, loading, retry } = useTips();

  return (
    <Screen
      title="Student tips"
      subtitle={`Ways to spend less at ${campus?.name ?? 'your campus'}`}
    >
      {tips.length > 0 ? (
        <TipList tips={tips} />
      ) : loading ? (
        <Loading label="Loading tips" />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="Can’t load your tips"
          message="Check your connection. Once they load, they stay on this phone."
          action="Retry"
          onAction={retry}
        />
      )}
    </Screen>
  );
}
