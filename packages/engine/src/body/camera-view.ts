import type { Hand, View } from '@shot-analysis/core';
import type { Launch } from '../observation.ts';
import { toDegrees, toRadians } from './geometry.ts';
import { SIDES } from './parts.ts';
import { meanOver, type Span, sum } from './signal.ts';
import type { Skeleton } from './skeleton.ts';

const AIMING: Span = [-0.4, 0.2];
/** Most players aim with the shooting shoulder about this far ahead, which is not the camera's doing. */
const TYPICAL_TURN_DEG = 8;
const LARGEST_SIDE_YAW = 30;
const LARGEST_OBLIQUE_YAW = 62;

/** Which way the shot goes in the picture: 1 to the right, -1 to the left. */
export function findDirection(skeleton: Skeleton, launch: Launch | null): 1 | -1 {
  const pointing = (t: number) =>
    sum(
      SIDES.map((side) => {
        const { toe, heel, wrist, shoulder, ear } = skeleton[side];
        const ahead = toe.pixel(t).x + wrist.pixel(t).x + skeleton.nose.pixel(t).x;
        return ahead - heel.pixel(t).x - shoulder.pixel(t).x - ear.pixel(t).x;
      }),
    );
  return meanOver(pointing, AIMING) + 0.3 * (launch?.velocity.x ?? 0) >= 0 ? 1 : -1;
}

/** Degrees by which the camera stands off the true side: +90 is in front of the shooter, -90 behind. */
export function findYaw(skeleton: Skeleton, direction: 1 | -1, hand: Hand): number {
  const across = (axis: 'x' | 'z') =>
    meanOver(
      (t) =>
        sum(
          (['hip', 'shoulder'] as const).map(
            (part) => skeleton.left[part].world(t)[axis] - skeleton.right[part].world(t)[axis],
          ),
        ),
      AIMING,
    );
  const chest = toDegrees(Math.atan2(across('x'), Math.abs(across('z'))));
  // The turn shows the back to a camera on the shooting side, and the chest to one on the other.
  const isShootingSide = (hand === 'right') === (direction === 1);
  return chest + (isShootingSide ? 1 : -1) * TYPICAL_TURN_DEG * Math.cos(toRadians(chest));
}

export function viewAt(yaw: number): View {
  if (Math.abs(yaw) <= LARGEST_SIDE_YAW) return 'side';
  if (Math.abs(yaw) <= LARGEST_OBLIQUE_YAW) return 'oblique';
  return yaw > 0 ? 'front' : 'rear';
}
