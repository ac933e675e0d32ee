import type { Path } from './fit-path.ts';
import type { Spot } from './stills.ts';

/** A released ball, in the pixels of the stills. */
export interface Shot {
  releaseSec: number;
  timeScale: number | null;
  radius: number;
  held: Spot[];
  flight: Spot[];
  /** On a clock that starts at the release. */
  launch: Path | null;
}

export type NoShotReason = 'no_ball' | 'never_left_hands' | 'not_a_shot' | 'clip_ends' | 'no_headroom';
