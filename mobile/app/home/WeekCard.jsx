/** The ring, and what it means for the rest of the week. */
import { formatShortMoney as money } from '@quarterjar/rules/money';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { LEVEL_COLORS, Ring } from '../../components/Progress';
import { Text } from '../../components/Text';

/** The page padding, card padding and column gap, in total. */
const HORIZONTAL_SPACING = 80;

const getRingSize = (screenWidth) => (screenWidth < 360 ? 108 : 128);

/** Sets an amount as large as a width allows, since amounts never truncate. */
const fitting = (text, width) => ({
  fontSize: Math.min(28, Math.floor((1.65 * width) / text.length)),
});

function Pace({ leftCents, safePerDayCents, daysLeft }) {
  if (leftCents <= 0) return <Text size="small">A fresh week starts Monday.</Text>;
  return (
    <Text size="small">
      <Text bold size="small">
        {money(safePerDayCents)}
        {daysLeft > 1 && ' a day'}
      </Text>
      {daysLeft > 1 ? ' is safe' : ' is safe today'}
    </Text>
  );
}

export function WeekCard({ week }) {
  const { spentCents, limitCents, leftCents, pendingCents, keptOutCents, level } = week;
  const { width } = useWindowDimensions();
  const ringSize = getRingSize(width);
  const spent = money(spentCents);
  const standing = leftCents < 0 ? `${money(-leftCents)} over` : `${money(leftCents)} left`;

  return (
    <Card color="aqua">
      <Row wrap gap={16} style={{ justifyContent: 'center' }}>
        <Ring
          size={ringSize}
          label={`${spent} of ${money(limitCents)} spent this week`}
          color={LEVEL_COLORS[level]}
          fraction={spentCents / limitCents}
          faintFraction={pendingCents / limitCents}
        >
          <Text
            amount
            size="title"
            allowFontScaling={false}
            style={fitting(spent, ringSize * 0.66)}
          >
            {spent}
          </Text>
          <Text amount size="caption" maxFontSizeMultiplier={1.2}>
            of {money(limitCents)}
          </Text>
        </Ring>
        <Stack gap={2} style={{ flexGrow: 1, flexBasis: 110 }}>
          <Text size="title" style={fitting(standing, width - ringSize - HORIZONTAL_SPACING)}>
            {standing}
          </Text>
          <Pace {...week} />
          {pendingCents > 0 && <Text size="small">{money(pendingCents)} still pending</Text>}
          {keptOutCents > 0 && (
            <Text size="small">{money(keptOutCents)} kept out of the limit</Text>
          )}
        </Stack>
      </Row>
      {leftCents >= 0 && pendingCents > leftCents && (
        <Text bold size="small">
          Pending charges will put you {money(pendingCents - leftCents)} over the limit.
        </Text>
      )}
    </Card>
  );
}
