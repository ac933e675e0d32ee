import type { Box } from '../video/frame.ts';
import { emptyMap } from './score-map.ts';
import { indexIn, overlap, type Thumbnail } from './thumbnail.ts';

const RIM_POINTS = 24;
/** The colour step across an edge that counts half. */
const HALF_EDGE = 16;

/**
 * Each pixel's edge direction as a doubled angle, so that light-on-dark and dark-on-light agree, with a length that
 * saturates at 1 for a clear edge.
 */
export interface Edges extends Box {
  cosines: Float32Array;
  sines: Float32Array;
}

export function findEdges(picture: Thumbnail, box: Box): Edges {
  const cosines = emptyMap(box).values;
  const sines = emptyMap(box).values;
  const { pixels } = picture;
  const row = 3 * picture.width;
  const inner = overlap(box, {
    x: picture.x + 1,
    y: picture.y + 1,
    width: picture.width - 2,
    height: picture.height - 2,
  });
  for (let y = inner.y; y < inner.y + inner.height; y++) {
    let at = 3 * indexIn(picture, inner.x, y);
    for (let out = indexIn(box, inner.x, y), end = out + inner.width; out < end; out++) {
      let xx = 0;
      let xy = 0;
      let yy = 0;
      for (const next = at + 3; at < next; at++) {
        // Sobel's filter, which is four times the step.
        const falling = pixels[at + row + 3]! - pixels[at - row - 3]!;
        const rising = pixels[at - row + 3]! - pixels[at + row - 3]!;
        const across = 2 * (pixels[at + 3]! - pixels[at - 3]!) + falling + rising;
        const down = 2 * (pixels[at + row]! - pixels[at - row]!) + falling - rising;
        xx += across * across;
        xy += across * down;
        yy += down * down;
      }
      const scale = 1 / (xx + yy + 3 * (4 * HALF_EDGE) ** 2);
      cosines[out] = (xx - yy) * scale;
      sines[out] = 2 * xy * scale;
    }
  }
  return { x: box.x, y: box.y, width: box.width, height: box.height, cosines, sines };
}

/**
 * Gives, for a centre at least `radius` inside the edges' box, how much of a circle's outline shows: 1 for all of it,
 * and about 0 in clutter.
 */
export function roundnessIn(edges: Edges, radius: number): (x: number, y: number) => number {
  const { cosines, sines } = edges;
  // Opposite points of the rim share a doubled angle, so half the turn describes it all.
  const angles = Array.from({ length: RIM_POINTS / 2 }, (_, point) => (2 * Math.PI * (point + 0.5)) / RIM_POINTS);
  const offsets = Int32Array.from(
    angles,
    (angle) => Math.round(radius * Math.sin(angle)) * edges.width + Math.round(radius * Math.cos(angle)),
  );
  const rimCosines = Float32Array.from(angles, (angle) => Math.cos(2 * angle));
  const rimSines = Float32Array.from(angles, (angle) => Math.sin(2 * angle));
  return (x, y) => {
    const centre = indexIn(edges, x, y);
    let total = 0;
    for (let point = 0; point < offsets.length; point++) {
      const a = centre + offsets[point]!;
      const b = centre - offsets[point]!;
      total += rimCosines[point]! * (cosines[a]! + cosines[b]!) + rimSines[point]! * (sines[a]! + sines[b]!);
    }
    return total / RIM_POINTS;
  };
}
