import { PRODUCT_IDS } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyProduct } from '../../test/analyses.ts';
import { succeeded } from '../../test/api-client.ts';
import { creditsOf, spendCredits, unbalancedAccounts } from '../../test/credits.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { purchases } from './tables.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.clock.set('2027-03-01T10:00:00Z'));
afterAll(async () => {
  expect(await unbalancedAccounts(server.services)).toEqual([]);
  await server.stop();
});

const receiptFor = (productId: string) => ({ productId, storeTransactionId: crypto.randomUUID() });
const onDay = (day: string) => expect.stringContaining(day);

describe('a transaction id counts once', () => {
  test.each([
    ['tokens_3', { tokenBalance: 3 }],
    ['player_monthly', { periodEnd: onDay('2027-04-01') }],
  ])('50 simultaneous reports of %s', async (productId, expected) => {
    const user = await server.signUp();
    const receipt = receiptFor(productId);
    const replies = await Promise.all(Array.from({ length: 50 }, () => succeeded(user.post('/purchases', receipt))));
    expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1);
    expect(await creditsOf(user)).toMatchObject(expected);
  });

  test('two accounts racing for one receipt', async () => {
    const rivals = [await server.signUp(), await server.signUp()];
    const receipt = receiptFor('tokens_10');
    const replies = await Promise.all([...rivals, ...rivals].map((user) => user.post('/purchases', receipt)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
    expect((await Promise.all(rivals.map(creditsOf))).map(({ tokenBalance }) => tokenBalance).sort()).toEqual([0, 10]);
  });

  test('the same id with a dearer product gets the first answer', async () => {
    const user = await server.signUp();
    const first = await buyProduct(user, 'tokens_1');
    const again = await user.post('/purchases', { ...first, productId: 'tokens_10', quantity: 500 });
    expect(again.body).toEqual(first);
    expect(await creditsOf(user)).toMatchObject({ tokenBalance: 1 });
  });

  test("a deleted account's purchase stays, without the person, and cannot be claimed", async () => {
    const [buyer, next] = [await server.signUp(), await server.signUp()];
    const purchase = await buyProduct(buyer, 'tokens_3');
    await succeeded(buyer.delete('/me', { password: buyer.password }));
    expect(await next.post('/purchases', purchase)).toMatchObject({ status: 409, body: { code: 'purchase_taken' } });
    const kept = await server.services.db.select().from(purchases).where(eq(purchases.id, purchase.id));
    expect(kept).toMatchObject([{ userId: null, productId: 'tokens_3' }]);
  });
});

test.each([
  [{ productId: 'tokens_999', storeTransactionId: 'a' }, 'productId'],
  [{ productId: 'constructor', storeTransactionId: 'a' }, 'productId'],
  [{ productId: 'tokens_1' }, 'storeTransactionId'],
  [{ productId: 'tokens_1', storeTransactionId: ' ' }, 'storeTransactionId'],
  [{ productId: 'tokens_1', storeTransactionId: 'a\0' }, 'storeTransactionId'],
  [{ productId: 'team_10', storeTransactionId: 'a' }, 'teamId'],
])('%j is refused, naming the field', async (report, field) => {
  expect(await (await server.signUp()).post('/purchases', report)).toMatchObject({ status: 400, body: { field } });
});

test('a team pack needs a coach, and a refused one can be reported again for another team', async () => {
  const [coach, player] = [await server.signUp(), await server.signUp()];
  const theirs = await succeeded(coach.post('/teams', { name: 'Hawks' }));
  const receipt = receiptFor('team_25');
  expect((await player.post('/purchases', { ...receipt, teamId: theirs.id })).status).toBe(404);
  await succeeded(player.post('/teams/join', { code: theirs.joinCode }));
  expect((await player.post('/purchases', { ...receipt, teamId: theirs.id })).status).toBe(403);

  const own = await succeeded(player.post('/teams', { name: 'Owls' }));
  const purchase = await succeeded(player.post('/purchases', { ...receipt, teamId: own.id }));
  // A restored receipt does not know its team.
  expect((await player.post('/purchases', receipt)).body).toEqual(purchase);
  expect((await player.get(`/teams/${own.id}`)).body.analysisBalance).toBe(25);
  expect((await coach.get(`/teams/${theirs.id}`)).body.analysisBalance).toBe(0);
});

describe('a plan', () => {
  test('that lapses has 16 days of full service, and a replayed receipt does not revive it', async () => {
    const user = await server.signUp();
    const purchase = await buyProduct(user, 'player_monthly');
    await buyProduct(user, 'tokens_1');
    server.clock.set('2027-04-17T09:00:00Z');
    expect(await creditsOf(user)).toMatchObject({ status: 'grace', weekLeft: 2, graceEndsAt: onDay('2027-04-17') });
    server.clock.set('2027-04-17T11:00:00Z');
    await succeeded(user.post('/purchases', purchase));
    expect(await creditsOf(user)).toMatchObject({ plan: 'player', status: 'expired', weekLeft: 0, tokenBalance: 1 });
  });

  test('that is cancelled runs out its period with no grace, and cannot be resumed afterwards', async () => {
    const user = await server.signUp();
    const purchase = await buyProduct(user, 'pro_monthly');
    await succeeded(user.put('/me/credits/renewal', { renews: false }));
    await succeeded(user.post('/purchases', purchase));
    expect(await creditsOf(user)).toMatchObject({ status: 'active', renewal: 'cancelled', weekLeft: 5 });
    server.clock.set('2027-04-01T11:00:00Z');
    expect((await user.put('/me/credits/renewal', { renews: true })).status).toBe(409);
    expect(await creditsOf(user)).toMatchObject({ status: 'expired', weekLeft: 0 });
  });

  test('upgrades at once and downgrades at renewal, and neither resets the counts', async () => {
    const user = await server.signUp();
    await buyProduct(user, 'player_monthly');
    await spendCredits(server, user, 2);
    server.clock.set('2027-03-07T10:00:00Z');
    await buyProduct(user, 'pro_monthly');
    await buyProduct(user, 'player_monthly');
    expect(await creditsOf(user)).toMatchObject({ plan: 'pro', nextPlan: 'player', weekLeft: 3, monthLeft: 13 });

    server.clock.set('2027-04-06T10:00:00Z');
    await spendCredits(server, user, 3);
    server.clock.set('2027-04-07T11:00:00Z');
    expect(await creditsOf(user)).toMatchObject({ plan: 'player', status: 'active', weekLeft: 0, monthLeft: 3 });
  });
});

test('a server that was not told to take test purchases refuses every local receipt', async () => {
  const strict = await startTestServer({ env: { TEST_PURCHASES: '' } });
  try {
    const user = await strict.signUp();
    const refusal = { status: 403, body: { code: 'purchases_unavailable' } };
    for (const productId of PRODUCT_IDS)
      expect(await user.post('/purchases', receiptFor(productId))).toMatchObject(refusal);
    expect(await user.put('/me/credits/renewal', { renews: true })).toMatchObject(refusal);
    expect(await creditsOf(user)).toMatchObject({ plan: 'none', tokenBalance: 0 });
  } finally {
    await strict.stop();
  }
});
