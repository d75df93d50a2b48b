import { Chips } from '../../../components/Chip';
import { useEditedAmount } from '../../../hooks/editedAmount';
import { useColors } from '../../../hooks/theme';
import { KeepOutOption } from '../../bills/KeepOutOption';
import { MealPlanOption } from '../../meal-plan/MealPlanOption';
import { SplitOption } from '../../paybacks/SplitOption';

/** The choices that change how a transaction counts, side by side under a rule. */
export function CountingOptions({ editor }) {
  const rule = { paddingTop: 8, borderTopWidth: 1, borderColor: useColors().line };
  return (
    <Chips style={[{ rowGap: 0 }, useEditedAmount(editor).spent && rule]}>
      <SplitOption editor={editor} />
      <MealPlanOption editor={editor} />
      <KeepOutOption editor={editor} />
    </Chips>
  );
}
