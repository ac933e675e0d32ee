import { isRunning, type Analysis } from '@shot-analysis/core';
import { queryOptions } from '@tanstack/react-query';
import { CREDITS_KEY } from '@/hooks/use-credits';
import { api, ApiError } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { forgetAnalysis, readSavedResult, saveResult } from './saved-analyses';

/** Opens the key of every list of analyses and of every chart. */
export const LISTS_KEY = 'analyses';

/** Results are large and are saved as files, so they neither stay in memory nor enter the stored cache. */
const RESULT_CACHING = { gcTime: 60_000, meta: { persist: false } };

/** Null for an analysis that no longer exists. */
async function fetchAnalysis(userId: string, id: string): Promise<Analysis | null> {
  try {
    const analysis = await api.get<Analysis>(`/analyses/${encodeURIComponent(id)}`);
    if (!isRunning(analysis.status)) void saveResult(userId, analysis);
    return analysis;
  } catch (error) {
    // A mistyped link is refused as a bad request.
    if (!(error instanceof ApiError && [400, 404].includes(error.status))) throw error;
    await forgetAnalysis(userId, id);
    return null;
  }
}

export const analysisQuery = (userId: string, id: string) =>
  queryOptions({ queryKey: ['analysis', id], queryFn: () => fetchAnalysis(userId, id), ...RESULT_CACHING });

export const savedResultQuery = (userId: string, id: string) =>
  queryOptions({
    queryKey: ['saved-result', id],
    queryFn: () => readSavedResult(userId, id),
    networkMode: 'always',
    ...RESULT_CACHING,
  });

/** Renews what an analysis changes when it starts, ends or is deleted. */
export async function refreshAnalyses(): Promise<void> {
  await Promise.all([[LISTS_KEY], CREDITS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
