import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { DETECTOR_INPUT_PX, POSE_INPUT_PX, type ModelName, type ModelOutputs } from './catalogue.ts';
import { cachedOnnxPath } from './model-cache.ts';

/**
 * A second thread inside ONNX Runtime buys little on models this small, so frames run side by side instead.
 * Each thread holds its own copy of the weights, which is what limits their number.
 */
export const INFERENCE_THREADS = Math.min(2, availableParallelism());
/** One job running and one ready, so that a thread never waits for its next picture. */
const JOBS_PER_THREAD = 2;

type Image = Float32Array<ArrayBuffer>;

interface Reply {
  outputs: unknown;
  image: Image;
}

interface Thread {
  worker: Worker;
  /** In the order sent, which is the order answered. */
  jobs: { resolve(reply: Reply): void; reject(error: unknown): void }[];
}

const threads = new Set<Thread>();
const modelPaths = new Map<ModelName, Promise<string>>();
const waiting: ((buffer: ArrayBuffer) => void)[] = [];
const newBuffer = () => new ArrayBuffer(3 * POSE_INPUT_PX ** 2 * Float32Array.BYTES_PER_ELEMENT);
/** A job needs one of these to start, which also bounds the queue's memory. */
const freeBuffers = Array.from({ length: INFERENCE_THREADS * JOBS_PER_THREAD }, newBuffer);

/** Runs a model on the least busy thread. `draw` fills the input when its turn comes, and may throw to call it off. */
export async function runModel<Name extends ModelName>(name: Name, draw: (image: Image) => void) {
  const modelPath = await pathOf(name);
  let buffer = freeBuffers.pop() ?? (await new Promise<ArrayBuffer>((resolve) => waiting.push(resolve)));
  try {
    const image = new Float32Array(buffer, 0, 3 * (name === 'detector' ? DETECTOR_INPUT_PX : POSE_INPUT_PX) ** 2);
    draw(image);
    // The heavy model is large enough to share between cores, and too large to hold twice.
    const cores = name === 'heavy' ? INFERENCE_THREADS : 1;
    const { worker, jobs } = leastBusyOf(name === 'heavy' ? 1 : INFERENCE_THREADS);
    worker.ref();
    worker.postMessage({ modelPath, cores, image }, [buffer]);
    const reply = await new Promise<Reply>((resolve, reject) => jobs.push({ resolve, reject }));
    buffer = reply.image.buffer;
    return reply.outputs as ModelOutputs<Name>;
  } finally {
    // A thread that died has taken the buffer with it.
    const free = buffer.byteLength > 0 ? buffer : newBuffer();
    const next = waiting.shift();
    if (next) next(free);
    else freeBuffers.push(free);
  }
}

function pathOf(name: ModelName): Promise<string> {
  const path = modelPaths.get(name) ?? cachedOnnxPath(name);
  modelPaths.set(name, path);
  path.catch(() => modelPaths.delete(name));
  return path;
}

/** Among the first `count` threads. */
function leastBusyOf(count: number): Thread {
  while (threads.size < INFERENCE_THREADS) threads.add(startThread());
  return [...threads].slice(0, count).reduce((best, thread) => (thread.jobs.length < best.jobs.length ? thread : best));
}

function startThread(): Thread {
  // ONNX Runtime reports to its maker unless this is set before it loads. Its native code reads the process's real
  // environment, which only the main thread can change.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const worker = new Worker(new URL('./inference-thread.mjs', import.meta.url), { execArgv: [] });
  const thread: Thread = { worker, jobs: [] };
  worker.on('message', (reply: Reply) => {
    thread.jobs.shift()!.resolve(reply);
    if (thread.jobs.length === 0) worker.unref();
  });
  worker.on('error', (error) => {
    threads.delete(thread);
    for (const job of thread.jobs) job.reject(error);
  });
  worker.unref();
  return thread;
}
