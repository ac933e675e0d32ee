import fc from 'fast-check';
import { expect, test } from 'vitest';
import { periodsHeldAcross, quotaPeriodsAt, type QuotaPeriods } from './periods.ts';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const moments = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
const CAPS = ['week', 'month'] as const;

test('in any zone, a period ends at the very moment at which the next begins', () => {
  fc.assert(
    fc.property(zones, moments, fc.constantFrom(...CAPS), (zone, now, cap) => {
      const { key, endsAt } = quotaPeriodsAt(now, zone, null)[cap];
      expect(quotaPeriodsAt(new Date(+endsAt - 1), zone, null)[cap].key).toBe(key);
      expect(quotaPeriodsAt(endsAt, zone, null)[cap].key > key).toBe(true);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('no journey reopens a period, or ends one sooner than was shown', () => {
  const legs = fc.array(fc.record({ zone: zones, hours: fc.nat(12) }), { maxLength: 12 });
  fc.assert(
    fc.property(zones, legs, (home, journey) => {
      // The last day of a week and of a month.
      let [now, zone] = [new Date('2027-02-28T00:00Z'), home];
      let held: QuotaPeriods | null = null;
      for (const leg of journey) {
        const before = quotaPeriodsAt(now, zone, held);
        [held, zone] = [periodsHeldAcross(before, leg.zone), leg.zone];
        now = new Date(+now + leg.hours * 3_600_000);
        for (const cap of CAPS) {
          const after = quotaPeriodsAt(now, zone, held)[cap];
          expect(now < before[cap].endsAt ? after.key === before[cap].key : after.key >= before[cap].key).toBe(true);
        }
      }
    }),
    { seed: 5 },
  );
});
