import type { Point } from '../observation.ts';
import type { Box } from '../video/frame.ts';

/** One number for each pixel of a box, row by row. */
export interface ScoreMap extends Box {
  values: Float32Array;
}

export interface Peak extends Point {
  score: number;
}

export function emptyMap({ x, y, width, height }: Box): ScoreMap {
  return { x, y, width, height, values: new Float32Array(width * height) };
}

/** The mean over a square around each pixel, of the part that lies in the map. */
export function blur(map: ScoreMap, reach: number): ScoreMap {
  const { width, height, values } = map;
  const stride = width + 1;
  const sums = new Float32Array(stride * (height + 1));
  for (let y = 0; y < height; y++) {
    for (let x = 0, row = 0; x < width; x++) {
      row += values[y * width + x]!;
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1]! + row;
    }
  }
  const blurred = emptyMap(map);
  for (let y = 0; y < height; y++) {
    const top = Math.max(0, y - reach);
    const bottom = Math.min(height, y + reach + 1);
    for (let x = 0; x < width; x++) {
      const left = Math.max(0, x - reach);
      const right = Math.min(width, x + reach + 1);
      const sum =
        sums[bottom * stride + right]! -
        sums[bottom * stride + left]! -
        sums[top * stride + right]! +
        sums[top * stride + left]!;
      blurred.values[y * width + x] = sum / ((bottom - top) * (right - left));
    }
  }
  return blurred;
}

/** How much higher the map is within a disc around each pixel than just outside it: 1 for a lone full disc. */
export function discContrast(map: ScoreMap, radius: number): ScoreMap {
  const [near, far] = [Math.round(0.75 * radius), Math.round(1.7 * radius)];
  const [inner, outer] = [blur(map, near), blur(map, far)];
  const discShare = (Math.PI * radius ** 2) / (2 * far + 1) ** 2;
  for (let at = 0; at < inner.values.length; at++) {
    inner.values[at] = (inner.values[at]! - outer.values[at]!) / (1 - discShare);
  }
  return inner;
}

/** The highest local maxima, best first, no two within `spacing`. */
export function findPeaks(
  map: ScoreMap,
  { least, spacing, most }: { least: number; spacing: number; most: number },
): Peak[] {
  const { width, height, values } = map;
  const valueAt = (x: number, y: number) =>
    x < 0 || y < 0 || x >= width || y >= height ? -Infinity : values[y * width + x]!;
  const summit = (before: number, top: number, after: number) =>
    (before - after) / (2 * (before - 2 * top + after)) || 0;
  const maxima: Peak[] = [];
  for (let at = 0; at < values.length; at++) {
    const score = values[at]!;
    if (score < least) continue;
    const [x, y] = [at % width, Math.floor(at / width)];
    const [left, right, up, down] = [valueAt(x - 1, y), valueAt(x + 1, y), valueAt(x, y - 1), valueAt(x, y + 1)];
    if (score < Math.max(left, right, up, down)) continue;
    maxima.push({ x: map.x + x + summit(left, score, right), y: map.y + y + summit(up, score, down), score });
  }
  const peaks: Peak[] = [];
  for (const peak of maxima.sort((a, b) => b.score - a.score)) {
    if (peaks.length < most && peaks.every(({ x, y }) => Math.hypot(x - peak.x, y - peak.y) >= spacing))
      peaks.push(peak);
  }
  return peaks;
}
