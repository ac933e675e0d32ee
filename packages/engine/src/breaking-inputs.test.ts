import type { ScoredShot } from '@shot-analysis/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { clipFolder, H264 } from '../test-support/clip-files.ts';
import { BALLS, drawnClip, drawShot, SKINS, type DrawnOptions } from '../test-support/drawn-shooter/index.ts';
import { analyzeClip } from './analyze-clip.ts';

const { make } = clipFolder();
const RELEASE_SEC = 1.51;
const FRAME_SEC = 1 / 30;

async function scored(clip: string | Promise<string>): Promise<ScoredShot> {
  const outcome = await analyzeClip(await clip);
  if (outcome.status !== 'done') throw new Error(`${outcome.errorCode}: ${outcome.message}`);
  return outcome;
}

const row = (shot: ScoredShot, criterion: string) => shot.criteria.find((entry) => entry.criterion === criterion)!;
const valueOf = (shot: ScoredShot, criterion: string) => row(shot, criterion).evidence!.value;
const expectNear = (value: number, truth: number, within: number) =>
  expect(Math.abs(value - truth), `${value} against ${truth}`).toBeLessThanOrEqual(within);

/** The mean distance, in statures, between the replay's joints and the true ones. */
function jointError(shot: ScoredShot, options: DrawnOptions, joints: Record<number, number>) {
  const { truth } = drawShot(options);
  const errors = shot.replay.skeleton.flatMap(({ sec, joints: seen }) => {
    const { landmarks } = truth.frames.find((frame) => frame.sec > sec - 0.002)!;
    return Object.entries(joints).map(([joint, landmark]) => {
      const [x, y] = seen[Number(joint)] ?? [Infinity, Infinity];
      return Math.hypot(
        x! * shot.replay.width - landmarks[landmark]!.x,
        y! * shot.replay.height - landmarks[landmark]!.y,
      );
    });
  });
  return errors.reduce((sum, error) => sum + error, 0) / errors.length / truth.staturePx;
}
const RIGHT_LEG = { 8: 24, 10: 26, 12: 28 };
/** In statures. The model and the drawing disagree a little about where in a limb its joint lies. */
const HALF_A_THIGH_WIDE = 0.04;

