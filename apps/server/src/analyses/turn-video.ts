/**
 * Encoding a clip costs over half as much as scoring it. So H.264 with a rotation tag is first stored as a copy of its
 * stream, and is turned upright once the player has the scores.
 */
import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { probeVideo } from '@shot-analysis/engine';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { SECOND, shifted } from '../platform/clock.ts';
import { transact, type Transaction } from '../platform/database.ts';
import { enqueue, type JobPayloads } from '../platform/queue.ts';
import { withScratchFolder } from '../platform/scratch.ts';
import type { Services } from '../platform/services.ts';
import { adoptFiles, discardFiles, removeLooseFiles, storeFile } from '../platform/stored-files.ts';
import { writeUprightCopy } from './playback.ts';
import { findOwnAnalysis } from './records.ts';
import { analyses, type AnalysisRow } from './tables.ts';

const LONGEST_WAIT = 30 * SECOND;
const LOOK_EVERY = SECOND / 5;
/** The attempts at scoring count too. After the last, the tagged copy stays. */
const MAX_ATTEMPTS = 10;

const needsTurning = sql`${analyses.videoNeedsTurning}`;

/** Each job takes its analysis's place in line, so that a long queue does not keep a scored shot from playing. */
export async function queueTurning(tx: Transaction, which: SQL): Promise<void> {
  const queued = await tx
    .update(analyses)
    .set({ heartbeatAt: sql`now()` })
    .where(and(needsTurning, lt(analyses.attempt, MAX_ATTEMPTS), which))
    .returning({ id: analyses.id, queuedAt: analyses.queuedAt });
  for (const { id, queuedAt } of queued) {
    await enqueue(tx, 'turn_video', { analysisId: id }, { key: `turn ${id}`, waitingSince: queuedAt });
  }
}

/** For a job that failed, died with its worker or was left out of a backup. */
export function requeueUnturnedVideos({ db }: Services): Promise<void> {
  return transact(db, (tx) => queueTurning(tx, lt(analyses.heartbeatAt, sql`now() - interval '45 seconds'`)));
}

export async function turnVideoJob(services: Services, { analysisId }: JobPayloads['turn_video'], signal: AbortSignal) {
  const unturned = and(eq(analyses.id, analysisId), needsTurning);
  const [analysis] = await services.db
    .update(analyses)
    .set({ attempt: sql`${analyses.attempt} + 1` })
    .where(unturned)
    .returning();
  const taggedKey = analysis?.videoKey;
  if (!taggedKey) return;

  const upright = await storeUprightCopy(services, taggedKey, signal);
  await transact(services.db, async (tx) => {
    const { rowCount } = await tx
      .update(analyses)
      .set({ ...upright, videoNeedsTurning: false })
      .where(unturned);
    // The analysis may have been deleted meanwhile, or turned by another worker.
    if (rowCount) await adoptFiles(tx, [upright.videoKey]);
    await discardFiles(tx, [rowCount ? taggedKey : upright.videoKey]);
  });
  await removeLooseFiles(services);
}

function storeUprightCopy(services: Services, key: string, signal: AbortSignal) {
  return withScratchFolder(services.config, async (folder) => {
    const [tagged, upright] = [join(folder, 'tagged.mp4'), join(folder, 'upright.mp4')];
    await pipeline(await services.storage.read(key), createWriteStream(tagged));
    await writeUprightCopy(tagged, await probeVideo(tagged, { signal }), upright, { signal });
    return { videoKey: await storeFile(services, upright, 'mp4'), videoBytes: (await stat(upright)).size };
  });
}

/**
 * A player reads a video in ranges, which must all come from one file, so a request waits for the upright copy. If that
 * is late, the tagged one is better than none.
 */
export async function findOnceTurned({ db, clock }: Services, userId: string, id: string): Promise<AnalysisRow> {
  for (;;) {
    const analysis = await findOwnAnalysis(db, userId, id);
    const { videoNeedsTurning, completedAt } = analysis;
    if (!videoNeedsTurning || !completedAt || shifted(completedAt, LONGEST_WAIT) <= clock.now()) return analysis;
    await sleep(LOOK_EVERY);
  }
}
