/** The student's whole history: the months kept on the phone, then older pages from the server. */
import { addDays } from '@quarterjar/rules/days';
import { keptSince } from '@quarterjar/rules/history';
import { groupBy, newestFirst } from '@quarterjar/rules/lists';
import { spendingRows, spentBy } from '@quarterjar/rules/spending';
import { merchantKey } from '@quarterjar/rules/text';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { overlay } from '../stores/ledger/book';
import { useApi, useDeferredBook, useDeferredLedgerState, useLedgerState, useOnline } from './data';
import { useToday } from './today';

const selectConfirmedTransactions = (state) => state.records.transactions;
const selectOutbox = (state) => state.outbox;

function useOlderPages(filters, since) {
  const api = useApi();
  const snapshots = useLedgerState((state) => state.snapshots);
  const params = { ...filters, to: addDays(since, -1) };

  return useInfiniteQuery({
    // The feed brings every later change to these rows, so they go stale only when it restarts.
    queryKey: ['older transactions', params, snapshots],
    staleTime: Infinity,
    enabled: useOnline(),
    initialPageParam: undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/transactions', { params: { ...params, cursor }, signal }),
    getNextPageParam: (page) => page.next_cursor,
  });
}

/** The fetched rows with all that has happened to them since, as far back as has been fetched. */
function useOlderRows({ data, hasNextPage }, since) {
  const confirmed = useDeferredLedgerState(selectConfirmedTransactions);
  const outbox = useDeferredLedgerState(selectOutbox);
  const { transactions } = useDeferredBook();

  return useMemo(() => {
    const fetched = data?.pages.flatMap((page) => page.data) ?? [];
    const unknown = fetched.filter(({ id }) => confirmed?.[id] === undefined);
    const edits = outbox.filter(({ kind, effect }) => kind === 'transactions' && effect !== 'put');
    const inBook = transactions.filter(({ date }) => date < since);
    const others = overlay(Object.fromEntries(unknown.map((row) => [row.id, row])), edits).filter(
      ({ id }) => !inBook.some((row) => row.id === id),
    );
    const horizon = hasNextPage ? fetched.at(-1).date : '';
    return [...inBook, ...others]
      .filter((row) => row.date >= horizon || row.upload)
      .sort(newestFirst);
  }, [data, hasNextPage, confirmed, outbox, transactions, since]);
}

function matching(rows, { q, category, source }) {
  const sought = merchantKey(q);
  return rows.filter(
    (row) =>
      (!category || row.category === category) &&
      (!source || row.source === source) &&
      (!sought || merchantKey(row.merchant).includes(sought)),
  );
}

/** `lines` is a flat list: a `{day, spentCents}` heading, then that day's transactions. */
export function useHistory(filters) {
  // The list stays mounted behind Home. Deferring its inputs lets the ring be drawn first.
  const book = useDeferredBook();
  const since = keptSince(useToday());
  const pages = useOlderPages(filters, since);
  const older = useOlderRows(pages, since);

  const lines = useMemo(() => {
    const rows = matching(
      [...book.transactions.filter(({ date }) => date >= since), ...older],
      filters,
    );
    const totals = spentBy(spendingRows({ ...book, transactions: rows }), 'date');
    return [...groupBy(rows, (row) => row.date)].flatMap(([day, group]) => [
      { id: day, day, spentCents: totals.get(day) },
      ...group,
    ]);
  }, [book, older, filters, since]);

  return {
    lines,
    loading: pages.isFetching,
    complete: pages.isSuccess && !pages.hasNextPage,
    error: pages.error,
    loadMore: () =>
      (pages.hasNextPage || pages.isError) && !pages.isFetching && pages.fetchNextPage(),
  };
}
