import type { Hand, View } from '@shot-analysis/core';
import type { Launch } from '../observation.ts';
import { mix, ramp, toDegrees, toRadians } from './geometry.ts';
import { SIDES } from './parts.ts';
import { meanOver, type Span, sum } from './signal.ts';
import type { Skeleton } from './skeleton.ts';

const AIMING: Span = [-0.4, 0.2];
/** Most players aim with the shooting shoulder about this far ahead, which is not the camera's doing. */
const TYPICAL_TURN_DEG = 8;
const STEEP_LAUNCH_DEG = 62;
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

/** Someone who faces right shows the camera their right side. */
export const nearSide = (direction: 1 | -1): Hand => (direction === 1 ? 'right' : 'left');

/** Degrees by which the chest is turned towards the camera from side-on; negative when the back is. */
export function findChestYaw({ left, right }: Skeleton): number {
  const across = (axis: 'x' | 'z') =>
    meanOver(
      (t) => sum((['hip', 'shoulder'] as const).map((part) => left[part].world(t)[axis] - right[part].world(t)[axis])),
      AIMING,
    );
  return toDegrees(Math.atan2(across('x'), Math.abs(across('z'))));
}

/** Degrees by which the camera stands off the true side: +90 is in front of the shooter, -90 behind. */
export function findYaw(skeleton: Skeleton, isShootingSideNear: boolean, launch: Launch | null): number {
  const chest = findChestYaw(skeleton);
  // The turn shows the back to a camera on the shooting side, and the chest to one on the other.
  const byBody = chest + (isShootingSideNear ? 1 : -1) * TYPICAL_TURN_DEG * Math.cos(toRadians(chest));
  if (!launch) return byBody;

  // A ball that seems to go nearly straight up is flying along the line of sight, unless the body is plainly side-on.
  const { x, y } = launch.velocity;
  const byBall = toDegrees(Math.acos(Math.min(1, Math.tan(toRadians(STEEP_LAUNCH_DEG)) * Math.abs(x / y))));
  const size = Math.abs(byBody);
  return Math.sign(byBody) * mix(size, Math.max(size, byBall), ramp(size, 20, 45));
}

export function viewAt(yaw: number): View {
  if (Math.abs(yaw) <= LARGEST_SIDE_YAW) return 'side';
  if (Math.abs(yaw) <= LARGEST_OBLIQUE_YAW) return 'oblique';
  return yaw > 0 ? 'front' : 'rear';
}
