import { distance, minus, ramp, toRadians } from '../body/geometry.ts';
import { sum } from '../body/signal.ts';
import type { Point } from '../observation.ts';
import { liftUpTo } from './lift.ts';
import { movingBlobs } from './moving-blobs.ts';
import { distanceToHands, handHeight, higherWrist, type Blob, type Still } from './stills.ts';
import { boxAround, depthInside } from './thumbnail.ts';
import { ARM_REACH, FINGERTIP_REACH, gravityAtSpeed, STATURE, USUAL_RADIUS } from './units.ts';

/** A shot leaves a hand that is at least this far over the shoulders, and has just risen. */
const LOWEST_HAND = 0.04 * STATURE;
const LEAST_HAND_RISE = 0.06 * STATURE;
const FIRST_SIGHTING_REACH = 0.42 * STATURE;
/** Per second of the file: from an eighth of a soft shot's speed to a heave's. */
const SPEED = { least: 0.25 * STATURE, most: 8 * STATURE };
const FLATTEST_DEG = 15;
const MOST_MISSED_FRAMES = 4;
const MOST_FRAMES = 28;
const RECENT_BLOBS = 4;

/** The best run of moving, ball-sized blobs that rises away from a raised hand. It may be noise: see `evidenceFor`. */
export function findFlight(stills: Still[]): Blob[] {
  const nearHands = stills.map((_, index) => {
    const heights = liftUpTo(stills, index).map(handHeight);
    const height = Math.max(...heights.slice(-3));
    return height >= LOWEST_HAND && height - Math.min(...heights) >= LEAST_HAND_RISE
      ? blobsOverHands(stills, index)
      : [];
  });
  let best: Blob[] = [];
  nearHands.forEach((blobs, index) => {
    for (const first of blobs.filter((blob) => distanceToHands(blob.still, blob) < FIRST_SIGHTING_REACH)) {
      for (const second of nearHands
        .slice(index + 1, index + 3)
        .flat()
        .filter((blob) => isRisingAway(first, blob))) {
        if (isPartOf(best, first) && isPartOf(best, second)) continue;
        const run = extend([first, second], stills);
        if (evidenceFor(run) > evidenceFor(best)) best = run;
      }
    }
  });
  return best;
}

/** Roughly the number of frames that clearly show a ball where no hand could be holding it. */
export function evidenceFor(run: Blob[]): number {
  // A hand or a swaying branch makes many faint blobs, which must not outweigh a few clear ones.
  const clearness = (blob: Blob) => ramp(blob.score, 0.25, 0.65) ** 1.5;
  const beyondArm = (blob: Blob) => ramp(distance(blob.still.shoulders, blob), ARM_REACH.usual, ARM_REACH.full);
  const beyondHands = (blob: Blob) => ramp(distanceToHands(blob.still, blob) / FINGERTIP_REACH, 0.8, 1.4);
  return sum(run.map((blob) => clearness(blob) * beyondArm(blob) * beyondHands(blob)));
}

function blobsOverHands(stills: Still[], index: number): Blob[] {
  const still = stills[index]!;
  const box = boxAround([higherWrist(still)], FIRST_SIGHTING_REACH + 0.25 * STATURE);
  return movingBlobs(stills, index, { ...box, height: Math.round(still.head.y + USUAL_RADIUS) - box.y }).filter(
    (blob) => blob.y < still.head.y - USUAL_RADIUS && distance(still.shoulders, blob) > ARM_REACH.short,
  );
}

function isPartOf(run: Blob[], blob: Blob): boolean {
  return run.some((other) => other.still === blob.still && distance(other, blob) < 1);
}

function velocityBetween(from: Blob, to: Blob): Point {
  const sec = to.still.sec - from.still.sec;
  return { x: (to.x - from.x) / sec, y: (to.y - from.y) / sec };
}

function isRisingAway(first: Blob, second: Blob): boolean {
  const { x, y } = velocityBetween(first, second);
  const speed = Math.hypot(x, y);
  const leaves =
    distanceToHands(second.still, second) > Math.max(0.8 * FINGERTIP_REACH, distanceToHands(first.still, first));
  return leaves && -y > speed * Math.sin(toRadians(FLATTEST_DEG)) && speed > SPEED.least && speed < SPEED.most;
}

/** Adds the blob nearest to where the flight so far leads, frame by frame, until the ball is lost or out of sight. */
function extend(run: Blob[], stills: Still[]): Blob[] {
  const launch = velocityBetween(run[0]!, run[1]!);
  const gravity = gravityAtSpeed(Math.hypot(launch.x, launch.y));
  const start = stills.indexOf(run[1]!.still) + 1;
  let missed = 0;
  for (let index = start; index < Math.min(stills.length, start + MOST_FRAMES); index++) {
    const { sec, picture } = stills[index]!;
    const [earlier, last] = [run.slice(-RECENT_BLOBS)[0]!, run.at(-1)!];
    const [velocity, ahead] = [velocityBetween(earlier, last), sec - last.still.sec];
    const move = { x: velocity.x * ahead, y: (velocity.y + (gravity * (sec - earlier.still.sec)) / 2) * ahead };
    const expected = { x: last.x + move.x, y: last.y + move.y };
    if (depthInside(picture, expected) < -1.5 * USUAL_RADIUS) break;

    // Uneven frame times and the hand's last push put the ball early or late on its path, but not off it.
    const travel = Math.hypot(move.x, move.y) || 1;
    const stride = travel / (missed + 1);
    const slack = { along: 0.5 * USUAL_RADIUS + 0.7 * stride, across: 0.45 * USUAL_RADIUS + 0.15 * travel };
    const offPath = (blob: Blob) => {
      const { x, y } = minus(blob, expected);
      return Math.hypot((x * move.x + y * move.y) / slack.along, (y * move.x - x * move.y) / slack.across) / travel;
    };
    const [nearest] = movingBlobs(stills, index, boxAround([expected], slack.along + 2 * USUAL_RADIUS))
      .filter((blob) => offPath(blob) < 1)
      .sort((a, b) => offPath(a) - a.score - (offPath(b) - b.score));
    if (nearest) run.push(nearest);
    missed = nearest ? 0 : missed + 1;
    // A ball lost at the picture's edge has gone out of it.
    const patience =
      depthInside(last.still.picture, last) < USUAL_RADIUS ? 1 : Math.min(run.length - 1, MOST_MISSED_FRAMES);
    if (missed > patience) break;
  }
  return run;
}
