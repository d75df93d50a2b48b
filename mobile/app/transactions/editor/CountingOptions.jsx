import { Chips } from '../../../components/Chip';
import { useColors } from '../../../hooks/theme';
import { KeepOutOption } from '../../bills/KeepOutOption';
import { MealPlanOption } from '../../meal-plan/MealPlanOption';
import { SplitOption } from '../../paybacks/SplitOption';

/** The choices that change how a transaction counts, side by side under a rule. */
export const CountingOptions = ({ editor }) => (
  <Chips style={{ rowGap: 0, paddingTop: 8, borderTopWidth: 1, borderColor: useColors().line }}>
    <SplitOption editor={editor} />
    <MealPlanOption editor={editor} />
    <KeepOutOption editor={editor} />
  </Chips>
);
