import type { Team } from '@shot-analysis/core';
import { io } from 'socket.io-client';
import { succeeded } from './api-client.ts';
import type { TestServer, TestUser } from './test-server.ts';

const PLAYER_NAMES = ['Player One', 'Player Two', 'Player Three', 'Player Four'];

export async function joinTeam(coach: TestUser, teamId: string, user: TestUser): Promise<void> {
  const { joinCode } = await succeeded(coach.get(`/teams/${teamId}`));
  await succeeded(user.post('/teams/join', { code: joinCode }));
}

/** Coach A's new team, with up to four players. `player` is the first of them. */
export async function createTeam(server: TestServer, playerCount = 1) {
  const names = ['Coach A', ...PLAYER_NAMES.slice(0, playerCount)];
  const [coach, ...players] = await Promise.all(names.map((displayName) => server.signUp({ displayName })));
  const team: Team = await succeeded(coach!.post('/teams', { name: 'Under 14' }));
  for (const player of players) await joinTeam(coach!, team.id, player);
  return { team, path: `/teams/${team.id}`, coach: coach!, players, player: players[0]! };
}

/** A practice of one hour, which starts `inMinutes` from the server's now. */
export function practice(server: TestServer, inMinutes = 60) {
  const after = (minutes: number) => new Date(server.clock.now().getTime() + minutes * 60_000).toISOString();
  return { title: 'Shooting practice', kind: 'practice', startsAt: after(inMinutes), endsAt: after(inMinutes + 60) };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** Rejects when the server turns the token away. */
export async function openSocket(url: string, token: string | undefined, { reconnection = false } = {}) {
  const options = { transports: ['websocket'], forceNew: true, reconnection, reconnectionDelayMax: 300 };
  const socket = io(url, { ...options, auth: { token } });
  const log: { event: string; payload: any }[] = [];
  socket.onAny((event, payload) => log.push({ event, payload }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  const heard = (event: string) => log.filter((entry) => entry.event === event).map(({ payload }) => payload);
  return Object.assign(socket, {
    log,
    heard,
    texts: (): string[] => heard('message.new').map(({ text }) => text),
    say: (teamId: string, text: string, clientId: string = crypto.randomUUID()) =>
      socket.emitWithAck('message.send', { teamId, text, clientId }),
  });
}
