/** What the app asks of the device: its time zone, its network, and its return to the foreground. */
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own check would poll a Google address. A sync already tells whether our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Calls `listener(isConnected)` now and at each change. Returns a function that stops it. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

/** Calls `listener` whenever the app comes to the front. Returns a function that stops it. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => subscription.remove();
}
