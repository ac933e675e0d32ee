import type { TokenPair } from '@shot-analysis/core';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../key-value-store';
import { parseStoredTokens, type TokenStore } from './tokens';

const KEY = 'tokens';
// Readable while the phone is locked, so that an upload can finish, and never copied to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

/** The keychain is slow, so it is read once. */
let held: Promise<TokenPair | null> | undefined;

export const tokenStore: TokenStore = {
  load: () => (held ??= secretStore.getItem(KEY).then(parseStoredTokens, () => null)),
  save(tokens) {
    held = Promise.resolve(tokens);
    return tokens ? secretStore.setItem(KEY, JSON.stringify(tokens)) : secretStore.removeItem(KEY);
  },
};
