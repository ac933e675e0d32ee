import type { Crop } from '../models/crop-image.ts';
import { brightnessOf } from '../video/brightness.ts';
import { withFrameMemory } from '../video/frame-memory.ts';
import type { Frame, Size } from '../video/frame.ts';
import { readFrames, scaledSize, type Clip } from '../video/read-frames.ts';
import { UnreadableVideoError } from '../video/unreadable-video.ts';
import { between, KNEES } from './body.ts';
import type { Pose } from './estimate-pose.ts';
import { scalePose } from './move-pose.ts';
import { coveringTiles, MotionMap } from './motion-map.ts';
import { PeopleTracker, type Track } from './people-tracker.ts';

/** Quick finds nearly every shooter. Thorough is the second opinion that a clip gets before it is sent back. */
export type Effort = 'quick' | 'thorough';

const EFFORTS = {
  quick: { model: 'lite', gapSec: 0.24, pixels: 854 * 480, lookEverySec: 1, sweepEverySec: Infinity },
  thorough: { model: 'full', gapSec: 0.09, pixels: 1280 * 720, lookEverySec: 0.25, sweepEverySec: 0.5 },
} as const;

/** What a thorough scan's sweeps take turns at: the usual tiles, a clip on either side, and very small people. */
const SWEEPS = [{}, { turn: Math.PI / 2 }, { turn: -Math.PI / 2 }, { share: 0.35 }];
/** Sweeps cost the most, so a long clip spreads this many over its length. */
const MAX_SWEEPS = 12;
/** A short clip is scanned more densely, since it costs little. */
const FEWEST_FRAMES = 20;
/** A real person is this clear in at least a few frames; a pattern that fooled the model is not. */
const REAL_PERSON = { poses: 3, clarity: { lite: 0.56, full: 0.62 } };

export interface Scan {
  /** Everyone in the clip, a few times a second, in pixels of the displayed picture. */
  people: Track[];
  /** Whether someone shows clearly down to about the waist, where the picture ends. They may be too little of a body to be among `people`. */
  someoneIsCutOff: boolean;
  /** Of the brightest frame, from 0 to 1. */
  brightness: number;
}

export async function scanPeople(clip: Clip, effort: Effort, onProgress?: (share: number) => void): Promise<Scan> {
  const { model, gapSec, pixels } = EFFORTS[effort];
  const { info, signal } = clip;
  const size = scaledSize(info, Math.min(1, Math.sqrt(pixels / (info.width * info.height))));
  const tracker = new PeopleTracker({ model, signal });
  const motion = new MotionMap(size);
  const tilesAt = searchPlan(effort, size, motion, info.durationSec);

  let brightness = 0;
  let previous: Frame | undefined;
  const minGapSec = Math.min(gapSec, info.durationSec / FEWEST_FRAMES);
  await withFrameMemory(async (allocate) => {
    for await (const frame of readFrames(clip, { size, minGapSec, hurried: effort === 'quick', allocate })) {
      if (previous) motion.add(previous, frame, tracker.crops);
      await tracker.advance(frame, tilesAt(frame.sec, tracker.seesSomeone));
      previous = frame;
      brightness = Math.max(brightness, brightnessOf(frame));
      onProgress?.(frame.sec / info.durationSec);
    }
  });
  if (!previous) throw new UnreadableVideoError('damaged');
  const leastClarity = REAL_PERSON.clarity[model];
  const people = tracker.tracks
    .filter((track) => holdsOften(track, ({ clarity }) => clarity >= leastClarity))
    .map((track) => track.map((pose) => scalePose(pose, info.width / size.width)));
  const isCutOff = ({ upperClarity, landmarks }: Pose) =>
    upperClarity >= leastClarity && between(landmarks, KNEES).y > size.height;
  return { people, someoneIsCutOff: tracker.tracks.some((track) => holdsOften(track, isCutOff)), brightness };
}

function holdsOften(track: Track, holds: (pose: Pose) => boolean): boolean {
  return track.filter(holds).length >= REAL_PERSON.poses;
}

/** Where to look for new people: everywhere at first, then where something moves, and more often while nobody is known. */
function searchPlan(effort: Effort, size: Size, motion: MotionMap, durationSec: number) {
  const { lookEverySec, sweepEverySec } = EFFORTS[effort];
  let sweeps = 0;
  let nextSweepSec = -Infinity;
  let nextLookSec = 0;
  return (sec: number, seesSomeone: boolean): Crop[] => {
    if (sec >= nextSweepSec) {
      nextSweepSec = sec + Math.max(sweepEverySec, durationSec / MAX_SWEEPS);
      return coveringTiles(size, SWEEPS[sweeps++ % SWEEPS.length]);
    }
    if (seesSomeone && sec < nextLookSec) return [];
    nextLookSec = sec + lookEverySec;
    const moving = motion.takeTile();
    if (!moving) return [];
    return seesSomeone ? [moving] : [moving, coveringTiles(size)[0]!];
  };
}
