/**
 * The phone's local notifications. A notice is `{id, title, body, tab}`, where `tab` is the tab that
 * tapping it opens; a reminder is a notice with a Date `at`.
 */
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNELS = { nudges: 'Budget nudges', reminders: 'Reminders' };

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android files each notification under a channel, and asks permission only once there is one. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(CHANNELS)) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

// Not by `status`: Android 13 reports "denied" before it has ever asked.
const toPermission = ({ granted, canAskAgain }) =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'refused';

export async function readPermission() {
  await createChannels();
  return toPermission(await Notifications.getPermissionsAsync());
}

export const requestPermission = async () =>
  toPermission(await Notifications.requestPermissionsAsync());

const schedule = (identifier, { title, body, tab }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { tab } },
    trigger,
  });

export const show = (notice) => schedule(notice.id, notice, { channelId: 'nudges' });

export async function replaceReminders(group, reminders) {
  const prefix = `${group}:`;
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  for (const reminder of reminders) {
    await schedule(prefix + reminder.id, reminder, {
      type,
      date: reminder.at,
      channelId: 'reminders',
    });
  }
}

export async function clearAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener(tab)` for each tap, and for the one that launched the app. Returns a stop. */
export function watchTaps(listener) {
  function handle(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data.tab);
  }

  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
