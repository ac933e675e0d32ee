import { readFile } from 'node:fs/promises';
import type { ClientSocketEvents, ServerSocketEvents } from '@shot-analysis/core';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { ROLES, setScene, TRAINING, type Actor, type Role, type Scene } from './access-scene.ts';
import { buyProduct, uploadClip } from './analyses.ts';
import { succeeded, TEST_PASSWORD as password, type Reply } from './api-client.ts';
import { openSocket, practice, type TestSocket } from './teams.ts';
import { startTestServer, type TestServer } from './test-server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

type Statuses = [guest: number, stranger: number, player: number, removed: number, coach: number];
const everyone = (ok = 200): Statuses => [ok, ok, ok, ok, ok];
const signedIn = (ok = 200): Statuses => [401, ok, ok, ok, ok];
const owner = (ok = 200): Statuses => [401, 404, ok, 404, 404];
const members = (ok = 200): Statuses => [401, 404, ok, 404, ok];
const coaches = (ok = 200): Statuses => [401, 404, 403, 404, ok];

type Call = (actor: Actor, scene: Scene) => Promise<Reply>;
const newId = () => crypto.randomUUID();
const purchase = (productId: string, teamId?: string) => ({ productId, teamId, storeTransactionId: newId() });

async function beginUpload({ cast }: Scene): Promise<string> {
  return (await succeeded(cast.player.post('/analyses', { sizeBytes: 10, durationSec: 8 }))).uploadUrl;
}

async function confirmUpload(actor: Actor, { cast: { player } }: Scene) {
  await buyProduct(player, 'tokens_1');
  return actor.post(`/analyses/${await uploadClip(player)}/confirm`, {});
}

async function changeRenewal(actor: Actor) {
  await actor.post('/purchases', purchase('player_monthly'));
  return actor.put('/me/credits/renewal', { renews: false });
}

/** A link needs no token, so it opens for whoever the owner hands it to, unless they are signed in as someone else. */
const BY_LINK: Statuses = [200, 404, 200, 404, 404];
const followLink =
  (field: string): Call =>
  async (actor, { cast, analysis }) =>
    actor.get((await succeeded(cast.player.get(analysis)))[field]);

