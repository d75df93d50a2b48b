import { Tag } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useRecords } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { LinkedBanks } from '../banks/LinkedBanks';

export function BanksRow() {
  const banks = useRecords('bank_items');
  return (
    <ListRow
      icon="business-outline"
      title="Linked banks"
      detail={banks.map((bank) => bank.institution_name).join(', ') || 'None yet'}
      lines={1}
      onPress={() => openModal(LinkedBanks)}
    >
      {banks.some(({ status }) => status !== 'active') && (
        <Tag title="Needs you to sign in" color="amberText" />
      )}
    </ListRow>
  );
}
