import { minus, toDegrees } from '../body/geometry.ts';
import type { Point } from '../observation.ts';
import { leastSquares, type Equation } from './least-squares.ts';

export interface TimedPoint extends Point {
  /** Seconds from the path's start. */
  t: number;
  /** The standard error of each coordinate. */
  error: number;
}

/** What is known of gravity before any point is seen. */
export interface Belief {
  value: number;
  error: number;
}

export interface Path {
  at(t: number): Point;
  velocityAt(t: number): Point;
  gravity: Belief;
  /** Of the direction at the start. */
  angleErrorDeg: number;
}

/** Blur and converted frame rates shift a sighting along the path, never off it. */
const TIMING_ERROR_SEC = 0.006;
/** Perspective bends a flight sideways, by about this share of gravity. */
const SIDEWAYS_BEND = 0.15;
/** In standard errors: a point this far off the path counts half. */
const STRAY = 2;
const PASSES = 5;

/** The unknowns are x's start, speed and acceleration, and then y's. */
function equationAlong(direction: Point, point: TimedPoint, error: number): Equation {
  const terms = [1, point.t, point.t ** 2 / 2];
  return {
    factors: [...terms.map((term) => term * direction.x), ...terms.map((term) => term * direction.y)],
    value: point.x * direction.x + point.y * direction.y,
    error,
  };
}

/** One equation along the path so far and one across it, each trusted less the farther the point lies off. */
function equationsNear(path: Path, point: TimedPoint): Equation[] {
  const velocity = path.velocityAt(point.t);
  const speed = Math.hypot(velocity.x, velocity.y) || 1;
  const [x, y] = [velocity.x / speed, velocity.y / speed];
  const miss = minus(point, path.at(point.t));
  const [missAlong, missAcross] = [miss.x * x + miss.y * y, miss.y * x - miss.x * y];
  return [
    equationAlong({ x, y }, point, Math.hypot(point.error, speed * TIMING_ERROR_SEC, missAlong / STRAY)),
    equationAlong({ x: -y, y: x }, point, Math.hypot(point.error, missAcross / STRAY)),
  ];
}

function solve(equations: Equation[], gravity: Belief): Path {
  const { unknowns, covariance } = leastSquares([
    ...equations,
    { factors: [0, 0, 1, 0, 0, 0], value: 0, error: SIDEWAYS_BEND * gravity.value },
    { factors: [0, 0, 0, 0, 0, 1], ...gravity },
  ]);
  const [x, vx, ax, y, vy, ay] = unknowns as [number, number, number, number, number, number];
  const acrossVariance = vy ** 2 * covariance[1]![1]! - 2 * vx * vy * covariance[1]![4]! + vx ** 2 * covariance[4]![4]!;
  return {
    at: (t) => ({ x: x + vx * t + (ax * t * t) / 2, y: y + vy * t + (ay * t * t) / 2 }),
    velocityAt: (t) => ({ x: vx + ax * t, y: vy + ay * t }),
    gravity: { value: ay, error: Math.sqrt(covariance[5]![5]!) },
    angleErrorDeg: toDegrees(Math.sqrt(acrossVariance) / (vx ** 2 + vy ** 2)),
  };
}

/** The parabola through two or more points, which strays among them do not bend. */
export function fitPath(points: TimedPoint[], gravity: Belief): Path {
  const axes = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ];
  let path = solve(
    points.flatMap((point) => axes.map((axis) => equationAlong(axis, point, point.error))),
    gravity,
  );
  for (let pass = 0; pass < PASSES; pass++) {
    const earlier = path;
    path = solve(
      points.flatMap((point) => equationsNear(earlier, point)),
      gravity,
    );
  }
  return path;
}
