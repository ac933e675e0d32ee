/** x toward the basket, y up, z toward the shooting side. */
export type Vector = readonly [x: number, y: number, z: number];

export const radians = (degrees: number) => (degrees * Math.PI) / 180;
export const degrees = (angle: number) => (angle * 180) / Math.PI;

export const add = (...terms: Vector[]): Vector => terms.reduce((a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]]);
export const times = (a: Vector, factor: number): Vector => [a[0] * factor, a[1] * factor, a[2] * factor];
export const minus = (a: Vector, b: Vector) => add(a, times(b, -1));
export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const length = (a: Vector) => Math.hypot(...a);
export const unit = (a: Vector) => times(a, 1 / length(a));
export const mix = (a: Vector, b: Vector, share: number) => add(a, times(minus(b, a), share));

/** The direction that rises at this angle toward the basket. */
export const elevated = (deg: number): Vector => [Math.cos(radians(deg)), Math.sin(radians(deg)), 0];
export const elevationOf = (a: Vector) => degrees(Math.atan2(a[1], a[0]));

/** A place and three axes, which turns local coordinates into the scene's. */
export type Frame = (x: number, y: number, z: number) => Vector;

export function frame(origin: Vector, xAxis: Vector, yAxis: Vector, zAxis: Vector): Frame {
  return (x, y, z) => add(origin, times(xAxis, x), times(yAxis, y), times(zAxis, z));
}

export function angleAt(joint: Vector, a: Vector, b: Vector): number {
  return degrees(Math.acos(dot(unit(minus(a, joint)), unit(minus(b, joint)))));
}

export type Limb = readonly [upper: number, lower: number];

/** The distance between a limb's ends when its joint stands at this angle. */
export function reachOf([upper, lower]: Limb, jointDeg: number): number {
  return Math.sqrt(upper ** 2 + lower ** 2 - 2 * upper * lower * Math.cos(radians(jointDeg)));
}

/** Bends a limb toward `bendToward` so that it ends at the target, or as near as it can reach. */
export function bendLimb(limb: Limb, root: Vector, target: Vector, bendToward: Vector): { joint: Vector; end: Vector } {
  const [upper, lower] = limb;
  const axis = unit(minus(target, root));
  const reach = Math.min(length(minus(target, root)), reachOf(limb, 178));
  const along = (upper ** 2 - lower ** 2 + reach ** 2) / (2 * reach);
  const across = unit(minus(bendToward, times(axis, dot(bendToward, axis))));
  return {
    joint: add(root, times(axis, along), times(across, Math.sqrt(upper ** 2 - along ** 2))),
    end: add(root, times(axis, reach)),
  };
}
