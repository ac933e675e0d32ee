import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buyProduct, seedAnalysis, uploadClip } from '../../test/analyses.ts';
import { createTeam, joinTeam } from '../../test/teams.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { DAY, MINUTE } from '../platform/clock.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const grantsOf = async (user: TestUser): Promise<number> =>
  (await user.get('/me/credits')).body.grants.reduce((sum: number, grant: any) => sum + grant.balance, 0);

async function fundedTeam(playerCount: number) {
  const made = await createTeam(server, playerCount);
  await buyProduct(made.coach, 'team_10', made.team.id);
  return {
    ...made,
    balance: async () => (await made.coach.get(made.path)).body.analysisBalance,
    assign: (users: { id: string }[], count: number, clientId?: string) =>
      made.coach.post(`${made.path}/assign`, { userIds: users.map(({ id }) => id), count, clientId }),
  };
}

describe('joining', () => {
  test('the creator coaches, and only coaches see the code and the balance', async () => {
    const { team, path, coach, player } = await createTeam(server);
    expect(team).toMatchObject({ role: 'coach', ownerId: coach.id, analysisBalance: 0, memberCount: 1 });
    expect(team.joinCode).toMatch(/^[A-Z2-9]{6}$/);
    const hidden = { role: 'player', memberCount: 2, joinCode: null, analysisBalance: null, unusedGrants: null };
    expect((await player.get(path)).body).toMatchObject(hidden);
    expect((await player.get('/teams')).body.items).toMatchObject([hidden]);
  });

  test('a code ignores case and spaces, and joining twice changes nothing', async () => {
    const { team, coach } = await createTeam(server, 0);
    const player = await server.signUp();
    const code = ` ${team.joinCode!.toLowerCase().replace(/.../, '$& ')} `;
    const [first, second] = await Promise.all([1, 2].map(() => player.post('/teams/join', { code })));
    expect(first!.body).toMatchObject({ id: team.id, role: 'player', memberCount: 2 });
    expect(second!.body).toEqual(first!.body);
    expect((await coach.post('/teams/join', { code })).body.role).toBe('coach');
  });

  test('a replaced code stops working, and so does the one that a removed member knew', async () => {
    const { team, path, coach, player } = await createTeam(server);
    const { joinCode } = (await coach.post(`${path}/join-code`)).body;
    expect((await player.post('/teams/join', { code: team.joinCode })).status).toBe(404);
    await coach.delete(`${path}/members/${player.id}`);
    expect((await player.post('/teams/join', { code: joinCode })).body.code).toBe('unknown_code');
    await joinTeam(coach, team.id, player);
    expect((await player.get(path)).status).toBe(200);
  });

  test('guesses are throttled, even the right one that follows them', async () => {
    const { team } = await createTeam(server, 0);
    const guesser = await server.signUp();
    for (let guess = 0; guess < 10; guess++) await guesser.post('/teams/join', { code: '000000' });
    expect((await guesser.post('/teams/join', { code: team.joinCode })).status).toBe(429);
    server.clock.advance(16 * MINUTE);
    expect((await guesser.post('/teams/join', { code: team.joinCode })).status).toBe(200);
  });
});

describe('assigning', () => {
  test('is all or nothing', async () => {
    const { players, player, assign, balance } = await fundedTeam(4);
    expect((await assign(players, 3)).body.code).toBe('insufficient_balance');
    expect((await assign([player, { id: crypto.randomUUID() }], 1)).body.code).toBe('not_a_member');
    expect([await balance(), await grantsOf(player)]).toEqual([10, 0]);
    expect((await assign([...players, player], 2)).body).toMatchObject({ analysisBalance: 2, unusedGrants: 8 });
    expect(await Promise.all(players.map(grantsOf))).toEqual([2, 2, 2, 2]);
  });

  test('a retry with the same client id moves nothing', async () => {
    const { player, assign, balance } = await fundedTeam(1);
    expect((await assign([player], 11, 'first')).status).toBe(409);
    const replies = await Promise.all([1, 2, 3].map(() => assign([player], 3, 'first')));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await assign([player], 4, 'first')).body.code).toBe('client_id_reused');
    expect([await balance(), await grantsOf(player)]).toEqual([7, 3]);
  });

  test('two coaches at once never overdraw', async () => {
    const { path, coach, players, player, balance } = await fundedTeam(2);
    const secondCoach = players[1]!;
    await coach.post(`${path}/members/${secondCoach.id}/promote`);
    const attempts = Array.from({ length: 20 }, (_, turn) =>
      (turn % 2 ? coach : secondCoach).post(`${path}/assign`, { userIds: [player.id], count: 3 }),
    );
    const statuses = (await Promise.all(attempts)).map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(3).fill(200), ...Array(17).fill(409)]);
    expect([await balance(), await grantsOf(player)]).toEqual([1, 9]);
  });
});

