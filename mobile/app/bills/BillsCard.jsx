import { countOf } from '@quarterjar/rules/text';
import { Tag } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useBills, useFoundBills } from '../../hooks/bills';
import { useColors } from '../../hooks/theme';
import { useToday } from '../../hooks/today';
import { openModal } from '../../stores/modals';
import { BillsScreen } from './BillsScreen';
import { describeDue } from './wording';

/** The way to the bills, with the one that is due next. */
export function BillsCard() {
  const today = useToday();
  const [next] = useBills().standings;
  const { found } = useFoundBills();
  return (
    <ListRow
      icon="calendar"
      tint={useColors().category.housing}
      title="Bills & subscriptions"
      detail={
        next
          ? `${next.bill.merchant} ${describeDue(next.dueOn, today)}`
          : 'Know what is due, and when'
      }
      onPress={() => openModal(BillsScreen)}
    >
      {found.length > 0 && <Tag title={`${countOf(found.length, 'new one')} found`} />}
    </ListRow>
  );
}
