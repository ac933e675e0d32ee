import { run, type Runner } from 'graphile-worker';
import { analyzeShotJob } from '../analyses/analyze-shot-job.ts';
import { turnVideoJob } from '../analyses/turn-video.ts';
import { SECOND } from '../platform/clock.ts';
import { queueLogger, type JobPayloads } from '../platform/queue.ts';
import { repeat } from '../platform/repeat.ts';
import type { Services } from '../platform/services.ts';

/** On shutdown a running analysis gets this long to finish before it is handed back to the queue. */
const DRAIN_TIME = 60 * SECOND;

/** Works through the queue until stopped, however often the database goes away. */
export async function startWorker(services: Services) {
  let runner: Runner | undefined;
  async function ensureRunning(): Promise<void> {
    if (runner) return;
    runner = await startRunner(services);
    const forget = () => (runner = undefined);
    runner.promise.then(forget, forget);
  }
  await ensureRunning();
  const stopRestarting = repeat('restarting the job queue', SECOND, services.log, ensureRunning);
  return {
    async stop(): Promise<void> {
      await stopRestarting();
      // One that is already stopping by itself refuses the call.
      await Promise.allSettled([runner?.stop(), runner?.promise]);
    },
  };
}

/** Takes one analysis at a time, since the engine spreads each over the cores itself. */
function startRunner(services: Services): Promise<Runner> {
  return run({
    pgPool: services.db.$client,
    logger: queueLogger(services.log),
    concurrency: 1,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: DRAIN_TIME,
    // Without batching, a job's end that cannot be recorded is an unhandled rejection. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: [],
    taskList: {
      analyze_shot: (payload, { abortSignal }) =>
        analyzeShotJob(services, payload as JobPayloads['analyze_shot'], abortSignal),
      turn_video: (payload, { abortSignal }) =>
        turnVideoJob(services, payload as JobPayloads['turn_video'], abortSignal),
    },
  });
}
