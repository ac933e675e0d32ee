import type { Hand } from '@shot-analysis/core';
import { type Part, PARTS } from '../src/body/parts.ts';
import { statureInPixels } from '../src/body/stature.ts';
import type { Landmark, Point, ShotObservation } from '../src/observation.ts';
import { type DrawnOptions, drawShot } from './drawn-shooter/index.ts';

/** What a faultless tracker would see of a drawn shot. */
export const landmarksOf = (options: DrawnOptions = {}): ShotObservation => drawShot(options).observation;

export const indexesOf = (sides: Hand[], parts: readonly Part[]): number[] =>
  sides.flatMap((side) => parts.map((part) => PARTS[part][side]));

/** Changes some landmarks on every frame. `t` is seconds from the release. */
export function editLandmarks(
  observation: ShotObservation,
  indexes: number[],
  change: (landmark: Landmark, t: number, index: number) => Partial<Landmark>,
): ShotObservation {
  const poses = observation.poses.map((pose) => ({
    ...pose,
    landmarks: pose.landmarks.map((landmark, index) =>
      indexes.includes(index)
        ? { ...landmark, ...change(landmark, pose.sec - observation.releaseSec, index) }
        : landmark,
    ),
  }));
  return { ...observation, poses };
}

/** Moves some landmarks by statures: x to the picture's right, y up. */
export function moveLandmarks(observation: ShotObservation, indexes: number[], by: (t: number) => Partial<Point>) {
  const stature = statureInPixels(observation.poses);
  return editLandmarks(observation, indexes, ({ x, y }, t) => ({
    x: x + (by(t).x ?? 0) * stature,
    y: y - (by(t).y ?? 0) * stature,
  }));
}

/** Moves everything in the picture, as a different camera would. */
export function mapPicture(observation: ShotObservation, move: (point: Point) => Point): ShotObservation {
  const { ball } = observation;
  const moved = <T extends Point>(point: T): T => ({ ...point, ...move(point) });
  const origin = move({ x: 0, y: 0 });
  const turned = (vector: Point) => ({ x: move(vector).x - origin.x, y: move(vector).y - origin.y });
  return {
    ...observation,
    poses: observation.poses.map((pose) => ({ ...pose, landmarks: pose.landmarks.map(moved) })),
    ball: {
      ...ball,
      held: ball.held.map(moved),
      flight: ball.flight.map(moved),
      launch: ball.launch && { ...ball.launch, velocity: turned(ball.launch.velocity) },
    },
  };
}

/** Keeps the poses between two moments, in seconds from the release. */
export function trim(observation: ShotObservation, from: number, to: number): ShotObservation {
  const { poses, releaseSec } = observation;
  return { ...observation, poses: poses.filter(({ sec }) => sec - releaseSec >= from && sec - releaseSec <= to) };
}
