import type { TrainingType } from '@shot-analysis/core';
import { bigint, date, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables.ts';
import { instant } from '../platform/columns.ts';

/** Devices choose the ids, so an id means something only within one user's log. */
const changeColumns = () => ({
  userId: ownerColumn(),
  id: uuid().notNull(),
  /** Rises with each change to one user's log, across both tables, in the order of commit. */
  revision: bigint({ mode: 'number' }).notNull(),
});

export const trainingEntries = pgTable(
  'training_entries',
  {
    ...changeColumns(),
    type: text().$type<TrainingType>().notNull(),
    minutes: integer().notNull(),
    date: date().notNull(),
    notes: text(),
    createdAt: instant().notNull(),
    editedAt: instant().notNull(),
    /** Digests of the latest writes that were dated in the future. A repeat of one would otherwise count as newer. */
    futureWrites: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex().on(table.userId, table.revision),
    index().on(table.userId, table.date, table.createdAt, table.id),
  ],
);
export type TrainingEntryRow = typeof trainingEntries.$inferSelect;

/** All that stays of a deleted entry, kept for good so that no late write brings it back. */
export const trainingDeletions = pgTable('training_deletions', changeColumns(), (table) => [
  primaryKey({ columns: [table.userId, table.id] }),
  uniqueIndex().on(table.userId, table.revision),
]);
