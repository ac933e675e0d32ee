import type { Point } from '../observation.ts';
import type { Size } from '../video/frame.ts';
import type { QuarterTurns } from '../video/read-frames.ts';
import type { Pose } from './estimate-pose.ts';

const ORIGIN = { x: 0, y: 0 };

/** The pose in a picture that was scaled and then shifted. */
export function scalePose(pose: Pose, scale: number, shift: Point = ORIGIN): Pose {
  const move = <T extends Point>(point: T): T => ({
    ...point,
    x: point.x * scale + shift.x,
    y: point.y * scale + shift.y,
  });
  return { ...pose, landmarks: pose.landmarks.map(move), crop: { ...move(pose.crop), side: pose.crop.side * scale } };
}

/** The pose in a picture of the given size after it is turned clockwise. */
export function turnPose(pose: Pose, { width, height }: Size, quarterTurns: QuarterTurns): Pose {
  if (quarterTurns === 0) return pose;
  const turn = <T extends Point>(point: T): T => ({ ...point, x: height - point.y, y: point.x });
  const turned = {
    ...pose,
    landmarks: pose.landmarks.map(turn),
    world: pose.world.map(({ x, y, z }) => ({ x: -y, y: x, z })),
    crop: { ...turn(pose.crop), turn: Math.atan2(Math.cos(pose.crop.turn), -Math.sin(pose.crop.turn)) },
  };
  return turnPose(turned, { width: height, height: width }, (quarterTurns - 1) as QuarterTurns);
}
