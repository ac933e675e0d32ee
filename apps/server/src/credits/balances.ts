import {
  allowanceAt,
  planStandingAt,
  quotaPeriodsAt,
  type Credits,
  type QuotaPeriods,
  type QuotaUsage,
} from '@shot-analysis/core';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables.ts';
import { onlyRow, type Queryable } from '../platform/database.ts';
import { memberships, teams } from '../teams/tables.ts';
import { readEntitlement } from './entitlements.ts';
import { creditLedger } from './tables.ts';

export type CreditHolder = Pick<UserRow, 'id' | 'timezone'>;

async function readUsage(db: Queryable, userId: string, periods: QuotaPeriods): Promise<QuotaUsage> {
  const inWeek = eq(creditLedger.weekStart, periods.week.key);
  const inMonth = eq(creditLedger.monthKey, periods.month.key);
  const spent = (period: SQL) => sql<number>`coalesce(-sum(${creditLedger.amount}) filter (where ${period}), 0)::int`;
  return onlyRow(
    await db
      .select({ week: spent(inWeek), month: spent(inMonth) })
      .from(creditLedger)
      .where(and(eq(creditLedger.userId, userId), or(inWeek, inMonth))),
  );
}

function selectGrants(db: Queryable, userId: string) {
  return db
    .select({ teamId: memberships.teamId, teamName: teams.name, balance: memberships.grantBalance })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(and(eq(memberships.userId, userId), gt(memberships.grantBalance, 0)))
    .orderBy(memberships.joinedAt, memberships.teamId);
}

/** A user's credits, and the periods that a plan spend would count in. `lockGrants` keeps coaches' moves waiting. */
export async function readBalances(db: Queryable, user: CreditHolder, now: Date, { lockGrants = false } = {}) {
  const { tokenBalance, subscription, heldPeriods } = await readEntitlement(db, user.id);
  const periods = quotaPeriodsAt(now, user.timezone, heldPeriods);
  const used = await readUsage(db, user.id, periods);
  const grants = selectGrants(db, user.id);
  const { periodEnd, graceEndsAt, ...standing } = planStandingAt(subscription, now);
  const { capLiftsAt, ...allowance } = allowanceAt(subscription, used, periods, now);

  const credits: Credits = {
    ...standing,
    ...allowance,
    periodEnd: periodEnd?.toISOString() ?? null,
    renewal: subscription.renewal,
    graceEndsAt: graceEndsAt?.toISOString() ?? null,
    weekUsed: used.week,
    monthUsed: used.month,
    weekResetsAt: periods.week.endsAt.toISOString(),
    monthResetsAt: periods.month.endsAt.toISOString(),
    capLiftsAt: capLiftsAt?.toISOString() ?? null,
    tokenBalance,
    grants: await (lockGrants ? grants.for('no key update', { of: memberships }) : grants),
  };
  return { credits, periods };
}
