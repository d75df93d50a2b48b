import { useDeferredValue, useMemo } from 'react';
import { useBook } from './data';
import { useToday } from './today';

/** `useFigures` for a rule that reads months of rows: after a save, the ring is drawn first. */
export function useDeferredFigures(rule) {
  const book = useDeferredValue(useBook());
  const today = useToday();
  return useMemo(() => rule(book, today), [rule, book, today]);
}
