import { distance } from '../body/geometry.ts';
import type { Point } from '../observation.ts';
import { median } from '../body/signal.ts';
import type { Box } from '../video/frame.ts';
import { depthInside, type Thumbnail } from './thumbnail.ts';

/** A square of background with edges in two directions, so that its motion can be told in both. */
interface Corner extends Point {
  xx: number;
  xy: number;
  yy: number;
  sharpness: number;
}

const HALF_PATCH = 4;
const CELL = 20;
const MOST_CORNERS = 36;
const FEWEST_CORNERS = 4;
const FAINTEST_CORNER = 150;
/** The most that the camera's step can differ from the step before. */
const LARGEST_JERK = 9;
/** Frames are matched to a key frame, not to their neighbours, so that errors do not add up. */
const KEY_LASTS = { frames: 12, travel: 8 };
const AGREEMENT = 0.5;
const LARGEST_STILL_SHIFT = 0.2;

/** How far the background has moved since the first thumbnail, by their green channel. `people` holds the area to ignore in each. */
export function findCameraMotion(pictures: Thumbnail[], people: Box[]): Point[] {
  const shifts: Point[] = [{ x: 0, y: 0 }];
  let key = 0;
  let corners = findCorners(pictures[0]!, people[0]!);
  for (let index = 1; index < pictures.length; index++) {
    const [base, last, earlier] = [shifts[key]!, shifts[index - 1]!, shifts[Math.max(0, index - 2)]!];
    const expected = { x: Math.round(2 * last.x - earlier.x - base.x), y: Math.round(2 * last.y - earlier.y - base.y) };
    const clear = corners.filter(
      ({ x, y }) => depthInside(people[index]!, { x: x + expected.x, y: y + expected.y }) < 0,
    );
    const moved = matchCorners(pictures[key]!, pictures[index]!, clear, expected) ?? {
      x: last.x - base.x,
      y: last.y - base.y,
    };
    shifts.push({ x: base.x + moved.x, y: base.y + moved.y });
    if (index - key >= KEY_LASTS.frames || Math.hypot(moved.x, moved.y) > KEY_LASTS.travel) {
      key = index;
      corners = findCorners(pictures[index]!, people[index]!);
    }
  }
  return shifts.every(({ x, y }) => Math.hypot(x, y) < LARGEST_STILL_SHIFT)
    ? shifts.map(() => ({ x: 0, y: 0 }))
    : shifts;
}

const greenAt = (width: number, x: number, y: number) => (3 * (y * width + x) + 1) | 0;

function cornerAt({ width, pixels }: Thumbnail, x: number, y: number): Corner {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let row = y - HALF_PATCH; row <= y + HALF_PATCH; row++) {
    for (let at = greenAt(width, x - HALF_PATCH, row), end = at + 6 * HALF_PATCH; at <= end; at += 3) {
      const across = (pixels[at + 3]! - pixels[at - 3]!) / 2;
      const down = (pixels[at + 3 * width]! - pixels[at - 3 * width]!) / 2;
      xx += across * across;
      xy += across * down;
      yy += down * down;
    }
  }
  return { x, y, xx, xy, yy, sharpness: (xx + yy - Math.sqrt((xx - yy) ** 2 + 4 * xy * xy)) / 2 };
}

/** The sharpest corner of each cell, thinned evenly, so that a caption or one busy tree cannot outvote the scene. */
function findCorners(picture: Thumbnail, person: Box): Corner[] {
  const best = new Map<number, Corner>();
  const [margin, stride] = [2 * HALF_PATCH, 2 * HALF_PATCH - 1];
  for (let y = margin; y < picture.height - margin; y += stride) {
    for (let x = margin; x < picture.width - margin; x += stride) {
      if (depthInside(person, { x, y }) >= 0) continue;
      const corner = cornerAt(picture, x, y);
      const cell = Math.floor(y / CELL) * picture.width + Math.floor(x / CELL);
      if (corner.sharpness > (best.get(cell)?.sharpness ?? FAINTEST_CORNER)) best.set(cell, corner);
    }
  }
  const every = Math.ceil(best.size / MOST_CORNERS);
  return [...best.values()].filter((_, index) => index % every === 0);
}

