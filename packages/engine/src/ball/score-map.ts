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
function blur(map: ScoreMap, reach: number): ScoreMap {
  const { width, height, values } = map;
  const blurred = emptyMap(map);
  const out = blurred.values;
  // Running sums: down each column, and then along the row of those.
  const columns = new Float64Array(width);
  for (let y = -reach; y < height; y++) {
    if (y + reach < height) for (let x = 0, at = (y + reach) * width; x < width; x++) columns[x]! += values[at + x]!;
    if (y > reach) for (let x = 0, at = (y - reach - 1) * width; x < width; x++) columns[x]! -= values[at + x]!;
    if (y < 0) continue;
    const rows = Math.min(height, y + reach + 1) - Math.max(0, y - reach);
    for (let x = -reach, sum = 0, count = 0; x < width; x++) {
      if (x + reach < width) {
        sum += columns[x + reach]!;
        count += rows;
      }
      if (x > reach) {
        sum -= columns[x - reach - 1]!;
        count -= rows;
      }
      if (x >= 0) out[y * width + x] = sum / count;
    }
  }
  return blurred;
}

/** The mean within a disc around each pixel, for which the square inside it stands in. */
export function discMean(map: ScoreMap, radius: number): ScoreMap {
  return blur(map, Math.round(0.7 * radius));
}

/** How much higher the map is within a disc around each pixel than just outside it: 1 for a lone full disc. */
export function discContrast(map: ScoreMap, radius: number, within = discMean(map, radius)): ScoreMap {
  const reach = Math.round(1.7 * radius);
  const contrast = blur(map, reach);
  const { values } = contrast;
  const scale = 1 / (1 - (Math.PI * radius ** 2) / (2 * reach + 1) ** 2);
  for (let at = 0; at < values.length; at++) values[at] = (within.values[at]! - values[at]!) * scale;
  return contrast;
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
    const x = at % width;
    const y = (at - x) / width;
    const left = valueAt(x - 1, y);
    const right = valueAt(x + 1, y);
    const up = valueAt(x, y - 1);
    const down = valueAt(x, y + 1);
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
