import { useMutation } from '@tanstack/react-query';
import { toastError } from '../stores/toast';
import { useApi, useLedger, useRecords } from './data';

/** Pull-to-refresh, as the props of a RefreshControl. It syncs each bank, then the phone. */
export function useRefresh() {
  const api = useApi();
  const ledger = useLedger();
  const banks = useRecords('bank_items');

  async function refresh() {
    const syncs = await Promise.allSettled(banks.map(({ id }) => api.post(`/banks/${id}/sync`)));
    await ledger.sync();
    const failed = syncs.find(({ reason }) => reason);
    if (failed) toastError(failed.reason);
  }

  const { isPending, mutate } = useMutation({ mutationFn: refresh });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
