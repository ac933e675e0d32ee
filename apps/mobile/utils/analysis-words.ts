import { STATUS_WORDS, statusColour, type CriterionResult, type StatusColour } from '@shot-analysis/core';
import dayjs from 'dayjs';

/** "Jan 6", with the year when it is not this one. */
export function shotDay(instant: string): string {
  const day = dayjs(instant);
  return day.format(day.isSame(dayjs(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

export type StatusTone = StatusColour | 'muted';

/** An unseen row's number is only the average of the rest, so it never takes a status colour. */
export function statusOf({ score, confidence }: CriterionResult): { tone: StatusTone; word: string } {
  if (confidence === 'not_seen') return { tone: 'muted', word: 'Not seen' };
  const tone = statusColour(score);
  return { tone, word: STATUS_WORDS[tone] };
}

export function toneOfChange(change: number): StatusTone {
  if (change === 0) return 'muted';
  return change > 0 ? 'green' : 'red';
}

export function spokenChange(change: number): string {
  if (change === 0) return 'no change';
  return `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}
