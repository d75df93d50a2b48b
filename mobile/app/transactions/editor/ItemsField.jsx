/** The line items, with a warning when they do not add up to the amount. */
import { itemsMismatch } from '@quarterjar/rules/entry-form';
import { formatMoney } from '@quarterjar/rules/money';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconButton, TextButton } from '../../../components/Button';
import { FieldError, Input, useFormInput } from '../../../components/Field';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';

// A discount needs a minus sign, which the decimal keypad lacks.
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

function Item({ form, index, qty, onRemove }) {
  const [name, nameError] = useFormInput(form, `items.${index}.name`);
  const [price, priceError] = useFormInput(form, `items.${index}.price_cents`);
  const isDiscount = price.value?.startsWith('-');
  const item = `item ${index + 1}`;
  return (
    <Stack gap={2}>
      <Row gap={0} style={{ marginRight: -12 }}>
        <Input
          {...name}
          label={`Name of ${item}`}
          placeholder="Item"
          prefix={qty > 1 ? `${qty} × ` : null}
          style={{ flex: 1, marginRight: 6 }}
        />
        <Input
          {...price}
          label={`Price of ${item}`}
          placeholder="0.00"
          prefix={isDiscount ? null : '$'}
          keyboardType={SIGNED_KEYPAD}
          style={{ width: 104 }}
        />
        <IconButton
          icon="close-circle"
          color="placeholder"
          label={`Remove ${item}`}
          onPress={onRemove}
        />
      </Row>
      <FieldError error={nameError ?? priceError} />
    </Stack>
  );
}

function MismatchWarning({ control }) {
  const [amount_cents, items] = useWatch({ control, name: ['amount_cents', 'items'] });
  const mismatch = itemsMismatch({ amount_cents, items });
  if (!mismatch) return null;

  const { totalCents, gapCents } = mismatch;
  const gap = `${formatMoney(Math.abs(gapCents))} ${gapCents > 0 ? 'more' : 'less'}`;
  return <Banner message={`Items add up to ${formatMoney(totalCents)}, ${gap} than the amount.`} />;
}

export function ItemsField({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  return (
    <Stack gap={6}>
      <Row spread style={{ marginVertical: -8 }}>
        <Text bold size="caption">
          Items
        </Text>
        <TextButton
          title="+ Add item"
          onPress={() => append({ name: '', price_cents: '', qty: 1 })}
        />
      </Row>
      {fields.map(({ id, qty }, index) => (
        <Item key={id} form={form} index={index} qty={qty} onRemove={() => remove(index)} />
      ))}
      <FieldError error={form.formState.errors.items?.root?.message} />
      <MismatchWarning control={form.control} />
    </Stack>
  );
}
