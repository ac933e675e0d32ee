/** `npm run faults -- [--kills N] [--seed N]`: kills and disk faults under a mixed load, then an audit. Loopback only. */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { SAMPLE_CLIP } from '../analyses.ts';
import { seededDice } from '../bad-network.ts';
import { emptyGym, makeClip } from '../clips.ts';
import { unbalancedAccounts } from '../credits.ts';
import { eventually } from '../processes.ts';
import { auditFiles, auditPlayer } from './audit.ts';
import { startDeployment } from './deployment.ts';
import { createPlayer } from './player.ts';

const PLAYERS = 8;
const { values } = parseArgs({
  options: { kills: { type: 'string', default: '100' }, seed: { type: 'string', default: '1' } },
});

const tally = (names: string[]) =>
  [...new Set(names)].map((name) => `${names.filter((each) => each === name).length} ${name}`).join(', ') || 'none';

const shot = await makeClip('mp4', ['-ss', '2.5', '-t', '3.5', '-i', SAMPLE_CLIP, '-vf', 'scale=-2:480']);
const clips = [shot, shot, shot, await emptyGym()];
const seed = Number(values.seed);
const dice = seededDice(seed);
const deployment = await startDeployment();
const { services, apis, workers } = deployment;
const stopLoad = new AbortController();

const KILLS: Record<string, () => Promise<void>> = {
  'workers killed': () => dice.pick(workers).kill(),
  'APIs killed': () => dice.pick(apis).kill(),
  'PostgreSQL kills': deployment.killPostgres,
};

async function injectFaults(): Promise<string[]> {
  const faults: string[] = [];
  for (let kill = 1; kill <= Number(values.kills) && !stopLoad.signal.aborted; kill++) {
    await sleep(1000 + dice.below(3000));
    const [name, inflict] = dice.pick(Object.entries(KILLS));
    await inflict();
    faults.push(name);
    if (kill % 5 === 0) {
      const code = kill % 10 ? 'ENOSPC' : 'EIO';
      await deployment.setDiskFault(code);
      await sleep(2500);
      await deployment.setDiskFault('');
      faults.push(`spells of ${code}`);
      console.log(`${kill} kills`);
    }
  }
  return faults;
}

try {
  await deployment.ready();
  const players = [];
  while (players.length < PLAYERS) players.push(await createPlayer(deployment.urls, seed + players.length + 1, clips));
  const [faults, ...actions] = await Promise.all([
    injectFaults().finally(() => stopLoad.abort()),
    ...players.map((player) => player.play(stopLoad.signal)),
  ]);

  await deployment.ready();
  const running = `select from analyses where status in ('queued', 'processing')`;
  await eventually('the last analyses', async () => !(await services.db.$client.query(running)).rowCount, 11 * 60_000);
  const outcomes = await Promise.all(players.map(auditPlayer));
  assert.deepEqual(await unbalancedAccounts(services), [], 'the ledger');
  const files = await auditFiles(services);
  assert.deepEqual(deployment.ownExits(), [], 'processes that ended without being killed');

  console.log(`Faults: ${tally(faults)}.`);
  console.log(`Load: ${actions.reduce((sum, count) => sum + count)} actions by ${PLAYERS} players.`);
  console.log(`Analyses kept: ${outcomes.reduce((sum, { done }) => sum + done, 0)} done.`);
  console.log(`Refunded: ${tally(outcomes.flatMap(({ refunds }) => refunds))}.`);
  console.log(`No acknowledged write is missing, the ledger balances, and each of ${files} files has its record.`);
} finally {
  stopLoad.abort();
  await deployment.stop();
}
