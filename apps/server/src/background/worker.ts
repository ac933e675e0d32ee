import { run } from 'graphile-worker';
import { analyzeShotJob } from '../analyses/analyze-shot-job.ts';
import { SECOND } from '../platform/clock.ts';
import { queueLogger, type JobPayloads } from '../platform/queue.ts';
import type { Services } from '../platform/services.ts';

/** On shutdown a running analysis gets this long to finish before it is handed back to the queue. */
const DRAIN_TIME = 60 * SECOND;

/** Takes one analysis at a time, since the engine spreads each over the cores itself. */
export function startWorker(services: Services) {
  return run({
    pgPool: services.db.$client,
    logger: queueLogger(services.log),
    concurrency: 1,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: DRAIN_TIME,
    parsedCronItems: [],
    taskList: {
      analyze_shot: (payload, { abortSignal }) =>
        analyzeShotJob(services, (payload as JobPayloads['analyze_shot']).analysisId, abortSignal),
    },
  });
}
