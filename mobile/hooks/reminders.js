import { useEffect } from 'react';
import { setReminders, useNotifications } from '../stores/notifications';

/** Keeps a group's scheduled reminders, each `{id, at, title, body, tab}`, equal to a memoized list. */
export function useReminders(group, reminders) {
  const { permission } = useNotifications();
  useEffect(() => {
    if (permission) setReminders(group, reminders);
  }, [group, reminders, permission]);
}
