import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { clipFolder, H264 } from '../../test-support/clip-files.ts';
import { FfmpegRefusal, runFfmpeg } from './ffmpeg.ts';
import { probeVideo } from './probe-video.ts';
import { UnreadableVideoError } from './unreadable-video.ts';

const { make, pathOf } = clipFolder();
const PATTERN = ['-f', 'lavfi', '-i', 'testsrc2=s=320x180:r=30:d=2'];
const VP8 = ['-c:v', 'libvpx', '-deadline', 'realtime', '-cpu-used', '8', '-threads', '1'];
let plain: string;

beforeAll(async () => {
  plain = await make('plain.mp4', ...PATTERN, ...H264, '-movflags', '+faststart');
});

function write(name: string, content: string | Buffer) {
  writeFileSync(pathOf(name), content);
  return pathOf(name);
}

const firstHalf = (path: string) => readFileSync(path).subarray(0, readFileSync(path).length / 2);

describe('probeVideo', () => {
  it('describes a plain clip', async () => {
    const info = await probeVideo(plain);
    expect(info).toMatchObject({ container: 'mp4', codec: 'h264', width: 320, height: 180, rotation: 0, isHdr: false });
    expect(info.fps).toBeCloseTo(30, 2);
    expect(info.durationSec).toBeCloseTo(2, 2);
  });

  it('gives the size as displayed', async () => {
    const wide = await make('wide-pixels.mp4', ...PATTERN, '-vf', 'setsar=2', ...H264);
    expect(await probeVideo(wide)).toMatchObject({ width: 640, height: 180, hasSquarePixels: false });
  });

  it("finds the length of a browser's WebM, which states none", async () => {
    const info = await probeVideo(await make('live.webm', ...PATTERN, ...VP8, '-live', '1'));
    expect(info.container).toBe('webm');
    expect(info.durationSec).toBeCloseTo(2, 1);
  });

  it('leaves out the frames that a trim without re-encoding hides', async () => {
    const trimmed = await make('trimmed.mp4', '-ss', '0.5', '-i', plain, '-c', 'copy');
    expect((await probeVideo(trimmed)).durationSec).toBeCloseTo(1.5, 1);
  });

  it.each(['-i.mp4', 'concat:a|b.mp4', "it's é %03d.MOV"])('reads a file named %s', async (name) => {
    copyFileSync(plain, pathOf(name));
    expect((await probeVideo(pathOf(name))).width).toBe(320);
  });

  it.each([
    ['missing', 'no file', () => pathOf('nothing.mp4')],
    ['empty', 'no bytes', () => write('empty.mp4', '')],
    ['not_video', 'text', () => write('text.mp4', 'not a video\n')],
    ['not_video', 'a folder', () => pathOf('')],
    ['not_video', 'a playlist of another file', () => write('list.mp4', "ffconcat version 1.0\nfile 'plain.mp4'\n")],
    ['not_video', 'another container', () => make('clip.avi', ...PATTERN)],
    ['audio_only', 'sound', () => make('sound.mp4', '-f', 'lavfi', '-i', 'sine=d=1')],
    ['truncated', 'a header', () => write('header.mp4', readFileSync(plain).subarray(0, 600))],
    ['truncated', 'half an MP4', () => write('half.mp4', firstHalf(plain))],
    ['truncated', 'a lost index', async () => write('a.mp4', firstHalf(await make('b.mp4', ...PATTERN, ...H264)))],
    ['truncated', 'half a WebM', async () => write('a.webm', firstHalf(await make('b.webm', ...PATTERN, ...VP8)))],
  ])('says %s for %s', async (reason, _, file) => {
    await expect(probeVideo(await file())).rejects.toMatchObject({ name: 'UnreadableVideoError', reason });
  });

  it('does not blame the file when ffprobe is missing', async ({ onTestFinished }) => {
    vi.stubEnv('PATH', pathOf(''));
    onTestFinished(() => void vi.unstubAllEnvs());
    const error = await probeVideo(plain).catch((thrown) => thrown);
    expect(error).toMatchObject({ code: 'ENOENT' });
    expect(error).not.toBeInstanceOf(UnreadableVideoError);
  });
});

describe('runFfmpeg', () => {
  const endless = ['-re', '-f', 'lavfi', '-i', 'nullsrc=s=16x16', '-f', 'null', '-'];

  it('stops at its time limit, which is not a refusal of the input', async () => {
    const error = await runFfmpeg(endless, { timeoutMs: 200 }).catch((thrown) => thrown);
    expect(error).toMatchObject({ timedOut: true });
    expect(error).not.toBeInstanceOf(FfmpegRefusal);
  });

  it("stops on abort, with the signal's reason", async () => {
    await expect(runFfmpeg(endless, { signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
