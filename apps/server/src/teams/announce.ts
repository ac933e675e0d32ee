import type { ScheduleChange } from '@shot-analysis/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../platform/database.ts';

/** News for a team's open sockets. It names a message and never carries one, since a notification holds 8,000 bytes. */
export type Announcement = { teamId: string } & (
  | { kind: 'message.new' | 'message.deleted'; id: string; seq: number }
  | ({ kind: 'event.changed' } & ScheduleChange)
  | { kind: 'rsvp.changed' | 'team.changed' }
  | { kind: 'member.left'; userId: string }
);

/** Where socket.io's PostgreSQL adapter listens for the main namespace. */
export const ADAPTER_CHANNEL = 'socket.io#/';
const SERVER_SIDE_EMIT = 9;

/**
 * Does what `io.serverSideEmit('announcement', …)` does, but as part of the transaction. So every process hears of a
 * change if and only if it was stored, and all hear of changes in the order of their commits.
 */
export async function announce(tx: Queryable, announcement: Announcement): Promise<void> {
  const packet = { uid: 'emitter', nsp: '/', type: SERVER_SIDE_EMIT, data: { packet: ['announcement', announcement] } };
  await tx.execute(sql`select pg_notify(${ADAPTER_CHANNEL}, ${JSON.stringify(packet)})`);
}

export function announceTeamChange(tx: Queryable, teamId: string): Promise<void> {
  return announce(tx, { kind: 'team.changed', teamId });
}
