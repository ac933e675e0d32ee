import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from './clock.ts';
import type { Config } from './config.ts';

// Inside the data folder, because a shared temporary folder is no place for children's videos.
async function scratchRoot({ dataDir }: Config): Promise<string> {
  const root = join(dataDir, 'scratch');
  await mkdir(root, { recursive: true, mode: 0o700 });
  return root;
}

/** Lends `work` a private folder, and removes it afterwards. */
export async function withScratchFolder<Result>(config: Config, work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(join(await scratchRoot(config), 'work-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Removes what killed processes left behind. No upload or analysis runs as long as an hour. */
export async function removeStaleScratch(config: Config, olderThanMs = HOUR): Promise<void> {
  const root = await scratchRoot(config);
  for (const name of await readdir(root)) {
    const folder = join(root, name);
    const info = await stat(folder).catch(() => null);
    if (info && Date.now() - info.mtimeMs > olderThanMs) await rm(folder, { recursive: true, force: true });
  }
}
