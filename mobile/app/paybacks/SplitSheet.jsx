/** Names the friends on a purchase and what each owes. The editor saves the result. */
import { formatMoney } from '@quarterjar/rules/money';
import { MAX_FRIENDS } from '@quarterjar/rules/schemas/paybacks';
import { Banner } from '../../components/Banner';
import { IconButton, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, Chips } from '../../components/Chip';
import { DOLLARS_INPUT, FieldError, Input, useFormInput } from '../../components/Field';
import { Row, Stack } from '../../components/Layout';
import { Segmented } from '../../components/Segmented';
import { FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSplitForm } from '../../hooks/split';
import { confirm } from '../../stores/modals';

const METHODS = [
  { value: 'evenly', title: 'Evenly' },
  { value: 'amounts', title: 'By amount' },
];

const REMOVING = {
  title: 'Remove this split?',
  message: 'What your friends paid back on it is forgotten too.',
  action: 'Remove',
  destructive: true,
};

function ShareRow({ split: { form, method, friendCents, rows, removeRow }, index }) {
  const [name, nameError] = useFormInput(form, `shares.${index}.friend`);
  const [amount, amountError] = useFormInput(form, `shares.${index}.amount_cents`);
  const friend = `friend ${index + 1}`;
  const byAmount = method === 'amounts';

  return (
    <Stack gap={4}>
      <Row>
        <Input
          label={`Name of ${friend}`}
          placeholder="Friend’s name"
          autoCapitalize="words"
          autoCorrect={false}
          style={{ flex: 3 }}
          {...name}
        />
        {byAmount ? (
          <Input label={`Share of ${friend}`} style={{ flex: 2 }} {...DOLLARS_INPUT} {...amount} />
        ) : (
          <Text amount bold>
            {formatMoney(friendCents[index] ?? 0)}
          </Text>
        )}
        {rows.length > 1 && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={`Remove ${friend}`}
            style={{ marginHorizontal: -8 }}
            onPress={() => removeRow(index)}
          />
        )}
      </Row>
      <FieldError error={nameError ?? (byAmount && amountError)} />
    </Stack>
  );
}

const OwnShare = ({ cents }) => (
  <Card color={cents < 0 ? 'blush' : 'aqua'} gap={0}>
    <Text size="title">
      {cents < 0 ? `${formatMoney(-cents)} too much` : `You pay ${formatMoney(cents)}`}
    </Text>
    <Text size="small">
      {cents < 0 ? 'Lower a share to fit the purchase.' : 'Only your share counts as spending.'}
    </Text>
  </Card>
);

export function SplitSheet({ totalCents, shares, debts, onChange, close }) {
  function finish(newShares) {
    onChange(newShares);
    close();
  }

  async function remove() {
    if (debts.every((debt) => debt.paybacks.length === 0) || (await confirm(REMOVING))) finish([]);
  }

  const split = useSplitForm({ totalCents, shares, debts, onSubmit: finish });
  const problem = split.form.formState.errors.method?.message;

  return (
    <FormSheet title={`Split ${formatMoney(totalCents)}`} form={split.form} action="Done">
      <OwnShare cents={split.ownCents} />
      <Segmented
        label="How to split"
        options={METHODS}
        value={split.method}
        onChange={split.setMethod}
      />
      <Text bold size="caption">
        Who owes you
      </Text>
      {split.rows.map((row, index) => (
        <ShareRow key={row.id} split={split} index={index} />
      ))}
      {problem && <Banner tone="error" message={problem} />}
      {split.rows.length < MAX_FRIENDS && (
        <Chips>
          {split.others.map(({ key, name }) => (
            <Chip
              key={key}
              icon="add"
              title={name}
              label={`Add ${name}`}
              onPress={() => split.addFriend(name)}
            />
          ))}
          <Chip icon="person-add-outline" title="Another friend" onPress={split.addRow} />
        </Chips>
      )}
      {shares.length > 0 && <TextButton title="Remove split" color="red" onPress={remove} />}
    </FormSheet>
  );
}
