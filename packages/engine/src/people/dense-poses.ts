import type { Frame } from '../video/frame.ts';
import { between, EARS, NOSE } from './body.ts';
import { estimatePose, showsPerson, type Pose, type PoseSettings } from './estimate-pose.ts';
import type { Track } from './people-tracker.ts';
import type { ShotWindow } from './shot-window.ts';
import { cropAt } from './smooth-crops.ts';
import { mean } from '../body/signal.ts';

/** Real seconds around the top of the raise in which every frame gets a pose. Further out, little moves quickly. */
const QUICK_PART = { before: 0.6, after: 0.5 };
/** Real seconds that skip every other frame. */
export const SLOW_GAP_SEC = 0.055;
/** A glance only has to know roughly where the hands are. */
const FIRST_PASS = { close: { model: 'full', gapSec: SLOW_GAP_SEC }, glance: { model: 'lite', gapSec: 0.09 } } as const;
const CROP_SPREAD_SEC = 0.08;

export interface PosedFrames {
  frames: Frame[];
  /** On some of the frames, in time order. */
  poses: Pose[];
}

/**
 * The shooter's pose through a window, in two interleaved passes. The second takes its crops from the first and sees
 * the picture mirrored, so that smoothing averages away what the model gets wrong on one side only. A glance gets
 * only the first.
 */
export async function findPoses(window: ShotWindow, signal?: AbortSignal): Promise<PosedFrames> {
  const { scanned, topSec, slowness } = window;
  const { model, gapSec } = FIRST_PASS[window.look];
  const settings = { model, signal };
  const mirrored = facesLeft(scanned);
  const frames: Frame[] = [];
  const skipped: Frame[] = [];
  const firstPass: Promise<Pose[]>[] = [];
  let lastSec = -Infinity;
  // The first pass runs while the rest of the window is still being decoded.
  for await (const frame of window.arriving) {
    frames.push(frame);
    if (frame.sec - lastSec < gapSec * slowness) {
      skipped.push(frame);
      continue;
    }
    lastSec = frame.sec;
    const posing = posesOn([frame], scanned, slowness, mirrored, settings);
    // A failure is thrown below, unless the decoding fails first.
    posing.catch(() => {});
    firstPass.push(posing);
  }
  const first = (await Promise.all(firstPass)).flat();
  if (first.length === 0 || window.look === 'glance') return { frames, poses: first };

  const second = await posesOn(within(skipped, topSec, QUICK_PART, slowness), first, slowness, !mirrored, settings);
  return { frames, poses: [...first, ...second].sort((a, b) => a.sec - b.sec) };
}

export async function posesOn(
  frames: Frame[],
  guide: Track,
  slowness: number,
  mirrored: boolean,
  settings: PoseSettings,
) {
  const cropFor = ({ sec }: Frame) => ({ ...cropAt(guide, sec, CROP_SPREAD_SEC * slowness), mirrored });
  const poses = await Promise.all(frames.map((frame) => estimatePose(frame, cropFor(frame), settings)));
  return poses.filter(showsPerson);
}

export function within(
  frames: Frame[],
  sec: number,
  part: { before: number; after: number },
  slowness: number,
): Frame[] {
  return frames.filter(
    (frame) => frame.sec >= sec - part.before * slowness && frame.sec <= sec + part.after * slowness,
  );
}

/** A shooter who faces left is shown to the model mirrored, so that a clip and its mirror image score the same. */
export function facesLeft(track: Track): boolean {
  return mean(track.map(({ landmarks }) => landmarks[NOSE]!.x - between(landmarks, EARS).x)) < 0;
}
