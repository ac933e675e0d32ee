// One inference thread. It is JavaScript because Node 20 starts a worker without its parent's TypeScript loader.
import { on } from 'node:events';
import { MessageChannel, parentPort, workerData as desks } from 'node:worker_threads';

// With no memory pattern, and the weights outside its arena, a session holds the least working memory.
const SESSION_OPTIONS = {
  intraOpNumThreads: 1,
  enableMemPattern: false,
  logSeverityLevel: 3,
  extra: { session: { use_device_allocator_for_initializers: '1' } },
};

const { InferenceSession, Tensor } = await import('onnxruntime-node');
const models = new Map();
// A buffer sent to a closed port is freed at once. Left to the garbage collector, tens of megabytes would pile up.
const { port1: bin } = new MessageChannel();
bin.close();

async function load(modelPath) {
  const session = await InferenceSession.create(modelPath, SESSION_OPTIONS);
  const blank = (shape) => new Tensor(new Float32Array(shape.reduce((size, length) => size * length)), shape);
  const inputs = Object.fromEntries(session.inputMetadata.map(({ name, shape }) => [name, blank(shape)]));
  models.set(modelPath, { session, inputs });
  return { session, inputs };
}

// ONNX Runtime takes no shared memory, so the inputs are copied off the desk and the outputs back over them.
// Both lie one after another, in the model's order.
for await (const [{ modelPath, deskIndex }] of on(parentPort, 'message')) {
  const { session, inputs } = models.get(modelPath) ?? (await load(modelPath));
  const desk = desks[deskIndex];
  let read = 0;
  for (const { data } of Object.values(inputs)) data.set(desk.subarray(read, (read += data.length)));

  const outputs = await session.run(inputs);
  const places = {};
  let written = 0;
  for (const name of session.outputNames) {
    const { data } = outputs[name];
    desk.set(data, written);
    places[name] = [written, (written += data.length)];
    bin.postMessage(null, [data.buffer]);
  }
  parentPort.postMessage(places);
}
