import {
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStore } from '../types';

/** Keeps the values out of device backups, and unreadable while the device is locked. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecureStore: SecureStore = {
  getValue: (key) => getItemAsync(key, OPTIONS),
  setValue: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => deleteItemAsync(key, OPTIONS),
};
