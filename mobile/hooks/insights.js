import { useDeferredValue, useMemo } from 'react';
import { useBook } from './data';
import { useToday } from './today';

/**
 * The result of a rule `(book, today, choice) => figures`. The tab stays mounted behind Home, so it
 * takes up a changed book only after the ring has moved.
 */
export function useInsight(rule, choice) {
  const book = useDeferredValue(useBook());
  const today = useToday();
  return useMemo(() => rule(book, today, choice), [rule, book, today, choice]);
}
