import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@shot-analysis/core';
import type { KeyValueStore } from './key-value-store';

type Owner = Pick<User, 'authSubject'>;

const prefixOf = (owner: Owner) => `user/${owner.authSubject}/`;

const keysStartingWith = async (start: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));

/** Users whose data was erased: a write that was still on its way must not bring any of it back. */
const erased = new Set<string>();

/** One user's corner of the device's storage. Keep a value under 1 MB: Android cannot read back a row over 2 MB. */
export function userStorage(owner: Owner): KeyValueStore & { listKeys(start: string): Promise<string[]> } {
  const prefix = prefixOf(owner);
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      if (!erased.has(prefix)) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    listKeys: async (start) => (await keysStartingWith(prefix + start)).map((key) => key.slice(prefix.length)),
  };
}

export async function eraseUserStorage(owner: Owner): Promise<void> {
  const prefix = prefixOf(owner);
  erased.add(prefix);
  const keys = await keysStartingWith(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function reopenUserStorage(owner: Owner): void {
  erased.delete(prefixOf(owner));
}