describe('inputs that break other shot analysers', () => {
  let plain: string;
  let reference: ScoredShot;
  const expectTextbook = (shot: ScoredShot, releaseSec = RELEASE_SEC, within = 2 * FRAME_SEC) => {
    expectNear(shot.releaseSec, releaseSec, within);
    expect(shot.overallScore).toBeGreaterThanOrEqual(90);
  };

  beforeAll(async () => {
    plain = await drawnClip();
    reference = await scored(plain);
  });

  it('finds a shooter 240 px tall in 1080p', async () => {
    const options = { camera: { width: 1920, height: 1080, distance: 7.3 } };
    expect(drawShot(options).truth.staturePx).toBeLessThanOrEqual(240);
    expectTextbook(await scored(drawnClip(options)));
  });

  it('stays on the shooter beside a bystander', async () => {
    const options = { scene: { company: 'bystander' } } as const;
    const shot = await scored(drawnClip(options));
    expectTextbook(shot);
    expect(jointError(shot, options, RIGHT_LEG)).toBeLessThan(HALF_A_THIGH_WIDE);
  });

  it('times slow motion in real seconds', async () => {
    const camera = { timeScale: 0.25, width: 640, height: 480, distance: 3.6 };
    const shot = await scored(drawnClip({ camera, scene: { durationSec: 10, releaseSec: 5.5 } }));
    expectTextbook(shot, 5.5, 4 * FRAME_SEC);
    expect(row(shot, 'one_motion_rhythm').score).toBeGreaterThanOrEqual(9);
    expectNear(valueOf(shot, 'release_timing'), valueOf(reference, 'release_timing'), 0.05);
  });

  it('reads a variable frame rate by its time stamps', async () => {
    const thinnedAtFirst = ['-vf', "select='gt(t,1)+not(mod(n,3))'", '-fps_mode', 'vfr'];
    const shot = await scored(make('uneven.mp4', '-i', plain, ...thinnedAtFirst, ...H264));
    expectTextbook(shot, reference.releaseSec, FRAME_SEC);
  });

  it('follows the rotation tag', async () => {
    const stored = await make('stored.mp4', '-i', plain, '-vf', 'transpose=clock', ...H264);
    const shot = await scored(tagged(stored));
    expect(shot.replay).toMatchObject({ width: 1280, height: 720 });
    expectNear(valueOf(shot, 'knee_bend'), valueOf(reference, 'knee_bend'), 4);
  });

  /** ffmpeg 6 replaced the `rotate` tag with an input option. */
  const tagged = (stored: string) =>
    make('tagged.mp4', '-display_rotation', '90', '-i', stored, '-c', 'copy').catch(() =>
      make('tagged.mp4', '-i', stored, '-c', 'copy', '-metadata:s:v:0', 'rotate=90'),
    );

  it('reads the same angles whichever way the player faces', async () => {
    const shot = await scored(make('mirrored.mp4', '-i', plain, '-vf', 'hflip', ...H264));
    expect([reference.hand, shot.hand]).toEqual(['right', 'left']);
    for (const criterion of ['knee_bend', 'arc'])
      expectNear(valueOf(shot, criterion), valueOf(reference, criterion), 4);
    expectNear(shot.overallScore, reference.overallScore, 2);
  });

  it('claims no measurement of a hand that the body hides', () => {
    expect(row(reference, 'guide_hand').confidence).not.toBe('measured');
    expect(row(reference, 'guide_hand').fault).toBeNull();
    expect(reference.topFixes).not.toContain('guide_hand');
  });

  it('keeps the legs in place from the side', () => {
    expect(jointError(reference, {}, RIGHT_LEG)).toBeLessThan(HALF_A_THIGH_WIDE);
    expectNear(valueOf(reference, 'knee_bend'), drawShot().truth.loadKneeDeg, 7);
  });

  it('tracks a dark-skinned player at a distance in poor light', async () => {
    const options = { build: { skin: SKINS.dark }, camera: { distance: 6, light: 0.55 } };
    const shot = await scored(drawnClip(options));
    expectTextbook(shot);
    expect(jointError(shot, options, RIGHT_LEG)).toBeLessThan(HALF_A_THIGH_WIDE);
  });

  it('follows a purple ball that soon leaves a close picture', async () => {
    const options = { build: { ball: BALLS.purple }, camera: { width: 720, height: 1280, distance: 2.9 } };
    const shot = await scored(drawnClip(options));
    expect(shot.replay.ballPath.filter(({ inFlight }) => !inFlight).length).toBeGreaterThan(10);
    expectNear(valueOf(shot, 'arc'), drawShot(options).truth.launchDeg, 4);
  });

  it('tells a player filmed from the waist up to step back', async () => {
    const upperHalf = ['-i', await drawnClip(), '-vf', 'crop=iw/2:ih*0.62:iw/8:0,scale=-2:720', ...H264];
    const outcome = await analyzeClip(await make('waist-up.mp4', ...upperHalf));
    expect(outcome).toEqual({
      status: 'failed',
      errorCode: 'poor_view',
      message: expect.stringContaining('Step back'),
    });
  });

  it.each([
    ['an empty gym', 'five steps away', () => drawnClip({ scene: { action: 'nobody', durationSec: 1 } })],
    [
      'a covered lens',
      'more light',
      () => make('black.mp4', '-f', 'lavfi', '-i', 'color=black:s=320x240:d=1', ...H264),
    ],
    [
      'a picture 2 px high',
      'could not find',
      () => make('sliver.mp4', '-f', 'lavfi', '-i', 'testsrc=s=640x2:d=1', ...H264),
    ],
  ])('asks for a retake of %s', async (_, cure, clip) => {
    const outcome = await analyzeClip(await clip());
    expect(outcome).toEqual({ status: 'failed', errorCode: 'no_person', message: expect.stringContaining(cure) });
  });
});
