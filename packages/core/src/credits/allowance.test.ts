import { expect, test } from 'vitest';
import { allowanceAt } from './allowance.ts';
import { quotaPeriodsAt } from './periods.ts';
import type { Subscription } from './subscription.ts';

const on = (day: string) => new Date(`2027-${day}T00:00Z`);
const player: Subscription = { playerUntil: on('06-01'), proUntil: null, renewal: 'automatic' };

function allowanceOn(day: string, week: number, month: number, subscription = player) {
  return allowanceAt(subscription, { week, month }, quotaPeriodsAt(on(day), 'UTC', null), on(day));
}

// Mondays: 8, 15, 22 and 29 March, and 5 April.
test.each([
  ['nothing used', '03-09', 0, 0, 2, 'week', null],
  ['one left in the month', '03-23', 0, 5, 1, 'month', null],
  ['the week used up', '03-09', 2, 2, 0, 'week', '03-15'],
  ['the month used up on a Monday', '03-22', 0, 6, 0, 'month', '04-01'],
  ['both used up, and the month ends later', '03-16', 2, 6, 0, 'month', '04-01'],
  ['both used up, and the week ends later', '03-30', 2, 6, 0, 'week', '04-05'],
])('%s', (_, day, week, month, weekLeft, bindingCap, lifts) => {
  expect(allowanceOn(day, week, month)).toMatchObject({ weekLeft, bindingCap, capLiftsAt: lifts && on(lifts) });
});

test('a cap is not said to lift after the plan has ended', () => {
  const ending = { ...player, playerUntil: on('03-10') };
  expect(allowanceOn('03-09', 2, 6, ending).capLiftsAt).toEqual(on('04-01'));
  expect(allowanceOn('03-09', 2, 2, { ...ending, renewal: 'cancelled' }).capLiftsAt).toBeNull();
  expect(allowanceOn('03-23', 2, 2, ending).capLiftsAt).toBeNull();
});

test("a downgrade before Monday puts off the lifting until Player's monthly cap has room", () => {
  const downgraded = { ...player, proUntil: on('03-12') };
  expect(allowanceOn('03-09', 5, 10, downgraded)).toMatchObject({ monthLeft: 5, capLiftsAt: on('04-01') });
  expect(allowanceOn('03-15', 0, 10, downgraded)).toMatchObject({ weekLeft: 0, monthLeft: 0 });
});
