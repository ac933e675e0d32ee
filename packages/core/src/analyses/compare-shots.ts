import { CRITERIA, type Criterion } from '../shot/criteria.ts';
import type { CriterionResult, View } from '../shot/result.ts';
import type { Analysis } from './schemas.ts';

type Comparable = Pick<Analysis, 'createdAt' | 'view' | 'bands' | 'rubricVersion' | 'criteria'> & {
  overallScore: number;
};

export interface CriterionChange {
  criterion: Criterion;
  older: CriterionResult;
  newer: CriterionResult;
  /** Null when either shot hides the criterion: its score there is only the average of the rest. */
  change: number | null;
}

export interface Comparison<Shot> {
  older: Shot;
  newer: Shot;
  overallChange: number;
  rows: CriterionChange[];
  /** Why some of the change may not come from the shot itself. */
  cautions: string[];
}

export const VIEW_LABELS: Record<View, string> = {
  side: 'from the side',
  oblique: 'at an angle',
  front: 'from the front',
  rear: 'from behind',
};

function cautionsFor(older: Comparable, newer: Comparable): string[] {
  const cautions: string[] = [];
  if (older.view && newer.view && older.view !== newer.view) {
    cautions.push(
      `The camera view differs: the older shot was filmed ${VIEW_LABELS[older.view]} and the newer ${VIEW_LABELS[newer.view]}.`,
    );
  }
  if (older.bands !== newer.bands) {
    cautions.push(`The older shot was held to ${older.bands} targets and the newer to ${newer.bands} targets.`);
  }
  if (older.rubricVersion !== newer.rubricVersion) {
    cautions.push(
      `The scoring rules changed in between, from version ${older.rubricVersion} to ${newer.rubricVersion}.`,
    );
  }
  return cautions;
}

/** Newer minus older, in whichever order the two are given. */
export function compareShots<Shot extends Comparable>(one: Shot, other: Shot): Comparison<Shot> {
  const [older, newer] = Date.parse(one.createdAt) <= Date.parse(other.createdAt) ? [one, other] : [other, one];
  const rows = CRITERIA.flatMap((criterion) => {
    const [before, after] = [older, newer].map((shot) => shot.criteria.find((row) => row.criterion === criterion));
    if (!before || !after) return [];
    const isSeen = before.confidence !== 'not_seen' && after.confidence !== 'not_seen';
    return [{ criterion, older: before, newer: after, change: isSeen ? after.score - before.score : null }];
  });
  return {
    older,
    newer,
    overallChange: newer.overallScore - older.overallScore,
    rows,
    cautions: cautionsFor(older, newer),
  };
}

/** "+9", "−3" or "0". */
export function signedChange(change: number): string {
  return change > 0 ? `+${change}` : String(change).replace('-', '−');
}
