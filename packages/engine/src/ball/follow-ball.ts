import type { BallSighting, BallTrack, Point } from '../observation.ts';
import type { Frame } from '../video/frame.ts';
import { learnBallColours } from './ball-colours.ts';
import { evidenceFor, findFlight } from './find-flight.ts';
import { findRelease } from './find-release.ts';
import { fitFlight, fitLaunch } from './fit-launch.ts';
import { centreOnOutline, fitRadius } from './fit-outline.ts';
import { makeStills, toFrame, type ShooterPose, type Spot } from './stills.ts';
import { findTimeScale } from './time-scale.ts';
import { trackHeld } from './track-held.ts';

/** The frames around one raise of the arm, and the shooter's poses on some or all of them. */
export interface BallWindow {
  frames: readonly Frame[];
  poses: readonly ShooterPose[];
}

export type NoShotReason = 'no_ball' | 'never_left_hands' | 'not_a_shot' | 'clip_ends';

export type BallFinding =
  | { released: false; reason: NoShotReason }
  | {
      released: true;
      releaseSec: number;
      ball: BallTrack;
      timeScale: number | null;
      /** One for each pose, from the first. */
      cameraShifts: Point[];
    };

export function followBall({ frames, poses }: BallWindow): BallFinding {
  const stills = makeStills(frames, poses);
  const blobs = findFlight(stills);
  if (evidenceFor(blobs) < 0.6) return { released: false, reason: 'no_ball' };
  const radius = fitRadius(blobs.slice(0, 5));
  const run = blobs.map((blob) => centreOnOutline(blob, radius));
  const startSec = run[0]!.still.sec;
  const releaseSec = findRelease(stills, fitFlight(run.slice(0, 8), startSec), startSec);
  const flight = run.filter(({ still }) => still.sec > releaseSec);
  const timeScale = findTimeScale(fitFlight(run, releaseSec));
  const launch = fitLaunch(flight, releaseSec, timeScale);
  const before = stills.filter(({ sec }) => sec <= releaseSec);
  const colours = learnBallColours(run.slice(0, 6), radius, stills);
  const without = [stills[before.length + 6] ?? stills.at(-1)!, stills.at(-1)!].map(({ picture }) => picture);
  const held = trackHeld(before, { radius, colours, without }).map((blob) => centreOnOutline(blob, radius));

  const { step } = stills[0]!;
  const sighting = (spot: Spot): BallSighting => ({ sec: spot.still.sec, ...toFrame(spot.still, spot) });
  const shifts = poses.map((pose) => (stills.find(({ sec }) => sec >= pose.sec) ?? stills.at(-1)!).shift);
  return {
    released: true,
    releaseSec,
    timeScale,
    cameraShifts: shifts.map(({ x, y }) => ({ x: x - shifts[0]!.x, y: y - shifts[0]!.y })),
    ball: {
      radius: radius * step,
      held: held.map(sighting),
      flight: flight.map(sighting),
      launch: launch && {
        ...launch,
        velocity: { x: launch.velocity.x * step, y: launch.velocity.y * step },
        gravity: launch.gravity * step,
      },
    },
  };
}
