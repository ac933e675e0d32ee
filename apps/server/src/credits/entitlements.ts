import {
  NO_SUBSCRIPTION,
  paidThrough,
  periodsHeldAcross,
  planStandingAt,
  quotaPeriodsAt,
  type Cap,
  type PaidPlan,
  type QuotaPeriods,
  type Subscription,
} from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables.ts';
import { lockUser } from '../accounts/users.ts';
import { ApiError } from '../http/api-error.ts';
import type { Queryable, Transaction } from '../platform/database.ts';
import { record } from './ledger.ts';
import { entitlements } from './tables.ts';

export interface Entitlement {
  tokenBalance: number;
  subscription: Subscription;
  heldPeriods: QuotaPeriods | null;
}

export async function readEntitlement(db: Queryable, userId: string): Promise<Entitlement> {
  const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  if (!row) return { tokenBalance: 0, subscription: NO_SUBSCRIPTION, heldPeriods: null };
  const { tokenBalance, playerUntil, proUntil, renewal, heldPeriods: held } = row;
  const revive = ({ key, endsAt }: NonNullable<typeof held>[Cap]) => ({ key, endsAt: new Date(endsAt) });
  return {
    tokenBalance,
    subscription: { playerUntil, proUntil, renewal },
    heldPeriods: held && { week: revive(held.week), month: revive(held.month) },
  };
}

interface PlanTime {
  userId: string;
  plan: PaidPlan;
  reason: 'purchase' | 'gift';
  purchaseId?: string;
}

/** Adds time on a plan to a user whose row is locked, and returns how far that plan is now paid for. */
export async function addPlanTime(
  tx: Transaction,
  time: PlanTime,
  now: Date,
  extend: (subscription: Subscription) => Subscription,
): Promise<Date | null> {
  const subscription = extend((await readEntitlement(tx, time.userId)).subscription);
  await tx
    .insert(entitlements)
    .values({ userId: time.userId, ...subscription })
    .onConflictDoUpdate({ target: entitlements.userId, set: subscription });
  const paidUntil = paidThrough(subscription, time.plan);
  await record(tx, now, { ...time, account: 'plan', amount: 0, paidUntil });
  return paidUntil;
}

/** Records the store's word that a plan was cancelled or resumed. A cancelled plan runs out its period, with no grace. */
export async function setRenewal(tx: Transaction, userId: string, renews: boolean, now: Date): Promise<void> {
  await lockUser(tx, userId);
  const { subscription } = await readEntitlement(tx, userId);
  if (subscription.renewal === 'none' || planStandingAt(subscription, now).status === 'expired') {
    // A repeated cancellation is harmless, but resuming would open a grace period that nobody paid for.
    if (renews) throw new ApiError(409, 'no_plan', 'You have no plan to resume. Choose one in Shop.');
    return;
  }
  await tx
    .update(entitlements)
    .set({ renewal: renews ? 'automatic' : 'cancelled' })
    .where(eq(entitlements.userId, userId));
}

/** To be called with the locked user as they were before the change. */
export async function holdQuotaPeriods(tx: Transaction, user: UserRow, newTimeZone: string, now: Date): Promise<void> {
  const { subscription, heldPeriods } = await readEntitlement(tx, user.id);
  // Someone who never had a plan has no period to reopen, and starts cleanly in the new zone.
  if (!paidThrough(subscription, 'player')) return;
  const { week, month } = periodsHeldAcross(quotaPeriodsAt(now, user.timezone, heldPeriods), newTimeZone);
  const store = ({ key, endsAt }: QuotaPeriods[Cap]) => ({ key, endsAt: endsAt.toISOString() });
  await tx
    .update(entitlements)
    .set({ heldPeriods: { week: store(week), month: store(month) } })
    .where(eq(entitlements.userId, user.id));
}
