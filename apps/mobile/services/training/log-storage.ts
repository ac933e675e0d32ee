import type { KeyValueStore } from '../key-value-store';

export interface LogStorage extends KeyValueStore {
  listKeys(prefix: string): Promise<string[]>;
}

/** A value that cannot be read counts as missing, so that one damaged key does not close the whole log. */
export async function readJson<Value>(storage: KeyValueStore, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
