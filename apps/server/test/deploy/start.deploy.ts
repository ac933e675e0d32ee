import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import { eventually, REPOSITORY, runCommand, tempFolder } from '../processes.ts';

it('npm start prints an address that leads to the app, and leaves nothing running when stopped', async () => {
  const dataDir = tempFolder();
  const start = runCommand(['start'], { DATA_DIR: dataDir.path, PORT: '0' }, { command: ['npm'] });
  onTestFinished(async () => {
    start.kill();
    await start;
    dataDir.remove();
  });
  let printed = '';
  start.all.on('data', (chunk) => (printed += chunk));
  await eventually('the address', async () => start.exitCode !== null || printed.includes('Ctrl-C'), 10 * 60_000);
  const address = /is ready: (\S+)/.exec(printed)?.[1];
  expect(address, printed).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/app\/$/);

  const home = await fetch(new URL('/', address));
  expect([home.url, await home.text()]).toEqual([address, expect.stringContaining('<script src="/app/')]);
  expect((await fetch(new URL('/health', address))).status).toBe(200);

  start.kill('SIGINT');
  // This also waits for the worker, which shares the output.
  await start;
  expect(existsSync(join(dataDir.path, 'postgres/data/postmaster.pid'))).toBe(false);
});

it('names the programs that are missing, and installs nothing without a package manager', async () => {
  const emptyFolder = tempFolder();
  onTestFinished(emptyFolder.remove);
  const setUp = await execa(process.execPath, ['--import', 'tsx', 'scripts/set-up/main.ts', 'start'], {
    cwd: REPOSITORY,
    env: { PATH: emptyFolder.path },
    reject: false,
  });
  expect([setUp.exitCode, setUp.stderr]).toEqual([1, expect.stringMatching(/^Not installed yet: ffmpeg.*\nInstall /)]);
});
