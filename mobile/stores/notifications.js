/** Whether the app may notify, and the notices and reminders that it hands to the system. */
import { create } from 'zustand';
import * as system from '../services/notifications';
import { onSignOut } from './sessionEvents';

// iOS keeps 64 scheduled notifications in all, and there are two groups: check-ins and bills.
const MOST_PER_GROUP = 30;

// iOS throws on a time that has passed, which it may have by the end of a long list.
const SOONEST_MS = 5000;

/** `permission` is 'granted', 'askable' or 'refused', and undefined until it has been read. */
export const useNotifications = create(() => ({ permission: undefined }));

function remember(permission) {
  useNotifications.setState({ permission });
  return permission;
}

export const refreshPermission = () => system.readPermission().then(remember);

/** Call it when the student has just done something that notifications would help with. */
export async function askToNotify() {
  if ((await refreshPermission()) === 'askable') remember(await system.requestPermission());
}

let lastTurn = Promise.resolve();

/** Changes take turns, or an older list of reminders could land after a newer one or a sign-out. */
const inTurn = (change) => (lastTurn = lastTurn.then(change, change));

/** Resolves to whether it was shown. A browser may grant permission and still refuse. */
export const notify = (notice) =>
  inTurn(() => system.show(notice)).then(
    () => true,
    () => {
      remember('refused');
      return false;
    },
  );

/** Replaces all the scheduled reminders of one group. */
export const setReminders = (group, reminders) =>
  inTurn(() => {
    const allowed = useNotifications.getState().permission === 'granted';
    const coming = reminders
      .filter(({ at }) => allowed && at - Date.now() > SOONEST_MS)
      .sort((a, b) => a.at - b.at);
    return system.replaceReminders(group, coming.slice(0, MOST_PER_GROUP));
  });

onSignOut(() => inTurn(system.clearAll));
