import { device } from '../device';

export const getItemAsync = async (key) => device.keychain.get(key) ?? null;

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  device.keychain.set(key, value);
}

export const deleteItemAsync = async (key) => void device.keychain.delete(key);
