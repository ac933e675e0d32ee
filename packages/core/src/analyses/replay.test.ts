import fc from 'fast-check';
import { expect, it } from 'vitest';
import { placeOnShooter, placeWholePicture } from './replay-framing.ts';
import { ballAt, insideFrame, jointsAt, spanAroundRelease } from './replay-timing.ts';

const PHASES = { pocket: null, load: null, set: null, release: 1, apex: null, land: null };

it('follows the ball through a frame with no sample, but not across a long gap or past the ends', () => {
  const seen = [
    [1, 0],
    [1.033, 0.1],
    [1.1, 0.3],
    [1.5, 1],
  ] as const;
  const replay = { fps: 30, ballPath: seen.map(([sec, x]) => ({ sec, at: [x, 0], inFlight: true })) };
  const xIn = (frame: number) => ballAt(replay, insideFrame(frame / 30, replay))?.[0];
  expect([29, 30, 31, 32, 33, 34, 45, 46].map(xIn)).toEqual([
    undefined,
    0,
    0.1,
    expect.closeTo(0.2),
    0.3,
    undefined,
    1,
    undefined,
  ]);
});

it('moves the joints on each frame of a thinned 60 fps clip, and draws none that is hidden', () => {
  const skeleton = [
    {
      sec: 0,
      joints: [
        [0, 0],
        [1, 1],
      ],
    },
    { sec: 1 / 30, joints: [[0.2, 0.4], null] },
  ];
  const replay = { fps: 60, skeleton };
  expect(jointsAt(replay, insideFrame(0, replay))).toEqual(skeleton[0]!.joints);
  expect(jointsAt(replay, insideFrame(1 / 60, replay))).toEqual([[0.1, 0.2], null]);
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
