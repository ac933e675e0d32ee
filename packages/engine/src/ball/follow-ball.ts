import { minus } from '../body/geometry.ts';
import type { BallSighting, BallTrack, Point } from '../observation.ts';
import type { Allocate } from '../video/frame-memory.ts';
import type { Frame } from '../video/frame.ts';
import { evidenceFor, findFlight } from './find-flight.ts';
import { shotInSight } from './shot-in-sight.ts';
import { shotOutOfSight } from './shot-out-of-sight.ts';
import type { NoShotReason, Shot } from './shot.ts';
import { makeStills, toFrame, type ShooterPose, type Spot, type Still } from './stills.ts';

/** The frames around one raise of the arm, and the shooter's poses on some or all of them. */
export interface BallWindow {
  frames: readonly Frame[];
  poses: readonly ShooterPose[];
}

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

/** A little more than one clear sighting out of the hands' reach. */
const LEAST_FLIGHT_EVIDENCE = 1.2;
/** With less film than this after it, a release cannot be told from a fumble, and has no follow-through to judge. */
const SEC_AFTER_RELEASE = 0.15;
const FEWEST_FRAMES = 6;

/** Whether a ball was shot in this window, and if so when, along which path and at what playback speed. */
export function followBall({ frames, poses }: BallWindow, allocate?: Allocate): BallFinding {
  if (frames.length < FEWEST_FRAMES || poses.length === 0) return { released: false, reason: 'clip_ends' };
  const stills = makeStills(frames, poses, allocate);
  const shot = findShot(stills);
  if (typeof shot === 'string') return { released: false, reason: shot };
  if (stills.at(-1)!.sec - shot.releaseSec < SEC_AFTER_RELEASE) return { released: false, reason: 'clip_ends' };

  const shifts = poses.map((pose) => (stills.find(({ sec }) => sec >= pose.sec) ?? stills.at(-1)!).shift);
  return {
    released: true,
    releaseSec: shot.releaseSec,
    timeScale: shot.timeScale,
    ball: inFramePixels(shot, stills[0]!.step),
    cameraShifts: shifts.map((shift) => minus(shift, shifts[0]!)),
  };
}

function findShot(stills: Still[]): Shot | NoShotReason {
  const run = findFlight(stills);
  const inSight = evidenceFor(run) >= LEAST_FLIGHT_EVIDENCE ? shotInSight(stills, run) : 'no_ball';
  return inSight === 'no_ball' || inSight === 'never_left_hands' ? shotOutOfSight(stills) : inSight;
}

function inFramePixels({ radius, held, flight, launch }: Shot, step: number): BallTrack {
  const sighting = (spot: Spot): BallSighting => ({ sec: spot.still.sec, ...toFrame(spot.still, spot) });
  return {
    radius: radius * step,
    held: held.map(sighting),
    flight: flight.map(sighting),
    launch: launch && {
      velocity: { x: launch.velocityAt(0).x * step, y: launch.velocityAt(0).y * step },
      gravity: launch.gravity.value * step,
      angleErrorDeg: launch.angleErrorDeg,
    },
  };
}
