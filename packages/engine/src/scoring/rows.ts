import type { Bands, Criterion, CriterionResult, DrillSteps } from '@shot-analysis/core';
import type { Clock } from '../body/clock.ts';
import { drillInWords, noteFor, notSeenNote } from '../coaching/notes.ts';
import { RUBRIC } from '../criteria/rubric.ts';
import type { Finding } from './findings.ts';
import { rounded } from './rounding.ts';

const drillFields = (drillSteps: DrillSteps) => ({ drill: drillInWords(drillSteps), drillSteps });

export function seenRow(criterion: Criterion, finding: Finding, bands: Bands, clock: Clock): CriterionResult {
  const { measure, reading, fault, score, confidence } = finding;
  const { low, high } = finding.band;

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
      value: reading.value,
      unit: measure.unit,
      target: { min: low?.good ?? null, max: high?.good ?? null },
    },
  };
}

/** A row that claims nothing. It takes the mean of the seen rows, so that it neither lifts nor lowers the total. */
export function notSeenRow(criterion: Criterion, meanOfSeen: number): CriterionResult {
  return {
    criterion,
    score: Math.round(meanOfSeen),
    confidence: 'not_seen',
    note: notSeenNote(RUBRIC[criterion]),
    ...drillFields(RUBRIC[criterion].upkeep),
    fault: null,
    evidence: null,
  };
}
