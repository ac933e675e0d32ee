import type { Analysis, AnalysisStatus, CreditSource, Criterion, ScoredShot } from '@shot-analysis/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables.ts';
import { instant } from '../platform/columns.ts';

export const analyses = pgTable(
  'analyses',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerColumn(),
    /** The team whose grant paid for it. Not a foreign key: players keep their analyses when a team goes. */
    teamId: uuid(),
    status: text().$type<AnalysisStatus>().notNull(),
    statusHistory: jsonb().$type<Analysis['statusHistory']>().notNull(),
    creditSource: text().$type<CreditSource>(),
    durationSec: doublePrecision().notNull(),
    sizeBytes: integer().notNull(),
    uploadedBytes: integer().notNull().default(0),
    videoKey: text(),
    videoBytes: integer(),
    /** The stored video still leans on its rotation tag, until an upright copy replaces it. */
    videoNeedsTurning: boolean().notNull().default(false),
    thumbKey: text(),
    overallScore: integer(),
    /** The scores of the criteria that were seen, beside the full result so that a chart need not read it. */
    seenScores: jsonb().$type<Partial<Record<Criterion, number>>>(),
    errorCode: text(),
    errorMessage: text(),
    /** Counts the workers that have taken it up. Only the latest may finish scoring it. */
    attempt: integer().notNull().default(0),
    /** On the database's clock, which all machines share. */
    heartbeatAt: instant(),
    createdAt: instant().notNull(),
    queuedAt: instant(),
    completedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('analyses_done_index')
      .on(table.userId, table.completedAt)
      .where(sql`status = 'done'`),
    index('analyses_unfinished_index')
      .on(table.status, table.createdAt)
      .where(sql`status in ('uploading', 'queued', 'processing')`),
    index('analyses_unturned_index')
      .on(table.heartbeatAt)
      .where(sql`video_needs_turning`),
  ],
);
export type AnalysisRow = typeof analyses.$inferSelect;

const analysisColumn = () =>
  uuid()
    .notNull()
    .references(() => analyses.id, { onDelete: 'cascade' });

/** The engine's whole answer: the 18 criterion results and the evidence behind them. */
export const shotResults = pgTable('shot_results', {
  analysisId: analysisColumn().primaryKey(),
  shot: json().$type<ScoredShot>().notNull(),
});

/** Each part is a stored file of its own, so that any process can take the next one. */
export const uploadParts = pgTable(
  'upload_parts',
  {
    analysisId: analysisColumn(),
    start: integer().notNull(),
    key: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.analysisId, table.start] })],
);

/** Outlives the analyses, so that deleting one neither empties a streak week nor resets the day's failures. */
export const analysisDays = pgTable(
  'analysis_days',
  {
    userId: ownerColumn(),
    /** In the user's time zone at the time. */
    date: date().notNull(),
    done: integer().notNull().default(0),
    failed: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
