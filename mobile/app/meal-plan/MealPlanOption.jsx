import { Chip, Chips } from '../../components/Chip';
import { Stack } from '../../components/Layout';
import { Segmented } from '../../components/Segmented';
import { useEditedAmount } from '../../hooks/editedAmount';
import { useChargeDraft } from '../../hooks/mealPlan';
import { useColors } from '../../hooks/theme';
import { unitOption } from './wording';

/** The editor's choice, for a student who has a meal plan. */
export function MealPlanOption({ editor }) {
  const tint = useColors().category.food;
  const { spent } = useEditedAmount(editor);
  const { unit, charge, units, choose } = useChargeDraft(editor);
  if (!charge && !(spent && units.length > 0)) return null;

  return (
    <>
      <Chips>
        <Chip
          role="checkbox"
          aria-checked={Boolean(unit)}
          selected={Boolean(unit)}
          icon={unit ? 'checkmark' : 'restaurant'}
          tint={tint}
          title="Paid with meal plan"
          onPress={() => choose(unit ? undefined : (charge?.unit ?? units[0]))}
        />
      </Chips>
      {unit && units.length > 1 && (
        <Stack style={{ width: '100%', marginVertical: 4 }}>
          <Segmented
            label="Which plan"
            options={units.map(unitOption)}
            value={unit}
            onChange={choose}
          />
        </Stack>
      )}
    </>
  );
}
