/** What screens read the signed-in student's data with. */
import { weekFigures } from '@quarterjar/rules/week';
import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../stores/session';
import { useToday } from './today';

export const useApi = () => useSession((session) => session.api);

/** For writes: `create`, `update`, `remove`, `updateProfile`, `queue` and `sync`. */
export const useLedger = () => useSession((session) => session.ledger);

export const useLedgerState = (selector) => useStore(useLedger().store, selector);

/**
 * Like `useLedgerState`, but a change renders as a transition, after the components that need it at
 * once. `useDeferredValue` would render the caller in both passes. `selector` must be a constant.
 */
export function useDeferredLedgerState(selector) {
  const { store } = useLedger();
  const [value, setValue] = useState(() => selector(store.getState()));
  useEffect(() => {
    const updateValue = () => startTransition(() => setValue(selector(store.getState())));
    updateValue();
    return store.subscribe(updateValue);
  }, [store, selector]);
  return value;
}

const selectBook = (state) => state.book;

/** All the student's records, unsent changes included, in the shape that `rules` takes. */
export const useBook = () => useLedgerState(selectBook);

export const useDeferredBook = () => useDeferredLedgerState(selectBook);

export const useRecords = (kind) => useLedgerState((state) => state.book[kind]);

export const useProfile = () => useLedgerState((state) => state.book.profile);

/** False while the server cannot be reached. */
export const useOnline = () => useLedgerState((state) => state.trouble !== 'offline');

/** For each book, a Map from rule to its latest `{today, argument, result}`. */
const resultCache = new WeakMap();

/** Runs a rule once for each book, however many mounted components use it. */
function evaluateRule(rule, book, today, argument) {
  if (!resultCache.has(book)) resultCache.set(book, new Map());
  const cached = resultCache.get(book).get(rule);
  if (cached?.today === today && cached.argument === argument) return cached.result;

  const result = rule(book, today, argument);
  resultCache.get(book).set(rule, { today, argument, result });
  return result;
}

/** The result of `rule(book, today)`. Components share it, so it must not be mutated. */
export const useFigures = (rule) => evaluateRule(rule, useBook(), useToday());

/**
 * The result of `rule(book, today, argument)`, for a rule that reads months of rows. A changed book
 * reaches it in a later render, so that after a save the ring is drawn first.
 */
export const useDeferredFigures = (rule, argument) =>
  evaluateRule(rule, useDeferredBook(), useToday(), argument);

export const useWeek = () => useFigures(weekFigures);
