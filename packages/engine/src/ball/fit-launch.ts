import { distance, minus } from '../body/geometry.ts';
import { fitPath, type Belief, type Path } from './fit-path.ts';
import { distanceToHands, type Spot } from './stills.ts';
import { depthInside } from './thumbnail.ts';
import { FINGERTIP_REACH, GRAVITY_DOUBT, gravityAtSpeed, metreSize, USUAL_GRAVITY, USUAL_RADIUS } from './units.ts';

const SIGHTING_ERROR = 0.06 * USUAL_RADIUS;
/** Real seconds. Later in the flight, air and perspective bend the path away from a parabola. */
const LAUNCH_SEC = 0.5;
const SIGHTINGS_BEFORE_RIM = 18;

/** A ball that is cut by the picture's edge, or that runs together with the hand, is placed less well. */
function errorOf(spot: Spot): number {
  const depth = depthInside(spot.still.picture, spot);
  if (depth < 0.7 * USUAL_RADIUS) return (depth < 0 ? 4 : 2) * SIGHTING_ERROR;
  return distanceToHands(spot.still, spot) < 1.2 * FINGERTIP_REACH ? 1.5 * SIGHTING_ERROR : SIGHTING_ERROR;
}

function fitSpots(flight: Spot[], startSec: number, gravity: Belief): Path {
  return fitPath(
    flight.map((spot) => ({ x: spot.x, y: spot.y, t: spot.still.sec - startSec, error: errorOf(spot) })),
    gravity,
  );
}

/**
 * The path through two or more sightings at any playback speed, on a clock that starts at `startSec`. Gravity may
 * differ by `gravityDoubt` times what the ball's speed suggests.
 */
export function fitFlight(flight: Spot[], startSec: number, gravityDoubt = 1): Path {
  const [first, soon] = [flight[0]!, flight.slice(0, 4).at(-1)!];
  const value = gravityAtSpeed(distance(first, soon) / (soon.still.sec - first.still.sec));
  return fitSpots(flight, startSec, { value, error: gravityDoubt * value });
}

/** The flight from the release on. Gravity is known from the size of player and ball, so a few sightings are enough. */
export function fitLaunch(flight: Spot[], releaseSec: number, timeScale: number | null, radius: number): Path | null {
  const early = flight.filter(({ still }) => (still.sec - releaseSec) * (timeScale ?? 0) <= LAUNCH_SEC);
  if (early.length < 2) return null;
  if (timeScale === null) return fitFlight(early, releaseSec, 2 * GRAVITY_DOUBT);
  const value = USUAL_GRAVITY * metreSize(radius) * timeScale ** 2;
  return fitSpots(early, releaseSec, { value, error: GRAVITY_DOUBT * value });
}

/** The sightings that lie on one flight: without slivers at the picture's edge, strays, or the bounce off the rim. */
export function onOnePath(flight: Spot[], releaseSec: number, radius: number): Spot[] {
  const firstCut = flight.findIndex((spot) => depthInside(spot.still.picture, spot) < radius);
  const whole = flight.slice(0, Math.min(firstCut < 0 ? Infinity : firstCut, SIGHTINGS_BEFORE_RIM));
  if (whole.length < 4) return flight;
  const { at, velocityAt } = fitFlight(whole, releaseSec);
  return flight.filter((spot) => {
    const t = spot.still.sec - releaseSec;
    const [miss, velocity] = [minus(spot, at(t)), velocityAt(t)];
    const offPath = Math.abs(miss.x * velocity.y - miss.y * velocity.x) / Math.hypot(velocity.x, velocity.y);
    return offPath < (whole.includes(spot) ? 0.6 : 0.3) * radius;
  });
}

/** The path with gravity left for the sightings alone to decide. */
export function fitFreely(flight: Spot[], releaseSec: number): Path {
  return fitFlight(flight.slice(0, SIGHTINGS_BEFORE_RIM), releaseSec, 20);
}
