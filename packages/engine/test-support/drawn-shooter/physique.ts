import type { Build } from './options.ts';

/** In statures. */
export const LEG = [0.245, 0.246] as const;
export const ARM = [0.172, 0.152] as const;
export const TRUNK = 0.289;
export const ANKLE_HEIGHT = 0.04;
export const HIP_HALF_WIDTH = 0.052;
export const SHOULDER_HALF_WIDTH = 0.105;
export const HAND_LENGTH = 0.1;

const GRAVITY_METRES = 9.81;
const AGES = {
  adult: { metres: 1.85, ballRadius: 0.119, rimHeight: 3.05, rimDistance: 4.2, headSize: 1 },
  child: { metres: 1.38, ballRadius: 0.11, rimHeight: 2.6, rimDistance: 3, headSize: 1.14 },
};

export type Physique = ReturnType<typeof physiqueOf>;

/** The sizes that depend on age, in statures. */
export function physiqueOf({ age }: Build) {
  const { metres, ballRadius, rimHeight, rimDistance, headSize } = AGES[age];
  return {
    metres,
    headSize,
    gravity: GRAVITY_METRES / metres,
    ballRadius: ballRadius / metres,
    rimHeight: rimHeight / metres,
    rimDistance: rimDistance / metres,
  };
}
