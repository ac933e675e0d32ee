import { z } from 'zod';
import type { ErrorReply } from '../wire/envelope.ts';
import { clientIdSchema, instantSchema, isBlank, typedText } from '../wire/fields.ts';
import { teamParamsSchema } from './team.ts';

const MAX_MESSAGE_LENGTH = 2000;

export const outgoingMessageSchema = z.object(
  {
    teamId: z.guid('That team was not found.').toLowerCase(),
    text: typedText('A message', MAX_MESSAGE_LENGTH).refine((text) => !isBlank(text), 'Type a message first.'),
    clientId: clientIdSchema,
  },
  'Send a teamId, a text and a clientId.',
);
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const chatMessageSchema = z.object({
  id: z.guid(),
  teamId: z.guid(),
  /** Rises with each message in the team: the one order in which everybody reads. */
  seq: z.int(),
  userId: z.guid(),
  displayName: z.string(),
  clientId: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const messageParamsSchema = teamParamsSchema.extend({ messageId: z.guid() });

/** `stored` is null when the message was stored earlier and has since been deleted. */
export type SendReceipt = { ok: true; stored: ChatMessage | null } | ({ ok: false } & ErrorReply);

export interface ScheduleChange {
  teamId: string;
  title: string;
  change: 'created' | 'edited' | 'canceled';
  byUserId: string;
}

export interface ClientSocketEvents {
  'message.send': (message: OutgoingMessage, acknowledge: (receipt: SendReceipt) => void) => void;
}

export interface ServerSocketEvents {
  'message.new': (message: ChatMessage) => void;
  'message.deleted': (message: { teamId: string; id: string }) => void;
  'event.changed': (change: ScheduleChange) => void;
  'rsvp.changed': (answer: { teamId: string }) => void;
  /** The roster, a role or a balance changed. It is also the last thing that a leaver hears. */
  'team.changed': (team: { teamId: string }) => void;
}
