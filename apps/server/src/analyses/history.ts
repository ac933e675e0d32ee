import {
  addDays,
  startOfLocalDate,
  type HistoryQuery,
  type LocalDate,
  type Progress,
  type ProgressQuery,
} from '@shot-analysis/core';
import { and, desc, eq, gte, inArray, isNotNull, lt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { UserRow } from '../accounts/tables.ts';
import { invalidField } from '../http/api-error.ts';
import { readCursor, timeInCursor, toPage } from '../http/cursor.ts';
import type { Services } from '../platform/services.ts';
import { toSummary, type Viewer } from './read-analysis.ts';
import { analyses } from './tables.ts';

const NEWEST_FIRST = [desc(analyses.createdAt), desc(analyses.id)];
const positionSchema = z.tuple([timeInCursor, z.guid()]);
/** Later days add nothing to a range, and the day after 9999-12-31 has no date. */
const FAR_FUTURE = '9000';

const STATUS_FILTERS = {
  all: ne(analyses.status, 'uploading'),
  done: eq(analyses.status, 'done'),
  running: inArray(analyses.status, ['queued', 'processing']),
};

function ownBetween(user: UserRow, { from, to }: { from?: LocalDate; to?: LocalDate }) {
  if (from && to && from > to) throw invalidField('to', 'The last day cannot be before the first.');
  return and(
    eq(analyses.userId, user.id),
    from ? gte(analyses.createdAt, startOfLocalDate(from, user.timezone)) : undefined,
    to && to < FAR_FUTURE ? lt(analyses.createdAt, startOfLocalDate(addDays(to, 1), user.timezone)) : undefined,
  );
}

export async function listAnalyses(services: Services, viewer: Viewer, query: HistoryQuery) {
  const after = readCursor(query.cursor, positionSchema);
  const rows = await services.db
    .select()
    .from(analyses)
    .where(
      and(
        ownBetween(viewer.user, query),
        STATUS_FILTERS[query.status ?? 'all'],
        after && sql`(${analyses.createdAt}, ${analyses.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => toSummary(services, viewer, row),
  );
}

export async function readProgress({ db }: Services, user: UserRow, query: ProgressQuery): Promise<Progress> {
  const score = query.criterion
    ? sql<number>`(${analyses.seenScores} ->> ${query.criterion})::int`
    : sql<number>`${analyses.overallScore}`;
  const rows = await db
    .select({ analysisId: analyses.id, at: analyses.createdAt, score })
    .from(analyses)
    .where(and(ownBetween(user, query), STATUS_FILTERS.done, isNotNull(score)))
    .orderBy(...NEWEST_FIRST)
    .limit(query.limit);
  return { points: rows.reverse().map((row) => ({ ...row, at: row.at.toISOString() })) };
}
