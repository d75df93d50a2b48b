import { describeDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/today';

/** The parts of a bank row that cannot be edited. */
export function BankFacts({
  transaction: { merchant, amount_cents: cents, currency, date, pending, items },
}) {
  const facts = [
    describeDay(date, useToday()),
    cents < 0 && 'Money in',
    pending ? 'Pending at your bank' : 'From your bank',
  ];
  return (
    <Card color="field" gap={2}>
      <Text amount size="figure">
        {formatMoney(Math.abs(cents), currency)}
      </Text>
      <Text bold>{merchant}</Text>
      <Text size="caption" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {items.map(({ id, name, qty, price_cents: priceCents }) => (
        <Row key={id} spread style={{ marginTop: 4 }}>
          <Text size="small">{qty > 1 ? `${qty} × ${name}` : name}</Text>
          <Text amount size="small">
            {priceCents !== 0 && formatMoney(priceCents)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
