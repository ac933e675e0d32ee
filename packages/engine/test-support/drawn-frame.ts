import type { Crop } from '../src/models/crop-image.ts';
import type { Frame } from '../src/video/frame.ts';
import { drawShot, scenePainter, type DrawnOptions } from './drawn-shooter/index.ts';

/** One drawn picture, a crop that holds the shooter, and where their landmarks truly are. */
export function drawnFrame(options: DrawnOptions, nearSec: number) {
  const { truth } = drawShot(options);
  const { sec, landmarks } = truth.frames.find((frame) => frame.sec >= nearSec)!;
  const canvas = scenePainter(options)(sec);
  const rgb = new Uint8Array(canvas.data()).filter((_, at) => at % 4 < 3);
  const frame: Frame = { sec, width: canvas.width, height: canvas.height, rgb };
  const crop: Crop = { x: landmarks[24]!.x, y: landmarks[24]!.y, side: 1.6 * truth.staturePx, turn: 0 };
  return { frame, crop, landmarks, stature: truth.staturePx };
}
