import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { probeVideo, runFfmpeg } from '@shot-analysis/engine';
import { afterAll, expect, it } from 'vitest';
import { SAMPLE_CLIP } from '../../test/analyses.ts';
import { describeClip, withRotationTag } from '../../test/clips.ts';
import { writePlaybackCopy } from './playback.ts';

const folder = await mkdtemp(join(tmpdir(), 'shot-analysis-playback-'));
afterAll(() => rm(folder, { recursive: true }));

async function playbackCopyOf(source: string) {
  const target = join(folder, 'copy.mp4');
  await writePlaybackCopy(source, await probeVideo(source), target, {});
  return target;
}
const pixelsOf = async (path: string) => (await runFfmpeg(['-i', path, '-t', '1', '-f', 'md5', '-'])).stdout;

it('copies upright H.264 without touching a pixel', async () => {
  expect(await pixelsOf(await playbackCopyOf(SAMPLE_CLIP))).toBe(await pixelsOf(SAMPLE_CLIP));
});

it("turns a phone's rotated HDR HEVC into upright SDR H.264", async () => {
  const [flat, tagged] = [join(folder, 'flat.mp4'), join(folder, 'tagged.mov')];
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', 'testsrc2=size=320x180:duration=0.5', '-pix_fmt', 'yuv420p10le'],
    ...['-c:v', 'libx265', '-preset', 'ultrafast', '-x265-params', 'log-level=none'],
    ...['-vf', 'setparams=color_trc=arib-std-b67:color_primaries=bt2020:colorspace=bt2020nc', flat],
  ]);
  await writeFile(tagged, withRotationTag(await readFile(flat)));
  expect(await probeVideo(tagged)).toMatchObject({ rotation: 90, isHdr: true });

  const [stream] = (await describeClip(await readFile(await playbackCopyOf(tagged)))).streams;
  expect(stream).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p', width: 180, height: 320 });
  expect(stream.color_transfer).toBe('bt709');
  expect(stream.side_data_list).toBeUndefined();
});
