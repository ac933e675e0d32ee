import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const APP = join(ROOT, 'apps/mobile');
const STAMP = join(APP, 'dist/.built-from');
const NOT_SOURCE = /^(\.|(node_modules|dist|ios|android|expo-env\.d\.ts)$)|\.(test\.tsx?|tsbuildinfo)$/;

async function sourceFiles(folder: string): Promise<string[]> {
  const entries = (await readdir(folder, { withFileTypes: true })).filter(({ name }) => !NOT_SOURCE.test(name));
  const nested = entries.map((entry) =>
    entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : [join(folder, entry.name)],
  );
  return (await Promise.all(nested)).flat().sort();
}

async function sourceHash(): Promise<string> {
  const sources = await Promise.all([APP, join(ROOT, 'packages/core/src')].map(sourceFiles));
  const hash = createHash('sha256');
  for (const path of [...sources.flat(), join(ROOT, 'package-lock.json')]) {
    hash.update(relative(ROOT, path)).update(await readFile(path));
  }
  return hash.digest('hex');
}

/** Builds the web app, unless the last build was made from the same sources. */
export async function ensureWebBuild(): Promise<void> {
  const hash = await sourceHash();
  if ((await readFile(STAMP, 'utf8').catch(() => '')) === hash) return;
  console.error('Building the web app…');
  await execa('expo', ['export', '--platform', 'web'], {
    cwd: APP,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
  await writeFile(STAMP, hash);
}
