import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../key-value-store';
import { parseStoredTokens, subjectOf, type TokenStore } from './tokens';

const KEY = 'tokens';

/** A browser has no keychain. */
export const secretStore: KeyValueStore = AsyncStorage;

/** Read afresh each time, so that tabs share one rotating refresh token. */
export const tokenStore: TokenStore = {
  load: async () => parseStoredTokens(localStorage.getItem(KEY)),
  async save(tokens) {
    if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
    else localStorage.removeItem(KEY);
  },
};

// When another tab signs out or changes user, this one must not go on with the old user's data.
window.addEventListener('storage', ({ key, oldValue, newValue }) => {
  if (key !== KEY || !oldValue) return;
  if (subjectOf(parseStoredTokens(oldValue)) !== subjectOf(parseStoredTokens(newValue))) window.location.reload();
});
