import { localDateSchema, type Page, type TrainingEntry, type TrainingQuery } from '@shot-analysis/core';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, timeInCursor, toPage } from '../http/cursor.ts';
import type { Services } from '../platform/services.ts';
import { trainingEntries, type TrainingEntryRow } from './tables.ts';

const positionSchema = z.tuple([localDateSchema, timeInCursor, z.guid()]);

export function toEntry({ id, userId, type, minutes, date, notes, ...row }: TrainingEntryRow): TrainingEntry {
  const times = { createdAt: row.createdAt.toISOString(), editedAt: row.editedAt.toISOString() };
  return { id, userId, type, minutes, date, notes, ...times };
}

/** Newest day first, and within a day the entry logged last. */
export async function listEntries(
  { db }: Services,
  userId: string,
  { cursor, limit, from, to }: TrainingQuery,
): Promise<Page<TrainingEntry>> {
  const { date, createdAt, id } = trainingEntries;
  const last = readCursor(cursor, positionSchema);
  const rows = await db
    .select()
    .from(trainingEntries)
    .where(
      and(
        eq(trainingEntries.userId, userId),
        from ? gte(date, from) : undefined,
        to ? lte(date, to) : undefined,
        last && sql`(${date}, ${createdAt}, ${id}) < (${last[0]}, ${last[1]}, ${last[2]})`,
      ),
    )
    .orderBy(desc(date), desc(createdAt), desc(id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.date, row.createdAt, row.id], toEntry);
}
