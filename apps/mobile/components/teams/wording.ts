import { signedChange, type Team, type TeamEvent } from '@shot-analysis/core';
import dayjs from 'dayjs';
import type { ColorName } from '@/constants/colors';
import { toneOfChange } from '@/utils/analysis-words';
import { countAnalyses, timeOfDay } from '@/utils/words';

/** A change of score, or a dash where there is none to give. */
export function describeChange(change: number | null): { text: string; tone: ColorName } {
  if (change === null) return { text: '–', tone: 'muted' };
  return { text: signedChange(change), tone: toneOfChange(change) };
}

export function describeLoss({ analysisBalance, unusedGrants }: Team): string {
  const balance = `its balance of ${countAnalyses(analysisBalance ?? 0)}`;
  const grants = `${unusedGrants ?? 0} assigned but not yet used`;
  return `Deleting it loses ${balance}, ${grants}, its schedule and its chat. Players keep their shots and scores.`;
}

function dayAndTimeOf(instant: string): string {
  const year = dayjs(instant).isSame(dayjs(), 'year') ? undefined : 'numeric';
  const day = new Date(instant).toLocaleDateString([], { weekday: 'short', month: 'short', day: 'numeric', year });
  return `${day}, ${timeOfDay(instant)}`;
}

/** In the viewer's time zone, as is `describeSentAt`. */
export function describeSpan({ startsAt, endsAt }: TeamEvent): string {
  return `${dayAndTimeOf(startsAt)} – ${dayjs(endsAt).isSame(startsAt, 'day') ? timeOfDay(endsAt) : dayAndTimeOf(endsAt)}`;
}

export function describeSentAt(instant: string): string {
  return dayjs(instant).isSame(dayjs(), 'day') ? timeOfDay(instant) : dayAndTimeOf(instant);
}
