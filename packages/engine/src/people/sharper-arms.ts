import { setImmediate } from 'node:timers/promises';
import { JOBS_AT_ONCE } from '../models/run-model.ts';
import type { Frame } from '../video/frame.ts';
import { facesLeft, posesOn, within, type PosedFrames } from './dense-poses.ts';
import type { Pose } from './estimate-pose.ts';
import type { ShotWindow } from './shot-window.ts';

/** Real seconds around the release in which the arms are worth the heavy model, at five times the cost. */
const ARMS_PART = { before: 0.4, after: 0.2 };
const ARM_LANDMARKS = { first: 13, last: 22 };

/**
 * Starts the heavy model, which loses the arms less behind the ball, on the frames that lead to the top of the raise:
 * its threads would idle while the release is being found. Call what it returns with the release, for the poses with
 * their arms, from the lift to the finish, taken from that model.
 */
export async function startSharpeningArms(window: ShotWindow, { frames, poses }: PosedFrames, signal?: AbortSignal) {
  const posedFrames = frames.filter((frame) => poses.some(({ sec }) => sec === frame.sec));
  const started = new Map<Frame, Promise<Pose[]>>();
  const sharpen = (frame: Frame) => {
    const posing =
      started.get(frame) ??
      posesOn([frame], poses, window.slowness, facesLeft(window.scanned), { model: 'heavy', signal });
    started.set(frame, posing);
    return posing;
  };

  // A frame that turns out not to be needed cannot fail the analysis.
  void Promise.allSettled(
    posedFrames
      .filter(({ sec }) => sec <= window.topSec)
      .slice(-JOBS_AT_ONCE)
      .map(sharpen),
  );
  await setImmediate();

  return async (releaseSec: number, slowness: number): Promise<Pose[]> => {
    const sharper = (await Promise.all(within(posedFrames, releaseSec, ARMS_PART, slowness).map(sharpen))).flat();
    return poses.map((pose) => {
      const sharp = sharper.find(({ sec }) => sec === pose.sec);
      if (!sharp) return pose;
      return {
        ...pose,
        landmarks: takeArms(pose.landmarks, sharp.landmarks),
        world: takeArms(pose.world, sharp.world),
      };
    });
  };
}

function takeArms<T>(body: T[], arms: T[]): T[] {
  return body.map((point, index) =>
    index >= ARM_LANDMARKS.first && index <= ARM_LANDMARKS.last ? arms[index]! : point,
  );
}
