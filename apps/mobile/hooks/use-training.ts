import { localDateAt, streakOf, type LocalDate, type Streak } from '@shot-analysis/core';
import { useMemo } from 'react';
import type { LogView } from '@/services/training/training-log';
import { useTrainingLog } from '@/store/training-log';
import { deviceTimeZone } from '@/utils/time-zone';
import { useNow } from './use-now';
import { useOnline } from './use-online';

/** The date on this device's calendar. It turns at midnight while the app is open. */
export function useToday(): LocalDate {
  return localDateAt(useNow(), deviceTimeZone());
}

export interface Training {
  view: LogView;
  streak: Streak;
  today: LocalDate;
}

/** Null while the log is being read, or fetched to this device for the first time. */
export function useTraining(): Training | null {
  const view = useTrainingLog((state) => state.view);
  const today = useToday();
  const online = useOnline();
  return useMemo(() => {
    if (!view) return null;
    const isFirstFetch = !view.downloaded && online && !view.syncFailure && view.pendingWrites === 0;
    return isFirstFetch ? null : { view, today, streak: streakOf(view, today) };
  }, [view, today, online]);
}
