import { sum } from '../body/signal.ts';
import { learnBallColours } from './ball-colours.ts';
import { centreOnOutline, fitRadius } from './fit-outline.ts';
import type { BallLook } from './held-candidates.ts';
import { liftUpTo } from './lift.ts';
import type { Blob, Still } from './stills.ts';
import { trackHeld } from './track-held.ts';
import { STATURE, USUAL_RADIUS } from './units.ts';

/** The ball beside an adult and beside a child. */
const TRIAL_RADII = [0.063 * STATURE, 0.08 * STATURE];
/** By this many frames after the release the ball is well clear of the hands. */
const GONE_FRAMES = 6;
const SAMPLES = 6;

/**
 * Learns the ball's size and colours from its lift up to the still at `top`, where it is sharpest, helped by the
 * first of its flight if that was seen.
 */
export function learnLook(stills: Still[], top: number, flight: Blob[]): BallLook {
  const without = [stills[top + GONE_FRAMES] ?? stills.at(-1)!, stills.at(-1)!].map(({ picture }) => picture);
  const flying = flight.slice(0, SAMPLES);
  const colours = flying.length > 0 ? learnBallColours(flying, USUAL_RADIUS, stills) : null;
  const lift = liftUpTo(stills, top);
  const [lifted = []] = TRIAL_RADII.map((radius) => trackHeld(lift, { radius, colours, without })).sort(
    (a, b) => total(b) - total(a),
  );

  const clearest = lifted.toSorted((a, b) => b.score - a.score).slice(0, SAMPLES);
  const radius = fitRadius(clearest.length > 1 ? clearest : [...clearest, ...flying]);
  const sightings = [...clearest.map((blob) => centreOnOutline(blob, radius)), ...flying];
  return { radius, colours: learnBallColours(sightings, radius, stills), without };
}

const total = (blobs: Blob[]) => sum(blobs.map(({ score }) => score ** 2));
