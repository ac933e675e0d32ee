import type { Size } from '../video/frame.ts';
import type { QuarterTurns } from '../video/read-frames.ts';
import { ANKLES, between, NOSE, SHOULDERS, statureOf, WRISTS } from './body.ts';
import type { Pose } from './estimate-pose.ts';
import { turnPose } from './move-pose.ts';
import type { Track } from './people-tracker.ts';
import { turnsToUpright } from './way-up.ts';
import { clamp, distance } from '../body/geometry.ts';
import { mean } from '../body/signal.ts';

/** A hand going up over the head. Only the ball can say whether it was a shot. */
export interface ArmRaise {
  /** Whose hand, as scanned. */
  person: Track;
  /** The turn that stands them upright, and their poses in the picture so turned. */
  quarterTurns: QuarterTurns;
  upright: Track;
  stature: number;
  /** When the hand got near its highest, which in a shot is close to the release. */
  topSec: number;
  /** How many times slower than a real shot the hand rose; 1 at the least. */
  slowness: number;
  /** Whether the hand was seen to come up from below the head, rather than being up there already. */
  isLifted: boolean;
  /** Higher for a raise that is more like a shot and better filmed. */
  promise: number;
}

/** Heights of the higher wrist over the shoulders, in statures. A straight arm overhead reaches about 0.3. */
const REACH = { raised: 0.11, lowered: 0.03, nearTop: 0.04, sink: 0.08, full: 0.21 };
/** Statures a second. The hand of a slow shot rises about this fast at some point. */
const SLOWEST_REAL_RISE = 0.8;
const MAX_SLOWNESS = 8;
const MIN_POSES_TOGETHER = 3;
/** Statures: about half a head's width. */
const SAME_HEAD = 0.06;
const RISE_LOOK_BACK_SEC = 3;
/** Real seconds before the top in which a lift begins, and on either side of it in which the guide hand is up. */
const LIFT_SEC = 1.5;
const GUIDE_HAND_SEC = 0.4;
/** One hand up is often a wave or a mime, but also form shooting or a dropped guide hand, so it is only looked at later. */
const ONE_HANDED_PROMISE = 0.3;

export function findArmRaises(person: Track, picture: Size): ArmRaise[] {
  const quarterTurns = turnsToUpright(person);
  const upright = person.map((pose) => turnPose(pose, picture, quarterTurns));
  const stature = statureOf(upright);
  const reaches = upright.map(reachOf);

  return raisedSpans(reaches).map(({ first, last }) => {
    const peak = Math.max(...reaches.slice(first, last + 1));
    const top = reaches.findIndex(
      (reach, index) => index >= first && reach >= Math.min(peak - REACH.nearTop, REACH.full),
    );
    const topSec = upright[top]!.sec;
    const rise = fastestRise(upright.slice(0, top + 2), stature, topSec);
    const slowness = top > 0 ? clamp(SLOWEST_REAL_RISE / rise, 1, MAX_SLOWNESS) : 1;
    const filmed = Math.min(1, topSec - upright[0]!.sec) + Math.min(1, upright.at(-1)!.sec - topSec);
    const feet = mean(ANKLES.map((ankle) => upright[top]!.landmarks[ankle]!.visibility));
    const posesIn = (from: number, to: number) =>
      upright.filter(({ sec }) => sec >= topSec + from * slowness && sec <= topSec + to * slowness);
    const isLifted = posesIn(-LIFT_SEC, 0).some((pose) => reachOf(pose) < REACH.raised);
    const isTwoHanded = posesIn(-GUIDE_HAND_SEC, GUIDE_HAND_SEC).some(hasBothHandsUp);
    const likeAShot = clamp(peak / REACH.full, 0, 1) * (isTwoHanded ? 1 : ONE_HANDED_PROMISE);
    const promise = statureOf([upright[top]!]) * likeAShot * (1 + filmed) * (1 + feet);
    return { person, quarterTurns, upright, stature, topSec, slowness, isLifted, promise };
  });
}

/** Only two heads that are in the picture at the same time are surely two people, rather than one lost and found or tracked twice. */
export function areTwoPeople(a: Track, b: Track): boolean {
  const posesOfA = new Map(a.map((pose) => [pose.sec, pose]));
  const hasOwnHead = (pose: Pose) => {
    const other = posesOfA.get(pose.sec);
    return other && distance(pose.landmarks[NOSE]!, other.landmarks[NOSE]!) > SAME_HEAD * statureOf([pose, other]);
  };
  return b.filter(hasOwnHead).length >= MIN_POSES_TOGETHER;
}

function higherWristY({ landmarks }: Pose): number {
  return Math.min(...WRISTS.map((wrist) => landmarks[wrist]!.y));
}

function hasBothHandsUp({ landmarks }: Pose): boolean {
  return WRISTS.every((wrist) => landmarks[wrist]!.y < between(landmarks, SHOULDERS).y);
}

/** How far the higher wrist is over the shoulders, in statures. */
export function reachOf(pose: Pose): number {
  return (between(pose.landmarks, SHOULDERS).y - higherWristY(pose)) / statureOf([pose]);
}

/**
 * The runs of poses from the hand going over the head until it is back near the shoulder. A hand that sinks and goes
 * up again without coming down, as after a fake, starts a new run.
 */
function raisedSpans(reaches: number[]): { first: number; last: number }[] {
  const spans: { first: number; last: number }[] = [];
  let isUp = false;
  let [peak, trough] = [0, 0];
  reaches.forEach((reach, index) => {
    const risesAgain = peak - trough >= REACH.sink && reach - trough >= REACH.sink && reach >= REACH.full;
    const starts = isUp ? risesAgain : reach >= REACH.raised;
    if (starts) spans.push({ first: index, last: index });
    if (starts || reach > peak) [peak, trough] = [reach, reach];
    trough = Math.min(trough, reach);
    isUp = starts || (isUp && reach >= REACH.lowered);
    if (isUp) spans.at(-1)!.last = index;
  });
  return spans;
}

function fastestRise(poses: Pose[], stature: number, topSec: number): number {
  const rising = poses.filter(({ sec }) => sec >= topSec - RISE_LOOK_BACK_SEC);
  const speeds = rising.slice(1).map((pose, index) => {
    const before = rising[index]!;
    return (higherWristY(before) - higherWristY(pose)) / stature / (pose.sec - before.sec);
  });
  return Math.max(0, ...speeds);
}
