import { describe, expect, it } from 'vitest';
import { findRelease } from './find-release.ts';
import type { Still } from './stills.ts';
import { ARM_REACH, FINGERTIP_REACH, STATURE } from './units.ts';

const SPEED = 3.5 * STATURE;
/** Straight up from the shoulders, which it passes at 0 s. */
const ballAt = (sec: number) => ({ x: 0, y: -SPEED * sec });

function stillsWithWristAt(x: number, y: number, fromSec = 0) {
  const wrists = [
    { x, y },
    { x: 0, y: STATURE },
  ];
  return Array.from(
    { length: 10 },
    (_, frame) => ({ sec: fromSec + frame / 30, shoulders: { x: 0, y: 0 }, wrists }) as Still,
  );
}

describe('findRelease', () => {
  it('finds the moment between frames at which the ball passes the fingertips', () => {
    const height = 0.24 * STATURE;
    expect(findRelease(stillsWithWristAt(0, -height), ballAt, 0.15)).toBeCloseTo((height + FINGERTIP_REACH) / SPEED, 2);
  });

  it('goes by the shoulders when the wrists are misplaced', () => {
    expect(findRelease(stillsWithWristAt(STATURE, 0), ballAt, 0.15)).toBeCloseTo(ARM_REACH.usual / SPEED, 2);
  });

  it('finds none when the film starts with the ball already gone', () => {
    expect(findRelease(stillsWithWristAt(0, -0.24 * STATURE, 0.2), ballAt, 0.2)).toBeNull();
  });
});
