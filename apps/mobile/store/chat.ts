import type { OutgoingMessage } from '@shot-analysis/core';
import { create } from 'zustand';
import { newId } from '@/utils/new-id';

export interface UnsentMessage extends OutgoingMessage {
  /** The server's reason. A refused message waits for the user and does not hold up the others. */
  refusal?: string;
}

export const useChat = create(() => ({
  connected: false,
  /** Oldest first. A message stays here until the server has said that it is stored. */
  outbox: [] as UnsentMessage[],
}));

function changeOutbox(change: (outbox: UnsentMessage[]) => UnsentMessage[]): void {
  useChat.setState(({ outbox }) => ({ outbox: change(outbox) }));
}

export function queueMessage(teamId: string, text: string): void {
  changeOutbox((outbox) => [...outbox, { teamId, text, clientId: newId() }]);
}

/** Without a refusal, the message is sent again. */
export function markRefused(clientId: string, refusal: string | undefined): void {
  changeOutbox((outbox) =>
    outbox.map((message) => (message.clientId === clientId ? { ...message, refusal } : message)),
  );
}

export function removeFromOutbox(clientId: string): void {
  changeOutbox((outbox) => outbox.filter((message) => message.clientId !== clientId));
}

export function keepOutboxOf(isMyTeam: (teamId: string) => boolean): void {
  changeOutbox((outbox) => outbox.filter(({ teamId }) => isMyTeam(teamId)));
}
