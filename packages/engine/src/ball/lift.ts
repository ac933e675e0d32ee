import { median } from '../body/signal.ts';
import { handHeight, type Blob, type Still } from './stills.ts';
import { STATURE } from './units.ts';

/** About the last half second before the release, when the ball is clear of the body. */
const LIFT_FRAMES = 15;
const NEAR_TOP = 0.04 * STATURE;

/** The index of the still at which the hand first comes near its highest. */
export function topOfRaise(stills: Still[]): number {
  const heights = stills.map(handHeight);
  // The middle of three ignores a wrist misplaced for one frame.
  const steady = heights.map((_, index) => median(heights.slice(Math.max(0, index - 1), index + 2)));
  const highest = Math.max(...steady);
  return steady.findIndex((height) => height >= highest - NEAR_TOP);
}

export function liftUpTo(stills: Still[], top: number): Still[] {
  return stills.slice(Math.max(0, top + 1 - LIFT_FRAMES), top + 1);
}

/** The value that a measure of the sightings reaches in the clearest third of the lift, which blur and hands spare. */
export function atBestIn<Sighting extends Blob>(
  lift: Still[],
  held: Sighting[],
  measure: (sighting: Sighting) => number,
): number {
  const values = held.filter(({ still }) => lift.includes(still)).map(measure);
  return values.sort((a, b) => b - a)[Math.ceil(lift.length / 3) - 1] ?? 0;
}
