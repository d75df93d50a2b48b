/** The editor's part: split money spent, or name the friends whom money received is from. */
import { formatMoney, sumCents } from '@quarterjar/rules/money';
import { countOf } from '@quarterjar/rules/text';
import { Chip, Chips } from '../../components/Chip';
import { Labelled } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { useEditedAmount } from '../../hooks/editedAmount';
import { usePayersDraft } from '../../hooks/paybacks';
import { useSplitDraft } from '../../hooks/split';
import { openModal } from '../../stores/modals';
import { SplitSheet } from './SplitSheet';

function titleOf(shares) {
  if (shares.length > 2) return `Split with ${countOf(shares.length, 'friend')}`;
  return `Split with ${shares.map((share) => share.friend).join(' and ')}`;
}

function SplitRow({ form, totalCents, draft: { shares, debts, change } }) {
  const ownCents = totalCents - sumCents(debts, (debt) => debt.shareCents);
  const open = () =>
    totalCents > 0
      ? openModal(SplitSheet, { totalCents, shares, debts, onChange: change })
      : form.trigger('amount_cents', { shouldFocus: true });

  if (shares.length === 0) {
    return (
      <Chips>
        <Chip icon="people" title="Split with friends" onPress={open} />
      </Chips>
    );
  }
  return (
    <ListRow
      icon="people"
      lines={1}
      title={titleOf(shares)}
      detail={`Your share is ${formatMoney(ownCents)}`}
      onPress={open}
    />
  );
}

const Payers = ({ draft: { friends, chosen, toggle } }) => (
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
