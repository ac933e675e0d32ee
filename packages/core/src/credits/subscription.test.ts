import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PAID_PLANS } from './catalogue.ts';
import {
  NO_SUBSCRIPTION,
  paidThrough,
  planStandingAt,
  withGiftedMonths,
  withPaidMonths,
  withStorePeriod,
} from './subscription.ts';

const on = (day: string) => new Date(`2027-${day}Z`);
const player = withPaidMonths(NO_SUBSCRIPTION, 'player', 1, on('03-01T00:00'));
const pro = withPaidMonths(NO_SUBSCRIPTION, 'pro', 1, on('03-01T00:00'));

test.each([
  ['03-31T23:59:59.999', 'active'],
  ['04-01T00:00', 'grace'],
  ['04-16T23:59:59.999', 'grace'],
  ['04-17T00:00', 'expired'],
])('a month from 1 March is, at %s, %s', (time, status) => {
  expect(planStandingAt(player, on(time))).toMatchObject({ plan: 'player', status });
});

test.each([
  ['early', '03-20T00:00', '05-01T00:00'],
  ['in grace', '04-10T00:00', '05-01T00:00'],
  ['after expiry', '04-20T00:00', '05-20T00:00'],
])('a renewal paid %s', (_, paidAt, end) => {
  expect(withPaidMonths(player, 'player', 1, on(paidAt)).playerUntil).toEqual(on(end));
});

test('an upgrade a day after 30 January is not followed by a few hours of Player', () => {
  const upgraded = withPaidMonths(
    withPaidMonths(NO_SUBSCRIPTION, 'player', 1, on('01-30T18:00')),
    'pro',
    1,
    on('01-31T09:00'),
  );
  expect(planStandingAt(upgraded, on('02-01T00:00'))).toMatchObject({ nextPlan: null, periodEnd: on('03-01T00:00') });
});

test('buying Pro again takes back a downgrade', () => {
  const downgraded = withPaidMonths(pro, 'player', 1, on('03-10T00:00'));
  expect(planStandingAt(downgraded, on('03-11T00:00'))).toMatchObject({ plan: 'pro', nextPlan: 'player' });
  const kept = withPaidMonths(downgraded, 'pro', 1, on('03-12T00:00'));
  expect(planStandingAt(kept, on('04-15T00:00'))).toMatchObject({ plan: 'pro', status: 'active', nextPlan: null });
});

test('a gift has no grace, even after a plan that lapsed', () => {
  const given = withGiftedMonths(player, 'pro', 1, on('06-01T00:00'));
  expect(planStandingAt(given, on('07-01T00:00')).status).toBe('expired');
});

test('an old receipt from the store neither shortens a period nor takes back a cancellation', () => {
  const cancelled = { ...player, renewal: 'cancelled' as const };
  expect(withStorePeriod(cancelled, 'player', on('03-20T00:00'), on('03-10T00:00'))).toEqual(cancelled);
  expect(withStorePeriod(cancelled, 'pro', on('03-01T00:00'), on('04-05T00:00'))).toEqual(cancelled);
  expect(withStorePeriod(cancelled, 'player', on('05-01T00:00'), on('04-01T00:00')).renewal).toBe('automatic');
});

test('a purchase leaves that plan or better active, and takes no paid time away', () => {
  const purchase = fc.record({ plan: fc.constantFrom(...PAID_PLANS), hoursLater: fc.nat(60 * 24) });
  fc.assert(
    fc.property(fc.array(purchase), (purchases) => {
      let [held, now] = [NO_SUBSCRIPTION, on('01-28T00:00')];
      for (const { plan, hoursLater } of purchases) {
        now = new Date(+now + hoursLater * 3_600_000);
        const before = held;
        held = withPaidMonths(held, plan, 1, now);
        expect(planStandingAt(held, now).status).toBe('active');
        expect([plan, 'pro']).toContain(planStandingAt(held, now).plan);
        for (const each of PAID_PLANS) {
          expect(Number(paidThrough(held, each))).toBeGreaterThanOrEqual(Number(paidThrough(before, each)));
        }
      }
    }),
    { seed: 5 },
  );
});
