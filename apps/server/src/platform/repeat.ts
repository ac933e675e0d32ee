import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from './log.ts';

/** Runs `chore` again and again with a pause before each run. The result stops it, and waits for a run under way. */
export function repeat(name: string, pauseMs: number, log: Log, chore: () => Promise<unknown>): () => Promise<void> {
  const stopped = new AbortController();
  const loop = (async () => {
    while (await sleep(pauseMs, true, { signal: stopped.signal }).catch(() => false)) {
      await chore().catch((err: unknown) => log.warn({ err }, `${name} failed`));
    }
  })();
  return () => {
    stopped.abort();
    return loop;
  };
}
