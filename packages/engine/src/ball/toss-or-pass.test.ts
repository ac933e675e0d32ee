import { describe, expect, it } from 'vitest';
import { toRadians } from '../body/geometry.ts';
import type { Path } from './fit-path.ts';
import type { Still } from './stills.ts';
import { isTossOrPass } from './toss-or-pass.ts';
import { STATURE } from './units.ts';

function judge(deg: number, { shoulderWidth = 0.03, handHeight = 0.28, angleErrorDeg = 1 } = {}) {
  const launch = { velocityAt: () => ({ x: Math.cos(toRadians(deg)), y: -Math.sin(toRadians(deg)) }), angleErrorDeg };
  const wrist = { x: 0, y: -handHeight * STATURE };
  const still = { shoulders: { x: 0, y: 0 }, shoulderWidth: shoulderWidth * STATURE, wrists: [wrist, wrist] };
  return isTossOrPass(launch as Path, [still as Still]);
}

describe('isTossOrPass', () => {
  it.each([30, 52, 75, 128])('takes a launch at %i° for a shot', (deg) => {
    expect(judge(deg)).toBe(false);
  });

  it('knows an overhead pass, unless the angle is in doubt', () => {
    expect(judge(14)).toBe(true);
    expect(judge(14, { angleErrorDeg: 9 })).toBe(false);
  });

  it('knows a toss straight up by the side view or by the low hand', () => {
    expect(judge(88)).toBe(true);
    expect(judge(88, { shoulderWidth: 0.2, handHeight: 0.08 })).toBe(true);
    expect(judge(88, { shoulderWidth: 0.2 })).toBe(false);
  });
});
