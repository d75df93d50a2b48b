import { formatDay } from '@quarterjar/rules/days';
import { plainDollars } from '@quarterjar/rules/money';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Row } from '../../components/Layout';
import { FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useBillForm } from '../../hooks/bills';
import { useToday } from '../../hooks/today';
import { swapModal } from '../../stores/modals';
import { Editor } from '../transactions/editor/Editor';
import { BillFields } from './BillFields';
import { describeRise } from './wording';

function Payments({ standing: { bill, dueOn, dueCents, lastPaidOn }, disabled, onSkip }) {
  const today = useToday();
  const { merchant, category } = bill;
  const draft = { merchant, category, amount_cents: dueCents, date: dueOn < today ? dueOn : today };
  return (
    <>
      {lastPaidOn && (
        <Text size="caption" color="muted">
          Last paid on {formatDay(lastPaidOn)}
        </Text>
      )}
      <Row wrap>
        <Button
          small
          grow
          variant="quiet"
          title="Log payment"
          disabled={disabled}
          onPress={() => swapModal(Editor, { draft })}
        />
        <Button
          small
          grow
          variant="quiet"
          title={`Skip ${formatDay(dueOn)}`}
          disabled={disabled}
          onPress={onSkip}
        />
      </Row>
    </>
  );
}

/** Edits the bill of a `standing`, or adds one. */
export function BillSheet({ standing, close }) {
  const { form, skip } = useBillForm(standing, close);
  const { bill, priceRise } = standing ?? {};
  return (
    <FormSheet title={bill ? 'Edit bill' : 'New bill'} form={form}>
      {bill && <Payments standing={standing} disabled={form.dirty} onSkip={skip} />}
      {priceRise?.toCents > bill?.amount_cents && (
        <Banner
          message={`The price ${describeRise(priceRise)}.`}
          action="Use it"
          onAction={() => form.fill({ amount_cents: plainDollars(priceRise.toCents) })}
        />
      )}
      <BillFields form={form} autoFocus={!bill} />
      {bill && (
        <DeleteButton
          kind="bills"
          id={bill.id}
          noun="bill"
          label={bill.merchant}
          onDeleted={close}
        />
      )}
    </FormSheet>
  );
}
