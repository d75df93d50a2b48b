/** The campus tips that were last fetched, kept so that they show offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './sessionEvents';

export const useKeptTips = create(
  persist(() => ({ tips: [] }), { name: 'tips', storage: createJSONStorage(() => AsyncStorage) }),
);

onSignOut(() => {
  useKeptTips.setState({ tips: [] });
  useKeptTips.persist.clearStorage();
});
