import { distance } from '../body/geometry.ts';
import type { Point } from '../observation.ts';

export interface TimedPoint extends Point {
  /** Seconds from the path's start. */
  t: number;
  /** The standard error of each coordinate. */
  error: number;
}

/** What is known of an acceleration before any point is seen. */
export interface Belief {
  value: number;
  error: number;
}

export interface Path {
  at(t: number): Point;
  velocity: Point;
  velocityError: Point;
  acceleration: Point;
  accelerationError: Point;
}

/** Weighted least squares for p + v·t + a·t²/2, with the belief about `a` as one more measurement. */
function fitAxis(points: TimedPoint[], axis: keyof Point, belief: Belief) {
  let [a, b, c, d, e, f] = [0, 0, 0, 0, 0, belief.error ** -2];
  let [p, q, r] = [0, 0, belief.value * f];
  for (const point of points) {
    const [t, h, w, value] = [point.t, point.t ** 2 / 2, point.error ** -2, point[axis]];
    [a, b, c, d, e, f] = [a + w, b + w * t, c + w * h, d + w * t * t, e + w * t * h, f + w * h * h];
    [p, q, r] = [p + w * value, q + w * t * value, r + w * h * value];
  }
  // The cofactors of the symmetric matrix [a b c; b d e; c e f].
  const [A, B, C, D, E, F] = [d * f - e * e, c * e - b * f, b * e - c * d, a * f - c * c, b * c - a * e, a * d - b * b];
  const determinant = a * A + b * B + c * C;
  return {
    start: (A * p + B * q + C * r) / determinant,
    speed: (B * p + D * q + E * r) / determinant,
    acceleration: (C * p + E * q + F * r) / determinant,
    speedError: Math.sqrt(D / determinant),
    accelerationError: Math.sqrt(F / determinant),
  };
}

/** The parabola through two or more points. Sideways it may bend a little, as perspective bends a flight. */
export function fitPath(points: TimedPoint[], gravity: Belief): Path {
  const x = fitAxis(points, 'x', { value: 0, error: 0.15 * gravity.value });
  const y = fitAxis(points, 'y', gravity);
  const along = ({ start, speed, acceleration }: typeof x, t: number) => start + speed * t + (acceleration * t * t) / 2;
  return {
    at: (t) => ({ x: along(x, t), y: along(y, t) }),
    velocity: { x: x.speed, y: y.speed },
    velocityError: { x: x.speedError, y: y.speedError },
    acceleration: { x: x.acceleration, y: y.acceleration },
    accelerationError: { x: x.accelerationError, y: y.accelerationError },
  };
}

/** The same fit with each point trusted less the farther it lies from the path, so that strays do not bend it. */
export function fitPathRobustly(points: TimedPoint[], gravity: Belief): Path {
  let path = fitPath(points, gravity);
  for (let pass = 0; pass < 4; pass++) {
    const { at } = path;
    path = fitPath(
      points.map((point) => ({ ...point, error: Math.hypot(point.error, distance(point, at(point.t)) / 1.5) })),
      gravity,
    );
  }
  return path;
}
