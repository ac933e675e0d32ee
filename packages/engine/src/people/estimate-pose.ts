import { HEATMAP_PX, POSE_INPUT_PX, type ModelOutputs, type PoseModel } from '../models/catalogue.ts';
import { drawCrop, toPicture, toPictureAxes, type Crop } from '../models/crop-image.ts';
import { runModel } from '../models/run-model.ts';
import type { Landmark, Point, Point3 } from '../observation.ts';
import type { Frame } from '../video/frame.ts';
import { bodyCrop } from './body-crop.ts';
import { HIPS, KNEES, NOSE, SHOULDERS } from './body.ts';
import { mean } from '../body/signal.ts';
import { sigmoid } from '../models/sigmoid.ts';

export interface Pose {
  sec: number;
  landmarks: Landmark[];
  world: Point3[];
  /** 0 to 1: the model's belief that the crop held a person. */
  presence: number;
  /** 0 to 1: how clearly the heatmap shows the main joints. Presence stays high on a lamp or a tree; this does not. */
  clarity: number;
  /** The same for the head and shoulders alone. */
  upperClarity: number;
  /** The crop that fits this pose, which need not be the one that it was found in. */
  crop: Crop;
}

export interface PoseSettings {
  model: PoseModel;
  signal?: AbortSignal;
}

export const MIN_PRESENCE = 0.5;
const MIN_CLARITY = 0.38;
const BODY_LANDMARKS = 33;
const HIPS_POINT = 33;
const TOP_POINT = 34;
/** x, y, z, then the logits of being unhidden and of being in the crop. */
const VALUES_PER_LANDMARK = 5;
const HEAT_RADIUS_CELLS = 3;
const MIN_HEAT = 0.5;
const UPPER_JOINTS = [NOSE, ...SHOULDERS];
const MAIN_JOINTS = [...UPPER_JOINTS, ...HIPS, ...KNEES];

/** Each landmark's counterpart on the other side of the body. From the ears on, they come in left–right pairs. */
const OPPOSITE = Array.from({ length: BODY_LANDMARKS }, (_, index) =>
  index < 7 ? [0, 4, 5, 6, 1, 2, 3][index]! : index + (index % 2 === 1 ? 1 : -1),
);

export function estimatePose(frame: Frame, crop: Crop, { model, signal }: PoseSettings): Promise<Pose> {
  return runModel(model, {
    draw(image) {
      signal?.throwIfAborted();
      drawCrop(frame, crop, image);
    },
    read: (outputs) => readPose(outputs, crop, frame.sec),
  });
}

function readPose(outputs: ModelOutputs<PoseModel>, crop: Crop, sec: number): Pose {
  const value = (landmark: number, part: number) => outputs.landmarks[landmark * VALUES_PER_LANDMARK + part]!;
  const spots = Array.from({ length: TOP_POINT + 1 }, (_, landmark) => {
    const regressed = { x: value(landmark, 0) / POSE_INPUT_PX, y: value(landmark, 1) / POSE_INPUT_PX };
    return refineByHeat(regressed, outputs.heatmap, landmark);
  });
  const locate = (landmark: number) => toPicture(crop, spots[landmark]!);
  const clarityOf = (joints: number[]) => mean(joints.map((joint) => spots[joint]!.heat));
  const order = crop.mirrored ? OPPOSITE : [...OPPOSITE.keys()];
  return {
    sec,
    presence: outputs.presence[0]!,
    clarity: clarityOf(MAIN_JOINTS),
    upperClarity: clarityOf(UPPER_JOINTS),
    crop: bodyCrop(locate(HIPS_POINT), locate(TOP_POINT)),
    landmarks: order.map((index) => ({
      ...locate(index),
      visibility: Math.min(sigmoid(value(index, 3)), sigmoid(value(index, 4))),
    })),
    world: order.map((index) => {
      const [x, y, z] = outputs.world.subarray(3 * index);
      return { ...toPictureAxes(crop, { x: x!, y: y! }), z: z! };
    }),
  };
}

export function showsPerson({ presence, clarity }: Pose): boolean {
  return presence >= MIN_PRESENCE && clarity >= MIN_CLARITY;
}

/** Moves a regressed spot to the centre of the heat around it, where the heatmap is sure of itself. */
function refineByHeat(spot: Point, heatmap: Float32Array, landmark: number): Point & { heat: number } {
  const [column, row] = [Math.floor(spot.x * HEATMAP_PX), Math.floor(spot.y * HEATMAP_PX)];
  const sum = { x: 0, y: 0, heat: 0 };
  let peak = 0;
  for (let y = Math.max(0, row - HEAT_RADIUS_CELLS); y <= Math.min(HEATMAP_PX - 1, row + HEAT_RADIUS_CELLS); y++) {
    for (
      let x = Math.max(0, column - HEAT_RADIUS_CELLS);
      x <= Math.min(HEATMAP_PX - 1, column + HEAT_RADIUS_CELLS);
      x++
    ) {
      const heat = sigmoid(heatmap[(landmark * HEATMAP_PX + y) * HEATMAP_PX + x]!);
      sum.x += x * heat;
      sum.y += y * heat;
      sum.heat += heat;
      peak = Math.max(peak, heat);
    }
  }
  if (peak < MIN_HEAT) return { ...spot, heat: peak };
  return { x: sum.x / sum.heat / HEATMAP_PX, y: sum.y / sum.heat / HEATMAP_PX, heat: peak };
}
