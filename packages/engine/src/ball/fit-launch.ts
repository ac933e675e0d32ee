import { distance, toDegrees } from '../body/geometry.ts';
import type { Launch } from '../observation.ts';
import { gravityAtSpeed } from './find-flight.ts';
import { fitPathRobustly, type Belief, type Path } from './fit-path.ts';
import type { Spot } from './stills.ts';
import { depthInside } from './thumbnail.ts';
import { USUAL_GRAVITY, USUAL_RADIUS } from './units.ts';

/** Of a whole ball's centre; one cut by the picture's edge is placed less well. */
const SIGHTING_ERROR = 0.06 * USUAL_RADIUS;
const CUT_BALL_ERROR = 4 * SIGHTING_ERROR;
/** Real seconds. Later in the flight, air and perspective bend the path away from a parabola. */
const LAUNCH_SEC = 0.5;
const GRAVITY_DOUBT = 0.2;

/** The path through two or more sightings, on a clock that starts at `startSec`. */
export function fitFlight(flight: Spot[], startSec: number, gravity?: Belief): Path {
  const [first, soon] = [flight[0]!, flight.slice(0, 4).at(-1)!];
  const points = flight.map(({ x, y, still }) => ({
    x,
    y,
    t: still.sec - startSec,
    error: depthInside(still.picture, { x, y }) < 0.7 * USUAL_RADIUS ? CUT_BALL_ERROR : SIGHTING_ERROR,
  }));
  return fitPathRobustly(points, gravity ?? gravityAtSpeed(distance(first, soon) / (soon.still.sec - first.still.sec)));
}

/** The flight at the release. Gravity is known from the player's height, so a few sightings are enough. */
export function fitLaunch(flight: Spot[], releaseSec: number, timeScale: number | null): Launch | null {
  const early = flight.filter(({ still }) => (still.sec - releaseSec) * (timeScale ?? 0) <= LAUNCH_SEC);
  if (early.length < 2) return null;
  const value = USUAL_GRAVITY * (timeScale ?? 0) ** 2;
  const { velocity, velocityError, acceleration } = fitFlight(
    early,
    releaseSec,
    timeScale ? { value, error: GRAVITY_DOUBT * value } : undefined,
  );
  const angleError =
    Math.hypot(velocity.x * velocityError.y, velocity.y * velocityError.x) / (velocity.x ** 2 + velocity.y ** 2);
  return { velocity, gravity: acceleration.y, angleErrorDeg: toDegrees(angleError) };
}
