import type { Criterion } from '@shot-analysis/core';
import { arc } from './arc.ts';
import { balance } from './balance.ts';
import { elbowPosition } from './elbow-position.ts';
import { eyesOnTarget } from './eyes-on-target.ts';
import { followThrough } from './follow-through.ts';
import { footAlignment } from './foot-alignment.ts';
import { guideHand } from './guide-hand.ts';
import { hipAlignment } from './hip-alignment.ts';
import { kneeBend } from './knee-bend.ts';
import { landing } from './landing.ts';
import { oneMotionRhythm } from './one-motion-rhythm.ts';
import { releaseHeight } from './release-height.ts';
import { releaseTiming } from './release-timing.ts';
import type { Rule } from './rule.ts';
import { setPoint } from './set-point.ts';
import { shotPocket } from './shot-pocket.ts';
import { shouldersSquare } from './shoulders-square.ts';
import { stanceWidth } from './stance-width.ts';
import { wristSnap } from './wrist-snap.ts';

/** Stored with each result. Raise it when a measure or a band changes, since scores across versions do not compare. */
export const RUBRIC_VERSION = '2';

export const RUBRIC: Record<Criterion, Rule> = {
  stance_width: stanceWidth,
  foot_alignment: footAlignment,
  knee_bend: kneeBend,
  balance,
  hip_alignment: hipAlignment,
  shot_pocket: shotPocket,
  set_point: setPoint,
  elbow_position: elbowPosition,
  guide_hand: guideHand,
  shoulders_square: shouldersSquare,
  eyes_on_target: eyesOnTarget,
  one_motion_rhythm: oneMotionRhythm,
  release_height: releaseHeight,
  release_timing: releaseTiming,
  wrist_snap: wristSnap,
  follow_through: followThrough,
  arc,
  landing,
};
