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

/** Where to load a video or thumbnail from: undefined while it is on its way, null when it cannot be had. */
export function useMediaUri(analysis: Pick<AnalysisSummary, 'id' | 'userId'>, kind: MediaKind, link: string | null) {
  const { id, userId } = analysis;
  const usableLink = useOnline() ? link : null;
  const [found, setFound] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    let current = true;
    void mediaUri(userId, id, kind, usableLink).then((uri) => current && setFound({ id, uri }));
    return () => void (current = false);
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
