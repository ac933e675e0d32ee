import type { Device, Hand, Level } from '@shot-analysis/core';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  /** Empty until onboarding. */
  displayName: text().notNull().default(''),
  hand: text().$type<Hand>().notNull().default('right'),
  level: text().$type<Level>().notNull().default('adult'),
  birthYear: integer(),
  heightCm: integer(),
  timezone: text().notNull(),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A column for the user who owns a row. The row goes when the account does. */
export const ownerColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerColumn(),
    tokenHash: text().notNull().unique(),
    previousTokenHash: text().unique(),
    rotatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.rotatedAt)],
);

/** Tied to its session, so that a signed-out phone is never sent that user's notices. */
export const devices = pgTable('devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  platform: text().$type<Device['platform']>(),
  registeredAt: instant().notNull(),
});
