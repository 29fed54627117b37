import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const secureStorage: StateStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};

/** Hears another browser tab change a key. A phone runs one copy of the app, so it never does. */
export function onStoredElsewhere(_key: string, _listener: () => void): void {}
