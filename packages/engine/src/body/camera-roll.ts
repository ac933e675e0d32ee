import { between, distance, jointAngle, lean, ramp } from './geometry.ts';
import type { Part } from './parts.ts';
import { moments, quantile, STEP_SEC } from './signal.ts';
import type { Skeleton } from './skeleton.ts';

/** A standing body sways this far over its feet, so a smaller lean says nothing of the camera. */
const SWAY_DEG = 4;
/** Most shooters stand a little towards their toes. */
const USUAL_LEAN_DEG = 1.5;
const LARGEST_ROLL_DEG = 20;

/**
 * Degrees by which upright leans to the right in the picture, from a tilted phone or from perspective.
 * Someone standing still has their weight over their feet, or they would fall, so they serve as a plumb line.
 */
export function findRoll({ left, right, stature, span }: Skeleton, direction: 1 | -1): number {
  const middle = (part: Part, t: number) => {
    const { x, y } = between(left[part].pixel(t), right[part].pixel(t));
    return { x: x / stature, y: -y / stature };
  };
  const isStill = (part: Part, t: number) => distance(middle(part, t - 0.1), middle(part, t + 0.1)) < 0.03;
  const leans = moments([span[0] + 0.1, Math.max(span[0] + 0.1, span[1] - 0.1)])
    .filter((t) => Math.abs(t) > 0.3 && left.toe.inPicture(t) > 0.5 && isStill('toe', t) && isStill('hip', t))
    .filter((t) => jointAngle(middle('hip', t), middle('knee', t), middle('ankle', t)) > 145)
    .map((t) =>
      lean(between(middle('heel', t), middle('toe', t)), between(middle('hip', t), middle('shoulder', t), 0.35)),
    );
  if (leans.length === 0) return 0;

  const typical = quantile(leans, 0.5) - direction * USUAL_LEAN_DEG;
  const beyondSway = Math.min(Math.abs(typical), LARGEST_ROLL_DEG) * ramp(Math.abs(typical), SWAY_DEG, 1.6 * SWAY_DEG);
  return Math.sign(typical) * beyondSway * ramp(leans.length * STEP_SEC, 0.05, 0.35);
}
