import { describeAccount } from '@quarterjar/rules/bank-notices';
import { describeDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../hooks/data';
import { useToday } from '../../../hooks/today';

/** The parts of a bank row that cannot be edited. */
export function BankFacts({ transaction }) {
  const { merchant, amount_cents: cents, currency, date, pending, items } = transaction;
  const account = useRecords('bank_items')
    .flatMap((bank) => bank.accounts)
    .find(({ id }) => id === transaction.account_id);
  const facts = [
    describeDay(date, useToday()),
    cents < 0 && 'Money in',
    pending && 'Pending',
    account ? describeAccount(account) : 'From your bank',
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
