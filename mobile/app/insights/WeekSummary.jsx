/** The last completed week, with arrows to the weeks before it. */
import { describeRange } from '@quarterjar/rules/days';
import { weekSummary } from '@quarterjar/rules/insights';
import { formatMoney } from '@quarterjar/rules/money';
import { capitalize } from '@quarterjar/rules/text';
import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDeferredFigures } from '../../hooks/data';

function Change({ cents }) {
  if (cents === null) return <Text size="small">No spending the week before</Text>;
  if (cents === 0) return <Text size="small">The same as the week before</Text>;
  return (
    <Row gap={4}>
      <Icon name={cents > 0 ? 'arrow-up' : 'arrow-down'} size={15} />
      <Text size="small">
        {formatMoney(Math.abs(cents))} {cents > 0 ? 'more' : 'less'} than the week before
      </Text>
    </Row>
  );
}

export function WeekSummary() {
  const [weeksAgo, setWeeksAgo] = useState(1);
  const week = useDeferredFigures(weekSummary, weeksAgo);
  const { range, totalCents, keptOutCents, changeCents, top, hasEarlier } = week;
  const isNewcomer = weeksAgo === 1 && !hasEarlier && totalCents === 0 && !top;

  return (
    <Card role="group" aria-label="Weekly summary" color="aqua" gap={2}>
      <Text role="heading" aria-level={2} size="caption">
        {weeksAgo === 1 ? 'Last week' : `${weeksAgo} weeks ago`} · {describeRange(range)}
      </Text>
      {isNewcomer ? (
        <Text bold>Nothing logged. A new summary comes each Monday.</Text>
      ) : (
        <Stack gap={2}>
          <Row wrap spread gap={0} style={{ marginVertical: -4, marginRight: -10 }}>
            <Text amount size="figure">
              {formatMoney(totalCents)}
            </Text>
            <Row gap={0}>
              <IconButton
                icon="chevron-back"
                label="Earlier week"
                disabled={!hasEarlier}
                onPress={() => setWeeksAgo(weeksAgo + 1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Later week"
                disabled={weeksAgo === 1}
                onPress={() => setWeeksAgo(weeksAgo - 1)}
              />
            </Row>
          </Row>
          <Change cents={changeCents} />
          {top && (
            <Text size="small">
              Top category: {capitalize(top.category)}, {formatMoney(top.cents)}
            </Text>
          )}
          {keptOutCents > 0 && (
            <Text size="small">Includes {formatMoney(keptOutCents)} kept out of the limit</Text>
          )}
        </Stack>
      )}
    </Card>
  );
}
