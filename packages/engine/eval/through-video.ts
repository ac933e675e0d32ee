import type { ShotObservation } from '../src/observation.ts';
import { observeShot } from '../src/observe-shot.ts';
import { drawnClip } from '../test-support/drawn-shooter/index.ts';
import type { Observe } from './known-answers.ts';

const observed = new Map<string, ShotObservation>();

/** Draws the shot to a video file and watches it as the engine watches any upload. */
export const throughVideo: Observe = async (options) => {
  const path = await drawnClip(options);
  if (!observed.has(path)) {
    const result = await observeShot(path);
    if (result.status === 'failed') throw new Error(`Sent back as ${result.errorCode}: ${JSON.stringify(options)}`);
    observed.set(path, result.observation);
  }
  return observed.get(path)!;
};
