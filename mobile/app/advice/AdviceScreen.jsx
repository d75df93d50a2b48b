/** The Advice tab: every recommendation, the most dollars first. */
import { withTips } from '@quarterjar/rules/advice/current';
import { hasEnoughData, TOO_LITTLE_DATA } from '@quarterjar/rules/advice/past';
import { countOf } from '@quarterjar/rules/text';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAdvice, useAdviceRefresh } from '../../hooks/advice';
import { useFigures, useOnline } from '../../hooks/data';
import { useTips } from '../../hooks/tips';
import { AdviceCard } from './AdviceCard';
import { ChatButton } from './ChatScreen';

function describeLeft(left, online) {
  if (!online) return 'Needs a connection';
  if (left === 0) return 'No refreshes left today';
  return left ? `${countOf(left, 'refresh', 'refreshes')} left today` : '';
}

function Refresh() {
  const online = useOnline();
  const { left, busy, error, run } = useAdviceRefresh();
  return (
    <>
      <Row wrap spread>
        <Text size="small" color="muted">
          {describeLeft(left, online)}
        </Text>
        <Button
          small
          variant="quiet"
          icon="refresh"
          title="Refresh"
          busy={busy}
          disabled={!online || left === 0}
          onPress={run}
        />
      </Row>
      <ErrorBanner error={error} onRetry={run} />
    </>
  );
}

const NoAdvice = ({ enough }) =>
  enough ? (
    <EmptyState
      icon="checkmark-done"
      title="You’re all caught up"
      message="New advice arrives on Monday. Refresh to look again now."
    />
  ) : (
    <EmptyState icon="bulb-outline" title="Still getting to know you" message={TOO_LITTLE_DATA} />
  );

export function AdviceScreen() {
  const advice = useAdvice();
  const enough = useFigures(hasEnoughData);
  const { tips } = useTips();

  return (
    <Screen title="Advice" subtitle="Worked out from your own spending" actions={<ChatButton />}>
      <Refresh />
      {withTips(advice, tips).map((each) => (
        <AdviceCard key={each.id} advice={each} />
      ))}
      {advice.length === 0 ? (
        <NoAdvice enough={enough} />
      ) : (
        !enough && <Banner tone="info" message={TOO_LITTLE_DATA} />
      )}
    </Screen>
  );
}
