import type { Criterion } from '@shot-analysis/core';
import { ramp } from '../src/body/geometry.ts';
import { ARM, LEG, NOSE } from '../src/body/parts.ts';
import { statureInPixels } from '../src/body/stature.ts';
import type { Launch, ShotObservation } from '../src/observation.ts';
import type { DrawnOptions, Form } from './drawn-shooter/index.ts';
import { editLandmarks, indexesOf, landmarksOf, moveLandmarks } from './edit-landmarks.ts';

/** Turns one measure steadily through its whole band and past both faults. */
export interface Knob {
  range: [number, number];
  observe(setting: number): ShotObservation;
  /** Given where the setting is the measure's true value: how near the reading must come to it. */
  within?: number;
}

const FRONT = { camera: { azimuthDeg: 90 } };
const SET_SHOT = { form: { jumpHeight: 0 } };

const shaped = (range: Knob['range'], form: (setting: number) => Partial<Form>, base: DrawnOptions = {}): Knob => ({
  range,
  observe: (setting) => landmarksOf({ ...base, form: { ...base.form, ...form(setting) } }),
});

const set = (name: keyof Form, range: Knob['range'], within?: number, base?: DrawnOptions): Knob => ({
  ...shaped(range, (setting) => ({ [name]: setting }), base),
  within,
});

/** For what the drawn figure has no setting: moves landmarks by the setting, times `when` at each moment. */
function pushed(indexes: number[], axis: 'x' | 'y', range: Knob['range'], base = {}, when = (_t: number) => 1): Knob {
  const observation = landmarksOf(base);
  return { range, observe: (setting) => moveLandmarks(observation, indexes, (t) => ({ [axis]: setting * when(t) })) };
}

function lateLeftFoot(delaySec: number): ShotObservation {
  const observation = landmarksOf({ form: { jumpHeight: 0.12 } });
  const late = landmarksOf({ form: { jumpHeight: 0.12 }, scene: { releaseSec: observation.releaseSec + delaySec } });
  const poseAt = (t: number) => late.poses.find(({ sec }) => sec > observation.releaseSec + t - 0.001);
  return editLandmarks(observation, indexesOf(['left'], LEG), (landmark, t, index) =>
    t > 0.06 + delaySec / 2 ? (poseAt(t)?.landmarks[index] ?? landmark) : landmark,
  );
}

/** The figure's arms reach no lower than its hips, so a lower pocket is made by moving them and the ball. */
function pocketAt(y: number): ShotObservation {
  const observation = landmarksOf({ form: { pocket: { x: 0.21, y: Math.max(y, 0) } } });
  const lower = (t: number) => Math.min(y, 0) * ramp(t, -0.2, -0.4);
  const stature = statureInPixels(observation.poses);
  const held = observation.ball.held.map((at) => ({
    ...at,
    y: at.y - stature * lower(at.sec - observation.releaseSec),
  }));
  const moved = moveLandmarks(observation, both(...ARM), (t) => ({ y: lower(t) }));
  return { ...moved, ball: { ...observation.ball, held } };
}

function withLaunch(form: Partial<Form>, change: (launch: Launch) => Launch | null): ShotObservation {
  const { ball, ...rest } = landmarksOf({ form });
  return { ...rest, ball: { ...ball, launch: ball.launch && change(ball.launch) } };
}

const fromFarOut = (launch: Launch) => ({
  ...launch,
  velocity: { x: 1.3 * launch.velocity.x, y: 1.3 * launch.velocity.y },
});

const both = (...parts: Parameters<typeof indexesOf>[1]) => indexesOf(['left', 'right'], parts);
const right = (...parts: Parameters<typeof indexesOf>[1]) => indexesOf(['right'], parts);
const GUIDE_HAND = indexesOf(['left'], ['wrist', 'index', 'pinky']);

/** A knob for each measure of each criterion, in the same order. */
export const KNOBS: Record<Criterion, Knob[]> = {
  stance_width: [set('stanceWidth', [0.05, 0.44], 0.015, FRONT)],
  foot_alignment: [set('stagger', [-0.13, 0.26], 0.02), set('toeSplayDeg', [0, 55], 8, FRONT)],
  knee_bend: [set('loadKneeDeg', [60, 162], 6)],
  balance: [
    set('releaseLeanDeg', [-22, 26], 1.5),
    set('loadBalance', [-0.18, 0.2], 0.02),
    pushed(both('shoulder'), 'x', [0, 0.12], FRONT),
  ],
  hip_alignment: [set('loadLeanDeg', [-28, 65]), set('releaseLeanDeg', [0, 45]), set('releaseHipsAhead', [-0.15, 0.2])],
  shot_pocket: [
    { range: [-0.25, 0.42], observe: pocketAt },
    { ...shaped([0.2, 0.44], (x) => ({ pocket: { x, y: 0.18 } })), within: 0.03 },
  ],
  set_point: [pushed(both('eye'), 'y', [-0.28, 0.4]), pushed(both('eye'), 'x', [-0.25, 0.3])],
  elbow_position: [
    pushed(right('elbow'), 'x', [-0.45, 0.3], {}, (t) => ramp(t, 0.05, 0)),
    pushed(right('elbow'), 'x', [-0.2, 0], FRONT),
  ],
  guide_hand: [pushed(GUIDE_HAND, 'y', [0, 0.145], FRONT), pushed(GUIDE_HAND, 'y', [-0.3, 0], FRONT)],
  shoulders_square: [set('releaseTurnDeg', [6, 70]), pushed(right('shoulder'), 'y', [0, 0.1], FRONT)],
  eyes_on_target: [set('headPitchDeg', [-40, 60]), pushed([NOSE], 'y', [0, 0.05], {}, (t) => ramp(t, -0.35, -0.1))],
  one_motion_rhythm: [
    set('releaseAfterApexSec', [-0.26, 0.65], undefined, SET_SHOT),
    set('pauseSec', [0, 0.45], 0.1, SET_SHOT),
  ],
  release_height: [pushed(both(...ARM), 'y', [-0.42, 0])],
  release_timing: [set('releaseAfterApexSec', [-0.39, 0.2], 0.025, { form: { legDriveSec: 0.4 } })],
  wrist_snap: [set('wristFinishDeg', [-25, 30], 4)],
  follow_through: [
    set('finishElbowDeg', [122, 170], 3),
    set('finishElevationDeg', [24, 95], 3),
    {
      range: [0, 0.6],
      observe: (sec) => moveLandmarks(landmarksOf(), both(...ARM), (t) => ({ y: -0.25 * ramp(t, sec, sec + 0.2) })),
    },
  ],
  arc: [
    { range: [36, 76], within: 0.6, observe: (launchDeg) => withLaunch({ launchDeg }, fromFarOut) },
    { range: [30, 90], observe: (finishElevationDeg) => withLaunch({ finishElevationDeg }, () => null) },
  ],
  landing: [
    set('drift', [-0.17, 0.5], 0.03),
    pushed(both(...LEG), 'x', [0, 0.28], FRONT, (t) => ramp(t, -0.1, 0.2)),
    pushed(both('knee'), 'x', [-0.035, 0.03], { form: { landingKneeDeg: 168 } }, (t) => ramp(t, 0.1, 0.2)),
    { range: [0, 0.3], observe: lateLeftFoot, within: 0.03 },
  ],
};