function matchCorners(key: Thumbnail, picture: Thumbnail, corners: Corner[], expected: Point): Point | null {
  if (corners.length < FEWEST_CORNERS) return null;
  function startingAt(rough: Point) {
    const exact = corners.flatMap((corner) => exactShift(key, picture, corner, rough) ?? []);
    const shift = { x: median(exact.map(({ x }) => x)), y: median(exact.map(({ y }) => y)) };
    return { shift, found: exact.length, agreeing: exact.filter((one) => distance(one, shift) < AGREEMENT).length };
  }
  // The camera mostly carries on as it was going, which spares the search.
  const steady = startingAt(expected);
  if (steady.agreeing >= 0.6 * corners.length) return steady.shift;
  const searched = startingAt(roughShift(key, picture, corners, expected));
  return searched.found < FEWEST_CORNERS ? null : searched.shift;
}

/** The whole-pixel shift at which the corners, sparsely sampled, match best. */
function roughShift(key: Thumbnail, { width, height, pixels }: Thumbnail, corners: Corner[], expected: Point): Point {
  const [mostPerPixel, outsidePerPixel] = [30, 12];
  function mismatch(dx: number, dy: number, limit: number): number {
    let total = 0;
    for (const { x, y } of corners) {
      if (Math.min(x + dx, y + dy, width - 1 - x - dx, height - 1 - y - dy) < 3) total += 16 * outsidePerPixel;
      else {
        for (let row = y - 3; row <= y + 3; row += 2) {
          for (let at = greenAt(width, x - 3, row), end = at + 18; at <= end; at += 6) {
            total += Math.min(mostPerPixel, Math.abs(key.pixels[at]! - pixels[at + 3 * (dy * width + dx)]!));
          }
        }
      }
      if (total >= limit) break;
    }
    return total;
  }

  let best = { ...expected, cost: mismatch(expected.x, expected.y, Infinity) };
  for (let y = expected.y - LARGEST_JERK; y <= expected.y + LARGEST_JERK; y++) {
    for (let x = expected.x - LARGEST_JERK; x <= expected.x + LARGEST_JERK; x++) {
      const cost = mismatch(x, y, best.cost);
      if (cost < best.cost) best = { x, y, cost };
    }
  }
  return best;
}

/** Lucas–Kanade steps from the rough shift. Null when the corner has left the picture or is covered. */
function exactShift(key: Thumbnail, picture: Thumbnail, corner: Corner, rough: Point): Point | null {
  const { width, pixels } = picture;
  const { xx, xy, yy } = corner;
  let { x, y } = rough;
  for (let step = 0; step < 5; step++) {
    if (depthInside(picture, { x: corner.x + x, y: corner.y + y }) <= HALF_PATCH + 1) return null;
    const u = x - Math.floor(x);
    const v = y - Math.floor(y);
    const offset = (3 * (Math.floor(y) * width + Math.floor(x))) | 0;
    let pullX = 0;
    let pullY = 0;
    for (let row = corner.y - HALF_PATCH; row <= corner.y + HALF_PATCH; row++) {
      for (let at = greenAt(width, corner.x - HALF_PATCH, row), end = at + 6 * HALF_PATCH; at <= end; at += 3) {
        const to = at + offset;
        const upper = (1 - u) * pixels[to]! + u * pixels[to + 3]!;
        const lower = (1 - u) * pixels[to + 3 * width]! + u * pixels[to + 3 * width + 3]!;
        const error = key.pixels[at]! - (1 - v) * upper - v * lower;
        pullX += (error * (key.pixels[at + 3]! - key.pixels[at - 3]!)) / 2;
        pullY += (error * (key.pixels[at + 3 * width]! - key.pixels[at - 3 * width]!)) / 2;
      }
    }
    const dx = (yy * pullX - xy * pullY) / (xx * yy - xy * xy);
    const dy = (xx * pullY - xy * pullX) / (xx * yy - xy * xy);
    x += dx;
    y += dy;
    if (Math.abs(dx) + Math.abs(dy) < 0.06) break;
  }
  return Math.hypot(x - rough.x, y - rough.y) < HALF_PATCH ? { x, y } : null;
}
