import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { DAY, MINUTE, shifted } from '../platform/clock.ts';
import { transact } from '../platform/database.ts';
import { enqueue } from '../platform/queue.ts';
import type { Services } from '../platform/services.ts';
import { heartbeatHasStopped } from './claim.ts';
import { eraseAnalyses } from './delete-analyses.ts';
import { failAnalysis } from './settle.ts';
import { analyses } from './tables.ts';
import { requeueUnturnedVideos } from './turn-video.ts';

const TIME_LIMIT = 10 * MINUTE;
const TIMED_OUT = {
  errorCode: 'timed_out',
  message: 'We could not score this clip within 10 minutes. Send it again a little later.',
};

const isRunning = inArray(analyses.status, ['queued', 'processing']);

/** Safe to run in any number of processes at once. */
export async function sweepAnalyses(services: Services): Promise<void> {
  await refundOverdue(services);
  await requeueUnattended(services);
  await requeueUnturnedVideos(services);
  await removeAbandonedUploads(services);
}

async function refundOverdue(services: Services): Promise<void> {
  const overdue = await services.db
    .select({ id: analyses.id, userId: analyses.userId })
    .from(analyses)
    .where(and(isRunning, lt(analyses.queuedAt, shifted(services.clock.now(), -TIME_LIMIT))));
  for (const analysis of overdue) await failAnalysis(services, analysis, TIMED_OUT);
}

/** Queued ones too: a worker can die between taking the job and claiming the analysis. */
function requeueUnattended({ db }: Services): Promise<void> {
  return transact(db, async (tx) => {
    const unattended = await tx
      .select({ id: analyses.id, queuedAt: analyses.queuedAt })
      .from(analyses)
      .where(and(isRunning, heartbeatHasStopped))
      .for('no key update', { skipLocked: true });
    for (const { id, queuedAt } of unattended) {
      await enqueue(tx, 'analyze_shot', { analysisId: id }, { key: id, waitingSince: queuedAt });
      // A long queue is looked at again in a while, not at every sweep.
      await tx
        .update(analyses)
        .set({ heartbeatAt: sql`now()` })
        .where(and(eq(analyses.id, id), eq(analyses.status, 'queued')));
    }
  });
}

function removeAbandonedUploads({ db, clock }: Services): Promise<void> {
  const abandoned = and(eq(analyses.status, 'uploading'), lt(analyses.createdAt, shifted(clock.now(), -DAY)));
  return transact(db, (tx) => eraseAnalyses(tx, abandoned));
}
