import { between, jointAngle, minus, turn } from './geometry.ts';
import type { Limbs, Shooter } from './shooter.ts';
import type { Signal } from './signal.ts';

export const elbowAngle =
  ({ shoulder, elbow, wrist }: Limbs): Signal =>
  (t) =>
    jointAngle(shoulder.at(t), elbow.at(t), wrist.at(t));

/** Degrees from the line of the forearm to the hand: negative cocked back, positive flexed forward. */
export const wristAngle =
  ({ elbow, wrist, index, pinky }: Limbs): Signal =>
  (t) =>
    turn(minus(between(index.at(t), pinky.at(t)), wrist.at(t)), minus(wrist.at(t), elbow.at(t)));

/** Both legs, each counted by how well it is seen: steadier than either, and the hidden one hardly matters. */
function bothLegs({ shooting, guide }: Shooter, read: (limbs: Limbs, t: number) => number): Signal {
  return (t) => {
    const weight = ({ knee }: Limbs) => 1e-3 + knee.visibility(t) ** 3;
    return (weight(shooting) * read(shooting, t) + weight(guide) * read(guide, t)) / (weight(shooting) + weight(guide));
  };
}

export const kneeAngle = (shooter: Shooter): Signal =>
  bothLegs(shooter, ({ hip, knee, ankle }, t) => jointAngle(hip.at(t), knee.at(t), ankle.at(t)));

export const hipAngle = (shooter: Shooter): Signal =>
  bothLegs(shooter, ({ shoulder, hip, knee }, t) => jointAngle(shoulder.at(t), hip.at(t), knee.at(t)));
