/** Starts the app with what an entry hands in: the server's address and, optionally, a Billing. */
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { restoreSession } from '../stores/session';
import { App } from './App';

export function launch({ apiUrl, billing }) {
  if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address before building.');

  SplashScreen.preventAutoHideAsync();
  restoreSession(apiUrl);
  registerRootComponent(() => <App billing={billing} />);
}
