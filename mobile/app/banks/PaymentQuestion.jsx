/** Money sent to a person is often rent or dinner. One tap counts it, and remembers the payee. */
import { describeDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';
import { personOf } from '@quarterjar/rules/peer-payments';
import { capitalize } from '@quarterjar/rules/text';
import { Card } from '../../components/Card';
import { Chip, Chips } from '../../components/Chip';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useAlwaysFile } from '../../hooks/banks';
import { useColors } from '../../hooks/theme';
import { useToday } from '../../hooks/today';
import { toastSuccess } from '../../stores/toast';
import { editTransaction } from '../transactions/editor/Editor';

const LIKELY = { food: 'Food', housing: 'Rent', groceries: 'Groceries' };

export function PaymentQuestion({ payment }) {
  const tints = useColors().category;
  const alwaysFile = useAlwaysFile();
  const person = personOf(payment.merchant);

  async function answer(category) {
    await alwaysFile(payment, category);
    toastSuccess(`${person ? `Payments to ${person} go` : 'Filed'} under ${capitalize(category)}`);
  }

  return (
    <Card gap={6} style={{ paddingBottom: 12 }}>
      <Stack gap={0}>
        <Row spread>
          <Text bold>What was this for?</Text>
          <Text amount bold>
            {formatMoney(payment.amount_cents, payment.currency)}
          </Text>
        </Row>
        <Text size="caption" color="muted">
          {payment.merchant} · {describeDay(payment.date, useToday())}
        </Text>
      </Stack>
      <Chips>
        {Object.entries(LIKELY).map(([category, title]) => (
          <Chip
            key={category}
            title={title}
            icon={CATEGORY_ICONS[category]}
            tint={tints[category]}
            onPress={() => answer(category)}
          />
        ))}
        <Chip title="Not spending" onPress={() => answer('transfer')} />
        <Chip title="More" label="More categories" onPress={() => editTransaction(payment)} />
      </Chips>
    </Card>
  );
}
