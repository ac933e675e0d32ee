import type { Duplex } from 'node:stream';
import { Server } from 'socket.io';
import { findSignedIn } from '../accounts/sessions.ts';
import { signedOut } from '../http/api-error.ts';
import { bearerTokenOf } from '../http/require-sign-in.ts';
import type { Api } from '../http/route-types.ts';
import { SECOND } from '../platform/clock.ts';
import { repeat } from '../platform/repeat.ts';
import type { Services } from '../platform/services.ts';
import { deliver } from './deliver.ts';
import { linkProcesses } from './process-link.ts';
import { receiveMessages } from './receive.ts';
import type { CallerSocket, SocketServer } from './socket-types.ts';
import { takeTurns } from './take-turns.ts';

const EXPIRY_CHECK_PAUSE = 2 * SECOND;

/** An open socket has missed nothing: whenever that could stop being true, it is cut, and its client catches up. */
export function attachSocketServer(api: Api, services: Services): void {
  const { db, clock, log } = services;
  const turns = takeTurns();
  const link = linkProcesses(services, {
    onSessionEnded: (sessionId) => io.local.in(sessionId).disconnectSockets(true),
    onLost: cutSockets,
  });
  const io: SocketServer = new Server(api.server, {
    adapter: link.adapter,
    // A client with socket.io's defaults starts by polling. Any origin is safe because nothing rides on cookies.
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
  });

  const webSockets = new Set<Duplex>();
  api.server.on('upgrade', (_, connection) => {
    webSockets.add(connection);
    connection.once('close', () => webSockets.delete(connection));
  });

  /** Unlike a disconnection, a cut tells the client to come back, and waits for no reply from a phone that has gone. */
  function cutSockets() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close(true);
    for (const connection of webSockets) connection.destroy();
  }

  async function admit(socket: CallerSocket, next: (refusal?: Error) => void) {
    const { token } = socket.handshake.auth;
    const accessToken = typeof token === 'string' ? token : (bearerTokenOf(socket.handshake) ?? '');
    const signedIn = await findSignedIn(services, accessToken);
    if (!signedIn) {
      const { code, message } = signedOut();
      return next(Object.assign(new Error(message), { data: { code, message } }));
    }
    if (!link.isUp()) throw new Error('This process cannot hear the others.');
    socket.data = { accessToken, sessionId: signedIn.sessionId, expiresAt: signedIn.expiresAt };
    next();
  }

  io.use((socket, next) => void admit(socket, next).catch(() => socket.conn.close()));
  io.on('connection', (socket) => {
    void socket.join(socket.data.sessionId);
    receiveMessages(services, socket, turns);
  });
  io.on('announcement', (news) =>
    turns.add(news.teamId, () =>
      deliver(db, io, news).catch((err: unknown) => {
        log.warn({ err }, 'a delivery failed');
        cutSockets();
      }),
    ),
  );

  const stopExpiring = repeat('Closing expired sockets', EXPIRY_CHECK_PAUSE, log, async () => {
    const now = clock.now();
    for (const socket of io.sockets.sockets.values()) if (socket.data.expiresAt <= now) socket.disconnect(true);
  });

  api.addHook('onReady', async () => void (await link.ready()));
  // Before the HTTP server closes, which waits for its sockets. `io.close()` would close that server too.
  api.addHook('preClose', async () => {
    cutSockets();
    io.engine.close();
    await io.sockets.adapter.close();
    await Promise.all([stopExpiring(), link.close(), turns.finished()]);
  });
}
