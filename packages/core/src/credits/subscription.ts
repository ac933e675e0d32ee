import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { PaidPlan } from './catalogue.ts';
import type { PlanStatus, Renewal } from './schemas.ts';

dayjs.extend(utc);

export const GRACE_DAYS = 16;

/**
 * How far each plan is paid for. The better plan that is still paid for is in force, so an upgrade starts at once
 * and a downgrade waits. The status is never stored: it follows from these and the time.
 */
export interface Subscription {
  playerUntil: Date | null;
  proUntil: Date | null;
  /** Only a plan that was meant to renew has a grace period. */
  renewal: Renewal;
}

export const NO_SUBSCRIPTION: Subscription = { playerUntil: null, proUntil: null, renewal: 'none' };

export interface PlanStanding {
  /** An expired plan keeps its name. */
  plan: PaidPlan | 'none';
  status: PlanStatus;
  periodEnd: Date | null;
  /** The plan that takes over at `periodEnd` after a downgrade. */
  nextPlan: PaidPlan | null;
  graceEndsAt: Date | null;
}

const UNTIL = { player: 'playerUntil', pro: 'proUntil' } as const;

/** When the time paid for at `plan` or better runs out. */
export function paidThrough({ playerUntil, proUntil }: Subscription, plan: PaidPlan): Date | null {
  return plan === 'player' && playerUntil && (!proUntil || playerUntil > proUntil) ? playerUntil : proUntil;
}

export function planStandingAt(subscription: Subscription, now: Date): PlanStanding {
  const { proUntil, renewal } = subscription;
  const end = paidThrough(subscription, 'player');
  const settled = { periodEnd: end, nextPlan: null, graceEndsAt: null };
  if (!end) return { ...settled, plan: 'none', status: 'expired' };

  const lastPlan = proUntil && proUntil >= end ? 'pro' : 'player';
  if (lastPlan === 'player' && proUntil && now < proUntil) {
    return { ...settled, plan: 'pro', status: 'active', periodEnd: proUntil, nextPlan: 'player' };
  }
  if (now < end) return { ...settled, plan: lastPlan, status: 'active' };

  const graceEndsAt = dayjs.utc(end).add(GRACE_DAYS, 'day').toDate();
  if (renewal === 'automatic' && now < graceEndsAt) return { ...settled, plan: lastPlan, status: 'grace', graceEndsAt };
  return { ...settled, plan: lastPlan, status: 'expired' };
}

/** The plan whose allowance can be used. Grace gives full service. */
export function planInForce({ plan, status }: Pick<PlanStanding, 'plan' | 'status'>): PaidPlan | null {
  return plan === 'none' || status === 'expired' ? null : plan;
}

/** A month from the 31st runs to the end of a shorter month, so that a later start never ends earlier. */
function monthsAfter(start: Date, months: number): Date {
  const end = dayjs.utc(start).add(months, 'month');
  return (end.date() === start.getUTCDate() ? end : end.add(1, 'day').startOf('day')).toDate();
}

/** New months follow the time already paid for at that plan or better, so an early renewal loses nothing. */
function withMonths(subscription: Subscription, plan: PaidPlan, months: number, earliest: Date): Subscription {
  const paid = paidThrough(subscription, plan);
  return { ...subscription, [UNTIL[plan]]: monthsAfter(paid && paid > earliest ? paid : earliest, months) };
}

/** A renewal paid during grace keeps its billing date, because the days of grace were served. */
export function withPaidMonths(subscription: Subscription, plan: PaidPlan, months: number, now: Date): Subscription {
  const standing = planStandingAt(subscription, now);
  const isUpgrade = standing.plan === 'player' && plan === 'pro';
  const dueSince = standing.status === 'grace' && !isUpgrade ? standing.periodEnd : null;
  return { ...withMonths(subscription, plan, months, dueSince ?? now), renewal: 'automatic' };
}

/** A gift starts no renewals, and stops none that are running. */
export function withGiftedMonths(subscription: Subscription, plan: PaidPlan, months: number, now: Date): Subscription {
  const renewal = planStandingAt(subscription, now).status === 'expired' ? 'none' : subscription.renewal;
  return { ...withMonths(subscription, plan, months, now), renewal };
}

/** For a store that states the end of the period itself. A receipt that adds no time changes nothing. */
export function withStorePeriod(subscription: Subscription, plan: PaidPlan, paidUntil: Date, now: Date): Subscription {
  const known = paidThrough(subscription, paidUntil > now ? plan : 'player');
  return known && paidUntil <= known
    ? subscription
    : { ...subscription, [UNTIL[plan]]: paidUntil, renewal: 'automatic' };
}
