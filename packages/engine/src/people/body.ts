import { distance } from '../body/geometry.ts';
import type { Landmark, Point } from '../observation.ts';
import { median } from '../body/signal.ts';

/** BlazePose's landmark numbers, left then right. */
export const NOSE = 0;
export const EARS = [7, 8] as const;
export const SHOULDERS = [11, 12] as const;
export const WRISTS = [15, 16] as const;
export const HIPS = [23, 24] as const;
export const KNEES = [25, 26] as const;
export const ANKLES = [27, 28] as const;

/** The share of stature that trunk, thigh and shank make up. */
const LIMB_SHARE = 0.78;

export function between(landmarks: Landmark[], [left, right]: readonly [number, number]): Point {
  return { x: (landmarks[left]!.x + landmarks[right]!.x) / 2, y: (landmarks[left]!.y + landmarks[right]!.y) / 2 };
}

/** Standing height in pixels, however the person is bent. */
export function statureOf(poses: readonly { landmarks: Landmark[] }[]): number {
  const chain = [SHOULDERS, HIPS, KNEES, ANKLES];
  const lengths = poses.map(({ landmarks }) => {
    const joints = chain.map((pair) => between(landmarks, pair));
    return joints.slice(1).reduce((sum, joint, index) => sum + distance(joint, joints[index]!), 0);
  });
  return median(lengths) / LIMB_SHARE;
}
