import { describe, expect, it } from 'vitest';
import type { Path } from './fit-path.ts';
import { findTimeScale } from './time-scale.ts';
import { USUAL_GRAVITY, USUAL_LAUNCH_SPEED, USUAL_RADIUS } from './units.ts';

/** Each value is a share of the usual one. */
function scaleOf(speed: number, gravity: number, gravityError: number, radius = 1) {
  const path = {
    velocityAt: () => ({ x: 0.6 * speed * USUAL_LAUNCH_SPEED, y: -0.8 * speed * USUAL_LAUNCH_SPEED }),
    gravity: { value: gravity * USUAL_GRAVITY, error: gravityError * USUAL_GRAVITY },
  };
  return findTimeScale(path as Path, radius * USUAL_RADIUS);
}

describe('findTimeScale', () => {
  it('reads real time from a usual shot, however little of it shows', () => {
    expect(scaleOf(1, 1, 0.05)).toBe(1);
    expect(scaleOf(1, 0, 3)).toBe(1);
  });

  it('does not take a soft, close shot or one toward the camera for slow motion', () => {
    expect(scaleOf(0.48, 0.8, 0.05)).toBe(1);
    expect(scaleOf(1.2, 0.5, 0.05)).toBe(1);
  });

  it.each([1 / 2, 1 / 4, 1 / 8])('names a phone’s scale of %d exactly', (scale) => {
    expect(scaleOf(1.1 * scale, 0.9 * scale ** 2, 0.05 * scale ** 2)).toBe(scale);
  });

  it('allows for a child, beside whom the ball is large and falls fast', () => {
    expect(scaleOf(0.6, 0.31, 0.02, 1.25)).toBe(1 / 2);
  });

  it('admits that it cannot tell how slow a short, slow flight is', () => {
    expect(scaleOf(0.18, 0.03, 0.1)).toBeNull();
  });
});
