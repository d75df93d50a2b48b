import { isSpendingCategory } from '@quarterjar/rules/categories';
import { useWatch } from 'react-hook-form';
import { Chip, Chips } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/data';
import { useEditedAmount } from '../../hooks/editedAmount';
import { useKeepOutDraft, usePaysKeptOutBill } from '../../hooks/keepOut';
import { useColors } from '../../hooks/theme';

/** The editor's choice: on any saved purchase, and on a new one that is a large part of the limit. */
export function KeepOutOption({ editor }) {
  const tint = useColors().category.housing;
  const isLarge = useEditedAmount(editor).cents * 3 >= useProfile().weekly_limit_cents;
  const category = useWatch({ control: editor.form.control, name: 'category' });
  const paysBill = usePaysKeptOutBill(editor.transaction);
  const { keptOut, toggle } = useKeepOutDraft(editor);

  if (!keptOut && !(isSpendingCategory(category) && (editor.transaction || isLarge))) return null;
  if (paysBill) {
    return (
      <Text size="caption" color="muted">
        This pays a bill that you keep out of the weekly limit.
      </Text>
    );
  }
  return (
    <Chips>
      <Chip
        role="checkbox"
        aria-checked={keptOut}
        selected={keptOut}
        icon={keptOut ? 'checkmark' : 'remove-circle-outline'}
        tint={tint}
        title="Keep out of weekly limit"
        onPress={toggle}
      />
    </Chips>
  );
}
