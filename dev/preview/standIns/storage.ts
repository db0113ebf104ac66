import type { SecureStorageAdapter } from '../../../src/services/device/secureStorage';
import type { StorageAdapter } from '../../../src/services/device/storage';

export const browserStorage: StorageAdapter = {
  listKeys: async () => Object.keys(localStorage),
  getItem: async (key) => localStorage.getItem(key),
  setItems: async (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
  removeItems: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
};

/** Not encrypted: the preview holds test logins only. */
export const browserSecureStorage: SecureStorageAdapter = {
  getItem: (key) => browserStorage.getItem(`secure:${key}`),
  setItem: (key, value) => browserStorage.setItems([[`secure:${key}`, value]]),
  removeItem: (key) => browserStorage.removeItems([`secure:${key}`]),
};
