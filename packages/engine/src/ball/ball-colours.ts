import { distance } from '../body/geometry.ts';
import type { Box } from '../video/frame.ts';
import { emptyMap, type ScoreMap } from './score-map.ts';
import type { Spot, Still } from './stills.ts';
import { boxAround, indexIn, overlap, type Thumbnail } from './thumbnail.ts';

/** For each bin of colour, the chance that a pixel of that colour near the hands belongs to the ball. */
export type BallColours = Float32Array;

/** Light changes as the ball moves, so brightness is binned coarsely and hue finely. */
const [SHADES, HUES] = [8, 24];
const BINS = SHADES * HUES * HUES;
/** Keeps the hue of near-black pixels, which is mostly noise, near grey. */
const DARK = 40;

const SHADE_OF_LIGHT = Uint8Array.from({ length: 766 }, (_, light) => SHADES * Math.sqrt(light / 766));

function hueOf(difference: number, light: number): number {
  return Math.max(0, Math.min(HUES - 1, (HUES * (0.5 + difference / (light + DARK))) | 0));
}

function binOf(pixels: Uint8Array, at: number): number {
  const green = pixels[at + 1]!;
  const light = pixels[at]! + green + pixels[at + 2]!;
  return (
    (SHADE_OF_LIGHT[light]! * HUES + hueOf(pixels[at]! - green, light)) * HUES + hueOf(green - pixels[at + 2]!, light)
  );
}

/** Shares of the pixels in each bin, spread to the neighbouring bins. */
function histogram(areas: { picture: Thumbnail; box: Box; holds?: (x: number, y: number) => boolean }[]): Float32Array {
  let counts = new Float32Array(BINS);
  let total = 0;
  for (const { picture, box, holds } of areas) {
    const { x: left, y: top, width, height } = overlap(box, picture);
    for (let y = top; y < top + height; y++) {
      for (let x = left; x < left + width; x++) {
        if (holds && !holds(x, y)) continue;
        counts[binOf(picture.pixels, 3 * indexIn(picture, x, y))]!++;
        total++;
      }
    }
  }
  for (const [stride, spread] of [
    [1, 0.2],
    [HUES, 0.2],
    [HUES * HUES, 0.28],
  ] as const) {
    const spreadOut = new Float32Array(BINS);
    for (let bin = 0; bin < BINS; bin++) {
      const count = counts[bin]!;
      if (count === 0) continue;
      spreadOut[bin]! += (1 - 2 * spread) * count;
      if (bin >= stride) spreadOut[bin - stride]! += spread * count;
      if (bin + stride < BINS) spreadOut[bin + stride]! += spread * count;
    }
    counts = spreadOut;
  }
  return counts.map((count) => count / Math.max(1, total));
}

/** Learns what sets the ball's colours, however many it has, apart from the player and the scene around the hands. */
export function learnBallColours(sightings: Spot[], radius: number, stills: Still[]): BallColours {
  const ball = histogram(
    sightings.map((spot) => ({
      picture: spot.still.picture,
      box: boxAround([spot], radius),
      holds: (x, y) => distance({ x, y }, spot) < 0.85 * radius,
    })),
  );
  const scene = histogram(
    stills
      .filter((_, index) => index % 3 === 0)
      .map(({ picture, wrists }) => ({ picture, box: boxAround(wrists, 3 * radius) })),
  );
  return ball.map((share, bin) => share / (share + 2 * scene[bin]! + 1 / BINS));
}

/** How ball-coloured each pixel is, over a box within the picture. */
export function colourMatch(picture: Thumbnail, box: Box, colours: BallColours): ScoreMap {
  const map = emptyMap(box);
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    for (let x = box.x; x < box.x + box.width; x++)
      map.values[at++] = colours[binOf(picture.pixels, 3 * indexIn(picture, x, y))]!;
  }
  return map;
}
