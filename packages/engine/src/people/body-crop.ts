import { distance } from '../body/geometry.ts';
import type { Crop } from '../models/crop-image.ts';
import type { Point } from '../observation.ts';

const SIDE_PER_RADIUS = 2.5;

/** The crop that the pose model expects, from the hips and a point above the head on the circle round the body. */
export function bodyCrop(hips: Point, top: Point): Crop {
  const side = SIDE_PER_RADIUS * distance(hips, top);
  return { x: hips.x, y: hips.y, side, turn: Math.atan2(top.x - hips.x, hips.y - top.y) };
}

/** How unlike two crops are, in shares of their size: 0 for the same, over 0.2 for different people. */
export function cropGap(a: Crop, b: Crop): number {
  return distance(a, b) / Math.max(a.side, b.side) + Math.abs(Math.log(a.side / b.side)) / 4;
}
