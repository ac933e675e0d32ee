import type { Hand } from '@shot-analysis/core';
import { describe, expect, it } from 'vitest';
import { rowOf, scored } from '../../eval/known-answers.ts';
import type { DrawnOptions } from '../../test-support/drawn-shooter/index.ts';
import { editLandmarks, indexesOf, landmarksOf } from '../../test-support/edit-landmarks.ts';
import { ARM, otherSide, SIDES } from './parts.ts';

/** As the pose model draws a true side view: the far arm on top of the near one, and doubted. */
function withOneArmSeen(near: Hand, options: DrawnOptions) {
  const clear = landmarksOf(options);
  const [nearArm, farArm] = [indexesOf([near], ARM), indexesOf([otherSide(near)], ARM)];
  return editLandmarks(clear, farArm, (_, t, index) => {
    const { landmarks } = clear.poses.find(({ sec }) => sec >= clear.releaseSec + t - 1e-6)!;
    return { ...landmarks[nearArm[farArm.indexOf(index)]], visibility: 0.3 };
  });
}

describe.each(SIDES)('a %s-hander', (hand) => {
  const build = { hand };

  it.each([
    ['their shooting side', {}],
    ['their guide side', { side: 'guide' }],
    ['45°', { azimuthDeg: 45 }],
    ['the front', { azimuthDeg: 90 }],
  ])('is known from %s, whatever hand the profile names', (_, camera) => {
    expect(scored(landmarksOf({ build, camera }), { hand: otherSide(hand) }).hand).toBe(hand);
  });

  it('is known by a near arm that plainly shoots', () => {
    expect(scored(withOneArmSeen(hand, { build }), { hand: otherSide(hand) }).hand).toBe(hand);
  });

  it('is not judged on the guide arm when that hides the other', () => {
    const shot = scored(withOneArmSeen(otherSide(hand), { build, camera: { side: 'guide' } }), { hand });
    const confidences = [rowOf(shot, 'elbow_position').confidence, rowOf(shot, 'wrist_snap').confidence];
    expect([shot.hand, ...confidences]).toEqual([hand, 'not_seen', 'not_seen']);
  });

  it('is taken at their word when the one arm in view could be either', () => {
    const unclear = withOneArmSeen(hand, { build, form: { wristFinishDeg: -25 } });
    expect(SIDES.map((stated) => scored(unclear, { hand: stated }).hand)).toEqual(SIDES);
  });
});
