import type { Point3, PoseFrame } from '../observation.ts';
import { type Part, PARTS, SIDES } from './parts.ts';
import { mean, quantile, sum } from './signal.ts';

const CHAIN: readonly (readonly [Part, Part])[] = [
  ['shoulder', 'hip'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
];
const CHAIN_SHARE_OF_STATURE = 0.78;

function statureOf(frames: Partial<Point3>[][]): number {
  const chains = frames.map((points) => {
    const length = (a: number, b: number) =>
      Math.hypot(...(['x', 'y', 'z'] as const).map((axis) => (points[a]?.[axis] ?? 0) - (points[b]?.[axis] ?? 0)));
    return mean(SIDES.map((side) => sum(CHAIN.map(([from, to]) => length(PARTS[from][side], PARTS[to][side])))));
  });
  // Above the median, since a limb that points at the camera only ever looks shorter than it is.
  return quantile(chains, 0.65) / CHAIN_SHARE_OF_STATURE;
}

export const statureInPixels = (poses: Pick<PoseFrame, 'landmarks'>[]): number =>
  statureOf(poses.map(({ landmarks }) => landmarks.map(({ x, y }) => ({ x, y }))));

export const statureInMetres = (poses: PoseFrame[]): number => statureOf(poses.map(({ world }) => world));
