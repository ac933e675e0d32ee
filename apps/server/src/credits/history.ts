import type { CreditEntry, Page, PageQuery } from '@shot-analysis/core';
import { and, desc, eq, gte, ne, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { analyses } from '../analyses/tables.ts';
import { readCursor, toPage } from '../http/cursor.ts';
import type { Queryable } from '../platform/database.ts';
import { teams } from '../teams/tables.ts';
import { creditLedger } from './tables.ts';

/** A user's rows in the ledger, newest first. */
export async function listCreditHistory(db: Queryable, userId: string, query: PageQuery): Promise<Page<CreditEntry>> {
  const before = readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await db
    .select({
      entry: creditLedger,
      teamName: teams.name,
      analysis: { status: analyses.status, overallScore: analyses.overallScore },
    })
    .from(creditLedger)
    .leftJoin(teams, eq(teams.id, creditLedger.teamId))
    .leftJoin(analyses, eq(analyses.id, creditLedger.analysisId))
    .where(
      and(
        // One user's rows, as a range. Given an equality, PostgreSQL may walk everyone's rows by id instead.
        gte(creditLedger.userId, userId),
        sql`(${creditLedger.userId}, ${creditLedger.id}) < (${userId}, ${before})`,
        // Leaving a team with nothing to give back is no movement to show.
        or(ne(creditLedger.amount, 0), ne(creditLedger.reason, 'return')),
      ),
    )
    .orderBy(desc(creditLedger.userId), desc(creditLedger.id))
    .limit(query.limit + 1);

  return toPage(
    rows,
    query.limit,
    ({ entry }) => entry.id,
    ({ entry, ...joined }) => ({
      ...entry,
      ...joined,
      at: entry.at.toISOString(),
      paidUntil: entry.paidUntil?.toISOString() ?? null,
    }),
  );
}
