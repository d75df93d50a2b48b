import { formatShortMoney, plainDollars } from '@quarterjar/rules/money';
import { Banner } from '../../components/Banner';
import { CategoryChips } from '../../components/CategoryChips';
import { DeleteButton } from '../../components/DeleteButton';
import { DollarsField, Labelled } from '../../components/Field';
import { FormSheet } from '../../components/Sheet';
import { budgetLabel, useBudgetForm } from '../../hooks/budgets';

/** Changes a `budget`, or adds one. */
export function BudgetSheet({ budget, close }) {
  const { form, categories, category, suggestedCents } = useBudgetForm(budget, close);
  const suggestion = formatShortMoney(suggestedCents);
  const title = budget ? budgetLabel(budget) : 'New budget';

  return (
    <FormSheet title={title} form={form}>
      {!budget && (
        <Labelled label="Category">
          <CategoryChips
            categories={categories}
            value={category}
            onChange={(chosen) => form.setValue('category', chosen)}
          />
        </Labelled>
      )}
      <DollarsField
        big
        form={form}
        name="weekly_cents"
        label="Each week"
        onSubmitEditing={form.submit}
      />
      {suggestedCents > 0 && (
        <Banner
          tone="info"
          icon="bulb"
          message={`Your usual week is about ${suggestion}.`}
          action={`Use ${suggestion}`}
          onAction={() => form.fill({ weekly_cents: plainDollars(suggestedCents) })}
        />
      )}
      {budget && (
        <DeleteButton kind="budgets" id={budget.id} noun="budget" label={title} onDeleted={close} />
      )}
    </FormSheet>
  );
}
