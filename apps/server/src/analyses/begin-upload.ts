import { CLIP_LIMITS, clipLengthProblem, clipSizeProblem, type NewAnalysis } from '@shot-analysis/core';
import { and, count, eq, sum } from 'drizzle-orm';
import { lockUser } from '../accounts/users.ts';
import { ApiError } from '../http/api-error.ts';
import { onlyRow, transact } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { refuseAfterTooManyFailures } from './daily-counts.ts';
import { analyses } from './tables.ts';

/** Uploading costs no credit, so the room that one user's unconfirmed clips may take is bounded. */
const MAX_OPEN_UPLOADS = 100;
const MAX_OPEN_BYTES = 10 * CLIP_LIMITS.maxBytes;

/** Returns the new analysis's id. */
export async function beginUpload({ db, clock }: Services, userId: string, clip: NewAnalysis): Promise<string> {
  const sizeProblem = clipSizeProblem(clip.sizeBytes);
  if (sizeProblem) throw new ApiError(413, 'clip_too_large', sizeProblem, { field: 'sizeBytes' });
  const lengthProblem = clipLengthProblem(clip.durationSec, CLIP_LIMITS.serverSlackSec);
  if (lengthProblem) throw new ApiError(400, 'clip_length', lengthProblem, { field: 'durationSec' });

  const now = clock.now();
  return transact(db, async (tx) => {
    await refuseAfterTooManyFailures(tx, await lockUser(tx, userId), now);
    const open = onlyRow(
      await tx
        .select({ uploads: count(), bytes: sum(analyses.sizeBytes) })
        .from(analyses)
        .where(and(eq(analyses.userId, userId), eq(analyses.status, 'uploading'))),
    );
    if (open.uploads >= MAX_OPEN_UPLOADS || Number(open.bytes) + clip.sizeBytes > MAX_OPEN_BYTES) {
      throw new ApiError(429, 'too_many_uploads', 'Too many of your uploads are unfinished. Try again tomorrow.');
    }
    const statusHistory = [{ status: 'uploading' as const, at: now.toISOString() }];
    const values = { ...clip, userId, status: 'uploading' as const, statusHistory, createdAt: now };
    return onlyRow(await tx.insert(analyses).values(values).returning()).id;
  });
}
