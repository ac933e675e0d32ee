import type { TokenPair } from '@shot-analysis/core';
import * as SecureStore from 'expo-secure-store';
import { parseStoredTokens, type TokenStore } from './tokens';

const KEY = 'tokens';
// Readable while the phone is locked, so that an upload can finish, and never copied to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain is slow, so it is read once. */
let held: Promise<TokenPair | null> | undefined;

export const tokenStore: TokenStore = {
  load: () => (held ??= SecureStore.getItemAsync(KEY, OPTIONS).then(parseStoredTokens, () => null)),
  save(tokens) {
    held = Promise.resolve(tokens);
    return tokens
      ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS);
  },
};
