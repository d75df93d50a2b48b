/** Sets up or edits a meal plan. A new one offers a choice among `units`. */
import { eachDay, formatDay, weekdayOf, weekOf } from '@quarterjar/rules/days';
import { useWatch } from 'react-hook-form';
import { TextButton } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { Labelled } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { FormSheet } from '../../components/Sheet';
import { usePlanForm } from '../../hooks/mealPlan';
import { useToday } from '../../hooks/today';
import { PlanAmountField } from './BalanceSheet';
import { PLAN_NAMES, unitOption } from './wording';

const PERIODS = [
  { value: 'term', title: 'Lasts the term' },
  { value: 'week', title: 'Resets weekly' },
];

const ResetDay = ({ value, onChange }) => (
  <Labelled label="Resets on">
    <Chips role="radiogroup" aria-label="Resets on">
      {eachDay(weekOf(useToday())).map((day) => (
        <Chip
          key={day}
          role="radio"
          aria-checked={weekdayOf(day) === value}
          selected={weekdayOf(day) === value}
          title={formatDay(day, 'EEE')}
          label={formatDay(day, 'EEEE')}
          onPress={() => onChange(weekdayOf(day))}
        />
      ))}
    </Chips>
  </Labelled>
);

export function PlanSheet({ figures, units = [], close }) {
  const { form, remove } = usePlanForm(figures, close);
  const values = useWatch({ control: form.control });
  const choice = (name) => ({
    value: values[name],
    onChange: (value) => form.fill({ [name]: value }),
  });
  const { unit, period } = values;

  return (
    <FormSheet title={units.length > 1 ? 'Meal plan' : PLAN_NAMES[unit]} form={form}>
      {units.length > 1 && (
        <Segmented label="Kind of plan" options={units.map(unitOption)} {...choice('unit')} />
      )}
      <Segmented label="How long it lasts" options={PERIODS} {...choice('period')} />
      {period === 'week' && (
        <>
          <PlanAmountField
            unit={unit}
            form={form}
            name="weekly_allowance"
            label={`${PLAN_NAMES[unit]} each week`}
          />
          <ResetDay {...choice('reset_weekday')} />
        </>
      )}
      <PlanAmountField unit={unit} form={form} name="balance" label="Balance now" />
      <DateField form={form} name="expires_on" label="Last day of the plan" min={useToday()} />
      {figures.plan && <TextButton title="Remove plan" color="red" onPress={remove} />}
    </FormSheet>
  );
}
