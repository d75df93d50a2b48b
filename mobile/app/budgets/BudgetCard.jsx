import { formatShortMoney as money } from '@quarterjar/rules/money';
import { LEVEL_COLORS } from '../../components/Progress';
import { ProgressCard } from './ProgressCard';

/** This week's `standing` against a category's budget or the weekly limit. */
export function BudgetCard({ standing: { spentCents, leftCents, level }, ...props }) {
  const limitCents = spentCents + leftCents;
  return (
    <ProgressCard
      figure={leftCents < 0 ? `${money(-leftCents)} over` : `${money(leftCents)} left`}
      figureColor={leftCents < 0 ? 'red' : 'ink'}
      bar={{ fraction: spentCents / limitCents, color: LEVEL_COLORS[level] }}
      caption={`${money(spentCents)} of ${money(limitCents)}`}
      {...props}
    />
  );
}
