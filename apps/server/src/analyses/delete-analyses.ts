import { isRunning } from '@shot-analysis/core';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { ApiError } from '../http/api-error.ts';
import { transact, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { discardFiles, removeLooseFiles } from '../platform/stored-files.ts';
import { lockOwnAnalysis } from './records.ts';
import { analyses } from './tables.ts';
import { discardUploadedClips } from './uploaded-clip.ts';

const BATCH = 500;

/** Also cancels an upload. It never refunds. */
export async function deleteAnalysis(services: Services, userId: string, id: string): Promise<void> {
  await transact(services.db, async (tx) => {
    if (isRunning((await lockOwnAnalysis(tx, userId, id)).status)) {
      throw new ApiError(409, 'analysis_running', 'This shot is still being analysed. Delete it when it is done.');
    }
    await eraseAnalyses(tx, eq(analyses.id, id));
  });
  await removeLooseFiles(services);
}

export function eraseAnalysesOf(tx: Transaction, userId: string): Promise<void> {
  return eraseAnalyses(tx, eq(analyses.userId, userId));
}

/** Deletes the records and marks their files for `removeLooseFiles`. */
export async function eraseAnalyses(tx: Transaction, condition: SQL | undefined): Promise<void> {
  for (;;) {
    const doomed = await tx.select().from(analyses).where(condition).limit(BATCH).for('update');
    if (doomed.length === 0) return;
    const ids = doomed.map(({ id }) => id);
    await discardUploadedClips(tx, ids);
    await discardFiles(
      tx,
      doomed.flatMap(({ videoKey, thumbKey }) => [videoKey, thumbKey]).filter((key) => key !== null),
    );
    await tx.delete(analyses).where(inArray(analyses.id, ids));
  }
}
