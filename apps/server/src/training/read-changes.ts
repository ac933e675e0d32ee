import type { TrainingChanges, TrainingChangesQuery } from '@shot-analysis/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { transact } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { toEntry } from './read-entries.ts';
import { readAnalysisDays } from './read-streak.ts';
import { trainingDeletions, trainingEntries } from './tables.ts';

/** What a device needs to bring its copy of the log up to date. */
export function readChanges(
  { db, clock }: Services,
  userId: string,
  { after, limit }: TrainingChangesQuery,
): Promise<TrainingChanges> {
  return transact(db, async (tx) => {
    // Both tables are read at one moment; a change that fell between the two reads would be skipped for good.
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    const entries = await tx
      .select()
      .from(trainingEntries)
      .where(and(eq(trainingEntries.userId, userId), gt(trainingEntries.revision, after)))
      .orderBy(trainingEntries.revision)
      .limit(limit + 1);
    const deletions = await tx
      .select()
      .from(trainingDeletions)
      .where(and(eq(trainingDeletions.userId, userId), gt(trainingDeletions.revision, after)))
      .orderBy(trainingDeletions.revision)
      .limit(limit + 1);

    const revisions = [...entries, ...deletions].map((row) => row.revision).sort((a, b) => a - b);
    const revision = revisions.slice(0, limit).at(-1) ?? after;
    const isOnPage = (row: { revision: number }) => row.revision <= revision;
    return {
      entries: entries.filter(isOnPage).map(toEntry),
      deletedIds: deletions.filter(isOnPage).map((row) => row.id),
      revision,
      hasMore: revisions.length > limit,
      analysisDays: await readAnalysisDays(tx, userId),
      serverTime: clock.now().toISOString(),
    };
  });
}
