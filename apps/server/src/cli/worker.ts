import { getPriority, setPriority } from 'node:os';
import { warmUpEngine } from '@shot-analysis/engine';
import { Command } from 'commander';
import { startHousekeeping } from '../background/housekeeping.ts';
import { startWorker } from '../background/worker.ts';
import { checkFfmpeg } from './check-ffmpeg.ts';
import { stopSignal } from './stop-signal.ts';
import { withServices } from './with-services.ts';

/** Below the API's, so that requests stay quick on a machine whose cores are all analysing. */
const WORKER_NICENESS = 5;

export const workerCommand = new Command('worker').description('score queued clips, one at a time').action(async () => {
  const stopped = stopSignal();
  setPriority(Math.max(getPriority(), WORKER_NICENESS));
  await withServices(async (services) => {
    await Promise.all([checkFfmpeg(services.log), warmUpEngine()]);
    const worker = await startWorker(services);
    const stopHousekeeping = startHousekeeping(services);
    services.log.info('worker ready');

    await stopped;
    services.log.info('worker stopping');
    await Promise.all([stopHousekeeping(), worker.stop()]);
  });
});
