import { type Criterion, MAX_CRITERION_SCORE, statusColour } from '@shot-analysis/core';
import { RUBRIC } from '../criteria/rubric.ts';
import type { Edge } from '../scoring/band.ts';
import type { Finding } from '../scoring/findings.ts';

const MOST_FIXES = 3;

/** For each fault, the faults that often bring it about. No chain of causes leads back to its start. */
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

/** Faults that are their cause over again, seen at another joint. One cure mends both, so they take one place. */
const SAME_CURE: Record<string, string> = {
  no_hip_hinge: 'stiff_knees',
  folded_hips: 'deep_knees',
  ball_slung_back: 'ball_behind_head',
  elbow_trailing: 'ball_pushed_out',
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
        ? [
            {
              criterion,
              score,
              name: fault.name,
              cost: (MAX_CRITERION_SCORE - points) * (fault.weight ?? RUBRIC[criterion].weight),
            },
          ]
        : [],
    )
    .toSorted((a, b) => b.cost - a.cost);
  // A miss of one point is within the camera's error. It may go with a real fix, but is no reason for one.
  if (faults.every(({ score }) => score >= MAX_CRITERION_SCORE - 1)) return [];
  type Costed = (typeof faults)[number];

  // A cause that is itself nearly right cannot be what brings about a big fault.
  const explains = (cause: Costed, symptom: Costed) =>
    CAUSES[symptom.name]?.includes(cause.name) &&
    (statusColour(cause.score) !== 'green' || cause.score <= symptom.score);
  const repeats = (fault: Costed) =>
    faults.some(({ name, cost }) => name === SAME_CURE[fault.name] && cost >= fault.cost);
  const withCauses = faults
    .filter((fault) => !repeats(fault))
    .flatMap((fault) => [fault, faults.find((other) => explains(other, fault)) ?? fault]);
  const chosen = [...new Set(withCauses)].slice(0, MOST_FIXES);
  const causesFirst = (fault: Costed): Criterion[] => [
    ...chosen.filter((other) => explains(other, fault)).flatMap(causesFirst),
    fault.criterion,
  ];
  return [...new Set(chosen.flatMap(causesFirst))];
}

/** How far inside its band a value is: 0 on the edge, and at most 1. */
function comfort({ reading, band }: Finding): number {
  const inside = (edge?: Edge) => (edge ? (reading.value - edge.good) / (edge.good - edge.fault) : 1);
  return Math.min(1, inside(band.low), inside(band.high));
}

/** The measured criterion that is most safely right and matters most. Null if none is right. */
export function strongestPoint(findings: Findings): Criterion | null {
  const merit = (finding: Finding & { criterion: Criterion }) => RUBRIC[finding.criterion].weight + comfort(finding);
  const right = measuredIn(findings).filter(({ fault }) => !fault);
  return right.toSorted((a, b) => merit(b) - merit(a))[0]?.criterion ?? null;
}
