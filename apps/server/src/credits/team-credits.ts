import { and, eq, inArray } from 'drizzle-orm';
import { ApiError, notFound } from '../http/api-error.ts';
import type { Transaction } from '../platform/database.ts';
import { memberships, teams } from '../teams/tables.ts';
import { record, type Movement } from './ledger.ts';

/** Locks a team and returns its balance; undefined once the team is gone. */
export async function lockTeamBalance(tx: Transaction, teamId: string): Promise<number | undefined> {
  const [team] = await tx
    .select({ balance: teams.analysisBalance })
    .from(teams)
    .where(eq(teams.id, teamId))
    .for('no key update');
  return team?.balance;
}

/** Locks the memberships of the given users, or of the whole team. Lock the team first. */
export function lockGrants(tx: Transaction, teamId: string, userIds?: string[]) {
  return tx
    .select({ userId: memberships.userId, role: memberships.role, balance: memberships.grantBalance })
    .from(memberships)
    .where(and(eq(memberships.teamId, teamId), userIds && inArray(memberships.userId, userIds)))
    .orderBy(memberships.userId)
    .for('no key update');
}

interface Assignment {
  teamId: string;
  coachId: string;
  userIds: string[];
  /** For each user. */
  count: number;
  now: Date;
}

/** Moves analyses from the team's balance to its members' grants, all or nothing, and returns the balance left. */
export async function assignCredits(tx: Transaction, { teamId, coachId, userIds, count, now }: Assignment) {
  const balance = await lockTeamBalance(tx, teamId);
  if (balance === undefined) throw notFound('team');
  const recipients = await lockGrants(tx, teamId, userIds);
  if (recipients.length < new Set(userIds.map((id) => id.toLowerCase())).size) {
    throw new ApiError(409, 'not_a_member', 'Someone you chose is not on the team. Nothing was assigned.');
  }
  const total = recipients.length * count;
  if (total > balance) {
    const message = `Insufficient balance: that needs ${total}, and the team has ${balance}. Nothing was assigned.`;
    throw new ApiError(409, 'insufficient_balance', message);
  }
  await record(
    tx,
    now,
    { account: 'team', teamId, userId: coachId, reason: 'assign', amount: -total },
    ...recipients.map(({ userId }): Movement => ({
      account: 'grant',
      teamId,
      userId,
      reason: 'assign',
      amount: count,
    })),
  );
  return balance - total;
}

/** Gives a leaver's unused grant back to the team, and returns how many that was. Call it before the membership goes. */
export async function returnGrant(
  tx: Transaction,
  { teamId, userId, now }: { teamId: string; userId: string; now: Date },
): Promise<number> {
  await lockTeamBalance(tx, teamId);
  const [grant] = await lockGrants(tx, teamId, [userId]);
  if (!grant) return 0;
  // Written for an empty grant too: it tells a later refund that this player left, even if they have joined again.
  await record(
    tx,
    now,
    { account: 'grant', teamId, userId, reason: 'return', amount: -grant.balance },
    { account: 'team', teamId, reason: 'return', amount: grant.balance },
  );
  return grant.balance;
}

/** Writes off a team's balance and its members' unused grants. Call it before the team goes. */
export async function closeTeamCredits(tx: Transaction, { teamId, now }: { teamId: string; now: Date }): Promise<void> {
  const balance = await lockTeamBalance(tx, teamId);
  if (balance === undefined) return;
  const grants = (await lockGrants(tx, teamId)).filter((grant) => grant.balance > 0);
  await record(
    tx,
    now,
    { account: 'team', teamId, reason: 'close', amount: -balance },
    ...grants.map((grant): Movement => ({
      account: 'grant',
      teamId,
      userId: grant.userId,
      reason: 'close',
      amount: -grant.balance,
    })),
  );
}
