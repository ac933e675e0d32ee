import fc from 'fast-check';
import { BALLS, type DrawnOptions, SKINS } from '../test-support/drawn-shooter/index.ts';

export const TEXTBOOK_SHOOTERS: Record<string, DrawnOptions> = {
  adult: {},
  child: { build: { age: 'child' }, form: { launchDeg: 58 } },
  'left-hander': { build: { hand: 'left' } },
  'light skin': { build: { skin: SKINS.light } },
  'dark skin': { build: { skin: SKINS.dark } },
  'set shot': { form: { jumpHeight: 0, drift: 0 } },
  'from the guide side': { camera: { side: 'guide' } },
  'from 45°': { camera: { azimuthDeg: 45 } },
  'from the front': { camera: { azimuthDeg: 90 } },
};

/** An even spread: fast-check's own doubles crowd around zero. */
const within = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1000 })).map((step) => min + ((max - min) * step) / 1000);

/** Any player with any ordinary form, filmed from the shooting side. */
export const anyShot: fc.Arbitrary<DrawnOptions> = fc.record({
  form: fc.record({
    loadKneeDeg: within(90, 145),
    loadLeanDeg: within(8, 25),
    stagger: within(0, 0.08),
    jumpHeight: fc.oneof(fc.constant(0), within(0.05, 0.14), within(0.05, 0.14)),
    releaseAfterApexSec: within(-0.1, 0),
    finishElbowDeg: within(140, 175),
    finishElevationDeg: within(52, 70),
    launchDeg: within(42, 62),
    setPoint: fc.record({ x: within(0.05, 0.13), y: within(0.04, 0.13) }),
  }),
  build: fc.record({
    age: fc.constantFrom('adult', 'adult', 'child'),
    hand: fc.constantFrom('right', 'right', 'left'),
    skin: fc.constantFrom(...Object.values(SKINS)),
    ball: fc.constantFrom(...Object.values(BALLS)),
    shirt: fc.constantFrom('#1f56b8', '#b3262b', '#e8e6df', '#25282c'),
  }),
  camera: fc.record({ distance: within(2.7, 4.2) }),
  scene: fc.record({ releaseSec: within(1.5, 1.6) }),
});

export const randomShots = (count: number, seed = 1): DrawnOptions[] =>
  fc.sample(anyShot, { numRuns: count, seed, unbiased: true });
