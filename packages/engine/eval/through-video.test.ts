import { describe, expect, it } from 'vitest';
import { randomShots } from './cases.ts';
import { faultEffect, measuringErrors, scoreDrawn } from './known-answers.ts';
import { throughVideo } from './through-video.ts';

// A few of the cases of `npm run eval`.
describe('known answers through video', () => {
  it('scores textbook form 90 or more', async () => {
    expect((await scoreDrawn(throughVideo, {})).overallScore).toBeGreaterThanOrEqual(90);
  });

  it.each(['knee_bend', 'arc'] as const)('pins a fault in %s on that criterion', async (criterion) => {
    expect(await faultEffect(throughVideo, criterion)).toMatchObject({ isCaught: true });
  });

  it('measures a random shot to within twice the mean error that is allowed', async () => {
    const errors = await measuringErrors(throughVideo, randomShots(1)[0]);
    const limits = { knee: 8, elbowAtReach: 12, elbowEveryFrame: 12, launch: 4, releaseFrames: 2 };
    expect(Object.entries(errors).filter(([name, error]) => !(Math.abs(error) <= limits[name]))).toEqual([]);
  });
});
