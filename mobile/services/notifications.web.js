/** The browser's notifications. Reminders are timers, so they come only while the page is open. */

const PERMISSIONS = { granted: 'granted', default: 'askable' };

// A longer timeout overflows and fires at once.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

const timersByGroup = new Map();
const shown = [];
let onTap;

// Safari on an iPhone has no Notification at all.
export const readPermission = async () =>
  PERMISSIONS[globalThis.Notification?.permission] ?? 'refused';

export const requestPermission = () => Notification.requestPermission().then(readPermission);

export async function show({ id, title, body, tab }) {
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    onTap?.(tab);
  });
  shown.push(notification);
}

export async function replaceReminders(group, reminders) {
  for (const timer of timersByGroup.get(group) ?? []) clearTimeout(timer);
  const timers = reminders
    .filter(({ at }) => at - Date.now() <= LONGEST_TIMEOUT_MS)
    .map((reminder) => setTimeout(() => show(reminder), reminder.at - Date.now()));
  timersByGroup.set(group, timers);
}

export async function clearAll() {
  for (const group of timersByGroup.keys()) await replaceReminders(group, []);
  for (const notification of shown.splice(0)) notification.close();
}

export function watchTaps(listener) {
  onTap = listener;
  return () => (onTap = undefined);
}
