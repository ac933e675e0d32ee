import type { Point } from '../observation.ts';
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
    s3 += weight * u ** 3;
    s4 += weight * u ** 4;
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

/** As `smoothSignal`, for a moving point. Samples that stray from the curve by well over `stray` hardly count. */
export function smoothPath(times: number[], points: Point[], widthSec: number, stray: number): (t: number) => Point {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  let trust: number[] = [];
  for (let pass = 0; pass < 2; pass++) {
    const earlier = trust;
    trust = points.map((point, index) => {
      const t = times[index] ?? 0;
      const fit = { x: fitAt(t, times, xs, earlier, widthSec), y: fitAt(t, times, ys, earlier, widthSec) };
      return 1 / (1 + (distance(point, fit) / stray) ** 4);
    });
  }
  const [x, y] = [smoothSignal(times, xs, widthSec, trust), smoothSignal(times, ys, widthSec, trust)];
  return (t) => ({ x: x(t), y: y(t) });
}
