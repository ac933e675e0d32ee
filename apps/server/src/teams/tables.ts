import type { EventKind, RsvpAnswer, TeamRole } from '@shot-analysis/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables.ts';
import { instant } from '../platform/columns.ts';

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    joinCode: text().notNull().unique(),
    /** Changed only with a ledger row. */
    analysisBalance: integer().notNull().default(0),
    /** The number of the latest chat message. */
    lastMessageSeq: integer().notNull().default(0),
    creationKey: text(),
    createdAt: instant().notNull(),
  },
  (table) => [check('team_balance_not_negative', sql`${table.analysisBalance} >= 0`)],
);
export type TeamRow = typeof teams.$inferSelect;

/** A column for the team that a row belongs to. The row goes when the team does. */
export const teamColumn = () =>
  uuid()
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' });

export const memberships = pgTable(
  'memberships',
  {
    teamId: teamColumn(),
    userId: ownerColumn(),
    role: text().$type<TeamRole>().notNull(),
    /** Changed only with a ledger row. */
    grantBalance: integer().notNull().default(0),
    /** The team's latest message when this member joined. They can read only later ones. */
    joinedAfterSeq: integer().notNull().default(0),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index().on(table.userId),
    check('grant_not_negative', sql`${table.grantBalance} >= 0`),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

/** The Assign requests that were carried out, so that a retry is known. */
export const assignments = pgTable(
  'assignments',
  {
    teamId: teamColumn(),
    clientId: text().notNull(),
    requestHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.clientId] })],
);

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: teamColumn(),
    title: text().notNull(),
    kind: text().$type<EventKind>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    location: text(),
    canceled: boolean().notNull().default(false),
    creationKey: text(),
  },
  (table) => [
    index().on(table.teamId, table.startsAt, table.id),
    index().on(table.teamId, table.endsAt),
    uniqueIndex('events_creation_key_index').on(table.teamId, table.creationKey),
    check('event_ends_after_start', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);
export type EventRow = typeof events.$inferSelect;

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    teamId: uuid().notNull(),
    userId: uuid().notNull(),
    answer: text().$type<RsvpAnswer>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index().on(table.teamId, table.userId),
    // A member's answers leave with them.
    foreignKey({
      name: 'rsvps_membership_fk',
      columns: [table.teamId, table.userId],
      foreignColumns: [memberships.teamId, memberships.userId],
    }).onDelete('cascade'),
  ],
);
