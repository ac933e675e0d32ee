import type { Bands, Criterion, CriterionResult, DrillSteps, Unit } from '@shot-analysis/core';
import type { Clock } from '../body/clock.ts';
import { drillInWords, noteFor, notSeenNote } from '../coaching/notes.ts';
import { RUBRIC } from '../criteria/rubric.ts';

import type { Finding } from './findings.ts';

const DECIMALS: Record<Unit, number> = { degrees: 1, seconds: 2, stature: 3 };

/** Adding 0 turns -0, which does not survive JSON, into 0. */
export const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals)) + 0;

const drillFields = (drillSteps: DrillSteps) => ({ drill: drillInWords(drillSteps), drillSteps });

export function seenRow(criterion: Criterion, finding: Finding, bands: Bands, clock: Clock): CriterionResult {
  const { measure, reading, fault, score, confidence } = finding;
  const { low, high } = finding.band;
  const inUnit = (value: number) => rounded(value, DECIMALS[measure.unit]);
  return {
    criterion,
    score,
    confidence,
    note: noteFor(RUBRIC[criterion], finding, bands),
    ...drillFields(fault?.drill ?? RUBRIC[criterion].upkeep),
    fault: fault?.name ?? null,
    evidence: {
      label: measure.label,
      atSec: rounded(Math.max(0, clock.toFile(reading.at)), 3),
      value: inUnit(reading.value),
      unit: measure.unit,
      target: { min: low ? inUnit(low.good) : null, max: high ? inUnit(high.good) : null },
    },
  };
}

/** A row that claims nothing. It takes the mean of the seen rows, so that it neither lifts nor lowers the total. */
export function notSeenRow(criterion: Criterion, meanOfSeen: number, cure?: string): CriterionResult {
  return {
    criterion,
    score: Math.round(meanOfSeen),
    confidence: 'not_seen',
    note: notSeenNote(RUBRIC[criterion], cure),
    ...drillFields(RUBRIC[criterion].upkeep),
    fault: null,
    evidence: null,
  };
}
