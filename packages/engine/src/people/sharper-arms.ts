import { setImmediate } from 'node:timers/promises';
import { mix } from '../body/geometry.ts';
import type { Frame } from '../video/frame.ts';
import { facesLeft, posesOn, SLOW_GAP_SEC, within, type PosedFrames } from './dense-poses.ts';
import type { Pose } from './estimate-pose.ts';
import type { ShotWindow } from './shot-window.ts';

/** Real seconds around the release in which the arms are worth the heavy model, at five times the cost. */
const ARMS_PART = { before: 0.4, after: 0.2 };
/** It sees every frame of the push and the snap. In the rest an arm moves evenly enough to skip every other one. */
const FASTEST_PART = { before: 0.1, after: 0.1 };
/** As many as one thread does while the release is being found. */
const EARLY_FRAMES = 4;
const ARM_LANDMARKS = { first: 13, last: 22 };

type Joints = Pick<Pose, 'landmarks' | 'world'>;

/**
 * Starts the heavy model, which loses the arms less behind the ball, on the frames that lead to the top of the raise:
 * its threads would idle while the release is being found. Call what it returns with the release, for the poses with
 * their arms, from the lift to the finish, taken from that model.
 */
export async function startSharpeningArms(window: ShotWindow, { frames, poses }: PosedFrames, signal?: AbortSignal) {
  const posedFrames = frames.filter((frame) => poses.some(({ sec }) => sec === frame.sec));
  const spaced = spacedBy(posedFrames, SLOW_GAP_SEC * window.slowness);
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
    spaced
      .filter(({ sec }) => sec <= window.topSec)
      .slice(-EARLY_FRAMES)
      .map(sharpen),
  );
  await setImmediate();

  return async (releaseSec: number, slowness: number): Promise<Pose[]> => {
    const fastest = within(posedFrames, releaseSec, FASTEST_PART, slowness);
    const shown = within(posedFrames, releaseSec, ARMS_PART, slowness).filter(
      (frame) => spaced.includes(frame) || fastest.includes(frame),
    );
    const sharper = (await Promise.all(shown.map(sharpen))).flat();
    const sharpAt = (pose?: Pose) => sharper.find(({ sec }) => sec === pose?.sec);
    return poses.map((pose, index) => {
      const [before, after] = [sharpAt(poses[index - 1]), sharpAt(poses[index + 1])];
      const sharp = sharpAt(pose) ?? (before && after && partWay(before, after, pose.sec));
      if (!sharp) return pose;
      return {
        ...pose,
        landmarks: takeArms(pose.landmarks, sharp.landmarks),
        world: takeArms(pose.world, sharp.world),
      };
    });
  };
}

function spacedBy(frames: Frame[], gapSec: number): Frame[] {
  const kept: Frame[] = [];
  for (const frame of frames) if (frame.sec - (kept.at(-1)?.sec ?? -Infinity) >= gapSec) kept.push(frame);
  return kept;
}

function partWay(from: Pose, to: Pose, sec: number): Joints {
  const share = (sec - from.sec) / (to.sec - from.sec);
  const blend = <Key extends string>(a: Record<Key, number>, b: Record<Key, number>) =>
    Object.fromEntries(Object.keys(a).map((key) => [key, mix(a[key as Key], b[key as Key], share)])) as typeof a;
  return {
    landmarks: from.landmarks.map((point, index) => blend(point, to.landmarks[index]!)),
    world: from.world.map((point, index) => blend(point, to.world[index]!)),
  };
}

function takeArms<T>(body: T[], arms: T[]): T[] {
  return body.map((point, index) =>
    index >= ARM_LANDMARKS.first && index <= ARM_LANDMARKS.last ? arms[index]! : point,
  );
}
