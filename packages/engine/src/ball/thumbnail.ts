import type { Point } from '../observation.ts';
import type { Allocate } from '../video/frame-memory.ts';
import type { Box, Frame } from '../video/frame.ts';

/** A small picture whose first pixel is centred on (x, y) of the still scene. */
export interface Thumbnail extends Box {
  /** Row by row: red, green and blue. */
  pixels: Uint8Array;
}

/** Rounds to a small integer, and never to -0, which would slow every loop that indexes with it. */
const whole = (value: number) => Math.round(value) | 0;

/** For each thumbnail pixel along one axis, the byte offsets of the two frame pixels that it is made from. */
function taps(size: number, step: number, shift: number, stride: number) {
  const first = whole(Math.ceil(-shift / step));
  const count = whole(Math.max(0, Math.floor((size - shift) / step) - first));
  const at = (share: number) =>
    new Int32Array(count).map((_, index) => stride * Math.floor((first + index + share) * step + shift));
  return { first, count, near: at(0.25), far: at(0.75) };
}

/** Shrinks a frame `step` times, undoing the camera's shift. Four taps a pixel are smooth enough, and quick. */
export function shrink({ width, height, rgb }: Frame, step: number, shift: Point, allocate: Allocate): Thumbnail {
  // A tap reads four bytes at once, which the last column has no room for.
  const { first: x, count: columns, near: left, far: right } = taps(width - 1, step, shift.x, 3);
  const { first: y, count: rows, near: upper, far: lower } = taps(height, step, shift.y, 3 * width);
  const words = new DataView(rgb.buffer, rgb.byteOffset, rgb.length);
  const pixels = allocate(3 * columns * rows);
  for (let row = 0, out = 0; row < rows; row++) {
    const top = upper[row]!;
    const bottom = lower[row]!;
    for (let column = 0; column < columns; column++, out += 3) {
      const a = words.getInt32(top + left[column]!, true);
      const b = words.getInt32(top + right[column]!, true);
      const c = words.getInt32(bottom + left[column]!, true);
      const d = words.getInt32(bottom + right[column]!, true);
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      pixels[out] = redAndBlue >> 2;
      pixels[out + 1] = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 10;
      pixels[out + 2] = redAndBlue >> 18;
    }
  }
  return { x, y, width: columns, height: rows, pixels };
}

/** The whole pixels within `reach` of any of the points, as one box. */
export function boxAround(points: readonly Point[], reach: number): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [whole(Math.min(...xs) - reach), whole(Math.min(...ys) - reach)];
  return { x, y, width: whole(Math.max(...xs) + reach) - x + 1, height: whole(Math.max(...ys) + reach) - y + 1 };
}

export function overlap(a: Box, b: Box): Box {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x);
  const height = Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y);
  return { x: whole(x), y: whole(y), width: whole(width), height: whole(height) };
}

/** How far a point is inside a box; negative outside it. */
export function depthInside({ x, y, width, height }: Box, point: Point): number {
  return Math.min(point.x - x, point.y - y, x + width - 1 - point.x, y + height - 1 - point.y);
}

/** The place of a whole pixel in anything stored row by row over a box. */
export function indexIn(box: Box, x: number, y: number): number {
  return ((y - box.y) * box.width + x - box.x) | 0;
}

export function colourGap(a: Uint8Array, atA: number, b: Uint8Array, atB: number): number {
  return Math.abs(a[atA]! - b[atB]!) + Math.abs(a[atA + 1]! - b[atB + 1]!) + Math.abs(a[atA + 2]! - b[atB + 2]!);
}
