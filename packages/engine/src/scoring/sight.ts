import type { Confidence } from '@shot-analysis/core';
import { distance, mix, ramp } from '../body/geometry.ts';
import type { Joint, Shooter } from '../body/shooter.ts';
import { meanOver, type Span } from '../body/signal.ts';
import type { Shot } from '../phases/shot.ts';

/*
 * Sight is how well the camera saw a measure, from 0 to 1. It is a number rather than a label so that a camera moved
 * by one step, or a slightly dimmer picture, cannot make a score jump.
 */

/** The most sight that a proxy can have. */
export const ESTIMATE = 0.5;
const GLIMPSE = 0.15;
const LOWEST_ESTIMATED_SCORE = 5;

export function confidenceAt(sight: number): Confidence {
  if (sight > ESTIMATE) return 'measured';
  return sight > GLIMPSE ? 'estimated' : 'not_seen';
}

/** An estimate never scores below 5. The floor falls away as the sight gets better. */
export const scoreFloorAt = (sight: number): number => LOWEST_ESTIMATED_SCORE * ramp(sight, 0.8, ESTIMATE);

/** Whether all of these joints are in the picture and in plain view. */
export function sightOf(joints: Joint[], span: Span): number {
  return Math.min(
    ...joints.flatMap(({ visibility, inPicture }) => [
      ramp(meanOver(visibility, span), 0.15, 0.65),
      ramp(meanOver(inPicture, span), 0.4, 0.9),
    ]),
  );
}

/** Where one arm covers the other, the model draws both on the near one, whatever the hidden one does. */
export function armsApart({ shooting, guide }: Shooter, span: Span): number {
  const gap = (part: 'elbow' | 'wrist') =>
    meanOver((t) => distance(shooting[part].across(t), guide[part].across(t)), span);
  return ramp(Math.max(gap('elbow'), gap('wrist')), 0.04, 0.1);
}

export function shootingArmSight(shooter: Shooter, span: Span): number {
  const { elbow, wrist } = shooter.shooting;
  return Math.min(sightOf([elbow, wrist], span), shooter.isShootingSideNear ? 1 : armsApart(shooter, span));
}

/** For what happens along the line to the basket. */
export const fromSide = ({ yaw }: Shooter): number => ramp(Math.abs(yaw), 70, 40);

/** For a part off the body's middle line, whose sideways offset passes for a forward one at an angle. */
export const fromTrueSide = ({ yaw }: Shooter): number => ramp(Math.abs(yaw), 52, 22);

/** For what happens across the line to the basket. */
export const fromFront = ({ yaw }: Shooter): number => ramp(Math.abs(yaw), 35, 65);

/** For a sideways offset of a part that is also out in front, which passes for sideways at an angle. */
export const fromTrueFront = ({ yaw }: Shooter): number => ramp(Math.abs(yaw), 25, 85);

/** 0 from straight ahead, and 1 at an angle from which much of what points forward looks sideways. */
export const offFront = ({ yaw }: Shooter): number => ramp(Math.abs(yaw), 80, 55);

/** For anything in seconds. */
export const byTheClock = ({ skeleton }: Shooter): number => (skeleton.clock.isReal ? 1 : 0);

/** For a time told from the hips. If they hardly rise, their lowest and highest moments are anywhere. */
export const byTheLegs = (shot: Shot): number =>
  Math.min(byTheClock(shot), mix(ESTIMATE, 1, ramp(shot.phases.rise, 0.04, 0.06)));
