/** The paychecks and aid that are still to come this term. */
import { addDays } from '@quarterjar/rules/days';
import { useFieldArray, useWatch } from 'react-hook-form';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { DollarsField, Field, FieldError } from '../../components/Field';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/today';

function Income({ form, index, isLast, onAdd, onRemove }) {
  const today = useToday();
  const path = `expected.${index}`;
  const [entry, endsOn] = useWatch({ control: form.control, name: [path, 'ends_on'] });
  const nextPayday = entry?.date && addDays(entry.date, 14);

  return (
    <Card role="group" aria-label={`Income ${index + 1}`} style={{ padding: 12, paddingBottom: 0 }}>
      <Field form={form} name={`${path}.name`} label="Name" placeholder="Paycheck, financial aid" />
      <Row align="flex-start">
        <DollarsField grow form={form} name={`${path}.amount_cents`} label="Amount" />
        <DateField grow form={form} name={`${path}.date`} label="Arrives" min={today} />
      </Row>
      <Row spread wrap style={{ marginTop: -6 }}>
        <TextButton
          title="Remove"
          color="red"
          label={`Remove income ${index + 1}`}
          onPress={onRemove}
        />
        {isLast && nextPayday && nextPayday <= endsOn && (
          <TextButton
            title="Repeat in 2 weeks"
            onPress={() => onAdd({ ...entry, date: nextPayday }, { shouldFocus: false })}
          />
        )}
      </Row>
    </Card>
  );
}

export function IncomeFields({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'expected' });
  return (
    <Section
      title="Income to come"
      action="+ Add income"
      onAction={() => append({ name: '', amount_cents: '', date: null })}
    >
      {fields.length === 0 && (
        <Text size="caption" color="muted">
          A paycheck, an aid payout or money from home that you can count on this term.
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <Income
          key={id}
          form={form}
          index={index}
          isLast={index === fields.length - 1}
          onAdd={append}
          onRemove={() => remove(index)}
        />
      ))}
      <FieldError error={form.formState.errors.expected?.root?.message} />
    </Section>
  );
}
