import { CRITERIA } from './criteria.ts';

export const MAX_CRITERION_SCORE = 10;

export function overallScore(rows: readonly { score: number }[]): number {
  const sum = rows.reduce((total, row) => total + row.score, 0);
  return Math.round((sum / (CRITERIA.length * MAX_CRITERION_SCORE)) * 100);
}

export type StatusColour = 'red' | 'amber' | 'green';

export function statusColour(criterionScore: number): StatusColour {
  if (criterionScore <= 4) return 'red';
  return criterionScore <= 7 ? 'amber' : 'green';
}

/** The colours are close in lightness, so a word always goes with them. */
export const STATUS_WORDS: Record<StatusColour, string> = { red: 'Fix', amber: 'Close', green: 'Good' };
