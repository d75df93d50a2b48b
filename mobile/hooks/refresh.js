import { useMutation } from '@tanstack/react-query';
import { useLedger } from './data';

/** Pull-to-refresh, as the props of a RefreshControl. */
export function useRefresh() {
  const ledger = useLedger();
  const { isPending, mutate } = useMutation({ mutationFn: ledger.sync });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
