import type { Point } from '../../src/observation.ts';
import type { Settings } from './options.ts';
import { dot, minus, radians, times, type Vector } from './vector.ts';

export interface Projected extends Point {
  depth: number;
  /** Pixels per stature at this depth. */
  scale: number;
}

export type Camera = ReturnType<typeof cameraFor>;

/** In statures: about chest height. */
export const CAMERA_HEIGHT = 0.72;
const FOCAL_LENGTH = 1 / 0.62;
const FLOOR_LINE = 0.91;
const PAN_SEC = 0.8;

/** A level pinhole camera. A left-hander is the mirror image of a right-hander, so the mirror sits here. */
export function cameraFor({ camera, build, scene }: Settings) {
  const { width, height, distance } = camera;
  const side = camera.side === 'shooting' ? 1 : -1;
  const mirror = build.hand === 'right' ? 1 : -1;
  const [sin, cos] = [Math.sin(radians(camera.azimuthDeg)), Math.cos(radians(camera.azimuthDeg))];
  const away: Vector = [-sin, 0, -side * cos];
  const right = times([side * cos, 0, -sin], mirror);
  const position: Vector = [sin * distance, CAMERA_HEIGHT, side * cos * distance];
  const focal = FOCAL_LENGTH * height;
  const stature = focal / distance;
  // The shooter stands back from the middle, which leaves room for the flight.
  const centre = {
    x: width * (0.5 - 0.17 * right[0]),
    y: Math.min(height * FLOOR_LINE, height * 0.55 + stature) - CAMERA_HEIGHT * stature,
  };

  /** A direction on the picture's axes: right, down and away. */
  const orient = (vector: Vector): Vector => [dot(vector, right), -vector[1], dot(vector, away)];

  function project(point: Vector): Projected {
    const [x, y, depth] = orient(minus(point, position));
    const scale = focal / depth;
    return { x: centre.x + x * scale, y: centre.y + y * scale, depth, scale };
  }

  /** How far the whole scene has slid in the picture at this second of the file. */
  function shiftAt(sec: number): Point {
    const panned = PAN_SEC * Math.tanh((sec - scene.releaseSec) / PAN_SEC);
    const wobble = (phase: number) =>
      camera.shake * (0.7 * Math.sin(sec * (5 + phase) + phase) + 0.3 * Math.sin(sec * 13 + 2 * phase));
    return { x: height * (camera.pan.x * panned + wobble(1)), y: height * (camera.pan.y * panned + wobble(2.5)) };
  }

  const largestShift = Math.ceil(height * (camera.shake + PAN_SEC * Math.hypot(camera.pan.x, camera.pan.y)));
  return { project, orient, shiftAt, largestShift, right, away, stature, width, height };
}
