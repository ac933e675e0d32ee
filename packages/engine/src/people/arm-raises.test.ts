import { describe, expect, it } from 'vitest';
import { drawShot, type DrawnOptions } from '../../test-support/drawn-shooter/index.ts';
import { areTwoPeople, findArmRaises } from './arm-raises.ts';
import { likeliestShots, raisesByOthers } from './choose-raises.ts';
import { scalePose, turnPose } from './move-pose.ts';
import type { Track } from './people-tracker.ts';
import { showsShootingMotion } from './shooting-motion.ts';
import { withoutTurnedPhantoms } from './way-up.ts';

const PICTURE = { width: 1280, height: 720 };

function trueTrack(options: DrawnOptions = {}, everyNth = 8): Track {
  const { frames, staturePx } = drawShot(options).truth;
  return frames
    .filter((_, index) => index % everyNth === 0)
    .map((frame) => ({
      ...frame,
      presence: 1,
      clarity: 1,
      crop: { ...frame.landmarks[24]!, side: staturePx, turn: 0 },
    }));
}

describe('findArmRaises', () => {
  it.each(['adult', 'child'] as const)('finds one raise near the release: %s', (age) => {
    const raises = findArmRaises(trueTrack({ build: { age } }), PICTURE);
    expect(raises).toMatchObject([{ quarterTurns: 0, slowness: 1 }]);
    expect(Math.abs(raises[0]!.topSec - 1.51)).toBeLessThan(0.3);
  });

  it('finds none in dribbling', () => {
    expect(findArmRaises(trueTrack({ scene: { action: 'stand', dribbles: 2 } }), PICTURE)).toEqual([]);
  });

  it('puts a shot before a one-armed raise, and tells a lift from a hand that is already up', () => {
    const track = trueTrack();
    const handOnHip = track.map((pose) => ({ ...pose, landmarks: pose.landmarks.with(15, pose.landmarks[23]!) }));
    const alreadyUp = track.filter(({ sec }) => sec >= 1.51);
    const [shot, wave, hold] = [track, handOnHip, alreadyUp].map((poses) => findArmRaises(poses, PICTURE)[0]!);
    expect(wave.promise).toBeLessThan(shot.promise / 2);
    expect([shot, wave, hold].map(({ isLifted }) => isLifted)).toEqual([true, true, false]);
  });

  it('notices slow motion', () => {
    const slowed = trueTrack({ camera: { timeScale: 1 / 8 }, scene: { durationSec: 12, releaseSec: 8 } });
    expect(findArmRaises(slowed, PICTURE)[0]!.slowness).toBeGreaterThan(2);
  });

  it.each([1, 2, 3] as const)('undoes %i quarter turns', (turns) => {
    const track = trueTrack();
    const turnedPicture = turns === 2 ? PICTURE : { width: PICTURE.height, height: PICTURE.width };
    const [raise] = findArmRaises(
      track.map((pose) => turnPose(pose, PICTURE, turns)),
      turnedPicture,
    );
    expect(raise!.quarterTurns).toBe(4 - turns);
    expect(raise!.upright[0]!.landmarks[0]!.x).toBeCloseTo(track[0]!.landmarks[0]!.x);
  });
});

it('takes a track that was lost and found, or tracked twice, for one person', () => {
  const track = trueTrack();
  expect(areTwoPeople(track.slice(0, 5), track.slice(6))).toBe(false);
  const movedBy = (x: number) => track.map((pose) => scalePose(pose, 1, { x, y: 0 }));
  expect(areTwoPeople(track, movedBy(5))).toBe(false);
  expect(areTwoPeople(track, movedBy(50))).toBe(true);
});

it('drops a turned figure only beside a clearer upright one', () => {
  const figure = (quarterTurns: 0 | 1 | 2, clarity: number) =>
    trueTrack().map((pose) => ({ ...turnPose(pose, PICTURE, quarterTurns), clarity }));
  const [player, phantom, sidewaysPlayer, faint] = [figure(0, 0.8), figure(2, 0.5), figure(1, 0.8), figure(0, 0.5)];
  expect(withoutTurnedPhantoms([phantom, player, faint])).toEqual([player, faint]);
  expect(withoutTurnedPhantoms([sidewaysPlayer, faint])).toEqual([sidewaysPlayer, faint]);
  expect(withoutTurnedPhantoms([sidewaysPlayer])).toEqual([sidewaysPlayer]);
});

it('checks a second player however many clearer raises the shooter has', () => {
  const near = trueTrack();
  const farther = near.map((pose) => scalePose(pose, 0.7, { x: 0, y: 0 }));
  const [shot, rival] = [near, farther].map((track) => findArmRaises(track, PICTURE)[0]!);
  const raises = [rival, ...Array.from({ length: 20 }, () => shot)];
  expect(likeliestShots(raises)).not.toContain(rival);
  expect(raisesByOthers(raises, shot)).toEqual([rival]);
});

it('tells a shooting motion from a catch, which is the same motion backwards', () => {
  const shot = trueTrack({ scene: { durationSec: 2 } }, 1);
  expect(showsShootingMotion(shot, 1)).toBe(true);
  expect(showsShootingMotion(shot.map((pose) => ({ ...pose, sec: -pose.sec })).reverse(), 1)).toBe(false);
});
