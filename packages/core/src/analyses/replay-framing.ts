import type { Replay } from '../shot/replay.ts';
import type { Phases } from '../shot/result.ts';

export interface Size {
  width: number;
  height: number;
}

/** Where the whole picture lies against a stage's top left. What falls outside the stage is cut off. */
export interface Placement extends Size {
  left: number;
  top: number;
}

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const AROUND_SHOT_SEC = 0.3;
/** As shares of the shooter's box's longer side. */
const BALL_REACH = 0.25;
const MARGIN = 0.08;
/** Points for each pixel; beyond it a far shooter is only a blur. */
const LARGEST_SCALE = 1.5;

function boxAround(spots: { x: number; y: number }[]): Box {
  const [xs, ys] = [spots.map((spot) => spot.x), spots.map((spot) => spot.y)];
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

function grown(box: Box, share: number): Box {
  const by = share * Math.max(box.right - box.left, box.bottom - box.top);
  return { left: box.left - by, top: box.top - by, right: box.right + by, bottom: box.bottom + by };
}

/** In pixels: the shooter from dip to landing, with the start of the ball's flight. */
function shooterBox(replay: Replay, phases: Phases): Box | null {
  const inPixels = ([u = 0, v = 0]: number[]) => ({ x: u * replay.width, y: v * replay.height });
  const from = (phases.load ?? phases.release) - AROUND_SHOT_SEC;
  const to = (phases.land ?? phases.release) + AROUND_SHOT_SEC;
  const joints = replay.skeleton
    .filter(({ sec }) => sec >= from && sec <= to)
    .flatMap((frame) => frame.joints.flatMap((joint) => (joint ? [inPixels(joint)] : [])));
  if (joints.length < 2) return null;

  const reach = grown(boxAround(joints), BALL_REACH);
  const ball = replay.ballPath
    .filter(({ sec }) => sec >= from && sec <= to)
    .map(({ at }) => inPixels(at))
    .filter(({ x, y }) => x >= reach.left && x <= reach.right && y >= reach.top && y <= reach.bottom);
  return grown(boxAround([...joints, ...ball]), MARGIN);
}

function place(picture: Size, stage: Size, box: Box): Placement {
  const fit = (size: Size) => Math.min(stage.width / size.width, stage.height / size.height);
  const closest = Math.min(fit({ width: box.right - box.left, height: box.bottom - box.top }), LARGEST_SCALE);
  const scale = Math.max(closest, fit(picture));
  const start = (stageLength: number, pictureLength: number, middle: number) => {
    const spare = stageLength - pictureLength * scale;
    return spare >= 0 ? spare / 2 : Math.min(0, Math.max(spare, stageLength / 2 - middle * scale));
  };
  return {
    left: start(stage.width, picture.width, (box.left + box.right) / 2),
    top: start(stage.height, picture.height, (box.top + box.bottom) / 2),
    width: picture.width * scale,
    height: picture.height * scale,
  };
}

export function placeWholePicture(picture: Size, stage: Size): Placement {
  return place(picture, stage, { left: 0, top: 0, right: picture.width, bottom: picture.height });
}

/** Zooms in on the shooter, who is small in a clip that leaves room for the ball. */
export function placeOnShooter(replay: Replay, phases: Phases, stage: Size): Placement {
  const box = shooterBox(replay, phases);
  return box ? place(replay, stage, box) : placeWholePicture(replay, stage);
}
