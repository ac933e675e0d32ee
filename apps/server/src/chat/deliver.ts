import { and, eq, lt } from 'drizzle-orm';
import { sessions } from '../accounts/tables.ts';
import type { Database } from '../platform/database.ts';
import type { Announcement } from '../teams/announce.ts';
import { memberships } from '../teams/tables.ts';
import { findMessage } from './messages.ts';
import type { SocketServer } from './socket-types.ts';

/** Tells this process's sockets. Who may hear is read from the database each time, never remembered in a room. */
export async function deliver(db: Database, io: SocketServer, news: Announcement): Promise<void> {
  if (io.sockets.sockets.size === 0) return;
  const listening = (await audienceOf(db, news)).map(({ id }) => id).filter((id) => io.sockets.adapter.rooms.has(id));
  // An empty list of rooms would mean everybody.
  if (listening.length === 0) return;

  const audience = io.local.to(listening);
  const { teamId } = news;
  switch (news.kind) {
    case 'message.new': {
      const message = await findMessage(db, news.id);
      if (message) audience.emit('message.new', message);
      break;
    }
    case 'message.deleted':
      audience.emit('message.deleted', { teamId, id: news.id });
      break;
    case 'event.changed':
      audience.emit('event.changed', { teamId, title: news.title, change: news.change, byUserId: news.byUserId });
      break;
    case 'rsvp.changed':
      audience.emit('rsvp.changed', { teamId });
      break;
    case 'team.changed':
    case 'member.left':
      audience.emit('team.changed', { teamId });
  }
}

function audienceOf(db: Database, news: Announcement) {
  const allSessions = db.select({ id: sessions.id }).from(sessions);
  if (news.kind === 'member.left') return allSessions.where(eq(sessions.userId, news.userId));
  const hadJoined = 'seq' in news ? lt(memberships.joinedAfterSeq, news.seq) : undefined;
  return allSessions
    .innerJoin(memberships, eq(memberships.userId, sessions.userId))
    .where(and(eq(memberships.teamId, news.teamId), hadJoined));
}
