import type { PoseFrame, ShotObservation } from '../observation.ts';
import { clamp } from './geometry.ts';
import { partOf, SIDES } from './parts.ts';
import { mean } from './signal.ts';

/** Turns the file's seconds into real seconds from the release, and back. */
export interface Clock {
  fromFile(sec: number): number;
  toFile(t: number): number;
  /** Distinct frames per real second. */
  fps: number;
  /** False when the clip is slowed by an unknown amount: phases can then be found, but not timed. */
  isReal: boolean;
}

const TYPICAL_LIFT_SEC = 0.33;

/** A pace at which the lift from the shoulders lasts as long as most do, so that windows in seconds still fit. */
function guessTimeScale({ poses, releaseSec }: ShotObservation): number {
  const depth = (frame: PoseFrame, part: 'wrist' | 'shoulder') =>
    mean(SIDES.map((side) => partOf(frame, side, part).y));
  const lift = poses.findLast((frame) => frame.sec < releaseSec && depth(frame, 'wrist') > depth(frame, 'shoulder'));
  return clamp(TYPICAL_LIFT_SEC / (releaseSec - ((lift ?? poses[0])?.sec ?? 0)), 1 / 16, 1);
}

export function clockOf(observation: ShotObservation): Clock {
  const { releaseSec, timeScale, picture } = observation;
  const scale = timeScale ?? guessTimeScale(observation);
  return {
    fromFile: (sec) => (sec - releaseSec) * scale,
    toFile: (t) => releaseSec + t / scale,
    fps: picture.fps / scale,
    isReal: timeScale !== null,
  };
}
