import { weekNumberOf, weekStartOf, type LocalDate, type StreakWeek, type TrainingFields } from '@shot-analysis/core';
import type { LogEntry } from '@/services/training/training-log';

export interface WeekHeading {
  weekStart: LocalDate;
  minutes: StreakWeek['minutes'];
}

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

/** The server's order: newest day first, and within a day the entry logged last. */
export function newestFirst(entries: readonly LogEntry[]): LogEntry[] {
  return [...entries].sort(
    (a, b) => descending(a.date, b.date) || descending(a.createdAt, b.createdAt) || descending(a.id, b.id),
  );
}

/** The first `count` of the sorted entries, each week under a heading whose totals cover that whole week. */
export function rowsByWeek(sorted: readonly LogEntry[], count: number): (WeekHeading | LogEntry)[] {
  const rows: (WeekHeading | LogEntry)[] = [];
  let heading: WeekHeading | undefined;
  for (const [index, entry] of sorted.entries()) {
    if (!heading || weekNumberOf(entry.date) !== weekNumberOf(heading.weekStart)) {
      if (index >= count) break;
      heading = { weekStart: weekStartOf(entry.date), minutes: { form_work: 0, basketball_time: 0 } };
      rows.push(heading);
    }
    heading.minutes[entry.type] += entry.minutes;
    if (index < count) rows.push(entry);
  }
  return rows;
}

/** What a new entry starts from: the type and minutes that were logged last, on any device. */
export function usualSession(entries: readonly LogEntry[]): Pick<TrainingFields, 'type' | 'minutes'> {
  let last: LogEntry | undefined;
  for (const entry of entries) if (!last || entry.createdAt >= last.createdAt) last = entry;
  return { type: last?.type ?? 'form_work', minutes: last?.minutes ?? 30 };
}
