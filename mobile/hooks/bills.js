/** Adding and editing bills, and deciding on those that the server found. */
import { billFigures } from '@quarterjar/rules/bills/figures';
import { dueDateAfter } from '@quarterjar/rules/bills/schedule';
import { undecided } from '@quarterjar/rules/bills/suggestions';
import { formatDay } from '@quarterjar/rules/days';
import { plainDollars } from '@quarterjar/rules/money';
import { billForm } from '@quarterjar/rules/schemas/bills';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { askToNotify } from '../stores/notifications';
import { toastSuccess } from '../stores/toast';
import { useApi, useDeferredFigures, useLedger, useOnline, useRecords } from './data';
import { useSubmitForm } from './form';
import { useCalendar } from './term';

const USUAL_OPTIONS = { kept_out: false, remind_days: 2 };
const BLANK = { merchant: '', category: null, cadence: 'monthly', ...USUAL_OPTIONS };

export const useBills = () => useDeferredFigures(billFigures);

function useAddBill() {
  const ledger = useLedger();
  const calendar = useCalendar();
  return async (fields) => {
    const bill = { id: randomUUID(), calendar, ...USUAL_OPTIONS, ...fields };
    await ledger.create('bills', bill, { label: bill.merchant });
    toastSuccess(`Added ${bill.merchant}`);
    if (bill.remind_days !== null) askToNotify();
  };
}

/** Edits the bill of a `standing`, or adds one. */
export function useBillForm(standing, onDone) {
  const ledger = useLedger();
  const add = useAddBill();
  const { bill, dueOn = null } = standing ?? {};
  const { merchant, category, cadence, kept_out, remind_days } = bill ?? BLANK;

  async function change(fields, message) {
    await ledger.update('bills', bill.id, fields, { label: merchant });
    toastSuccess(message);
  }

  function skip() {
    const next_date = dueDateAfter(bill, dueOn);
    return change({ next_date }, `${merchant} is next due ${formatDay(next_date)}`).then(onDone);
  }

  const amount_cents = bill ? plainDollars(bill.amount_cents) : '';
  const form = useSubmitForm({
    schema: billForm,
    defaults: {
      merchant,
      amount_cents,
      category,
      cadence,
      next_date: dueOn,
      kept_out,
      remind_days,
    },
    onSubmit: (fields) =>
      (bill ? change(fields, `Saved ${fields.merchant}`) : add(fields)).then(onDone),
  });
  return { form, skip };
}

/** The recurring charges that await a decision. They are looked for again after each bank sync. */
export function useFoundBills() {
  const [api, ledger, add] = [useApi(), useLedger(), useAddBill()];
  const [bills, dismissed] = [useRecords('bills'), useRecords('dismissed_bills')];
  const syncs = useRecords('bank_items').map((bank) => bank.last_synced_at);
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['found bills', syncs],
    queryFn: async () => (await api.get('/bills/suggestions')).data,
    enabled: useOnline(),
    placeholderData: (earlier) => earlier,
    refetchOnMount: 'always',
  });

  async function dismiss({ merchant, amount_cents }) {
    await ledger.create(
      'dismissed_bills',
      { id: randomUUID(), merchant, amount_cents },
      { label: merchant },
    );
    toastSuccess(`Dismissed ${merchant}`);
  }

  async function restoreDismissed() {
    for (const { id, merchant } of dismissed)
      await ledger.remove('dismissed_bills', id, { label: merchant });
    await ledger.sync();
    await refetch();
  }

  return {
    found: useMemo(
      () => undecided({ bills, dismissed_bills: dismissed }, data ?? []),
      [bills, dismissed, data],
    ),
    looking: isLoading,
    error,
    retry: refetch,
    confirm: ({ charges, ...fields }) => add(fields),
    dismiss,
    dismissedCount: dismissed.length,
    restoreDismissed,
  };
}
