import { DollarsField, Field } from '../../components/Field';
import { FormSheet } from '../../components/Sheet';
import { useBalanceForm } from '../../hooks/mealPlan';
import { PLAN_NAMES } from './wording';

/** A field of dining dollars or of swipes. */
export const PlanAmountField = ({ unit, ...props }) =>
  unit === 'dollars' ? (
    <DollarsField {...props} />
  ) : (
    <Field inputMode="numeric" placeholder="0" {...props} />
  );

/** One field, for the balance that the campus's own app or receipt shows. */
export function BalanceSheet({ figures, close }) {
  const form = useBalanceForm(figures, close);
  return (
    <FormSheet title={PLAN_NAMES[figures.unit]} form={form}>
      <PlanAmountField
        big
        autoFocus
        selectTextOnFocus
        unit={figures.unit}
        form={form}
        name="balance"
        label="Balance now"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
