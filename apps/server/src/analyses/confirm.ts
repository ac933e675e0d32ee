import { CLIP_LIMITS, clipFormatProblem, clipLengthProblem, type ConfirmAnalysis } from '@shot-analysis/core';
import { probeVideo, UnreadableVideoError, type VideoInfo } from '@shot-analysis/engine';
import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { lockUser } from '../accounts/users.ts';
import { spendCredit } from '../credits/spending.ts';
import { ApiError } from '../http/api-error.ts';
import { transact } from '../platform/database.ts';
import { enqueue } from '../platform/queue.ts';
import type { Services } from '../platform/services.ts';
import { refuseAfterTooManyFailures } from './daily-counts.ts';
import { findOwnAnalysis, lockOwnAnalysis, movedTo } from './records.ts';
import { analyses } from './tables.ts';
import { withUploadedClip } from './uploaded-clip.ts';

/** A burst of confirms waits its turn rather than starting an ffprobe each. */
const inTurn = pLimit(4);

/** Checks the clip, spends one credit and queues the analysis. Repeating it changes nothing. */
export async function confirmAnalysis(services: Services, userId: string, id: string, choice: ConfirmAnalysis) {
  const isWaiting = async () => (await findOwnAnalysis(services.db, userId, id)).status === 'uploading';
  const { status, uploadedBytes: offset, sizeBytes } = await findOwnAnalysis(services.db, userId, id);
  if (status !== 'uploading') return;
  if (offset < sizeBytes) throw new ApiError(409, 'upload_incomplete', 'The clip has not fully arrived.', { offset });

  try {
    const probed = await inTurn(() => withUploadedClip(services, id, checkClip));
    await queueAnalysis(services, userId, id, { ...choice, durationSec: probed.durationSec, probed });
  } catch (error) {
    // A twin request may have got there first, and its worker has taken the clip away.
    if (await isWaiting()) throw error;
  }
}

async function checkClip(path: string): Promise<VideoInfo> {
  const video = await probeVideo(path).catch((error: unknown) => {
    throw error instanceof UnreadableVideoError ? new ApiError(422, 'unreadable_video', error.message) : error;
  });
  const formatProblem = clipFormatProblem(video);
  if (formatProblem) throw new ApiError(422, 'clip_too_large', formatProblem);
  const lengthProblem = clipLengthProblem(video.durationSec, CLIP_LIMITS.serverSlackSec);
  if (lengthProblem) throw new ApiError(422, 'clip_length', lengthProblem);
  return video;
}

/** The spend, the status and the job are one transaction: all happen, or none. */
export function queueAnalysis(
  { db, clock }: Services,
  userId: string,
  analysisId: string,
  { durationSec, probed, ...choice }: ConfirmAnalysis & { durationSec: number; probed?: VideoInfo },
): Promise<void> {
  return transact(db, async (tx) => {
    const user = await lockUser(tx, userId);
    if ((await lockOwnAnalysis(tx, userId, analysisId)).status !== 'uploading') return;
    const now = clock.now();
    await refuseAfterTooManyFailures(tx, user, now);
    const { creditSource, teamId } = await spendCredit(tx, { user, analysisId, ...choice, now });
    await tx
      .update(analyses)
      .set({ ...movedTo('queued', now), creditSource, teamId, durationSec, queuedAt: now, heartbeatAt: sql`now()` })
      .where(eq(analyses.id, analysisId));
    await enqueue(tx, 'analyze_shot', { analysisId, probed }, { key: analysisId });
  });
}
