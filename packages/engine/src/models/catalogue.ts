import { createRequire } from 'node:module';

const POSE_OUTPUTS = { landmarks: 'Identity', presence: 'Identity_1', world: 'Identity_4' };

/** Google's BlazePose models (Apache-2.0) as its npm package carries them, and the outputs that we read of each. */
export const MODELS = {
  detector: { file: 'pose_solution_packed_assets.data', outputs: { boxes: 'Identity', scores: 'Identity_1' } },
  lite: { file: 'pose_landmark_lite.tflite', outputs: { ...POSE_OUTPUTS, heatmap: 'Identity_3' } },
  full: { file: 'pose_landmark_full.tflite', outputs: { ...POSE_OUTPUTS, heatmap: 'Identity_3' } },
  heavy: { file: 'pose_landmark_heavy.tflite', outputs: { ...POSE_OUTPUTS, heatmap: 'Identity_3' } },
} as const;

export type ModelName = keyof typeof MODELS;
export type PoseModel = Exclude<ModelName, 'detector'>;
export type ModelOutputs<Name extends ModelName> = Record<keyof (typeof MODELS)[Name]['outputs'], Float32Array>;

export const DETECTOR_INPUT_PX = 224;
export const POSE_INPUT_PX = 256;
export const HEATMAP_PX = 64;

export function tflitePath(name: ModelName): string {
  return createRequire(import.meta.url).resolve(`@mediapipe/pose/${MODELS[name].file}`);
}
