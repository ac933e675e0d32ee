import { curve, ramp, type Key } from './keyframes.ts';
import type { Form } from './options.ts';
import { ANKLE_HEIGHT, HIP_HALF_WIDTH, LEG, SHOULDER_HALF_WIDTH, TRUNK, type Physique } from './physique.ts';
import { add, bendLimb, elevated, frame, radians, reachOf, times, type Frame, type Vector } from './vector.ts';

export interface Leg {
  hip: Vector;
  knee: Vector;
  ankle: Vector;
  /** At the ankle, with x toward the toes. */
  foot: Frame;
}

/** Each pair holds the shooting side first. */
export interface Body {
  /** At mid-hip, with y up the spine. */
  pelvis: Frame;
  /** At mid-shoulder. */
  chest: Frame;
  head: Frame;
  shoulders: [Vector, Vector];
  legs: [Leg, Leg];
}

export type BodyMotion = ReturnType<typeof bodyMotion>;

const DIP_SEC = 0.45;
const TIPTOE_LIFT = 0.045;
const SET_SHOT_LIFT = 0.025;
const BALL_OF_FOOT = 0.085;
const MID_FOOT = 0.035;
const STANDING_KNEE_DEG = 166;
const STRAIGHT_KNEE_DEG = 173;

/** Legs, trunk and head through one shot. Times are real seconds from the release. */
export function bodyMotion(form: Form, { gravity, headSize }: Physique) {
  const jumps = form.jumpHeight > 0;
  const riseSec = jumps ? Math.sqrt((2 * form.jumpHeight) / gravity) : 0.08;
  const apex = -form.releaseAfterApexSec;
  const [takeOff, land] = [apex - riseSec, apex + riseSec];
  const drive = takeOff - form.legDriveSec;
  const load = drive - form.pauseSec - 0.001;
  const start = load - DIP_SEC;
  const rest = Math.max(land, 0) + 0.9;

  const splay = form.stanceWidth / 2 - HIP_HALF_WIDTH;
  const hipHeight = (kneeDeg: number, ahead: number) =>
    ANKLE_HEIGHT +
    Math.sqrt(reachOf(LEG, kneeDeg) ** 2 - splay ** 2 - (Math.abs(ahead) + Math.abs(form.stagger) / 2) ** 2);
  const loadAhead = MID_FOOT + form.loadBalance - 0.35 * TRUNK * Math.sin(radians(form.loadLeanDeg));
  const standing = hipHeight(STANDING_KNEE_DEG, 0.01);
  const loaded = hipHeight(form.loadKneeDeg, loadAhead);
  const straight = hipHeight(STRAIGHT_KNEE_DEG, form.releaseHipsAhead);
  const jump: Key<number>[] = [
    [takeOff, straight + TIPTOE_LIFT, gravity * riseSec],
    [land, straight + TIPTOE_LIFT, -gravity * riseSec],
    [land + 0.17, hipHeight(form.landingKneeDeg, 0.01)],
  ];
  const tiptoe: Key<number>[] = [
    [apex + 0.05, straight + SET_SHOT_LIFT],
    [apex + 0.3, straight + SET_SHOT_LIFT - 0.003],
  ];
  const hipY = curve([
    [start, standing],
    [load, loaded],
    [drive, loaded],
    ...(jumps ? jump : tiptoe),
    [rest, standing],
  ]);

  const throughShot = (atRest: number, atLoad: number, atRelease: number) =>
    curve([
      [start, atRest],
      [load, atLoad],
      [drive, atLoad],
      [Math.max(drive + 0.1, -0.06), atRelease],
      [rest - 0.6, atRelease],
      [rest + 0.2, atRest],
    ]);
  const hipsAhead = throughShot(0.01, loadAhead, form.releaseHipsAhead);
  const lean = throughShot(3, form.loadLeanDeg, form.releaseLeanDeg);
  const turn = throughShot(form.loadTurnDeg, form.loadTurnDeg, form.releaseTurnDeg);
  const pitch = throughShot(form.headPitchDeg, form.headPitchDeg, form.headPitchDeg + form.headJerkDeg);

  function legAt(side: 1 | -1, hip: Vector, travel: number): Leg {
    const [x, z] = [travel + (side * form.stagger) / 2, (side * form.stanceWidth) / 2];
    const drop = Math.sqrt(reachOf(LEG, STRAIGHT_KNEE_DEG) ** 2 - (hip[0] - x) ** 2 - (hip[2] - z) ** 2);
    const lift = Math.max(0, hip[1] - drop - ANKLE_HEIGHT);
    const toeOut = radians((side * form.toeSplayDeg) / 2);
    const forward: Vector = [Math.cos(toeOut), 0, Math.sin(toeOut)];
    const { joint: knee, end: ankle } = bendLimb(LEG, hip, [x, ANKLE_HEIGHT + lift, z], forward);
    const tip = Math.asin((0.85 * Math.min(lift, TIPTOE_LIFT * 1.2)) / BALL_OF_FOOT);
    const toes = add(times(forward, Math.cos(tip)), [0, -Math.sin(tip), 0]);
    const instep = add(times(forward, Math.sin(tip)), [0, Math.cos(tip), 0]);
    return { hip, knee, ankle, foot: frame(ankle, toes, instep, [-forward[2], 0, forward[0]]) };
  }

  function at(sec: number): Body {
    const travel = jumps ? form.drift * ramp(sec, takeOff - 0.03, land + 0.03) : 0;
    const midHip: Vector = [travel + hipsAhead(sec), hipY(sec), 0];
    const [front, spine] = [elevated(-lean(sec)), elevated(90 - lean(sec))];
    const turned = (origin: Vector, deg: number) => {
      const [sin, cos] = [Math.sin(radians(deg)), Math.cos(radians(deg))];
      return frame(origin, add(times(front, cos), [0, 0, -sin]), spine, add(times(front, sin), [0, 0, cos]));
    };
    const pelvis = turned(midHip, 0);
    const chest = turned(pelvis(0, TRUNK, 0), turn(sec));
    const headAxis = (deg: number) => times(elevated(pitch(sec) + deg), headSize);
    return {
      pelvis,
      chest,
      head: frame(add(chest(0.01, 0.06, 0), times(headAxis(90), 0.05), [0.008, 0, 0]), headAxis(0), headAxis(90), [
        0,
        0,
        headSize,
      ]),
      shoulders: [chest(0, 0, SHOULDER_HALF_WIDTH), chest(0, 0, -SHOULDER_HALF_WIDTH)],
      legs: [legAt(1, pelvis(0, 0, HIP_HALF_WIDTH), travel), legAt(-1, pelvis(0, 0, -HIP_HALF_WIDTH), travel)],
    };
  }

  return { at, start, load, apex, land };
}
