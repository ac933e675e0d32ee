import { isFinished, isRunning, type Analysis } from '@shot-analysis/core';
import { QueryObserver } from '@tanstack/react-query';
import { localPush } from '@/services/push';
import { queryClient } from '@/services/query-client';
import { refreshTraining } from '@/store/training-log';
import { analysisQuery, refreshAnalyses } from './queries';
import { mediaUri } from './saved-analyses';

/** Often enough that a result is on screen within a second of being done. */
const POLL_MS = 400;

const watching = new Map<string, () => void>();

function announce(analysis: Analysis): void {
  const { id, userId } = analysis;
  const text = isFinished(analysis)
    ? `Your result is ready: ${analysis.overallScore} out of 100.`
    : 'Your shot could not be scored. Your credit was returned.';
  localPush.emit({ id: `result-${id}`, topic: 'results', text, path: `/result/${id}` });
  if (!isFinished(analysis)) return;
  void refreshTraining();
  void mediaUri(userId, id, 'video', analysis.videoUrl);
}

/** Polls a running analysis until it ends, then tells the player and renews every list. */
export function watchAnalysis(userId: string, id: string): void {
  if (watching.has(id)) return;
  const observer = new QueryObserver(queryClient, { ...analysisQuery(userId, id), refetchInterval: POLL_MS });
  const stop = observer.subscribe(({ data: analysis, isFetching }) => {
    if (isFetching || analysis === undefined || (analysis && isRunning(analysis.status))) return;
    observer.destroy();
    watching.delete(id);
    if (analysis) announce(analysis);
    void refreshAnalyses();
  });
  watching.set(id, stop);
}

export function stopWatching(): void {
  watching.forEach((stop) => stop());
  watching.clear();
}
