import { areTwoPeople, type ArmRaise } from './arm-raises.ts';

const MAX_RAISES = 8;
/** Someone this much smaller than the nearest player with an arm up is on another court. */
const BACKGROUND_STATURE_SHARE = 0.4;

/** The raises worth a close look, the clearest first. */
export function likeliestShots(raises: ArmRaise[]): ArmRaise[] {
  return inTheForeground(raises).slice(0, MAX_RAISES);
}

/** Where a second person may shoot. These are counted apart, or the shooter's own raises could crowd them out. */
export function raisesByOthers(raises: ArmRaise[], shot: ArmRaise): ArmRaise[] {
  return inTheForeground(raises)
    .filter(({ person }) => areTwoPeople(person, shot.person))
    .slice(0, MAX_RAISES);
}

function inTheForeground(raises: ArmRaise[]): ArmRaise[] {
  const nearest = Math.max(...raises.map(({ stature }) => stature));
  return raises
    .filter(({ stature }) => stature >= BACKGROUND_STATURE_SHARE * nearest)
    .sort((a, b) => b.promise - a.promise);
}
