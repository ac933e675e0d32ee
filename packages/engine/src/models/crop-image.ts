import type { Point } from '../observation.ts';
import type { Frame } from '../video/frame.ts';

/** A square of the picture as a model is shown it. */
export interface Crop extends Point {
  side: number;
  /** Radians clockwise from the picture's up to the crop's. */
  turn: number;
  mirrored?: boolean;
}

/** The value that a model is given for each of the 256 levels of a colour. */
export type Tones = Float32Array;

/** Tones from `black` to 1. A gamma under 1 lifts the shadows. */
export function toneCurve({ black = 0, gamma = 1 } = {}): Tones {
  return Float32Array.from({ length: 256 }, (_, level) => black + (1 - black) * (level / 255) ** gamma);
}

/** Turns a direction in the crop into the same direction in the picture. */
export function toPictureAxes({ turn, mirrored }: Crop, { x, y }: Point): Point {
  const across = mirrored ? -x : x;
  return { x: across * Math.cos(turn) - y * Math.sin(turn), y: across * Math.sin(turn) + y * Math.cos(turn) };
}

/** Where a spot of the crop, given in shares of its side from its top left, lies in the picture. */
export function toPicture(crop: Crop, spot: Point): Point {
  const offset = toPictureAxes(crop, { x: spot.x - 0.5, y: spot.y - 0.5 });
  return { x: crop.x + offset.x * crop.side, y: crop.y + offset.y * crop.side };
}

/** Samples a crop bilinearly into three planes of `size` × `size`. What lies outside the picture is black. */
export function cropImage({ rgb, width, height }: Frame, crop: Crop, size: number, tones: Tones) {
  const plane = size * size;
  const image = new Float32Array(3 * plane).fill(tones[0]!);
  const along = toPictureAxes(crop, { x: crop.side / size, y: 0 });
  const stride = 3 * width;
  for (let row = 0; row < size; row++) {
    const start = toPicture(crop, { x: 0.5 / size, y: (row + 0.5) / size });
    for (let column = 0; column < size; column++) {
      const x = start.x - 0.5 + column * along.x;
      const y = start.y - 0.5 + column * along.y;
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
      const left = x | 0;
      const top = y | 0;
      const right = x - left;
      const down = y - top;
      for (let colour = 0, at = top * stride + 3 * left; colour < 3; colour++, at++) {
        const upper = tones[rgb[at]!]! * (1 - right) + tones[rgb[at + 3]!]! * right;
        const lower = tones[rgb[at + stride]!]! * (1 - right) + tones[rgb[at + stride + 3]!]! * right;
        image[colour * plane + row * size + column] = upper + (lower - upper) * down;
      }
    }
  }
  return image;
}
