import { between, distance } from '../body/geometry.ts';
import type { Point } from '../observation.ts';
import type { Still } from './stills.ts';
import { ARM_REACH, FINGERTIP_REACH, STATURE } from './units.ts';

const STEPS_PER_FRAME = 16;
/** How far the wrist still follows the ball after the release. */
const LAST_STRETCH = 0.025 * STATURE;
const FRAMES = { back: 6, ahead: 4 };

/**
 * The last moment around `nearSec` at which the ball, traced along its path, was within the fingertips' reach.
 * The pose model often misplaces a blurred wrist. So the wrists of a frame later count too, as a straight arm has
 * hardly moved by then, and the distance from the shoulders bounds the answer both ways.
 */
export function findRelease(stills: Still[], ballAt: (sec: number) => Point, nearSec: number): number | null {
  const near = stills.findLastIndex(({ sec }) => sec <= nearSec);
  const nearby = stills.slice(Math.max(0, near - FRAMES.back), near + FRAMES.ahead + 1);
  const moments = nearby.slice(1).flatMap((after, index) =>
    Array.from({ length: STEPS_PER_FRAME }, (_, step) => {
      const [before, share] = [nearby[index]!, step / STEPS_PER_FRAME];
      const sec = before.sec + (after.sec - before.sec) * share;
      const ball = ballAt(sec);
      const wrists = before.wrists.map((wrist, side) => between(wrist, after.wrists[side]!, share));
      const fromWrists = [
        ...wrists.map((wrist) => distance(wrist, ball)),
        ...(nearby[index + 2] ?? after).wrists.map((wrist) => distance(wrist, ball) + LAST_STRETCH),
      ];
      return {
        sec,
        fromWrist: Math.min(...fromWrists),
        fromShoulders: distance(between(before.shoulders, after.shoulders, share), ball),
      };
    }),
  );
  const touching = moments.findLast(
    ({ fromWrist, fromShoulders }) =>
      fromWrist <= FINGERTIP_REACH && fromShoulders > ARM_REACH.short && fromShoulders < ARM_REACH.full,
  );
  return (touching ?? moments.findLast(({ fromShoulders }) => fromShoulders <= ARM_REACH.usual))?.sec ?? null;
}
