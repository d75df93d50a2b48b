/** One friend's debts, and the way to settle them by hand. */
import { formatMoney } from '@quarterjar/rules/money';
import { friendsIn } from '@quarterjar/rules/paybacks';
import { useState } from 'react';
import { Button, TextButton } from '../../components/Button';
import { DollarsField } from '../../components/Field';
import { FormSheet, Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFigures } from '../../hooks/data';
import { usePaymentForm } from '../../hooks/paybacks';
import { openModal } from '../../stores/modals';
import { DebtCard } from './DebtCard';

const SETTLED_AT_A_TIME = 5;

function PaymentSheet({ friend, close }) {
  const form = usePaymentForm(friend, close);
  return (
    <FormSheet title={`${friend.name} paid you`} form={form}>
      <DollarsField
        big
        selectTextOnFocus
        form={form}
        name="cents"
        label="Amount"
        onSubmitEditing={form.submit}
      />
      <Text size="caption" color="muted">
        For cash, or any payment that your bank won’t show. Part of the{' '}
        {formatMoney(friend.owedCents)} is fine.
      </Text>
    </FormSheet>
  );
}

export function FriendSheet({ friendKey, name }) {
  const friend = useFigures(friendsIn).find(({ key }) => key === friendKey);
  const [settledShown, setSettledShown] = useState(SETTLED_AT_A_TIME);
  // Another phone may remove their last split while this is open.
  const { debts, owedCents } = friend ?? { debts: [], owedCents: 0 };
  const open = debts.filter((debt) => debt.owedCents > 0);
  const settled = debts.filter((debt) => debt.owedCents === 0).reverse();

  return (
    <Sheet
      full
      title={name}
      footer={
        owedCents > 0 && (
          <Button title="Record a payment" onPress={() => openModal(PaymentSheet, { friend })} />
        )
      }
    >
      <Text color="muted">
        {owedCents > 0 ? `Owes you ${formatMoney(owedCents)}` : 'Owes you nothing'}
      </Text>
      {[...open, ...settled.slice(0, settledShown)].map((debt) => (
        <DebtCard key={debt.id} debt={debt} />
      ))}
      {settled.length > settledShown && (
        <TextButton
          title="Show earlier"
          onPress={() => setSettledShown(settledShown + SETTLED_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
}
