import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { succeeded } from '../../test/api-client.ts';
import { createTeam, joinTeam, openSocket, practice } from '../../test/teams.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { MINUTE } from '../platform/clock.ts';
import { openPrivateCluster } from '../platform/private-cluster.ts';
import { messages } from './tables.ts';

/** Two servers that share nothing but their database. */
let server: TestServer;
let otherServer: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  otherServer = await startTestServer({ env: { DATABASE_URL: server.services.databaseUrl } });
});
afterAll(async () => {
  await otherServer.stop();
  await server.stop();
});

const soon = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

async function connect(user: TestUser, to = server, options?: { reconnection: boolean }) {
  const socket = await openSocket(to.url, await user.accessToken(), options);
  onTestFinished(() => void socket.close());
  return socket;
}

async function history(user: TestUser, path: string, cursor = ''): Promise<string[]> {
  const { items, nextCursor } = await succeeded(user.get(`${path}/messages?limit=25&cursor=${cursor}`));
  const older = nextCursor ? await history(user, path, nextCursor) : [];
  return [...older, ...items.map(({ text }: any) => text).reverse()];
}

describe('messages', () => {
  test('everyone, on either server, hears racing senders in the one stored order', async () => {
    const { team, path, coach, player } = await createTeam(server);
    const sockets = [await connect(coach), await connect(player, otherServer)];
    const numbered = (sender: number) => Array.from({ length: 30 }, (_, index) => `${sender}:${index}`);
    await Promise.all(sockets.flatMap((socket, sender) => numbered(sender).map((text) => socket.say(team.id, text))));

    const stored = await history(player, path);
    expect(stored).toHaveLength(60);
    for (const [sender, socket] of sockets.entries()) {
      await soon(() => expect(socket.texts()).toEqual(stored));
      expect(stored.filter((text) => text.startsWith(`${sender}:`))).toEqual(numbered(sender));
    }
  });

  test('a client id counts once for its sender, also after the message is deleted', async () => {
    const { team, path, coach, player } = await createTeam(server);
    const [listener, ...devices] = [await connect(coach), await connect(player), await connect(player, otherServer)];
    const [first, second] = await Promise.all(devices.map((device) => device.say(team.id, 'once', 'same')));
    expect(second).toEqual(first);
    await soon(() => expect(listener.texts()).toEqual(['once']));

    await succeeded(coach.delete(`${path}/messages/${first.stored.id}`));
    expect(await devices[0]!.say(team.id, 'once', 'same')).toEqual({ ok: true, stored: null });
    await listener.say(team.id, 'mine', 'same');
    await soon(() => expect(listener.texts()).toEqual(['once', 'mine']));
    expect(listener.heard('message.deleted')).toEqual([{ teamId: team.id, id: first.stored.id }]);
    expect(await history(player, path)).toEqual(['mine']);
  });

  test('any text of up to 2,000 characters arrives as typed, and anything else is refused', async () => {
    const { team, coach, player } = await createTeam(server);
    const [sender, listener] = [await connect(coach), await connect(player, otherServer)];
    for (const text of ['', ' \n', '\u200b', 'x'.repeat(2001), 'nul\0', 7 as never]) {
      expect(await sender.say(team.id, text)).toMatchObject({ ok: false, code: 'invalid_request' });
    }
    sender.emit('message.send');
    sender.emit('message.send', null, 'not a function');
    const texts = ['篮'.repeat(2000), '\u0001'.repeat(2000), `<b>'); --\n🏀`];
    for (const text of texts) await sender.say(team.id, text);
    await soon(() => expect(listener.texts()).toEqual(texts));
  });

  test('a member reads from joining until removal, on a socket that stays open throughout', async () => {
    const { team, path, coach } = await createTeam(server, 0);
    const player = await server.signUp();
    const [coachSocket, playerSocket] = [await connect(coach), await connect(player, otherServer)];
    await coachSocket.say(team.id, 'before');
    await joinTeam(coach, team.id, player);
    await coachSocket.say(team.id, 'during');
    await soon(() => expect(playerSocket.texts()).toEqual(['during']));
    expect(await history(player, path)).toEqual(['during']);

    await coach.delete(`${path}/members/${player.id}`);
    await coachSocket.say(team.id, 'after');
    expect(await playerSocket.say(team.id, 'let me in')).toMatchObject({ ok: false, code: 'not_found' });
    await joinTeam(coach, team.id, player);
    await coachSocket.say(team.id, 'again');
    await soon(() => expect(playerSocket.texts()).toEqual(['during', 'again']));
    expect(await history(player, path)).toEqual(['again']);
  });

  test('schedule changes and a deleted team are announced', async () => {
    const { team, path, coach, player } = await createTeam(server);
    const socket = await connect(player, otherServer);
    const event = await succeeded(coach.post(`${path}/events`, practice(server)));
    await coach.put(`${path}/events/${event.id}/rsvp`, { answer: 'going' });
    for (const canceled of [true, true, false]) await coach.patch(`${path}/events/${event.id}`, { canceled });
    await soon(() =>
      expect(socket.heard('event.changed').map(({ change }) => change)).toEqual(['created', 'canceled', 'edited']),
    );
    expect(socket.heard('rsvp.changed')).toEqual([{ teamId: team.id }]);

    socket.log.length = 0;
    await coach.delete(path);
    await soon(() => expect(socket.heard('team.changed')).toContainEqual({ teamId: team.id }));
  });
});

