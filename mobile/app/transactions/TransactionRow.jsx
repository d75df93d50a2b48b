import { formatMoney } from '@quarterjar/rules/money';
import { capitalize } from '@quarterjar/rules/text';
import { memo } from 'react';
import { Chips, Tag } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useColors } from '../../hooks/theme';
import { CountingTags } from './CountingTags';

function TransactionRowView({ transaction, onPress }) {
  const { merchant, category, source, amount_cents: cents, currency, upload } = transaction;
  const tint = useColors().category[category];
  const moneyIn = cents < 0;

  return (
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
        {transaction.duplicate_of && <Tag title="Possible duplicate" />}
        <CountingTags transaction={transaction} />
      </Chips>
    </ListRow>
  );
}

/** One transaction in a list. `onPress` is given the transaction. */
export const TransactionRow = memo(TransactionRowView);
