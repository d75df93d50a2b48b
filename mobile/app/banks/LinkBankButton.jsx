import { Button } from '../../components/Button';
import { useRecords } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { LinkScreen } from './LinkScreen';

/** Onboarding's button. Link can finish while the app is closed, which leaves only Continue. */
export function LinkBankButton({ onLinked }) {
  const [bank] = useRecords('bank_items');
  return bank ? (
    <Button variant="welcome" title={`Continue with ${bank.institution_name}`} onPress={onLinked} />
  ) : (
    <Button
      variant="welcome"
      title="Link bank"
      onPress={() => openModal(LinkScreen, { onLinked })}
    />
  );
}
