import type { Crop } from '../models/crop-image.ts';
import type { Track } from './people-tracker.ts';

/**
 * A person's crop at any moment: the mean of the crops around it, weighted by a bell of `spreadSec`. Unlike a crop
 * taken from the frame before, it does not lag, and one bad frame cannot drag the following ones away.
 */
export function cropAt(track: Track, sec: number, spreadSec = 0.08): Crop {
  const distances = track.map((pose) => ((pose.sec - sec) / spreadSec) ** 2 / 2);
  const nearest = Math.min(...distances);
  const weights = distances.map((distance) => Math.exp(nearest - distance));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const blend = (part: 'x' | 'y' | 'side' | 'turn') =>
    track.reduce((sum, { crop }, index) => sum + crop[part] * weights[index]!, 0) / total;
  return { x: blend('x'), y: blend('y'), side: blend('side'), turn: blend('turn') };
}
