import { outgoingMessageSchema, type SendReceipt } from '@shot-analysis/core';
import { findSignedIn } from '../accounts/sessions.ts';
import { ApiError, parseInput, signedOut } from '../http/api-error.ts';
import type { Services } from '../platform/services.ts';
import { MESSAGES_PER_MINUTE, sendMessage } from './messages.ts';
import type { CallerSocket } from './socket-types.ts';
import type { Turns } from './take-turns.ts';

/** Stores one socket's messages in the order in which it sent them. */
export function receiveMessages(services: Services, socket: CallerSocket, turns: Turns): void {
  let waiting = 0;
  socket.on('message.send', (payload, acknowledge) => {
    if (waiting >= MESSAGES_PER_MINUTE) return void socket.disconnect(true);
    waiting++;
    turns.add(socket.id, async () => {
      const receipt = await receive(services, socket.data.accessToken, payload);
      waiting--;
      if (typeof acknowledge === 'function') acknowledge(receipt);
    });
  });
}

async function receive(services: Services, accessToken: string, payload: unknown): Promise<SendReceipt> {
  try {
    const signedIn = await findSignedIn(services, accessToken);
    if (!signedIn) throw signedOut();
    const message = parseInput(outgoingMessageSchema, payload);
    return { ok: true, stored: await sendMessage(services, signedIn.user.id, message) };
  } catch (err) {
    if (err instanceof ApiError) return { ok: false, code: err.code, message: err.message };
    services.log.error({ err }, 'message.send failed');
    return { ok: false, code: 'server_error', message: 'The message could not be saved. Try again in a moment.' };
  }
}
