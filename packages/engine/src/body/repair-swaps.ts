import type { Hand } from '@shot-analysis/core';
import type { Landmark, PoseFrame } from '../observation.ts';
import { distance } from './geometry.ts';
import { ARM, LEG, otherSide, type Part, partOf, PARTS, SIDES } from './parts.ts';
import { mean } from './signal.ts';

const TRUNK: readonly Part[] = ['shoulder', 'hip'];

/** What it costs to overrule the model for a second, in statures: it is right most of the time. */
const OVERRULE_COST = 0.25;

/** What it costs, in statures, for a part to go from plain to hidden between two frames. */
const VANISHING_COST = 0.2;

/** A hidden part is only the model's guess, which leaps about, so it counts by staying hidden and not by its place. */
function stepCost(from: Landmark, to: Landmark, stature: number): number {
  const moved = (Math.min(from.visibility, to.visibility) * distance(from, to)) / stature;
  return moved + VANISHING_COST * Math.abs(from.visibility - to.visibility);
}

/** How much the parts change between two frames, if their sides are kept or crossed. */
function change(before: PoseFrame, after: PoseFrame, parts: readonly Part[], stature: number, crossed: boolean) {
  const step = (side: Hand, part: Part) =>
    stepCost(partOf(before, side, part), partOf(after, crossed ? otherSide(side) : side, part), stature);
  return mean(parts.flatMap((part) => SIDES.map((side) => step(side, part))));
}

/** The frames to swap so that the parts move least (Viterbi over "as labelled" and "swapped"). */
function swappedFrames(poses: PoseFrame[], parts: readonly Part[], stature: number, frameSec: number): boolean[] {
  const overrule = OVERRULE_COST * frameSec;
  let kept = { cost: 0, swaps: [false] };
  let swapped = { cost: overrule, swaps: [true] };
  poses.slice(1).forEach((frame, index) => {
    const before = poses[index] ?? frame;
    const straight = change(before, frame, parts, stature, false);
    const crossed = change(before, frame, parts, stature, true);
    const extend = (same: typeof kept, other: typeof kept, swap: boolean) => {
      const [stay, cross] = [same.cost + straight, other.cost + crossed];
      return {
        cost: Math.min(stay, cross) + (swap ? overrule : 0),
        swaps: [...(stay <= cross ? same : other).swaps, swap],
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
