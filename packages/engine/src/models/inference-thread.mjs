// One inference thread. It is JavaScript because Node 20 starts a worker without its parent's TypeScript loader.
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';

// Without a memory pattern, a session holds one set of working buffers rather than two.
const SESSION_OPTIONS = {
  enableMemPattern: false,
  logSeverityLevel: 3,
  extra: { session: { force_spinning_stop: '1' } },
};

const { InferenceSession, Tensor } = await import('onnxruntime-node');
const sessions = new Map();

for await (const [{ modelPath, cores, image }] of on(parentPort, 'message')) {
  if (!sessions.has(modelPath)) {
    sessions.set(modelPath, await InferenceSession.create(modelPath, { ...SESSION_OPTIONS, intraOpNumThreads: cores }));
  }
  const side = Math.sqrt(image.length / 3);
  const results = await sessions.get(modelPath).run({ image: new Tensor(image, [1, 3, side, side]) });
  const outputs = Object.fromEntries(Object.entries(results).map(([name, tensor]) => [name, tensor.data]));
  // The input goes back to be filled again.
  parentPort.postMessage({ outputs, image }, [image.buffer, ...Object.values(outputs).map((data) => data.buffer)]);
}
