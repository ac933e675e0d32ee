import type { BallTrack, Point } from '../observation.ts';
import { between, distance, minus, ramp } from './geometry.ts';
import type { Shooter } from './shooter.ts';
import { sum } from './signal.ts';

/** From the wrist to the ball's centre, in statures. */
const GRIP = 0.085;
/** A sighting farther than this from where the hand holds the ball is something else. */
const FARTHEST_SIGHTING = 0.16;
const NEARBY_SEC = 0.08;

export interface HeldBall extends Point {
  /** 1 where the ball itself was seen, 0 where its place is only told from the hand. */
  sighted: number;
}

/** The ball's centre before the release: where the hand would hold it, corrected by the sightings near that moment. */
export function ballInHands(shooter: Shooter, { held }: BallTrack): (t: number) => HeldBall {
  const { clock, cameraShift } = shooter.skeleton;
  const inHand = (t: number) => {
    const [elbow, wrist] = [shooter.carrying.elbow.at(t), shooter.carrying.wrist.at(t)];
    return between(elbow, wrist, 1 + GRIP / Math.max(distance(elbow, wrist), 0.1));
  };
  const misses = held
    .map((sighting) => {
      const t = clock.fromFile(sighting.sec);
      return { t, ...minus(shooter.place(minus(sighting, cameraShift(t))), inHand(t)) };
    })
    .filter(({ x, y }) => Math.hypot(x, y) < FARTHEST_SIGHTING);

  return (t) => {
    const weights = misses.map((miss) => Math.exp(-0.5 * ((miss.t - t) / NEARBY_SEC) ** 2));
    const total = sum(weights);
    const sighted = ramp(total / clock.fps, 0, 0.06);
    const correction = (axis: keyof Point) =>
      total > 0 ? (sighted * sum(misses.map((miss, index) => miss[axis] * (weights[index] ?? 0)))) / total : 0;
    const { x, y } = inHand(t);
    return { x: x + correction('x'), y: y + correction('y'), sighted };
  };
}
