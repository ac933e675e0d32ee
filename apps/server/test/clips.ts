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

/** A small MP4 of one chunk, changed to claim 80 million frames and the longest time that its header can hold. */
export function withEndlessIndex(mp4: Buffer): Buffer {
  const changed = Buffer.from(mp4);
  const set = (box: string, offset: number, value: number) =>
    changed.writeUInt32BE(value, mp4.indexOf(box) + 4 + offset);
  const [frames, longest] = [80_000_000, 0xfffffff0];
  // One size for every frame, so that the count needs no table behind it.
  set('stsz', 4, 20);
  set('stsz', 8, frames);
  set('stts', 8, frames);
  set('stsc', 12, frames);
  set('mvhd', 16, longest);
  set('mdhd', 16, longest);
  set('elst', 8, longest);
  return changed;
}

/** An MP4 or MOV that players turn a quarter clockwise. Each ffmpeg release has another option for this. */
export function withRotationTag(clip: Buffer): Buffer {
  const tagged = Buffer.from(clip);
  const matrix = tagged.lastIndexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => tagged.writeInt32BE(value, matrix + 4 * index));
  return tagged;
}

/** A silent clip that shows the same picture as `clip`, but is stored on its side as a phone stores it. */
export function storedOnItsSide(clip: Buffer, encoding: string[] = []): Promise<Buffer> {
  return inTempFolder(async (folder) => {
    const path = join(folder, 'clip');
    await writeFile(path, clip);
    const turned = ['-an', '-vf', 'transpose=cclock', '-preset', 'veryfast', ...encoding];
    return withRotationTag(await makeClip('mp4', ['-i', path, ...turned]));
  });
}
