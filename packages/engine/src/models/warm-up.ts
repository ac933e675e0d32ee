import { runFfmpeg } from '../video/ffmpeg.ts';
import { DETECTOR_INPUT_PX, MODELS, POSE_INPUT_PX, type ModelName } from './catalogue.ts';
import { INFERENCE_THREADS, runModel } from './run-model.ts';

/** Converts and loads the models on every thread, so that no player waits for it. Throws if they or ffmpeg cannot run. */
export async function warmUpEngine(): Promise<void> {
  await runFfmpeg(['-version']);
  for (const name of Object.keys(MODELS) as ModelName[]) {
    const side = name === 'detector' ? DETECTOR_INPUT_PX : POSE_INPUT_PX;
    await Promise.all(
      Array.from({ length: INFERENCE_THREADS }, () => runModel(name, () => new Float32Array(3 * side * side))),
    );
  }
}
