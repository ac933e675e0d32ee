import type { CreditEntry, Page, PageQuery } from '@shot-analysis/core';
import { and, desc, eq, lt, ne, or } from 'drizzle-orm';
import { z } from 'zod';
import { analyses } from '../analyses/tables.ts';
import { readCursor, toPage } from '../http/cursor.ts';
import type { Queryable } from '../platform/database.ts';
import { teams } from '../teams/tables.ts';
import { creditLedger } from './tables.ts';

/** A user's rows in the ledger, newest first. */
export async function listCreditHistory(db: Queryable, userId: string, query: PageQuery): Promise<Page<CreditEntry>> {
  const before = readCursor(query.cursor, z.int());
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
        eq(creditLedger.userId, userId),
        before === undefined ? undefined : lt(creditLedger.id, before),
        // Leaving a team with nothing to give back is no movement to show.
        or(ne(creditLedger.amount, 0), ne(creditLedger.reason, 'return')),
      ),
    )
    .orderBy(desc(creditLedger.id))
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
