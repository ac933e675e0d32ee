import type { Hand } from '@shot-analysis/core';
import type { BallSighting, BallTrack, Point } from '../observation.ts';
import { wristFlexion } from './angles.ts';
import { findChestYaw, nearSide } from './camera-view.ts';
import { clamp, distance, minus, mix, ramp, toRadians } from './geometry.ts';
import { otherSide } from './parts.ts';
import { mean, meanOver, type Span } from './signal.ts';
import type { Skeleton, Track } from './skeleton.ts';

const LIFT: Span = [-0.28, -0.08];
const LEAVING: Span = [-0.12, 0.03];
const LAST_PUSH: Span = [-0.05, -0.02];
const FINISH: Span = [0.05, 0.28];

/* Each sign is weighed in statures of wrist height. */
const PER_STATURE_FORWARD = 0.4;
const PER_DEGREE_FLEXED = 0.003;
const PER_DEGREE_TURNED = 0.003;
/** Both hands are above the camera, so the nearer one looks this much higher. */
const NEARER_LOOKS_HIGHER = 0.025;
/** The shooting shoulder leads, so a camera that sees more of the chest than this is likely on the guide side. */
const USUAL_CHEST_YAW = 14;
/** A wrist that carries the ball is farther below its centre than this, and one that steadies its side is nearer. */
const UNDER_THE_BALL = 0.04;
/** A shooting arm grows longer by more than this after the ball has left, while a guide arm has already stopped. */
const LATE_REACH = 0.015;
/** The most that either of those two signs counts, since a lost wrist can make them as large as it likes. */
const ONE_SIGN = 0.03;
/** A smaller lead is within the error of these signs, and the player's own word decides. */
const TIE = 0.06;
/** With no word from them, a dead heat goes to the near hand, since that is how we tell players to film. */
const AS_ADVISED = 0.01;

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

/** Pixels from a wrist to the ball's centre, for each sighting within the span. */
function ballFromWrist(skeleton: Skeleton, sightings: BallSighting[], side: Hand, [from, to]: Span): Point[] {
  return sightings.flatMap((ball) => {
    const t = skeleton.clock.fromFile(ball.sec);
    return t > from && t < to ? [minus(minus(ball, skeleton.cameraShift(t)), skeleton[side].wrist.pixel(t))] : [];
  });
}

/** From the front, the shooting hand is under the ball as it leaves, and the guide hand beside it. */
function asideOfBall(skeleton: Skeleton, { held, flight }: BallTrack, side: Hand): number {
  const gaps = ballFromWrist(skeleton, [...held, ...flight], side, LEAVING).map(({ x }) => Math.abs(x));
  return gaps.length > 0 ? mean(gaps) / skeleton.stature : 0;
}

/** From the side only the near arm is sure to be seen, so these signs ask nothing of the other. */
function nearArmShoots(skeleton: Skeleton, { held }: BallTrack, side: Hand): number {
  const { shoulder, wrist } = skeleton[side];
  const drops = ballFromWrist(skeleton, held, side, LIFT).map(({ y }) => -y / skeleton.stature);
  const carries = drops.length > 0 ? mean(drops) - UNDER_THE_BALL : 0;
  const length = (t: number) => distance(shoulder.pixel(t), wrist.pixel(t)) / skeleton.stature;
  const reaches = meanOver(length, FINISH) - meanOver(length, LAST_PUSH) - LATE_REACH;
  return clamp(carries, -ONE_SIGN, ONE_SIGN) + clamp(reaches, -ONE_SIGN, ONE_SIGN);
}

/** The shooting hand goes on up and out after the ball and tips forward, while the guide hand stays behind, upright. */
export function findShootingHand(skeleton: Skeleton, ball: BallTrack, direction: 1 | -1, stated?: Hand): Hand {
  const side = nearSide(direction);
  const [near, far] = [finishOf(skeleton, side, direction), finishOf(skeleton, otherSide(side), direction)];
  const chestYaw = findChestYaw(skeleton);
  const sideOn = Math.cos(toRadians(chestYaw));

  const reach = near.up - far.up + sideOn ** 2 * PER_STATURE_FORWARD * (near.forward - far.forward);
  const byChest = PER_DEGREE_TURNED * clamp(USUAL_CHEST_YAW - chestYaw, -15, 15);
  const byBothHands = PER_DEGREE_FLEXED * (near.flexed - far.flexed) - NEARER_LOOKS_HIGHER + byChest / 2;
  const byNearHand = PER_DEGREE_FLEXED * near.flexed + byChest;
  const fromFront = asideOfBall(skeleton, ball, otherSide(side)) - asideOfBall(skeleton, ball, side);
  const nearLead =
    reach +
    mix(fromFront, nearArmShoots(skeleton, ball, side), sideOn ** 2) +
    sideOn * mix(byNearHand, byBothHands, ramp(far.visibility, 0.4, 0.75));

  if (stated && Math.abs(nearLead) < TIE) return stated;
  return nearLead >= -AS_ADVISED ? side : otherSide(side);
}
