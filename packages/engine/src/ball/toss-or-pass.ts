import { toDegrees } from '../body/geometry.ts';
import { median } from '../body/signal.ts';
import type { Path } from './fit-path.ts';
import { handHeight, type Still } from './stills.ts';
import { STATURE } from './units.ts';

/** No shot this flat reaches a rim, and none this steep travels to one. */
const LAUNCH_DEG = { flattest: 20, steepest: 81 };
/** Shoulders look narrower than this only from the side. */
const SIDE_ON_SHOULDERS = 0.07 * STATURE;
const HAND_OVERHEAD = 0.18 * STATURE;

/** From the front a real shot also goes straight up, so that alone does not make a toss. */
export function isTossOrPass(launch: Path, followThrough: Still[]): boolean {
  const { x, y } = launch.velocityAt(0);
  const angle = toDegrees(Math.atan2(-y, Math.abs(x)));
  const doubt = 2 * launch.angleErrorDeg;
  if (angle - doubt <= LAUNCH_DEG.steepest) return angle + doubt < LAUNCH_DEG.flattest;
  const isSideOn = median(followThrough.map(({ shoulderWidth }) => shoulderWidth)) < SIDE_ON_SHOULDERS;
  return isSideOn || Math.max(...followThrough.map(handHeight)) < HAND_OVERHEAD;
}
