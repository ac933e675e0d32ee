import { between, distance } from '../body/geometry.ts';
import { evidenceFor } from './find-flight.ts';
import { findRelease } from './find-release.ts';
import { fitFlight, fitLaunch } from './fit-launch.ts';
import { centreOnOutline } from './fit-outline.ts';
import { learnLook } from './learn-look.ts';
import { atBestIn, liftUpTo } from './lift.ts';
import { centreOnMotion } from './moving-blobs.ts';
import type { NoShotReason, Shot } from './shot.ts';
import type { Blob, Still } from './stills.ts';
import { findTimeScale } from './time-scale.ts';
import { isTossOrPass } from './toss-or-pass.ts';
import { CONVINCING_SHARE, SURELY_A_BALL, trackHeld } from './track-held.ts';

/** A flight this long is a ball even where it could not be made out in the hands. */
const UNMISTAKABLE_FLIGHT = 7;
const FOLLOW_THROUGH_FRAMES = 8;
/** How many sightings are traced back to the hand, and how many tell gravity before the ball can meet the rim. */
const SIGHTINGS = { forRelease: 8, forGravity: 18 };

/** The shot that a run of moving blobs is the flight of, if it began as a ball in the shooter's hands. */
export function shotInSight(stills: Still[], run: Blob[]): Shot | NoShotReason {
  const startSec = run[0]!.still.sec;
  const path = fitFlight(run.slice(0, SIGHTINGS.forRelease), startSec);
  const releaseSec = findRelease(stills, (sec) => path.at(sec - startSec), startSec);
  if (releaseSec === null) return 'not_a_shot';
  const free = run.filter(({ still }) => still.sec > releaseSec);
  if (free.length < 2) return 'never_left_hands';

  const top = stills.findLastIndex(({ sec }) => sec <= releaseSec);
  const look = learnLook(stills, top, free);
  const held = trackHeld(stills.slice(0, top + 1), look);
  if (evidenceFor(free) < UNMISTAKABLE_FLIGHT) {
    const best = atBestIn(liftUpTo(stills, top), held, ({ score }) => score);
    if (best < SURELY_A_BALL) return 'no_ball';
    const stillHeld = trackHeld(stills.slice(top + 1, top + 1 + FOLLOW_THROUGH_FRAMES), look).filter(
      (blob) =>
        blob.score >= CONVINCING_SHARE * best && distance(blob, path.at(blob.still.sec - startSec)) > 2 * look.radius,
    );
    if (stillHeld.length >= FOLLOW_THROUGH_FRAMES / 2) return 'never_left_hands';
  }

  const { radius } = look;
  // Blur misleads the outline and a ball-coloured background misleads the motion, so halfway is steadier than either.
  const flight = free
    .map((blob) => centreOnMotion(stills, blob, radius))
    .map((blob) => ({ ...blob, ...between(blob, centreOnOutline(blob, radius)) }));
  const timeScale = findTimeScale(fitFlight(flight.slice(0, SIGHTINGS.forGravity), releaseSec));
  const launch = fitLaunch(flight, releaseSec, timeScale);
  if (launch && isTossOrPass(launch, stills.slice(top, top + FOLLOW_THROUGH_FRAMES))) return 'not_a_shot';
  return { releaseSec, timeScale, radius, held: held.map((blob) => centreOnOutline(blob, radius)), flight, launch };
}
