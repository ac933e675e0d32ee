import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { findFreePort } from '../src/platform/free-port.ts';

export const REPOSITORY = join(import.meta.dirname, '../../..');

/** The command line as a checkout runs it, after any modules that are to be loaded first. */
export function fromSource(...preloads: string[]) {
  const imports = ['tsx', ...preloads].flatMap((module) => ['--import', module]);
  return [process.execPath, ...imports, join(REPOSITORY, 'apps/server/src/cli/main.ts')];
}

type Env = Record<string, string>;

/** Runs `shot-analysis` as its own process. The result is a promise too, which never rejects. */
export function runCommand(args: string[], env: Env, { command = fromSource(), cwd = REPOSITORY } = {}) {
  // Settings of the person running the tests must not point a test at their own data.
  const inherited = Object.entries(process.env).filter(([name]) => !/^(DATABASE_URL|DATA_DIR|HOST|S3_.*)$/.test(name));
  return execa(command[0]!, [...command.slice(1), ...args], {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    extendEnv: false,
    all: true,
    reject: false,
    forceKillAfterDelay: 90_000,
  });
}

/** Polls until `look` gives something. An error counts as "not yet". */
export async function eventually<Result>(what: string, look: () => Promise<Result>, timeoutMs = 90_000) {
  let cause: unknown;
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(100)) {
    const result = await look().catch((error: unknown) => void (cause = error));
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}.`, { cause });
}

/** Starts `serve` and waits until it is ready. */
export async function startServe(env: Env, { args = [] as string[], ...launch } = {}) {
  const port = env.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = runCommand(['serve', ...args], { ...env, PORT: port }, launch);
  await eventually('the server', async () => child.exitCode !== null || (await fetch(`${url}/health`)).ok);
  if (child.exitCode !== null) throw new Error(`The server did not start:\n${(await child).all}`);
  return { url, child, stop: () => stopProcess(child) };
}

export function stopProcess(child: ReturnType<typeof runCommand>) {
  child.kill('SIGTERM');
  return child;
}

/** A folder that PostgreSQL's user can be let into, and the way to remove it. */
export function tempFolder() {
  const path = mkdtempSync(join(tmpdir(), 'shot-analysis-run-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}
