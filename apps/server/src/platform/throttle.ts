import { createHash } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { ApiError } from '../http/api-error.ts';
import { MINUTE, shifted } from './clock.ts';
import { onlyRow } from './database.ts';
import type { Services } from './services.ts';
import { throttles } from './tables.ts';

export interface Limit {
  /** What is counted, such as `join:<user id>`. Stored only as a hash. */
  subject: string;
  attempts: number;
  windowMs: number;
}

const keyOf = (limit: Limit) => createHash('sha256').update(limit.subject).digest('base64url');

/** Counts one attempt, across all processes, and refuses it past the limit. */
export async function countAttempt({ db, clock }: Services, limit: Limit): Promise<void> {
  const now = clock.now();
  const expired = lte(throttles.resetsAt, now);
  const counted = onlyRow(
    await db
      .insert(throttles)
      .values({ key: keyOf(limit), attempts: 1, resetsAt: shifted(now, limit.windowMs) })
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          attempts: sql`case when ${expired} then 1 else ${throttles.attempts} + 1 end`,
          resetsAt: sql`case when ${expired} then excluded.resets_at else ${throttles.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (counted.attempts > limit.attempts) {
    const minutes = Math.ceil((counted.resetsAt.getTime() - now.getTime()) / MINUTE);
    const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    throw new ApiError(429, 'too_many_attempts', `Too many tries. Wait ${wait} and try again.`);
  }
}

/**
 * Only wrong guesses stay counted: those that `guess` refuses with 401, 403 or 404. Each is counted before it is tried,
 * so that a burst cannot outrun the limit.
 */
export async function throttleGuess<Result>(services: Services, limits: Limit[], guess: () => Promise<Result>) {
  const counted: Limit[] = [];
  let wasWrong = false;
  try {
    for (const limit of limits) {
      counted.push(limit);
      await countAttempt(services, limit);
    }
    return await guess();
  } catch (error) {
    wasWrong = error instanceof ApiError && [401, 403, 404].includes(error.status);
    throw error;
  } finally {
    if (!wasWrong) for (const limit of counted) await forgetAttempt(services, limit);
  }
}

async function forgetAttempt({ db }: Services, limit: Limit): Promise<void> {
  await db
    .update(throttles)
    .set({ attempts: sql`${throttles.attempts} - 1` })
    .where(and(eq(throttles.key, keyOf(limit)), gt(throttles.attempts, 0)));
}

export async function removeExpiredThrottles({ db, clock }: Services): Promise<void> {
  await db.delete(throttles).where(lte(throttles.resetsAt, clock.now()));
}
