import type { Frame } from '../video/frame.ts';
import { between, EARS, NOSE } from './body.ts';
import { estimatePose, showsPerson, type Pose, type PoseSettings } from './estimate-pose.ts';
import type { Track } from './people-tracker.ts';
import type { ShotWindow } from './shot-window.ts';
import { cropAt } from './smooth-crops.ts';
import { mean } from './statistics.ts';

/** Real seconds around the top of the raise in which every frame gets a pose. Further out, little moves quickly. */
const QUICK_PART = { before: 0.6, after: 0.5 };
const SLOW_PART_GAP_SEC = 0.055;
/** Real seconds around the release in which the arms are worth the heavy model, at five times the cost. */
const ARMS_PART = { before: 0.4, after: 0.2 };
const ARM_LANDMARKS = { first: 13, last: 22 };
const CROP_SPREAD_SEC = 0.08;

/**
 * The shooter's pose through a window, in two interleaved passes. The second takes its crops from the first and sees
 * the picture mirrored, so that smoothing averages away what the model gets wrong on one side only.
 */
export async function findPoses(window: ShotWindow, signal?: AbortSignal): Promise<Pose[]> {
  const { frames, scanned, topSec, slowness } = window;
  const settings = { model: 'full', signal } as const;
  let lastSec = -Infinity;
  const spaced = frames.filter(({ sec }) => {
    const isDue = sec - lastSec >= SLOW_PART_GAP_SEC * slowness;
    if (isDue) lastSec = sec;
    return isDue;
  });
  const first = await posesOn(spaced, scanned, slowness, facesLeft(scanned), settings);
  if (first.length === 0) return [];

  const rest = within(frames, topSec, QUICK_PART, slowness).filter((frame) => !spaced.includes(frame));
  const second = await posesOn(rest, first, slowness, !facesLeft(scanned), settings);
  return [...first, ...second].sort((a, b) => a.sec - b.sec);
}

/** The poses with their arms, from the lift to the finish, taken from the heavy model, which loses them less behind the ball. */
export async function withSharperArms(
  window: ShotWindow,
  poses: Pose[],
  releaseSec: number,
  slowness: number,
  signal?: AbortSignal,
) {
  const frames = within(window.frames, releaseSec, ARMS_PART, slowness).filter((frame) =>
    poses.some(({ sec }) => sec === frame.sec),
  );
  const sharper = await posesOn(frames, poses, slowness, facesLeft(window.scanned), { model: 'heavy', signal });
  const takeArms = <T>(body: T[], arms: T[]) =>
    body.map((point, index) => (index >= ARM_LANDMARKS.first && index <= ARM_LANDMARKS.last ? arms[index]! : point));
  return poses.map((pose) => {
    const sharp = sharper.find(({ sec }) => sec === pose.sec);
    if (!sharp) return pose;
    return { ...pose, landmarks: takeArms(pose.landmarks, sharp.landmarks), world: takeArms(pose.world, sharp.world) };
  });
}

async function posesOn(frames: Frame[], guide: Track, slowness: number, mirrored: boolean, settings: PoseSettings) {
  const cropFor = ({ sec }: Frame) => ({ ...cropAt(guide, sec, CROP_SPREAD_SEC * slowness), mirrored });
  const poses = await Promise.all(frames.map((frame) => estimatePose(frame, cropFor(frame), settings)));
  return poses.filter(showsPerson);
}

function within(frames: Frame[], sec: number, part: { before: number; after: number }, slowness: number): Frame[] {
  return frames.filter(
    (frame) => frame.sec >= sec - part.before * slowness && frame.sec <= sec + part.after * slowness,
  );
}

/** A shooter who faces left is shown to the model mirrored, so that a clip and its mirror image score the same. */
function facesLeft(track: Track): boolean {
  return mean(track.map(({ landmarks }) => landmarks[NOSE]!.x - between(landmarks, EARS).x)) < 0;
}
