import type { Hand, View } from '@shot-analysis/core';
import type { Point, Point3, ShotObservation } from '../observation.ts';
import { findRoll } from './camera-roll.ts';
import { findDirection, findYaw, nearSide, viewAt } from './camera-view.ts';
import { between, mix, ramp, toRadians } from './geometry.ts';
import { mapParts, otherSide, type Part } from './parts.ts';
import { findShootingHand } from './shooting-hand.ts';
import type { Signal } from './signal.ts';
import { buildSkeleton, type Skeleton, type Track } from './skeleton.ts';

/** Beyond this, undoing the foreshortening would only enlarge noise. */
const LARGEST_UNDONE_YAW = 50;

/** A joint in the shooter's own terms: statures, with y up. */
export interface Joint {
  /** As it would look from the true side, with x towards the basket. */
  at(t: number): Point;
  /** As it looks in the picture, with x towards the shooting side. It is that sideways only from front or rear. */
  across(t: number): Point;
  world(t: number): Point3;
  visibility: Signal;
  inPicture: Signal;
}

export type Limbs = Record<Part, Joint>;

/** The player as a coach talks about them, whichever hand they use and whichever way they face. */
export interface Shooter {
  skeleton: Skeleton;
  hand: Hand;
  direction: 1 | -1;
  /** Whether the camera is on the shooting side. */
  isShootingSideNear: boolean;
  /** Degrees off the true side: +90 is in front of the shooter, -90 behind. */
  yaw: number;
  view: View;

  /** How far ahead a point seems, in `Joint.at`, for each stature that it lies out to the shooting side. */
  skew: number;
  shooting: Limbs;
  guide: Limbs;
  /** Midway between the two sides. */
  middle: Limbs;
  /** The arm that shows where the ball is carried: the shooting arm, or the guide arm while that hides it. */
  carrying: Limbs;
  nose: Joint;
  /** Puts any pixel of the still scene in the terms of `Joint.at`. */
  place(pixel: Point): Point;
}

function blend(a: Joint, b: Joint, share: Signal): Joint {
  return {
    at: (t) => between(a.at(t), b.at(t), share(t)),
    across: (t) => between(a.across(t), b.across(t), share(t)),
    world: (t) => ({ ...between(a.world(t), b.world(t), share(t)), z: mix(a.world(t).z, b.world(t).z, share(t)) }),
    visibility: (t) => Math.max(a.visibility(t), b.visibility(t)),
    inPicture(t) {
      const [byA, byB] = [(1 - share(t)) * a.visibility(t) ** 3, share(t) * b.visibility(t) ** 3];
      return mix(a.inPicture(t), b.inPicture(t), byB / (byA + byB + 1e-9));
    },
  };
}

export function describeShooter(observation: ShotObservation, statedHand?: Hand): Shooter {
  const skeleton = buildSkeleton(observation);
  const direction = findDirection(skeleton, observation.ball.launch);
  const hand = findShootingHand(skeleton, observation.ball, direction, statedHand);
  const isShootingSideNear = hand === nearSide(direction);
  const yaw = findYaw(skeleton, isShootingSideNear, observation.ball.launch);

  // A small yaw is as likely to be the player's own turn as the camera's, so it is left alone.
  const undone = Math.min(Math.abs(yaw), LARGEST_UNDONE_YAW) * ramp(Math.abs(yaw), 15, 40);
  const forward = direction / Math.cos(toRadians(undone));
  const outward = (hand === 'left') === yaw > 0 ? 1 : -1;
  const roll = findRoll(skeleton, direction);
  const [sin, cos] = [Math.sin(toRadians(roll)), Math.cos(toRadians(roll))];
  const scaled = ({ x, y }: Point, xScale: number) => ({
    x: ((x * cos + y * sin) * xScale) / skeleton.stature,
    y: (x * sin - y * cos) / skeleton.stature,
  });
  const joint = ({ pixel, ...rest }: Track): Joint => ({
    ...rest,
    at: (t) => scaled(pixel(t), forward),
    across: (t) => scaled(pixel(t), outward),
  });
  const shooting = mapParts((part) => joint(skeleton[hand][part]));
  const guide = mapParts((part) => joint(skeleton[otherSide(hand)][part]));

  const isCovered: Signal = (t) => (isShootingSideNear ? 0 : ramp(shooting.wrist.visibility(t), 0.7, 0.4));

  return {
    skeleton,
    hand,
    direction,
    isShootingSideNear,
    yaw,
    view: viewAt(yaw),
    skew: outward * forward * Math.abs(Math.sin(toRadians(yaw))),
    shooting,
    guide,
    middle: mapParts((part) => blend(shooting[part], guide[part], () => 0.5)),
    carrying: mapParts((part) => blend(shooting[part], guide[part], isCovered)),
    nose: joint(skeleton.nose),
    place: (pixel) => scaled(pixel, forward),
  };
}
