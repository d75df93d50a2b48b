import { billReminders } from '@quarterjar/rules/bills/reminders';
import { dayToDate } from '@quarterjar/rules/days';
import { useMemo } from 'react';
import { useDeferredFigures } from '../../hooks/data';
import { useReminders } from '../../hooks/reminders';

const atNoon = ({ day, ...words }) => ({ ...words, at: dayToDate(day), tab: 'Budgets' });

/** Draws nothing. While it is mounted, the phone's reminders follow the bills. */
export function BillReminders() {
  // Compared as text, so that a purchase which changes no bill reschedules nothing.
  const reminders = JSON.stringify(useDeferredFigures(billReminders));
  useReminders(
    'bills',
    useMemo(() => JSON.parse(reminders).map(atNoon), [reminders]),
  );
  return null;
}
