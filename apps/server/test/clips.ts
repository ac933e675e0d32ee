import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runFfmpeg } from '@shot-analysis/engine';
import { execa } from 'execa';

async function inTempFolder<Result>(work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(join(tmpdir(), 'shot-analysis-clip-'));
  return work(folder).finally(() => rm(folder, { recursive: true }));
}

/** The bytes that ffmpeg writes for these arguments. */
export function makeClip(extension: string, args: string[]): Promise<Buffer> {
  return inTempFolder(async (folder) => {
    const path = join(folder, `clip.${extension}`);
    await runFfmpeg([...args, path]);
    return readFile(path);
  });
}

export function emptyGym({ seconds = 4, size = '320x180', fps = 15 } = {}): Promise<Buffer> {
  const source = `color=tan:size=${size}:rate=${fps}:duration=${seconds}`;
  return makeClip('mp4', ['-f', 'lavfi', '-i', source, '-preset', 'ultrafast', '-movflags', '+faststart']);
}

/** All that ffprobe can tell of a file. */
export function describeClip(bytes: Uint8Array): Promise<any> {
  return inTempFolder(async (folder) => {
    const path = join(folder, 'clip');
    await writeFile(path, bytes);
    const entries = ['-show_format', '-show_streams', '-show_entries', 'packet=pts_time,stream_index'];
    return JSON.parse((await execa('ffprobe', ['-v', 'error', '-of', 'json', ...entries, path])).stdout);
  });
}
