import { bandsFor, type Hand, type Level, type ShotOutcome } from '@shot-analysis/core';
import { judgeShot } from './judge-shot.ts';
import { observeShot, type ObserveOptions } from './observe-shot.ts';

export interface AnalyzeOptions extends ObserveOptions {
  /** Only breaks a tie about which arm shoots. */
  hand?: Hand;
  level?: Level;
  age?: number;
}

/**
 * Scores the shot in a video file, or says why it needs a retake. The same bytes always give the same result.
 * It throws only for a fault of our own, such as a missing ffmpeg, and with the signal's reason on abort.
 */
export async function analyzeClip(path: string, options: AnalyzeOptions = {}): Promise<ShotOutcome> {
  const observed = await observeShot(path, options);
  const outcome =
    observed.status === 'failed'
      ? observed
      : judgeShot(observed.observation, { bands: bandsFor(options), hand: options.hand });
  options.onProgress?.(1);
  return outcome;
}
