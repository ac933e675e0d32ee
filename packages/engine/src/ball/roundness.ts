import type { Box } from '../video/frame.ts';
import { emptyMap, type ScoreMap } from './score-map.ts';
import { indexIn, overlap, type Thumbnail } from './thumbnail.ts';

const RIM_POINTS = 24;
/** The colour step across an edge that counts half. */
const HALF_EDGE = 16;

/**
 * Each pixel's edge direction as a doubled angle, so that light-on-dark and dark-on-light agree, with a length that
 * saturates at 1 for a clear edge.
 */
function edgeDirections(picture: Thumbnail, box: Box) {
  const [cosines, sines] = [emptyMap(box).values, emptyMap(box).values];
  const { pixels } = picture;
  const row = 3 * picture.width;
  const inner = overlap(box, {
    x: picture.x + 1,
    y: picture.y + 1,
    width: picture.width - 2,
    height: picture.height - 2,
  });
  for (let y = inner.y; y < inner.y + inner.height; y++) {
    for (let x = inner.x; x < inner.x + inner.width; x++) {
      let [xx, xy, yy] = [0, 0, 0];
      for (let at = 3 * indexIn(picture, x, y), end = at + 3; at < end; at++) {
        const falling = pixels[at + row + 3]! - pixels[at - row - 3]!;
        const rising = pixels[at - row + 3]! - pixels[at + row - 3]!;
        const across = (2 * (pixels[at + 3]! - pixels[at - 3]!) + falling + rising) / 4;
        const down = (2 * (pixels[at + row]! - pixels[at - row]!) + falling - rising) / 4;
        xx += across * across;
        xy += across * down;
        yy += down * down;
      }
      const total = xx + yy + 3 * HALF_EDGE ** 2;
      cosines[indexIn(box, x, y)] = (xx - yy) / total;
      sines[indexIn(box, x, y)] = (2 * xy) / total;
    }
  }
  return { cosines, sines };
}

/** For each centre in the box, how much of a circle's outline shows: 1 for all of it, and about 0 in clutter. */
export function roundness(picture: Thumbnail, box: Box, radius: number): ScoreMap {
  const margin = Math.ceil(radius);
  const wider = {
    x: box.x - margin,
    y: box.y - margin,
    width: box.width + 2 * margin,
    height: box.height + 2 * margin,
  };
  const { cosines, sines } = edgeDirections(picture, wider);
  const map = emptyMap(box);
  const { width, height, values } = map;
  for (let point = 0; point < RIM_POINTS; point++) {
    const angle = (2 * Math.PI * (point + 0.5)) / RIM_POINTS;
    const [dx, dy] = [Math.round(radius * Math.cos(angle)), Math.round(radius * Math.sin(angle))];
    const [cos, sin] = [Math.cos(2 * angle) / RIM_POINTS, Math.sin(2 * angle) / RIM_POINTS];
    for (let y = 0; y < height; y++) {
      let rim = indexIn(wider, box.x + dx, box.y + y + dy);
      for (let at = y * width, end = at + width; at < end; at++, rim++)
        values[at]! += cos * cosines[rim]! + sin * sines[rim]!;
    }
  }
  return map;
}
