/** Recommendations: what to show, dismissing one, and asking for new ones. */
import { currentAdvice } from '@quarterjar/rules/advice/current';
import { useMutation, useQuery } from '@tanstack/react-query';
import { toastSuccess } from '../stores/toast';
import { useApi, useDeferredFigures, useLedger, useOnline } from './data';
import { useToday } from './today';

/** Checked against the same book as the ring, a moment after it, so that a save never waits. */
export const useAdvice = () => useDeferredFigures(currentAdvice);

/** It is sent as a DELETE, which the outbox counts as done if a newer run got there first. */
export function useDismiss() {
  const ledger = useLedger();
  return async function dismissAdvice({ id, title }) {
    await ledger.remove('recommendations', id, { label: title });
    toastSuccess('Dismissed for this week');
  };
}

export function useAdviceRefresh() {
  const api = useApi();
  const ledger = useLedger();
  const count = useQuery({
    queryKey: ['refreshes left', useToday()],
    queryFn: async () => (await api.get('/recommendations')).refreshes_left,
    enabled: useOnline(),
  });

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.post('/ai/recommendations').then(ledger.sync),
    onSuccess: () => toastSuccess('Your advice is up to date'),
    onSettled: () => count.refetch(),
  });
  return { left: count.data, busy: isPending, error, run: () => mutate() };
}
