/** Home's daily check-in: one tap for a mood, then room for a note. */
import { formatShortMoney } from '@quarterjar/rules/money';
import { countOf } from '@quarterjar/rules/text';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCheckIn } from '../../hooks/checkIn';
import { openModal } from '../../stores/modals';
import { CheckInSheet } from './CheckInSheet';
import { MOODS } from './moods';

function describeSpending(cents) {
  if (cents === 0) return 'Nothing spent today';
  return `${formatShortMoney(Math.abs(cents))} ${cents > 0 ? 'spent' : 'came back'} today`;
}

const Streak = ({ days }) => (
  <Row accessible role="img" aria-label={`${days}-day streak`} gap={3}>
    <Icon name="flame" color="amber" size={16} />
    <Text amount size="small" color="muted">
      {countOf(days, 'day')}
    </Text>
  </Row>
);

export function CheckInCard() {
  const { checkIn, streak, spentCents, answer } = useCheckIn();
  const mood = MOODS.find(({ value }) => value === checkIn?.mood);

  return (
    <Card color="cream">
      <Stack gap={2}>
        <Row spread align="flex-start">
          <Text role="heading" aria-level={2} bold>
            {mood?.summary ?? 'How did money feel today?'}
          </Text>
          {streak > 0 && <Streak days={streak} />}
        </Row>
        <Row spread>
          <Text size="caption" color="muted">
            {describeSpending(spentCents)}
          </Text>
          {checkIn && (
            <TextButton
              title={checkIn.note ? 'Edit check-in' : 'Add a note'}
              style={{ marginVertical: -11 }}
              onPress={() => openModal(CheckInSheet, { checkIn })}
            />
          )}
        </Row>
      </Stack>
      {checkIn?.note && (
        <Text size="small" lines={3}>
          {checkIn.note}
        </Text>
      )}
      {!checkIn && (
        <Row wrap>
          {MOODS.map(({ value, title }) => (
            <Button
              key={value}
              small
              grow
              variant="raised"
              title={title}
              onPress={() => answer(value)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
