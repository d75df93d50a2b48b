/** What a student can do with a bank, its rows and their duplicates. */
import { canRememberMerchant } from '@quarterjar/rules/peer-payments';
import { useMutation, useQuery } from '@tanstack/react-query';
import { confirm } from '../stores/modals';
import { toastError, toastSuccess } from '../stores/toast';
import { useApi, useLedger, useRecords } from './data';

export function useUnlink({ id, institution_name: name }) {
  const api = useApi();
  const ledger = useLedger();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.delete(`/banks/${id}`).then(ledger.sync),
    onSuccess: () => toastSuccess(`Unlinked ${name}`),
    onError: toastError,
  });

  const question = {
    title: `Unlink ${name}?`,
    message: 'Its transactions will be removed from Quarterjar. What you logged yourself stays.',
    action: 'Unlink',
    destructive: true,
  };
  return { unlinking: isPending, unlink: async () => (await confirm(question)) && mutate() };
}

/** Returns `(row, category)`, which files a bank row and, if it names a merchant, all like it. */
export function useAlwaysFile() {
  const ledger = useLedger();
  return ({ id, ...row }, category) =>
    ledger.queue({
      kind: 'transactions',
      id,
      effect: 'patch',
      fields: { category, category_chosen: true },
      label: row.merchant,
      request: canRememberMerchant(row)
        ? { method: 'POST', url: '/merchant-rules', data: { transaction_id: id, category } }
        : { method: 'PATCH', url: `/transactions/${id}`, data: { category } },
    });
}

export function useDuplicatePair(entry, onDecided) {
  const api = useApi();
  const ledger = useLedger();
  const onPhone = useRecords('transactions').find(({ id }) => id === entry.duplicate_of);
  const older = useQuery({
    queryKey: ['transaction', entry.duplicate_of],
    queryFn: () => api.get(`/transactions/${entry.duplicate_of}`),
    enabled: !onPhone,
  });

  async function decide(decision, change, done) {
    await ledger.queue({
      kind: 'transactions',
      id: entry.id,
      label: entry.merchant,
      request: { method: 'POST', url: `/transactions/${entry.id}/${decision}` },
      ...change,
    });
    toastSuccess(done);
    onDecided();
  }

  return {
    bankRow: onPhone ?? older.data,
    error: older.error,
    retry: older.refetch,
    merge: () => decide('merge', { effect: 'remove' }, 'Merged into one purchase'),
    keep: () => decide('keep', { effect: 'patch', fields: { duplicate_of: null } }, 'Kept both'),
  };
}
