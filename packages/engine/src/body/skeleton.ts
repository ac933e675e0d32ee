import type { Hand } from '@shot-analysis/core';
import type { Landmark, Picture, Point, Point3, PoseFrame, ShotObservation } from '../observation.ts';
import { type Clock, clockOf } from './clock.ts';
import { clamp, minus, ramp } from './geometry.ts';
import { ARM, landmarkAt, mapParts, NOSE, type Part, PARTS } from './parts.ts';
import { repairSwaps } from './repair-swaps.ts';
import type { Signal, Span } from './signal.ts';
import { smoothPath, smoothSignal } from './smoothing.ts';
import { statureInMetres, statureInPixels } from './stature.ts';

/** Arms whip through the release; the rest of the body moves slowly enough to be smoothed harder. */
const ARM_SMOOTHING_SEC = 0.04;
const BODY_SMOOTHING_SEC = 0.06;
const DEPTH_SMOOTHING_SEC = 0.1;
const STRAY_STATURES = 0.025;
/** Farther than this from any frame, a curve is only a guess. */
const LONGEST_GUESS_SEC = 0.08;

/** One landmark through time. */
export interface Track {
  /** Pixels, with the camera's motion cancelled. */
  pixel(t: number): Point;
  /** The model's guess in three dimensions, in statures around the mid-hip. */
  world(t: number): Point3;
  /** 0 to 1: the model's belief that nothing hides it. */
  visibility: Signal;
  /** 1 inside the picture; 0 outside it, and at moments that the clip does not hold. */
  inPicture: Signal;
}

/** The poses as smooth curves, still on the picture's axes and with the model's left and right. */
export interface Skeleton extends Record<Hand, Record<Part, Track>> {
  nose: Track;
  /** Pixels. */
  stature: number;
  clock: Clock;
  span: Span;
  /** The poses with their swaps repaired. */
  frames: PoseFrame[];
  cameraShift(t: number): Point;
}

/** The model squeezes a limb that is cut off back into the picture, so a doubted point near an edge is outside too. */
function isInside({ x, y, visibility }: Landmark, { width, height }: Picture, stature: number): number {
  const margin = Math.min(x, y, width - x, height - y) / stature;
  return ramp(margin - 0.1 * ramp(visibility, 0.65, 0.4), -0.02, 0.005);
}

export function buildSkeleton(observation: ShotObservation): Skeleton {
  const { poses, picture } = observation;
  const clock = clockOf(observation);
  const stature = statureInPixels(poses);
  const metres = statureInMetres(poses);
  const frames = repairSwaps(poses, stature, 1 / clock.fps);
  const times = frames.map(({ sec }) => clock.fromFile(sec));
  const curve = (read: (frame: PoseFrame) => number, width: number) => smoothSignal(times, frames.map(read), width);
  const share = (read: (frame: PoseFrame) => number): Signal => {
    const smooth = curve(read, BODY_SMOOTHING_SEC);
    return (t) => clamp(smooth(t), 0, 1);
  };

  const isTracked = (t: number) => times.some((time) => Math.abs(time - t) <= LONGEST_GUESS_SEC);

  const track = (index: number, width: number): Track => {
    const depthCurve = (axis: keyof Point3) =>
      curve(({ world }) => (world[index]?.[axis] ?? 0) / metres, DEPTH_SMOOTHING_SEC);
    const [x, y, z] = [depthCurve('x'), depthCurve('y'), depthCurve('z')];
    const inside = share((frame) => isInside(landmarkAt(frame, index), picture, stature));
    const still = frames.map((frame) => {
      const landmark = landmarkAt(frame, index);
      return { ...landmark, ...minus(landmark, frame.cameraShift) };
    });
    return {
      pixel: smoothPath(times, still, width, STRAY_STATURES * stature),
      world: (t) => ({ x: x(t), y: y(t), z: z(t) }),
      visibility: share((frame) => landmarkAt(frame, index).visibility),
      inPicture: (t) => (isTracked(t) ? inside(t) : 0),
    };
  };
  const side = (hand: Hand) =>
    mapParts((part) => track(PARTS[part][hand], ARM.includes(part) ? ARM_SMOOTHING_SEC : BODY_SMOOTHING_SEC));
  const shiftCurve = (axis: keyof Point) => curve(({ cameraShift }) => cameraShift[axis], 0.02);
  const [shiftX, shiftY] = [shiftCurve('x'), shiftCurve('y')];

  return {
    left: side('left'),
    right: side('right'),
    nose: track(NOSE, BODY_SMOOTHING_SEC),
    stature,
    clock,
    span: [times[0] ?? 0, times.at(-1) ?? 0],
    frames,
    cameraShift: (t) => ({ x: shiftX(t), y: shiftY(t) }),
  };
}
