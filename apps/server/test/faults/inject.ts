import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededDice } from '../bad-network.ts';
import { eventually } from '../processes.ts';
import type { Deployment } from './deployment.ts';

const DISK_FAULT_EVERY = 5;
const DISK_FAULT_MS = 2500;

/** Kills a worker, an API or PostgreSQL `kills` times, with a spell of disk errors after every fifth. */
export async function injectFaults(
  deployment: Deployment,
  { kills, seed }: { kills: number; seed: number },
  stop: AbortSignal,
) {
  const dice = seededDice(seed);
  const pause = (ms: number) => sleep(ms, undefined, { signal: stop });

  /** A process that is still starting holds no work, so killing it would prove nothing. */
  async function killOneOf(processes: Deployment['apis']) {
    await eventually(
      'a process to kill',
      async () => stop.aborted || processes.some((each) => each.isReady()),
      180_000,
    );
    stop.throwIfAborted();
    dice.pick(processes.filter((each) => each.isReady())).kill();
  }
  const targets = Object.entries({
    worker: () => killOneOf(deployment.workers),
    API: () => killOneOf(deployment.apis),
    PostgreSQL: () => deployment.killPostgres(dice.pick([0, 0, 1500])),
  });

  const faults = { kills: [] as string[], diskErrors: [] as string[] };
  while (faults.kills.length < kills) {
    await pause(1000 + dice.below(4000));
    const [name, kill] = dice.pick(targets);
    await kill();
    faults.kills.push(name);
    if (faults.kills.length % DISK_FAULT_EVERY !== 0) continue;

    const code = faults.diskErrors.length % 2 ? 'EIO' : 'ENOSPC';
    await deployment.setDiskFault(code);
    await pause(DISK_FAULT_MS);
    await deployment.setDiskFault('');
    faults.diskErrors.push(code);
    console.log(`${Math.round(process.uptime())} s: ${faults.kills.length} kills`);
  }
  return faults;
}

/** Kills both workers in mid-analysis, and returns the seconds until a new one has taken that analysis up. */
export async function timeTakeover({ query, workers }: Deployment): Promise<number> {
  const held = `select id, attempt from analyses where status = 'processing' and heartbeat_at > now() - interval '5 seconds'`;
  for (;;) {
    await eventually(
      'an analysis to start',
      async () => workers.every((each) => each.isReady()) && (await query(held))[0],
    );
    for (const worker of workers) worker.kill();
    const killedAt = Date.now();
    await sleep(200);
    const [dropped] = await query(held);
    // It finished just ahead of the kill.
    if (!dropped) continue;

    const takenUp = 'select from analyses where id = $1 and attempt = $2';
    await eventually(
      'a takeover',
      async () => (await query(takenUp, [dropped.id, dropped.attempt])).length === 0,
      180_000,
    );
    const seconds = Math.round((Date.now() - killedAt) / 1000);
    assert.ok(seconds <= 60, `A dead worker's analysis waited ${seconds} s.`);
    return seconds;
  }
}
