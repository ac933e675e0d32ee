import { armMotion, EYE, type Arm } from './arm-motion.ts';
import { bodyMotion, type Body } from './body-motion.ts';
import type { Build, Form, Scene } from './options.ts';
import { HAND_LENGTH, physiqueOf } from './physique.ts';
import type { Vector } from './vector.ts';

export interface Figure extends Body {
  arms: [Arm, Arm];
  ball: Vector | null;
  ballSpinDeg: number;
}

export type Performance = ReturnType<typeof perform>;

const BACKSPIN_DEG_PER_SEC = 800;
export const NOSE: Vector = [0.063, -0.006, 0];
export const EAR: Vector = [-0.004, -0.002, 0.043];
export const MOUTH: Vector = [0.05, -0.032, 0.013];

/** One player's action, as a figure at each real second from the release. */
export function perform(form: Form, build: Build, { action, dribbles }: Pick<Scene, 'action' | 'dribbles'>) {
  const physique = physiqueOf(build);
  const body = bodyMotion(action === 'pump_fake' ? { ...form, jumpHeight: 0 } : form, physique);
  const arms = armMotion(form, physique, body, dribbles);

  function shotClock(sec: number): number {
    if (action === 'stand') return Math.min(sec, arms.readySec);
    // A pump fake slows to a stop just short of the release and plays backward.
    return action === 'pump_fake' ? Math.max(0.06 - Math.hypot(sec, 0.14), sec > 0 ? arms.readySec : -Infinity) : sec;
  }

  function at(sec: number): Figure {
    const clock = shotClock(sec);
    const { arms: pair, ball } = arms.at(clock);
    const ballSpinDeg = Math.min(Math.max(0, clock), arms.flight.rimSec) * BACKSPIN_DEG_PER_SEC;
    return { ...body.at(clock), arms: pair, ball: action === 'mime' ? null : ball, ballSpinDeg };
  }

  const moments = { pocket: arms.pocketSec, load: body.load, set: arms.setSec, apex: body.apex, land: body.land };
  return { at, build, physique, moments, flight: arms.flight };
}

/** A hand's 21 points: the wrist, then four along the thumb and along each finger. */
export function handPoints({ hand }: Arm): Vector[] {
  const digit = (points: Vector[]) =>
    points.map(([x, y, z]) => hand(x * HAND_LENGTH, y * HAND_LENGTH, z * HAND_LENGTH));
  const finger = (across: number, size: number) =>
    digit([
      [0.5, 0, across],
      [0.5 + 0.22 * size, 0.02, across * 1.3],
      [0.5 + 0.38 * size, 0.06, across * 1.5],
      [0.5 + 0.5 * size, 0.12, across * 1.65],
    ]);
  const thumb = digit([
    [0.12, 0.03, 0.12],
    [0.26, 0.08, 0.26],
    [0.4, 0.14, 0.37],
    [0.52, 0.2, 0.44],
  ]);
  return [
    hand(0, 0, 0),
    ...thumb,
    ...finger(0.16, 0.95),
    ...finger(0.05, 1),
    ...finger(-0.06, 0.93),
    ...finger(-0.16, 0.75),
  ];
}

/** BlazePose's 33 landmarks, in its order. */
export function posePoints({ head, arms, legs }: Figure, hand: Build['hand']): Vector[] {
  const [left, right] = hand === 'right' ? ([1, 0] as const) : ([0, 1] as const);
  const both = (point: (side: 0 | 1) => Vector) => [point(left), point(right)];
  const onFace = ([x, y, z]: Vector, side: 0 | 1) => head(x, y, side === 0 ? z : -z);
  const eye = (side: 0 | 1) => [-0.007, 0, 0.007].map((out) => onFace([EYE[0] - out / 2, EYE[1], EYE[2] + out], side));
  const hands = arms.map(handPoints);
  return [
    head(...NOSE),
    ...eye(left),
    ...eye(right),
    ...both((side) => onFace(EAR, side)),
    ...both((side) => onFace(MOUTH, side)),
    ...(['shoulder', 'elbow', 'wrist'] as const).flatMap((joint) => both((side) => arms[side][joint])),
    ...[17, 5, 3].flatMap((point) => both((side) => hands[side]![point]!)),
    ...(['hip', 'knee', 'ankle'] as const).flatMap((joint) => both((side) => legs[side][joint])),
    ...both((side) => legs[side].foot(-0.028, -0.028, 0)),
    ...both((side) => legs[side].foot(0.105, -0.03, 0)),
  ];
}
