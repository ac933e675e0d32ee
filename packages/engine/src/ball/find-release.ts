import { between, distance, ramp } from '../body/geometry.ts';
import type { Path } from './fit-path.ts';
import type { Still } from './stills.ts';
import { FINGERTIP_REACH } from './units.ts';

const STEPS_PER_FRAME = 16;
const MOST_FRAMES_BACK = 6;

/**
 * The last moment at which the ball, traced back along its flight, was within the fingertips' reach of a wrist; or
 * when it came nearest, if the wrists were misplaced. The path's clock starts at `pathStartSec`.
 */
export function findRelease(stills: Still[], path: Path, pathStartSec: number): number {
  const first = stills.findIndex(({ sec }) => sec >= pathStartSec);
  let nearest = { sec: pathStartSec, gap: Infinity };
  for (let index = Math.min(first + 2, stills.length - 1); index > Math.max(0, first - MOST_FRAMES_BACK); index--) {
    const [before, after] = [stills[index - 1]!, stills[index]!];
    for (let step = STEPS_PER_FRAME; step > 0; step--) {
      const sec = before.sec + ((after.sec - before.sec) * step) / STEPS_PER_FRAME;
      const wrists = before.wrists.map((wrist, side) =>
        between(wrist, after.wrists[side]!, ramp(sec, before.sec, after.sec)),
      );
      const gap = Math.min(...wrists.map((wrist) => distance(wrist, path.at(sec - pathStartSec))));
      if (gap <= FINGERTIP_REACH) return sec;
      if (gap < nearest.gap) nearest = { sec, gap };
    }
  }
  return nearest.sec;
}
