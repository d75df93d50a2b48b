import { formatMoney, formatShortMoney } from '@quarterjar/rules/money';
import { linkedBalance } from '@quarterjar/rules/term/cash';
import { toMoneyFields } from '@quarterjar/rules/term/form';
import { putTowardGoals } from '@quarterjar/rules/term/reserves';
import { TextButton } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { DollarsField } from '../../components/Field';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFigures } from '../../hooks/data';
import { useTermForm } from '../../hooks/term';
import { useToday } from '../../hooks/today';
import { IncomeFields } from './IncomeFields';

function MoneyFields({ form, running }) {
  const linked = useFigures(linkedBalance);
  const savedCents = useFigures(putTowardGoals);
  return (
    <Section title="Money on hand today">
      <Row align="flex-start">
        <DollarsField
          grow
          form={form}
          name="cash_cents"
          label="Cash and checking"
          selectTextOnFocus
        />
        <DollarsField grow form={form} name="debt_cents" label="Card debt" selectTextOnFocus />
      </Row>
      {linked && (
        <Chips>
          <Chip
            icon="business"
            title="Use bank balances:"
            amount={formatMoney(linked.onHandCents)}
            onPress={() => form.fill(toMoneyFields(linked))}
          />
        </Chips>
      )}
      <Text size="caption" color="muted">
        {running && savedCents > 0
          ? `Include the ${formatShortMoney(savedCents)} you put toward goals this term. It stays reserved.`
          : 'Leave out savings that you don’t plan to touch.'}
      </Text>
    </Section>
  );
}

/** Corrects the term of a running `runway`, or plans a new one. */
export function TermSheet({ runway, close }) {
  const { form, remove } = useTermForm(runway, close);
  return (
    <FormSheet title={runway ? 'Edit term' : 'Plan your term'} form={form}>
      <DateField form={form} name="ends_on" label="Last day of the term" min={useToday()} />
      <MoneyFields form={form} running={Boolean(runway)} />
      <IncomeFields form={form} />
      {runway && <TextButton title="Stop planning this term" color="red" onPress={remove} />}
    </FormSheet>
  );
}
