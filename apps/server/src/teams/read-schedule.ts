import type { SchedulePage, ScheduleQuery, TeamEvent } from '@shot-analysis/core';
import { and, asc, desc, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables.ts';
import { readCursor, timeInCursor, toPage } from '../http/cursor.ts';
import type { Queryable } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { requireMembership, type Member } from './access.ts';
import { events, rsvps, type EventRow, type MembershipRow } from './tables.ts';

const positionSchema = z.tuple([timeInCursor, z.guid()]);

export async function readSchedule(
  { db, clock }: Services,
  reader: Member,
  query: ScheduleQuery,
): Promise<SchedulePage> {
  const membership = await requireMembership(db, reader);
  const now = clock.now();
  const [isInPeriod, order, beyond] =
    query.when === 'upcoming' ? [gt(events.endsAt, now), asc, sql`>`] : [lte(events.endsAt, now), desc, sql`<`];
  const position = readCursor(query.cursor, positionSchema);
  const isOnPage = position && sql`(${events.startsAt}, ${events.id}) ${beyond} (${position[0]}, ${position[1]})`;

  const rows = await db
    .select()
    .from(events)
    .where(and(eq(events.teamId, reader.teamId), isInPeriod, isOnPage))
    .orderBy(order(events.startsAt), order(events.id))
    .limit(query.limit + 1);
  const page = toPage(
    await withAnswers(db, membership, rows),
    query.limit,
    ({ startsAt, id }) => [startsAt, id],
    (event) => event,
  );
  return { ...page, now: now.toISOString() };
}

/** The events as `reader` may see them. */
export async function withAnswers(db: Queryable, reader: MembershipRow, rows: EventRow[]): Promise<TeamEvent[]> {
  const answersByEvent = new Map(rows.map(({ id }) => [id, [] as NonNullable<TeamEvent['rsvps']>]));
  const answers = await db
    .select({ eventId: rsvps.eventId, userId: rsvps.userId, displayName: users.displayName, answer: rsvps.answer })
    .from(rsvps)
    .innerJoin(users, eq(users.id, rsvps.userId))
    .where(inArray(rsvps.eventId, [...answersByEvent.keys()]))
    .orderBy(rsvps.updatedAt);
  for (const { eventId, ...answer } of answers) answersByEvent.get(eventId)?.push(answer);

  return rows.map((event) => {
    const given = answersByEvent.get(event.id) ?? [];
    const counts = { going: 0, maybe: 0, no: 0 };
    for (const { answer } of given) counts[answer]++;
    return {
      ...event,
      startsAt: event.startsAt.toISOString(),
      endsAt: event.endsAt.toISOString(),
      myAnswer: given.find(({ userId }) => userId === reader.userId)?.answer ?? null,
      counts,
      rsvps: reader.role === 'coach' ? given : null,
    };
  });
}
