/** The forms that add or edit a goal, and that put money toward one. */
import { formatShortMoney, plainDollars } from '@quarterjar/rules/money';
import { depositForm, goalForm } from '@quarterjar/rules/schemas/goals';
import { randomUUID } from 'expo-crypto';
import { toastSuccess } from '../stores/toast';
import { useLedger, useRecords } from './data';
import { useSubmitForm } from './form';
import { useToday } from './today';

export function useGoalForm(goal, onDone) {
  const ledger = useLedger();
  const today = useToday();
  // A goal whose date has passed can still be renamed.
  const earliestDay = goal?.target_date && goal.target_date < today ? goal.target_date : today;

  const form = useSubmitForm({
    schema: goalForm(earliestDay),
    defaults: {
      name: goal?.name ?? '',
      target_cents: goal ? plainDollars(goal.target_cents) : '',
      target_date: goal?.target_date ?? null,
    },
    async onSubmit(fields) {
      const label = fields.name;
      if (goal) await ledger.update('goals', goal.id, fields, { label });
      else await ledger.create('goals', { id: randomUUID(), saved_cents: 0, ...fields }, { label });
      toastSuccess(`Saved ${label}`);
      onDone();
    },
  });
  return { form, earliestDay };
}

/** Returns the form, and the goal as it stands now. */
export function useDepositForm(opened, onDone) {
  const ledger = useLedger();
  const goal = useRecords('goals').find(({ id }) => id === opened.id) ?? opened;

  const form = useSubmitForm({
    schema: depositForm(goal),
    defaults: { direction: 'in', amount_cents: '' },
    async onSubmit({ amount_cents: cents }) {
      await ledger.queue({
        kind: 'goals',
        id: goal.id,
        effect: 'patch',
        label: goal.name,
        fields: { saved_cents: goal.saved_cents + cents },
        request: {
          method: 'POST',
          url: `/goals/${goal.id}/deposits`,
          data: { id: randomUUID(), amount_cents: cents },
        },
      });
      const amount = formatShortMoney(Math.abs(cents));
      toastSuccess(
        cents > 0 ? `Put ${amount} toward ${goal.name}` : `Took ${amount} out of ${goal.name}`,
      );
      onDone();
    },
  });
  return { form, goal };
}
