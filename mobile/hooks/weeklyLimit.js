import { weeklyLimit } from '@quarterjar/rules/schemas/accounts';
import { record, typedDollars } from '@quarterjar/rules/schemas/fields';
import { useLedger, useProfile } from './data';
import { useSubmitForm } from './form';

const schema = record({ weekly_limit_cents: typedDollars(weeklyLimit) });

export function useWeeklyLimitForm(onSaved) {
  const ledger = useLedger();
  const { weekly_limit_cents: cents } = useProfile();
  return useSubmitForm({
    schema,
    defaults: { weekly_limit_cents: cents ? String(cents / 100) : '' },
    onSubmit: (changes) => ledger.updateProfile(changes).then(onSaved),
  });
}
