import { mkdir, readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { clipFolder, H264 } from '../../test-support/clip-files.ts';
import { brightnessOf } from './brightness.ts';
import type { Frame } from './frame.ts';
import { probeVideo } from './probe-video.ts';
import { readFrames, type FrameRequest } from './read-frames.ts';
import { withoutRepeats } from './repeated-frames.ts';

const { make, pathOf } = clipFolder();
const source = (graph: string) => ['-f', 'lavfi', '-i', graph];
const PATTERN = source('testsrc2=s=160x90:r=30:d=2');

async function framesOf(path: string, request: Partial<FrameRequest> = {}) {
  const info = await probeVideo(path);
  const frames: Frame[] = [];
  for await (const frame of readFrames({ path, info }, { size: info, minGapSec: 0, ...request })) frames.push(frame);
  return frames;
}

const frameNumbers = (frames: Frame[]) => frames.map(({ sec }) => Math.round(sec * 30));

describe('readFrames', () => {
  it('gives each frame of an uneven clip its own time, also after seeking', async () => {
    const path = await make('uneven.mp4', ...PATTERN, '-vf', "select='mod(n+1,3)'", '-fps_mode', 'vfr', ...H264);
    expect(frameNumbers(await framesOf(path)).slice(0, 6)).toEqual([0, 1, 3, 4, 6, 7]);
    expect(frameNumbers(await framesOf(path, { span: { fromSec: 0.99, toSec: 1.15 } }))).toEqual([30, 31, 33, 34]);
  });

  it('counts from zero when the file does not', async () => {
    const path = await make('late.mkv', ...PATTERN, ...H264, '-output_ts_offset', '100');
    expect((await framesOf(path))[0]!.sec).toBe(0);
    expect(frameNumbers(await framesOf(path, { span: { fromSec: 0.99, toSec: 1.05 } }))).toEqual([30, 31]);
  });

  it('loses no frame to a slow reader, and can be left early', async () => {
    const path = await make('slowly-read.mp4', ...PATTERN, ...H264);
    const clip = { path, info: await probeVideo(path) };
    const slowly: Frame[] = [];
    for await (const frame of readFrames(clip, { size: clip.info, minGapSec: 0 })) {
      if (slowly.push(frame) === 40) break;
      await setTimeout(5);
    }
    const pixels = (frames: Frame[]) => Buffer.concat(frames.map(({ rgb }) => rgb));
    expect(pixels(slowly).equals(pixels((await framesOf(path)).slice(0, 40)))).toBe(true);
  });

  it('works when the temporary folder has a long path, and leaves nothing in it', async () => {
    const path = await make('any.mp4', ...PATTERN, ...H264);
    const folder = pathOf('long'.repeat(30));
    await mkdir(folder);
    vi.stubEnv('TMPDIR', folder);
    onTestFinished(() => void vi.unstubAllEnvs());
    const reads = await Promise.all([framesOf(path), framesOf(path)]);
    expect(reads.map((frames) => frames.length)).toEqual([60, 60]);
    expect(await readdir(folder)).toEqual([]);
  });

  it('thins, turns and cuts', async () => {
    const path = await make(
      'corner.mp4',
      ...source('color=black:s=160x90:r=30:d=1,drawbox=0:0:40:40:white:fill'),
      ...H264,
    );
    const frames = await framesOf(path, {
      minGapSec: 0.32,
      quarterTurns: 1,
      cut: { x: 60, y: 0, width: 30, height: 30 },
    });
    expect(frameNumbers(frames)).toEqual([0, 10, 20]);
    expect(brightnessOf(frames[0]!)).toBeGreaterThan(0.95);
  });

  it.each(['arib-std-b67', 'smpte2084'])('brings %s HDR back to the tones it was made from', async (transfer) => {
    const grey = source('color=0x707070:s=64x64:r=30:d=0.2');
    const toHdr = `zscale=tin=bt709:pin=bt709:min=bt709:t=${transfer}:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le`;
    const tags = ['-color_trc', transfer, '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'];
    const path = await make(`${transfer}.mp4`, ...grey, '-vf', toHdr, '-c:v', 'libx264', ...tags);
    expect((await probeVideo(path)).isHdr).toBe(true);
    expect(brightnessOf((await framesOf(path))[0]!)).toBeCloseTo(0x70 / 255, 1);
  });
});

describe('withoutRepeats', () => {
  const whole = { x: 0, y: 0, width: 160, height: 90 };
  const distinctIn = async (path: string) => Readable.from(withoutRepeats(await framesOf(path), whole)).toArray();

  it('finds 24 fps carried in 30', async () => {
    const path = await make('24-in-30.mp4', ...source('testsrc2=s=160x90:r=24:d=2'), '-vf', 'fps=30', ...H264);
    expect((await distinctIn(path)).length).toBeCloseTo(48, -0.5);
  });

  it('keeps every frame of true 30 fps', async () => {
    expect(await distinctIn(await make('true-30.mp4', ...PATTERN, ...H264))).toHaveLength(60);
  });
});
