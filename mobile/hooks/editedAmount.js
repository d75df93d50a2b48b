import { parseDollars } from '@quarterjar/rules/money';
import { useWatch } from 'react-hook-form';

/** The editor's amount as typed so far, and whether it is dollars `spent` or dollars `received`. */
export function useEditedAmount({ form, transaction }) {
  const [typed, direction] = useWatch({
    control: form.control,
    name: ['amount_cents', 'direction'],
  });
  const inDollars = !transaction || transaction.currency === 'USD';
  return {
    cents: parseDollars(typed).cents ?? 0,
    spent: inDollars && direction === 'spent',
    received: inDollars && direction !== 'spent',
  };
}
