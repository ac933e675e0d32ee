import type { Landmark, Point } from '../observation.ts';
import { clamp, distance, mix } from './geometry.ts';
import type { Signal } from './signal.ts';

const GRID_SEC = 1 / 120;
const KERNEL_REACH = 3;

/** The value at `t` of a parabola fitted to the samples near it. Unlike an average, it keeps the depth of a dip. */
function fitAt(
  t: number,
  times: readonly number[],
  values: readonly number[],
  trust: readonly number[],
  width: number,
) {
  const after = times.findIndex((time) => time >= t);
  const next = after < 0 ? times.length - 1 : after;
  const gap = (times[next] ?? t) - (times[Math.max(0, next - 1)] ?? t);
  const sigma = Math.max(width, 0.8 * gap);
  let [s0, s1, s2, s3, s4, v0, v1, v2] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < times.length; index++) {
    const u = ((times[index] ?? 0) - t) / sigma;
    if (u < -KERNEL_REACH) continue;
    if (u > KERNEL_REACH) break;
    const weight = (trust[index] ?? 1) * Math.exp(-0.5 * u * u);
    const value = weight * (values[index] ?? 0);
    s0 += weight;
    s1 += weight * u;
    s2 += weight * u * u;
    s3 += weight * u * u * u;
    s4 += weight * u * u * u * u;
    v0 += value;
    v1 += value * u;
    v2 += value * u * u;
  }
  // A slight pull towards a level line keeps the fit solvable where only one or two samples are near.
  s2 += 1e-4 * s0;
  s4 += 1e-2 * s0;
  const [a, b, c] = [s2 * s4 - s3 * s3, s2 * s3 - s1 * s4, s1 * s3 - s2 * s2];
  return (a * v0 + b * v1 + c * v2) / (a * s0 + b * s1 + c * s2);
}

/**
 * A smooth curve through unevenly timed samples. It looks both ways in time, so it does not lag, and it holds its
 * end values outside the samples. Only the moments that are asked for are ever fitted.
 */
export function smoothSignal(times: number[], values: number[], widthSec: number, trust: number[] = []): Signal {
  const [first, last] = [times[0] ?? 0, times.at(-1) ?? 0];
  const fitted = new Map<number, number>();
  const atGrid = (step: number) => {
    const value = fitted.get(step) ?? fitAt(clamp(step * GRID_SEC, first, last), times, values, trust, widthSec);
    fitted.set(step, value);
    return value;
  };
  return (t) => {
    const place = clamp(t, first, last) / GRID_SEC;
    const step = Math.floor(place);
    return mix(atGrid(step), atGrid(step + 1), place - step);
  };
}

const belief = ({ visibility }: Landmark) => 0.01 + visibility ** 2;

/** How much each sample counts: those that are hidden, or stray from the curve by well over `stray`, hardly do. */
function trustIn(times: number[], points: Landmark[], widthSec: number, stray: number, earlier: number[]): number[] {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return points.map((point, index) => {
    const t = times[index] ?? 0;
    const fit = { x: fitAt(t, times, xs, earlier, widthSec), y: fitAt(t, times, ys, earlier, widthSec) };
    return belief(point) / (1 + (distance(point, fit) / stray) ** 4);
  });
}

/** As `smoothSignal`, for a moving point that the model now and then puts in the wrong place. */
export function smoothPath(times: number[], points: Landmark[], widthSec: number, stray: number): (t: number) => Point {
  const fit = () => {
    const trust = trustIn(times, points, widthSec, stray, trustIn(times, points, widthSec, stray, points.map(belief)));
    const along = (axis: keyof Point) =>
      smoothSignal(
        times,
        points.map((point) => point[axis]),
        widthSec,
        trust,
      );
    return { x: along('x'), y: along('y') };
  };
  let curves: ReturnType<typeof fit> | undefined;
  return (t) => {
    curves ??= fit();
    return { x: curves.x(t), y: curves.y(t) };
  };
}
