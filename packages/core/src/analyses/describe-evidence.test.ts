import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Evidence } from '../shot/result.ts';
import { describeEvidence, gaugeOf, type Yardstick } from './describe-evidence.ts';

const evidence = (value: number, unit: Evidence['unit'], min: number | null, max: number | null): Evidence => ({
  label: 'Measure',
  atSec: 1,
  value,
  unit,
  target: { min, max },
});
const metric: Yardstick = { units: 'metric', heightCm: 200, bands: 'adult' };

it.each([
  [evidence(147.6, 'degrees', 90, 130), '148°', '90° to 130°'],
  [evidence(-0.004, 'seconds', -0.17, 0.04), '0 s', '−0.17 s to 0.04 s'],
  [evidence(0.29, 'seconds', 0.5, null), '0.29 s', '0.5 s or more'],
  [evidence(0.1, 'stature', null, 0.06), '20 cm', 'Up to 12 cm'],
])('words a measure and its target', (measure, value, target) => {
  expect(describeEvidence(measure, metric)).toEqual({ value, target, assumedHeight: null });
});

it('gives lengths in inches', () => {
  const words = describeEvidence(evidence(0.1, 'stature', -0.02, 0.12), { ...metric, units: 'imperial' });
  expect(words).toMatchObject({ value: '8 in', target: '−1.5 in to 9.5 in' });
});

it('names the height that it assumes, for lengths only', () => {
  const length = evidence(1, 'stature', 1.1, null);
  const unknown = { ...metric, heightCm: null };
  expect(describeEvidence(length, unknown)).toMatchObject({ value: '180 cm', assumedHeight: '180 cm' });
  expect(describeEvidence(length, { units: 'imperial', heightCm: null, bands: 'youth' }).assumedHeight).toBe(
    '4 ft 11 in',
  );
  expect(describeEvidence(evidence(1, 'degrees', 0, 2), unknown).assumedHeight).toBeNull();
});

it('puts a value inside the band on the gauge exactly when it meets the target', () => {
  const amount = fc.integer({ min: -180, max: 180 });
  fc.assert(
    fc.property(amount, fc.option(amount), fc.option(fc.integer({ min: 1, max: 90 })), (value, min, width) => {
      const max = width === null ? null : (min ?? 0) + width;
      const { from, to, at } = gaugeOf(evidence(value, 'degrees', min, max));
      expect(Math.min(from, to, at)).toBeGreaterThanOrEqual(0);
      expect(Math.max(from, to, at)).toBeLessThanOrEqual(1);
      expect(at >= from && at <= to).toBe(value >= (min ?? -Infinity) && value <= (max ?? Infinity));
    }),
    { seed: 4 },
  );
});
