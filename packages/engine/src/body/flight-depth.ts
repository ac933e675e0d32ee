import type { BallTrack } from '../observation.ts';
import { ramp } from './geometry.ts';
import type { Skeleton } from './skeleton.ts';
import { smoothSignal } from './smoothing.ts';

const BEFORE_THE_RIM_SEC = 0.75;

/**
 * How fast the ball's pace across the picture changes, as a share per second. A ball keeps its pace in flight, so
 * one that seems to slow or quicken is flying away from the camera or towards it. Zero when the flight is too short
 * to tell.
 */
export function paceChange({ clock, cameraShift }: Skeleton, { flight }: BallTrack): number {
  const early = flight.filter(({ sec }) => clock.fromFile(sec) <= BEFORE_THE_RIM_SEC);
  const times = early.map(({ sec }) => clock.fromFile(sec));
  const [first = 0, last = 0] = [times[0], times.at(-1)];
  const enough = ramp(last - first, 0.15, 0.3) * ramp(early.length, 5, 9);
  if (enough === 0) return 0;

  const across = early.map(({ sec, x }) => x - cameraShift(clock.fromFile(sec)).x);
  const x = smoothSignal(times, across, 0.15);
  const middle = (first + last) / 2;
  const ratio = Math.abs((x(last) - x(middle)) / (x(middle) - x(first)));
  return (enough * Math.abs(Math.log(ratio))) / (middle - first);
}
