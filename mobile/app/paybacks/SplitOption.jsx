/** The editor's part: split money spent, or name the friends whom money received is from. */
import { formatMoney } from '@quarterjar/rules/money';
import { dividePurchase } from '@quarterjar/rules/splits';
import { countOf } from '@quarterjar/rules/text';
import { Chip, Chips } from '../../components/Chip';
import { Labelled } from '../../components/Field';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useEditedAmount } from '../../hooks/editedAmount';
import { usePayersDraft } from '../../hooks/paybacks';
import { useSplitDraft } from '../../hooks/split';
import { PlainError } from '../../services/api';
import { openModal } from '../../stores/modals';
import { SplitSheet } from './SplitSheet';

/** The editor lays its options side by side; these take a line of their own. */
const ownLine = { width: '100%', marginVertical: 4 };

function titleOf(shares) {
  if (shares.length > 2) return `Split with ${countOf(shares.length, 'friend')}`;
  return `Split with ${shares.map((share) => share.friend).join(' and ')}`;
}

function SplitRow({ form, totalCents, draft: { shares, debts, change } }) {
  const { ownCents } = dividePurchase(totalCents, shares);

  function open() {
    if (totalCents > 0)
      return openModal(SplitSheet, { totalCents, shares, debts, onChange: change });
    form.setFocus('amount_cents');
    throw new PlainError('Enter the amount first.');
  }

  if (shares.length === 0) {
    return (
      <Chips>
        <Chip icon="people" title="Split with friends" onPress={open} />
      </Chips>
    );
  }
  return (
    <Stack style={ownLine}>
      <ListRow
        icon="people"
        lines={1}
        title={titleOf(shares)}
        detail={`Your share is ${formatMoney(ownCents)}`}
        onPress={open}
      />
    </Stack>
  );
}

const Payers = ({ draft: { friends, chosen, toggle } }) => (
  <Stack style={ownLine}>
    <Labelled label="Is a friend paying you back?">
      <Chips>
        {friends.map(({ key, name, owedCents }) => (
          <Chip
            key={key}
            role="checkbox"
            aria-checked={chosen.includes(key)}
            selected={chosen.includes(key)}
            icon={chosen.includes(key) ? 'checkmark' : 'person-outline'}
            title={`${formatMoney(owedCents)} from ${name}`}
            onPress={() => toggle(key)}
          />
        ))}
      </Chips>
    </Labelled>
  </Stack>
);

export function SplitOption({ editor }) {
  const { cents, spent, received } = useEditedAmount(editor);
  const split = useSplitDraft(editor, cents);
  const payers = usePayersDraft(editor);

  return (
    <>
      {(spent || split.shares.length > 0) && (
        <SplitRow form={editor.form} totalCents={cents} draft={split} />
      )}
      {(received ? payers.friends : payers.chosen).length > 0 && <Payers draft={payers} />}
    </>
  );
}
