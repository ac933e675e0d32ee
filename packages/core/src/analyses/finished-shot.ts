import type { CriterionResult, ScoredShot } from '../shot/result.ts';
import type { Analysis } from './schemas.ts';

/** An analysis whose result is there. */
export type FinishedAnalysis = Analysis & Omit<ScoredShot, 'releaseSec'>;

export function isFinished(analysis: Analysis): analysis is FinishedAnalysis {
  return analysis.status === 'done';
}

/** The rows of the top fixes, the one that matters most first. */
export function topFixRows({ criteria, topFixes }: Pick<ScoredShot, 'criteria' | 'topFixes'>): CriterionResult[] {
  return topFixes.flatMap((fix) => criteria.filter((row) => row.criterion === fix));
}
