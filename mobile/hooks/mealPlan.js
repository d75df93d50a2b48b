/** Setting up a meal plan, updating its balance, and paying with it. */
import { isPurchase } from '@quarterjar/rules/attachments';
import { formatPlanAmount, mealPlanFigures, withBalance } from '@quarterjar/rules/meal-plan';
import {
  balanceForm,
  planForm,
  toPlanFields,
  toTypedAmount,
} from '@quarterjar/rules/meal-plan-form';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { confirm } from '../stores/modals';
import { toastSuccess } from '../stores/toast';
import { useBook, useFigures, useLedger, useRecords } from './data';
import { useSubmitForm } from './form';
import { useToday } from './today';

const LABELLED = { label: 'Your meal plan' };

export function useSetBalance(plan) {
  const [ledger, book, today] = [useLedger(), useBook(), useToday()];
  return async (amount) => {
    await ledger.update('meal_plans', plan.id, withBalance(book, plan, amount, today), LABELLED);
    toastSuccess(`${formatPlanAmount(plan.unit, amount)} left`);
  };
}

export function useBalanceForm({ plan, unit, left }, onDone) {
  const setBalance = useSetBalance(plan);
  return useSubmitForm({
    schema: balanceForm(unit),
    defaults: { balance: toTypedAmount(unit, left) },
    onSubmit: ({ balance }) => setBalance(balance).then(onDone),
  });
}

/** `figures` are a plan's, or only `{unit}` for a new one. */
export function usePlanForm(figures, onDone) {
  const [ledger, book, today] = [useLedger(), useBook(), useToday()];
  const { plan, left, status } = figures;

  async function save({ unit, period, balance, ...terms }) {
    const goesOn =
      plan && status !== 'expired' && Boolean(plan.weekly_allowance) === (period === 'week');
    // Saving an untouched balance would claim that nothing was used since the last one.
    const untouched = goesOn && period === 'term' && balance === left;
    const fields = {
      ...terms,
      ...(!untouched && withBalance(book, goesOn ? plan : { unit }, balance, today)),
    };

    if (plan) await ledger.update('meal_plans', plan.id, fields, LABELLED);
    else await ledger.create('meal_plans', { id: randomUUID(), unit, ...fields }, LABELLED);
    toastSuccess('Meal plan saved');
    onDone();
  }

  async function remove() {
    const message = 'What you paid for with it stays out of your spending.';
    if (
      !(await confirm({
        title: 'Remove this meal plan?',
        message,
        action: 'Remove',
        destructive: true,
      }))
    )
      return;
    await ledger.remove('meal_plans', plan.id, LABELLED);
    onDone();
  }

  const schema = useMemo(() => planForm(today), [today]);
  const term = book.terms.find(({ ends_on }) => ends_on >= today);
  return {
    form: useSubmitForm({ schema, defaults: toPlanFields(figures, term?.ends_on), onSubmit: save }),
    remove,
  };
}

/** Which plan, if any, paid for the purchase in the editor. A change is kept until it saves. */
export function useChargeDraft(editor) {
  const ledger = useLedger();
  const charge = useRecords('meal_plan_charges').find((each) => each.transaction_id === editor.id);
  const [unit, setUnit] = useState(charge?.unit);

  async function save(row, newUnit) {
    const options = { label: `Meal plan at ${row.merchant}` };
    if (newUnit && isPurchase(row)) {
      if (charge) return ledger.update('meal_plan_charges', charge.id, { unit: newUnit }, options);
      return ledger.create(
        'meal_plan_charges',
        { id: randomUUID(), transaction_id: row.id, unit: newUnit },
        options,
      );
    }
    return charge && ledger.remove('meal_plan_charges', charge.id, options);
  }

  // What a bank paid, no meal plan did; but a merged entry brings its charge along.
  const offered = Boolean(charge) || !editor.fromBank;
  return {
    unit,
    charge,
    units: useFigures(mealPlanFigures)
      .filter(({ status }) => offered && status !== 'expired')
      .map((plan) => plan.unit),
    choose(newUnit) {
      setUnit(newUnit);
      editor.onSave('mealPlan', newUnit === charge?.unit ? null : (row) => save(row, newUnit), {
        changesWhatCounts: true,
      });
    },
  };
}
