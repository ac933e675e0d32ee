import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../platform/columns.ts';
import { teamColumn } from '../teams/tables.ts';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: teamColumn(),
    /** 1, 2, 3… within the team, without gaps: the one order in which everybody reads. */
    seq: integer().notNull(),
    /** Null once the sender's account is gone. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    /** Null once deleted. The row stays, so that a late resend cannot bring the text back. */
    text: text(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.teamId, table.seq), unique().on(table.userId, table.teamId, table.clientId)],
);
export type MessageRow = typeof messages.$inferSelect;
