/** A confirmed bill, and a found one with its two answers. */
import { yearlyCost } from '@quarterjar/rules/bills/figures';
import { priceRiseIn } from '@quarterjar/rules/bills/prices';
import { formatDay } from '@quarterjar/rules/days';
import { formatMoney, formatShortMoney } from '@quarterjar/rules/money';
import { capitalize } from '@quarterjar/rules/text';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useColors } from '../../hooks/theme';
import { useToday } from '../../hooks/today';
import { CADENCE_NAMES, describeDue, describeRise } from './wording';

const Line = ({ warns, children }) => (
  <Text size="caption" bold={warns} color={warns ? 'amberText' : 'muted'}>
    {children}
  </Text>
);

function BillCard({ bill, when, late, priceRise, onPress, children }) {
  const { pastel, strong } = useColors().category[bill.category];
  return (
    <Card color={pastel} style={{ padding: 12 }} onPress={onPress}>
      <Row gap={12} align="flex-start">
        <IconDisc name={CATEGORY_ICONS[bill.category]} color={strong} />
        <Stack grow gap={0}>
          <Row spread>
            <Text bold lines={1}>
              {bill.merchant}
            </Text>
            <Text bold amount>
              {formatMoney(bill.amount_cents)}
            </Text>
          </Row>
          <Line warns={late}>{when}</Line>
          <Line>
            {CADENCE_NAMES[bill.cadence]} · {formatShortMoney(yearlyCost(bill))} a year
            {bill.kept_out && ' · Kept\u00a0out'}
          </Line>
          {priceRise && <Line warns>{capitalize(describeRise(priceRise))}</Line>}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

export function BillRow({ standing: { bill, dueOn, dueCents, priceRise }, onPress }) {
  const today = useToday();
  const rest = dueCents < bill.amount_cents ? `${formatMoney(dueCents)} more ` : '';
  const when = capitalize(rest + describeDue(dueOn, today));
  return (
    <BillCard
      bill={bill}
      when={when}
      late={dueOn < today}
      priceRise={priceRise}
      onPress={onPress}
    />
  );
}

export function FoundBill({ bill, onConfirm, onDismiss }) {
  const { merchant, charges } = bill;
  const when = `${charges.length} charges, the last on ${formatDay(charges.at(-1).date)}`;
  return (
    <BillCard bill={bill} when={when} priceRise={priceRiseIn(charges)}>
      <Row wrap>
        <Button
          small
          grow
          variant="raised"
          title="Not a bill"
          label={`Not a bill: ${merchant}`}
          onPress={() => onDismiss(bill)}
        />
        <Button
          small
          grow
          title="Confirm"
          label={`Confirm ${merchant}`}
          onPress={() => onConfirm(bill)}
        />
      </Row>
    </BillCard>
  );
}
