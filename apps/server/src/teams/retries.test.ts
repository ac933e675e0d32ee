import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../../test/api-client.ts';
import { createTeam, joinTeam, practice } from '../../test/teams.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const REUSED = { status: 409, body: { code: 'client_id_reused' } };
const countAt = async (user: TestUser, path: string) => (await succeeded(user.get(path))).items.length;

async function idsFromFiveTries(user: TestUser, path: string, body: object) {
  const replies = await Promise.all(Array.from({ length: 5 }, () => succeeded(user.post(path, body))));
  return [...new Set(replies.map(({ id }) => id))];
}

test('a team is created once for each client id, and every time without one', async () => {
  const coach = await server.signUp();
  expect(await idsFromFiveTries(coach, '/teams', { name: 'Hawks', clientId: 'first' })).toHaveLength(1);
  expect(await coach.post('/teams', { name: 'Owls', clientId: 'first' })).toMatchObject(REUSED);
  expect(await countAt(coach, '/teams')).toBe(1);
  expect(await idsFromFiveTries(coach, '/teams', { name: 'Hawks' })).toHaveLength(5);
});

test('a client id is its sender’s own, even among teammates', async () => {
  const [coach, player] = [await server.signUp(), await server.signUp()];
  const request = { name: 'Hawks', clientId: '1' };
  const team = await succeeded(coach.post('/teams', request));
  await joinTeam(coach, team.id, player);
  expect(await succeeded(player.post('/teams', request))).toMatchObject({ role: 'coach', memberCount: 1 });
});

test('an event is created once for each client id, and every time without one', async () => {
  const { coach, path } = await createTeam(server, 0);
  const event = practice(server);
  expect(await idsFromFiveTries(coach, `${path}/events`, { ...event, clientId: 'first' })).toHaveLength(1);
  expect(await coach.post(`${path}/events`, { ...event, location: 'Gym', clientId: 'first' })).toMatchObject(REUSED);
  expect(await countAt(coach, `${path}/events`)).toBe(1);
  expect(await idsFromFiveTries(coach, `${path}/events`, event)).toHaveLength(5);
});
