import type { Shot } from '../phases/shot.ts';

function viewRemark({ view, isShootingSideNear }: Shot): string | null {
  if (view === 'front' || view === 'rear') {
    return `Filmed from ${view === 'front' ? 'the front' : 'behind'}, which shows your stance, elbow and shoulders best. To measure your arc, hips and wrist, film from your shooting-hand side.`;
  }
  if (view === 'oblique') {
    return 'Filmed at an angle, so some scores are estimates. For exact angles and arc, film straight from your shooting-hand side.';
  }
  return isShootingSideNear
    ? null
    : 'Filmed from your guide-hand side, where your shooting arm is partly hidden. Next time, film from the other side.';
}

/** How the way that the clip was filmed bears on its scores. */
export function filmingRemarks(shot: Shot): string[] {
  const slowed = shot.skeleton.clock.isReal
    ? null
    : 'This clip looks like slow motion, so we did not time your shot. Film at normal speed to get those scores.';
  return [viewRemark(shot), slowed].filter((remark) => remark !== null);
}
