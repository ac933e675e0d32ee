import { bigserial, customType, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables.ts';
import { instant } from '../platform/columns.ts';
import { teamColumn } from '../teams/tables.ts';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: teamColumn(),
    /** Counts up within the team: the one order in which everybody reads. */
    seq: integer().notNull(),
    userId: ownerColumn(),
    clientId: text().notNull(),
    /** Null once deleted. The row stays, so that a late resend cannot bring the text back. */
    text: text(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.teamId, table.seq), unique().on(table.userId, table.teamId, table.clientId)],
);

/** The table that socket.io's PostgreSQL adapter expects, for packets too large for a notification. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })(),
});
