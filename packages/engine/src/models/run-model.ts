import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { DETECTOR_INPUT_PX, MODELS, POSE_INPUT_PX, type ModelName, type ModelOutputs } from './catalogue.ts';
import { cachedOnnxPath } from './model-cache.ts';

/**
 * A second thread inside ONNX Runtime buys little on models this small, so frames run side by side instead.
 * Each thread holds its own copy of the weights, which is what limits their number.
 */
export const INFERENCE_THREADS = Math.min(2, availableParallelism());
/** Enough ready pictures to keep the threads busy while this one follows the ball. */
const JOBS_AT_ONCE = 6;
/** Room for any stage's inputs or outputs. */
const DESK_BYTES = 2 ** 20;

export interface Job<Name extends ModelName, Result> {
  /** Fills the input when the job's turn comes. It may throw to call the job off. */
  draw(image: Float32Array): void;
  /** Takes what it needs from the outputs, whose memory then goes to the next job. */
  read(outputs: ModelOutputs<Name>): Result;
}

/** Where each output starts and ends on the job's desk. */
type Places = Record<string, [start: number, end: number]>;

interface Thread {
  worker: Worker;
  /** In the order sent, which is the order answered. */
  jobs: { resolve(places: Places): void; reject(error: unknown): void }[];
}

const threads = new Set<Thread>();
const modelPaths = new Map<ModelName, Promise<string[]>>();
/**
 * Memory that the threads share, for one job's input and then its outputs. Fresh buffers for each job would have the
 * garbage collector running all the time.
 */
const desks = Array.from({ length: JOBS_AT_ONCE }, () => new Float32Array(new SharedArrayBuffer(DESK_BYTES)));
const freeDesks = [...desks.keys()];
const inTurn = pLimit(JOBS_AT_ONCE);

/** Runs a model on the least busy thread, and its second stage, if it has one, on the first thread. */
export async function runModel<Name extends ModelName, Result>(name: Name, job: Job<Name, Result>): Promise<Result> {
  const paths = await pathsOf(name);
  return inTurn(async () => {
    const deskIndex = freeDesks.pop()!;
    const desk = desks[deskIndex]!;
    try {
      job.draw(desk.subarray(0, 3 * (name === 'detector' ? DETECTOR_INPUT_PX : POSE_INPUT_PX) ** 2));
      let places: Places = {};
      for (const [stage, modelPath] of paths.entries()) {
        const { worker, jobs } = leastBusyOf(stage === 0 ? INFERENCE_THREADS : 1);
        worker.ref();
        worker.postMessage({ modelPath, deskIndex });
        places = await new Promise((resolve, reject) => jobs.push({ resolve, reject }));
      }
      const outputs = Object.entries(places).map(([output, place]) => [output, desk.subarray(...place)]);
      return job.read(Object.fromEntries(outputs));
    } finally {
      freeDesks.push(deskIndex);
    }
  });
}

function pathsOf(name: ModelName): Promise<string[]> {
  const paths = modelPaths.get(name) ?? Promise.all(MODELS[name].stages.map((stage) => cachedOnnxPath(name, stage)));
  modelPaths.set(name, paths);
  paths.catch(() => modelPaths.delete(name));
  return paths;
}

/** Among the first `count` threads. A tie goes to the last, since the first has the second stages to run too. */
function leastBusyOf(count: number): Thread {
  while (threads.size < INFERENCE_THREADS) threads.add(startThread());
  return [...threads]
    .slice(0, count)
    .reduce((best, thread) => (thread.jobs.length <= best.jobs.length ? thread : best));
}

function startThread(): Thread {
  // ONNX Runtime reports to its maker unless this is set before it loads. Its native code reads the process's real
  // environment, which only the main thread can change.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const worker = new Worker(new URL('./inference-thread.mjs', import.meta.url), { execArgv: [], workerData: desks });
  const thread: Thread = { worker, jobs: [] };
  worker.on('message', (places: Places) => {
    thread.jobs.shift()!.resolve(places);
    if (thread.jobs.length === 0) worker.unref();
  });
  worker.on('error', (error) => {
    threads.delete(thread);
    for (const job of thread.jobs) job.reject(error);
  });
  worker.unref();
  return thread;
}
