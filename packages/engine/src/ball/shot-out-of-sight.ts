import { between, distance } from '../body/geometry.ts';
import { quantile } from '../body/signal.ts';
import type { Point } from '../observation.ts';
import { findRelease } from './find-release.ts';
import { centreOnOutline } from './fit-outline.ts';
import { CONVINCING_SHARE, SURELY_A_BALL, type HeldBlob } from './held-candidates.ts';
import { learnLook } from './learn-look.ts';
import { atBestIn, liftUpTo, topOfRaise } from './lift.ts';
import type { NoShotReason, Shot } from './shot.ts';
import { higherWrist, type Spot, type Still } from './stills.ts';
import { depthInside } from './thumbnail.ts';
import { trackHeld } from './track-held.ts';
import { STATURE, USUAL_RADIUS } from './units.ts';

/** Clasped hands are about as large as a ball, but not this round. */
const PLAINLY_ROUND = 0.55;
/** The ball is taken to have left by the picture's edge if its pace would take it there in this many frames. */
const FRAMES_TO_EDGE = 4;
/** The arm's last push speeds the ball up about this much. */
const LAST_PUSH = 1.4;
/** A ball in a hand this far inside the picture would show. */
const HAND_IN_VIEW = 0.12 * STATURE;
/** How much of its full reach a shooting arm has as the ball leaves. */
const REACH_SHARE_AT_RELEASE = 0.9;
const FEWEST_EMPTY_FRAMES = 5;
/** Per second of the file. At the end of a lift in real time the ball rises faster. */
const SLOW_LIFT = 0.9 * STATURE;

/**
 * With no room over the head there is no flight to see. A shot then shows as a ball that is lifted out of the picture
 * by hands that are empty from then on.
 */
export function shotOutOfSight(stills: Still[]): Shot | NoShotReason {
  const top = topOfRaise(stills);
  const look = learnLook(stills, top, []);
  const sightings = trackHeld(stills, look);
  const lift = liftUpTo(stills, top);
  const best = atBestIn(lift, sightings, ({ score }) => score);
  if (best < SURELY_A_BALL) return 'no_ball';
  const isPlainlyRound = atBestIn(lift, sightings, ({ roundness }) => roundness) >= PLAINLY_ROUND;
  const notShot = isPlainlyRound ? 'never_left_hands' : 'no_ball';

  const convincing = sightings.filter(({ score }) => score >= CONVINCING_SHARE * best);
  const raise = [...lift, ...stills.slice(top + 1, top + 1 + lift.length)];
  const rise = upToHighest(
    stills,
    sightings,
    convincing.filter(({ still }) => raise.includes(still)),
  );
  const [earlier, last] = [rise.slice(-3)[0]!, rise.at(-1)!];
  const after = stills.slice(stills.indexOf(last.still) + 1);
  const soon = after[FRAMES_TO_EDGE - 1];
  if (!soon) return 'clip_ends';
  const isRisingOverhead =
    earlier.y - last.y > Math.abs(last.x - earlier.x) / 2 && last.y < last.still.head.y - USUAL_RADIUS;
  const ballAt = onwardFrom(earlier, last);
  if (!isRisingOverhead || depthInside(soon.picture, ballAt(soon.sec)) > USUAL_RADIUS) return notShot;

  const inView = after.filter(showsHands);
  if (inView.length < FEWEST_EMPTY_FRAMES) return after.length < 2 * FEWEST_EMPTY_FRAMES ? 'clip_ends' : 'no_headroom';
  const holding = convincing.filter(({ still }) => inView.includes(still)).length;
  if (inView.length - holding < Math.max(FEWEST_EMPTY_FRAMES, 3 * holding)) return notShot;
  if (!isPlainlyRound && !showsHands(soon)) return 'no_ball';

  const tracedSec = findRelease(stills, ballAt, last.still.sec);
  if (tracedSec === null) return notShot;
  const isSlowed = distance(earlier, last) / (last.still.sec - earlier.still.sec) < SLOW_LIFT;
  // In slow motion the ball is out of the picture many frames before it leaves the hand, so the arm must tell.
  const releaseSec = isSlowed ? Math.max(tracedSec, armNearlyStraightSec(after)) : tracedSec;
  return {
    releaseSec,
    timeScale: isSlowed ? null : 1,
    radius: look.radius,
    held: rise.filter(({ still }) => still.sec <= releaseSec).map((blob) => centreOnOutline(blob, look.radius)),
    flight: [],
    launch: null,
  };
}

function armNearlyStraightSec(stills: Still[]): number {
  const reaches = stills.map((still) => distance(higherWrist(still), still.shoulders));
  const fullReach = quantile(reaches, 0.9);
  return stills[reaches.findIndex((reach) => reach >= REACH_SHARE_AT_RELEASE * fullReach)]!.sec;
}

function onwardFrom(earlier: Spot, last: Spot): (sec: number) => Point {
  return (sec) => {
    const ahead = (sec - last.still.sec) / (last.still.sec - earlier.still.sec);
    return between(earlier, last, 1 + ahead * (ahead > 0 ? LAST_PUSH : 1));
  };
}

/** The sightings up to the ball's highest: its highest convincing one, and any faint ones that carry straight on up. */
function upToHighest(stills: Still[], sightings: HeldBlob[], convincing: HeldBlob[]): HeldBlob[] {
  let last = sightings.indexOf(convincing.reduce((a, b) => (b.y < a.y ? b : a)));
  // A pushed ball does not slow down; a faint blob that does is the hand it has left.
  const carriesOn = (before: HeldBlob | undefined, from: HeldBlob, to?: HeldBlob) =>
    to &&
    from.y - to.y > Math.max(0, ((before ?? from).y - from.y) / 2) &&
    to.still === stills[stills.indexOf(from.still) + 1];
  while (carriesOn(sightings[last - 1], sightings[last]!, sightings[last + 1])) last++;
  return sightings.slice(0, last + 1);
}

function showsHands(still: Still): boolean {
  return depthInside(still.picture, higherWrist(still)) > HAND_IN_VIEW;
}
