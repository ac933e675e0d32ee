import { sum } from '../body/signal.ts';
import type { Point } from '../observation.ts';
import type { Frame } from '../video/frame.ts';
import { fromFrame, toFrame, type Spot } from './stills.ts';
import { colourGap } from './thumbnail.ts';
import { STATURE } from './units.ts';

/** Around the circle and back to the first. */
const RAYS = Array.from({ length: 41 }, (_, ray) => ({
  x: Math.cos((Math.PI * (ray + 0.5)) / 20),
  y: Math.sin((Math.PI * (ray + 0.5)) / 20),
}));
/** From a size 7 ball beside a very tall player to a size 5 beside a small child. */
const RADII = Array.from({ length: 15 }, (_, step) => 0.05 * STATURE * 1.05 ** step);
/** In radii: how far to each side of the outline its two colours are read. */
const EDGE_WIDTH = 0.1;
const CLUTTER_WEIGHT = 0.7;

/**
 * How much more sharply the colour changes across a circle in the full frame than along it, so that clutter counts
 * for little. The root keeps one bright edge from ruling.
 */
function outlineStrength({ width, height, rgb }: Frame, centre: Point, radius: number): number {
  const edge = Math.max(1, EDGE_WIDTH * radius);
  let total = 0;
  let seen = 0;
  let lastOuter = -1;
  let lastInner = -1;
  for (const ray of RAYS) {
    const x = centre.x + ray.x * radius;
    const y = centre.y + ray.y * radius;
    if (x < edge || y < edge || x >= width - edge || y >= height - edge) {
      lastOuter = -1;
      continue;
    }
    const outer = 3 * (Math.floor(y + ray.y * edge) * width + Math.floor(x + ray.x * edge));
    const inner = 3 * (Math.floor(y - ray.y * edge) * width + Math.floor(x - ray.x * edge));
    if (lastOuter >= 0) {
      const along = (colourGap(rgb, outer, rgb, lastOuter) + colourGap(rgb, inner, rgb, lastInner)) / 2;
      total += Math.sqrt(colourGap(rgb, outer, rgb, inner)) - CLUTTER_WEIGHT * Math.sqrt(along);
      seen++;
    }
    lastOuter = outer;
    lastInner = inner;
  }
  return total / Math.max(seen, RAYS.length / 2);
}

/** Moves a rough sighting to where the ball's outline is strongest, by less than half a radius. */
export function centreOnOutline(spot: Spot, radius: number): Spot & { strength: number } {
  const { still } = spot;
  const size = radius * still.step;
  let centre = toFrame(still, spot);
  let strength = -Infinity;
  for (const stride of [0.2, 0.12, 0.06, 0.03]) {
    const { x, y } = centre;
    for (const down of [0, -1, 1]) {
      for (const across of [0, -1, 1]) {
        const tried = { x: x + across * stride * size, y: y + down * stride * size };
        const triedStrength = outlineStrength(still.frame, tried, size);
        if (triedStrength > strength) [centre, strength] = [tried, triedStrength];
      }
    }
  }
  return { ...fromFrame(still, centre), still, strength };
}

/** The radius at which the outlines of these sightings are strongest together. */
export function fitRadius(spots: Spot[]): number {
  const strengths = RADII.map((radius) => sum(spots.map((spot) => centreOnOutline(spot, radius).strength)));
  return RADII[strengths.indexOf(Math.max(...strengths))]!;
}
