import { MAX_CRITERION_SCORE } from '@shot-analysis/core';

/** One end of a band: the last value that is still good, and the value that is a clear fault. */
export interface Edge {
  good: number;
  fault: number;
}

/** An end is left out where no value is too low, or too high. */
export interface Band {
  low?: Edge;
  high?: Edge;
}

const SCORE_AT_FAULT = 4;

/** 10 inside the band, falling in a straight line to 4 at the fault value and on to 0. Not rounded. */
export function scoreInBand(value: number, band: Band): { points: number; miss: keyof Band | null } {
  for (const miss of ['low', 'high'] as const) {
    const edge = band[miss];
    const towardsFault = edge ? (value - edge.good) / (edge.fault - edge.good) : 0;
    if (towardsFault > 0) {
      return { points: Math.max(0, MAX_CRITERION_SCORE - (MAX_CRITERION_SCORE - SCORE_AT_FAULT) * towardsFault), miss };
    }
  }
  return { points: MAX_CRITERION_SCORE, miss: null };
}
