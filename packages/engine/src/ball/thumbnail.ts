import type { Point } from '../observation.ts';
import type { Box, Frame } from '../video/frame.ts';

/** A small picture whose first pixel is centred on (x, y) of the still scene. */
export interface Thumbnail extends Box {
  /** Row by row: red, green and blue, or green alone. */
  pixels: Uint8Array;
}

/** For each thumbnail pixel along one axis, the byte offsets of the two frame pixels that it is made from. */
function taps(size: number, step: number, shift: number, stride: number) {
  const first = Math.ceil(-shift / step);
  const count = Math.max(0, Math.floor((size - shift) / step) - first);
  const at = (share: number) =>
    Int32Array.from({ length: count }, (_, index) => stride * Math.floor((first + index + share) * step + shift));
  return { first, count, near: at(0.25), far: at(0.75) };
}

/** Shrinks a frame `step` times, undoing the camera's shift. Four taps a pixel are smooth enough, and quick. */
export function shrink({ width, height, rgb }: Frame, step: number, shift: Point, colours: 'rgb' | 'green'): Thumbnail {
  const { first: x, count: columns, near: left, far: right } = taps(width, step, shift.x, 3);
  const { first: y, count: rows, near: upper, far: lower } = taps(height, step, shift.y, 3 * width);
  const isGreen = colours === 'green';
  const pixels = new Uint8Array(columns * rows * (isGreen ? 1 : 3));
  for (let row = 0, out = 0; row < rows; row++) {
    const top = upper[row]!;
    const bottom = lower[row]!;
    for (let column = 0; column < columns; column++) {
      const a = top + left[column]!;
      const b = top + right[column]!;
      const c = bottom + left[column]!;
      const d = bottom + right[column]!;
      if (!isGreen) pixels[out++] = (rgb[a]! + rgb[b]! + rgb[c]! + rgb[d]!) >> 2;
      pixels[out++] = (rgb[a + 1]! + rgb[b + 1]! + rgb[c + 1]! + rgb[d + 1]!) >> 2;
      if (!isGreen) pixels[out++] = (rgb[a + 2]! + rgb[b + 2]! + rgb[c + 2]! + rgb[d + 2]!) >> 2;
    }
  }
  return { x, y, width: columns, height: rows, pixels };
}

/** The whole pixels within `reach` of any of the points, as one box. */
export function boxAround(points: readonly Point[], reach: number): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.round(Math.min(...xs) - reach), Math.round(Math.min(...ys) - reach)];
  return {
    x,
    y,
    width: Math.round(Math.max(...xs) + reach) - x + 1,
    height: Math.round(Math.max(...ys) + reach) - y + 1,
  };
}

export function overlap(a: Box, b: Box): Box {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x);
  return { x, y, width, height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y) };
}

/** How far a point is inside a box; negative outside it. */
export function depthInside({ x, y, width, height }: Box, point: Point): number {
  return Math.min(point.x - x, point.y - y, x + width - 1 - point.x, y + height - 1 - point.y);
}

/** The place of a whole pixel in anything stored row by row over a box. */
export function indexIn(box: Box, x: number, y: number): number {
  return (y - box.y) * box.width + x - box.x;
}

export function colourGap(a: Uint8Array, atA: number, b: Uint8Array, atB: number): number {
  return Math.abs(a[atA]! - b[atB]!) + Math.abs(a[atA + 1]! - b[atB + 1]!) + Math.abs(a[atA + 2]! - b[atB + 2]!);
}
