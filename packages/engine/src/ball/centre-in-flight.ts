import { between, clamp } from '../body/geometry.ts';
import { centreOnOutline } from './fit-outline.ts';
import { passingThrough } from './moving-blobs.ts';
import type { Spot, Still } from './stills.ts';
import { boxAround, depthInside } from './thumbnail.ts';

/** In radii: far enough to take in a ball's blur, and not the hand behind it. */
const MOTION_REACH = 1.45;

/** The exact centre of a flying ball from a rough one. */
export function centreInFlight(stills: Still[], rough: Spot, radius: number): Spot {
  const moving = centreOnMotion(stills, rough, radius);
  if (depthInside(rough.still.picture, moving) < 0.85 * radius) return centreOfCutBall(moving, radius);
  // Blur misleads the outline and a ball-coloured background misleads the motion, so halfway is steadier than either.
  return { ...between(moving, centreOnOutline(moving, radius)), still: rough.still };
}

function centreOnMotion(stills: Still[], rough: Spot, radius: number): Spot {
  const { still } = rough;
  const map = passingThrough(stills, stills.indexOf(still), boxAround([rough], 1.5 * MOTION_REACH * radius));
  let centre = rough;
  for (let pass = 0; pass < 3; pass++) {
    const moment = { x: 0, y: 0, weight: 0 };
    for (let y = map.y, at = 0; y < map.y + map.height; y++) {
      for (let x = map.x; x < map.x + map.width; x++, at++) {
        const away = Math.sqrt((x - centre.x) ** 2 + (y - centre.y) ** 2) / radius;
        const weight = map.values[at]! ** 2 * clamp(3 * (MOTION_REACH - away), 0, 1);
        moment.x += weight * x;
        moment.y += weight * y;
        moment.weight += weight;
      }
    }
    if (moment.weight > 0) centre = { x: moment.x / moment.weight, y: moment.y / moment.weight, still };
  }
  return centre;
}

/** The middle of the part that shows lies farther inside the picture than the ball's centre does. */
function centreOfCutBall(shown: Spot, radius: number): Spot {
  const { picture } = shown.still;
  const sides = [
    { x: 0, y: -1 },
    { x: -1, y: 0 },
    { x: 1, y: 0 },
  ];
  const stepped = ({ x, y }: (typeof sides)[number], radii: number) => ({
    ...shown,
    x: shown.x + x * radii * radius,
    y: shown.y + y * radii * radius,
  });
  const outward = sides.reduce((a, b) =>
    depthInside(picture, stepped(b, 1)) < depthInside(picture, stepped(a, 1)) ? b : a,
  );
  return [0, 0.4, 0.8]
    .map((radii) => centreOnOutline(stepped(outward, radii), radius))
    .reduce((a, b) => (b.strength > a.strength ? b : a));
}
