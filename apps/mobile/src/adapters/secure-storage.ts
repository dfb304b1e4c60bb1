import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStorage } from './key-value-storage';

/** The Keychain on iOS and the Keystore on Android. */
export const expoSecureStorage: KeyValueStorage = {
  // A value that the Keystore cannot decrypt counts as missing.
  getItem: (key) => getItemAsync(key).catch(() => null),
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key) => deleteItemAsync(key),
};
