import { describeNudge, listPendingNudges } from '@quarterjar/rules/nudges';
import { openTab } from '../services/navigation';
import { askToNotify, useNotifications } from '../stores/notifications';
import { markShown } from '../stores/nudges';
import { useFigures, useLedger } from './data';

/** The next nudge that cannot be a notification, or null. */
export function useNudgeBanner() {
  const ledger = useLedger();
  const { permission, failing } = useNotifications();
  const waiting = useFigures(listPendingNudges);
  const needsBanner = failing || (permission && permission !== 'granted');
  if (!needsBanner || waiting.length === 0) return null;

  return {
    ...describeNudge(waiting[0]),
    dismiss: () => markShown(ledger, waiting[0]),
    /** Budgets shows all that is over, which answers the other nudges too. */
    async open() {
      openTab('Budgets');
      for (const nudge of waiting) await markShown(ledger, nudge);
      await askToNotify();
    },
  };
}
