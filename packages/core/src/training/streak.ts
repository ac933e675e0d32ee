import { z } from 'zod';
import { addDays, weekStartOf, type LocalDate } from '../calendar.ts';
import { trainingTypeSchema, type TrainingFields } from './entry.ts';
import type { AnalysisDay } from './sync.ts';

const STREAK_WEEKS_SHOWN = 12;

const streakWeekSchema = z.object({
  /** A Monday. */
  weekStart: z.string(),
  filled: z.boolean(),
  minutes: z.record(trainingTypeSchema, z.int()),
  analyses: z.int(),
});
export type StreakWeek = z.infer<typeof streakWeekSchema>;

export const streakSchema = z.object({
  current: z.int(),
  longest: z.int(),
  /** The last 12 weeks, oldest first. The counts above cover all history. */
  weeks: z.array(streakWeekSchema),
});
export type Streak = z.infer<typeof streakSchema>;

export interface TrainingHistory {
  entries: Iterable<Pick<TrainingFields, 'date' | 'type' | 'minutes'>>;
  analysisDays: Iterable<AnalysisDay>;
}

const DAY_MS = 86_400_000;

/** Numbers the Monday-to-Sunday weeks in order. Plain arithmetic, since it runs once for each entry of a long log. */
export function weekNumberOf(date: LocalDate): number {
  const daysSinceEpoch = Date.parse(date) / DAY_MS;
  // 1 January 1970 was a Thursday.
  return Math.floor((daysSinceEpoch + 3) / 7);
}

/**
 * A week is filled by one entry or one finished analysis. The current streak ends with this week, or with last week
 * while this one is still empty. The app and the server both call this.
 */
export function streakOf({ entries, analysisDays }: TrainingHistory, today: LocalDate): Streak {
  const thisWeek = weekNumberOf(today);
  const firstShown = thisWeek - STREAK_WEEKS_SHOWN + 1;
  const monday = weekStartOf(today);
  const weeks = Array.from({ length: STREAK_WEEKS_SHOWN }, (_, index): StreakWeek => {
    const weekStart = addDays(monday, 7 * (firstShown + index - thisWeek));
    return { weekStart, filled: false, minutes: { form_work: 0, basketball_time: 0 }, analyses: 0 };
  });

  const filled = new Set<number>();
  /** Gives the week back when it is one of those shown. */
  function fill(date: LocalDate): StreakWeek | undefined {
    const number = weekNumberOf(date);
    // After a flight west, a date can lie in a week that has not begun here.
    if (number <= thisWeek) filled.add(number);
    const week = weeks[number - firstShown];
    if (week) week.filled = true;
    return week;
  }
  for (const { date, type, minutes } of entries) {
    const week = fill(date);
    if (week) week.minutes[type] += minutes;
  }
  for (const { date, analyses } of analysisDays) {
    const week = fill(date);
    if (week) week.analyses += analyses;
  }

  function runEndingWith(last: number): number {
    let length = 0;
    while (filled.has(last - length)) length++;
    return length;
  }
  let longest = 0;
  for (const number of filled) if (!filled.has(number + 1)) longest = Math.max(longest, runEndingWith(number));
  return { current: runEndingWith(thisWeek) || runEndingWith(thisWeek - 1), longest, weeks };
}
