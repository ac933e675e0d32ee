import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../platform/database.ts';
import { withScratchFolder } from '../platform/scratch.ts';
import type { Services } from '../platform/services.ts';
import { discardFiles } from '../platform/stored-files.ts';
import { uploadParts } from './tables.ts';

/** Lends `work` the clip as it was sent, in one local file, and a folder for whatever it makes from it. */
export function withUploadedClip<Result>(
  { db, storage, config }: Services,
  analysisId: string,
  work: (clipPath: string, folder: string) => Promise<Result>,
): Promise<Result> {
  return withScratchFolder(config, async (folder) => {
    const parts = await db
      .select()
      .from(uploadParts)
      .where(eq(uploadParts.analysisId, analysisId))
      .orderBy(uploadParts.start);
    const clipPath = join(folder, 'upload');
    await pipeline(async function* () {
      for (const part of parts) yield* await storage.read(part.key);
    }, createWriteStream(clipPath));
    return work(clipPath, folder);
  });
}

/** The clip as it was sent may hold sound and a location, so it goes as soon as it has served. */
export async function discardUploadedClips(tx: Transaction, analysisIds: string[]): Promise<void> {
  const parts = await tx.delete(uploadParts).where(inArray(uploadParts.analysisId, analysisIds)).returning();
  await discardFiles(
    tx,
    parts.map((part) => part.key),
  );
}
