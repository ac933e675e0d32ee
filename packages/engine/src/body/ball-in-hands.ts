import type { BallTrack, Point } from '../observation.ts';
import { between, distance, minus, ramp } from './geometry.ts';
import type { Shooter } from './shooter.ts';
import { smoothPath } from './smoothing.ts';

/** From the wrist to the ball's centre, in statures. */
const GRIP = 0.085;
/** A ball farther than this from both wrists is not in the hands, but in a dribble or a pass. */
const FARTHEST_SIGHTING = 0.22;
const SMOOTHING_SEC = 0.04;
const STRAY = 0.03;

export interface HeldBall extends Point {
  /** 1 where the ball itself was seen, 0 where its place is only told from the hand. */
  sighted: number;
}

/** The ball's centre before the release: as it was seen, and else where the hand would hold it. */
export function ballInHands(shooter: Shooter, { held }: BallTrack): (t: number) => HeldBall {
  const { skeleton, carrying, shooting, guide } = shooter;
  const { clock, cameraShift } = skeleton;
  const sightings = held
    .map((sighting) => {
      const t = clock.fromFile(sighting.sec);
      return { t, visibility: 1, ...shooter.place(minus(sighting, cameraShift(t))) };
    })
    .filter((ball) => [shooting, guide].some(({ wrist }) => distance(wrist.at(ball.t), ball) < FARTHEST_SIGHTING));
  const times = sightings.map(({ t }) => t);
  const seen = smoothPath(times, sightings, SMOOTHING_SEC, STRAY);

  return (t) => {
    const [elbow, wrist] = [carrying.elbow.at(t), carrying.wrist.at(t)];
    const inHand = between(elbow, wrist, 1 + GRIP / Math.max(distance(elbow, wrist), 0.1));
    const sighted = ramp(Math.min(...times.map((time) => Math.abs(time - t))), 0.1, 0.04);
    return { ...(sighted > 0 ? between(inHand, seen(t), sighted) : inHand), sighted };
  };
}
