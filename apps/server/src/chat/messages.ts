import type { ChatMessage, OutgoingMessage, Page, PageQuery } from '@shot-analysis/core';
import { and, desc, eq, gt, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables.ts';
import { notFound } from '../http/api-error.ts';
import { readCursor, toPage } from '../http/cursor.ts';
import { MINUTE } from '../platform/clock.ts';
import { onlyRow, type Queryable, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { countAttempt } from '../platform/throttle.ts';
import { actOnTeam, requireMembership, type Member } from '../teams/access.ts';
import { announce } from '../teams/announce.ts';
import { teams } from '../teams/tables.ts';
import { messages } from './tables.ts';

export const MESSAGES_PER_MINUTE = 300;

/** Returns the stored message, also for a repeat; null if that has since been deleted. */
export async function sendMessage(services: Services, userId: string, { teamId, text, clientId }: OutgoingMessage) {
  await countAttempt(services, { subject: `chat:${userId}`, attempts: MESSAGES_PER_MINUTE, windowMs: MINUTE });
  return actOnTeam(services.db, { teamId, userId }, 'player', async (tx) => {
    const [earlier] = await tx
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.userId, userId), eq(messages.teamId, teamId), eq(messages.clientId, clientId)));
    if (earlier) return findMessage(tx, earlier.id);

    const values = { teamId, userId, clientId, text, seq: await nextSeq(tx, teamId), createdAt: services.clock.now() };
    const { id, seq } = onlyRow(await tx.insert(messages).values(values).returning());
    await announce(tx, { kind: 'message.new', teamId, id, seq });
    return findMessage(tx, id);
  });
}

export async function findMessage(db: Queryable, id: string): Promise<ChatMessage | null> {
  return (await messagesWhere(db, eq(messages.id, id), 1))[0] ?? null;
}

/** Newest first, back to the moment the reader joined. */
export async function readHistory({ db }: Services, reader: Member, query: PageQuery): Promise<Page<ChatMessage>> {
  const { joinedAfterSeq } = await requireMembership(db, reader);
  const before = readCursor(query.cursor, z.int32());
  const isOnPage = and(
    eq(messages.teamId, reader.teamId),
    gt(messages.seq, joinedAfterSeq),
    before === undefined ? undefined : lt(messages.seq, before),
  );
  return toPage(
    await messagesWhere(db, isOnPage, query.limit + 1),
    query.limit,
    ({ seq }) => seq,
    (message) => message,
  );
}

export function deleteMessage({ db }: Services, coach: Member, messageId: string): Promise<void> {
  const { teamId } = coach;
  return actOnTeam(db, coach, 'coach', async (tx) => {
    const [deleted] = await tx
      .update(messages)
      .set({ text: null })
      .where(and(eq(messages.id, messageId), eq(messages.teamId, teamId)))
      .returning({ id: messages.id, seq: messages.seq });
    if (!deleted) throw notFound('message');
    await announce(tx, { kind: 'message.deleted', teamId, ...deleted });
  });
}

async function nextSeq(tx: Transaction, teamId: string): Promise<number> {
  const counted = await tx
    .update(teams)
    .set({ lastMessageSeq: sql`${teams.lastMessageSeq} + 1` })
    .where(eq(teams.id, teamId))
    .returning();
  return onlyRow(counted).lastMessageSeq;
}

async function messagesWhere(db: Queryable, condition: SQL | undefined, limit: number): Promise<ChatMessage[]> {
  const rows = await db
    .select({ message: messages, displayName: users.displayName })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.userId))
    .where(and(condition, isNotNull(messages.text)))
    .orderBy(desc(messages.seq))
    .limit(limit);
  return rows.map(({ message, displayName }) => ({
    ...message,
    displayName,
    text: message.text ?? '',
    createdAt: message.createdAt.toISOString(),
  }));
}
