import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './sessionEvents';

/** Creates a store that is saved in AsyncStorage under `name` and reset at sign-out. */
export function createPersistedStore(name, initialState) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(persist(() => initialState, { name, storage }));
  onSignOut(() => {
    store.setState(initialState);
    store.persist.clearStorage();
  });
  return store;
}
