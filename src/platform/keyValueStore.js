import AsyncStorage from '@react-native-async-storage/async-storage';

/** Durable strings. Only `createLocalStore` writes here, and it encrypts each value. */
export const keyValueStore = {
  /** Resolves to the values of `keys` in the same order, with null for a missing key. */
  async getMany(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  async removeMany(keys) {
    // The native modules reject an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  getKeys: () => AsyncStorage.getAllKeys(),
};
