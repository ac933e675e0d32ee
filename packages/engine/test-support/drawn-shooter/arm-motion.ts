import type { BodyMotion } from './body-motion.ts';
import { flightFrom } from './flight.ts';
import { curve, path, ramp, type Key } from './keyframes.ts';
import type { Form } from './options.ts';
import { ARM, HAND_LENGTH, type Physique } from './physique.ts';
import {
  add,
  bendLimb,
  elevated,
  elevationOf,
  frame,
  minus,
  mix,
  radians,
  reachOf,
  times,
  unit,
  type Frame,
  type Vector,
} from './vector.ts';

export interface Arm {
  shoulder: Vector;
  elbow: Vector;
  wrist: Vector;
  /** At the wrist, with x along the fingers, y out of the palm and z toward the thumb. */
  hand: Frame;
}

export const EYE: Vector = [0.046, 0.012, 0.018];
export const DRIBBLE_SEC = 0.6;
const PUSH_SEC = 0.11;
const LIFT_SEC = 0.36;
const PALM_CENTRE = 0.055;
const PALM_DEPTH = 0.01;
/** The ball travels up the shooting side of the face. */
const BALL_LINE = 0.06;
const HANGING: Vector = [0.035, -0.312, 0.025];

function placeArm(shoulder: Vector, wrist: Vector, flareDeg: number) {
  const [x, y] = unit(minus(wrist, shoulder));
  const { joint, end } = bendLimb(ARM, shoulder, wrist, [y, -x, Math.tan(radians(flareDeg))]);
  return { shoulder, elbow: joint, wrist: end };
}

function forearmElevation(shoulder: Vector, wrist: Vector): number {
  return elevationOf(minus(wrist, placeArm(shoulder, wrist, 0).elbow));
}

/**
 * Both arms and the ball through one shot. Until the release the ball leads and the hands follow it, so it leaves
 * the fingertips at exactly the flight's velocity. Times are real seconds from the release.
 */
