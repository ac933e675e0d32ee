import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../../test/api-client.ts';
import { unbalancedAccounts } from '../../test/credits.ts';
import { runCommand } from '../../test/processes.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { TEST_PURCHASES: 'false' } })));
afterAll(() => server.stop());

function grant(...args: string[]) {
  const { databaseUrl, config } = server.services;
  return runCommand(['grant', ...args], { DATABASE_URL: databaseUrl, DATA_DIR: config.dataDir });
}

test('gives tokens, a plan and team credits through the ledger, and nothing while the team is unclear', async () => {
  const coach = await server.signUp({ displayName: 'Coach A' });
  const hawks = await succeeded(coach.post('/teams', { name: 'Hawks' }));
  await succeeded(coach.post('/teams', { name: 'Owls' }));
  const gifts = [coach.email.toUpperCase(), '--tokens', '3', '--plan', 'pro', '--months', '2', '--team-credits', '12'];

  expect(await grant(...gifts)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(`${hawks.id}  "Hawks"`) });
  expect(await grant(...gifts, '--team', 'hawks')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Team credits for "Hawks": +12, now 12.'),
  });

  const credits = await succeeded(coach.get('/me/credits'));
  expect(credits).toMatchObject({ plan: 'pro', status: 'active', renewal: 'none', tokenBalance: 3 });
  expect(Date.parse(credits.periodEnd) - Date.now()).toBeGreaterThan(58 * 86_400_000);
  expect((await coach.get('/me/credits/history')).body.items).toMatchObject(
    ['team', 'plan', 'token'].map((account) => ({ account, reason: 'gift' })),
  );
  expect(await unbalancedAccounts(server.services)).toEqual([]);
});

test('refuses a count that is not a whole number', async () => {
  expect(await grant('player@example.com', '--tokens', '1,5')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Give a whole number from 1 to 10000.'),
  });
});
