import type { Physique } from './physique.ts';
import { add, elevated, radians, times, type Vector } from './vector.ts';

const BOUNCE = 0.72;
const SPEED_KEPT_IN_NET = 0.3;

/** The ball's free flight from the hand through the rim, and its bounces below. */
export function flightFrom(
  origin: Vector,
  launchDeg: number,
  { gravity, rimDistance, rimHeight, ballRadius }: Physique,
) {
  const [run, rise] = [rimDistance - origin[0], rimHeight - origin[1]];
  const rimSec = Math.sqrt((2 * (run * Math.tan(radians(launchDeg)) - rise)) / gravity);
  const velocity = times(elevated(launchDeg), run / rimSec / Math.cos(radians(launchDeg)));

  function heightBelowRim(sec: number): number {
    let height = rimHeight - ballRadius;
    let speed = (velocity[1] - gravity * rimSec) * SPEED_KEPT_IN_NET;
    for (let left = sec, bounces = 0; bounces < 12; bounces++) {
      const impact = Math.sqrt(speed ** 2 + 2 * gravity * height);
      const airSec = (speed + impact) / gravity;
      if (left < airSec) return ballRadius + height + speed * left - (gravity * left ** 2) / 2;
      [left, height, speed] = [left - airSec, 0, impact * BOUNCE];
    }
    return ballRadius;
  }

  const at = (sec: number): Vector =>
    sec < rimSec
      ? add(origin, times(velocity, sec), [0, (-gravity * sec ** 2) / 2, 0])
      : [rimDistance, heightBelowRim(sec - rimSec), origin[2]];
  return { at, velocity, rimSec };
}
