import { meanOverBox } from './brightness.ts';
import type { Box, Frame } from './frame.ts';

const NEIGHBOURS = 3;
/** A repeat differs from the frame before it only by compression noise: this share of the motion around it, or less. */
const REPEAT_SHARE = 0.12;
const NOISE_LEVELS = 6;

/**
 * Leaves out the frames that only repeat the one before, as when 24 fps is carried in 30. They would read as the
 * player stopping and starting. `box` is where the motion is.
 */
export async function* withoutRepeats(frames: AsyncIterable<Frame> | Frame[], box: Box): AsyncGenerator<Frame> {
  const seen: Frame[] = [];
  const changes: number[] = [];
  const isDistinct = (index: number) => {
    const before = changes.slice(Math.max(1, index - NEIGHBOURS), index);
    const after = changes.slice(index + 1, index + 1 + NEIGHBOURS);
    return changes[index]! >= REPEAT_SHARE * Math.min(Math.max(0, ...before), Math.max(0, ...after));
  };
  let next = 0;
  for await (const frame of frames) {
    changes.push(seen.length === 0 ? Infinity : change(seen.at(-1)!, frame, box));
    seen.push(frame);
    for (; next < seen.length - NEIGHBOURS; next++) if (isDistinct(next)) yield seen[next]!;
  }
  for (; next < seen.length; next++) if (isDistinct(next)) yield seen[next]!;
}

function change(before: Frame, after: Frame, box: Box): number {
  return meanOverBox(after, box, (green) =>
    Math.max(0, Math.abs(after.rgb[green]! - before.rgb[green]!) - NOISE_LEVELS),
  );
}
