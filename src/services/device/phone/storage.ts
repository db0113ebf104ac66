import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageAdapter } from '../storage';

export const phoneStorage: StorageAdapter = {
  listKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  // AsyncStorage rejects an empty array in both batch calls.
  setItems: async (entries) => {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeItems: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
