import type { ScheduleChange } from '@shot-analysis/core';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { addToThread, removeFromThread } from '@/hooks/use-chat';
import { CREDITS_KEY } from '@/hooks/use-credits';
import { reloadSchedule } from '@/hooks/use-schedule';
import { reload, reloadTeam, TEAMS_KEY, useTeams } from '@/hooks/use-teams';
import { registerAccountData } from '@/services/account-data';
import { sendOutbox, storeOutbox } from '@/services/chat/outbox';
import { openTeamSocket } from '@/services/chat/team-socket';
import { localPush } from '@/services/push';
import { userStorage } from '@/services/user-storage';
import { useChat } from '@/store/chat';
import { useUser } from '@/store/session';
import { newId } from '@/utils/new-id';
import { countOf } from '@/utils/words';

const PREVIEW_LENGTH = 80;

const SCHEDULE_NEWS: Record<ScheduleChange['change'], string> = {
  created: 'New event',
  edited: 'Event changed',
  canceled: 'Event cancelled',
};

function preview(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

function unsynced(): string | null {
  const { length } = useChat.getState().outbox;
  return length === 0 ? null : countOf(length, 'chat message');
}

/** Holds the socket of a user who is on any team, and turns what it hears into fresh screens and notices. */
export function TeamWorker() {
  const { id: myId, authSubject } = useUser();
  const teams = useTeams().data;
  const isOnATeam = Boolean(teams?.length);
  const pathname = usePathname();
  const { tab: openTab } = useGlobalSearchParams();

  const announce = useEffectEvent((tab: 'chat' | 'schedule', teamId: string, byUserId: string, news: string) => {
    const team = teams?.find(({ id }) => id === teamId);
    const path = `/team/${teamId}`;
    if (!team || byUserId === myId || (pathname === path && openTab === tab)) return;
    const topic = tab === 'chat' ? 'chat' : 'events';
    localPush.emit({ id: newId(), topic, text: `${team.name} · ${preview(news)}`, path: `${path}?tab=${tab}` });
  });

  useEffect(() => storeOutbox(userStorage({ authSubject })), [authSubject]);
  useEffect(() => registerAccountData({ unsynced }), []);

  useEffect(() => {
    if (!isOnATeam) return;
    const { socket, close } = openTeamSocket();
    const stopSending = sendOutbox(socket, addToThread);

    socket.on('connect', () => {
      useChat.setState({ connected: true });
      // The socket replays nothing, so what happened while it was down is fetched.
      void reload(TEAMS_KEY);
      void reload(CREDITS_KEY);
    });
    socket.on('disconnect', () => useChat.setState({ connected: false }));
    socket.on('team.changed', ({ teamId }) => reloadTeam(teamId));
    socket.on('rsvp.changed', ({ teamId }) => reloadSchedule(teamId));
    socket.on('event.changed', ({ teamId, byUserId, change, title }) => {
      void reloadSchedule(teamId);
      announce('schedule', teamId, byUserId, `${SCHEDULE_NEWS[change]}: ${title}`);
    });
    socket.on('message.deleted', removeFromThread);
    socket.on('message.new', (message) => {
      addToThread(message);
      announce('chat', message.teamId, message.userId, `${message.displayName}: ${message.text}`);
    });

    return () => {
      stopSending();
      close();
    };
  }, [isOnATeam]);

  return null;
}
