/** What screens read the signed-in student's data with. */
import { weekFigures } from '@quarterjar/rules/week';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../stores/session';
import { useToday } from './today';

export const useApi = () => useSession((session) => session.api);

/** For writes: `create`, `update`, `remove`, `updateProfile`, `queue` and `sync`. */
export const useLedger = () => useSession((session) => session.ledger);

export const useLedgerState = (selector) => useStore(useLedger().store, selector);

/** All the student's records, unsent changes included, in the shape that `rules` takes. */
export const useBook = () => useLedgerState((state) => state.book);

export const useRecords = (kind) => useLedgerState((state) => state.book[kind]);

export const useProfile = () => useLedgerState((state) => state.book.profile);

/** False while the server cannot be reached. */
export const useOnline = () => useLedgerState((state) => state.trouble !== 'offline');

/** The result of a rule `(book, today) => figures`, kept until either changes. */
export function useFigures(rule) {
  const book = useBook();
  const today = useToday();
  return useMemo(() => rule(book, today), [rule, book, today]);
}

export const useWeek = () => useFigures(weekFigures);
