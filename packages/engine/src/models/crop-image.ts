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

const RED_AND_BLUE = 0xff00ff;
const GREEN = 0xff00;
/** 256 times the value that lies `share` 256ths of the way from `from` to `to`. */
const blend = (from: number, to: number, share: number) => ((from << 8) + Math.imul(to - from, share)) | 0;

/**
 * Samples a crop bilinearly into the three square planes of `image`, with values from `black` to 1. What lies outside
 * the picture is black.
 */
export function drawCrop({ rgb, width, height }: Frame, crop: Crop, image: Float32Array, black = 0): void {
  const plane = (image.length / 3) | 0;
  const size = Math.sqrt(plane) | 0;
  const { x: stepX, y: stepY } = toPictureAxes(crop, { x: crop.side / size, y: 0 });
  const stride = 3 * width;
  const words = new DataView(rgb.buffer, rgb.byteOffset, rgb.length);
  const gain = (1 - black) / 255 / 256 ** 2;
  image.fill(black);
  for (let row = 0, out = 0; row < size; row++) {
    const start = toPicture(crop, { x: 0.5 / size, y: (row + 0.5) / size });
    let x = start.x - 0.5;
    let y = start.y - 0.5;
    for (let column = 0; column < size; column++, out++, x += stepX, y += stepY) {
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
      const right = ((x * 256) | 0) & 255;
      const down = ((y * 256) | 0) & 255;
      const corner = (y | 0) * stride + 3 * (x | 0);
      // Weights in whole 256ths let one multiplication serve red and blue, and each pixel is read as one word.
      const upperLeft = words.getInt32(corner, true);
      const upperRight = words.getInt32(corner + 2, true) >> 8;
      const lowerLeft = words.getInt32(corner + stride, true);
      const lowerRight = words.getInt32(corner + stride + 2, true) >> 8;
      const upper = blend(upperLeft & RED_AND_BLUE, upperRight & RED_AND_BLUE, right);
      const lower = blend(lowerLeft & RED_AND_BLUE, lowerRight & RED_AND_BLUE, right);
      const upperGreen = blend(upperLeft & GREEN, upperRight & GREEN, right) >> 8;
      const lowerGreen = blend(lowerLeft & GREEN, lowerRight & GREEN, right) >> 8;
      image[out] = black + gain * blend(upper & 0xffff, lower & 0xffff, down);
      image[out + plane] = black + gain * blend(upperGreen, lowerGreen, down);
      image[out + 2 * plane] = black + gain * blend(upper >>> 16, lower >>> 16, down);
    }
  }
}
