import { afterAll, beforeAll, expect, test } from 'vitest';
import { STEPS } from '../../test/credit-model/steps.ts';
import { World } from '../../test/credit-model/world.ts';
import { unbalancedAccounts } from '../../test/credits.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

const STEPS_PER_WORLD = 2500;
const FIRST_SEED = Number(process.env.CREDIT_SEED ?? 20_270_101);
const STARTS = ['2026-12-20', '2027-02-25', '2027-09-01', '2028-01-29'];

/** A run that missed one of these would pass without having tested it. */
const CORNERS = [
  ...['plan', 'team', 'token'].map((source) => `spend ${source}`),
  ...[402, 409].map((status) => `refused with ${status}`),
  ...['plan', 'an earlier week', 'token', 'grant', 'a team left', 'a team left and rejoined', 'a deleted team'].map(
    (place) => `refund to ${place}`,
  ),
  ...['active player', 'active pro', 'grace player', 'grace pro', 'expired player', 'expired none'].flatMap((held) => [
    `buy player on ${held}`,
    `buy pro on ${held}`,
  ]),
  'upgrade after a downgrade',
  'month cap with an unused week',
  'a week that began last month',
  'a spend between zones',
  'a spend in grace',
  'a late failure',
  "a deleted account's receipt",
];

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function live(seed: number, start: string): Promise<string[]> {
  const world = new World(server.services, seed, Date.parse(start));
  await world.populate();
  let user = world.pick(world.users);

  for (let count = 1; count <= STEPS_PER_WORLD; count++) {
    // One user acts for a while, as it takes a run of shots to reach a cap.
    if (world.roll(20) === 0 || !world.users.includes(user)) user = world.pick(world.users);
    const [name, step] = world.pick(STEPS);
    try {
      world.now++;
      await step(world, user);
      await world.populate();
      if (world.users.includes(user)) await world.compareUser(user);
      if (count % 25 === 0) await world.compareAll();
      if (count % 100 === 0) expect(await unbalancedAccounts(world.services)).toEqual([]);
    } catch (cause) {
      throw new Error(`Seed ${seed}, step ${count} (${name}), at ${new Date(world.now).toISOString()}`, { cause });
    }
  }
  return world.met;
}

test('10,000 random steps agree with an independent model, and the ledger with the balances', async () => {
  const met = new Set((await Promise.all(STARTS.map((start, index) => live(FIRST_SEED + index * 7919, start)))).flat());
  // The rarest corners do not come up under every seed. The standing one must reach them all.
  if (!process.env.CREDIT_SEED) expect(CORNERS.filter((corner) => !met.has(corner))).toEqual([]);
}, 600_000);
