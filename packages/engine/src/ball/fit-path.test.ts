import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toDegrees, toRadians } from '../body/geometry.ts';
import { fitPath, type Path } from './fit-path.ts';

const GRAVITY = { value: 480, error: 90 };

function flight(launchDeg: number, count: number, gravity = GRAVITY.value) {
  const [vx, vy] = [325 * Math.cos(toRadians(launchDeg)), -325 * Math.sin(toRadians(launchDeg))];
  return Array.from({ length: count }, (_, frame) => {
    const t = (frame + 1) / 30;
    return { t, x: 40 + vx * t, y: 90 + vy * t + (gravity * t * t) / 2, error: 0.35 };
  });
}

const angleOf = ({ velocityAt }: Path) => toDegrees(Math.atan2(-velocityAt(0).y, velocityAt(0).x));

describe('fitPath', () => {
  it('recovers any launch from as few as two exact points', () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 160 }), fc.integer({ min: 2, max: 20 }), (deg, count) => {
        expect(angleOf(fitPath(flight(deg, count), GRAVITY))).toBeCloseTo(deg, 3);
      }),
      { seed: 1 },
    );
  });

  it('lets a long flight overrule the gravity it expected', () => {
    expect(fitPath(flight(55, 25, 330), GRAVITY).gravity.value).toBeCloseTo(330, -1);
  });

  it('is not bent by a stray point', () => {
    const points = flight(52, 10).map((point, index) => (index === 3 ? { ...point, x: point.x + 8 } : point));
    expect(Math.abs(angleOf(fitPath(points, GRAVITY)) - 52)).toBeLessThan(0.5);
  });

  it('keeps the angle when 24 frames a second are stamped with the times of 30', () => {
    const points = flight(52, 8).map((point, index) => ({ ...point, t: point.t + ((index % 4) - 1.5) / 120 }));
    expect(Math.abs(angleOf(fitPath(points, GRAVITY)) - 52)).toBeLessThan(1.5);
  });

  it.each([3, 6, 14])('states an error that covers the real one with %i noisy points', (count) => {
    // Even noise within ±0.6 has the points' stated standard error.
    const noise = fc.sample(fc.integer({ min: -600, max: 600 }), { seed: 2, numRuns: 200 * count, unbiased: true });
    const covered = Array.from({ length: 100 }, () => {
      const points = flight(52, count).map((point) => ({
        ...point,
        x: point.x + noise.pop() / 1000,
        y: point.y + noise.pop() / 1000,
      }));
      const path = fitPath(points, GRAVITY);
      return Math.abs(angleOf(path) - 52) < 2 * path.angleErrorDeg;
    });
    expect(covered.filter(Boolean).length).toBeGreaterThanOrEqual(92);
  });
});
