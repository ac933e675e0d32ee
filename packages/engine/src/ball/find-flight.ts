import { distance } from '../body/geometry.ts';
import { sum } from '../body/signal.ts';
import { fitPath, type Belief, type Path } from './fit-path.ts';
import { novelty } from './novelty.ts';
import { discContrast, findPeaks, type Peak } from './score-map.ts';
import { distanceToHands, handHeight, type Spot, type Still } from './stills.ts';
import { depthInside, overlap } from './thumbnail.ts';
import { FINGERTIP_REACH, STATURE, USUAL_GRAVITY, USUAL_LAUNCH_SPEED, USUAL_RADIUS } from './units.ts';

export type Blob = Spot & Peak;

/** A flying ball clears its own width in this many frames, even in slow motion. */
const COMPARE_FRAMES = 5;
const BLOBS = { least: 0.25, spacing: USUAL_RADIUS, most: 24 };
/** A shot leaves a hand that is at least this far over the shoulders. */
const LOWEST_HAND = 0.06 * STATURE;
const FIRST_SIGHTING_REACH = 0.42 * STATURE;
/** Per second of the file: from an eighth of a soft shot's speed to a heave's. */
const SPEED = { least: 0.25 * STATURE, most: 8 * STATURE };
const FLATTEST_DEG = 15;
const MOST_MISSED_FRAMES = 4;
const MOST_FRAMES = 30;
const RECENT_BLOBS = 7;

/** The best run of moving, ball-sized blobs that rises away from a raised hand. It may be noise: the caller judges. */
export function findFlight(stills: Still[]): Blob[] {
  const blobsIn = blobFinder(stills);
  let best: Blob[] = [];
  stills.forEach((still, index) => {
    if (handHeight(still) < LOWEST_HAND) return;
    for (const first of blobsIn(index).filter(isJustReleased)) {
      if (best.includes(first)) continue;
      for (const next of [index + 1, index + 2].filter((later) => later < stills.length)) {
        for (const second of blobsIn(next).filter((blob) => isRisingAway(first, blob))) {
          const run = extend([first, second], next, stills, blobsIn);
          if (evidenceFor(run) > evidenceFor(best)) best = run;
        }
      }
    }
  });
  return best;
}

/** Roughly the number of frames that clearly show a ball away from the hands. */
export function evidenceFor(run: Blob[]): number {
  return sum(
    run.map((blob) => blob.score ** 2 * Math.min(1, distanceToHands(blob.still, blob) / (2 * FINGERTIP_REACH)) ** 2),
  );
}

/** A shot's shape is the same at any playback speed, so its speed tells the gravity to expect. */
export function gravityAtSpeed(speed: number): Belief {
  const value = USUAL_GRAVITY * Math.min(1, (speed / USUAL_LAUNCH_SPEED) ** 2);
  return { value, error: value };
}

function blobFinder(stills: Still[]): (index: number) => Blob[] {
  const found = new Map<number, Blob[]>();
  function find(index: number): Blob[] {
    const still = stills[index]!;
    const { picture } = still;
    const others = [Math.max(0, index - COMPARE_FRAMES), index + COMPARE_FRAMES].flatMap(
      (other) => stills[other]?.picture ?? [],
    );
    const overShoulders = overlap(picture, { ...picture, height: Math.round(still.shoulders.y) - picture.y });
    return findPeaks(discContrast(novelty(picture, others, overShoulders), USUAL_RADIUS), BLOBS).map((peak) => ({
      ...peak,
      still,
    }));
  }
  return (index) => found.get(index) ?? found.set(index, find(index)).get(index)!;
}

function isJustReleased(blob: Blob): boolean {
  const reach = distanceToHands(blob.still, blob);
  return (
    reach > 0.8 * FINGERTIP_REACH &&
    reach < FIRST_SIGHTING_REACH &&
    blob.y < blob.still.shoulders.y - handHeight(blob.still)
  );
}

function isRisingAway(first: Blob, second: Blob): boolean {
  const speed = distance(first, second) / (second.still.sec - first.still.sec);
  const rises = first.y - second.y > distance(first, second) * Math.sin((FLATTEST_DEG * Math.PI) / 180);
  const leaves = distanceToHands(second.still, second) > Math.max(FINGERTIP_REACH, distanceToHands(first.still, first));
  return rises && leaves && speed > SPEED.least && speed < SPEED.most;
}

/** Adds the blob nearest to where the flight so far leads, frame by frame, until the ball is lost or out of sight. */
function extend(run: Blob[], lastIndex: number, stills: Still[], blobsIn: (index: number) => Blob[]): Blob[] {
  const start = run[0]!.still.sec;
  const speed = distance(run[0]!, run[1]!) / (run[1]!.still.sec - start);
  const fit = (): Path =>
    fitPath(
      run.slice(-RECENT_BLOBS).map(({ x, y, still }) => ({ x, y, t: still.sec - start, error: 1 })),
      gravityAtSpeed(speed),
    );
  let path = fit();
  const end = Math.min(stills.length, lastIndex + MOST_FRAMES);
  for (
    let index = lastIndex + 1, missed = 0;
    index < end && missed <= Math.min(run.length - 1, MOST_MISSED_FRAMES);
    index++
  ) {
    const expected = path.at(stills[index]!.sec - start);
    if (depthInside(stills[index]!.picture, expected) < -USUAL_RADIUS) break;
    const slack = 0.5 * USUAL_RADIUS + (run.length < 4 ? 0.4 : 0.25) * distance(expected, run.at(-1)!);
    const [nearest] = blobsIn(index)
      .filter((blob) => distance(blob, expected) < slack)
      .sort((a, b) => distance(a, expected) - distance(b, expected));
    missed = nearest ? 0 : missed + 1;
    if (!nearest) continue;
    run.push(nearest);
    path = fit();
  }
  return run;
}
