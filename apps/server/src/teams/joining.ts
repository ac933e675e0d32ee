import { MAX_TEAM_MEMBERS, MAX_TEAMS_PER_USER, type NewTeam, type Team, type TeamRole } from '@shot-analysis/core';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../accounts/users.ts';
import { ApiError } from '../http/api-error.ts';
import { MINUTE } from '../platform/clock.ts';
import { onlyRow, transact, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { throttleGuess } from '../platform/throttle.ts';
import { actOnTeam, findMembership, type Member } from './access.ts';
import { announceTeamChange } from './announce.ts';
import { replaceJoinCode, unusedJoinCode } from './join-codes.ts';
import { readTeam } from './read-teams.ts';
import { clientIdReused, creationKeyOf } from './retries.ts';
import { memberships, teams, type TeamRow } from './tables.ts';

const GUESS_WINDOW = 15 * MINUTE;

export function createTeam({ db, clock }: Services, userId: string, { name, clientId }: NewTeam): Promise<Team> {
  const creationKey = creationKeyOf(userId, clientId);
  return transact(db, async (tx) => {
    await lockUser(tx, userId);
    const earlier = creationKey && (await findCreatedTeam(tx, userId, creationKey));
    if (earlier) {
      if (earlier.name !== name) throw clientIdReused(`you already have this team, as “${earlier.name}”`);
      return readTeam(tx, { teamId: earlier.id, userId });
    }
    const values = { name, creationKey, joinCode: await unusedJoinCode(tx), createdAt: clock.now() };
    const team = onlyRow(await tx.insert(teams).values(values).returning());
    await addMember(tx, team, userId, 'coach', team.createdAt);
    return readTeam(tx, { teamId: team.id, userId });
  });
}

async function findCreatedTeam(tx: Transaction, userId: string, creationKey: string) {
  const [team] = await tx
    .select({ id: teams.id, name: teams.name })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(and(eq(memberships.userId, userId), eq(teams.creationKey, creationKey)));
  return team;
}

export function joinTeam(services: Services, userId: string, code: string, ip: string): Promise<Team> {
  const limits = [
    { subject: `join:${userId}`, attempts: 10, windowMs: GUESS_WINDOW },
    // Wide enough for a whole team that mistypes on one gym's Wi-Fi.
    { subject: `join:${ip}`, attempts: 100, windowMs: GUESS_WINDOW },
  ];
  return throttleGuess(services, limits, () =>
    transact(services.db, async (tx) => {
      await lockUser(tx, userId);
      const [team] = await tx.select().from(teams).where(eq(teams.joinCode, code)).for('no key update');
      if (!team) {
        throw new ApiError(404, 'unknown_code', 'No team has that code. Check it with your coach.', { field: 'code' });
      }
      const member = { teamId: team.id, userId };
      if (!(await findMembership(tx, member))) await addMember(tx, team, userId, 'player', services.clock.now());
      return readTeam(tx, member);
    }),
  );
}

export function renewJoinCode({ db }: Services, coach: Member): Promise<Team> {
  return actOnTeam(db, coach, 'coach', async (tx) => {
    await replaceJoinCode(tx, coach.teamId);
    await announceTeamChange(tx, coach.teamId);
    return readTeam(tx, coach);
  });
}

async function addMember(tx: Transaction, team: TeamRow, userId: string, role: TeamRole, joinedAt: Date) {
  if ((await tx.$count(memberships, eq(memberships.userId, userId))) >= MAX_TEAMS_PER_USER) {
    throw new ApiError(409, 'too_many_teams', `You can be on ${MAX_TEAMS_PER_USER} teams at most. Leave one first.`);
  }
  if ((await tx.$count(memberships, eq(memberships.teamId, team.id))) >= MAX_TEAM_MEMBERS) {
    throw new ApiError(409, 'team_full', `That team is full, with ${MAX_TEAM_MEMBERS} members.`);
  }
  await tx.insert(memberships).values({ teamId: team.id, userId, role, joinedAfterSeq: team.lastMessageSeq, joinedAt });
  await announceTeamChange(tx, team.id);
}
