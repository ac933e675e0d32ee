import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CRITERIA } from '../shot/criteria.ts';
import { compareShots, signedChange } from './compare-shots.ts';

function shot(
  createdAt: string,
  overallScore: number,
  changes: object = {},
  row: (index: number) => object = () => ({}),
) {
  const criteria = CRITERIA.map((criterion, index) => ({ criterion, score: 6, confidence: 'measured', ...row(index) }));
  return { createdAt, overallScore, view: 'side', bands: 'adult', rubricVersion: '1', criteria, ...changes } as any;
}
const [MONDAY, TUESDAY] = ['2027-01-04T10:00:00Z', '2027-01-05T10:00:00Z'];

describe('compareShots', () => {
  it('gives newer minus older, whichever comes first', () => {
    const scores = fc.array(fc.integer({ min: 0, max: 10 }), { minLength: 18, maxLength: 18 });
    fc.assert(
      fc.property(scores, scores, (before, after) => {
        const older = shot(MONDAY, 62, {}, (index) => ({ score: before[index] }));
        const newer = shot(TUESDAY, 71, {}, (index) => ({ score: after[index] }));
        const comparison = compareShots(newer, older);
        expect(comparison).toEqual(compareShots(older, newer));
        expect(comparison.overallChange).toBe(9);
        expect(comparison.rows.map((row) => row.change)).toEqual(after.map((score, index) => score - before[index]!));
        expect(comparison.cautions).toEqual([]);
      }),
      { seed: 4 },
    );
  });

  it('claims no change where either shot hides the criterion', () => {
    const older = shot(MONDAY, 62, {}, (index) => (index === 0 ? { confidence: 'not_seen' } : {}));
    const newer = shot(TUESDAY, 71, {}, (index) => ({ score: 8, confidence: index === 1 ? 'not_seen' : 'estimated' }));
    expect(compareShots(older, newer).rows.slice(0, 3)).toMatchObject([
      { change: null },
      { change: null },
      { change: 2 },
    ]);
  });

  it('names a different view, bands and rubric', () => {
    const newer = shot(TUESDAY, 71, { view: 'front', rubricVersion: '2' });
    expect(compareShots(shot(MONDAY, 62, { bands: 'youth' }), newer).cautions).toEqual([
      expect.stringContaining('older shot was filmed from the side and the newer from the front'),
      expect.stringContaining('youth targets and the newer to adult'),
      expect.stringContaining('version 1 to 2'),
    ]);
  });
});

it('signs a change', () => {
  expect([9, -3, 0, -0].map(signedChange)).toEqual(['+9', '−3', '0', '0']);
});
