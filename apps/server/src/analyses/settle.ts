import { isRunning, RETAKE_CODES, type ScoredShot } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables.ts';
import { lockUserIfPresent } from '../accounts/users.ts';
import { refundCredit } from '../credits/spending.ts';
import { transact, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { adoptFiles, discardFiles, removeLooseFiles } from '../platform/stored-files.ts';
import { countOutcome } from './daily-counts.ts';
import { movedTo } from './records.ts';
import { analyses, shotResults } from './tables.ts';
import { queueTurning } from './turn-video.ts';
import { discardUploadedClips } from './uploaded-clip.ts';

/** A worker names its `attempt`, and loses to any later one. */
interface Target {
  id: string;
  userId: string;
  attempt?: number;
}

export interface StoredMedia {
  videoKey: string;
  videoBytes: number;
  videoNeedsTurning?: boolean;
  thumbKey: string;
}

export interface Failure {
  errorCode: string;
  message: string;
}

export async function finishAnalysis(services: Services, target: Target, shot: ScoredShot, media: StoredMedia) {
  const keys = [media.videoKey, media.thumbKey];
  const seen = shot.criteria.filter((row) => row.confidence !== 'not_seen');
  const seenScores = Object.fromEntries(seen.map((row) => [row.criterion, row.score]));

  const finished = await settleOnce(services, target, async (tx, user, now) => {
    await adoptFiles(tx, keys);
    await tx.insert(shotResults).values({ analysisId: target.id, shot });
    await tx
      .update(analyses)
      .set({ ...movedTo('done', now), ...media, overallScore: shot.overallScore, seenScores, completedAt: now })
      .where(eq(analyses.id, target.id));
    await countOutcome(tx, user, 'done', now);
    if (media.videoNeedsTurning) await queueTurning(tx, eq(analyses.id, target.id));
  });
  if (!finished) await discardFiles(services.db, keys);
  await removeLooseFiles(services);
}

/** Failed and refunded happen together. */
export async function failAnalysis(services: Services, target: Target, { errorCode, message }: Failure) {
  await settleOnce(services, target, async (tx, user, now) => {
    await refundCredit(tx, { analysisId: target.id, now });
    await tx
      .update(analyses)
      .set({ ...movedTo('refunded', now, 'failed'), errorCode, errorMessage: message, completedAt: now })
      .where(eq(analyses.id, target.id));
    // Our own faults are not held against the player.
    if (RETAKE_CODES.some((code) => code === errorCode)) await countOutcome(tx, user, 'failed', now);
  });
  await removeLooseFiles(services);
}

/** Runs `settle` only if the analysis is still running, so that it ends exactly one way. */
function settleOnce(
  { db, clock }: Services,
  target: Target,
  settle: (tx: Transaction, user: UserRow, now: Date) => Promise<void>,
): Promise<boolean> {
  return transact(db, async (tx) => {
    const user = await lockUserIfPresent(tx, target.userId);
    const [analysis] = await tx.select().from(analyses).where(eq(analyses.id, target.id)).for('update');
    if (!user || !analysis || !isRunning(analysis.status)) return false;
    if (target.attempt !== undefined && target.attempt !== analysis.attempt) return false;
    await settle(tx, user, clock.now());
    await discardUploadedClips(tx, [target.id]);
    return true;
  });
}
