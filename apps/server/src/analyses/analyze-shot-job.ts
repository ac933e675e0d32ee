import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ageFrom } from '@shot-analysis/core';
import { analyzeClip, probeVideo, type VideoInfo } from '@shot-analysis/engine';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { onlyRow } from '../platform/database.ts';
import type { JobPayloads } from '../platform/queue.ts';
import { repeat } from '../platform/repeat.ts';
import type { Services } from '../platform/services.ts';
import { storeFile } from '../platform/stored-files.ts';
import { beatHeartbeat, claimAnalysis, HEARTBEAT_EVERY, releaseClaim, type Claim } from './claim.ts';
import { writePlaybackCopy, writeThumbnail } from './playback.ts';
import { failAnalysis, finishAnalysis } from './settle.ts';
import { withUploadedClip } from './uploaded-clip.ts';

/** Attempts that end in a killed worker count too, so that one clip cannot bring workers down for long. */
const MAX_ATTEMPTS = 4;

const OUR_FAULT = {
  errorCode: 'analysis_error',
  message: 'Something went wrong on our side while scoring this clip. Send it again in a few minutes.',
};

export async function analyzeShotJob(
  services: Services,
  { analysisId, probed }: JobPayloads['analyze_shot'],
  shuttingDown: AbortSignal,
) {
  const claim = await claimAnalysis(services, analysisId);
  if (!claim) return;
  if (claim.attempt > MAX_ATTEMPTS) return failAnalysis(services, claim, OUR_FAULT);

  const abandoned = new AbortController();
  const abandon = () => abandoned.abort();
  shuttingDown.addEventListener('abort', abandon);
  const stopHeartbeat = repeat('heartbeat', HEARTBEAT_EVERY, services.log, async () => {
    if (!(await beatHeartbeat(services, claim))) abandon();
  });
  try {
    await scoreAndSettle(services, claim, abandoned.signal, probed).finally(stopHeartbeat);
  } catch (err) {
    if (!abandoned.signal.aborted) services.log.error({ err, analysisId, attempt: claim.attempt }, 'analysis failed');
    await releaseClaim(services, claim);
  } finally {
    shuttingDown.removeEventListener('abort', abandon);
  }
}

async function scoreAndSettle(
  services: Services,
  claim: Claim,
  signal: AbortSignal,
  probed?: VideoInfo,
): Promise<void> {
  const { hand, level, birthYear } = onlyRow(await services.db.select().from(users).where(eq(users.id, claim.userId)));
  const age = birthYear === null ? undefined : ageFrom(birthYear, services.clock.now());

  await withUploadedClip(services, claim.id, async (clip, folder) => {
    const [videoPath, thumbPath] = [join(folder, 'video.mp4'), join(folder, 'thumb.jpg')];
    const retaken = new AbortController();
    // Side by side, because the player is waiting; both end before the folder goes.
    const scoring = analyzeClip(clip, { hand, level, age, signal, probed }).then((outcome) => {
      if (outcome.status === 'failed') retaken.abort();
      return outcome;
    });
    const copying = Promise.resolve(probed ?? probeVideo(clip, { signal })).then(async (video) => {
      const limits = { signal: AbortSignal.any([signal, retaken.signal]) };
      return { video, ...(await writePlaybackCopy(clip, video, videoPath, limits)) };
    });
    await Promise.allSettled([scoring, copying]);

    const outcome = await scoring;
    if (outcome.status === 'failed') return failAnalysis(services, claim, outcome);

    const { status: _, ...shot } = outcome;
    const { video, hasRotationTag } = await copying;
    const moment = { video, atSec: shot.phases.set ?? shot.releaseSec };
    const [videoKey, { size: videoBytes }, thumbKey] = await Promise.all([
      storeFile(services, videoPath, 'mp4'),
      stat(videoPath),
      writeThumbnail(videoPath, moment, thumbPath, { signal }).then(() => storeFile(services, thumbPath, 'jpg')),
    ]);
    await finishAnalysis(services, claim, shot, { videoKey, videoBytes, thumbKey, videoNeedsTurning: hasRotationTag });
  });
}
