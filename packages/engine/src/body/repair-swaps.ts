import type { PoseFrame } from '../observation.ts';
import { distance } from './geometry.ts';
import { ARM, LEG, otherSide, type Part, partOf, PARTS, SIDES } from './parts.ts';
import { mean } from './signal.ts';

const TRUNK: readonly Part[] = ['shoulder', 'hip'];

/** What it costs to overrule the model for a second, in statures of jump: it is right most of the time. */
const OVERRULE_COST = 0.25;

/** The mean distance that the parts move between two frames, if their sides are kept or crossed. */
function jump(before: PoseFrame, after: PoseFrame, parts: readonly Part[], crossed: boolean): number {
  return mean(
    parts.flatMap((part) =>
      SIDES.map((side) => distance(partOf(before, side, part), partOf(after, crossed ? otherSide(side) : side, part))),
    ),
  );
}

/** The frames to swap so that the parts move least (Viterbi over "as labelled" and "swapped"). */
function swappedFrames(poses: PoseFrame[], parts: readonly Part[], stature: number, frameSec: number): boolean[] {
  const overrule = OVERRULE_COST * frameSec * stature;
  let kept = { cost: 0, swaps: [false] };
  let swapped = { cost: overrule, swaps: [true] };
  poses.slice(1).forEach((frame, index) => {
    const before = poses[index] ?? frame;
    const [straight, crossed] = [jump(before, frame, parts, false), jump(before, frame, parts, true)];
    const extend = (same: typeof kept, other: typeof kept, swap: boolean) => {
      const [stay, change] = [same.cost + straight, other.cost + crossed];
      return {
        cost: Math.min(stay, change) + (swap ? overrule : 0),
        swaps: [...(stay <= change ? same : other).swaps, swap],
      };
    };
    [kept, swapped] = [extend(kept, swapped, false), extend(swapped, kept, true)];
  });
  return (kept.cost <= swapped.cost ? kept : swapped).swaps;
}

function swapSides(frame: PoseFrame, parts: readonly Part[]): PoseFrame {
  const twins = new Map<number, number>(
    parts.flatMap((part) => SIDES.map((side) => [PARTS[part][side], PARTS[part][otherSide(side)]] as const)),
  );
  const swap = <T>(points: T[]) => points.map((point, index) => points[twins.get(index) ?? index] ?? point);
  return { ...frame, landmarks: swap(frame.landmarks), world: swap(frame.world) };
}

/** Undoes the frames in which the model took left for right. Arms, legs and trunk can each swap on their own. */
export function repairSwaps(poses: PoseFrame[], stature: number, frameSec: number): PoseFrame[] {
  return [TRUNK, ARM, LEG].reduce((frames, parts) => {
    const swaps = swappedFrames(frames, parts, stature, frameSec);
    return frames.map((frame, index) => (swaps[index] ? swapSides(frame, parts) : frame));
  }, poses);
}
