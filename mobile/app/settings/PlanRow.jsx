import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePlan } from '../../hooks/plan';
import { openModal } from '../../stores/modals';

function PlanSheet() {
  const { plan, offers, error, busy, purchase, restore } = usePlan();
  return (
    <Sheet
      title="Plan"
      footer={
        <Button title="Restore purchases" variant="quiet" disabled={busy} onPress={restore} />
      }
    >
      <Text size="small" color="muted">
        Every plan has every feature.
      </Text>
      {plan && (
        <ListRow
          title={plan}
          detail="Your plan"
          trailing={<Icon name="checkmark-circle" color="leaf" size={24} />}
        />
      )}
      {offers.map((offer) => (
        <ListRow
          key={offer.plan}
          title={`Switch to ${offer.plan}`}
          detail={offer.price}
          disabled={busy}
          onPress={() => purchase(offer.plan)}
        />
      ))}
      <ErrorBanner error={error} />
    </Sheet>
  );
}

export function PlanRow() {
  const { plan } = usePlan();
  return (
    <ListRow
      icon="ribbon-outline"
      title="Plan"
      detail={plan}
      onPress={() => openModal(PlanSheet)}
    />
  );
}
