import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { runFfmpeg } from '../src/video/ffmpeg.ts';

export const H264 = ['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '20', '-pix_fmt', 'yuv420p'];

/** A folder for one test file's clips, removed when its tests end. */
export function clipFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'engine-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const pathOf = (name: string) => join(folder, name);
  return {
    pathOf,
    /** Runs ffmpeg with the named file as its output. */
    async make(name: string, ...args: string[]): Promise<string> {
      await runFfmpeg([...args, pathOf(name)]);
      return pathOf(name);
    },
  };
}
