import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { ApiError } from '../http/api-error.ts';
import { transact } from '../platform/database.ts';
import { withScratchFolder } from '../platform/scratch.ts';
import type { Services } from '../platform/services.ts';
import { adoptFiles, discardFiles, removeLooseFiles, storeFile } from '../platform/stored-files.ts';
import { findOwnAnalysis, lockOwnAnalysis } from './records.ts';
import { longerThanAnnounced, saveBody } from './request-body.ts';
import { analyses, uploadParts, type AnalysisRow } from './tables.ts';

/** Enough for the largest clip in 25 kB parts. */
const MAX_PARTS = 4096;

/** Appends the request's body to an upload, and returns the new offset. What arrived before a cut is kept. */
export async function receivePart(services: Services, userId: string, id: string, request: IncomingMessage) {
  const analysis = await findOwnAnalysis(services.db, userId, id);
  const { start, length } = announcedPart(request, analysis.sizeBytes);
  refuseUnlessNext(analysis, start);
  if ((await services.db.$count(uploadParts, eq(uploadParts.analysisId, id))) >= MAX_PARTS) {
    throw new ApiError(400, 'too_many_parts', 'This upload came in too many small parts. Start it again.');
  }

  return withScratchFolder(services.config, async (folder) => {
    const path = join(folder, 'part');
    const { length: received, wasTooSlow } = await saveBody(services, request, path, length);
    if (received > 0) await appendPart(services, analysis, { start, length: received, path });
    const offset = start + received;
    if (wasTooSlow) {
      const message = 'The clip is arriving too slowly. Find a better connection, and it will go on where it stopped.';
      throw new ApiError(408, 'upload_too_slow', message, { offset });
    }
    return offset;
  });
}

function announcedPart({ headers }: IncomingMessage, sizeBytes: number) {
  const range = headers['content-range'] ?? `bytes 0-${sizeBytes - 1}/${sizeBytes}`;
  const [start = NaN, end = NaN, total] = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(range)?.slice(1).map(Number) ?? [];
  if (!(start <= end && end < sizeBytes && total === sizeBytes)) {
    const example = `bytes 0-${sizeBytes - 1}/${sizeBytes}`;
    throw new ApiError(400, 'invalid_range', `Content-Range must lie within the clip, like "${example}".`);
  }
  const length = end - start + 1;
  if (Number(headers['content-length'] ?? 0) > length) throw longerThanAnnounced();
  return { start, length };
}

function refuseUnlessNext({ status, uploadedBytes: offset }: AnalysisRow, start: number): void {
  if (status !== 'uploading') throw new ApiError(409, 'upload_sealed', 'This clip has already been sent.', { offset });
  if (start !== offset) throw new ApiError(409, 'wrong_offset', `The upload goes on from byte ${offset}.`, { offset });
}

/** Of two writers of the same part, the first to get here wins and the other is told the new offset. */
async function appendPart(
  services: Services,
  { id, userId }: AnalysisRow,
  { start, length, path }: { start: number; length: number; path: string },
): Promise<void> {
  const key = await storeFile(services, path, 'part');
  try {
    await transact(services.db, async (tx) => {
      refuseUnlessNext(await lockOwnAnalysis(tx, userId, id), start);
      await adoptFiles(tx, [key]);
      await tx.insert(uploadParts).values({ analysisId: id, start, key });
      await tx
        .update(analyses)
        .set({ uploadedBytes: start + length })
        .where(eq(analyses.id, id));
    });
  } catch (error) {
    // After any other error the commit may have gone through, so the file is left to the sweep.
    if (error instanceof ApiError) await discardFiles(services.db, [key]).then(() => removeLooseFiles(services));
    throw error;
  }
}
