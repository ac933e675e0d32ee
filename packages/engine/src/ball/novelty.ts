import type { Box } from '../video/frame.ts';
import { emptyMap, type ScoreMap } from './score-map.ts';
import { colourGap, indexIn, overlap, type Thumbnail } from './thumbnail.ts';

/** The change in colour, summed over the channels, that counts half. Noise and compression stay under it. */
const HALF_CHANGE = 28;
const UNCOMPARED = 766;
/** Saturating, so that a ball counts as much against dark trees as against the sky. */
const WEIGHTS = Float32Array.from({ length: UNCOMPARED + 1 }, (_, gap) =>
  gap === UNCOMPARED ? 0 : gap ** 2 / (gap ** 2 + HALF_CHANGE ** 2),
);

/** From 0 to 1, how surely each pixel of a box within the picture shows something that none of the others show there. */
export function novelty(picture: Thumbnail, others: Thumbnail[], box: Box): ScoreMap {
  const map = emptyMap(box);
  const gaps = new Uint16Array(map.values.length).fill(UNCOMPARED);
  for (const other of others) lowerGaps(gaps, box, picture, other);
  const { values } = map;
  for (let at = 0; at < gaps.length; at++) values[at] = WEIGHTS[gaps[at]!]!;
  return map;
}

function lowerGaps(gaps: Uint16Array, box: Box, picture: Thumbnail, other: Thumbnail): void {
  const { x, y: top, width, height } = overlap(box, other);
  const { pixels } = picture;
  const otherPixels = other.pixels;
  for (let y = top; y < top + height; y++) {
    let here = 3 * indexIn(picture, x, y);
    let there = 3 * indexIn(other, x, y);
    for (let at = indexIn(box, x, y), end = at + width; at < end; at++, here += 3, there += 3) {
      gaps[at] = Math.min(gaps[at]!, colourGap(pixels, here, otherPixels, there));
    }
  }
}
