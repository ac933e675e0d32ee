import { ramp } from '../body/geometry.ts';

import { colourMatch, type BallColours } from './ball-colours.ts';
import { novelty } from './novelty.ts';
import { findEdges, roundnessIn } from './roundness.ts';
import { discContrast, discMean, emptyMap, findPeaks } from './score-map.ts';
import type { Blob, Still } from './stills.ts';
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

/** The score that a ball reaches when it is clear of the body, and that empty hands seldom do. */
export const SURELY_A_BALL = 0.85;
/** A sighting that scores less than this share of the ball's best is a hand or a shadow. */
export const CONVINCING_SHARE = 0.72;

/** Past the fingertips, since the pose model can be a hand's length out. */
const SEARCH_REACH = 1.4 * FINGERTIP_REACH;
const HEAD_RADIUS = 0.06 * STATURE;
const FAINTEST = 0.22;
const UNKNOWN_COLOUR_SCORE = 0.3;

const lengthOf = (x: number, y: number) => Math.sqrt(x * x + y * y);

/** The places near the hands that look most like the ball: round, of its colours, gone later, and not the head. */
export function heldCandidates(still: Still, { radius, colours, without }: BallLook): HeldBlob[] {
  const { picture, wrists, head } = still;
  const [left, right] = [wrists[0]!, wrists[1]!];
  const centres = overlap(picture, boxAround(wrists, SEARCH_REACH));
  const reach = boxAround(wrists, SEARCH_REACH + Math.ceil(radius));
  const area = overlap(picture, reach);
  const roundnessAt = roundnessIn(findEdges(picture, reach), radius);
  const gone = discMean(
    novelty(
      picture,
      without.filter((other) => other !== picture),
      area,
    ),
    radius,
  ).values;
  const match = colours && colourMatch(picture, area, colours);
  const filled = match && discMean(match, radius);
  const distinct = match && filled && discContrast(match, radius, filled).values;

  const scores = emptyMap(centres);
  for (let y = centres.y, out = 0; y < centres.y + centres.height; y++) {
    for (let x = centres.x, at = indexIn(area, x, y); x < centres.x + centres.width; x++, at++, out++) {
      const fromHand = Math.min(lengthOf(left.x - x, left.y - y), lengthOf(right.x - x, right.y - y));
      if (fromHand >= SEARCH_REACH) continue;
      const look =
        roundnessAt(x, y) + (filled && distinct ? (filled.values[at]! + distinct[at]!) / 2 : UNKNOWN_COLOUR_SCORE);
      if (look < FAINTEST) continue;
      const inReach = Math.sqrt(ramp(fromHand, SEARCH_REACH, 0.85 * FINGERTIP_REACH));
      const offHead = 0.5 + 0.5 * ramp(lengthOf(head.x - x, head.y - y), 0.5 * HEAD_RADIUS, 1.3 * HEAD_RADIUS);
      scores.values[out] = look * (0.6 + 0.4 * gone[at]!) * inReach * offHead;
    }
  }
  return findPeaks(scores, { least: FAINTEST, spacing: 0.6 * radius, most: 6 }).map((peak) => ({
    ...peak,
    still,
    roundness: roundnessAt(Math.round(peak.x), Math.round(peak.y)),
  }));
}
