import { distance } from '../body/geometry.ts';
import type { Box } from '../video/frame.ts';
import { novelty } from './novelty.ts';
import { discContrast, findPeaks, type ScoreMap } from './score-map.ts';
import type { Blob, Still } from './stills.ts';
import { boxAround, overlap } from './thumbnail.ts';
import { USUAL_RADIUS } from './units.ts';

/** A flying ball clears its own width in this many frames, even in slow motion. */
const COMPARE_FRAMES = 5;
const BLOBS = { least: 0.25, spacing: USUAL_RADIUS, most: 8 };

/** What a still shows within a box that the stills a moment before and after do not. */
function passingThrough(stills: Still[], index: number, box: Box): ScoreMap {
  const { picture } = stills[index]!;
  const others = [index - COMPARE_FRAMES, index + COMPARE_FRAMES].flatMap((other) => stills[other]?.picture ?? []);
  return novelty(picture, others, overlap(picture, box));
}

/** The ball-sized things that are passing through a box of one still. */
export function movingBlobs(stills: Still[], index: number, box: Box): Blob[] {
  const still = stills[index]!;
  return findPeaks(discContrast(passingThrough(stills, index, box), USUAL_RADIUS), BLOBS).map((peak) => ({
    ...peak,
    still,
  }));
}

/** Moves a blob to the middle of what moves there. Unlike an outline, this is not thrown off by motion blur. */
export function centreOnMotion(stills: Still[], blob: Blob, radius: number): Blob {
  const map = passingThrough(stills, stills.indexOf(blob.still), boxAround([blob], 2.2 * radius));
  let centre = blob;
  for (let pass = 0; pass < 4; pass++) {
    let [x, y, total] = [0, 0, 0];
    map.values.forEach((value, at) => {
      const pixel = { x: map.x + (at % map.width), y: map.y + Math.floor(at / map.width) };
      const weight = value ** 2 * Math.max(0, Math.min(1, (1.45 - distance(pixel, centre) / radius) * 3));
      [x, y, total] = [x + weight * pixel.x, y + weight * pixel.y, total + weight];
    });
    if (total > 0) centre = { ...blob, x: x / total, y: y / total };
  }
  return centre;
}
