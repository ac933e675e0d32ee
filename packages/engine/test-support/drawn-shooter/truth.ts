import type { BallSighting, Point, PoseFrame, ShotObservation } from '../../src/observation.ts';
import { cameraFor } from './camera.ts';
import { perform, posePoints } from './figure.ts';
import { withDefaults, type DrawnOptions, type Settings } from './options.ts';
import { add, angleAt, minus, times, type Vector } from './vector.ts';

export interface TrueFrame extends PoseFrame {
  /** Null when there is no ball or its centre is outside the picture. */
  ball: Point | null;
  /** The shooting side's joints: knee and elbow in three dimensions, and the hip as seen side-on. */
  kneeDeg: number;
  hipDeg: number;
  elbowDeg: number;
}

export interface Truth {
  releaseSec: number;
  launchDeg: number;
  /** On the file's clock. `set` is where the arm starts to extend. */
  moments: Record<'pocket' | 'load' | 'set' | 'apex' | 'land', number>;
  /** The shooting side's smallest knee angle in the second before the release. */
  loadKneeDeg: number;
  staturePx: number;
  /** Every frame of the clip. */
  frames: TrueFrame[];
}

/** In real seconds from the release. */
const OBSERVED = { from: -1.5, to: 1.2 };

const sideOn = ([x, y]: Vector): Vector => [x, y, 0];

export function frameTimes({ camera, scene }: Settings): number[] {
  return Array.from({ length: Math.round(scene.durationSec * camera.fps) }, (_, index) => index / camera.fps);
}

/** The exact answers for a drawn clip, and what a faultless tracker would observe in it. Draws no pixels. */
export function drawShot(options: DrawnOptions = {}): { truth: Truth; observation: ShotObservation } {
  const settings = withDefaults(options);
  const { form, build, scene } = settings;
  const { width, height, fps, timeScale, light } = settings.camera;
  const camera = cameraFor(settings);
  const shooter = perform(form, build, scene);
  const realSec = (sec: number) => (sec - scene.releaseSec) * timeScale;
  const inPicture = ({ x, y }: Point) => x >= 0 && x < width && y >= 0 && y < height;

  function frameAt(sec: number, firstSec: number): TrueFrame {
    const figure = shooter.at(realSec(sec));
    const [shift, firstShift] = [camera.shiftAt(sec), camera.shiftAt(firstSec)];
    const seen = (point: Vector): Point => {
      const { x, y } = camera.project(point);
      return { x: x + shift.x, y: y + shift.y };
    };
    const points = posePoints(figure, build.hand);
    const [[arm], [leg]] = [figure.arms, figure.legs];
    const ball = figure.ball && seen(figure.ball);
    return {
      sec,
      landmarks: points.map(seen).map((point) => ({ ...point, visibility: inPicture(point) ? 0.99 : 0.05 })),
      world: points.map((point) => {
        const [x, y, z] = times(camera.orient(minus(point, figure.pelvis(0, 0, 0))), shooter.physique.metres);
        return { x, y, z };
      }),
      cameraShift: { x: shift.x - firstShift.x, y: shift.y - firstShift.y },

      ball: ball && inPicture(ball) ? ball : null,
      kneeDeg: angleAt(leg.knee, leg.hip, leg.ankle),
      hipDeg: angleAt(sideOn(leg.hip), sideOn(figure.chest(0, 0, 0)), sideOn(leg.knee)),
      elbowDeg: angleAt(arm.elbow, arm.shoulder, arm.wrist),
    };
  }

  const allTimes = frameTimes(settings);
  const frames = allTimes.map((sec) => frameAt(sec, 0));
  const observed = allTimes
    .filter((sec) => realSec(sec) >= OBSERVED.from && realSec(sec) <= OBSERVED.to)
    .map((sec, _, secs) => frameAt(sec, secs[0]!));
  const sightings = (from: number, to: number): BallSighting[] =>
    observed.flatMap(({ sec, ball }) => (ball && realSec(sec) > from && realSec(sec) <= to ? [{ sec, ...ball }] : []));

  const origin = shooter.flight.at(0);
  const [start, soon] = [camera.project(origin), camera.project(add(origin, times(shooter.flight.velocity, 0.001)))];
  const onFileClock = Object.entries(shooter.moments).map(([name, sec]) => [name, scene.releaseSec + sec / timeScale]);
  return {
    truth: {
      releaseSec: scene.releaseSec,
      launchDeg: form.launchDeg,
      moments: Object.fromEntries(onFileClock),
      loadKneeDeg: Math.min(
        ...frames.filter(({ sec }) => realSec(sec) > -1 && realSec(sec) <= 0).map(({ kneeDeg }) => kneeDeg),
      ),
      staturePx: camera.stature,
      frames,
    },
    observation: {
      picture: { width, height, fps, durationSec: scene.durationSec, quarterTurns: 0, brightness: 0.6 * light },
      poses: observed.map(({ sec, landmarks, world, cameraShift }) => ({ sec, landmarks, world, cameraShift })),
      releaseSec: scene.releaseSec,
      ball: {
        radius: shooter.physique.ballRadius * start.scale,
        held: sightings(-Infinity, 0),
        flight: sightings(0, shooter.flight.rimSec),
        launch: {
          velocity: { x: (soon.x - start.x) * 1000 * timeScale, y: (soon.y - start.y) * 1000 * timeScale },
          gravity: shooter.physique.gravity * start.scale * timeScale ** 2,
          angleErrorDeg: 0.5,
        },
      },
      timeScale,
      remarks: [],
    },
  };
}
