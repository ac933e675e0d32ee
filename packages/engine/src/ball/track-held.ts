import { distance, minus } from '../body/geometry.ts';
import { heldCandidates, type BallLook, type HeldBlob } from './held-candidates.ts';
import type { Blob, Still } from './stills.ts';

/** A sighting must score more than this to beat calling the ball unseen. */
const UNSEEN_SCORE = 0.45;
const LOSING_COST = 0.25;
/** For slipping one radius in the hand between frames. */
const SLIP_COST = 0.3;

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
    trails = [null, ...heldCandidates(still, look)].map((blob) =>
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
