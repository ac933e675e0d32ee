import { sum } from '../body/signal.ts';
import type { Path } from './fit-path.ts';
import { GRAVITY_DOUBT, metreSize, USUAL_GRAVITY, USUAL_LAUNCH_SPEED } from './units.ts';

/**
 * How common each playback speed is. Phones film 60, 120 or 240 frames a second for playing at 30, and an editor can
 * choose anything.
 */
const SCALES = [
  { scale: 1, prior: 0.92 },
  ...[1 / 2, 1 / 4, 1 / 8].map((scale) => ({ scale, prior: 0.02 })),
  ...Array.from({ length: 17 }, (_, step) => ({ scale: 0.45 * 0.9 ** step, prior: 0.001 })),
];
/** The spread of the logarithm of launch speeds, from a shot under the basket to a three. */
const SPEED_SPREAD = 0.3;
/** A scale is named only when it is this likely to be right to within a fifth. */
const SURE = 0.7;

function density(miss: number, spread: number): number {
  return Math.exp(-0.5 * (miss / spread) ** 2) / spread;
}

/**
 * Real seconds per second of the file, from a flight fitted with gravity left free; null when it is slowed by an
 * amount that the flight cannot tell. Speed and fall are weighed together, because a close shot is also slow and one
 * toward the camera also seems to fall slowly.
 */
export function findTimeScale({ velocityAt, gravity }: Path, radius: number): number | null {
  const speed = Math.hypot(velocityAt(0).x, velocityAt(0).y);
  const weighed = SCALES.map(({ scale, prior }) => {
    const expected = USUAL_GRAVITY * metreSize(radius) * scale ** 2;
    const fitsSpeed = density(Math.log(speed / (USUAL_LAUNCH_SPEED * metreSize(radius) * scale)), SPEED_SPREAD);
    const fitsFall = density(gravity.value - expected, Math.hypot(gravity.error, GRAVITY_DOUBT * expected));
    return { scale, weight: prior * fitsSpeed * fitsFall };
  });
  const best = weighed.reduce((a, b) => (b.weight > a.weight ? b : a));
  const agreeing = weighed.filter(({ scale }) => Math.abs(Math.log(scale / best.scale)) < 0.2);
  const total = (options: typeof weighed) => sum(options.map(({ weight }) => weight));
  return best.scale === 1 || total(agreeing) >= SURE * total(weighed) ? best.scale : null;
}
