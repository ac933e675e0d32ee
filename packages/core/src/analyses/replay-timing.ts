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

type Spot = number[];

/** Across a longer gap between samples, a straight line no longer shows where the body or the ball was. */
const LONGEST_GAP_SEC = 0.15;

/**
 * The samples on either side of the frame that is on screen at `sec`, and how far between them it lies. Not every
 * frame has a sample: a fast clip is thinned, and the ball is lost for a moment as it leaves the hand.
 */
function samplesAround<Sample extends { sec: number }>(samples: readonly Sample[], sec: number, fps: number) {
  const next = samples.findIndex((sample) => sample.sec > sec);
  const [before, after] = [samples[(next < 0 ? samples.length : next) - 1], samples[next]];
  if (!before) return null;
  const framesOn = Math.floor((sec - before.sec) * fps);
  if (framesOn === 0) return { before, after: before, share: 0 };
  if (!after || after.sec - before.sec > LONGEST_GAP_SEC) return null;
  return { before, after, share: framesOn / fps / (after.sec - before.sec) };
}

function between(from: Spot | null, to: Spot | null | undefined, share: number): Spot | null {
  return from && to ? from.map((start, axis) => start + ((to[axis] ?? start) - start) * share) : null;
}

/** One spot for each of `REPLAY_JOINTS`, or none outside the part of the clip that was followed. */
export function jointsAt({ skeleton, fps }: Pick<Replay, 'skeleton' | 'fps'>, sec: number): (Spot | null)[] {
  const around = samplesAround(skeleton, sec, fps);
  return around?.before.joints.map((joint, index) => between(joint, around.after.joints[index], around.share)) ?? [];
}

export function ballAt({ ballPath, fps }: Pick<Replay, 'ballPath' | 'fps'>, sec: number): Spot | null {
  const around = samplesAround(ballPath, sec, fps);
  return around && between(around.before.at, around.after.at, around.share);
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
