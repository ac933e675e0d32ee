import { type Criterion, MAX_CRITERION_SCORE, statusColour } from '@shot-analysis/core';
import { RUBRIC } from '../criteria/rubric.ts';
import type { Finding } from '../scoring/findings.ts';

const MOST_FIXES = 3;

/** For each fault, the faults that often bring it about. */
export const CAUSES: Record<string, readonly string[]> = {
  flat_arc: [
    'stiff_knees',
    'low_set_point',
    'elbow_trailing',
    'short_arm',
    'flat_finish',
    'low_release',
    'late_release',
  ],
  high_arc: ['vertical_finish'],
  flat_finish: ['stiff_knees', 'low_set_point'],
  low_release: ['stiff_knees', 'low_set_point', 'short_arm', 'early_release'],
  late_release: ['hitch', 'ball_behind_head'],
  hitch: ['ball_behind_head', 'high_set_point'],
  slow_rise: ['deep_knees', 'low_pocket'],
  two_hand_push: ['stiff_knees'],
  twisting: ['stiff_knees', 'wrong_foot_ahead'],
  no_hip_hinge: ['stiff_knees'],
  folded_hips: ['deep_knees'],
  ball_slung_back: ['ball_behind_head'],
  elbow_trailing: ['ball_pushed_out', 'low_set_point'],
  leaning_forward: ['narrow_stance', 'far_pocket'],
  drifting_forward: ['leaning_forward', 'weight_on_toes', 'stiff_knees'],
  drifting_back: ['leaning_back', 'weight_on_heels'],
  drifting_sideways: ['leaning_sideways', 'narrow_stance'],
};

export type Findings = ReadonlyMap<Criterion, Finding>;

const measuredIn = (findings: Findings) =>
  [...findings]
    .filter(([, { confidence }]) => confidence === 'measured')
    .map(([criterion, finding]) => ({ criterion, ...finding }));

/** Up to three measured faults, the costliest first, except that a cause goes before its symptom. */
export function topFixes(findings: Findings): Criterion[] {
  const faults = measuredIn(findings)
    .flatMap(({ criterion, fault, points, score }) =>
      fault
        ? [{ criterion, score, name: fault.name, cost: (MAX_CRITERION_SCORE - points) * RUBRIC[criterion].weight }]
        : [],
    )
    .toSorted((a, b) => b.cost - a.cost);
  type Costed = (typeof faults)[number];

  // A cause that is itself nearly right cannot be what brings about a big fault.
  const explains = (cause: Costed, symptom: Costed) =>
    CAUSES[symptom.name]?.includes(cause.name) &&
    (statusColour(cause.score) !== 'green' || cause.score <= symptom.score);
  const ordered = new Set<Criterion>();
  const chosen = new Set(faults.slice(0, 1));
  for (const fault of faults) {
    const cause = faults.find((other) => explains(other, fault));
    for (const next of [fault, cause]) if (next && chosen.size < MOST_FIXES) chosen.add(next);
  }
  const place = (fault: Costed) => {
    [...chosen].filter((other) => explains(other, fault)).forEach(place);
    ordered.add(fault.criterion);
  };
  chosen.forEach(place);
  return [...ordered];
}

/** The measured criterion that is best done and matters most. Null if none is good. */
export function strongestPoint(findings: Findings): Criterion | null {
  const good = measuredIn(findings).filter(({ score }) => statusColour(score) === 'green');
  const best = good.toSorted((a, b) => b.score - a.score || RUBRIC[b.criterion].weight - RUBRIC[a.criterion].weight);
  return best[0]?.criterion ?? null;
}
