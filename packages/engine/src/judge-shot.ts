import { type Bands, CRITERIA, type Hand, overallScore, type Phases, type ShotOutcome } from '@shot-analysis/core';
import { mean } from './body/signal.ts';
import { MOST_ROWS_NOT_SEEN, poorViewRetake } from './coaching/poor-view.ts';
import { type Findings, strongestPoint, topFixes } from './coaching/priorities.ts';
import { filmingRemarks } from './coaching/remarks.ts';
import { RUBRIC, RUBRIC_VERSION } from './criteria/rubric.ts';
import type { ShotObservation } from './observation.ts';
import { describeShot, type Shot } from './phases/shot.ts';
import { buildReplay } from './replay/build-replay.ts';
import { decidingFinding } from './scoring/findings.ts';
import { rounded } from './scoring/rounding.ts';
import { notSeenRow, seenRow } from './scoring/rows.ts';

export interface JudgeOptions {
  bands: Bands;
  /** The player's own word for their shooting hand. It only breaks a tie. */
  hand?: Hand;
}

function phasesOnFileClock({ phases, skeleton }: Shot): Phases {
  const onFile = (t: number) => rounded(skeleton.clock.toFile(t), 3);
  const ifSeen = (t: number | null) => (t === null ? null : onFile(t));
  return {
    pocket: ifSeen(phases.pocket),
    load: ifSeen(phases.loadSeen ? phases.load : null),
    set: onFile(phases.set),
    release: onFile(0),
    apex: ifSeen(phases.apex),
    land: ifSeen(phases.land),
  };
}

/** Measures, scores and coaches one observed shot, or asks for a retake when too little of it was seen. */
export function judgeShot(observation: ShotObservation, { bands, hand }: JudgeOptions): ShotOutcome {
  const shot = describeShot(observation, hand);
  const findings: Findings = new Map(
    CRITERIA.flatMap((criterion) => {
      const finding = decidingFinding(RUBRIC[criterion], shot, bands);
      return finding ? [[criterion, finding] as const] : [];
    }),
  );
  if (CRITERIA.length - findings.size > MOST_ROWS_NOT_SEEN) {
    return { status: 'failed', ...poorViewRetake(shot, observation.picture) };
  }

  const meanOfSeen = mean([...findings.values()].map(({ score }) => score));
  const criteria = CRITERIA.map((criterion) => {
    const finding = findings.get(criterion);
    return finding ? seenRow(criterion, finding, bands, shot.skeleton.clock) : notSeenRow(criterion, meanOfSeen);
  });
  const phases = phasesOnFileClock(shot);
  return {
    status: 'done',
    overallScore: overallScore(criteria),
    hand: shot.hand,
    view: shot.view,
    bands,
    rubricVersion: RUBRIC_VERSION,
    releaseSec: phases.release,
    topFixes: topFixes(findings),
    strongest: strongestPoint(findings),
    remarks: [...observation.remarks, ...filmingRemarks(shot)],
    phases,
    criteria,
    replay: buildReplay(observation, shot.skeleton),
  };
}
