import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../src/platform/services.ts';

/** The extension of every file in a server's data folder, sorted. */
export async function filesOnDisk({ config }: Services): Promise<string[]> {
  const entries = await readdir(join(config.dataDir), { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name.split('.').at(-1)!)
    .sort();
}
