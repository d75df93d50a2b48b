/** Stands in for expo-notifications, with the system's side of things in `tray`. */
import { Platform } from 'react-native';

// The library's own reading of a trigger, so that a malformed one fails or fires at once here too.
const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);
export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);

const tapListeners = new Set();
const channels = new Set();

export const tray = {
  /** `answer` is what the student said to the permission prompt. Asked now, they agree. */
  reset: (state) =>
    Object.assign(
      tray,
      {
        answer: undefined,
        prompts: 0,
        shown: [],
        scheduled: new Map(),
        lastTap: null,
      },
      state,
    ),
  tap(request) {
    tray.lastTap = { notification: { request } };
    for (const listener of tapListeners) listener(tray.lastTap);
  },
};
tray.reset();

export const setNotificationHandler = (handler) => (tray.handler = handler);

export const setNotificationChannelAsync = async (id) => channels.add(id);

export const getPermissionsAsync = async () => ({
  granted: tray.answer === true,
  canAskAgain: tray.answer !== false,
});

export function requestPermissionsAsync() {
  tray.prompts += 1;
  tray.answer ??= true;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger: given }) {
  const trigger = parseTrigger(given);
  if (Platform.OS === 'android' && !channels.has(trigger.channelId))
    throw new Error('No such channel');
  if (Platform.OS === 'ios' && trigger?.timestamp <= Date.now())
    throw new Error('That time has passed');

  if (trigger?.type === 'date') tray.scheduled.set(identifier, { identifier, content, trigger });
  else tray.shown.push({ identifier, content });
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...tray.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => tray.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => tray.scheduled.clear();
export const dismissAllNotificationsAsync = async () => (tray.shown = []);

export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => (tray.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
