import { isLastCoach } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import { closeTeamCredits, returnGrant } from '../credits/team-credits.ts';
import { ApiError, notFound } from '../http/api-error.ts';
import type { Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { actOnTeam, findMembership, isMembershipOf, lockTeam, type Member } from './access.ts';
import { announce, announceTeamChange } from './announce.ts';
import { replaceJoinCode } from './join-codes.ts';
import { listTeams, readTeam } from './read-teams.ts';
import { memberships, teams } from './tables.ts';

export function leaveTeam({ db, clock }: Services, member: Member): Promise<void> {
  return actOnTeam(db, member, 'player', async (tx) => {
    if (isLastCoach(await readTeam(tx, member))) {
      throw new ApiError(409, 'last_coach', 'You are the only coach. Make someone else a coach, or delete the team.');
    }
    await endMembership(tx, member, clock.now());
  });
}

/** The code is replaced, not barred to one account, because anyone can make a second account. */
export function removeMember(services: Services, coach: Member, userId: string): Promise<void> {
  if (userId === coach.userId) return leaveTeam(services, coach);
  const member = { teamId: coach.teamId, userId };
  return actOnTeam(services.db, coach, 'coach', async (tx) => {
    if (!(await findMembership(tx, member))) throw notFound('member');
    await endMembership(tx, member, services.clock.now());
    await replaceJoinCode(tx, coach.teamId);
  });
}

export function deleteTeam({ db, clock }: Services, coach: Member): Promise<void> {
  return actOnTeam(db, coach, 'coach', (tx) => closeTeam(tx, coach.teamId, clock.now()));
}

/** For an account that is being deleted, with its user locked. A team that it alone coaches goes with it. */
export async function leaveAllTeams(tx: Transaction, userId: string, now: Date): Promise<void> {
  const teamIds = (await listTeams(tx, userId)).map(({ id }) => id).sort();
  for (const teamId of teamIds) await lockTeam(tx, teamId);
  // Read again, since another coach may have left before the locks were ours.
  for (const team of await listTeams(tx, userId)) {
    if (isLastCoach(team)) await closeTeam(tx, team.id, now);
    else await endMembership(tx, { teamId: team.id, userId }, now);
  }
}

async function endMembership(tx: Transaction, member: Member, now: Date): Promise<void> {
  await returnGrant(tx, { ...member, now });
  await tx.delete(memberships).where(isMembershipOf(member));
  await announce(tx, { kind: 'member.left', ...member });
  await announceTeamChange(tx, member.teamId);
}

async function closeTeam(tx: Transaction, teamId: string, now: Date): Promise<void> {
  await closeTeamCredits(tx, { teamId, now });
  const leavers = await tx.delete(memberships).where(eq(memberships.teamId, teamId)).returning();
  await tx.delete(teams).where(eq(teams.id, teamId));
  for (const { userId } of leavers) await announce(tx, { kind: 'member.left', teamId, userId });
}