/** A route as OpenAPI names it, with any remark after a comma. Without a call, it is a plain GET. */
// prettier-ignore
const ROUTES: [route: string, expected: Statuses, call?: Call][] = [
  ['GET /health', everyone()],
  ['GET /info', everyone()],
  ['POST /auth/signup', everyone(), (a) => a.post('/auth/signup', { email: `${newId()}@example.com`, password })],
  ['POST /auth/signin', signedIn(), (a) => a.post('/auth/signin', { email: a.email, password })],
  ['POST /auth/refresh', signedIn(), (a) => a.post('/auth/refresh', { refreshToken: a.refreshToken })],
  ['POST /auth/signout', everyone(204), (a) => a.post('/auth/signout')],
  ['GET /me', signedIn()],
  ['PATCH /me', signedIn(), (a) => a.patch('/me', { hand: 'left' })],
  ['DELETE /me', signedIn(204), (a) => a.delete('/me', { password })],
  ['POST /me/password', signedIn(), (a) => a.post('/me/password', { currentPassword: password, newPassword: newId() })],
  ['POST /devices', signedIn(204), (a) => a.post('/devices', { token: newId() })],

  ['GET /me/credits', signedIn()],
  ['GET /me/credits/history', signedIn()],
  ['PUT /me/credits/renewal', signedIn(), changeRenewal],
  ['POST /purchases, tokens', signedIn(), (a) => a.post('/purchases', purchase('tokens_1'))],
  ['POST /purchases, a team pack', coaches(), (a, s) => a.post('/purchases', purchase('team_10', s.teamId))],

  ['GET /analyses', signedIn()],
  ['GET /analyses/progress', signedIn()],
  ['POST /analyses', signedIn(), (a) => a.post('/analyses', { sizeBytes: 10, durationSec: 8 })],
  ['GET /analyses/{id}/upload', owner(), async (a, s) => a.get(await beginUpload(s))],
  ['PUT /analyses/{id}/upload', owner(), async (a, s) => a.put(await beginUpload(s), new Uint8Array(10))],
  ['POST /analyses/{id}/confirm', owner(), confirmUpload],
  ['GET /analyses/{id}', owner(), (a, s) => a.get(s.analysis)],
  ['DELETE /analyses/{id}', owner(204), (a, s) => a.delete(s.analysis)],
  ['GET /analyses/{id}/video, without a link', everyone(404), (a, s) => a.get(`${s.analysis}/video`)],
  ['GET /analyses/{id}/thumbnail, without a link', everyone(404), (a, s) => a.get(`${s.analysis}/thumbnail`)],
  ["GET /analyses/{id}/video, by the owner's link", BY_LINK, followLink('videoUrl')],
  ["GET /analyses/{id}/thumbnail, by the owner's link", BY_LINK, followLink('thumbUrl')],

  ['GET /me/streak', signedIn()],
  ['GET /training-entries', signedIn()],
  ['GET /training-entries/changes', signedIn()],
  // Each user has ids of their own, so another's id names a different entry.
  ['PUT /training-entries/{id}', signedIn(), (a, s) => a.put(s.entry, { ...TRAINING, editedAt: '2021-01-01T00:00:00Z' })],
  ['DELETE /training-entries/{id}', signedIn(204), (a, s) => a.delete(s.entry)],

  ['GET /teams', signedIn()],
  ['POST /teams', signedIn(), (a) => a.post('/teams', { name: 'Another' })],
  ['POST /teams/join, by the code from before the removal', signedIn(404), (a, s) => a.post('/teams/join', { code: s.oldCode })],
  ['GET /teams/{id}', members(), (a, s) => a.get(s.team)],
  ['DELETE /teams/{id}', coaches(204), (a, s) => a.delete(s.team)],
  ['POST /teams/{id}/leave, with one coach', [401, 404, 204, 404, 409], (a, s) => a.post(`${s.team}/leave`)],
  ['POST /teams/{id}/join-code', coaches(), (a, s) => a.post(`${s.team}/join-code`)],
  ['POST /teams/{id}/assign', coaches(), (a, s) => a.post(`${s.team}/assign`, { userIds: [s.teammateId], count: 1 })],
  ['GET /teams/{id}/members', members(), (a, s) => a.get(`${s.team}/members`)],
  ['POST /teams/{id}/members/{userId}/promote', coaches(204), (a, s) => a.post(`${s.team}/members/${s.teammateId}/promote`)],
  ['DELETE /teams/{id}/members/{userId}', coaches(204), (a, s) => a.delete(`${s.team}/members/${s.teammateId}`)],
  ['GET /teams/{id}/events', members(), (a, s) => a.get(`${s.team}/events`)],
  ['POST /teams/{id}/events', coaches(), (a, s) => a.post(`${s.team}/events`, practice(server))],
  ['PATCH /teams/{id}/events/{eventId}', coaches(), (a, s) => a.patch(s.event, { canceled: true })],
  ['PUT /teams/{id}/events/{eventId}/rsvp', members(), (a, s) => a.put(`${s.event}/rsvp`, { answer: 'going' })],
  ['GET /teams/{id}/messages', members(), (a, s) => a.get(`${s.team}/messages`)],
  ['DELETE /teams/{id}/messages/{messageId}', coaches(204), (a, s) => a.delete(s.message)],
];

type Sockets = Record<Exclude<Role, 'guest'>, TestSocket>;

/** What makes the server send each event. Only members hear it. */
const SERVER_EVENTS: Record<keyof ServerSocketEvents, (scene: Scene, sockets: Sockets) => Promise<unknown>> = {
  'message.new': (s, sockets) => sockets.coach.say(s.teamId, 'Hello'),
  'message.deleted': (s) => s.cast.coach.delete(s.message),
  'event.changed': (s) => s.cast.coach.patch(s.event, { canceled: true }),
  'rsvp.changed': (s) => s.cast.player.put(`${s.event}/rsvp`, { answer: 'going' }),
  'team.changed': (s) => s.cast.coach.post(`${s.team}/join-code`),
};

