/** Whether the app may notify, and the notices and reminders that it hands to the system. */
import { create } from 'zustand';
import * as system from '../services/notifications';
import { onSignOut } from './sessionEvents';

// iOS keeps 64 scheduled notifications in all, and there are two groups: check-ins and bills.
const MOST_PER_GROUP = 30;

// iOS throws on a time that has passed, which it may have by the end of a long list.
const SOONEST_MS = 5000;

export const useNotifications = create(() => ({
  /** 'granted', 'askable' or 'refused', once it has been read. */
  permission: undefined,
  /** The last notice could not be shown: Chrome on Android grants permission and still refuses. */
  failing: false,
}));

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

/** Resolves to whether it was shown. */
export async function notify(notice) {
  const [{ status }] = await Promise.allSettled([inTurn(() => system.show(notice))]);
  useNotifications.setState({ failing: status === 'rejected' });
  return status === 'fulfilled';
}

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
