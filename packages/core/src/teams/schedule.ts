import { z } from 'zod';
import { clientIdSchema, instantSchema, typedLine, typedLineOrEmpty } from '../wire/fields.ts';
import { pageQuerySchema, pageSchema } from '../wire/envelope.ts';
import { teamParamsSchema } from './team.ts';

export const EVENT_KINDS = ['practice', 'game', 'other'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];
export const EVENT_KIND_LABELS: Record<EventKind, string> = { practice: 'Practice', game: 'Game', other: 'Other' };

export const RSVP_ANSWERS = ['going', 'maybe', 'no'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];
export const RSVP_LABELS: Record<RsvpAnswer, string> = { going: 'Going', maybe: 'Maybe', no: 'Not going' };

const eventTimeSchema = instantSchema.refine((time) => time >= '2000' && time < '2200', 'Check the year.');

const eventFieldsSchema = z.object({
  title: typedLine('The title', 80),
  kind: z.enum(EVENT_KINDS, 'Choose practice, game or other.'),
  startsAt: eventTimeSchema,
  endsAt: eventTimeSchema,
  location: typedLineOrEmpty('The location', 120).nullish(),
});

export const newEventSchema = eventFieldsSchema
  .extend({ clientId: clientIdSchema.nullish() })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    error: 'The end must be after the start.',
  });
export type NewEvent = z.infer<typeof newEventSchema>;

export const eventChangeSchema = eventFieldsSchema.extend({ canceled: z.boolean() }).partial();
export type EventChange = z.infer<typeof eventChangeSchema>;

export const rsvpSchema = z.object({ answer: z.enum(RSVP_ANSWERS, 'Choose going, maybe or no.') });

export const teamEventSchema = z.object({
  id: z.guid(),
  teamId: z.guid(),
  title: z.string(),
  kind: z.enum(EVENT_KINDS),
  startsAt: instantSchema,
  endsAt: instantSchema,
  location: z.string().nullable(),
  canceled: z.boolean(),
  myAnswer: rsvpSchema.shape.answer.nullable(),
  counts: z.record(rsvpSchema.shape.answer, z.int()),
  /** Who answered what. Null for a player: only coaches learn where a named child will be. */
  rsvps: z.array(rsvpSchema.extend({ userId: z.guid(), displayName: z.string() })).nullable(),
});
export type TeamEvent = z.infer<typeof teamEventSchema>;

export const eventParamsSchema = teamParamsSchema.extend({ eventId: z.guid() });

export const scheduleQuerySchema = pageQuerySchema.extend({
  /** `upcoming` has not ended and comes soonest first; `past` comes latest first. */
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

/** `now` is the server's time, so that a phone with a wrong clock still closes RSVP at the right moment. */
export const schedulePageSchema = pageSchema(teamEventSchema).extend({ now: instantSchema });
export type SchedulePage = z.infer<typeof schedulePageSchema>;

/** Why an event takes no more answers; null while it does. */
export function rsvpClosedReason(event: { startsAt: Date | string; canceled: boolean }, now: Date): string | null {
  if (event.canceled) return 'This event was cancelled.';
  return now >= new Date(event.startsAt) ? 'RSVP closed when this event started.' : null;
}
