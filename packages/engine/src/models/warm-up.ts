import { runFfmpeg } from '../video/ffmpeg.ts';
import type { ModelName } from './catalogue.ts';
import { INFERENCE_THREADS, runModel } from './run-model.ts';

/** The smaller models then fit into the memory that loading the largest has freed. */
const LARGEST_FIRST: ModelName[] = ['heavy', 'full', 'detector', 'lite'];
const BLANK_JOB = { draw: (image: Float32Array) => image.fill(0), read() {} };

/** Converts and loads the models on every thread, so that no player waits for it. Throws if they or ffmpeg cannot run. */
export async function warmUpEngine(): Promise<void> {
  await runFfmpeg(['-version']);
  for (const name of LARGEST_FIRST) {
    await Promise.all(Array.from({ length: INFERENCE_THREADS }, () => runModel(name, BLANK_JOB)));
  }
}
