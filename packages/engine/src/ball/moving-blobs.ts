import type { Box } from '../video/frame.ts';
import { novelty } from './novelty.ts';
import { discContrast, findPeaks, type ScoreMap } from './score-map.ts';
import type { Blob, Still } from './stills.ts';
import { depthInside, overlap } from './thumbnail.ts';
import { USUAL_RADIUS } from './units.ts';

/** A flying ball clears its own width in this many frames, even in slow motion. */
const COMPARE_FRAMES = 5;
const BLOBS = { least: 0.25, spacing: USUAL_RADIUS, most: 8 };
/** At the picture's edge, a fainter blob is too little of a ball to tell where its centre is. */
const SLIVER_SCORE = 0.55;

/** What a still shows within a box that the stills a moment before and after do not. */
export function passingThrough(stills: Still[], index: number, box: Box): ScoreMap {
  const { picture } = stills[index]!;
  const others = [index - COMPARE_FRAMES, index + COMPARE_FRAMES].flatMap((other) => stills[other]?.picture ?? []);
  return novelty(picture, others, overlap(picture, box));
}

/** The ball-sized things that are passing through a box of one still. */
export function movingBlobs(stills: Still[], index: number, box: Box): Blob[] {
  const still = stills[index]!;
  return findPeaks(discContrast(passingThrough(stills, index, box), USUAL_RADIUS), BLOBS)
    .filter((peak) => peak.score > SLIVER_SCORE || depthInside(still.picture, peak) > USUAL_RADIUS / 2)
    .map((peak) => ({ ...peak, still }));
}
