import type { Assignment, Team } from '@shot-analysis/core';
import { and, eq } from 'drizzle-orm';
import { assignCredits } from '../credits/team-credits.ts';
import type { Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { actOnTeam, type Member } from './access.ts';
import { readTeam } from './read-teams.ts';
import { clientIdReused, digestOf } from './retries.ts';
import { assignments } from './tables.ts';

export function assignAnalyses({ db, clock }: Services, coach: Member, assignment: Assignment): Promise<Team> {
  const { teamId, userId: coachId } = coach;
  const { userIds, count } = assignment;
  return actOnTeam(db, coach, 'coach', async (tx) => {
    if (await recordIfNew(tx, teamId, assignment)) {
      await assignCredits(tx, { teamId, coachId, userIds, count, now: clock.now() });
    }
    return readTeam(tx, coach);
  });
}

/** False for the retry of a request that was already carried out. */
async function recordIfNew(tx: Transaction, teamId: string, { clientId, userIds, count }: Assignment) {
  if (!clientId) return true;
  const requestHash = digestOf(`${count}:${userIds.join()}`);
  const [earlier] = await tx
    .select()
    .from(assignments)
    .where(and(eq(assignments.teamId, teamId), eq(assignments.clientId, clientId)));
  if (!earlier) await tx.insert(assignments).values({ teamId, clientId, requestHash });
  else if (earlier.requestHash !== requestHash) throw clientIdReused('nothing more was assigned');
  return !earlier;
}
