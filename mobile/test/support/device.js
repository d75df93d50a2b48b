/** The state of the phone that the mocked native modules share, and what its owner can do to it. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';
import { tray } from './notifications';

/** A Wednesday. */
export const TODAY = '2026-10-07';

export const device = {};

/** Adds a listener for one of the phone's events, in the way that native modules do. */
export const listen = (event, listener) => DeviceEventEmitter.addListener(event, listener);

export const emit = (event, payload) => act(async () => DeviceEventEmitter.emit(event, payload));

export async function resetDevice() {
  Object.assign(device, { online: true, keychain: new Map() });
  tray.reset();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => listen(`app ${type}`, listener));
  await AsyncStorage.clear();
}

export function setOnline(online) {
  device.online = online;
  return emit('network', { isConnected: online });
}

/** Moves the app to the 'background', or makes it 'active' again. */
export function setAppState(state) {
  AppState.currentState = state;
  return emit('app change', state);
}

/** Android's Back goes to an open Modal if there is one, and otherwise to BackHandler. */
export function pressBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return modal ? act(async () => void fireEvent(modal, 'requestClose')) : emit('hardwareBackPress');
}
