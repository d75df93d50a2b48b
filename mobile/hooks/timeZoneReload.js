import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { deviceTimeZone, watchForeground } from '../services/device';
import { useModals } from '../stores/modals';

const launchTimeZone = deviceTimeZone();

function reloadIfTimeZoneChanged() {
  // An open modal screen may hold unsaved input, so the reload waits for a later foreground event.
  const hasOpenModal = useModals.getState().screens.length > 0;
  if (deviceTimeZone() !== launchTimeZone && !hasOpenModal) reloadAppAsync('Time zone changed');
}

/**
 * Hermes reads the UTC offset for `Date` once per runtime, and React Native never resets it. Without
 * a reload, the app would date purchases and schedule reminders in the zone that it launched in.
 */
export function useTimeZoneReload() {
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    return watchForeground(reloadIfTimeZoneChanged);
  }, []);
}
