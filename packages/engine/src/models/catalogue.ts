import { createRequire } from 'node:module';

const DETECTOR_OUTPUTS = { boxes: 'Identity', scores: 'Identity_1' };
const POSE_OUTPUTS = { landmarks: 'Identity', presence: 'Identity_1', world: 'Identity_4', heatmap: 'Identity_3' };
/** All that the second half of the heavy model needs of the first. */
const HEAVY_MIDDLE = {
  fine: 'model_1/model/add_2/add',
  medium: 'model_1/model/add_5/add',
  coarse: 'model_1/model/add_15/add',
};

/** Our names for some of a model's tensors, each with its name in the file. */
export type Tensors = Record<string, string>;

/** A stretch of a model that runs in one go. Without `inputs` it starts at the picture. */
export interface Stage {
  inputs?: Tensors;
  outputs: Tensors;
}

/** Google's BlazePose models (Apache-2.0) as its npm package carries them, and the outputs that we read of each. */
export const MODELS = {
  detector: { file: 'pose_solution_packed_assets.data', stages: [{ outputs: DETECTOR_OUTPUTS }] },
  lite: { file: 'pose_landmark_lite.tflite', stages: [{ outputs: POSE_OUTPUTS }] },
  full: { file: 'pose_landmark_full.tflite', stages: [{ outputs: POSE_OUTPUTS }] },
  heavy: {
    file: 'pose_landmark_heavy.tflite',
    // The second half has most of the weights and under half of the work, so one thread can hold it for both.
    stages: [{ outputs: HEAVY_MIDDLE }, { inputs: HEAVY_MIDDLE, outputs: POSE_OUTPUTS }],
  },
} satisfies Record<string, { file: string; stages: Stage[] }>;

export type ModelName = keyof typeof MODELS;
export type PoseModel = Exclude<ModelName, 'detector'>;
export type ModelOutputs<Name extends ModelName> = Record<
  keyof (Name extends PoseModel ? typeof POSE_OUTPUTS : typeof DETECTOR_OUTPUTS),
  Float32Array
>;

export const DETECTOR_INPUT_PX = 224;
export const POSE_INPUT_PX = 256;
export const HEATMAP_PX = 64;

const fromHere = createRequire(import.meta.url);

export const WEIGHTS_VERSION: string = fromHere('@mediapipe/pose/package.json').version;

export function tflitePath(name: ModelName): string {
  return fromHere.resolve(`@mediapipe/pose/${MODELS[name].file}`);
}