describe('sockets', () => {
  test.each([
    ['its defaults', (token: string) => ({ auth: { token } })],
    [
      'polling and a header',
      (token: string) => ({ upgrade: false, extraHeaders: { Authorization: `Bearer ${token}` } }),
    ],
  ])('serve a client with %s, and tell it to come back when the server stops', async (_, optionsFor) => {
    const stopping = await startTestServer({ env: { DATABASE_URL: server.services.databaseUrl } });
    const { team, coach } = await createTeam(server, 0);
    const socket = io(stopping.url, optionsFor(await coach.accessToken()));
    onTestFinished(() => void socket.close());
    const heard = new Promise((resolve) => socket.once('message.new', resolve));
    socket.emit('message.send', { teamId: team.id, text: 'Hello', clientId: '1' });
    expect(await heard).toMatchObject({ text: 'Hello' });

    await stopping.stop();
    await soon(() => expect(socket).toMatchObject({ connected: false, active: true }));
  });

  test('close on every server when their session ends, and only then', async () => {
    const { coach, player } = await createTeam(server);
    const [bystander, ...sockets] = [await connect(coach), await connect(player), await connect(player, otherServer)];
    await player.post('/auth/signout');
    await soon(() => expect(sockets.map(({ connected }) => connected)).toEqual([false, false]));
    expect(bystander.connected).toBe(true);
    await expect(connect(player)).rejects.toMatchObject({ data: { code: 'signed_out' } });
  });

  test('a deleted account’s socket closes and its words are erased, also in a team that it had left', async () => {
    const { team, path, coach, player } = await createTeam(server);
    const socket = await connect(player, otherServer);
    await socket.say(team.id, 'private words');
    await player.post(`${path}/leave`);
    expect(await history(coach, path)).toEqual(['private words']);
    await player.delete('/me', { password: player.password });
    await soon(() => expect(socket.connected).toBe(false));
    expect(await server.services.db.$count(messages, eq(messages.teamId, team.id))).toBe(0);
  });

  test('close when their token expires', async () => {
    const socket = await connect(await server.signUp(), otherServer);
    otherServer.clock.advance(16 * MINUTE);
    onTestFinished(() => otherServer.clock.advance(-16 * MINUTE));
    await soon(() => expect(socket.connected).toBe(false));
  });

  test('do not hold up a server that stops, even if their phone has gone silent', async () => {
    const stopping = await startTestServer();
    const socket = await connect(await stopping.signUp(), stopping);
    (socket.io.engine.transport as any).ws.pause();
    const stopped = vi.fn();
    const stop = stopping.stop().then(stopped);
    // A polite close would wait 30 s for the reply.
    await vi.waitFor(() => expect(stopped).toHaveBeenCalled(), { timeout: 25_000 });
    await stop;
  });

  test('are cut when the database is killed, and work again once it is back', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'shot-analysis-chat-'));
    const cluster = await openPrivateCluster(folder);
    const lone = await startTestServer({ env: { DATABASE_URL: cluster.url, LOG_LEVEL: 'silent' } });
    onTestFinished(async () => {
      await lone.stop();
      await cluster.release();
      await rm(folder, { recursive: true });
    });
    const { team, coach } = await createTeam(lone, 0);
    const socket = await connect(coach, lone, { reconnection: true });

    process.kill(parseInt(await readFile(join(folder, 'postgres/data/postmaster.pid'), 'utf8')), 'SIGKILL');
    await soon(() => expect(socket.connected).toBe(false));
    await cluster.revive();
    await soon(() => expect(socket.connected).toBe(true));

    for (const text of ['back', 'and only once']) await socket.say(team.id, text);
    await soon(() => expect(socket.texts()).toEqual(['back', 'and only once']));
    await coach.post('/auth/signout');
    await soon(() => expect(socket.connected).toBe(false));
  });
});
