import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyProduct, uploadClip } from '../../test/analyses.ts';
import { succeeded } from '../../test/api-client.ts';
import { statusOf } from '../../test/credit-model/world.ts';
import { creditsOf, insertUpload, spendCredits, unbalancedAccounts } from '../../test/credits.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { queueAnalysis } from '../analyses/confirm.ts';
import { failAnalysis } from '../analyses/settle.ts';
import { transact } from '../platform/database.ts';
import { refundCredit } from './spending.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.clock.set('2027-03-01T10:00:00Z'));
afterAll(async () => {
  expect(await unbalancedAccounts(server.services)).toEqual([]);
  await server.stop();
});

const times = <Result>(count: number, act: () => Promise<Result>) => Promise.all(Array.from({ length: count }, act));
const fail = (user: TestUser, id: string) =>
  failAnalysis(server.services, { id, userId: user.id }, { errorCode: 'timed_out', message: 'Too slow.' });

async function member(productId: string, profile = {}) {
  const user = await server.signUp(profile);
  await buyProduct(user, productId);
  return user;
}

/** A player who has been granted `count` of a team's 10. */
async function grantedPlayer(count: number) {
  const [coach, player] = [await server.signUp(), await server.signUp()];
  const team = await succeeded(coach.post('/teams', { name: 'Hawks' }));
  await buyProduct(coach, 'team_10', team.id);
  await succeeded(player.post('/teams/join', { code: team.joinCode }));
  await succeeded(coach.post(`/teams/${team.id}/assign`, { userIds: [player.id], count }));
  const balance = async () => (await coach.get(`/teams/${team.id}`)).body.analysisBalance;
  return { coach, player, team, balance };
}

describe('at the same moment', () => {
  test('50 confirms on one token spend exactly one', async () => {
    const user = await member('tokens_1');
    const ids = await times(50, () => uploadClip(user));
    const replies = await Promise.all(ids.map((id) => user.post(`/analyses/${id}/confirm`, {})));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(402)]);
    expect(await creditsOf(user)).toMatchObject({ tokenBalance: 0 });
  });

  test.each([
    [
      'plan analysis',
      async () => member('player_monthly').then(async (user) => (await spendCredits(server, user), user)),
    ],
    ['team credit', async () => (await grantedPlayer(1)).player],
  ])('50 confirms on the last %s spend exactly one', async (_, setUp) => {
    const user = await setUp();
    const ids = await times(50, () => insertUpload(server.services, user.id));
    const confirms = ids.map((id) => statusOf(queueAnalysis(server.services, user.id, id, { durationSec: 8 })));
    expect((await Promise.all(confirms)).sort()).toEqual([200, ...Array(49).fill(402)]);
  });

  test('one analysis is charged once and refunded once', async () => {
    const user = await member('tokens_3');
    const analysisId = await insertUpload(server.services, user.id);
    await times(20, () => queueAnalysis(server.services, user.id, analysisId, { durationSec: 8 }));
    expect(await creditsOf(user)).toMatchObject({ tokenBalance: 2 });
    await times(20, () => fail(user, analysisId));
    await transact(server.services.db, (tx) => refundCredit(tx, { analysisId, now: server.clock.now() }));
    expect(await creditsOf(user)).toMatchObject({ tokenBalance: 3 });
  });

  test('spends, refunds and a removal neither lose a team credit nor make one', async () => {
    for (let round = 0; round < 5; round++) {
      const { coach, player, team, balance } = await grantedPlayer(6);
      const running = await spendCredits(server, player, 3);
      const waiting = await times(3, () => insertUpload(server.services, player.id));
      await Promise.all([
        succeeded(coach.delete(`/teams/${team.id}/members/${player.id}`)),
        ...running.flatMap((id, index) => [
          fail(player, id),
          statusOf(queueAnalysis(server.services, player.id, waiting[index]!, { durationSec: 8 })),
        ]),
      ]);
      for (const id of waiting) await fail(player, id);
      expect(await balance()).toBe(10);
    }
  });
});

test('a source that is gone is never swapped for a token', async () => {
  const user = await member('player_monthly');
  await buyProduct(user, 'tokens_1');
  await spendCredits(server, user, 2);
  const reply = await user.post(`/analyses/${await uploadClip(user)}/confirm`, { creditSource: 'plan' });
  expect(reply).toMatchObject({ status: 409, body: { code: 'credit_gone' } });
  expect(await creditsOf(user)).toMatchObject({ tokenBalance: 1 });
});

