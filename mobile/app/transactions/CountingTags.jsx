import { formatMoney } from '@quarterjar/rules/money';
import { Tag } from '../../components/Chip';
import { useCounting } from '../../hooks/counting';

/** Says why a row counts for less than its amount. */
export function CountingTags({ transaction }) {
  const { onMealPlan, isPayback, ownCents, keptOut } = useCounting(transaction);
  if (onMealPlan) return <Tag title="Meal plan" />;
  if (isPayback) return <Tag title="Payback" />;
  return (
    <>
      {ownCents !== transaction.amount_cents && (
        <Tag title={`Your share ${formatMoney(ownCents)}`} />
      )}
      {keptOut && <Tag title="Kept out of limit" />}
    </>
  );
}
