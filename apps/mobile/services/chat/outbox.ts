import type { ChatMessage } from '@shot-analysis/core';
import type { KeyValueStore } from '@/services/key-value-store';
import { markRefused, removeFromOutbox, useChat, type UnsentMessage } from '@/store/chat';
import type { TeamSocket } from './team-socket';

const STORAGE_KEY = 'chat-outbox';
const RECEIPT_TIMEOUT_MS = 10_000;

/** Sends the outbox one message at a time, so that a cut never reorders it. Returns the function that stops. */
export function sendOutbox(socket: TeamSocket, onStored: (message: ChatMessage) => void): () => void {
  let isSending = false;

  async function sendNext() {
    const next = useChat.getState().outbox.find(({ refusal }) => !refusal);
    if (!next || isSending || !socket.connected) return;

    isSending = true;
    const { teamId, text, clientId } = next;
    const { engine } = socket.io;
    const receipt = await socket
      .timeout(RECEIPT_TIMEOUT_MS)
      .emitWithAck('message.send', { teamId, text, clientId })
      .catch(() => null);

    if (!receipt || (!receipt.ok && receipt.code === 'signed_out')) {
      // It goes again, with the same client id, on the next connection.
      await new Promise((closed) =>
        engine.readyState === 'closed' ? closed(null) : engine.once('close', closed).close(),
      );
    } else if (receipt.ok) {
      if (receipt.stored) onStored(receipt.stored);
      removeFromOutbox(clientId);
    } else {
      markRefused(clientId, receipt.message);
    }
    isSending = false;
    void sendNext();
  }

  socket.on('connect', sendNext);
  return useChat.subscribe(sendNext);
}

/** Keeps one user's outbox on the device across restarts. Returns the function that stops, and empties it in memory. */
export function storeOutbox(storage: KeyValueStore): () => void {
  let stopSaving: (() => void) | undefined;
  let isStopped = false;

  async function restore() {
    const stored = await storage
      .getItem(STORAGE_KEY)
      .then((json): UnsentMessage[] => JSON.parse(json ?? '[]'))
      .catch(() => []);
    if (isStopped) return;
    stopSaving = useChat.subscribe(({ outbox }, before) => {
      // If the device cannot save it, it is still sent from memory.
      if (outbox !== before.outbox) storage.setItem(STORAGE_KEY, JSON.stringify(outbox)).catch(() => {});
    });
    useChat.setState(({ outbox }) => ({ outbox: [...stored, ...outbox] }));
  }
  void restore();

  return () => {
    isStopped = true;
    stopSaving?.();
    useChat.setState({ outbox: [] });
  };
}
