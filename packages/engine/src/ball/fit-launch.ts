import { distance } from '../body/geometry.ts';
import { fitPath, type Belief, type Path } from './fit-path.ts';
import { distanceToHands, type Spot } from './stills.ts';
import { depthInside } from './thumbnail.ts';
import { FINGERTIP_REACH, gravityAtSpeed, USUAL_GRAVITY, USUAL_RADIUS } from './units.ts';

const SIGHTING_ERROR = 0.06 * USUAL_RADIUS;
/** Real seconds. Later in the flight, air and perspective bend the path away from a parabola. */
const LAUNCH_SEC = 0.5;
/** Players' heights differ, and so does gravity in statures. */
const GRAVITY_DOUBT = 0.2;

/** A ball that is cut by the picture's edge, or that runs together with the hand, is placed less well. */
function errorOf(spot: Spot): number {
  if (depthInside(spot.still.picture, spot) < 0.9 * USUAL_RADIUS) return 6 * SIGHTING_ERROR;
  return distanceToHands(spot.still, spot) < 1.2 * FINGERTIP_REACH ? 2 * SIGHTING_ERROR : SIGHTING_ERROR;
}

function fitSpots(flight: Spot[], startSec: number, gravity: Belief): Path {
  return fitPath(
    flight.map((spot) => ({ x: spot.x, y: spot.y, t: spot.still.sec - startSec, error: errorOf(spot) })),
    gravity,
  );
}

/** The path through two or more sightings at any playback speed, on a clock that starts at `startSec`. */
export function fitFlight(flight: Spot[], startSec: number): Path {
  const [first, soon] = [flight[0]!, flight.slice(0, 4).at(-1)!];
  const value = gravityAtSpeed(distance(first, soon) / (soon.still.sec - first.still.sec));
  return fitSpots(flight, startSec, { value, error: 1.5 * value });
}

/** The flight from the release on. Gravity is known from the player's height, so a few sightings are enough. */
export function fitLaunch(flight: Spot[], releaseSec: number, timeScale: number | null): Path | null {
  const early = flight.filter(({ still }) => (still.sec - releaseSec) * (timeScale ?? 0) <= LAUNCH_SEC);
  if (early.length < 2) return null;
  if (timeScale === null) return fitFlight(early, releaseSec);
  const value = USUAL_GRAVITY * timeScale ** 2;
  return fitSpots(early, releaseSec, { value, error: GRAVITY_DOUBT * value });
}
