import type { AnalysisStatus } from '@shot-analysis/core';
import { and, eq, sql } from 'drizzle-orm';
import { notFound } from '../http/api-error.ts';
import type { Queryable, Transaction } from '../platform/database.ts';
import { analyses, type AnalysisRow } from './tables.ts';

const selectOwn = (db: Queryable, userId: string, id: string) =>
  db
    .select()
    .from(analyses)
    .where(and(eq(analyses.id, id), eq(analyses.userId, userId)));

function found([analysis]: AnalysisRow[]): AnalysisRow {
  if (!analysis) throw notFound('analysis');
  return analysis;
}

/** Someone else's analysis is not found, just like one that never was. */
export async function findOwnAnalysis(db: Queryable, userId: string, id: string): Promise<AnalysisRow> {
  return found(await selectOwn(db, userId, id));
}

export async function lockOwnAnalysis(tx: Transaction, userId: string, id: string): Promise<AnalysisRow> {
  return found(await selectOwn(tx, userId, id).for('update'));
}

/** The columns that take an analysis through `passing`, if given, to `status`. */
export function movedTo(status: AnalysisStatus, now: Date, passing?: AnalysisStatus) {
  const steps = (passing ? [passing, status] : [status]).map((step) => ({ status: step, at: now.toISOString() }));
  return { status, statusHistory: sql`${analyses.statusHistory} || ${JSON.stringify(steps)}::jsonb` };
}
