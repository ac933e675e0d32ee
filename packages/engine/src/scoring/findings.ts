import { type Bands, type Confidence, MAX_CRITERION_SCORE } from '@shot-analysis/core';
import { bandOf, type Fault, type Measure, type Reading, type Rule } from '../criteria/rule.ts';
import type { Shot } from '../phases/shot.ts';
import { type Band, scoreInBand } from './band.ts';
import { inUnit } from './rounding.ts';
import { confidenceAt, scoreFloorAt } from './sight.ts';

/** A measure held against its band. */
export interface Finding {
  measure: Measure;
  reading: Reading;
  band: Band;
  confidence: Confidence;
  /** The score before rounding. */
  points: number;
  score: number;
  /** Null inside the band. */
  fault: Fault | null;
}

export function assess(rule: Rule, measure: Measure, reading: Reading, bands: Bands): Finding {
  const value = inUnit(reading.value, measure.unit);
  const band = bandOf(measure, bands, reading.raise);
  const inBand = scoreInBand(value, band);
  const points = Math.max(inBand.points, scoreFloorAt(reading.sight), (bands === 'youth' && rule.youthFloor) || 0);
  // Only a value inside the band earns full marks, so that praise never stands beside a missed target.
  const score = Math.min(Math.round(points), MAX_CRITERION_SCORE - (inBand.miss ? 1 : 0));
  const fault = (inBand.miss && measure[inBand.miss]) ?? null;
  return {
    measure,
    reading: { ...reading, value },
    band,
    confidence: confidenceAt(reading.sight),
    points,
    score,
    fault,
  };
}

/** The lowest-scoring measure that was seen; of equals, a measured one, and then the first. Null if none was seen. */
export function decidingFinding(rule: Rule, shot: Shot, bands: Bands): Finding | null {
  const findings = rule.measures.flatMap((measure) => {
    const reading = measure.read(shot);
    const isSeen = reading && Number.isFinite(reading.value) && confidenceAt(reading.sight) !== 'not_seen';
    return isSeen ? [assess(rule, measure, reading, bands)] : [];
  });
  const isEstimate = ({ confidence }: Finding) => Number(confidence === 'estimated');
  return findings.toSorted((a, b) => a.score - b.score || isEstimate(a) - isEstimate(b))[0] ?? null;
}
