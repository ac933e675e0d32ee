import type { CreditEntry, Credits, Page } from '@shot-analysis/core';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

/** Invalidating this renews the credit history too. */
export const CREDITS_KEY = ['credits'];

export const creditsQuery = queryOptions({
  queryKey: CREDITS_KEY,
  queryFn: ({ signal }) => api.get<Credits>('/me/credits', undefined, { signal }),
  // Weeks turn and plans lapse by the server's clock, with nothing done on this device.
  refetchInterval: 60_000,
});

export function useCredits() {
  return useQuery(creditsQuery);
}

export function useCreditHistory() {
  return useInfiniteQuery({
    queryKey: [...CREDITS_KEY, 'history'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<CreditEntry>>('/me/credits/history', { cursor }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
