import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { ApiError, isUnreachable } from './api/errors';
import { serializeWithinBudget } from './cache-budget';
import type { KeyValueStore } from './key-value-store';

/** Change this when a cached reply changes shape, so that an updated app drops the old ones. */
const CACHE_VERSION = '1';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // What leaves memory also leaves the stored cache, and would be missing offline.
      gcTime: Infinity,
      // After an unanswered request the app is offline, so that retry waits for the server to come back.
      retry: (failures, error) =>
        isUnreachable(error) || (failures < 2 && error instanceof ApiError && error.status >= 500),
    },
    // A write fails in plain sight instead of waiting unseen for the network.
    mutations: { networkMode: 'always' },
  },
});

let stopStoring: (() => void) | undefined;

/** Fills the cache from one user's storage and keeps it stored there. `meta: { persist: false }` opts a query out. */
export async function openCache(storage: KeyValueStore): Promise<void> {
  closeCache();
  const persister = createAsyncStoragePersister({
    storage,
    key: 'cache',
    throttleTime: 500,
    serialize: serializeWithinBudget,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // An unreadable cache is discarded by the library and fetched again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  // The stored copy may be behind the server, however young it is.
  void queryClient.invalidateQueries();
  stopStoring = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  });
}

export function closeCache(): void {
  stopStoring?.();
  queryClient.clear();
}
