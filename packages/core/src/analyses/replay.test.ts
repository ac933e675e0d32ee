import fc from 'fast-check';
import { expect, it } from 'vitest';
import { placeOnShooter, placeWholePicture } from './replay-framing.ts';
import { insideFrame, sampleAt, spanAroundRelease } from './replay-timing.ts';

const PHASES = { pocket: null, load: null, set: null, release: 1, apex: null, land: null };

it('shows the sample of the frame on screen, and none across a gap', () => {
  const samples = [{ sec: 1 }, { sec: 1.033 }, { sec: 1.067 }];
  expect(sampleAt(samples, insideFrame(32 / 30, { fps: 30 }))).toBe(samples[2]);
  expect(sampleAt(samples, 1.06)).toBe(samples[1]);
  expect(sampleAt(samples, 0.9)).toBeUndefined();
  expect(sampleAt(samples, 1.5)).toBeUndefined();
});

it('plays only what both clips hold around their releases', () => {
  const span = spanAroundRelease([
    { releaseSec: 0.8, durationSec: 8 },
    { releaseSec: 4, durationSec: 4.6 },
  ]);
  expect(span.from).toBe(-0.8);
  expect(span.to).toBeCloseTo(0.5);
});

it('centres a whole picture on its stage', () => {
  const stage = { width: 360, height: 320 };
  expect(placeWholePicture({ width: 720, height: 1280 }, stage)).toEqual({ left: 90, top: 0, width: 180, height: 320 });
  expect(placeWholePicture({ width: 1280, height: 720 }, stage)).toMatchObject({ left: 0, top: 58.75, width: 360 });
});

it('keeps the shooter on stage and the picture in shape, wherever they stand', () => {
  const spot = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { minLength: 2, maxLength: 2 });
  const size = (min: number, max: number) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  fc.assert(
    fc.property(size(320, 1920), size(120, 480), fc.array(spot, { maxLength: 15 }), (picture, stage, joints) => {
      const replay = { ...picture, fps: 30, skeleton: [{ sec: 1, joints }], ballPath: [], ballRadius: 0.02 };
      const { left, top, width, height } = placeOnShooter(replay, PHASES, stage);
      expect(width / height).toBeCloseTo(picture.width / picture.height);
      expect(width).toBeGreaterThanOrEqual(placeWholePicture(picture, stage).width - 1e-6);
      for (const [u, v] of joints) {
        expect(Math.abs(left + u! * width - stage.width / 2)).toBeLessThanOrEqual(stage.width / 2 + 1e-6);
        expect(Math.abs(top + v! * height - stage.height / 2)).toBeLessThanOrEqual(stage.height / 2 + 1e-6);
      }
    }),
    { seed: 4 },
  );
});
