import { localDateAt, streakOf, type AnalysisDay, type Streak } from '@shot-analysis/core';
import { and, eq, gt, sum } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables.ts';
import { analysisDays } from '../analyses/tables.ts';
import type { Queryable } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { trainingEntries } from './tables.ts';

export function readAnalysisDays(db: Queryable, userId: string): Promise<AnalysisDay[]> {
  return db
    .select({ date: analysisDays.date, analyses: analysisDays.done })
    .from(analysisDays)
    .where(and(eq(analysisDays.userId, userId), gt(analysisDays.done, 0)))
    .orderBy(analysisDays.date);
}

export async function readStreak({ db, clock }: Services, user: UserRow): Promise<Streak> {
  const { date, type, minutes, userId } = trainingEntries;
  const [dayTotals, days] = await Promise.all([
    db
      .select({ date, type, minutes: sum(minutes).mapWith(Number) })
      .from(trainingEntries)
      .where(eq(userId, user.id))
      .groupBy(date, type),
    readAnalysisDays(db, user.id),
  ]);
  return streakOf({ entries: dayTotals, analysisDays: days }, localDateAt(clock.now(), user.timezone));
}
