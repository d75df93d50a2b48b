/** The meal plans on the Budgets tab, or the way to set one up. */
import { formatDay } from '@quarterjar/rules/days';
import { MEAL_PLAN_UNITS, mealPlanFigures } from '@quarterjar/rules/meal-plan';
import { TextButton } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useFigures } from '../../hooks/data';
import { useColors } from '../../hooks/theme';
import { openModal } from '../../stores/modals';
import { PaceCard } from './PaceCard';
import { PlanSheet } from './PlanSheet';
import { PLAN_NAMES } from './wording';

const Invitation = (props) => (
  <ListRow icon="restaurant" tint={useColors().category.food} {...props} />
);

function Plan({ figures }) {
  if (figures.status !== 'expired') return <PaceCard figures={figures} />;
  return (
    <Invitation
      title={`${PLAN_NAMES[figures.unit]} ended ${formatDay(figures.lastDay)}`}
      detail="Set up your next plan"
      onPress={() => openModal(PlanSheet, { figures })}
    />
  );
}

export function MealPlanCard() {
  const plans = useFigures(mealPlanFigures);
  const unused = MEAL_PLAN_UNITS.filter((unit) => !plans.some((plan) => plan.unit === unit));
  const add = () => openModal(PlanSheet, { figures: { unit: unused[0] }, units: unused });

  if (plans.length === 0)
    return (
      <Invitation title="Meal plan" detail="Pace your dining dollars or swipes" onPress={add} />
    );
  return (
    <>
      {plans.map((figures) => (
        <Plan key={figures.unit} figures={figures} />
      ))}
      {unused.length > 0 && (
        <TextButton title={`+ Add ${PLAN_NAMES[unused[0]].toLowerCase()}`} onPress={add} />
      )}
    </>
  );
}
