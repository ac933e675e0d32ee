import { between as partWay, distance } from '../body/geometry.ts';
import type { Point, PoseFrame } from '../observation.ts';
import { between, EARS, SHOULDERS, statureOf, WRISTS } from '../people/body.ts';
import { allocateAfresh } from '../video/frame-memory.ts';
import type { Frame } from '../video/frame.ts';
import { findCameraMotion } from './camera-motion.ts';
import { evenExposure } from './exposure.ts';
import { boxAround, shrink, type Thumbnail } from './thumbnail.ts';
import { STATURE } from './units.ts';

export type ShooterPose = Pick<PoseFrame, 'sec' | 'landmarks'>;

/** One frame with the camera's motion undone, and the shooter in it. */
export interface Still {
  sec: number;
  picture: Thumbnail;
  wrists: Point[];
  shoulders: Point;
  shoulderWidth: number;
  head: Point;
  /** The frame itself, its pixels per thumbnail pixel, and the camera's shift in its pixels. */
  frame: Frame;
  step: number;
  shift: Point;
}

/** The ball's centre in one of the stills. */
export interface Spot extends Point {
  still: Still;
}

/** A place that may be the ball, and how much it looks like one. */
export interface Blob extends Spot {
  score: number;
}

const NO_SHIFT = { x: 0, y: 0 };
const UNNOTICED_SHIFT = 0.1;
/** Hair, clothes and a held ball reach this far past the landmarks. */
const BODY_MARGIN = 0.2 * STATURE;

export function makeStills(
  frames: readonly Frame[],
  poses: readonly ShooterPose[],
  allocate = allocateAfresh,
): Still[] {
  const step = statureOf(poses) / STATURE;
  const bodies = frames.map(({ sec }) => landmarksAt(poses, sec));
  const thumbnails = frames.map((frame) => shrink(frame, step, NO_SHIFT, allocate));
  const shifts = findCameraMotion(
    thumbnails,
    bodies.map((body) =>
      boxAround(
        body.map(({ x, y }) => ({ x: x / step, y: y / step })),
        BODY_MARGIN,
      ),
    ),
  );
  const stills = frames.map((frame, index): Still => {
    const shift = { x: shifts[index]!.x * step, y: shifts[index]!.y * step };
    const body = bodies[index]!.map((landmark) => ({ ...landmark, ...fromFrame({ step, shift }, landmark) }));
    const unshifted = thumbnails[index]!;
    // A shifted thumbnail is never the larger.
    const drawOver = (bytes: number) => unshifted.pixels.subarray(0, bytes);
    return {
      sec: frame.sec,
      picture: Math.hypot(shift.x, shift.y) < UNNOTICED_SHIFT * step ? unshifted : shrink(frame, step, shift, drawOver),
      wrists: WRISTS.map((wrist) => ({ x: body[wrist]!.x, y: body[wrist]!.y })),
      shoulders: between(body, SHOULDERS),
      shoulderWidth: distance(body[SHOULDERS[0]]!, body[SHOULDERS[1]]!),
      head: between(body, EARS),
      frame,
      step,
      shift,
    };
  });
  evenExposure(
    stills.map(({ picture }) => picture),
    boxAround(
      stills.flatMap(({ wrists }) => wrists),
      BODY_MARGIN,
    ),
  );
  return stills;
}

function landmarksAt(poses: readonly ShooterPose[], sec: number): ShooterPose['landmarks'] {
  const before = poses.findLast((pose) => pose.sec <= sec) ?? poses[0]!;
  const after = poses.find((pose) => pose.sec > sec) ?? before;
  const share = after === before ? 0 : (sec - before.sec) / (after.sec - before.sec);
  return before.landmarks.map((landmark, index) => ({
    ...landmark,
    ...partWay(landmark, after.landmarks[index]!, share),
  }));
}

export function fromFrame({ step, shift }: Pick<Still, 'step' | 'shift'>, { x, y }: Point): Point {
  return { x: (x - shift.x) / step - 0.5, y: (y - shift.y) / step - 0.5 };
}

export function toFrame({ step, shift }: Still, { x, y }: Point): Point {
  return { x: (x + 0.5) * step + shift.x, y: (y + 0.5) * step + shift.y };
}

export function distanceToHands({ wrists }: Still, point: Point): number {
  return Math.min(distance(wrists[0]!, point), distance(wrists[1]!, point));
}

export function higherWrist({ wrists }: Still): Point {
  return wrists[0]!.y <= wrists[1]!.y ? wrists[0]! : wrists[1]!;
}

/** The higher wrist's height over the shoulders. */
export function handHeight(still: Still): number {
  return still.shoulders.y - higherWrist(still).y;
}
