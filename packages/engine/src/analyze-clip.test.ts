import { copyFileSync, writeFileSync } from 'node:fs';
import { scoredShotSchema } from '@shot-analysis/core';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { clipFolder, H264 } from '../test-support/clip-files.ts';
import { drawnClip, type DrawnOptions } from '../test-support/drawn-shooter/index.ts';
import { analyzeClip } from './analyze-clip.ts';

const { make, pathOf } = clipFolder();
const SMALL = { width: 640, height: 480, distance: 3.4 };
const smallClip = (scene: DrawnOptions['scene'] = {}) => drawnClip({ camera: SMALL, scene });

describe('analyzeClip', () => {
  it('gives the same bytes the same result, and reports progress that never goes back', async () => {
    copyFileSync(await smallClip(), pathOf('another name é.MOV'));
    const shares: number[] = [];
    const first = await analyzeClip(await smallClip(), { age: 11, onProgress: (share) => shares.push(share) });

    expect(scoredShotSchema.parse(first).bands).toBe('youth');
    expect(await analyzeClip(pathOf('another name é.MOV'), { age: 11 })).toEqual(first);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  it('stands up a clip that was filmed sideways with no tag', async () => {
    const sideways = await make('sideways.mp4', '-i', await smallClip(), '-vf', 'transpose=cclock', ...H264);
    const shot = scoredShotSchema.parse(await analyzeClip(sideways));
    expect(shot.overallScore).toBeGreaterThanOrEqual(90);
    expect(shot.replay).toMatchObject({ width: 480, height: 640 });
  });

  it('scores the whole one of two shots by one player, and says so', async () => {
    const inputs = ['-ss', '1.2', '-i', await smallClip(), '-i', await smallClip()];
    const shot = scoredShotSchema.parse(
      await analyzeClip(await make('twice.mp4', ...inputs, '-lavfi', 'concat', ...H264)),
    );
    expect(shot.releaseSec).toBeCloseTo(1.8 + 1.51, 1);
    expect(shot.remarks).toEqual([expect.stringContaining('more than one shot')]);
  });

  it('notices a second shot in which the guide hand drops', async () => {
    const inputs = ['-i', await smallClip(), '-i', await drawnClip({ camera: SMALL, form: { guideHand: 'drops' } })];
    const outcome = await analyzeClip(await make('dropped.mp4', ...inputs, '-lavfi', 'concat', ...H264));
    expect(outcome).toMatchObject({ remarks: [expect.stringContaining('more than one shot')] });
  });

  it.each([
    ['two shooters', 'multiple_shooters', 'only you shooting', { company: 'second_shooter' }],
    ['dribbling', 'no_release', 'never went up', { action: 'stand', dribbles: 1, durationSec: 1.5 }],
    ['a mimed shot', 'no_release', 'no ball', { action: 'mime' }],
    ['a clip that stops early', 'no_release', 'until the ball is gone', { durationSec: 1.4 }],
  ] as const)('sends back %s', async (_, errorCode, words, scene) => {
    const outcome = await analyzeClip(await smallClip(scene));
    expect(outcome).toEqual({ status: 'failed', errorCode, message: expect.stringContaining(words) });
  });

  it.each([
    ['under half a second', 's=64x64:d=0.3'],
    ['over 60 seconds', 's=64x64:r=2:d=62'],
    ['larger than 4K', 's=4200x64:r=2:d=1'],
  ])('refuses a clip %s', async (words, source) => {
    const outcome = await analyzeClip(await make('limit.mp4', '-f', 'lavfi', '-i', `color=${source}`, ...H264));
    expect(outcome).toMatchObject({ errorCode: 'unreadable_video', message: expect.stringContaining(words) });
  });

  it('names a file that is no video', async () => {
    writeFileSync(pathOf('text.mp4'), 'not a video\n');
    expect(await analyzeClip(pathOf('text.mp4'))).toMatchObject({ errorCode: 'unreadable_video' });
  });

  it('stops on abort and leaves no ffmpeg behind', async () => {
    const abort = new AbortController();
    const onProgress = () => abort.abort(new Error('Called off'));
    await expect(analyzeClip(await smallClip(), { signal: abort.signal, onProgress })).rejects.toThrow('Called off');

    const { stdout } = await execa('ps', ['-A', '-o', 'ppid=,comm=']);
    expect(stdout).not.toMatch(new RegExp(`^\\s*${process.pid} .*ffmpeg`, 'm'));
  });
});