/** Only members may send each of these. */
const CLIENT_EVENTS: Record<keyof ClientSocketEvents, (scene: Scene) => unknown> = {
  'message.send': ({ teamId }) => ({ teamId, text: 'Hello', clientId: newId() }),
};

test('the table holds every route of the OpenAPI document, and no other', async () => {
  const { paths } = await succeeded(server.guest.get('/docs/json'));
  const documented = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect([...new Set(ROUTES.map(([route]) => route.split(',')[0]))].sort()).toEqual(documented.sort());
});

test('the tables hold every socket event that core declares, and no other', async () => {
  const declarations = await readFile(new URL('../../../packages/core/src/teams/chat.ts', import.meta.url), 'utf8');
  const declared = [...declarations.matchAll(/^ +'([\w.]+)': \(/gm)].map(([, event]) => event);
  expect(Object.keys({ ...CLIENT_EVENTS, ...SERVER_EVENTS }).sort()).toEqual(declared.sort());
});

test.each(ROUTES.map(([route, expected, call]) => ({ route, expected, call })))(
  '$route',
  async ({ route, expected, call }) => {
    const scene = await setScene(server);
    const statusFor = (role: Role) => expected[ROLES.indexOf(role)]!;
    const playerRecords = async () => [
      (await scene.cast.player.get('/training-entries')).body,
      (await scene.cast.player.get(scene.analysis)).status,
    ];
    const recordsBefore = await playerRecords();

    // The refused go first, so that none is refused merely because another has deleted the thing. Then the owner goes last.
    const turnOf = (role: Role) => (statusFor(role) >= 400 ? 0 : role === 'player' ? 2 : 1);
    for (const role of [...ROLES].sort((a, b) => turnOf(a) - turnOf(b))) {
      if (turnOf(role) === 2) expect(await playerRecords(), 'untouched by the others').toEqual(recordsBefore);
      const actor = scene.cast[role];
      const { status, body } = await (call ? call(actor, scene) : actor.get(route.slice('GET '.length)));
      expect(status, role).toBe(statusFor(role));
      const hidden = scene.secrets.flatMap(({ readers, texts }) => (readers.includes(role) ? [] : texts));
      if (!Buffer.isBuffer(body))
        expect(
          hidden.filter((text) => JSON.stringify(body).includes(text)),
          role,
        ).toEqual([]);
    }
  },
);

async function connectAll({ cast: { guest, ...signedInCast } }: Scene): Promise<Sockets> {
  await expect(openSocket(server.url, guest.accessToken)).rejects.toMatchObject({ data: { code: 'signed_out' } });
  const sockets: Record<string, TestSocket> = {};
  for (const [role, { accessToken }] of Object.entries(signedInCast))
    sockets[role] = await openSocket(server.url, accessToken);
  onTestFinished(() => Object.values(sockets).forEach((socket) => socket.close()));
  return sockets as Sockets;
}

test.each(Object.entries(CLIENT_EVENTS))('only members can send %s', async (event, payloadFor) => {
  const scene = await setScene(server);
  const outcomes: Record<string, string> = {};
  for (const [role, socket] of Object.entries(await connectAll(scene))) {
    outcomes[role] = (await socket.emitWithAck(event, payloadFor(scene))).code ?? 'ok';
  }
  expect(outcomes).toEqual({ stranger: 'not_found', player: 'ok', removed: 'not_found', coach: 'ok' });
});

test.each(Object.entries(SERVER_EVENTS))('only members hear %s', async (event, cause) => {
  const scene = await setScene(server);
  const sockets = await connectAll(scene);
  await cause(scene, sockets);
  for (const member of [sockets.player, sockets.coach]) {
    await vi.waitFor(() => expect(member.heard(event)).not.toEqual([]), { timeout: 30_000 });
  }
  for (const outsider of [sockets.stranger, sockets.removed]) {
    // A receipt comes behind anything that was already sent to this socket.
    await outsider.say(scene.teamId, '');
    expect(outsider.log).toEqual([]);
  }
});
