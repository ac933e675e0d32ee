import type { BallWindow } from '../src/ball/index.ts';
import type { Frame } from '../src/video/frame.ts';
import { drawShot, scenePainter, type DrawnOptions, type Truth } from './drawn-shooter/index.ts';

const SMALL_PICTURE = { width: 480, height: 360 };
/** About the pose model's own jitter on a clear clip, in statures. */
const LANDMARK_JITTER = 0.012;

/** A drawn shot as the ball tracker is given it, painted straight to frames, with the true poses a little unsteady. */
export function drawnWindow(options: DrawnOptions = {}): BallWindow & { truth: Truth } {
  const small = {
    ...options,
    camera: { ...SMALL_PICTURE, ...options.camera },
    scene: { durationSec: 1.9, releaseSec: 1.01, ...options.scene },
  };
  const { truth } = drawShot(small);
  const paint = scenePainter(small);
  const frames = truth.frames.map(({ sec }): Frame => {
    const canvas = paint(sec);
    const rgba = canvas.data();
    const rgb = new Uint8Array((rgba.length / 4) * 3);
    for (let at = 0; at < rgb.length; at++) rgb[at] = rgba[at + Math.floor(at / 3)]!;
    return { sec, width: canvas.width, height: canvas.height, rgb };
  });
  const jitter = (seed: number) => LANDMARK_JITTER * truth.staturePx * Math.sin(seed * seed);
  const poses = truth.frames.map(({ sec, landmarks }, index) => ({
    sec,
    landmarks: landmarks.map(({ x, y, visibility }, joint) => {
      const seed = 2 * (index * landmarks.length + joint);
      return { x: x + jitter(seed), y: y + jitter(seed + 1), visibility };
    }),
  }));
  return { frames, poses, truth };
}
