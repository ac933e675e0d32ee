import type { ClientSocketEvents, ServerSocketEvents } from '@shot-analysis/core';
import type { Server, Socket } from 'socket.io';
import type { Announcement } from '../teams/announce.ts';

/** The client's events with their arguments unchecked, since a client can send anything. */
type UncheckedEvents = Record<keyof ClientSocketEvents, (payload: unknown, acknowledge: unknown) => void>;

interface ProcessEvents {
  announcement: (announcement: Announcement) => void;
}

interface Caller {
  accessToken: string;
  sessionId: string;
  expiresAt: Date;
}

/** Each socket is in one room, named by its session's id. */
export type SocketServer = Server<UncheckedEvents, ServerSocketEvents, ProcessEvents, Caller>;
export type CallerSocket = Socket<UncheckedEvents, ServerSocketEvents, ProcessEvents, Caller>;
