import type { Hand } from '@shot-analysis/core';
import type { BallTrack } from '../observation.ts';
import { wristFlexion } from './angles.ts';
import { findChestYaw, nearSide } from './camera-view.ts';
import { clamp, mix, ramp, toRadians } from './geometry.ts';
import { otherSide } from './parts.ts';
import { mean, meanOver, type Span } from './signal.ts';
import type { Skeleton, Track } from './skeleton.ts';

const FINISH: Span = [0.05, 0.28];

/* Each sign is weighed in statures of wrist height. */
const PER_STATURE_FORWARD = 0.4;
const PER_DEGREE_FLEXED = 0.003;
const PER_DEGREE_TURNED = 0.003;
/** Both hands are above the camera, so the nearer one looks this much higher. */
const NEARER_LOOKS_HIGHER = 0.025;
/** The shooting shoulder leads, so a camera that sees more of the chest than this is likely on the guide side. */
const USUAL_CHEST_YAW = 14;
/** A smaller lead is one arm covering the other, and the player's own word decides. */
const TIE = 0.04;

function finishOf(skeleton: Skeleton, side: Hand, direction: 1 | -1) {
  const { elbow, wrist, index, pinky } = skeleton[side];
  const at = ({ pixel }: Track, t: number) => ({
    x: (direction * pixel(t).x) / skeleton.stature,
    y: -pixel(t).y / skeleton.stature,
  });
  return {
    up: meanOver((t) => at(wrist, t).y, FINISH),
    forward: meanOver((t) => at(wrist, t).x, FINISH),
    flexed: meanOver((t) => wristFlexion(at(elbow, t), at(wrist, t), at(index, t), at(pinky, t)), FINISH),
    visibility: meanOver(wrist.visibility, FINISH),
  };
}

/** From the front, the shooting hand is under the ball as it leaves, and the guide hand beside it. */
function asideOfBall(skeleton: Skeleton, { held, flight }: BallTrack, side: Hand): number {
  const gaps = [...held, ...flight].flatMap(({ sec, x }) => {
    const t = skeleton.clock.fromFile(sec);
    return t > -0.12 && t < 0.03 ? [Math.abs(x - skeleton.cameraShift(t).x - skeleton[side].wrist.pixel(t).x)] : [];
  });
  return gaps.length > 0 ? mean(gaps) / skeleton.stature : 0;
}

/** The shooting hand goes on up and out after the ball and tips forward, while the guide hand stays behind, upright. */
export function findShootingHand(skeleton: Skeleton, ball: BallTrack, direction: 1 | -1, stated?: Hand): Hand {
  const side = nearSide(direction);
  const [near, far] = [finishOf(skeleton, side, direction), finishOf(skeleton, otherSide(side), direction)];
  const chestYaw = findChestYaw(skeleton);
  const sideOn = Math.cos(toRadians(chestYaw));

  const reach = near.up - far.up + sideOn ** 2 * PER_STATURE_FORWARD * (near.forward - far.forward);
  const byBothHands = PER_DEGREE_FLEXED * (near.flexed - far.flexed) - NEARER_LOOKS_HIGHER;
  const byNearHand = PER_DEGREE_FLEXED * near.flexed + PER_DEGREE_TURNED * clamp(USUAL_CHEST_YAW - chestYaw, -15, 15);
  const underBall =
    (1 - sideOn ** 2) * (asideOfBall(skeleton, ball, otherSide(side)) - asideOfBall(skeleton, ball, side));
  const nearLead = reach + underBall + sideOn * mix(byNearHand, byBothHands, ramp(far.visibility, 0.4, 0.75));

  if (stated && Math.abs(nearLead) < TIE) return stated;
  return nearLead >= 0 ? side : otherSide(side);
}
