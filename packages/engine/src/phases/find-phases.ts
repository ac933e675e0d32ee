import { elbowAngle } from '../body/angles.ts';
import { distance, minus, mix, ramp } from '../body/geometry.ts';
import type { Shooter } from '../body/shooter.ts';
import { firstMoment, highest, lowest, rateOf, type Signal } from '../body/signal.ts';

/** Real seconds from the release; null for a phase that the clip does not hold. */
export interface ShotPhases {
  /** The ball's lowest point before its last rise. */
  pocket: number | null;
  /** The hips leave their lowest point, with both feet down. */
  load: number;
  /** False when the clip starts with the hips already rising, so that `load` is only its first moment. */
  loadSeen: boolean;
  /** The arm starts to push. */
  set: number;
  /** The hips reach their top. */
  apex: number | null;
  /** The feet are back down. */
  land: number | null;
  /** 0 for a set shot, 1 for a jump shot, and between for a small hop. */
  jump: number;
  /** How far the hips go up from the load, in statures. */
  rise: number;
}

const LONGEST_RISE_SEC = 1.3;

const SHORTEST_PUSH_SEC = 0.04;
const QUICKEST_PUSH_SEC = 0.1;
const USUAL_PUSH_SEC = 0.11;
const LONGEST_PUSH_SEC = 0.25;
/** A jump stays near its top for about this long. A set shot may stay up for longer, which does not count. */
const TOP_SEC = 0.13;
/** Statures a second. Hips that rise slower than this as the clip starts have hardly left the bottom. */
const SLOW_RISE = 0.12;
/** The push has begun once the elbow has opened this far from its tightest. */
const OPENING_DEG = 8;
/** An elbow that opens slowly is still lifting the ball. The push takes it through a right angle within this time. */
const OPENING_SEC = 0.07;
/** Statures a second. One foot that moves this fast past the other is taking a step. */
const STEPPING = 0.35;
/** The feet are down for at least this long before the legs push hardest. */
const PLANTED_SEC = 0.08;
/** Statures a second. */
const AT_REST = 0.1;
/** Hips this near their highest point count as there: the highest itself wanders along a flat stretch. */
const NEAR_TOP = 0.01;

function isStepping({ shooting, guide }: Shooter, t: number): boolean {
  const apart = (at: number) => minus(shooting.ankle.across(at), guide.ankle.across(at));
  return distance(apart(t), apart(t + 0.1)) / 0.1 > STEPPING;
}

/** Where the last push of the legs begins. An earlier, deeper crouch, such as for a dribble, is no part of the shot. */
function findLoad(shooter: Shooter, hips: Signal, ankles: Signal, earliest: number) {
  // Half the feet's height is taken off, so that neither a moving camera nor feet tucked up in a hop make a dip.
  const rising = rateOf((t) => hips(t) - ankles(t) / 2, 0.06);
  const push = highest((t) => rising(t) * ramp(t, -LONGEST_RISE_SEC, -0.4), [earliest, 0]);
  const begins = firstMoment(push.t, Math.min(push.t, earliest + 0.02), (t) => rising(t) < 0.1 * push.value);
  const loadSeen = begins !== undefined || rising(earliest + 0.06) < SLOW_RISE;
  const bottom = begins ?? earliest;
  // A player who steps into the shot is already low while the second foot is still in the air.
  const planted = firstMoment(bottom, Math.max(bottom, push.t - PLANTED_SEC), (t) => !isStepping(shooter, t));
  return { load: Math.min(planted ?? bottom, -SHORTEST_PUSH_SEC), loadSeen };
}

function findSet({ shooting, yaw }: Shooter, earliest: number): number {
  const elbow = elbowAngle(shooting);
  const tightest = lowest(elbow, [Math.max(earliest, -LONGEST_PUSH_SEC), -SHORTEST_PUSH_SEC]);
  const passes = (degrees: number) =>
    firstMoment(-SHORTEST_PUSH_SEC, tightest.t, (t) => elbow(t) <= degrees) ?? tightest.t;
  const opens = Math.max(passes(tightest.value + OPENING_DEG), passes(90) - OPENING_SEC);
  // A ball that is pushed from low down passes the face with the elbow still tight, but no push is quicker than this.
  const begins = Math.min(opens, Math.max(earliest, -QUICKEST_PUSH_SEC));
  // From the front the elbow bends along the line of sight, so the push is taken to last as long as most do.
  return mix(begins, Math.max(earliest, -USUAL_PUSH_SEC), ramp(Math.abs(yaw), 35, 60));
}

/** Where the ball's last rise begins. Dribbles come before that, and a stop above the shoulders comes after. */
function findPocket({ carrying, middle }: Shooter, set: number, earliest: number): number | null {
  const height: Signal = (t) => carrying.wrist.at(t).y;
  const rising = rateOf(height, 0.05);
  const lift = firstMoment(set, earliest, (t) => height(t) < middle.shoulder.at(t).y - 0.03);
  const from = lift ?? lowest(height, [Math.max(earliest, set - 0.5), set]).t;
  const begins = firstMoment(from, Math.min(from, earliest + 0.02), (t) => rising(t) < AT_REST);
  return begins ?? (rising(earliest + 0.05) < 3 * AT_REST ? earliest : null);
}

export function findPhases(shooter: Shooter): ShotPhases {
  const [start, end] = shooter.skeleton.span;
  const earliest = Math.max(start, -LONGEST_RISE_SEC);
  const hips: Signal = (t) => shooter.middle.hip.at(t).y;
  const ankles: Signal = (t) => shooter.middle.ankle.at(t).y;

  const { load, loadSeen } = findLoad(shooter, hips, ankles, earliest);
  const set = findSet(shooter, earliest);

  const top = highest(hips, [load, Math.min(end, 0.45)]);
  const jump = ramp(ankles(top.t) - ankles(load), 0.04, 0.09);
  const arrives = firstMoment(load, top.t, (t) => hips(t) >= top.value - NEAR_TOP) ?? top.t;

  const stillRising = top.t > end - 0.02 && rateOf(hips)(end - 0.03) > 0.15;
  const apex = stillRising ? null : arrives + TOP_SEC / 2;

  const down = lowest(ankles, [top.t, Math.max(top.t, Math.min(end, arrives + 0.55))]);
  const isBackDown = down.value - ankles(load) < 0.04 || down.t < end - 0.05;
  const touches = firstMoment(top.t, down.t, (t) => ankles(t) <= mix(down.value, ankles(top.t), 0.2));

  return {
    pocket: findPocket(shooter, set, earliest),
    load,
    loadSeen,
    set,
    apex,
    land: isBackDown && apex !== null ? (touches ?? down.t) : null,
    jump,
    rise: top.value - hips(load),
  };
}