export function armMotion(form: Form, physique: Physique, body: BodyMotion, dribbles: number) {
  const setSec = form.pauseSec > 0 ? body.load : -PUSH_SEC;
  const pocketSec = setSec - LIFT_SEC;
  const readySec = Math.min(body.start, pocketSec - 0.35);
  const lowerSec = Math.max(0.13, form.holdSec - 0.15);
  const shoulderAt = (sec: number) => body.at(sec).shoulders[0];
  const wristToBall = (handDeg: number, contact: number) =>
    add(times(elevated(handDeg), contact), times(elevated(handDeg - 90), physique.ballRadius + PALM_DEPTH));
  const onBallLine = (from: Vector, { x, y }: { x: number; y: number }): Vector => [
    from[0] + x,
    from[1] + y,
    BALL_LINE,
  ];
  const raised = (elbowDeg: number): Vector =>
    add(times(elevated(form.finishElevationDeg), Math.sqrt(reachOf(ARM, elbowDeg) ** 2 - 0.04 ** 2)), [0, 0, -0.04]);

  // The keys below are measured from the shooting shoulder.
  const ready = minus(
    onBallLine(body.at(readySec).pelvis(0, 0, 0), { x: 0.2, y: Math.max(0.15, form.pocket.y) }),
    shoulderAt(readySec),
  );
  const pocket = minus(onBallLine(body.at(pocketSec).pelvis(0, 0, 0), form.pocket), shoulderAt(pocketSec));
  const set = minus(onBallLine(body.at(setSec).head(...EYE), form.setPoint), shoulderAt(setSec));
  const lifting: Vector = [Math.max(0.215, set[0]), (pocket[1] + set[1]) / 2, set[2]];
  let setHandDeg = 140;
  for (let pass = 0; pass < 8; pass++) {
    setHandDeg = forearmElevation([0, 0, 0], minus(set, wristToBall(setHandDeg, PALM_CENTRE))) - form.wristCockDeg;
  }
  const [releaseWrist, finishWrist] = [raised(form.finishElbowDeg - 20), raised(form.finishElbowDeg)];
  const releaseFlexion = form.wristCockDeg + 0.25 * (form.wristFinishDeg - form.wristCockDeg);
  const releaseHandDeg = forearmElevation([0, 0, 0], releaseWrist) - releaseFlexion;
  const finishHandDeg = forearmElevation([0, 0, 0], finishWrist) - form.wristFinishDeg;
  const release = add(releaseWrist, wristToBall(releaseHandDeg, HAND_LENGTH));

  const flight = flightFrom(add(shoulderAt(0), release), form.launchDeg, physique);
  const shoulderSpeed = times(minus(shoulderAt(0.001), shoulderAt(-0.001)), 500);
  const waiting = <Value>(value: Value): Key<Value>[] => (setSec < -PUSH_SEC ? [[-PUSH_SEC, value]] : []);
  const carried = path([
    [readySec, ready],
    [pocketSec, pocket],
    [setSec - LIFT_SEC * 0.45, lifting],
    [setSec, set],
    ...waiting(set),
    [0, release, minus(flight.velocity, shoulderSpeed)],
  ]);
  const handDeg = curve([
    [readySec, 35],
    [pocketSec, 30],
    [setSec, setHandDeg],
    ...waiting(setHandDeg),
    [0, releaseHandDeg],
    [0.1, finishHandDeg],
    [lowerSec, finishHandDeg],
    [lowerSec + 0.6, -80],
  ]);
  const contact = curve([
    [-PUSH_SEC, PALM_CENTRE],
    [0, HAND_LENGTH, 1],
  ]);
  const lowered = (from: Vector, sec: number, side: 1 | -1): Key<Vector>[] => [
    [sec, from],
    [sec + 0.3, [0.19, -0.06, 0]],
    [sec + 0.7, [HANGING[0], HANGING[1], side * HANGING[2]]],
  ];
  const followThrough = path([
    [0, releaseWrist, times(minus(finishWrist, releaseWrist), 50)],
    [0.06, finishWrist],
    ...lowered(finishWrist, lowerSec, 1),
  ]);

  const guideFinish: Vector =
    form.guideHand === 'pushes' ? [finishWrist[0] + 0.01, finishWrist[1], 0.04] : [0.15, 0.17, 0.045];
  const guideAway = path(
    form.guideHand === 'drops' ? lowered([0.17, -0.12, 0.03], 0, -1) : lowered(guideFinish, lowerSec, -1),
  );
  const [guideOff, guideFree] = { stays: [-0.1, 0], pushes: [-0.05, 0.03], drops: [pocketSec, setSec - 0.05] }[
    form.guideHand
  ] as [number, number];
  const guideDeg = curve([
    [pocketSec, 5],
    [setSec, form.guideHand === 'drops' ? 20 : 85],
    [lowerSec, form.guideHand === 'drops' ? -30 : 85],
    [lowerSec + 0.6, -80],
  ]);

  /** How far into dribbling the hands are, and how far down its bounce the ball is, both from 0 to 1. */
  function dribbleAt(sec: number) {
    const [first, last] = [readySec - 0.25 - dribbles * DRIBBLE_SEC, readySec - 0.25];
    if (dribbles === 0) return { stance: 0, depth: 0 };
    const phase = sec > first && sec < last ? ((sec - first) / DRIBBLE_SEC) % 1 : 0;
    return {
      stance: ramp(sec, first - 0.25, first) - ramp(sec, last, readySec),
      depth: 1 - Math.sin(Math.PI * Math.abs(phase - 0.5)),
    };
  }

  function at(sec: number): { arms: [Arm, Arm]; ball: Vector } {
    const [shoulder, guideShoulder] = body.at(sec).shoulders;
    const dribble = dribbleAt(sec);
    const inHands = add(shoulder, carried(sec), times([0.04, -0.12, 0.05], dribble.stance));
    const drop = dribble.depth * (inHands[1] - physique.ballRadius);
    const fingers = handDeg(sec) - 40 * dribble.stance - 25 * dribble.depth;
    const wrist =
      sec > 0
        ? add(shoulder, followThrough(sec))
        : add(minus(inHands, wristToBall(fingers, contact(sec))), [0, -0.05 * Math.tanh(drop / 0.05), 0]);
    const arm = placeArm(shoulder, wrist, form.elbowFlareDeg);

    const guideFingers = elevated(guideDeg(sec) - 30 * dribble.stance);
    const onBall = add(inHands, times(guideFingers, -PALM_CENTRE - 0.01), [0, 0, -physique.ballRadius - PALM_DEPTH]);
    const guideWrist = mix(
      mix(onBall, add(guideShoulder, guideAway(sec)), ramp(sec, guideOff, guideFree)),
      add(guideShoulder, [0.11, -0.24, -0.02]),
      dribble.stance,
    );
    const guide = placeArm(guideShoulder, guideWrist, -22);
    return {
      arms: [
        { ...arm, hand: frame(arm.wrist, elevated(fingers), elevated(fingers - 90), [0, 0, -1]) },
        { ...guide, hand: frame(guide.wrist, guideFingers, [0, 0, 1], [-guideFingers[1], guideFingers[0], 0]) },
      ],
      ball: sec > 0 ? flight.at(sec) : add(inHands, [0, -drop, 0]),
    };
  }

  return { at, flight, readySec, pocketSec, setSec };
}
