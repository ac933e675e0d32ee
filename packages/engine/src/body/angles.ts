import type { Point } from '../observation.ts';
import { between, jointAngle, minus, mix, ramp, turn } from './geometry.ts';
import type { Limbs, Shooter } from './shooter.ts';
import type { Signal } from './signal.ts';

export const elbowAngle =
  ({ shoulder, elbow, wrist }: Limbs): Signal =>
  (t) =>
    jointAngle(shoulder.at(t), elbow.at(t), wrist.at(t));

/** Degrees from the line of the forearm to the hand: negative cocked back, positive flexed forward. */
export const wristFlexion = (elbow: Point, wrist: Point, index: Point, pinky: Point): number =>
  turn(minus(between(index, pinky), wrist), minus(wrist, elbow));

/** From the side the far leg is half hidden and reads too straight, so it counts only as the camera moves round. */
function overLegs(
  { shooting, guide, isShootingSideNear, yaw }: Shooter,
  read: (leg: Limbs, t: number) => number,
): Signal {
  const [near, far] = isShootingSideNear ? [shooting, guide] : [guide, shooting];
  const farShare = mix(0.15, 0.5, ramp(Math.abs(yaw), 15, 50));
  return (t) => mix(read(near, t), read(far, t), farShare);
}

/** The shin is taken nearly to the heel, since the model puts the ankle high and forward, which hides some of the bend. */
export const kneeAngle = (shooter: Shooter): Signal =>
  overLegs(shooter, ({ hip, knee, ankle, heel }, t) =>
    jointAngle(hip.at(t), knee.at(t), between(ankle.at(t), heel.at(t), 0.8)),
  );

export const hipAngle = (shooter: Shooter): Signal =>
  overLegs(shooter, ({ shoulder, hip, knee }, t) => jointAngle(shoulder.at(t), hip.at(t), knee.at(t)));
