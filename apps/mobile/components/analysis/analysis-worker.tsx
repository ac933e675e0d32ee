import type { User } from '@shot-analysis/core';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useHistory, useProgress, useRunningAnalyses } from '@/hooks/use-history';
import { useOnline } from '@/hooks/use-online';
import { goToShopForCredit } from '@/hooks/use-start-analysis';
import { registerAccountData } from '@/services/account-data';
import { openingDraft } from '@/services/analyses/draft';
import { analysisQuery } from '@/services/analyses/queries';
import { forgetAllBut, hasSavedResult } from '@/services/analyses/saved-analyses';
import { sendDraft, stopSending } from '@/services/analyses/send-draft';
import { stopWatching, watchAnalysis } from '@/services/analyses/watch-analysis';
import { discardSharedImage } from '@/services/media/share-image';
import { eraseUserFiles } from '@/services/media/user-files';
import { queryClient } from '@/services/query-client';
import { useDraft, type SendOutcome } from '@/store/analysis-draft';
import { notify } from '@/store/notice';
import { useUser } from '@/store/session';

/** The newest results are saved even if they were never opened here. */
const RESULTS_SAVED_AHEAD = 10;
/** A list takes a moment to arrive, and a file saved in that moment may be newer than it. */
const LIST_AGE_MARGIN_MS = 60_000;

const ACCOUNT_DATA = {
  unsynced: () => (useDraft.getState().draft ? '1 clip that has not been analysed' : null),
  clear(user: User) {
    stopSending();
    discardSharedImage();
    return eraseUserFiles(user.id);
  },
};

/** Takes up the draft of the last run, and goes on sending it if the player had asked for that. */
function useResumedDraft(user: User): void {
  const readDraft = useEffectEvent(() => openingDraft(user).catch(() => null));
  const resume = useEffectEvent(() => {
    const credit = useDraft.getState().draft?.credit;
    if (credit) void sendDraft(user, credit);
  });

  useEffect(() => {
    let mounted = true;
    void readDraft().then((draft) => {
      if (!mounted) return;
      useDraft.setState({ loaded: true, draft });
      resume();
    });
    return () => {
      mounted = false;
      stopSending();
      useDraft.setState(useDraft.getInitialState());
    };
  }, [user.id]);
}

/** Leads on from New analysis when sending ends. On any other screen it only speaks up about a failure. */
function useSendOutcomes(): void {
  const isWaiting = usePathname() === '/new-analysis';
  const follow = useEffectEvent((outcome: SendOutcome) => {
    if (outcome.kind === 'started') {
      if (isWaiting) router.replace(`/result/${outcome.analysisId}`);
    } else if (!isWaiting) {
      const action = { label: 'Open', onPress: () => router.navigate('/new-analysis') };
      notify({ message: `Your clip was not sent. ${outcome.message}`, tone: 'error', action });
    } else if (outcome.kind === 'no_credit') goToShopForCredit();
  });

  useEffect(
    () => useDraft.subscribe(({ outcome }, before) => outcome && outcome !== before.outcome && follow(outcome)),
    [],
  );
}

function useRunningWatch(userId: string): void {
  const running = useRunningAnalyses().data;
  useEffect(() => running?.forEach(({ id }) => watchAnalysis(userId, id)), [running, userId]);
  useEffect(() => stopWatching, []);
}

/** Keeps the files on this device in step with the server, so that History opens offline. */
function useSavedFiles(userId: string): void {
  const online = useOnline();
  const points = useProgress().data;
  const { data: history, dataUpdatedAt, hasNextPage, isFetching, isFetchedAfterMount } = useHistory();

  useEffect(() => {
    if (!online) return;
    for (const { analysisId } of points?.slice(-RESULTS_SAVED_AHEAD) ?? []) {
      hasSavedResult(userId, analysisId)
        .then((saved) => (saved ? undefined : queryClient.prefetchQuery(analysisQuery(userId, analysisId))))
        .catch(() => {});
    }
  }, [online, points, userId]);

  useEffect(() => {
    if (!history || hasNextPage || isFetching || !isFetchedAfterMount) return;
    const ids = new Set(history.map((shot) => shot.id));
    forgetAllBut(userId, ids, dataUpdatedAt - LIST_AGE_MARGIN_MS).catch(() => {});
  }, [history, dataUpdatedAt, hasNextPage, isFetching, isFetchedAfterMount, userId]);
}

/** The work on analyses that goes on whichever screen is open. */
export function AnalysisWorker() {
  const user = useUser();
  useEffect(() => registerAccountData(ACCOUNT_DATA), []);
  useResumedDraft(user);
  useSendOutcomes();
  useRunningWatch(user.id);
  useSavedFiles(user.id);
  return null;
}
