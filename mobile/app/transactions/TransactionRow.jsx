import { formatMoney } from '@quarterjar/rules/money';
import { capitalize } from '@quarterjar/rules/text';
import { memo } from 'react';
import { View } from 'react-native';
import { Chips, Tag } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from '../../constants/icons';
import { radius } from '../../constants/theme';
import { useColors } from '../../hooks/theme';
import { reviewDuplicate } from '../banks/DuplicatePair';
import { CountingTags } from './CountingTags';

const underDetail = { alignSelf: 'flex-start', marginLeft: 62, marginTop: -23 };

function TransactionRowView({ transaction, onPress }) {
  const { merchant, category, source, amount_cents: cents, currency, upload } = transaction;
  const tint = useColors().category[category];
  const moneyIn = cents < 0;

  const row = (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      tint={tint}
      title={merchant}
      detail={`${capitalize(category)} · ${capitalize(source)}`}
      lines={1}
      onPress={onPress && (() => onPress(transaction))}
      trailing={
        <Text amount bold color={moneyIn ? 'link' : 'ink'}>
          {moneyIn && '+'}
          {formatMoney(Math.abs(cents), currency)}
        </Text>
      }
    >
      <Chips>
        {upload === 'pending' && <Tag title="Pending upload" />}
        {upload === 'failed' && <Tag title="Not saved" color="red" />}
        {transaction.pending && <Tag title="Pending" />}
        {currency !== 'USD' && <Tag title="Not in totals" />}
        <CountingTags transaction={transaction} />
      </Chips>
    </ListRow>
  );
  if (!transaction.duplicate_of) return row;

  // The chip lies over the row's foot, since a screen reader cannot reach a button inside another.
  return (
    <View style={{ backgroundColor: tint.pastel, borderRadius: radius.row }}>
      {row}
      <Tap style={underDetail} onPress={() => reviewDuplicate(transaction)}>
        <Tag title="Possible duplicate" color="amberText" />
      </Tap>
    </View>
  );
}

/** One transaction in a list. `onPress` is given the transaction. */
export const TransactionRow = memo(TransactionRowView);