test('the 1st does not reset the week, and Monday does not reset the month', async () => {
  server.clock.set('2027-03-31T18:00:00Z');
  const user = await member('player_monthly', { timezone: 'America/Chicago' });
  await spendCredits(server, user, 2);
  server.clock.set('2027-04-01T18:00:00Z');
  const blocked = { weekLeft: 0, monthLeft: 6, bindingCap: 'week', capLiftsAt: '2027-04-05T05:00:00.000Z' };
  expect(await creditsOf(user)).toMatchObject(blocked);

  for (const monday of ['05', '12', '19']) {
    server.clock.set(`2027-04-${monday}T05:00:01Z`);
    await spendCredits(server, user, 2);
  }
  server.clock.set('2027-04-26T18:00:00Z');
  const capped = { weekUsed: 0, weekLeft: 0, bindingCap: 'month', capLiftsAt: '2027-05-01T05:00:00.000Z' };
  expect(await creditsOf(user)).toMatchObject(capped);
});

test('a change of time zone neither brings a week early nor reopens one', async () => {
  server.clock.set('2027-03-07T20:00:00Z');
  const user = await member('player_monthly');
  await spendCredits(server, user);
  await succeeded(user.patch('/me', { timezone: 'Pacific/Kiritimati' }));
  expect(await creditsOf(user)).toMatchObject({ weekLeft: 1, weekResetsAt: '2027-03-08T00:00:00.000Z' });

  server.clock.set('2027-03-08T01:00:00Z');
  await spendCredits(server, user, 2);
  await succeeded(user.patch('/me', { timezone: 'Pacific/Pago_Pago' }));
  expect(await creditsOf(user)).toMatchObject({ weekLeft: 0, capLiftsAt: '2027-03-15T11:00:00.000Z' });
});

test('deleting an account gives the team back its grant and its unfinished analysis', async () => {
  const { player, balance } = await grantedPlayer(3);
  await spendCredits(server, player);
  await succeeded(player.delete('/me', { password: player.password }));
  expect(await balance()).toBe(10);
});

test('a team credit whose team is deleted during the analysis comes back as a token, once', async () => {
  const { coach, player, team } = await grantedPlayer(3);
  const [id] = await spendCredits(server, player);
  await succeeded(coach.delete(`/teams/${team.id}`));
  await Promise.all([fail(player, id!), fail(player, id!)]);
  expect(await creditsOf(player)).toMatchObject({ tokenBalance: 1, grants: [] });
  const [refund] = (await succeeded(player.get('/me/credits/history'))).items;
  expect(refund).toMatchObject({ reason: 'refund', account: 'token', amount: 1, analysisId: id });
});

test('the history shows each movement to its owner alone, a page at a time, also for a deleted analysis', async () => {
  const { coach, player, team } = await grantedPlayer(1);
  await buyProduct(player, 'tokens_3');
  const [deleted] = await spendCredits(server, player);
  await fail(player, deleted!);
  await succeeded(player.delete(`/analyses/${deleted}`));
  await spendCredits(server, player);
  await succeeded(player.post(`/teams/${team.id}/leave`));

  const first = await succeeded(player.get('/me/credits/history?limit=3'));
  const second = await succeeded(player.get(`/me/credits/history?limit=3&cursor=${first.nextCursor}`));
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items]).toMatchObject([
    { reason: 'spend', account: 'grant', amount: -1, analysis: { status: 'queued' } },
    { reason: 'refund', account: 'grant', amount: 1 },
    { reason: 'spend', account: 'grant', amount: -1, analysisId: deleted, analysis: null },
    { reason: 'purchase', account: 'token', amount: 3 },
    { reason: 'assign', account: 'grant', amount: 1, teamName: 'Hawks' },
  ]);
  expect((await coach.get('/me/credits/history')).body.items).toMatchObject([{ amount: -1 }, { amount: 10 }]);
});

test.each([
  'update credit_ledger set amount = 100',
  'update credit_ledger set user_id = null where user_id is not null',
  'delete from credit_ledger',
  'truncate credit_ledger',
])('the database refuses "%s"', async (statement) => {
  await member('tokens_1');
  const refusal = { cause: { message: 'The credit ledger is append-only.' } };
  await expect(server.services.db.execute(sql.raw(statement))).rejects.toMatchObject(refusal);
});
