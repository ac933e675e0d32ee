import {
  addDays,
  formatMinutes,
  TRAINING_TYPE_LABELS,
  TRAINING_TYPES,
  weekNumberOf,
  type LocalDate,
  type Streak,
  type StreakWeek,
} from '@shot-analysis/core';
import dayjs from 'dayjs';
import { countAnalyses } from './words';

const yearUnlessCurrent = (date: LocalDate, today: LocalDate) =>
  date.slice(0, 4) === today.slice(0, 4) ? '' : `, ${date.slice(0, 4)}`;

export function dayLabel(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return dayjs(date).format('ddd, MMM D') + yearUnlessCurrent(date, today);
}

export function weekLabel(weekStart: LocalDate, today: LocalDate): string {
  const weeksAgo = weekNumberOf(today) - weekNumberOf(weekStart);
  if (weeksAgo === 0) return 'This week';
  if (weeksAgo === 1) return 'Last week';
  const sunday = addDays(weekStart, 6);
  const end = dayjs(sunday).format(sunday.slice(0, 7) === weekStart.slice(0, 7) ? 'D' : 'MMM D');
  return `${dayjs(weekStart).format('MMM D')} – ${end}${yearUnlessCurrent(sunday, today)}`;
}

/** "Form work 45 min", for each type that was trained. */
export function totalsByType(minutes: StreakWeek['minutes']): string[] {
  return TRAINING_TYPES.filter((type) => minutes[type] > 0).map(
    (type) => `${TRAINING_TYPE_LABELS[type]} ${formatMinutes(minutes[type])}`,
  );
}

export const totalOf = (minutes: StreakWeek['minutes']) => minutes.form_work + minutes.basketball_time;

export function weekSummary({ filled, minutes, analyses }: StreakWeek): string {
  if (!filled) return 'nothing logged';
  return [...totalsByType(minutes), ...(analyses > 0 ? [countAnalyses(analyses)] : [])].join(', ');
}

/** Always points at the next session, and never at a missed one. */
export function encouragement({ current, longest, weeks }: Streak): string {
  if (longest === 0) return 'One session or one analysis starts your streak.';
  if (current === 0) return 'A fresh week. One session starts a new streak.';
  if (!weeks.at(-1)?.filled) return `One session this week makes it ${current + 1}.`;
  if (current === 1) return 'This week is in. Good start!';
  return current === longest ? 'This week is in. Your best run yet!' : 'This week is in. Keep it rolling!';
}
