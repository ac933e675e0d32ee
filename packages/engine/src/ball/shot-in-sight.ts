import { distance } from '../body/geometry.ts';
import { centreInFlight } from './centre-in-flight.ts';
import { evidenceFor } from './find-flight.ts';
import { findRelease } from './find-release.ts';
import { fitFlight, fitFreely, fitLaunch, onOnePath } from './fit-launch.ts';
import { centreOnOutline } from './fit-outline.ts';
import { CONVINCING_SHARE, SURELY_A_BALL } from './held-candidates.ts';
import { learnLook } from './learn-look.ts';
import { atBestIn, liftUpTo } from './lift.ts';
import type { NoShotReason, Shot } from './shot.ts';
import type { Blob, Still } from './stills.ts';
import { findTimeScale } from './time-scale.ts';
import { isTossOrPass } from './toss-or-pass.ts';
import { trackHeld } from './track-held.ts';

/** The longer the flight, the less clearly the ball must show in the hands; with this much evidence, not at all. */
const UNMISTAKABLE_FLIGHT = 7;
const FOLLOW_THROUGH_FRAMES = 8;
const SIGHTINGS_TRACED_BACK = 8;

/** The shot that a run of moving blobs is the flight of, if it began as a ball in the shooter's hands. */
export function shotInSight(stills: Still[], run: Blob[]): Shot | NoShotReason {
  const startSec = run[0]!.still.sec;
  const path = fitFlight(run.slice(0, SIGHTINGS_TRACED_BACK), startSec);
  const releaseSec = findRelease(stills, (sec) => path.at(sec - startSec), startSec);
  if (releaseSec === null) return 'no_ball';
  const free = run.filter(({ still }) => still.sec > releaseSec);
  if (free.length < 2) return 'never_left_hands';

  const top = stills.findLastIndex(({ sec }) => sec <= releaseSec);
  const look = learnLook(stills, top, free);
  const held = trackHeld(stills.slice(0, top + 1), look);
  const doubt = 1 - (evidenceFor(free) / UNMISTAKABLE_FLIGHT) ** 2;
  if (doubt > 0) {
    const best = atBestIn(liftUpTo(stills, top), held, ({ score }) => score);
    if (best < doubt * SURELY_A_BALL) return 'no_ball';
    const stillHeld = trackHeld(stills.slice(top + 1, top + 1 + FOLLOW_THROUGH_FRAMES), look).filter(
      (blob) =>
        blob.score >= CONVINCING_SHARE * Math.max(best, SURELY_A_BALL) &&
        distance(blob, path.at(blob.still.sec - startSec)) > 2 * look.radius,
    );
    if (stillHeld.length >= FOLLOW_THROUGH_FRAMES / 2) return 'never_left_hands';
  }

  const { radius } = look;
  const flight = onOnePath(
    free.map((blob) => centreInFlight(stills, blob, radius)),
    releaseSec,
    radius,
  );
  if (flight.length < 2) return 'no_ball';
  const timeScale = findTimeScale(fitFreely(flight, releaseSec), radius);
  const launch = fitLaunch(flight, releaseSec, timeScale, radius);
  if (launch && isTossOrPass(launch, stills.slice(top, top + FOLLOW_THROUGH_FRAMES))) return 'not_a_shot';
  return { releaseSec, timeScale, radius, held: held.map((blob) => centreOnOutline(blob, radius)), flight, launch };
}
