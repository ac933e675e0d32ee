import { copyFile, mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Storage } from './storage.ts';

export function diskStorage(root: string): Storage {
  return {
    async put(key, localPath) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await copyFile(localPath, path);
      // The root too, since the file's folder may be new.
      await Promise.all([path, dirname(path), root].map(flush));
    },
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    remove: (key) => rm(join(root, key), { force: true }),
  };
}

async function flush(path: string): Promise<void> {
  const file = await open(path);
  await file.sync().finally(() => file.close());
}
