import { bandsSchema, CRITERIA } from '@shot-analysis/core';
import { describe, expect, it } from 'vitest';
import { type Knob, KNOBS } from '../../test-support/form-knobs.ts';
import { describeShot } from '../phases/shot.ts';
import { assess } from '../scoring/findings.ts';
import { RUBRIC } from './rubric.ts';
import { bandOf, type Measure, type Reading } from './rule.ts';

/** Gives a function that turns the knob until the measure, read from the landmarks, comes near a wanted value. */
function tuner(measure: Measure, { range, observe }: Knob) {
  const tried: (Reading & { setting: number })[] = [];
  const attempt = (setting: number) => {
    const reading = measure.read(describeShot(observe(setting), 'right'));
    if (!reading) throw new Error(`Nothing was read at ${setting}`);
    tried.push({ ...reading, setting });
    tried.sort((a, b) => a.setting - b.setting);
  };
  return (wanted: number, tolerance: number) => {
    if (tried.length === 0) range.forEach(attempt);
    for (let step = 0; step < 12; step++) {
      const found = tried.find(({ value }) => Math.abs(value - wanted) <= tolerance);
      if (found) return found;
      const past = tried.findIndex(({ value }) => value > wanted !== tried[0].value > wanted);
      if (past < 0) break;
      const [a, b] = [tried[past - 1], tried[past]];
      const share = Math.min(0.9, Math.max(0.1, (wanted - a.value) / (b.value - a.value)));
      attempt(a.setting + share * (b.setting - a.setting));
    }
    throw new Error(`No setting reads ${wanted}: ${tried.map(({ value }) => value.toFixed(2)).join(' ')}`);
  };
}

describe.each(CRITERIA)('%s', (criterion) => {
  const rule = RUBRIC[criterion];
  rule.measures.forEach((measure, index) => {
    const knob = KNOBS[criterion][index];
    const tune = tuner(measure, knob);

    for (const bands of bandsSchema.options) {
      for (const end of ['low', 'high'] as const) {
        const fault = measure[end];
        if (!fault || (bands === 'youth' && !fault.youth)) continue;
        const { good, fault: bad } = bandOf(measure, bands)[end]!;

        it(`${measure.label}, ${bands}: good to ${good}, ${fault.name} at ${bad}`, () => {
          const at = (share: number, leeway: number) => {
            const reading = tune(good + share * (bad - good), leeway * Math.abs(bad - good));
            if (knob.within) expect(Math.abs(reading.value - reading.setting)).toBeLessThanOrEqual(knob.within);
            return assess(rule, measure, reading, bands);
          };
          expect(at(-0.12, 0.12)).toMatchObject({ score: 10, fault: null });
          expect(at(0.15, 0.08)).toMatchObject({ score: 9, fault: { name: fault.name } });
          const atFault = at(1, 0.05);
          expect(atFault).toMatchObject({
            score: atFault.confidence === 'measured' ? 4 : 5,
            fault: { name: fault.name },
          });
        });
      }
    }
  });
});
