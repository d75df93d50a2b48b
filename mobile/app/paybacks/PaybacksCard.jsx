import { formatMoney } from '@quarterjar/rules/money';
import { owedToYou } from '@quarterjar/rules/paybacks';
import { countOf } from '@quarterjar/rules/text';
import { ListRow } from '../../components/ListRow';
import { useDeferredFigures } from '../../hooks/data';
import { useColors } from '../../hooks/theme';
import { openModal } from '../../stores/modals';
import { OwedScreen } from './OwedScreen';

/** The way from the Budgets tab to what friends owe. */
export function PaybacksCard() {
  const { friends, owedCents } = useDeferredFigures(owedToYou);
  const from = friends.length === 1 ? friends[0].name : countOf(friends.length, 'friend');
  return (
    <ListRow
      icon="people"
      tint={useColors().category.transportation}
      title="Owed to you"
      detail={
        owedCents > 0 ? `${formatMoney(owedCents)} from ${from}` : 'Split purchases with friends'
      }
      onPress={() => openModal(OwedScreen)}
    />
  );
}
