import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CRITERIA } from './criteria.ts';
import { overallScore, statusColour } from './scores.ts';

const SEEDED = { seed: 1 };
const anyScores = fc.array(fc.integer({ min: 0, max: 10 }), { minLength: CRITERIA.length, maxLength: CRITERIA.length });
const overall = (scores: number[]) => overallScore(scores.map((score) => ({ score })));

describe('the overall score', () => {
  it('is the whole number nearest to the share of 180 points', () => {
    const property = fc.property(anyScores, (scores) => {
      const points = scores.reduce((total, score) => total + score, 0);
      expect(Number.isInteger(overall(scores))).toBe(true);
      expect(Math.abs(overall(scores) * 180 - points * 100)).toBeLessThanOrEqual(90);
    });
    fc.assert(property, SEEDED);
  });

  it('never falls when a criterion improves, and weighs all criteria alike', () => {
    const property = fc.property(anyScores, fc.nat(CRITERIA.length - 1), (scores, index) => {
      expect(overall(scores.with(index, 10))).toBeGreaterThanOrEqual(overall(scores));
      expect(overall(scores.toReversed())).toBe(overall(scores));
    });
    fc.assert(property, SEEDED);
  });

  it('is ten times a score that every criterion shares', () => {
    for (let score = 0; score <= 10; score++) expect(overall(CRITERIA.map(() => score))).toBe(10 * score);
  });
});

it('colours 0 to 4 red, 5 to 7 amber and 8 to 10 green', () => {
  expect([0, 4, 5, 7, 8, 10].map(statusColour)).toEqual(['red', 'red', 'amber', 'amber', 'green', 'green']);
});
