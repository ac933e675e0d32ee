import type { Hand } from '@shot-analysis/core';
import { meanOver } from './signal.ts';
import type { Skeleton } from './skeleton.ts';

/** Statures by which one hand must outreach the other before the player's own word stops counting. */
const TIE = 0.01;

/** The shooting hand is the one that goes on up and out after the ball, while the guide hand stays behind. */
export function findShootingHand(skeleton: Skeleton, direction: 1 | -1, stated: Hand | undefined): Hand {
  const reach = (side: Hand) =>
    meanOver(
      (t) => {
        const { x, y } = skeleton[side].wrist.pixel(t);
        return (0.3 * direction * x - y) / skeleton.stature;
      },
      [-0.03, 0.3],
    );
  const lead = reach('right') - reach('left');
  if (stated && Math.abs(lead) < TIE) return stated;
  return lead >= 0 ? 'right' : 'left';
}
