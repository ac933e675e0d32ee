/**
 * graphile-worker keeps a dead worker's lock for four hours, so the analysis itself says who works on it: a worker
 * claims the next attempt, and beats a heartbeat for as long as it lives.
 */
import { and, eq, lt, or, sql } from 'drizzle-orm';
import { SECOND } from '../platform/clock.ts';
import { transact } from '../platform/database.ts';
import { enqueue } from '../platform/queue.ts';
import type { Services } from '../platform/services.ts';
import { movedTo } from './records.ts';
import { analyses, type AnalysisRow } from './tables.ts';

export const HEARTBEAT_EVERY = 3 * SECOND;

export const heartbeatHasStopped = lt(analyses.heartbeatAt, sql`now() - interval '20 seconds'`);

export type Claim = Pick<AnalysisRow, 'id' | 'userId' | 'attempt'>;

const stillHeld = (claim: Claim) =>
  and(eq(analyses.id, claim.id), eq(analyses.attempt, claim.attempt), eq(analyses.status, 'processing'));

/** Undefined when the analysis is settled, gone, or in the hands of a living worker. */
export async function claimAnalysis({ db, clock }: Services, id: string): Promise<Claim | undefined> {
  const isQueued = eq(analyses.status, 'queued');
  const { status, statusHistory } = movedTo('processing', clock.now());
  const [claim] = await db
    .update(analyses)
    .set({
      status,
      statusHistory: sql`case when ${isQueued} then ${statusHistory} else ${analyses.statusHistory} end`,
      attempt: sql`${analyses.attempt} + 1`,
      heartbeatAt: sql`now()`,
    })
    .where(and(eq(analyses.id, id), or(isQueued, and(eq(analyses.status, 'processing'), heartbeatHasStopped))))
    .returning({ id: analyses.id, userId: analyses.userId, attempt: analyses.attempt });
  return claim;
}

/** False once the claim is lost: to a refund, a deleted account or another worker. */
export async function beatHeartbeat({ db }: Services, claim: Claim): Promise<boolean> {
  const { rowCount } = await db
    .update(analyses)
    .set({ heartbeatAt: sql`now()` })
    .where(stillHeld(claim));
  return rowCount === 1;
}

/** Hands the analysis back for another attempt, later each time so that a short outage can pass. */
export function releaseClaim({ db }: Services, claim: Claim): Promise<void> {
  return transact(db, async (tx) => {
    await tx
      .update(analyses)
      .set({ heartbeatAt: new Date(0) })
      .where(stillHeld(claim));
    await enqueue(tx, 'analyze_shot', { analysisId: claim.id }, { key: claim.id, delaySec: claim.attempt ** 2 });
  });
}
