import { useState } from 'react';
import { toastError } from '../stores/toast';
import { useApi, useLedger, useRecords } from './data';

/** Pull-to-refresh, as the props of a RefreshControl. It syncs each bank, then the phone. */
export function useRefresh() {
  const api = useApi();
  const ledger = useLedger();
  const banks = useRecords('bank_items');
  // RefreshControl stops its spinner unless `refreshing` is set during `onRefresh` itself.
  const [refreshing, setRefreshing] = useState(false);

  async function refreshRecords() {
    setRefreshing(true);
    const syncs = await Promise.allSettled(banks.map(({ id }) => api.post(`/banks/${id}/sync`)));
    await ledger.sync();
    setRefreshing(false);
    const failed = syncs.find(({ reason }) => reason);
    if (failed) toastError(failed.reason);
  }

  return { refreshing, onRefresh: refreshRecords };
}
