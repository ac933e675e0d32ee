import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@shot-analysis/core';
import type { KeyValueStore } from './key-value-store';

type Owner = Pick<User, 'authSubject'>;

const prefixOf = (owner: Owner) => `user/${owner.authSubject}/`;

/** Users whose data was erased: a write that was still on its way must not bring any of it back. */
const erased = new Set<string>();

/** One user's corner of the device's storage. Keep a value under 1 MB: Android cannot read back a row over 2 MB. */
export function userStorage(owner: Owner): KeyValueStore {
  const prefix = prefixOf(owner);
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      if (!erased.has(prefix)) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  };
}

export async function eraseUserStorage(owner: Owner): Promise<void> {
  const prefix = prefixOf(owner);
  erased.add(prefix);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function reopenUserStorage(owner: Owner): void {
  erased.delete(prefixOf(owner));
}
