import { execa } from 'execa';
import { expect, it } from 'vitest';
import { POSE_INPUT_PX } from './catalogue.ts';
import { runModel } from './run-model.ts';

const ENGINE = JSON.stringify(new URL('../index.ts', import.meta.url).href);
const blank = () => new Float32Array(3 * POSE_INPUT_PX ** 2);

it('loads no native library on import, and has telemetry off before any thread can load one', async () => {
  const script = `
    const loaded = () => process.report.getReport().sharedObjects.filter((path) => /onnxruntime|skia/.test(path)).length;
    const atThreadStart = [];
    const threads = require('node:worker_threads');
    threads.Worker = class extends threads.Worker {
      constructor(file, options) {
        // A child process sees the real environment, as native code does.
        const read = () => require('node:child_process').execSync('echo $ORT_DISABLE_TELEMETRY').toString().trim();
        if (String(file).includes('inference-thread')) atThreadStart.push(read());
        super(file, options);
      }
    };
    require('node:module').syncBuiltinESMExports();
    import(${ENGINE}).then(async (engine) => {
      const onImport = loaded();
      await engine.warmUpEngine();
      console.log(JSON.stringify({ onImport, atThreadStart: [...new Set(atThreadStart)], afterUse: loaded() > 0 }));
    });`;
  const { stdout } = await execa('node', ['--import', 'tsx', '-e', script], { env: { ORT_DISABLE_TELEMETRY: '0' } });
  expect(JSON.parse(stdout)).toEqual({ onImport: 0, atThreadStart: ['1'], afterUse: true });
});

it('replaces the threads that a failed run has ended', async () => {
  const runs = await Promise.allSettled([1, 2, 3].map(() => runModel('lite', () => new Float32Array(3))));
  expect(runs.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  expect((await runModel('lite', blank)).landmarks).toHaveLength(195);
});
