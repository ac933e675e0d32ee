import type { Replay } from '../shot/replay.ts';
import type { Phases } from '../shot/result.ts';

/** Seconds, from the first to the last that is played. */
export interface TimeSpan {
  from: number;
  to: number;
}

export interface PhaseMarker {
  label: string;
  /** Null when the clip does not hold the phase. */
  sec: number | null;
}

export function phaseMarkers({ load, set, release, land }: Phases): PhaseMarker[] {
  return [
    { label: 'Load', sec: load },
    { label: 'Set', sec: set },
    { label: 'Release', sec: release },
    { label: 'Landing', sec: land },
  ];
}

/** A sample older than this no longer shows where the body or the ball is. */
const LONGEST_HOLD_SEC = 0.1;

/** The sample for the video frame that is on screen at `sec`: the last one at or before it. */
export function sampleAt<Sample extends { sec: number }>(samples: readonly Sample[], sec: number): Sample | undefined {
  let shown: Sample | undefined;
  for (const sample of samples) {
    if (sample.sec <= sec && (!shown || sample.sec >= shown.sec)) shown = sample;
  }
  return shown && sec - shown.sec <= LONGEST_HOLD_SEC ? shown : undefined;
}

/** A player sent to a frame's exact time may round down to the frame before, so it is sent a little way in. */
export function insideFrame(sec: number, { fps }: Pick<Replay, 'fps'>): number {
  return sec + 0.3 / fps;
}

const LEAD_IN_SEC = 2;
const LEAD_OUT_SEC = 1.5;
/** Stops short of the end, where a player would stop or loop by itself. */
const END_MARGIN_SEC = 0.1;

/** The stretch around the release, at 0, that every one of the clips holds. */
export function spanAroundRelease(clips: readonly { releaseSec: number; durationSec: number }[]): TimeSpan {
  const before = Math.min(LEAD_IN_SEC, ...clips.map((clip) => clip.releaseSec));
  const after = Math.min(LEAD_OUT_SEC, ...clips.map((clip) => clip.durationSec - clip.releaseSec - END_MARGIN_SEC));
  return { from: -before, to: Math.max(after, 0) };
}
