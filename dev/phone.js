/** The phone's dev entry: the real app, pointed at the API on the computer that serves it. */
import { launch } from '@quarterjar/mobile/app/launch';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createLocalBilling } from './stand-ins/billing.js';

const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;

launch({
  // Each worker of the browser tests has a server of its own.
  apiUrl: globalThis.TEST_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`,
  billing: createLocalBilling(AsyncStorage),
});
