/** The signed-in `{token, studentId}`, kept in the phone's keychain. */
import * as SecureStore from 'expo-secure-store';

const KEY = 'quarterjar.session';

// The background task reads it while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const loadCredentials = async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));

export const saveCredentials = (credentials) =>
  SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS);

export const eraseCredentials = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
