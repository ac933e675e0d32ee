import { distance, jointAngle } from '../body/geometry.ts';
import { partOf, SIDES } from '../body/parts.ts';
import { statureInPixels } from '../body/stature.ts';
import { reachOf } from './arm-raises.ts';
import type { Pose } from './estimate-pose.ts';

/** Lengths are in statures. */
const SET = { leastReach: 0.03, handsApart: 0.2, elbowDeg: 115 };
const FINISH = { reach: 0.23, elbowDeg: 145, withinSec: 0.8 };

/**
 * Whether the arms go from a two-handed set above the shoulders to one long finish. A rebounder's arms are long first
 * and then bend, and a defender's hands never meet.
 */
export function showsShootingMotion(poses: Pose[], slowness: number): boolean {
  const stature = statureInPixels(poses);
  const straighterElbow = (pose: Pose) =>
    Math.max(
      ...SIDES.map((side) =>
        jointAngle(partOf(pose, side, 'shoulder'), partOf(pose, side, 'elbow'), partOf(pose, side, 'wrist')),
      ),
    );
  const sets = poses.filter(
    (pose) =>
      reachOf(pose) >= SET.leastReach &&
      distance(partOf(pose, 'left', 'wrist'), partOf(pose, 'right', 'wrist')) <= SET.handsApart * stature &&
      straighterElbow(pose) <= SET.elbowDeg,
  );
  const finishes = poses.filter((pose) => reachOf(pose) >= FINISH.reach && straighterElbow(pose) >= FINISH.elbowDeg);
  return sets.some((set) => finishes.some(({ sec }) => sec > set.sec && sec - set.sec <= FINISH.withinSec * slowness));
}
