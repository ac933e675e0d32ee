import type { Team } from '@shot-analysis/core';
import { asc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { notFound } from '../http/api-error.ts';
import type { Queryable } from '../platform/database.ts';
import { isMembershipOf, type Member } from './access.ts';
import { memberships, teams } from './tables.ts';

const everyone = alias(memberships, 'everyone');
const isCoach = eq(everyone.role, 'coach');

async function teamsWhere(db: Queryable, condition: SQL | undefined): Promise<Team[]> {
  const rows = await db
    .select({
      id: teams.id,
      name: teams.name,
      ownerId: sql<string>`(array_agg(${everyone.userId} order by ${everyone.joinedAt}) filter (where ${isCoach}))[1]`,
      role: memberships.role,
      grantBalance: memberships.grantBalance,
      memberCount: sql`count(*)`.mapWith(Number),
      coachCount: sql`count(*) filter (where ${isCoach})`.mapWith(Number),
      joinCode: teams.joinCode,
      analysisBalance: teams.analysisBalance,
      unusedGrants: sql`sum(${everyone.grantBalance})`.mapWith(Number),
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .innerJoin(everyone, eq(everyone.teamId, memberships.teamId))
    .where(condition)
    .groupBy(teams.id, memberships.teamId, memberships.userId)
    .orderBy(asc(memberships.joinedAt), asc(teams.id));

  return rows.map((row) => ({
    ...row,
    ...(row.role !== 'coach' && { joinCode: null, analysisBalance: null, unusedGrants: null }),
    joinedAt: row.joinedAt.toISOString(),
  }));
}

export function listTeams(db: Queryable, userId: string): Promise<Team[]> {
  return teamsWhere(db, eq(memberships.userId, userId));
}

export async function readTeam(db: Queryable, member: Member): Promise<Team> {
  const [team] = await teamsWhere(db, isMembershipOf(member));
  if (!team) throw notFound('team');
  return team;
}
