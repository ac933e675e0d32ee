import { PLANS, type PaidPlan } from './catalogue.ts';
import type { QuotaPeriods } from './periods.ts';
import type { Cap } from './schemas.ts';
import { planInForce, planStandingAt, type Subscription } from './subscription.ts';

/** Plan analyses spent, less those refunded, in the running week and month. */
export type QuotaUsage = Record<Cap, number>;

export interface Allowance {
  /** What the plan can pay for now: never more than `monthLeft`. */
  weekLeft: number;
  monthLeft: number;
  /** The cap that stops the player first. Null without a plan. */
  bindingCap: Cap | null;
  /** When a used-up plan gives analyses again. Null while it has some, or if it ends before then. */
  capLiftsAt: Date | null;
}

function roomUnder(plan: PaidPlan, used: QuotaUsage): QuotaUsage {
  // After a downgrade the count can stand above the new cap.
  return {
    week: Math.max(0, PLANS[plan].perWeek - used.week),
    month: Math.max(0, PLANS[plan].perMonth - used.month),
  };
}

export function allowanceAt(subscription: Subscription, used: QuotaUsage, periods: QuotaPeriods, now: Date): Allowance {
  const standing = planStandingAt(subscription, now);
  const plan = planInForce(standing);
  if (!plan) return { weekLeft: 0, monthLeft: 0, bindingCap: null, capLiftsAt: null };

  const room = roomUnder(plan, used);
  const weekLeft = Math.min(room.week, room.month);
  const [sooner, later] =
    periods.week.endsAt <= periods.month.endsAt ? (['week', 'month'] as const) : (['month', 'week'] as const);

  const willRenew = standing.status === 'active' && subscription.renewal === 'automatic';
  const hasRoomAt = (reset: Date) => {
    const standingThen = planStandingAt(subscription, reset);
    const planThen = planInForce(willRenew ? { ...standingThen, status: 'active' } : standingThen);
    if (!planThen) return false;
    const stillUsed = (cap: Cap) => (reset < periods[cap].endsAt ? used[cap] : 0);
    const roomThen = roomUnder(planThen, { week: stillUsed('week'), month: stillUsed('month') });
    return roomThen.week > 0 && roomThen.month > 0;
  };

  return {
    weekLeft,
    monthLeft: room.month,
    bindingCap: room[sooner] < room[later] ? sooner : later,
    capLiftsAt: weekLeft > 0 ? null : ([periods[sooner].endsAt, periods[later].endsAt].find(hasRoomAt) ?? null),
  };
}
