import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lowest } from './signal.ts';
import { smoothPath, smoothSignal } from './smoothing.ts';

const FRAMES = Array.from({ length: 61 }, (_, index) => index / 30 - 1);

describe('smoothing', () => {
  it('keeps the moment and the depth of a dip, whichever frames are missing', () => {
    const property = fc.property(fc.integer({ min: -50, max: 50 }), fc.integer({ min: 3, max: 9 }), (place, every) => {
      const times = FRAMES.filter((_, index) => index % every !== 1);
      const dip = times.map((t) => -Math.exp(-(((t - place / 100) / 0.25) ** 2)));
      const { t, value } = lowest(smoothSignal(times, dip, 0.06), [-1, 1]);
      expect(Math.abs(t - place / 100)).toBeLessThan(0.01);
      expect(value).toBeLessThan(-0.98);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('ignores a point that jumps away for one frame', () => {
    const points = FRAMES.map((t, index) => ({ x: 100 * t, y: index === 30 ? 80 : 0, visibility: 1 }));
    expect(Math.abs(smoothPath(FRAMES, points, 0.04, 10)(0).y)).toBeLessThan(2);
  });

  it('bridges a gap and holds its ends', () => {
    const times = FRAMES.filter((t) => Math.abs(t) > 0.3);
    const smooth = smoothSignal(times, times, 0.04);
    expect([smooth(0.1), smooth(-5), smooth(5)]).toEqual([0.1, -1, 1].map((value) => expect.closeTo(value, 1)));
  });
});
