import type { ClientSocketEvents, ServerSocketEvents } from '@shot-analysis/core';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { api, SERVER_ADDRESS } from '@/services/api';

export type TeamSocket = Socket<ServerSocketEvents, ClientSocketEvents>;

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 10_000;

/** Keeps one socket connected, with a valid access token, for as long as the app is online. */
export function openTeamSocket(): { socket: TeamSocket; close(): void } {
  let refusals = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const socket: TeamSocket = io(SERVER_ADDRESS, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    timeout: SLOWEST_RETRY_MS,
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: SLOWEST_RETRY_MS,
    auth(proceed) {
      const { engine } = socket.io;
      api.accessToken({ refused: refusals > 0 }).then(
        (token) => engine.readyState === 'open' && proceed({ token }),
        () => engine.close(),
      );
    },
  });

  function followNetwork() {
    clearTimeout(retry);
    if (onlineManager.isOnline()) socket.connect();
    else socket.disconnect();
  }

  // socket.io comes back by itself from a lost connection, but not when the server has turned its token away.
  function retryAfter(pauseMs: number) {
    clearTimeout(retry);
    retry = setTimeout(followNetwork, pauseMs);
  }
  socket.on('connect', () => (refusals = 0));
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && retryAfter(0));
  socket.on('connect_error', () => {
    // The pause also lets the new tokens of a password change arrive before the old ones are tried for a refresh.
    if (!socket.active) retryAfter(Math.min(FIRST_RETRY_MS * 2 ** ++refusals, SLOWEST_RETRY_MS));
  });

  const stopFollowing = onlineManager.subscribe(followNetwork);
  followNetwork();

  return {
    socket,
    close() {
      stopFollowing();
      clearTimeout(retry);
      socket.disconnect();
    },
  };
}
