/** The ways to log a purchase, and the student's usual ones. */
import { formatShortMoney } from '@quarterjar/rules/money';
import { usualPurchases } from '@quarterjar/rules/usuals';
import { Chip, Chips } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useFigures, useOnline, useProfile } from '../../hooks/data';
import { useColors } from '../../hooks/theme';
import { swapModal } from '../../stores/modals';
import { ReceiptScan } from '../capture/ReceiptScan';
import { VoiceCapture } from '../capture/VoiceCapture';
import { Editor } from './editor/Editor';

function Usuals() {
  const usuals = useFigures(usualPurchases);
  if (usuals.length === 0) return null;
  return (
    <Section title="Your usuals">
      <Chips>
        {usuals.map(({ id, merchant, amount_cents, category }) => (
          <Chip
            key={id}
            title={merchant}
            amount={formatShortMoney(amount_cents)}
            onPress={() => swapModal(Editor, { draft: { merchant, amount_cents, category } })}
          />
        ))}
      </Chips>
    </Section>
  );
}

export function AddSheet() {
  const { features } = useProfile();
  const { category: tints } = useColors();
  const offlineNote = useOnline() ? null : 'Needs a connection';

  return (
    <Sheet title="Add a purchase">
      {features.voice && (
        <ListRow
          icon="mic"
          tint={tints.drink}
          title="Speak"
          detail={offlineNote ?? '“Boba at Sharetea, six fifty”'}
          onPress={() => swapModal(VoiceCapture)}
        />
      )}
      {features.receipt && (
        <ListRow
          icon="scan"
          tint={tints.transportation}
          title="Scan receipt"
          detail={offlineNote ?? 'Get every item from a photo'}
          onPress={() => swapModal(ReceiptScan)}
        />
      )}
      <ListRow
        icon="create"
        tint={tints.groceries}
        title="Manual"
        detail="Works offline too"
        onPress={() => swapModal(Editor)}
      />
      <Usuals />
    </Sheet>
  );
}
