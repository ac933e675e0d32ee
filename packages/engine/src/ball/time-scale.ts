import type { Path } from './fit-path.ts';
import { USUAL_GRAVITY, USUAL_LAUNCH_SPEED } from './units.ts';

/** What phones offer: 60, 120 and 240 frames a second, played at 30. */
const COMMON_SCALES = [1 / 2, 1 / 4, 1 / 8];
/** As shares of the usual. Even a soft shot from under the basket is faster than `surely`. */
const SLOW_SPEED = { perhaps: 0.72, surely: 0.4 };
const SLOW_GRAVITY = 0.45;
/** The scale goes with gravity's root, so this tells it to about an eighth. */
const LARGEST_GRAVITY_ERROR = 0.25;

/**
 * Real seconds per second of the file, from a flight fitted with gravity left free. Slow motion needs both a slow
 * ball and a slow fall: a close shot is also slow, and one toward the camera also seems to fall slowly.
 */
export function findTimeScale(path: Path): number | null {
  const { x, y } = path.velocityAt(0);
  const speed = Math.hypot(x, y) / USUAL_LAUNCH_SPEED;
  const [gravity, error] = [path.gravity.value / USUAL_GRAVITY, path.gravity.error / USUAL_GRAVITY];
  if (speed > SLOW_SPEED.perhaps) return 1;
  if (speed > SLOW_SPEED.surely && gravity + 2 * error > SLOW_GRAVITY) return 1;
  if (error > LARGEST_GRAVITY_ERROR * gravity) return null;
  if (gravity > SLOW_GRAVITY) return 1;
  const scale = Math.sqrt(gravity);
  return COMMON_SCALES.find((common) => Math.abs(Math.log(scale / common)) < 0.18) ?? scale;
}
