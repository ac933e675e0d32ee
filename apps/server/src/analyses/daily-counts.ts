import { localDateAt } from '@shot-analysis/core';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables.ts';
import { ApiError } from '../http/api-error.ts';
import type { Queryable, Transaction } from '../platform/database.ts';
import { analysisDays } from './tables.ts';

/** A failure is always refunded, so without a limit it would be free work without end. */
const FAILURES_PER_DAY = 10;

export async function countOutcome(tx: Transaction, user: UserRow, outcome: 'done' | 'failed', now: Date) {
  await tx
    .insert(analysisDays)
    .values({ userId: user.id, date: localDateAt(now, user.timezone), [outcome]: 1 })
    .onConflictDoUpdate({
      target: [analysisDays.userId, analysisDays.date],
      set: { [outcome]: sql`${analysisDays[outcome]} + 1` },
    });
}

export async function refuseAfterTooManyFailures(db: Queryable, user: UserRow, now: Date): Promise<void> {
  const today = localDateAt(now, user.timezone);
  const blocked = await db.$count(
    analysisDays,
    and(eq(analysisDays.userId, user.id), gte(analysisDays.date, today), gte(analysisDays.failed, FAILURES_PER_DAY)),
  );
  if (blocked > 0) {
    const message = 'Ten clips could not be scored today, and every credit was returned. Try again tomorrow.';
    throw new ApiError(429, 'too_many_failures', message);
  }
}
