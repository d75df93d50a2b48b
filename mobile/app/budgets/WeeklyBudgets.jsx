/** The weekly limit, and the category budgets under it. */
import { formatShortMoney as money } from '@quarterjar/rules/money';
import { capitalize } from '@quarterjar/rules/text';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useBudgets } from '../../hooks/budgets';
import { useColors } from '../../hooks/theme';
import { openModal } from '../../stores/modals';
import { BudgetCard } from './BudgetCard';
import { BudgetSheet } from './BudgetSheet';
import { LimitSheet } from './LimitSheet';

const addBudget = () => openModal(BudgetSheet);

export function WeeklyBudgets() {
  const colors = useColors();
  const { week, budgets, budgetedCents, canAdd } = useBudgets();

  return (
    <Section
      title="Weekly budgets"
      action={canAdd && 'Add'}
      actionLabel="Add a budget"
      onAction={addBudget}
    >
      <BudgetCard
        standing={week}
        title="Weekly limit"
        icon="wallet"
        tint={{ pastel: 'aqua', strong: 'ink' }}
        // Red text is too faint on aqua.
        figureColor="ink"
        onPress={() => openModal(LimitSheet)}
      />
      {budgets.map((budget) => (
        <BudgetCard
          key={budget.id}
          standing={budget}
          title={capitalize(budget.category)}
          icon={CATEGORY_ICONS[budget.category]}
          tint={colors.category[budget.category]}
          onPress={() => openModal(BudgetSheet, { budget })}
        />
      ))}
      {budgets.length === 0 && (
        <ListRow
          icon="add"
          title="Give a category its own budget"
          detail="We’ll nudge you if it goes over."
          onPress={addBudget}
        />
      )}
      {budgetedCents > week.limitCents && (
        <Banner
          tone="info"
          message={`These add up to ${money(budgetedCents)}, more than your ${money(week.limitCents)} limit.`}
        />
      )}
    </Section>
  );
}
