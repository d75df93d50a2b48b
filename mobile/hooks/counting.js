import { weekOf } from '@quarterjar/rules/days';
import { keptOutAround, mealPlanRowIds, paybackRowIds } from '@quarterjar/rules/spending';
import { ownShareIn } from '@quarterjar/rules/splits';
import { useShallow } from 'zustand/react/shallow';
import { useLedgerState } from './data';

/** Every row of a list asks, so each book's answers are worked out once. */
const lookups = new WeakMap();

function lookUp(book, row) {
  if (!lookups.has(book)) {
    lookups.set(book, {
      meals: mealPlanRowIds(book),
      paybacks: paybackRowIds(book),
      ownShareOf: ownShareIn(book),
      keptOutByWeek: {},
    });
  }
  const { meals, paybacks, ownShareOf, keptOutByWeek } = lookups.get(book);
  const week = weekOf(row.date);
  keptOutByWeek[week.from] ??= keptOutAround(book, week);

  return {
    onMealPlan: meals.has(row.id),
    isPayback: paybacks.has(row.id),
    ownCents: ownShareOf(row),
    keptOut: keptOutByWeek[week.from].has(row.id),
  };
}

/** The reasons that a transaction may count for less than its amount. */
export const useCounting = (transaction) =>
  useLedgerState(useShallow((state) => lookUp(state.book, transaction)));
