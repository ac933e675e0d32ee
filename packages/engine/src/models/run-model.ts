import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import type { ModelName, ModelOutputs } from './catalogue.ts';
import { cachedOnnxPath } from './model-cache.ts';

/**
 * A second thread inside ONNX Runtime buys little on models this small, so frames run side by side instead.
 * Each thread holds its own copy of the weights, which is what limits their number.
 */
export const INFERENCE_THREADS = Math.min(2, availableParallelism());

/** Null stands for a thread that is not started yet, or has died. */
type Seat = Worker | null;

const freeSeats: Seat[] = Array.from({ length: INFERENCE_THREADS }, () => null);
const waiting: ((seat: Seat) => void)[] = [];
const modelPaths = new Map<ModelName, string>();

/**
 * Runs a model on the next free thread. The input is made only then, so that a long queue holds no pictures and an
 * abort (`makeImage` throwing) empties it at once.
 */
export async function runModel<Name extends ModelName>(name: Name, makeImage: () => Float32Array<ArrayBuffer>) {
  let seat = freeSeats.length > 0 ? freeSeats.shift()! : await new Promise<Seat>((resolve) => waiting.push(resolve));
  try {
    if (!modelPaths.has(name)) modelPaths.set(name, await cachedOnnxPath(name));
    const image = makeImage();
    const thread = seat ?? startThread();
    seat = null;
    thread.ref();
    thread.postMessage({ modelPath: modelPaths.get(name), image }, [image.buffer]);
    const [outputs] = await once(thread, 'message');
    thread.unref();
    seat = thread;
    return outputs as ModelOutputs<Name>;
  } finally {
    const next = waiting.shift();
    if (next) next(seat);
    else freeSeats.push(seat);
  }
}

function startThread(): Worker {
  // ONNX Runtime reports to its maker unless this is set before it loads. Its native code reads the process's real
  // environment, which only the main thread can change.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return new Worker(new URL('./inference-thread.mjs', import.meta.url), { execArgv: [] });
}
