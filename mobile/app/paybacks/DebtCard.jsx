/** A friend's share of one purchase, with each payment and write-off against it. */
import { describeDay, formatDay } from '@quarterjar/rules/days';
import { newestFirst } from '@quarterjar/rules/lists';
import { formatMoney } from '@quarterjar/rules/money';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Bar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useDebtActions } from '../../hooks/paybacks';
import { useToday } from '../../hooks/today';

const HOW_SETTLED = { cash: 'paid', transfer: 'sent', write_off: 'written off' };

const Line = ({ text, action, onAction }) => (
  <Row style={!action && { paddingVertical: 8 }}>
    <Text grow size="caption" color="muted">
      {text}
    </Text>
    {action && (
      <TextButton
        title={action}
        label={`${action}: ${text}`}
        style={{ justifyContent: 'flex-end' }}
        onPress={onAction}
      />
    )}
  </Row>
);

export function DebtCard({ debt }) {
  const { purchase, paybacks, shareCents, owedCents, extraCents } = debt;
  const { undo, writeOff } = useDebtActions(debt);
  const open = owedCents > 0;

  return (
    <Card color={open ? 'mist' : 'field'} style={{ paddingBottom: 4 }}>
      <Row>
        <Text grow bold lines={1}>
          {purchase.merchant}
        </Text>
        <Text amount bold color={open ? 'ink' : 'link'}>
          {open ? `${formatMoney(owedCents)} left` : 'Settled'}
        </Text>
      </Row>
      <Stack gap={0}>
        <Bar fraction={open ? 1 - owedCents / shareCents : 1} color={open ? 'indigo' : 'leaf'} />
        <Line
          text={`${formatMoney(shareCents)} share · ${describeDay(purchase.date, useToday())}`}
          action={open && 'Write off'}
          onAction={writeOff}
        />
        {[...paybacks]
          .sort(newestFirst)
          .reverse()
          .map((payback) => (
            <Line
              key={payback.id}
              text={`${formatMoney(payback.amount_cents)} ${HOW_SETTLED[payback.kind]} on ${formatDay(payback.date)}`}
              action="Undo"
              onAction={() => undo(payback)}
            />
          ))}
        {extraCents > 0 && (
          <Line text={`That’s ${formatMoney(extraCents)} more than their share.`} />
        )}
      </Stack>
    </Card>
  );
}
