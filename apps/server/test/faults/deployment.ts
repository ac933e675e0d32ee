import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readConfig } from '../../src/platform/config.ts';
import { findFreePort } from '../../src/platform/free-port.ts';
import { openServices } from '../../src/platform/services.ts';
import { eventually, fromSource, runCommand, stopProcess, tempFolder } from '../processes.ts';

/** One process, started again whenever it ends, as a service manager would. */
function supervise(command: string, env: Record<string, string>, readyLine: string) {
  let child: ReturnType<typeof runCommand>;
  let isReady = false;
  let isStopping = false;
  const ownExits: string[] = [];

  const running = (async () => {
    while (!isStopping) {
      child = runCommand([command], env, { command: fromSource(new URL('failing-disk.ts', import.meta.url).href) });
      child.stdout.on('data', (chunk) => (isReady ||= String(chunk).includes(readyLine)));
      const { signal, stderr } = await child;
      if (signal !== 'SIGKILL' && !isStopping && isReady) ownExits.push(`${command}: ${stderr.slice(-400)}`);
      isReady = false;
    }
  })();
  const ready = () => eventually(command, async () => isReady);

  return {
    ownExits,
    ready,
    async kill() {
      await ready();
      child.kill('SIGKILL');
      isReady = false;
    },
    async stop() {
      isStopping = true;
      await Promise.all([stopProcess(child), running]);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Two APIs and two workers on one data folder and one PostgreSQL, which syncs to disk as in production. */
export async function startDeployment() {
  const folder = tempFolder();
  const diskFaultFile = join(folder.path, 'disk-fault');
  await writeFile(diskFaultFile, '');
  const services = await openServices(readConfig({ DATA_DIR: folder.path, LOG_LEVEL: 'silent' }));
  const env = {
    DATABASE_URL: services.databaseUrl,
    DATA_DIR: folder.path,
    WORKERS: '0',
    TEST_PURCHASES: 'true',
    DISK_FAULT_FILE: diskFaultFile,
  };
  const ports = [await findFreePort(), await findFreePort()];
  const apis = ports.map((port) => supervise('serve', { ...env, PORT: String(port) }, 'Server listening'));
  const workers = ports.map(() => supervise('worker', env, 'worker ready'));
  const processes = [...apis, ...workers];
  const ready = () => Promise.all(processes.map((each) => each.ready()));

  return {
    services,
    urls: ports.map((port) => `http://127.0.0.1:${port}`),
    apis,
    workers,
    ready,
    ownExits: () => processes.flatMap((each) => each.ownExits),
    setDiskFault: (code: 'ENOSPC' | 'EIO' | '') => writeFile(diskFaultFile, code),
    async killPostgres() {
      const pid = parseInt(await readFile(join(folder.path, 'postgres/data/postmaster.pid'), 'utf8'));
      // The processes under the postmaster die with it, as they would in a power cut.
      const { rows } = await services.db.$client.query('select pid from pg_stat_activity');
      for (const each of [pid, ...rows.map((row) => row.pid)]) {
        try {
          process.kill(each, 'SIGKILL');
        } catch {
          // It has ended by itself in the meantime.
        }
      }
      await services.cluster!.revive();
    },
    async stop() {
      await Promise.all(processes.map((each) => each.stop()));
      await services.close();
      folder.remove();
    },
  };
}
