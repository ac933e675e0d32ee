import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../platform/clock.ts';
import type { Services } from '../platform/services.ts';

const RESTART_PAUSE = 2 * SECOND;

/**
 * Keeps `WORKERS` copies of `shot-analysis worker` running, so that analysis never shares the API's event loop.
 * The result drains and stops them.
 */
export function startWorkerProcesses({ config, databaseUrl, log }: Services): () => Promise<unknown> {
  const stopping = new AbortController();
  const children = new Set<ChildProcess>();

  async function keepOneRunning(): Promise<void> {
    do {
      const child = fork(process.argv[1]!, ['worker'], {
        env: { ...process.env, DATABASE_URL: databaseUrl, LOG_LEVEL: config.logLevel },
      });
      children.add(child);
      const [code, signal] = await once(child, 'exit').catch((error: Error) => [error.message]);
      children.delete(child);
      if (!stopping.signal.aborted) log.warn({ code, signal }, 'a worker ended; starting another');
    } while (await sleep(RESTART_PAUSE, true, { signal: stopping.signal }).catch(() => false));
  }

  const keepers = Array.from({ length: config.workers }, keepOneRunning);
  return () => {
    stopping.abort();
    for (const child of children) child.kill('SIGTERM');
    return Promise.all(keepers);
  };
}
