import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';

/** Generated on first start, and kept here so that every process shares them. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const throttles = pgTable(
  'throttles',
  {
    key: text().primaryKey(),
    attempts: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  (table) => [index().on(table.resetsAt)],
);

/** Stored files that no record owns, either not yet or no longer. */
export const looseFiles = pgTable(
  'loose_files',
  {
    key: text().primaryKey(),
    removeAt: instant().notNull(),
  },
  (table) => [index().on(table.removeAt)],
);
