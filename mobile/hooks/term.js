/** The term runway: its figures, its form, and making its figure the weekly limit. */
import { formatShortMoney } from '@quarterjar/rules/money';
import { getLastBankRowTime } from '@quarterjar/rules/term/cash';
import { termForm, toTermFields } from '@quarterjar/rules/term/form';
import { limitFromRunway } from '@quarterjar/rules/term/limit';
import { runwayFigures } from '@quarterjar/rules/term/runway';
import { randomUUID } from 'expo-crypto';
import { confirm } from '../stores/modals';
import { toastSuccess } from '../stores/toast';
import { useCampuses } from './campuses';
import { useDeferredFigures, useLedger, useProfile, useRecords } from './data';
import { useSubmitForm } from './form';
import { useToday } from './today';

export const useRunway = () => useDeferredFigures(runwayFigures);

/** "quarter" or "semester"; undefined without a campus. */
export function useCalendar() {
  const { campus_id: campusId } = useProfile();
  return useCampuses().data?.find(({ id }) => id === campusId)?.calendar;
}

/** Edits the term of a running `runway`, or starts a new one. */
export function useTermForm(runway, onDone) {
  const ledger = useLedger();
  const today = useToday();
  const [term] = useRecords('terms');
  const transactions = useRecords('transactions');

  const send = (effect, method, data) =>
    ledger.queue({
      kind: 'terms',
      id: term?.id ?? randomUUID(),
      effect,
      label: 'Your term',
      fields: { ...data, counted_at: new Date().toISOString(), counted_pending: [] },
      request: { method, url: '/term', data },
    });

  async function save(plan) {
    await send('put', 'PUT', { ...plan, last_bank_row_at: getLastBankRowTime(transactions) });
    toastSuccess('Term saved');
    onDone();
  }

  async function remove() {
    const message = 'Your weekly limit, bills and goals stay as they are.';
    const question = {
      title: 'Stop planning this term?',
      message,
      action: 'Stop',
      destructive: true,
    };
    if (await confirm(question)) await send('remove', 'DELETE').then(onDone);
  }

  const form = useSubmitForm({
    schema: termForm(today, runway),
    defaults: toTermFields(runway),
    onSubmit: save,
  });
  return { form, remove };
}

/** `{limitCents, inPlace, adopt}`, or null when the runway leaves nothing to spend. */
export function useRunwayLimit(runway) {
  const ledger = useLedger();
  const profile = useProfile();
  const offer = limitFromRunway(runway);
  if (!offer) return null;
  const { limitCents, bills } = offer;

  // Bills go first, so that rent paid this week cannot break the new limit on the way.
  async function adopt() {
    for (const { id, merchant } of bills) {
      await ledger.update('bills', id, { kept_out: true }, { label: merchant });
    }
    await ledger.updateProfile({ weekly_limit_cents: limitCents });
    toastSuccess(`Your weekly limit is ${formatShortMoney(limitCents)}`);
  }

  return {
    limitCents,
    inPlace: limitCents === profile.weekly_limit_cents && bills.length === 0,
    adopt,
  };
}
