import type { TeamRole } from '@shot-analysis/core';
import { and, eq } from 'drizzle-orm';
import { ApiError, notFound } from '../http/api-error.ts';
import { transact, type Database, type Queryable, type Transaction } from '../platform/database.ts';
import { memberships, teams, type MembershipRow } from './tables.ts';

/** A user in relation to one team. */
export interface Member {
  teamId: string;
  userId: string;
}

/** The signed-in user, and the team that the address names. */
export function callerOf(request: { params: { id: string }; user: { id: string } }): Member {
  return { teamId: request.params.id, userId: request.user.id };
}

export const isMembershipOf = ({ teamId, userId }: Member) =>
  and(eq(memberships.teamId, teamId), eq(memberships.userId, userId));

export async function findMembership(db: Queryable, member: Member): Promise<MembershipRow | undefined> {
  const [membership] = await db.select().from(memberships).where(isMembershipOf(member));
  return membership;
}

/** To anyone who is not on it, a team does not exist. A coach may do all that a player may. */
export async function requireMembership(db: Queryable, member: Member, role: TeamRole = 'player') {
  const membership = await findMembership(db, member);
  if (!membership) throw notFound('team');
  if (role === 'coach' && membership.role !== 'coach')
    throw new ApiError(403, 'coach_only', 'Only a coach can do that.');
  return membership;
}

/** Every change to a team takes this lock first, so what it then reads of the team's members stays true. */
export async function lockTeam(tx: Transaction, teamId: string): Promise<void> {
  await tx.select({ id: teams.id }).from(teams).where(eq(teams.id, teamId)).for('no key update');
}

/** Runs `work` in a transaction, with the team locked and `actor` known to hold `role`. */
export function actOnTeam<Result>(
  db: Database,
  actor: Member,
  role: TeamRole,
  work: (tx: Transaction, membership: MembershipRow) => Promise<Result>,
): Promise<Result> {
  return transact(db, async (tx) => {
    await lockTeam(tx, actor.teamId);
    return work(tx, await requireMembership(tx, actor, role));
  });
}
