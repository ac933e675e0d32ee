import { describe, expect, it } from 'vitest';
import { drawShot, FAULTS, TEXTBOOK_FORM, type DrawnOptions } from './index.ts';

const LIMBS = [
  [11, 13],
  [13, 15],
  [12, 14],
  [14, 16],
  [23, 25],
  [25, 27],
  [24, 26],
  [26, 28],
];
const CASES: [string, DrawnOptions][] = [
  ['textbook form', {}],
  ['a child’s set shot', { build: { age: 'child' }, form: { jumpHeight: 0 }, scene: { dribbles: 1 } }],
  ['a pump fake', { scene: { action: 'pump_fake' } }],
  ...Object.entries(FAULTS),
];

describe('the drawn shooter', () => {
  it.each(CASES)('keeps its limbs’ lengths and moves without jumps: %s', (_, options) => {
    const { frames, staturePx } = drawShot({ ...options, camera: { ...options.camera, fps: 120 } }).truth;
    for (const [from, to] of LIMBS) {
      const lengths = frames.map(({ world: { [from]: a, [to]: b } }) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z));
      expect(Math.max(...lengths) - Math.min(...lengths)).toBeLessThan(1e-6);
    }
    const steps = frames
      .slice(1)
      .flatMap(({ landmarks }, index) =>
        landmarks.map(({ x, y }, joint) =>
          Math.hypot(x - frames[index].landmarks[joint].x, y - frames[index].landmarks[joint].y),
        ),
      );
    expect(Math.max(...steps) / staturePx).toBeLessThan(0.07);
  });

  it('bends the knee and launches the ball as asked', () => {
    const { truth, observation } = drawShot({ form: { launchDeg: 47 }, camera: { fps: 240 } });
    const [first, second] = observation.ball.flight;
    expect((Math.atan2(first.y - second.y, second.x - first.x) * 180) / Math.PI).toBeCloseTo(47, 0);
    expect(Math.abs(truth.loadKneeDeg - TEXTBOOK_FORM.loadKneeDeg)).toBeLessThan(1);
  });

  it('draws a left-hander as a right-hander’s mirror image', () => {
    const wristAtRelease = (hand: 'left' | 'right') =>
      drawShot({ build: { hand } }).truth.frames[45].landmarks[hand === 'left' ? 15 : 16];
    expect(wristAtRelease('left').x).toBeCloseTo(1280 - wristAtRelease('right').x);
    expect(wristAtRelease('left').y).toBeCloseTo(wristAtRelease('right').y);
  });
});
