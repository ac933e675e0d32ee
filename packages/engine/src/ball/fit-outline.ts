import { sum } from '../body/signal.ts';
import type { Point } from '../observation.ts';
import type { Frame } from '../video/frame.ts';
import { fromFrame, toFrame, type Spot } from './stills.ts';
import { colourGap } from './thumbnail.ts';
import { STATURE } from './units.ts';

const RAYS = Array.from({ length: 40 }, (_, ray) => ({
  x: Math.cos((Math.PI * (ray + 0.5)) / 20),
  y: Math.sin((Math.PI * (ray + 0.5)) / 20),
}));
/** From a size 7 ball beside a very tall player to a size 5 beside a small child. */
const RADII = Array.from({ length: 21 }, (_, step) => 0.05 * STATURE * 1.035 ** step);
/** In radii: how far to each side of the outline its two colours are read. */
const EDGE_WIDTH = 0.1;

/** How sharply the colour changes across a circle in the full frame. The root keeps one bright edge from ruling. */
function outlineStrength({ width, height, rgb }: Frame, centre: Point, radius: number): number {
  const edge = Math.max(1, EDGE_WIDTH * radius);
  let [total, seen] = [0, 0];
  for (const ray of RAYS) {
    const outerX = Math.floor(centre.x + ray.x * (radius + edge));
    const outerY = Math.floor(centre.y + ray.y * (radius + edge));
    const innerX = Math.floor(centre.x + ray.x * (radius - edge));
    const innerY = Math.floor(centre.y + ray.y * (radius - edge));
    if (
      Math.min(outerX, outerY, innerX, innerY) < 0 ||
      Math.max(outerX, innerX) >= width ||
      Math.max(outerY, innerY) >= height
    )
      continue;
    total += Math.sqrt(colourGap(rgb, 3 * (outerY * width + outerX), rgb, 3 * (innerY * width + innerX)));
    seen++;
  }
  return total / Math.max(seen, RAYS.length / 2);
}

/** Moves a rough sighting to where the ball's outline is strongest, by less than half a radius. */
export function centreOnOutline(spot: Spot, radius: number): Spot & { strength: number } {
  const { still } = spot;
  const size = radius * still.step;
  let centre = toFrame(still, spot);
  let strength = 0;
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
