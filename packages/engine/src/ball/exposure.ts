import { clamp } from '../body/geometry.ts';
import { quantile, median } from '../body/signal.ts';
import type { Box } from '../video/frame.ts';
import { indexIn, overlap, type Thumbnail } from './thumbnail.ts';

/** How bright, as the sum of the channels, the lighter parts around a well-lit shooter are. */
const WELL_LIT = { share: 0.85, light: 420 };
/** More than this brings out only noise. */
const LARGEST_GAIN = 3.5;
const SMALLEST_CHANGE = 0.02;
const GRID = 18;
/** Black and blown-out pixels do not follow the exposure. */
const RESPONSIVE = { least: 30, most: 720 };

/**
 * Brightens a dim clip, and cancels flicker and the camera's own changes of exposure, which would look like motion
 * everywhere. Works in place on thumbnails whose background holds still.
 */
export function evenExposure(pictures: Thumbnail[], shooter: Box): void {
  const gains = [1];
  pictures.slice(1).forEach((picture, index) => gains.push(gains[index]! / brightening(pictures[index]!, picture)));
  const usual = median(gains);
  const lights = pictures.flatMap((picture, index) =>
    index % 8 === 0 ? lightsOver(picture, overlap(picture, shooter)) : [],
  );
  const lift = clamp(WELL_LIT.light / quantile(lights, WELL_LIT.share), 1, LARGEST_GAIN);

  pictures.forEach(({ pixels }, index) => {
    const gain = (lift * gains[index]!) / usual;
    if (!(Math.abs(gain - 1) > SMALLEST_CHANGE)) return;
    const levels = new Uint8ClampedArray(256).map((_, level) => level * gain);
    for (let at = 0; at < pixels.length; at++) pixels[at] = levels[pixels[at]!]!;
  });
}

function brightening(before: Thumbnail, after: Thumbnail): number {
  const shared = overlap(before, after);
  const later = lightsOver(after, shared);
  const ratios = lightsOver(before, shared).flatMap((light, index) =>
    Math.min(light, later[index]!) > RESPONSIVE.least && Math.max(light, later[index]!) < RESPONSIVE.most
      ? later[index]! / light
      : [],
  );
  return ratios.length > GRID ? median(ratios) : 1;
}

function lightsOver(picture: Thumbnail, { x, y, width, height }: Box): number[] {
  const lights: number[] = [];
  for (let row = 0.5; row < GRID && width * height > 0; row++) {
    for (let column = 0.5; column < GRID; column++) {
      const at = 3 * indexIn(picture, x + Math.floor((column * width) / GRID), y + Math.floor((row * height) / GRID));
      lights.push(picture.pixels[at]! + picture.pixels[at + 1]! + picture.pixels[at + 2]!);
    }
  }
  return lights;
}
