import type { Point } from '../observation.ts';
import { between, minus, ramp, turn } from './geometry.ts';
import type { Shooter } from './shooter.ts';
import { sum } from './signal.ts';

const HAND_WRIST = 0;
const MIDDLE_KNUCKLE = 9;
const NEARBY_SEC = 0.04;

export interface WristAngle {
  /** Degrees from the line of the forearm to the hand: negative cocked back, positive flexed forward. */
  angle: number;
  /** 1 where the hand model saw the hand, 0 where only the body model's rough finger points tell. */
  sighted: number;
}

export function wristAngle({ shooting, skeleton, hand, place }: Shooter): (t: number) => WristAngle {
  const flexion = (t: number, pointing: Point) => turn(pointing, minus(shooting.wrist.at(t), shooting.elbow.at(t)));
  const sightings = skeleton.frames.flatMap(({ sec, hands }) => {
    const [wrist, knuckle] = [hands?.[hand]?.[HAND_WRIST], hands?.[hand]?.[MIDDLE_KNUCKLE]];
    const t = skeleton.clock.fromFile(sec);
    return wrist && knuckle ? [{ t, angle: flexion(t, place(minus(knuckle, wrist))) }] : [];
  });

  return (t) => {
    const rough = flexion(t, minus(between(shooting.index.at(t), shooting.pinky.at(t)), shooting.wrist.at(t)));
    const weights = sightings.map((sighting) => Math.exp(-0.5 * ((sighting.t - t) / NEARBY_SEC) ** 2));
    const total = sum(weights);
    const sighted = ramp(total, 0, 1);
    const seen = total > 0 ? sum(sightings.map(({ angle }, index) => angle * (weights[index] ?? 0))) / total : 0;
    return { angle: rough + sighted * (seen - rough), sighted };
  };
}