describe('leaving', () => {
  test('leaving, removal and account deletion each return the unused grant', async () => {
    const { team, path, coach, players, assign, balance } = await fundedTeam(3);
    const [leaver, removed, deleted] = players as [TestUser, TestUser, TestUser];
    await assign(players, 3);
    const spent = await leaver.post(`/analyses/${await uploadClip(leaver)}/confirm`, {});
    expect(spent.body).toMatchObject({ creditSource: 'team', teamId: team.id });

    await leaver.post(`${path}/leave`);
    expect(await balance()).toBe(3);
    await coach.delete(`${path}/members/${removed.id}`);
    expect(await balance()).toBe(6);
    await deleted.delete('/me', { password: deleted.password });
    expect((await coach.get(path)).body).toMatchObject({ analysisBalance: 9, unusedGrants: 0, memberCount: 1 });
    expect([await grantsOf(leaver), await grantsOf(removed)]).toEqual([0, 0]);
  });

  test('the last coach must promote someone first', async () => {
    const { path, coach, player } = await createTeam(server);
    expect((await coach.post(`${path}/leave`)).body.code).toBe('last_coach');
    expect((await coach.delete(`${path}/members/${coach.id.toUpperCase()}`)).body.code).toBe('last_coach');
    await coach.post(`${path}/members/${player.id}/promote`);
    expect((await coach.post(`${path}/leave`)).status).toBe(204);
    expect((await player.get(path)).body).toMatchObject({ role: 'coach', ownerId: player.id, memberCount: 1 });
  });

  test.each(['leave', 'remove each other'])('of two coaches who %s at once, one stays', async (how) => {
    const { path, coach, player } = await createTeam(server);
    await coach.post(`${path}/members/${player.id}/promote`);
    const go = (one: TestUser, other: TestUser) =>
      how === 'leave' ? one.post(`${path}/leave`) : one.delete(`${path}/members/${other.id}`);
    await Promise.all([go(coach, player), go(player, coach)]);
    const statuses = await Promise.all([coach, player].map(async (user) => (await user.get(path)).status));
    expect(statuses.sort()).toEqual([200, 404]);
  });

  test.each(['team', "last coach's account"])('deleting the %s ends grants and keeps analyses', async (what) => {
    const { path, coach, player, assign } = await fundedTeam(1);
    await assign([player], 2);
    const analysisId = await seedAnalysis(server, player);
    const deletion = what === 'team' ? coach.delete(path) : coach.delete('/me', { password: coach.password });
    expect((await deletion).status).toBe(204);
    expect((await player.get('/teams')).body.items).toEqual([]);
    expect(await grantsOf(player)).toBe(0);
    expect((await player.get(`/analyses/${analysisId}`)).status).toBe(200);
  });

  test('a team with a second coach outlives the first one’s account', async () => {
    const { path, coach, player } = await fundedTeam(1);
    await coach.post(`${path}/members/${player.id}/promote`);
    await coach.delete('/me', { password: coach.password });
    expect((await player.get(path)).body).toMatchObject({ analysisBalance: 10, coachCount: 1 });
  });
});

test('the roster counts finished analyses of the last 30 days, made since joining', async () => {
  const { team, path, coach, players, player, assign } = await fundedTeam(2);
  const scoreOn = (user: TestUser, day: number, overallScore: number) =>
    seedAnalysis(server, user, { overallScore, at: new Date(server.clock.now().getTime() + day * DAY) });
  await assign(players, 1);
  for (const [day, score] of [
    [9, 99],
    [11, 62],
    [20, 80],
    [39, 71],
  ])
    await scoreOn(player, day!, score!);
  await scoreOn(players[1]!, 39, 55);
  await uploadClip(players[1]!);
  server.clock.advance(40 * DAY);
  const newcomer = await server.signUp({ displayName: 'Player Zero' });
  await scoreOn(newcomer, -1, 90);
  await joinTeam(coach, team.id, newcomer);

  expect((await player.get(`${path}/members`)).body.items).toMatchObject([
    { displayName: 'Coach A', role: 'coach', lastScore: null },
    { displayName: 'Player One', lastScore: 71, bestScore: 80, improvement: 9, grantBalance: 1 },
    { displayName: 'Player Two', lastScore: 55, bestScore: 55, improvement: null, grantBalance: null },
    { displayName: 'Player Zero', lastScore: null, bestScore: null, improvement: null },
  ]);
});
