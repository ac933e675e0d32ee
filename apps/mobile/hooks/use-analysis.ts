import { isRunning, type AnalysisSummary, type Page } from '@shot-analysis/core';
import { useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/use-online';
import { analysisQuery, LISTS_KEY, refreshAnalyses, savedResultQuery } from '@/services/analyses/queries';
import { forgetAnalysis, mediaUri, type MediaKind } from '@/services/analyses/saved-analyses';
import { watchAnalysis } from '@/services/analyses/watch-analysis';
import { api, ApiError } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { useUser } from '@/store/session';

/** The server's copy, or the saved one until that comes. `analysis` is null when there is no such analysis. */
export function useAnalysis(id: string) {
  const userId = useUser().id;
  const query = useQuery(analysisQuery(userId, id));
  const saved = useQuery(savedResultQuery(userId, id));
  const analysis = query.data === undefined ? (saved.data ?? undefined) : query.data;

  const running = Boolean(analysis && isRunning(analysis.status));
  useEffect(() => {
    if (running) watchAnalysis(userId, id);
  }, [running, userId, id]);

  return { analysis, query, isReadingSaved: saved.isPending };
}

/** A video that takes longer than this to save is played from the server meanwhile. */
const SAVING_PATIENCE_MS = 5000;

/** Where to load a video or thumbnail from: undefined while it is on its way, null when it cannot be had. */
export function useMediaUri(analysis: Pick<AnalysisSummary, 'id' | 'userId'>, kind: MediaKind, link: string | null) {
  const { id, userId } = analysis;
  const usableLink = useOnline() ? link : null;
  const [found, setFound] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    let current = true;
    function settle(uri: string | null) {
      if (current) setFound({ id, uri });
      current = false;
    }
    void mediaUri(userId, id, kind, usableLink).then(settle);
    const impatience =
      kind === 'video' && usableLink ? setTimeout(settle, SAVING_PATIENCE_MS, api.url(usableLink)) : undefined;
    return () => {
      current = false;
      clearTimeout(impatience);
    };
  }, [userId, id, kind, usableLink]);

  return found?.id === id ? found.uri : undefined;
}

function dropFromHistory(id: string): void {
  queryClient.setQueriesData<InfiniteData<Page<AnalysisSummary>>>(
    { queryKey: [LISTS_KEY, 'history'] },
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
      },
  );
}

export function useDeleteAnalysis({ id, userId }: AnalysisSummary) {
  return useMutation({
    async mutationFn() {
      await api.delete(`/analyses/${id}`).catch((error: unknown) => {
        const isAlreadyGone = error instanceof ApiError && error.status === 404;
        if (!isAlreadyGone) throw error;
      });
      await forgetAnalysis(userId, id);
      dropFromHistory(id);
      for (const { queryKey } of [analysisQuery(userId, id), savedResultQuery(userId, id)])
        queryClient.setQueryData(queryKey, null);
      void refreshAnalyses();
      // The next shot's change is now counted from another one.
      void queryClient.invalidateQueries({ queryKey: ['analysis'], predicate: ({ queryKey }) => queryKey[1] !== id });
    },
  });
}
