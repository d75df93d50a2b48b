import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { useOnline, useRecords } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { BankCard } from './BankCard';
import { LinkScreen } from './LinkScreen';
import { MerchantRules } from './MerchantRules';

export function LinkedBanks() {
  const banks = useRecords('bank_items');
  const online = useOnline();
  const addButton = (
    <Button
      title={banks.length > 0 ? 'Link another bank' : 'Link bank'}
      disabled={!online}
      onPress={() => openModal(LinkScreen)}
    />
  );

  return (
    <Sheet full title="Linked banks" footer={addButton}>
      {!online && (
        <Banner
          tone="info"
          icon="cloud-offline"
          message="You’re offline. Linking and unlinking need a connection."
        />
      )}
      {banks.length === 0 && (
        <EmptyState
          icon="business"
          title="No bank linked"
          message="Link one and card purchases log themselves. You sign in through Plaid, so we never see your password."
        />
      )}
      {banks.map((bank) => (
        <BankCard key={bank.id} bank={bank} />
      ))}
      <MerchantRules />
    </Sheet>
  );
}
