import { distance, minus, ramp } from '../body/geometry.ts';
import { colourMatch, type BallColours } from './ball-colours.ts';
import { novelty } from './novelty.ts';
import { roundness } from './roundness.ts';
import { blur, discContrast, emptyMap, findPeaks } from './score-map.ts';
import { distanceToHands, type Blob, type Still } from './stills.ts';
import { boxAround, indexIn, overlap, type Thumbnail } from './thumbnail.ts';
import { FINGERTIP_REACH, STATURE } from './units.ts';

export interface BallLook {
  radius: number;
  /** Null until the ball has been seen. */
  colours: BallColours | null;
  /** Pictures from after the ball has gone, to tell it from round things in the scene. */
  without: Thumbnail[];
}

export interface HeldBlob extends Blob {
  roundness: number;
}

/** The score that a ball reaches when it is clear of the body, and that empty hands do not. */
export const SURELY_A_BALL = 0.85;
/** A sighting that scores less than this share of the ball's best is a hand or a shadow. */
export const CONVINCING_SHARE = 0.72;

const SEARCH_REACH = 1.4 * FINGERTIP_REACH;
const HEAD_RADIUS = 0.06 * STATURE;
/** A sighting must score more than this to beat calling the ball unseen. */
const UNSEEN_SCORE = 0.45;
const LOSING_COST = 0.25;
const SLIP_COST = 0.3;

/** The places near the hands that look most like the ball. */
function candidatesIn(still: Still, { radius, colours, without }: BallLook): HeldBlob[] {
  const { picture } = still;
  const box = overlap(picture, boxAround(still.wrists, SEARCH_REACH + radius));
  const round = roundness(picture, box, radius).values;
  const moved = blur(
    novelty(
      picture,
      without.filter((other) => other !== picture),
      box,
    ),
    Math.round(0.7 * radius),
  ).values;
  const match = colours && colourMatch(picture, box, colours);
  const [filled, distinct] = match
    ? [blur(match, Math.round(0.7 * radius)).values, discContrast(match, radius).values]
    : [];

  const map = emptyMap(box);
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    for (let x = box.x; x < box.x + box.width; x++, at++) {
      const look = round[at]! + (filled && distinct ? (filled[at]! + distinct[at]!) / 2 : 0.3);
      if (look < UNSEEN_SCORE / 2) continue;
      const inReach = ramp(distanceToHands(still, { x, y }), SEARCH_REACH, 0.85 * FINGERTIP_REACH);
      const offHead = 0.5 + 0.5 * ramp(distance(still.head, { x, y }), 0.5 * HEAD_RADIUS, 1.3 * HEAD_RADIUS);
      map.values[at] = look * (0.6 + 0.4 * moved[at]!) * Math.sqrt(inReach) * offHead;
    }
  }
  return findPeaks(map, { least: UNSEEN_SCORE / 2, spacing: 0.6 * radius, most: 6 }).map((peak) => ({
    ...peak,
    still,
    roundness: round[indexIn(box, Math.round(peak.x), Math.round(peak.y))]!,
  }));
}

/** How far the ball would have slipped between two sightings, in whichever hand explains its move best. */
function slip(from: Blob, to: Blob): number {
  const handMoves = to.still.wrists.map((wrist, side) => minus(wrist, from.still.wrists[side]!));
  return Math.min(distance(from, to), ...handMoves.map((move) => distance(minus(to, from), move)));
}

interface Trail {
  /** Null where the ball is unseen. */
  blob: HeldBlob | null;
  total: number;
  before: Trail | null;
}

/** The ball in the hands: the run of sightings that looks most like it and moves most like them (Viterbi's method). */
export function trackHeld(stills: Still[], look: BallLook): HeldBlob[] {
  const stepCost = (from: Blob | null, to: Blob | null) => {
    if (from && to) return SLIP_COST * (slip(from, to) / look.radius) ** 2;
    return from === to ? 0 : LOSING_COST;
  };
  const bestOf = (options: Trail[]) => options.reduce((best, trail) => (trail.total > best.total ? trail : best));

  let trails: Trail[] = [{ blob: null, total: 0, before: null }];
  for (const still of stills) {
    const earlier = trails;
    trails = [null, ...candidatesIn(still, look)].map((blob) =>
      bestOf(
        earlier.map((before) => ({
          blob,
          before,
          total: before.total + (blob?.score ?? UNSEEN_SCORE) - stepCost(before.blob, blob),
        })),
      ),
    );
  }

  const held: HeldBlob[] = [];
  for (let trail: Trail | null = bestOf(trails); trail; trail = trail.before) if (trail.blob) held.unshift(trail.blob);
  return held;
}
