import { describe, expect, it } from 'vitest';
import { distance } from '../body/geometry.ts';
import { findCameraMotion } from './camera-motion.ts';

const [WIDTH, HEIGHT] = [160, 120];
const PERSON = { x: 50, y: 20, width: 60, height: 100 };
const texture = (x: number, y: number) =>
  128 + 50 * Math.sin(x / 3 + 2 * Math.sin(y / 11)) + 50 * Math.sin(y / 2.7 + 2 * Math.sin(x / 13));

function motionOf(count: number, lightAt: (x: number, y: number, frame: number) => number) {
  const pictures = Array.from({ length: count }, (_, frame) => ({
    x: 0,
    y: 0,
    width: WIDTH,
    height: HEIGHT,
    pixels: new Uint8Array(3 * WIDTH * HEIGHT).map((_, at) =>
      lightAt(Math.floor(at / 3) % WIDTH, Math.floor(at / 3 / WIDTH), frame),
    ),
  }));
  return findCameraMotion(
    pictures,
    pictures.map(() => PERSON),
  );
}

describe('findCameraMotion', () => {
  it('follows a pan with a jolt in it to a fraction of a pixel', () => {
    const shiftAt = (frame: number) => ({ x: 1.3 * frame, y: 2 * Math.sin(frame / 2) + (frame >= 10 ? 6 : 0) });
    motionOf(20, (x, y, frame) => texture(x - shiftAt(frame).x, y - shiftAt(frame).y)).forEach((shift, frame) =>
      expect(distance(shift, shiftAt(frame))).toBeLessThan(0.3),
    );
  });

  it('reports exactly none when only the person moves', () => {
    const isPerson = (x: number, y: number) => x > 55 && x < 105 && y > 25;
    const shifts = motionOf(8, (x, y, frame) => texture(x, isPerson(x, y) ? y + 2 * frame : y));
    expect(shifts).toEqual(shifts.map(() => ({ x: 0, y: 0 })));
  });

  it('reports none before a blank wall', () => {
    expect(motionOf(3, () => 200).at(-1)).toEqual({ x: 0, y: 0 });
  });
});
