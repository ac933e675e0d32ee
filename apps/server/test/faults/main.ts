/**
 * `npm run faults -- [--kills N] [--seed N] [--minutes N] [--log FILE]`: kills and disk faults under a mixed load, then
 * an audit. Loopback only.
 */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { stopSignal } from '../../src/cli/stop-signal.ts';
import { MINUTE } from '../../src/platform/clock.ts';
import { SAMPLE_CLIP } from '../analyses.ts';
import { emptyGym, makeClip, storedOnItsSide } from '../clips.ts';
import { unbalancedAccounts } from '../credits.ts';
import { eventually } from '../processes.ts';
import { auditFiles, auditPlayer, SHOT_FRAMES } from './audit.ts';
import { startDeployment, type Deployment } from './deployment.ts';
import { injectFaults, timeTakeover } from './inject.ts';
import { createPlayer } from './player.ts';

const PLAYERS = 8;
/** A run in which next to nothing was scored would pass every other check. */
const KILLS_PER_SCORED_CLIP = 10;

const given = { type: 'string' } as const;
const count = z.coerce.number().int().positive();
const options = z
  .object({ kills: count.default(100), seed: count.default(1), minutes: count.default(20), log: z.string().optional() })
  .parse(parseArgs({ options: { kills: given, seed: given, minutes: given, log: given } }).values);

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);
const tally = (names: string[]) =>
  [...new Set(names)]
    .sort()
    .map((name) => `${names.filter((each) => each === name).length} ${name}`)
    .join(', ') || 'none';

async function run(deployment: Deployment, stopLoad: AbortController) {
  const shot = await makeClip('mp4', [
    '-ss',
    '2.7',
    '-i',
    SAMPLE_CLIP,
    '-frames:v',
    `${SHOT_FRAMES}`,
    '-vf',
    'scale=-2:480',
  ]);
  const clips = [shot, shot, await storedOnItsSide(shot), await emptyGym()];
  await deployment.ready();
  const players = [];
  while (players.length < PLAYERS)
    players.push(await createPlayer(deployment.urls, options.seed + players.length + 1, clips));

  async function misbehave() {
    const takeoverSec = await timeTakeover(deployment);
    return { takeoverSec, ...(await injectFaults(deployment, options, stopLoad.signal)) };
  }
  const [faults, ...actions] = await Promise.all([
    misbehave().finally(() => stopLoad.abort()),
    ...players.map((player) => player.play(stopLoad.signal)),
  ]);

  console.log(`${Math.round(process.uptime())} s: waiting for the last analyses`);
  await deployment.ready();
  const running = `select from analyses where status in ('queued', 'processing') or video_needs_turning`;
  // Short of the ten minutes after which a stuck analysis would be refunded, and so pass.
  await eventually('the last analyses', async () => (await deployment.query(running)).length === 0, 5 * MINUTE);

  await Promise.all(players.map(auditPlayer));
  assert.deepEqual(await unbalancedAccounts(deployment.services), [], 'the ledger');
  const files = await auditFiles(deployment);
  assert.deepEqual(deployment.ownExits(), [], 'processes that ended without being killed');
  const outcomes = players.flatMap(({ promised }) => [...promised.outcomes.values()]);
  const scored = outcomes.filter((outcome) => outcome === 'done').length;
  assert.ok(scored >= options.kills / KILLS_PER_SCORED_CLIP, `Too few clips were scored: ${tally(outcomes)}.`);

  console.log(`Kills: ${tally(faults.kills)}. Spells of disk errors: ${tally(faults.diskErrors)}.`);
  console.log(
    `Load: ${sum(actions)} actions by ${PLAYERS} players. Requests sent again: ${tally(players.flatMap(({ setbacks }) => setbacks))}.`,
  );
  console.log(`Analyses: ${tally(outcomes)}. A dead worker's was taken up after ${faults.takeoverSec} s.`);
  console.log(`No acknowledged write is missing, the ledger balances, and each of ${files} files has its record.`);
  console.log(`Passed in ${Math.round(process.uptime())} s.`);
}

const cutShort = Promise.race([
  stopSignal().then(() => 'Stopped before the audit.'),
  sleep(options.minutes * MINUTE, `Not finished after ${options.minutes} minutes.`),
]);
const deployment = await startDeployment(options.log);
const stopLoad = new AbortController();
const failure = await Promise.race([cutShort, run(deployment, stopLoad).catch((error: unknown) => error)]);
if (failure) console.error(failure);
stopLoad.abort();
await deployment.stop();
// Players may still be repeating a request.
process.exit(failure ? 1 : 0);
