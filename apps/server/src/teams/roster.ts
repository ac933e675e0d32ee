import { standingOf, STANDINGS_WINDOW_DAYS, type TeamMember } from '@shot-analysis/core';
import { and, eq, gte, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { analyses } from '../analyses/tables.ts';
import { notFound } from '../http/api-error.ts';
import { DAY, shifted } from '../platform/clock.ts';
import type { Services } from '../platform/services.ts';
import { actOnTeam, isMembershipOf, requireMembership, type Member } from './access.ts';
import { announceTeamChange } from './announce.ts';
import { memberships } from './tables.ts';

/** Coaches first, then by name. Overall scores are all that a team learns of a member's analyses. */
export async function readRoster({ db, clock }: Services, reader: Member): Promise<TeamMember[]> {
  const { role: readerRole } = await requireMembership(db, reader);
  const counted = and(
    eq(analyses.userId, memberships.userId),
    sql`${analyses.status} = 'done'`,
    gte(analyses.completedAt, shifted(clock.now(), -STANDINGS_WINDOW_DAYS * DAY)),
    gte(analyses.createdAt, memberships.joinedAt),
  );
  const rows = await db
    .select({
      userId: memberships.userId,
      displayName: users.displayName,
      role: memberships.role,
      grantBalance: memberships.grantBalance,
      joinedAt: memberships.joinedAt,
      scores: sql<number[]>`array(
        select ${analyses.overallScore} from ${analyses} where ${counted} order by ${analyses.createdAt}, ${analyses.id}
      )`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, reader.teamId))
    .orderBy(memberships.joinedAt);

  return rows
    .map(({ scores, grantBalance, joinedAt, ...member }) => ({
      ...member,
      ...standingOf(scores),
      grantBalance: readerRole === 'coach' || member.userId === reader.userId ? grantBalance : null,
      joinedAt: joinedAt.toISOString(),
    }))
    .sort((a, b) => a.role.localeCompare(b.role) || a.displayName.localeCompare(b.displayName));
}

export function promoteMember({ db }: Services, coach: Member, userId: string): Promise<void> {
  const { teamId } = coach;
  return actOnTeam(db, coach, 'coach', async (tx) => {
    const { rowCount } = await tx.update(memberships).set({ role: 'coach' }).where(isMembershipOf({ teamId, userId }));
    if (!rowCount) throw notFound('member');
    await announceTeamChange(tx, teamId);
  });
}
