/** Keeps nudges and the check-in reminder coming, with the app open or closed. */
import { checkInReminders } from '@quarterjar/rules/check-ins';
import { dateToDay } from '@quarterjar/rules/days';
import { listPendingNudges } from '@quarterjar/rules/nudges';
import { useEffect } from 'react';
import {
  defineBackgroundTask,
  startBackgroundTask,
  stopBackgroundTask,
} from '../services/background';
import { watchForeground } from '../services/device';
import { openTab } from '../services/navigation';
import { watchTaps } from '../services/notifications';
import { dismissTop, useModals } from '../stores/modals';
import { refreshPermission, setReminders, useNotifications } from '../stores/notifications';
import { showNudges } from '../stores/nudges';
import { useSession } from '../stores/session';
import { onSignOut, sessionRestored } from '../stores/sessionEvents';
import { useFigures, useLedger, useProfile, useRecords } from './data';
import { useToday } from './today';

function remindToCheckIn(ledger) {
  const { check_ins: checkIns, profile } = ledger.store.getState().book;
  const reminders = checkInReminders(checkIns, profile.checkin_time, dateToDay(new Date()));
  return setReminders('check-in', reminders);
}

defineBackgroundTask(async () => {
  await sessionRestored();
  await Promise.all([useSession.getState().ledger?.sync(), refreshPermission()]);
  // The sync may have found that the sign-in has ended.
  const { ledger } = useSession.getState();
  if (ledger) await Promise.all([showNudges(ledger), remindToCheckIn(ledger)]);
});

onSignOut(stopBackgroundTask);

/** Closes the screens that cover the tab, stopping at a form that the student wants to keep. */
async function revealTab(tab) {
  openTab(tab);
  for (let open = useModals.getState().screens.length; open > 0; open -= 1) {
    await dismissTop();
    if (useModals.getState().screens.length === open) return;
  }
}

export function useNotifier() {
  const ledger = useLedger();
  const today = useToday();
  const { permission } = useNotifications();
  const { checkin_time: time, tz } = useProfile();
  const checkIns = useRecords('check_ins');
  const waiting = useFigures(listPendingNudges);

  useEffect(() => {
    refreshPermission();
    startBackgroundTask();
    return watchForeground(refreshPermission);
  }, []);

  useEffect(() => watchTaps(revealTab), []);

  useEffect(() => {
    showNudges(ledger);
  }, [ledger, permission, waiting]);

  useEffect(() => {
    if (permission) remindToCheckIn(ledger);
  }, [ledger, permission, checkIns, time, tz, today]);
}
