import {
  localDateAt,
  type AnalysisSummary,
  type Criterion,
  type LocalDate,
  type Page,
  type Progress,
} from '@shot-analysis/core';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useOnline } from '@/hooks/use-online';
import { LISTS_KEY } from '@/services/analyses/queries';
import { api } from '@/services/api';
import { useUser } from '@/store/session';

export interface DateRange {
  from?: LocalDate;
  to?: LocalDate;
}

const PAGE_SIZE = 100;
/** A phone's width holds no more points than this. */
export const CHART_SHOTS = 200;

const allItems = ({ pages }: InfiniteData<Page<AnalysisSummary>>) => pages.flatMap((page) => page.items);

/** Only the whole history is stored. Offline, a range is cut from that. */
const storedUnless = (filtered: unknown) => (filtered ? { gcTime: 60_000, meta: { persist: false } } : {});

export function useHistory(range: DateRange = {}) {
  return useInfiniteQuery({
    queryKey: [LISTS_KEY, 'history', range],
    queryFn: ({ pageParam, signal }) =>
      api.get<Page<AnalysisSummary>>(
        '/analyses',
        { ...range, cursor: pageParam ?? undefined, limit: PAGE_SIZE },
        { signal },
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...storedUnless(range.from ?? range.to),
  });
}

/** The overall score, or one criterion, of the newest shots, oldest first. */
export function useProgress(filter: DateRange & { criterion?: Criterion } = {}) {
  return useQuery({
    queryKey: [LISTS_KEY, 'progress', filter],
    queryFn: ({ signal }) => api.get<Progress>('/analyses/progress', { ...filter, limit: CHART_SHOTS }, { signal }),
    select: (progress) => progress.points,
    ...storedUnless(filter.from ?? filter.to),
  });
}

/** Tells whether a moment lies in the range. Null while online, when the server does the filtering. */
function useOfflineFilter({ from = '', to = '9999' }: DateRange): ((instant: string) => boolean) | null {
  const { timezone } = useUser();
  if (useOnline()) return null;
  return (instant) => {
    const day = localDateAt(new Date(instant), timezone);
    return day >= from && day <= to;
  };
}

export function useHistoryWithin(range: DateRange) {
  const [query, stored, isWithin] = [useHistory(range), useHistory().data, useOfflineFilter(range)];
  return { query, shots: query.data ?? (isWithin && stored?.filter((shot) => isWithin(shot.createdAt))) ?? undefined };
}

export function useProgressWithin(range: DateRange, criterion?: Criterion) {
  const [query, stored, isWithin] = [
    useProgress({ ...range, criterion }),
    useProgress({ criterion }).data,
    useOfflineFilter(range),
  ];
  return { query, points: query.data ?? (isWithin && stored?.filter((point) => isWithin(point.at))) ?? undefined };
}

export function useRunningAnalyses() {
  return useQuery({
    queryKey: [LISTS_KEY, 'running'],
    queryFn: ({ signal }) => api.get<Page<AnalysisSummary>>('/analyses', { status: 'running' }, { signal }),
    select: (page) => page.items,
  });
}

/** Whether this shot beats every other that the player has made. */
export function useIsPersonalBest(analysisId: string): boolean {
  const points = useProgress().data ?? [];
  const own = points.find((point) => point.analysisId === analysisId);
  const isWholeHistory = points.length < CHART_SHOTS;
  return Boolean(
    own && isWholeHistory && points.length > 1 && points.every((point) => point === own || point.score < own.score),
  );
}
