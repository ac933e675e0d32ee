import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { readConfig } from '../../src/platform/config.ts';
import { findFreePort } from '../../src/platform/free-port.ts';
import { openServices } from '../../src/platform/services.ts';
import { eventually, fromSource, runCommand, tempFolder } from '../processes.ts';

const WITH_FAILING_DISK = fromSource(new URL('failing-disk.ts', import.meta.url).href);
const START_TIME_MS = 180_000;

/** One process, started again whenever it ends, as a service manager would. */
function supervise(command: string, env: Record<string, string>, readyLine: string, log: (text: string) => void) {
  let child: ReturnType<typeof runCommand>;
  let isReady = false;
  let isStopping = false;
  const ownExits: string[] = [];

  const running = (async () => {
    while (!isStopping) {
      const started = runCommand([command], env, { command: WITH_FAILING_DISK });
      child = started;
      started.all.on('data', (chunk) => {
        log(String(chunk));
        if (!started.killed && String(chunk).includes(readyLine)) isReady = true;
      });
      const { signal, stderr } = await started;
      // One that starts while PostgreSQL is down is right to give up.
      if (signal !== 'SIGKILL' && isReady) ownExits.push(`${command}: ${stderr.slice(-600)}`);
      isReady = false;
      await sleep(100);
    }
  })();

  function kill() {
    child.kill('SIGKILL');
    isReady = false;
  }
  return {
    ownExits,
    isReady: () => isReady,
    kill,
    async stop() {
      isStopping = true;
      kill();
      await running;
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Two APIs and two workers on one data folder and one PostgreSQL, which syncs to disk as in production. */
export async function startDeployment(logPath?: string) {
  const folder = tempFolder();
  const diskFaultFile = join(folder.path, 'disk-fault');
  await writeFile(diskFaultFile, '');
  const services = await openServices(readConfig({ DATA_DIR: folder.path, LOG_LEVEL: 'silent' })).catch((error) => {
    folder.remove();
    throw error;
  });
  const env = {
    DATABASE_URL: services.databaseUrl,
    DATA_DIR: folder.path,
    WORKERS: '0',
    TEST_PURCHASES: 'true',
    LOG_LEVEL: 'info',
    DISK_FAULT_FILE: diskFaultFile,
  };
  const logFile = logPath ? createWriteStream(logPath) : undefined;
  const log = (text: string) => void logFile?.write(text);
  const ports = [await findFreePort(), await findFreePort()];
  const apis = ports.map((port) => supervise('serve', { ...env, PORT: String(port) }, 'Server listening', log));
  const workers = ports.map(() => supervise('worker', env, 'worker ready', log));
  const processes = [...apis, ...workers];

  async function killAndRevivePostgres(downMs: number) {
    const postmaster = parseInt(await readFile(join(folder.path, 'postgres/data/postmaster.pid'), 'utf8'));
    // Its children die with it, as in a power cut. It is frozen first, since one forked meanwhile could wait for ever
    // on a dead sibling's lock and keep PostgreSQL from starting.
    process.kill(postmaster, 'SIGSTOP');
    const children = await execa('pgrep', ['-P', `${postmaster}`], { lines: true, reject: false });
    for (const pid of [...children.stdout.map(Number), postmaster]) process.kill(pid, 'SIGKILL');
    await sleep(downMs);
    await services.cluster!.revive();
  }
  let outage = Promise.resolve();

  return {
    services,
    urls: ports.map((port) => `http://127.0.0.1:${port}`),
    apis,
    workers,
    ready: () =>
      eventually('every process to start', async () => processes.every((each) => each.isReady()), START_TIME_MS),
    ownExits: () => processes.flatMap((each) => each.ownExits),
    query: async (text: string, values?: unknown[]) => (await services.db.$client.query(text, values)).rows,
    async setDiskFault(code: 'ENOSPC' | 'EIO' | '') {
      await writeFile(`${diskFaultFile}.next`, code);
      await rename(`${diskFaultFile}.next`, diskFaultFile);
    },
    killPostgres: (downMs: number) => (outage = killAndRevivePostgres(downMs)),
    /** Safe at any moment: it leaves no process and no file. */
    async stop() {
      await Promise.all(processes.map((each) => each.stop()));
      await outage.catch(() => {});
      await services.db.$client.end();
      // The connections of killed processes take a moment to go, and the cluster stays up until they have.
      const pidFile = join(folder.path, 'postgres/data/postmaster.pid');
      await eventually(
        'PostgreSQL to stop',
        () => services.cluster!.release().then(() => !existsSync(pidFile)),
        30_000,
      );
      folder.remove();
      logFile?.end();
    },
  };
}
