import type { Point } from '../observation.ts';
import type { Frame } from '../video/frame.ts';

/** A square of the picture as a model is shown it. */
export interface Crop extends Point {
  side: number;
  /** Radians clockwise from the picture's up to the crop's. */
  turn: number;
  mirrored?: boolean;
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

/**
 * Samples a crop bilinearly into the three square planes of `image`, with values from `black` to 1. What lies outside
 * the picture is black.
 */
export function drawCrop({ rgb, width, height }: Frame, crop: Crop, image: Float32Array, black = 0): void {
  const plane = (image.length / 3) | 0;
  const size = Math.sqrt(plane) | 0;
  const { x: stepX, y: stepY } = toPictureAxes(crop, { x: crop.side / size, y: 0 });
  const stride = 3 * width;
  const gain = (1 - black) / 255 / 256 ** 2;
  image.fill(black);
  for (let row = 0, out = 0; row < size; row++) {
    const start = toPicture(crop, { x: 0.5 / size, y: (row + 0.5) / size });
    let x = start.x - 0.5;
    let y = start.y - 0.5;
    for (let column = 0; column < size; column++, out++, x += stepX, y += stepY) {
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
      // Whole-number weights in 256ths are much faster than fractions.
      const right = ((x * 256) | 0) & 255;
      const down = ((y * 256) | 0) & 255;
      const lowerRight = right * down;
      const upperRight = (right << 8) - lowerRight;
      const lowerLeft = (down << 8) - lowerRight;
      const upperLeft = 65536 - upperRight - lowerLeft - lowerRight;
      const corner = (y | 0) * stride + 3 * (x | 0);
      for (let at = corner, to = out; at < corner + 3; at++, to += plane) {
        const upper = rgb[at]! * upperLeft + rgb[at + 3]! * upperRight;
        image[to] = black + gain * (upper + rgb[at + stride]! * lowerLeft + rgb[at + stride + 3]! * lowerRight);
      }
    }
  }
}
