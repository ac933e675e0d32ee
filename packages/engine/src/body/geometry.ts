import type { Point } from '../observation.ts';

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** 0 at `zero`, 1 at `one`, and a straight line between: a threshold without a cliff. */
export const ramp = (value: number, zero: number, one: number): number => clamp((value - zero) / (one - zero), 0, 1);

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const between = (a: Point, b: Point, share = 0.5): Point => ({
  x: mix(a.x, b.x, share),
  y: mix(a.y, b.y, share),
});
export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Degrees by which direction `to` is turned from direction `from`: positive from +x towards +y. */
export function turn(from: Point, to: Point): number {
  return toDegrees(Math.atan2(from.x * to.y - from.y * to.x, from.x * to.x + from.y * to.y));
}

/** The interior angle at `joint`: 180° is straight. */
export const jointAngle = (a: Point, joint: Point, b: Point): number =>
  Math.abs(turn(minus(a, joint), minus(b, joint)));

/** Degrees from upright, positive when `top` is ahead of `bottom`. */
export const lean = (bottom: Point, top: Point): number => turn(minus(top, bottom), { x: 0, y: 1 });

/** Degrees above the forward horizontal. */
export const elevation = (from: Point, to: Point): number => turn({ x: 1, y: 0 }, minus(to, from));

export const asinDegrees = (ratio: number): number => toDegrees(Math.asin(clamp(ratio, -1, 1)));
