/** This week's budgets, and the form that sets one. */
import { budgetStandings, suggestedBudgets } from '@quarterjar/rules/budgets';
import { SPENDING_CATEGORIES } from '@quarterjar/rules/categories';
import { plainDollars, sumCents } from '@quarterjar/rules/money';
import { newBudget, weeklyBudget } from '@quarterjar/rules/schemas/budgets';
import { typedDollars } from '@quarterjar/rules/schemas/fields';
import { capitalize } from '@quarterjar/rules/text';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { askToNotify } from '../stores/notifications';
import { toastSuccess } from '../stores/toast';
import { useFigures, useLedger, useRecords, useWeek } from './data';
import { useSubmitForm } from './form';

const schema = newBudget.extend({ weekly_cents: typedDollars(weeklyBudget) });

export const budgetLabel = ({ category }) => `${capitalize(category)} budget`;

const withoutBudget = (budgets) =>
  SPENDING_CATEGORIES.filter((category) => !budgets.some((each) => each.category === category));

export function useBudgets() {
  const week = useWeek();
  const budgets = useRecords('budgets');
  return {
    week,
    budgets: budgetStandings(budgets, week),
    budgetedCents: sumCents(budgets, (budget) => budget.weekly_cents),
    canAdd: withoutBudget(budgets).length > 0,
  };
}

/** Changes a `budget`, or adds one for a category that has none, biggest spending first. */
export function useBudgetForm(budget, onDone) {
  const ledger = useLedger();
  const budgets = useRecords('budgets');
  const suggested = useFigures(suggestedBudgets);
  const usual = (category) => suggested.get(category) ?? 0;
  const [categories] = useState(() => withoutBudget(budgets).sort((a, b) => usual(b) - usual(a)));

  const form = useSubmitForm({
    schema,
    defaults: {
      category: budget?.category ?? categories[0],
      weekly_cents: budget ? plainDollars(budget.weekly_cents) : '',
    },
    async onSubmit(fields) {
      const label = budgetLabel(fields);
      if (budget) await ledger.update('budgets', budget.id, fields, { label });
      else await ledger.create('budgets', { id: randomUUID(), ...fields }, { label });
      toastSuccess(`Saved ${label}`);
      onDone();
      askToNotify();
    },
  });

  const category = useWatch({ control: form.control, name: 'category' });
  return { form, categories, category, suggestedCents: usual(category) };
}
