// One inference thread. It is JavaScript because Node 20 starts a worker without its parent's TypeScript loader.
import { parentPort } from 'node:worker_threads';

const { InferenceSession, Tensor } = await import('onnxruntime-node');
const sessions = new Map();

parentPort.on('message', async ({ modelPath, image }) => {
  if (!sessions.has(modelPath)) {
    sessions.set(modelPath, await InferenceSession.create(modelPath, { intraOpNumThreads: 1, logSeverityLevel: 3 }));
  }
  const side = Math.sqrt(image.length / 3);
  const results = await sessions.get(modelPath).run({ image: new Tensor(image, [1, 3, side, side]) });
  parentPort.postMessage(Object.fromEntries(Object.entries(results).map(([name, tensor]) => [name, tensor.data])));
});
