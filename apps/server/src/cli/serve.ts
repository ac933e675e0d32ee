import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { Command } from 'commander';
import { startHousekeeping } from '../background/housekeeping.ts';
import { startWorkerProcesses } from '../background/worker-processes.ts';
import { buildApi } from '../http/build-api.ts';
import type { Api } from '../http/route-types.ts';
import { SECOND } from '../platform/clock.ts';
import type { Config } from '../platform/config.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { WEB_BUILD_FOLDER } from '../platform/paths.ts';
import { checkFfmpeg } from './check-ffmpeg.ts';
import { stopSignal } from './stop-signal.ts';
import { withServices } from './with-services.ts';

/** On shutdown, requests under way get this long. An upload cut then resumes where it stopped. */
const DRAIN_TIME = 15 * SECOND;

interface ServeOptions {
  local?: boolean;
  lan?: boolean;
}

export const serveCommand = new Command('serve')
  .description('serve the API and the web app, with WORKERS workers beside them')
  .option('--local', 'for trying it out: test purchases count, and only warnings are logged')
  .option('--lan', 'listen on every network address, so that phones can connect')
  .action(async ({ local, lan }: ServeOptions) => {
    const stopped = stopSignal();
    const environment = {
      ...(local && { TEST_PURCHASES: 'true', LOG_LEVEL: 'warn' }),
      ...process.env,
      ...(lan && { HOST: '0.0.0.0' }),
    };
    await withServices(async (services) => {
      await checkFfmpeg(services.log);
      if (!existsSync(WEB_BUILD_FOLDER))
        services.log.warn('The web app has not been built, so only the API is served.');
      const api = await buildApi(services, WEB_BUILD_FOLDER);
      try {
        const port = await listen(api, services.config);
        const stops = [startHousekeeping(services), startWorkerProcesses(services)];
        if (local) console.log(welcome(services.config, port));
        await stopped;
        if (local) console.log('\nStopping…');
        services.log.info('server stopping');
        await Promise.all([drain(api), ...stops.map((stop) => stop())]);
      } finally {
        await api.close();
      }
    }, environment);
  });

async function listen(api: Api, { host, port }: Config): Promise<number> {
  // Chat opens its own connection to the database here.
  await api.ready().then(undefined, (error: NodeJS.ErrnoException) => {
    throw error.syscall ? new OperatorError(`Cannot connect to the database: ${error.message}.`) : error;
  });
  await api.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    const cause = error.code === 'EADDRINUSE' ? 'it is in use, perhaps by an earlier start' : error.message;
    throw new OperatorError(`Cannot listen on ${host} port ${port}: ${cause}. Set another PORT or HOST.`);
  });
  return (api.server.address() as AddressInfo).port;
}

async function drain(api: Api): Promise<void> {
  const deadline = setTimeout(() => api.server.closeAllConnections(), DRAIN_TIME);
  await api.close();
  clearTimeout(deadline);
}

function welcome({ host, dataDir, testPurchases }: Config, port: number): string {
  const isOpenToNetwork = host === '0.0.0.0';
  const networkLines = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `On a phone: http://${address}:${port}/app/`);
  return [
    `Shot Analysis is ready: http://${isOpenToNetwork ? '127.0.0.1' : host}:${port}/app/`,
    ...(isOpenToNetwork ? [...networkLines, 'Anyone on this network can connect, over plain HTTP.'] : []),
    ...(testPurchases ? ['Purchases are test purchases: no money is charged.'] : []),
    `Data is kept in ${dataDir}. Stop with Ctrl-C.`,
  ].join('\n');
}
