/** Who owes the student what, and the payments that may settle it. */
import { formatMoney } from '@quarterjar/rules/money';
import { suggestedPaybacks } from '@quarterjar/rules/payback-suggestions';
import { friendsIn, totalOwed } from '@quarterjar/rules/paybacks';
import { countOf } from '@quarterjar/rules/text';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFigures } from '../../hooks/data';
import { useColors } from '../../hooks/theme';
import { openModal } from '../../stores/modals';
import { FriendSheet } from './FriendSheet';
import { SuggestionCard } from './PaybackSuggestion';

const PASTELS = ['transportation', 'drink', 'groceries', 'food', 'entertainment'];

function FriendRow({ friend: { key, name, debts, owedCents }, tint }) {
  const places = debts.filter((debt) => debt.owedCents > 0).map((debt) => debt.purchase.merchant);
  const amount = (
    <Text amount bold>
      {formatMoney(owedCents)}
    </Text>
  );
  return (
    <ListRow
      icon={owedCents > 0 ? 'person' : 'checkmark'}
      tint={tint}
      title={name}
      detail={[...new Set(places)].join(', ')}
      lines={1}
      trailing={owedCents > 0 ? amount : null}
      onPress={() => openModal(FriendSheet, { friendKey: key, name })}
    />
  );
}

function Balances({ friends }) {
  const tints = useColors().category;
  const suggestions = useFigures(suggestedPaybacks);
  const owing = friends.filter((friend) => friend.owedCents > 0);
  const settled = friends.slice(owing.length);

  return (
    <>
      <Card color="aqua" gap={0}>
        <Text size="figure">
          {owing.length > 0 ? formatMoney(totalOwed(owing)) : 'All settled'}
        </Text>
        <Text size="small">
          {owing.length > 0
            ? `still to come from ${countOf(owing.length, 'friend')}`
            : 'Nobody owes you anything.'}
        </Text>
      </Card>
      {suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.row.id} suggestion={suggestion} />
      ))}
      {owing.map((friend, index) => (
        <FriendRow key={friend.key} friend={friend} tint={tints[PASTELS[index % PASTELS.length]]} />
      ))}
      {settled.length > 0 && (
        <Section title="Settled">
          {settled.map((friend) => (
            <FriendRow key={friend.key} friend={friend} />
          ))}
        </Section>
      )}
    </>
  );
}

export function OwedScreen() {
  const friends = useFigures(friendsIn);
  return (
    <Sheet full title="Owed to you">
      {friends.length > 0 ? (
        <Balances friends={friends} />
      ) : (
        <EmptyState
          icon="people"
          title="Paid for the table?"
          message="Open any purchase and tap Split with friends. Only your share counts, and your friends don’t need the app."
        />
      )}
    </Sheet>
  );
}
