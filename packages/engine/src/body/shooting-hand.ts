import type { Hand } from '@shot-analysis/core';
import { wristFlexion } from './angles.ts';
import { findChestYaw, nearSide } from './camera-view.ts';
import { toRadians } from './geometry.ts';
import { otherSide } from './parts.ts';
import { meanOver, type Span } from './signal.ts';
import type { Skeleton, Track } from './skeleton.ts';

const FINISH: Span = [0.05, 0.28];

/* Each sign is weighed in statures of wrist height. */
const PER_STATURE_FORWARD = 0.4;
const PER_DEGREE_FLEXED = 0.004;
/** Both hands are above the camera, so the nearer one looks this much higher. */
const NEARER_LOOKS_HIGHER = 0.025;
/** A smaller lead is one arm covering the other, and the player's own word decides. */
const TIE = 0.04;

/** The shooting hand goes on up and out after the ball and tips forward, while the guide hand stays behind, upright. */
export function findShootingHand(skeleton: Skeleton, direction: 1 | -1, stated: Hand | undefined): Hand {
  const sideOn = Math.cos(toRadians(findChestYaw(skeleton)));
  const finish = (side: Hand) =>
    meanOver((t) => {
      const at = ({ pixel }: Track) => ({
        x: (direction * pixel(t).x) / skeleton.stature,
        y: -pixel(t).y / skeleton.stature,
      });
      const { elbow, wrist, index, pinky } = skeleton[side];
      const flexed = wristFlexion(at(elbow), at(wrist), at(index), at(pinky));
      return at(wrist).y + sideOn ** 2 * PER_STATURE_FORWARD * at(wrist).x + sideOn * PER_DEGREE_FLEXED * flexed;
    }, FINISH);

  const near = nearSide(direction);
  const lead = finish(near) - finish(otherSide(near)) - sideOn * NEARER_LOOKS_HIGHER;
  if (stated && Math.abs(lead) < TIE) return stated;
  return lead >= 0 ? near : otherSide(near);
}
