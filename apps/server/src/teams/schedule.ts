import { isDeepStrictEqual } from 'node:util';
import {
  newEventSchema,
  rsvpClosedReason,
  type EventChange,
  type NewEvent,
  type RsvpAnswer,
  type TeamEvent,
} from '@shot-analysis/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { ApiError, notFound, parseInput } from '../http/api-error.ts';
import { onlyRow, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { actOnTeam, type Member } from './access.ts';
import { announce } from './announce.ts';
import { withAnswers } from './read-schedule.ts';
import { clientIdReused, creationKeyOf } from './retries.ts';
import { events, rsvps, type EventRow } from './tables.ts';

export function createEvent({ db }: Services, coach: Member, event: NewEvent): Promise<TeamEvent> {
  const { teamId, userId: byUserId } = coach;
  const values = { teamId, creationKey: creationKeyOf(byUserId, event.clientId), ...toColumns(event) };
  return actOnTeam(db, coach, 'coach', async (tx, membership) => {
    const earlier = values.creationKey && (await findEvent(tx, teamId, eq(events.creationKey, values.creationKey)));
    if (earlier) {
      if (!isDeepStrictEqual(earlier, { ...earlier, ...values })) {
        throw clientIdReused('this event is already on the schedule. Change it there');
      }
      return onlyRow(await withAnswers(tx, membership, [earlier]));
    }
    const created = onlyRow(await tx.insert(events).values(values).returning());
    await announce(tx, { kind: 'event.changed', teamId, title: created.title, change: 'created', byUserId });
    return onlyRow(await withAnswers(tx, membership, [created]));
  });
}

export function changeEvent({ db }: Services, coach: Member, eventId: string, change: EventChange): Promise<TeamEvent> {
  const { teamId, userId: byUserId } = coach;
  return actOnTeam(db, coach, 'coach', async (tx, membership) => {
    const before = await requireEvent(tx, teamId, eventId);
    const times = { startsAt: before.startsAt.toISOString(), endsAt: before.endsAt.toISOString() };
    const merged = parseInput(newEventSchema, { ...before, ...times, ...change });

    const values = { ...toColumns(merged), canceled: change.canceled };
    const after = onlyRow(await tx.update(events).set(values).where(eq(events.id, eventId)).returning());
    const what = after.canceled && !before.canceled ? 'canceled' : 'edited';
    // A retry tells the team nothing a second time.
    if (!isDeepStrictEqual(before, after)) {
      await announce(tx, { kind: 'event.changed', teamId, title: after.title, change: what, byUserId });
    }
    return onlyRow(await withAnswers(tx, membership, [after]));
  });
}

export function answerEvent({ db, clock }: Services, member: Member, eventId: string, answer: RsvpAnswer) {
  return actOnTeam(db, member, 'player', async (tx, membership): Promise<TeamEvent> => {
    const event = await requireEvent(tx, member.teamId, eventId);
    const updatedAt = clock.now();
    const closedReason = rsvpClosedReason(event, updatedAt);
    if (closedReason) throw new ApiError(409, 'rsvp_closed', closedReason);

    await tx
      .insert(rsvps)
      .values({ ...member, eventId, answer, updatedAt })
      .onConflictDoUpdate({ target: [rsvps.eventId, rsvps.userId], set: { answer, updatedAt } });
    await announce(tx, { kind: 'rsvp.changed', teamId: member.teamId });
    return onlyRow(await withAnswers(tx, membership, [event]));
  });
}

async function findEvent(tx: Transaction, teamId: string, condition: SQL): Promise<EventRow | undefined> {
  const [event] = await tx
    .select()
    .from(events)
    .where(and(eq(events.teamId, teamId), condition));
  return event;
}

async function requireEvent(tx: Transaction, teamId: string, eventId: string): Promise<EventRow> {
  const event = await findEvent(tx, teamId, eq(events.id, eventId));
  if (!event) throw notFound('event');
  return event;
}

function toColumns({ title, kind, startsAt, endsAt, location }: NewEvent) {
  return { title, kind, startsAt: new Date(startsAt), endsAt: new Date(endsAt), location: location || null };
}
